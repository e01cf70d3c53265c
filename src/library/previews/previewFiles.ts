import { z } from 'zod';

import type { AudioEngine } from '@/src/audio/audioEngine';
import { hashOfSource } from '@/src/audio/files/contentHash';
import { levelAudio } from '@/src/audio/files/levelAudio';
import type { AudioFileTools } from '@/src/audio/files/storedFiles';
import { DEVICES } from '@/src/devices/catalog';
import { Refusal } from '@/src/music/refusal';
import { SAMPLE_RATE } from '@/src/music/time';
import { gainOfDb } from '@/src/music/units';
import { newId } from '@/src/project/ids';
import { memoized } from '@/src/project/lookup';
import type { FileStore } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import { digestOf } from '../digest';
import { readJson, writeJson } from '../libraryIndex';
import { previewNotePath } from '../recordFiles';
import type { PreviewPlan } from './plan';

/** Raise it when the engine or the phrases change how a sound renders. Changes to the catalog are noticed unaided. */
const SOUND_VERSION = 1;

export const PREVIEW_LEVEL = { loudnessDb: -17, ceilingDb: -3, fadeOutSec: 0.15 };
export const FACTORY_PREVIEWS = 'cache/previews';
export const RAW_RENDERS = 'cache/renders';
const TAIL_SEC = 1.5;
const SILENCE = gainOfDb(-80);
const DRAWN_PEAKS = 200;

export const previewNoteSchema = z.object({
  /** Of all that the sound depends on. */
  key: z.string(),
  size: z.int(),
  hash: z.string(),
  seconds: z.number().positive(),
  peaks: z.array(z.number()).max(DRAWN_PEAKS),
  cues: z.object({
    /** For a drum set: each pad's name, empty where it has no sample, and every hit as its time and pad. */
    pads: z.object({ names: z.array(z.string()), hits: z.array(z.tuple([z.number(), z.int()])) }).optional(),
    /** For an effect: when it comes in. */
    wetFromSec: z.number().optional(),
  }),
});
export type PreviewNote = z.infer<typeof previewNoteSchema>;

/** What the Browser shows in time with a preview. */
export type PreviewCues = PreviewNote['cues'];

interface Renderer {
  files: FileStore;
  engine: AudioEngine;
}

const catalogDigest = memoized(digestOf as (devices: object) => string);

/** Samples are named by their content, so the data covers them too. */
export function previewKey(sound: unknown): string {
  return digestOf([SOUND_VERSION, catalogDigest(DEVICES), sound]);
}

/** The note of a preview that is there, is not stale and has the right length. */
export async function currentNote(files: FileStore, path: string, key: string): Promise<PreviewNote | null> {
  const [note, stat] = await Promise.all([readJson(files, previewNotePath(path), previewNoteSchema), files.stat(path)]);
  return note?.key === key && note.size === stat?.size ? note : null;
}

export function writeNote(files: FileStore, path: string, note: PreviewNote): Promise<void> {
  return writeJson(files, previewNotePath(path), note);
}

async function fingerprint(app: AudioFileTools, path: string): Promise<Pick<PreviewNote, 'size' | 'hash'>> {
  const source = await app.files.open(path);
  if (!source) return { size: 0, hash: '' };
  return withSource(source, async () => ({ size: source.size, hash: await hashOfSource(app, source) }));
}

export async function isIntact(app: Renderer, path: string, note: PreviewNote): Promise<boolean> {
  return (await fingerprint(app, path)).hash === note.hash;
}

/** Few enough to keep in a note, and scaled to fill the height. */
export function peaksToDraw(peaks: ArrayLike<number>): number[] {
  const drawn = new Array<number>(Math.min(DRAWN_PEAKS, peaks.length)).fill(0);
  for (let index = 0; index < peaks.length; index++) {
    const bar = Math.floor((index * drawn.length) / peaks.length);
    drawn[bar] = Math.max(drawn[bar]!, peaks[index]!);
  }
  const highest = Math.max(...drawn, SILENCE);
  return drawn.map((peak) => Math.round((100 * peak) / highest) / 100);
}

/** Renders the plan, matches its level, and writes the WAV file and then its note. */
export async function renderPreview(app: Renderer, plan: PreviewPlan, path: string, key: string): Promise<PreviewNote> {
  const { project, endTick, cues } = plan;
  const id = newId();
  const raw = `${RAW_RENDERS}/${id}.wav`;
  const job = { id, project, startTick: 0, endTick, tailSec: TAIL_SEC, needsAllAudio: true };
  const rendering = app.engine.render({ ...job, bitDepth: 32, outputs: [{ path: raw }] });
  const rendered = rendering.catch(() => {});
  try {
    // One scratch engine serves every later step, and starts up while the render runs.
    const note = await app.engine.withTools(async (link) => {
      const tools: AudioFileTools = { files: app.files, engine: { withTools: (work) => work(link) } };
      if (!((await rendering).peaks[0]! > SILENCE)) throw new Refusal('It makes no sound');
      const { frames, peaks } = await levelAudio(tools, raw, path, PREVIEW_LEVEL);
      return {
        key,
        ...(await fingerprint(tools, path)),
        seconds: frames / SAMPLE_RATE,
        peaks: peaksToDraw(peaks),
        cues,
      };
    });
    await writeNote(app.files, path, note);
    return note;
  } finally {
    await rendered;
    await app.files.remove(raw);
  }
}
