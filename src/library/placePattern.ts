import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { ticksPerBar } from '@/src/music/time';
import { clearScene, fillCell, patternAt, setName } from '@/src/project/edits/grid';
import { trackAt } from '@/src/project/lookup';
import type { Project, Track } from '@/src/project/schema';

import { digestOf } from './digest';
import { placedSlots, placePart, type NextId } from './placeDevices';
import type { PatternRow, PatternSound } from './sound';
import { editDigest, partSound } from './subjects';

/** Nothing would be lost by giving it another sound: it plays no clip, and has no sound or an unedited preset. */
function isSpare(draft: Project, track: Track): boolean {
  if (draft.clips.some((clip) => clip.trackId === track.id)) return false;
  const data = { form: 'part' as const, part: partSound(draft, track) };
  return track.layers.length === 0 || track.presetStamp?.digest === editDigest(data);
}

/** Each row goes to a track that has its sound already, or else to a spare one, so other scenes sound as before. */
function placeSounds(draft: Project, rows: PatternRow[], nextId: NextId): number[] {
  const free = new Set(draft.tracks);
  const take = (row: PatternRow, suits: (track: Track) => boolean) => {
    const track = [trackAt(draft, row.track), ...free].find((each) => free.has(each) && suits(each));
    if (track) free.delete(track);
    return track;
  };
  const sounds = draft.tracks.map((track) => digestOf(partSound(draft, track)));
  const matches = rows.map((row) => {
    const sound = digestOf(row.part);
    return take(row, (track) => sounds[track.index] === sound);
  });
  return rows.map((row, index) => {
    const match = matches[index];
    if (match) return match.index;
    const track = take(row, (each) => isSpare(draft, each));
    if (!track) throw new Refusal('Too few tracks are free for this pattern’s sounds', 'Load its notes only.');
    track.layers = [];
    placePart(draft, track, row.part, nextId);
    Object.assign(track, { name: row.name, volume: row.volume, pan: row.pan, sends: row.sends });
    return track.index;
  });
}

function placeMissingSounds(draft: Project, rows: PatternRow[], nextId: NextId): number[] {
  return rows.map((row) => {
    const track = trackAt(draft, row.track);
    if (track.layers.length === 0) placePart(draft, track, row.part, nextId);
    return row.track;
  });
}

export function placePattern(
  draft: Project,
  { scene, notesOnly }: { scene: number; notesOnly?: boolean },
  pattern: PatternSound & { name?: string },
  nextId: NextId,
): void {
  const { rows, tempo, timeSig, swing } = pattern;
  if (draft.clips.length === 0 && !notesOnly) Object.assign(draft, { tempo, timeSig, swing });
  clearScene(draft, scene);
  const tracks = (notesOnly ? placeMissingSounds : placeSounds)(draft, rows, nextId);
  rows.forEach(({ clip }, index) => {
    const bars = Math.ceil((clip.lengthBars * ticksPerBar(timeSig)) / ticksPerBar(draft.timeSig));
    fillCell(draft, { track: tracks[index]!, scene }, { ...clip, lengthBars: Math.min(bars, LIMITS.clipBars) });
  });
  const target = patternAt(draft, scene);
  target.mfx = placedSlots(pattern.mfx, [], nextId);
  delete target.chainLink;
  setName(target, pattern.name ?? target.name);
}
