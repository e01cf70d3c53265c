// Songs whose tracks each play a test signal, to measure what effects, the mixer and exports do to it.
import { createHash } from 'node:crypto';

import { wavHeader } from '@/src/formats/wavHeader';
import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { SAMPLE_RATE } from '@/src/music/time';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import { newId } from '@/src/project/ids';
import { EMPTY_PAD, type Project, type SampleRef, type Track } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { writeBytes } from '@/src/storage/wholeFiles';

import { seededRandom } from './seededRandom';

export function signalOf(seconds: number, at: (sec: number) => number): Float32Array {
  return Float32Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, frame) => at(frame / SAMPLE_RATE));
}

export function tones(hzs: number[], seconds = 2, amplitude = 0.25): Float32Array {
  return signalOf(seconds, (sec) => hzs.reduce((sum, hz) => sum + amplitude * Math.sin(2 * Math.PI * hz * sec), 0));
}

export function noise(seconds = 2, amplitude = 0.25, seed = 1): Float32Array {
  const random = seededRandom(seed);
  return signalOf(seconds, () => amplitude * (2 * random() - 1));
}

export const IMPULSE = signalOf(0.01, (sec) => (sec === 0 ? 0.5 : 0));

export interface SignalTrack extends Partial<Track> {
  signal: Float32Array;
  /** How often the signal starts again. By default it plays once. */
  loopBars?: number;
}

async function stored(files: FileStore, signal: Float32Array): Promise<SampleRef> {
  const shape = { channels: 1, sampleRate: SAMPLE_RATE, bitDepth: 32, frames: signal.length } as const;
  const bytes = Buffer.concat([wavHeader(shape), new Uint8Array(signal.buffer)]);
  const filePath = `audio/${createHash('sha256').update(bytes).digest('hex')}.wav`;
  await writeBytes(files, filePath, bytes);
  return { ...shape, name: 'Signal', filePath, slices: [] };
}

/** At 120 BPM, so a bar lasts 2 s. Each track's clip is in the first scene and fills the timeline. */
export async function signalSong(
  tracks: SignalTrack[],
  { bars = 1, files = new MemoryFileStore() as FileStore } = {},
): Promise<{ project: Project; files: FileStore }> {
  const project = bareProject('Signals');
  for (const [index, { signal, loopBars = bars, ...fields }] of tracks.entries()) {
    const sample = await stored(files, signal);
    const pads = Array.from({ length: LIMITS.pads }, (_, pad) => (pad === 0 ? { ...EMPTY_PAD, sample } : EMPTY_PAD));
    const track = Object.assign(project.tracks[index]!, { layers: [newLayer('drums', {}, { pads })] }, fields);
    const notes = [{ pitch: FIRST_PAD_NOTE, startTick: 0, lengthTick: 240, velocity: 127 }];
    const clip = newClip(track, 0, { lengthBars: loopBars, notes });
    project.clips.push(clip);
    project.arrangement.push({
      id: newId(),
      trackId: track.id,
      clipId: clip.id,
      startBar: 1,
      lengthBars: bars,
      offsetTick: 0,
    });
  }
  return { project, files };
}
