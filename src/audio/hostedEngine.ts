import { engineValue, type ParamValue } from '@/src/devices/params';
import { SAMPLE_RATE } from '@/src/music/time';
import { bareProject } from '@/src/project/create';
import { clipAt } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';

import type { AudioEngine, EngineListener, RenderJob, RenderResult, StartOptions } from './audioEngine';
import type { Command } from './commands';
import { CommandSender } from './commandSender';
import type { EngineHost, EngineLink, LiveLink } from './engineHost';
import { DocumentMirror } from './mirror/documentMirror';
import { doublesOf } from './protocol';
import { SongRender } from './renderJob';
import type { DeckIndex, EngineStatus } from './status';
import { IDLE_STATUS, readEvents, readStatus } from './telemetry';

const START_GRID: Command = { op: 'start', song: false, fromTick: 0, endTick: 0, countInTicks: 0 };
const EMPTY_DECK_B: Command = { op: 'launchPattern', deck: 1, scene: -1 };

/** The real engine, on any host. */
export class HostedEngine implements AudioEngine {
  private readonly listeners = new Set<EngineListener>();
  private readonly renders = new Map<string, { cancelled: boolean }>();
  private readonly sender: CommandSender;
  private readonly mirror: DocumentMirror;
  private latest = IDLE_STATUS;
  private unavailable: string[] = [];
  private closed = false;

  static async open(host: EngineHost, files: FileStore, bufferFrames: number): Promise<HostedEngine> {
    return new HostedEngine(host, files, await host.openLive({ bufferFrames }));
  }

  constructor(
    private readonly host: EngineHost,
    private readonly files: FileStore,
    private readonly link: LiveLink,
  ) {
    const onProblem = (error: Error) => this.tell((listener) => listener.problem?.(error));
    this.sender = new CommandSender(link, onProblem);
    this.mirror = new DocumentMirror(this.sender, files, onProblem);
    link.onOutputState((state, cause) => this.tell((listener) => listener.output?.(state, cause)));
  }

  load(project: Project | null): void {
    if (project?.id !== this.mirror.project?.id) {
      const released = Array.from({ length: this.mirror.project?.tracks.length ?? 0 }, (_, track) => track);
      this.sender.send([
        { op: 'stop' },
        { op: 'silence' },
        { op: 'launchPattern', deck: 0, scene: 0 },
        ...(this.mirror.hasDeckB ? [EMPTY_DECK_B] : []),
        ...released.map((track): Command => ({ op: 'bend', track, semitones: 0 })),
      ]);
    }
    this.mirror.load(project ?? bareProject('No project'));
  }

  settled(): Promise<void> {
    return this.mirror.settled();
  }

  setUnavailable(deviceTypes: string[]): void {
    this.unavailable = deviceTypes;
    this.mirror.setUnavailable(deviceTypes);
  }

  start({ song, fromTick = 0, countInTicks = 0 }: StartOptions): void {
    this.perform({ op: 'start', song, fromTick, endTick: 0, countInTicks });
  }

  stop(): void {
    this.sender.send([{ op: 'stop' }]);
  }

  silence(): void {
    this.sender.send([{ op: 'silence' }]);
  }

  seek(tick: number): void {
    this.perform({ op: 'seek', tick });
  }

  backToSong(): void {
    this.perform({ op: 'backToSong' });
  }

  launchClip(track: number, scene: number): void {
    const clip = this.clipHandleAt(track, scene);
    if (clip) this.perform(START_GRID, { op: 'launchClip', deck: 0, track, clip, toggle: true });
  }

  launchScene(scene: number | null, deck: DeckIndex = 0): void {
    if (deck === 1) this.mirror.needDeckB();
    const launches = (this.mirror.project?.tracks ?? []).map(({ index: track }): Command => {
      const clip = scene === null ? 0 : this.clipHandleAt(track, scene);
      return { op: 'launchClip', deck, track, clip, toggle: false };
    });
    if (scene !== null) this.perform(START_GRID);
    this.perform(...launches, { op: 'launchPattern', deck, scene: scene ?? -1 });
  }

  stopTrack(track: number): void {
    this.perform({ op: 'launchClip', deck: 0, track, clip: 0, toggle: false });
  }

  setMetronome(on: boolean): void {
    this.sender.send([{ op: 'setMetronome', on }]);
  }

  playNote(track: number, pitch: number, velocity: number): void {
    this.perform({ op: 'liveNote', track, key: pitch, velocity });
  }

  setSustain(track: number, down: boolean): void {
    this.perform({ op: 'sustain', track, down });
  }

  setBend(track: number, semitones: number): void {
    this.perform({ op: 'bend', track, semitones });
  }

  setParam(target: string, value: ParamValue): void {
    const address = this.mirror.addressOf(target);
    if (!address || address.spec.fixed) return;
    const { node, index, spec } = address;
    this.sender.send([{ op: 'touchParam', node, index, value: engineValue(spec, value) }]);
  }

  releaseParam(target: string): void {
    const address = this.mirror.addressOf(target);
    if (address && !address.spec.fixed) {
      this.sender.send([{ op: 'releaseParam', node: address.node, index: address.index }]);
    }
  }

  async render(job: RenderJob): Promise<RenderResult> {
    const state = { cancelled: false };
    this.renders.set(job.id, state);
    const context = { files: this.files, unavailable: this.unavailable, isCancelled: () => state.cancelled };
    try {
      return await this.withTools((link) => new SongRender(job, { ...context, link }).run());
    } finally {
      this.renders.delete(job.id);
    }
  }

  cancelRender(jobId: string): void {
    const state = this.renders.get(jobId);
    if (state) state.cancelled = true;
  }

  status(): EngineStatus {
    return this.latest;
  }

  async poll(): Promise<EngineStatus> {
    const reply = doublesOf(await this.request({ op: 'poll' }));
    const status = readStatus(reply, this.latest, this.mirror);
    this.latest = status;
    for (const event of readEvents(reply, this.mirror)) this.tell((listener) => listener.event?.(event));
    this.tell((listener) => listener.status?.(status));
    return status;
  }

  latencySec(): number {
    return this.link.outputLatencySec() + this.latest.latencyFrames / SAMPLE_RATE;
  }

  setBufferFrames(frames: number): Promise<void> {
    return this.link.setBufferFrames(frames);
  }

  resume(): void {
    this.link.resume();
  }

  listen(listener: EngineListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  request(...commands: Command[]): Promise<Uint8Array> {
    return this.sender.request(...commands);
  }

  async withTools<T>(work: (tools: EngineLink) => Promise<T>): Promise<T> {
    const link = await this.host.openOffline();
    try {
      return await work(link);
    } finally {
      link.close();
    }
  }

  close(): void {
    this.closed = true;
    for (const render of this.renders.values()) render.cancelled = true;
    this.link.close();
  }

  private clipHandleAt(track: number, scene: number): number {
    const clip = this.mirror.project && clipAt(this.mirror.project, track, scene);
    return clip ? this.mirror.clips.handleOf(clip.id) : 0;
  }

  private perform(...commands: Command[]): void {
    this.resume();
    this.sender.send(commands);
    this.tell((listener) => listener.performed?.());
  }

  private tell(call: (listener: EngineListener) => void): void {
    if (!this.closed) this.listeners.forEach(call);
  }
}
