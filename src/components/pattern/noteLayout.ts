import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { TICKS_PER_QUARTER, TICKS_PER_SIXTEENTH } from '@/src/music/time';
import { clamp } from '@/src/music/units';
import { HIGHEST_PITCH, type NoteBounds } from '@/src/project/edits/notes';
import { overlaps, rangeFrom, type TickRange } from '@/src/project/edits/spans';
import type { Note } from '@/src/project/schema';

import type { Spot } from '../canvas/canvasTouches';

const WHOLE = 4 * TICKS_PER_QUARTER;

export const RESOLUTIONS = [
  { label: '1/4', value: WHOLE / 4 },
  { label: '1/8', value: WHOLE / 8 },
  { label: '1/16', value: WHOLE / 16 },
  { label: '1/32', value: WHOLE / 32 },
  { label: '1/4T', value: WHOLE / 6 },
  { label: '1/8T', value: WHOLE / 12 },
  { label: '1/16T', value: WHOLE / 24 },
];

/** How a clip lies on the canvas. Steps have a row for each pad, from the kick down; the roll has high notes on top. */
export interface NoteLayout extends NoteBounds {
  isSteps: boolean;
  stepTicks: number;
  rowCount: number;
}

export function noteLayout(isSteps: boolean, stepTicks: number, clipTicks: number): NoteLayout {
  const [lowestPitch, rowCount] = isSteps ? [FIRST_PAD_NOTE, LIMITS.pads] : [0, HIGHEST_PITCH + 1];
  return { isSteps, stepTicks, clipTicks, rowCount, lowestPitch, highestPitch: lowestPitch + rowCount - 1 };
}

export function rowOf(layout: NoteLayout, pitch: number): number {
  return layout.isSteps ? pitch - layout.lowestPitch : layout.highestPitch - pitch;
}

export function pitchAt(layout: NoteLayout, row: number): number {
  const index = clamp(Math.floor(row), 0, layout.rowCount - 1);
  return layout.isSteps ? layout.lowestPitch + index : layout.highestPitch - index;
}

export const stepCount = (layout: NoteLayout): number => Math.ceil(layout.clipTicks / layout.stepTicks);

/** The start of the step under the tick. */
export function stepAt(layout: NoteLayout, tick: number): number {
  return clamp(Math.floor(tick / layout.stepTicks), 0, stepCount(layout) - 1) * layout.stepTicks;
}

export const isOnSheet = (layout: NoteLayout, { tick, row }: Spot): boolean =>
  tick < layout.clipTicks && row < layout.rowCount;

/** Notes past the clip's end, and in steps those on no pad, are kept but not shown. */
export function isShown(layout: NoteLayout, note: Note): boolean {
  return note.startTick < layout.clipTicks && note.pitch >= layout.lowestPitch && note.pitch <= layout.highestPitch;
}

/** A drum hit fills its step whatever its length, though on a coarse grid sixteenths stay apart. */
export function drawnTicks({ isSteps, stepTicks }: NoteLayout, note: Note): number {
  return isSteps ? clamp(note.lengthTick, Math.min(stepTicks, TICKS_PER_SIXTEENTH), stepTicks) : note.lengthTick;
}

/** The step that a hit belongs to, even if it was played a little early. */
export function stepOfNote(layout: NoteLayout, note: Note): number {
  return stepAt(layout, note.startTick + drawnTicks(layout, note) / 2);
}

export function notesOnStep(layout: NoteLayout, notes: readonly Note[], pitch: number, step: number): Note[] {
  return notes.filter((note) => note.pitch === pitch && isShown(layout, note) && stepOfNote(layout, note) === step);
}

/** The note nearest the spot on its row, if one lies within reach. Of two under it, the later wins. */
export function noteAt(layout: NoteLayout, notes: readonly Note[], spot: Spot, reachTicks: number): Note | undefined {
  const pitch = pitchAt(layout, spot.row);
  const gap = (note: Note) =>
    Math.max(0, note.startTick - spot.tick, spot.tick - note.startTick - drawnTicks(layout, note));
  return notes
    .filter((note) => note.pitch === pitch && isShown(layout, note) && gap(note) <= reachTicks)
    .sort((a, b) => gap(a) - gap(b) || b.startTick - a.startTick)[0];
}

export interface Marquee extends TickRange {
  top: number;
  bottom: number;
}

export function marqueeBetween(a: Spot, b: Spot): Marquee {
  const [startTick, endTick] = [Math.min(a.tick, b.tick), Math.max(a.tick, b.tick)];
  return { startTick, endTick, top: Math.min(a.row, b.row), bottom: Math.max(a.row, b.row) };
}

export function notesTouching(layout: NoteLayout, notes: readonly Note[], marquee: Marquee): Note[] {
  return notes.filter((note) => {
    const row = rowOf(layout, note.pitch);
    if (row + 1 <= marquee.top || row > marquee.bottom || !isShown(layout, note)) return false;
    return overlaps(rangeFrom(note.startTick, drawnTicks(layout, note)), marquee);
  });
}
