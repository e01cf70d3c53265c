import type { AudioEngine } from '@/src/audio/audioEngine';
import { devicesToOffer } from '@/src/devices/catalog';
import { valueAt } from '@/src/devices/params';
import { LAUNCH_QUANTIZE } from '@/src/music/time';
import { newClip, newLayer, newSlot } from '@/src/project/create';
import { ProjectDocument, type Recipe } from '@/src/project/document';
import type { Project } from '@/src/project/schema';
import { paramOwners } from '@/src/project/targets';

import { BAR_TICKS, gridProject, note, organ, placed } from './gridProject';
import { seededRandom } from './seededRandom';

const [TRACKS, SCENES] = [4, 3];
const SYNTHS = ['synth', 'wavetable', 'acid', 'fm'];
const EFFECTS = devicesToOffer('effect').map(({ type }) => type);

/** A seeded performer. Without `devices` it keeps to organs and no effects, so that nothing has a tail. */
export class RandomSet {
  readonly document = new ProjectDocument();
  private readonly random: () => number;
  private made = 0;

  constructor(
    seed: number,
    private readonly devices = false,
  ) {
    this.random = seededRandom(Math.imul(seed, 0x9e3779b1));
    const project = { ...gridProject(TRACKS, SCENES), tempo: 240, launchQuantize: 'beat' as const };
    for (const clip of project.clips) clip.notes = this.notes();
    for (let track = 0; track < TRACKS; track++) {
      project.arrangement.push(placed(project, track, 0, 1), placed(project, track, 1, 2, 2));
    }
    this.document.open(project);
  }

  get project(): Project {
    return this.document.project;
  }

  below(count: number): number {
    return Math.floor(this.random() * count);
  }

  edit(): void {
    if (this.below(6) === 0) return this.below(3) ? this.document.undo() : this.document.redo();
    this.document.edit('Edit', this.pick([...this.noteEdits(), ...(this.devices ? this.deviceEdits() : [])]));
  }

  perform(engine: AudioEngine): void {
    const [track, scene] = [this.below(TRACKS), this.below(SCENES)];
    this.pick([
      () => engine.launchClip(track, scene),
      () => engine.launchClip(track, scene),
      () => engine.launchScene(scene),
      () => engine.launchScene(this.below(4) ? scene : null, 1),
      () => engine.stopTrack(track),
      () => engine.seek(this.below(3) * BAR_TICKS),
      () => engine.backToSong(),
      () => {
        engine.stop();
        engine.start({ song: true });
      },
    ])();
  }

  /** One gesture and one edit. */
  step(engine: AudioEngine): void {
    this.perform(engine);
    this.edit();
    engine.load(this.project);
  }

  private pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)]!;
  }

  private notes() {
    const length = 1 + this.below(6);
    return Array.from({ length }, () => note(48 + this.below(6), 240 * this.below(16), 1 + this.below(2 * BAR_TICKS)));
  }

  /** Ids seed some devices, so they must repeat too. */
  private named<T>(item: T): T {
    return { ...item, id: `made-${this.made++}` };
  }

  private noteEdits(): Recipe[] {
    const [track, scene] = [this.below(TRACKS), this.below(SCENES)];
    const id = `clip-${track}-${scene}`;
    return [
      (draft) => {
        const clip = draft.clips.find((each) => each.id === id);
        if (clip) Object.assign(clip, { notes: this.notes(), lengthBars: 1 + this.below(2) });
        else draft.clips.push(newClip(draft.tracks[track]!, scene, { id, notes: this.notes() }));
      },
      (draft) => {
        draft.clips = draft.clips.filter((clip) => clip.id !== id);
        draft.arrangement = draft.arrangement.filter(({ clipId }) => clipId !== id);
      },
      (draft) => {
        if (!draft.clips.some((clip) => clip.id === id)) return;
        const others = draft.arrangement.filter(({ trackId }) => trackId !== draft.tracks[track]!.id);
        draft.arrangement = [...others, placed(draft, track, scene, 1 + this.below(2), 1 + this.below(3))];
      },
      (draft) => void (draft.tracks[track]!.layers = [this.named(organ())]),
      (draft) => void (draft.tracks[track]!.mute = this.below(4) === 0),
      (draft) => void Object.assign(draft, { tempo: 180 + this.below(120), swing: this.below(101) }),
      (draft) => void (draft.timeSig = this.pick(['4/4', '3/4', '7/8'])),
      (draft) => void (draft.launchQuantize = this.pick(LAUNCH_QUANTIZE.slice(0, 3))),
      (draft) => void (draft.songLoop = { enabled: this.below(2) === 0, startBar: 1, lengthBars: 2 }),
      (draft) => void (draft.deckBLane = [{ id: 'span', scene, startBar: 1, lengthBars: 2, offsetTick: 0 }]),
      (draft) => void (draft.crossfader = 0.8 * this.random()),
    ];
  }

  private deviceEdits(): Recipe[] {
    const track = this.below(TRACKS);
    const chain = () => Array.from({ length: this.below(4) }, () => this.named(newSlot(this.pick(EFFECTS))));
    const layer = () => this.named(newLayer(this.pick(SYNTHS)));
    return [
      (draft) => void (draft.tracks[track]!.layers = [...draft.tracks[track]!.layers.slice(-2), layer()]),
      (draft) => void (draft.tracks[track]!.inserts = chain()),
      (draft) => void (draft.tracks[track]!.inserts = chain()),
      (draft) => void draft.tracks[track]!.inserts.reverse(),
      (draft) => draft.tracks[track]!.inserts.forEach((slot) => (slot.bypass = this.below(3) === 0)),
      (draft) => void (draft.buses[this.below(2)]!.slots = chain()),
      (draft) => void (draft.patterns[this.below(SCENES)]!.mfx = chain()),
      (draft) => {
        const sends = [this.random(), this.random()];
        Object.assign(draft.tracks[track]!, { sends, pan: this.random() - 0.5, volume: -this.below(12) });
        draft.tracks[track]!.eq.mid = this.below(12) - 6;
      },
      (draft) => {
        const owners = paramOwners(this.project);
        for (const { id, params } of [...draft.tracks[track]!.layers, ...draft.tracks[track]!.inserts]) {
          const [key, spec] = this.pick(Object.entries(owners.get(id)!.spec.params));
          params[key] = valueAt(spec, this.random());
        }
      },
    ];
  }
}
