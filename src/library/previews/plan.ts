import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { secondsOfTicks, ticksOfBars, ticksOfSeconds, ticksPerBar, TICKS_PER_QUARTER } from '@/src/music/time';
import { bareProject, newClip } from '@/src/project/create';
import { newId } from '@/src/project/ids';
import { trackAt } from '@/src/project/lookup';
import type { Note, Pad, Project } from '@/src/project/schema';

import { placedSlots, placePart } from '../placeDevices';
import { furnishBuses } from '../returns';
import { layersOf, partOf, slotsOf, type PartSound, type PatternSound, type Phrase, type PresetData } from '../sound';
import { eachPad, grooveFor, phraseFor, runFrom } from './phrases';
import type { PreviewCues } from './previewFiles';

export interface PreviewSubject {
  data: PresetData;
  category: string;
  phrase?: Phrase;
}

/** A preview is the song of a tiny project. */
export interface PreviewPlan {
  project: Project;
  endTick: number;
  cues: PreviewCues;
}

const LONGEST_PHRASE_SEC = 8;
const BAR = 4 * TICKS_PER_QUARTER;

const shifted = (notes: Note[], ticks: number) => notes.map((note) => ({ ...note, startTick: note.startTick + ticks }));
const endOf = (notes: Note[]) => notes.reduce((end, note) => Math.max(end, note.startTick + note.lengthTick), 1);

function within(notes: Note[], endTick: number): Note[] {
  return notes
    .filter((note) => note.startTick < endTick)
    .map((note) => ({ ...note, lengthTick: Math.min(note.lengthTick, endTick - note.startTick) }));
}

function newStage(feel?: Pick<Project, 'tempo' | 'swing'>): Project {
  return { ...bareProject('Preview'), tempo: feel?.tempo ?? 120, swing: feel?.swing ?? 0 };
}

function addVoice(project: Project, index: number, part: PartSound, notes: Note[]): void {
  const track = trackAt(project, index);
  placePart(project, track, part, newId);
  const lengthBars = Math.min(LIMITS.clipBars, Math.ceil(endOf(notes) / BAR));
  const clip = newClip(track, null, { lengthBars, notes: notes.slice(0, LIMITS.notesPerClip) });
  project.clips.push(clip);
  project.arrangement.push({ id: newId(), trackId: track.id, clipId: clip.id, startBar: 1, lengthBars, offsetTick: 0 });
}

/** From its first note, so that a tap sounds at once, and for a few seconds at most. */
function excerpt({ notes, lengthBars, timeSig, tempo }: Phrase): { notes: Note[]; endTick: number } | undefined {
  const lengthTick = ticksOfBars(lengthBars, timeSig);
  const heard = notes.filter((note) => note.startTick < lengthTick);
  if (heard.length === 0) return undefined;
  const first = heard.reduce((tick, note) => Math.min(tick, note.startTick), lengthTick);
  // Moving by whole eighths keeps the swing where it was.
  const skipped = first - (first % (TICKS_PER_QUARTER / 2));
  const endTick = Math.min(lengthTick - skipped, Math.round(ticksOfSeconds(LONGEST_PHRASE_SEC, tempo)));
  return { notes: within(shifted(heard, -skipped), endTick), endTick };
}

function padCues(pads: Pad[], notes: Note[], tempo: number): PreviewCues['pads'] {
  const hits = notes
    .map(({ startTick, pitch }): [number, number] => [secondsOfTicks(startTick, tempo), pitch - FIRST_PAD_NOTE])
    .filter(([, pad]) => pads[pad]?.sample);
  return { names: pads.map((pad) => pad.sample?.name ?? ''), hits };
}

function usualNotes({ data, category }: PreviewSubject): Note[] {
  const { layers, tuning } = partOf(data);
  const [{ sample, params } = { sample: undefined, params: {} }] = layers;
  if (category === SCALE) return runFrom(60, Math.min(tuning?.cents.length ?? 12, 24) + 1, 1);
  if (sample && params.mode === 'slices') return runFrom(FIRST_PAD_NOTE, Math.min(sample.slices.length || 1, 16), 2);
  return sample && params.warp ? runFrom(Number(params.root ?? 60), 1, 32) : phraseFor(category);
}

/** The category of a sound that is there to show its tuning. */
export const SCALE = '(scale)';

function instrumentPlan(subject: PreviewSubject): PreviewPlan {
  const pads = layersOf(subject.data)[0]?.pads;
  const own = subject.phrase && excerpt(subject.phrase);
  const project = newStage(own && subject.phrase);
  const opening = own?.notes ?? (pads ? grooveFor(pads) : usualNotes(subject));
  const notes = pads ? [...opening, ...shifted(eachPad(pads), own?.endTick ?? BAR)] : opening;
  addVoice(project, 0, partOf(subject.data), notes);
  return { project, endTick: endOf(notes), cues: pads ? { pads: padCues(pads, notes, project.tempo) } : {} };
}

/** The same bar twice, dry and then wet. The dry voices come first, where a sidechain looks for its key. */
function effectPlan(data: PresetData, sources: PartSound[]): PreviewPlan {
  const project = newStage({ tempo: 132, swing: 0 });
  sources.forEach((source, index) => {
    const pads = source.layers[0]?.pads;
    const notes = pads ? grooveFor(pads) : within(phraseFor('Keys'), BAR - TICKS_PER_QUARTER / 2);
    addVoice(project, index, { ...source, inserts: [] }, notes);
    addVoice(project, sources.length + index, { ...source, inserts: slotsOf(data) }, shifted(notes, BAR));
  });
  return { project, endTick: 2 * BAR, cues: { wetFromSec: secondsOfTicks(BAR, project.tempo) } };
}

function patternPlan(pattern: PatternSound): PreviewPlan {
  const { rows, timeSig, tempo, mfx } = pattern;
  const project = { ...newStage(pattern), timeSig };
  const barsThatFit = Math.max(1, Math.floor(ticksOfSeconds(LONGEST_PHRASE_SEC, tempo) / ticksPerBar(timeSig)));
  const lengthBars = Math.min(barsThatFit, Math.max(2, ...rows.map((row) => row.clip.lengthBars)));
  furnishBuses(project);
  project.patterns[0]!.mfx = placedSlots(mfx, [], newId);
  for (const { track: index, part, clip: content, volume, pan, sends } of rows) {
    const track = Object.assign(trackAt(project, index), { volume, pan, sends });
    placePart(project, track, part, newId);
    const clip = newClip(track, null, content);
    project.clips.push(clip);
    project.arrangement.push({
      id: newId(),
      trackId: track.id,
      clipId: clip.id,
      startBar: 1,
      lengthBars,
      offsetTick: 0,
    });
  }
  return { project, endTick: ticksOfBars(lengthBars, timeSig), cues: {} };
}

/** `effectSources` gives the sounds that an effect is heard on. */
export async function planPreview(
  subject: PreviewSubject,
  effectSources: () => Promise<PartSound[]>,
): Promise<PreviewPlan> {
  const { data } = subject;
  if (data.form === 'pattern') return patternPlan(data.pattern);
  if (data.form === 'slot' || data.form === 'chain') return effectPlan(data, await effectSources());
  return instrumentPlan(subject);
}
