import type { Project } from '@/src/project/schema';
import { paramOwners, splitTarget } from '@/src/project/targets';
import type { FileStore } from '@/src/storage/fileStore';

import type { Command } from '../commands';
import type { CommandSender } from '../commandSender';
import { ClipMirror } from './clips';
import { LaneMirror, type ParamAddress } from './lanes';
import { LatestCommands } from './latestCommands';
import { NodeDataMirror } from './nodeData';
import { NodeMirror } from './nodes';
import { deckATimeline, deckBTimeline } from './timeline';
import { wiringCommands } from './wiring';

/** Keeps one engine equal to a document, by sending it the difference from the last one. */
export class DocumentMirror {
  readonly nodes = new NodeMirror();
  readonly clips = new ClipMirror();
  project: Project | null = null;
  hasDeckB = false;

  private readonly lanes = new LaneMirror();
  private readonly wiring = new LatestCommands();
  private readonly timelines = [new LatestCommands(), new LatestCommands()] as const;
  private readonly data: NodeDataMirror;
  private unavailable: readonly string[] = [];

  constructor(
    private readonly sender: CommandSender,
    files: FileStore,
    onProblem: (error: Error) => void,
  ) {
    this.data = new NodeDataMirror(sender, files, onProblem);
  }

  load(project: Project): void {
    const before = this.project;
    const changed = (...keys: (keyof Project)[]) => keys.some((key) => project[key] !== before?.[key]);
    this.project = project;
    const commands: Command[] = [];

    const buildsDeckB = !this.hasDeckB && (project.deckB !== undefined || project.deckBLane.length > 0);
    if (buildsDeckB) this.addDeckB(commands);
    const owners = [...paramOwners(project)].filter(([, { spec }]) => !this.unavailable.includes(spec.type));
    this.nodes.update(new Map(owners), commands);
    commands.push(...this.wiring.changed(wiringCommands(project, this.nodes)));
    this.lanes.update(project.automation, (target) => this.addressOf(target), commands);

    if (changed('clips', 'timeSig')) this.clips.update(project, commands);
    if (changed('arrangement', 'patternLane', 'timeSig')) {
      commands.push(...this.timelines[0].changed(deckATimeline(project, this.clips)));
    }
    if (this.hasDeckB && changed('deckBLane', 'clips', 'timeSig')) {
      commands.push(...this.timelines[1].changed(deckBTimeline(project, this.clips)));
    }
    this.sender.send(commands);
    this.data.update(this.nodes.all());
  }

  needDeckB(): void {
    if (this.hasDeckB) return;
    const commands: Command[] = [];
    this.addDeckB(commands);
    this.sender.send(commands);
    if (this.project) this.load(this.project);
  }

  setUnavailable(deviceTypes: readonly string[]): void {
    this.unavailable = deviceTypes;
    if (this.project) this.load(this.project);
  }

  addressOf(target: string): ParamAddress | undefined {
    const [ownerId, key] = splitTarget(target);
    const node = this.nodes.get(ownerId);
    const spec = node?.owner.spec.params[key];
    return node && spec && { node: node.handle, index: Object.keys(node.owner.spec.params).indexOf(key), spec };
  }

  async settled(): Promise<void> {
    await this.data.settled();
    await this.sender.request();
  }

  /** Wiring commands reach the decks that exist, so all must be sent again. */
  private addDeckB(commands: Command[]): void {
    this.hasDeckB = true;
    this.wiring.forget();
    commands.push({ op: 'buildDeckB' });
  }
}
