import assert from 'node:assert/strict';

import type { App } from '@/src/actions/app';
import { wavHeader } from '@/src/formats/wavHeader';
import type { TryLock } from '@/src/library/exclusive';
import { bareProject, newClip } from '@/src/project/create';
import { applyRecipe } from '@/src/project/document';
import type { Project } from '@/src/project/schema';
import type { FileStore, IncomingFile } from '@/src/storage/fileStore';
import { readBytes, sourceOfBytes } from '@/src/storage/wholeFiles';

import { readWav } from '../e2e/support/audio';

export function fileOf(name: string, bytes: Uint8Array): IncomingFile {
  return { name, open: async () => sourceOfBytes(bytes) };
}

/** A decaying 16-bit mono tone, so that each drum can be told by its pitch. */
export function drumBytes(hz: number, seconds = 0.1, sampleRate = 44_100): Uint8Array {
  const frames = Math.round(seconds * sampleRate);
  const tone = (frame: number) => 24_000 * (1 - frame / frames) * Math.sin((2 * Math.PI * hz * frame) / sampleRate);
  const pcm = Int16Array.from({ length: frames }, (_, frame) => tone(frame));
  return Buffer.concat([wavHeader({ channels: 1, sampleRate, bitDepth: 16, frames }), new Uint8Array(pcm.buffer)]);
}

export const DRUM_HZ = { 'Kick.wav': 110, 'Snare.wav': 660, 'Closed hat.wav': 3000 };
export const drumFiles = () => Object.entries(DRUM_HZ).map(([name, hz]) => fileOf(name, drumBytes(hz)));

/** A project whose track has one clip, in the first scene and as a song of one bar. */
export function beatProject(trackIndex = 0, pitches = [36, 42, 38, 42]): Project {
  return applyRecipe(bareProject('Beat'), (draft) => {
    const track = draft.tracks[trackIndex]!;
    const notes = pitches.map((pitch, beat) => ({ pitch, startTick: beat * 960, lengthTick: 720, velocity: 100 }));
    const clip = newClip(track, 0, { notes });
    draft.clips.push(clip);
    draft.arrangement.push({
      id: 'bar',
      trackId: track.id,
      clipId: clip.id,
      startBar: 1,
      lengthBars: 1,
      offsetTick: 0,
    });
  });
}

export async function storedBytes(files: FileStore, path: string): Promise<Uint8Array> {
  const bytes = await readBytes(files, path);
  assert.ok(bytes, `${path} is missing`);
  return bytes;
}

export const storedWav = async (files: FileStore, path: string) => readWav(await storedBytes(files, path));

export async function storedAudio({ files }: Pick<App, 'files'>): Promise<string[]> {
  return (await files.list('audio')).filter((name) => name.endsWith('.wav')).map((name) => `audio/${name}`);
}

/** Gives a maker of tabs' locks, which keep each other out as a browser's do. */
export function browserLocks(): () => TryLock {
  const held = new Map<string, { tab: object; count: number }>();
  return () => {
    const tab = {};
    return async (name) => {
      const lock = held.get(name) ?? { tab, count: 0 };
      if (lock.tab !== tab) return null;
      lock.count++;
      held.set(name, lock);
      return () => void (--lock.count === 0 && held.delete(name));
    };
  };
}
