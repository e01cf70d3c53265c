import { LIMITS } from '@/src/music/limits';

import type { Clip, EffectSlot, Layer, Project, Track } from './schema';

/** Caches by identity, which is sound because documents are immutable. Never pass an immer draft. */
export function memoized<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}

const clipsById = memoized((clips: Clip[]) => new Map(clips.map((clip) => [clip.id, clip])));

const rowsByTrack = memoized((clips: Clip[]) => {
  const rows = new Map<string, (Clip | undefined)[]>();
  for (const clip of clips) {
    if (clip.scene === null) continue;
    const row = rows.get(clip.trackId) ?? new Array<Clip | undefined>(LIMITS.scenes);
    row[clip.scene] = clip;
    rows.set(clip.trackId, row);
  }
  return rows;
});

/** Indexed, so not for immer drafts: inside a recipe, search `draft.clips`. */
export function clipById(project: Project, clipId: string): Clip | undefined {
  return clipsById(project.clips).get(clipId);
}

/** Indexed, so not for immer drafts: inside a recipe, search `draft.clips`. */
export function clipAt(project: Project, track: number, scene: number): Clip | undefined {
  return rowsByTrack(project.clips).get(project.tracks[track]?.id ?? '')?.[scene];
}

export function trackAt(project: Project, index: number): Track {
  const track = project.tracks[index];
  if (!track) throw new RangeError(`There is no track ${index}`);
  return track;
}

export function trackById(project: Project, trackId: string): Track | undefined {
  return project.tracks.find((track) => track.id === trackId);
}

export function sceneOfPattern(project: Project, patternId: string | undefined): number | undefined {
  return project.patterns.find((pattern) => pattern.id === patternId)?.scene;
}

export function allSlots({ tracks, buses, patterns }: Project): EffectSlot[] {
  return [
    ...tracks.flatMap((track) => [...track.inserts, ...track.noteEffects]),
    ...buses.flatMap((bus) => bus.slots),
    ...patterns.flatMap((pattern) => pattern.mfx),
  ];
}

export function isDrumTrack(track: Track): boolean {
  return track.layers[0]?.device === 'drums';
}

/** The stored files that a layer needs in order to sound. */
export function audioPathsOf(layer: Layer): string[] {
  const sources = [layer.sample, layer.bank, layer.wavetable, ...(layer.pads ?? []).map((pad) => pad.sample)];
  return sources.flatMap((source) => (source && 'filePath' in source ? [source.filePath] : []));
}

/** The bar after the song's last, counting from 1. It is 1 for an empty song. */
export function songEndBar({ arrangement, deckBLane }: Project): number {
  const end = [...arrangement, ...deckBLane].reduce((last, span) => Math.max(last, span.startBar + span.lengthBars), 1);
  return Math.ceil(end - 1e-6);
}
