import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { clamp } from '@/src/music/units';

import type { Note } from '../schema';
import type { TickRange } from './spans';

/** Notes are immutable, so a selection holds the notes themselves, and an edit swaps some for others. */
export interface NoteChange {
  removed: readonly Note[];
  added: readonly Note[];
}

export const HIGHEST_PITCH = 127;
export const HIGHEST_VELOCITY = 127;

export const endOfNote = (note: Note): number => note.startTick + note.lengthTick;

const placeOf = (note: Note) => note.startTick * (HIGHEST_PITCH + 1) + note.pitch;

/** A note that lands on another's start and pitch takes its place, so nothing is ever doubled. */
export function changedNotes(notes: readonly Note[], { removed, added }: NoteChange): Note[] {
  const gone = new Set(removed);
  const arriving = new Map(added.map((note) => [placeOf(note), note]));
  return [...notes.filter((note) => !gone.has(note) && !arriving.has(placeOf(note))), ...arriving.values()];
}

function extremes(notes: readonly Note[], measure: (note: Note) => number): [least: number, most: number] {
  let [least, most] = [Infinity, -Infinity];
  for (const note of notes) {
    least = Math.min(least, measure(note));
    most = Math.max(most, measure(note));
  }
  return [least, most];
}

export const pitchSpan = (notes: readonly Note[]) => extremes(notes, (note) => note.pitch);

export function timeSpan(notes: readonly Note[]): TickRange {
  return { startTick: extremes(notes, (note) => note.startTick)[0], endTick: extremes(notes, endOfNote)[1] };
}

export interface NoteBounds {
  clipTicks: number;
  lowestPitch: number;
  highestPitch: number;
}

/** They move as one and stop together at an edge, so a chord or a rhythm keeps its shape. */
export function movedNotes(notes: readonly Note[], ticks: number, semitones: number, bounds: NoteBounds): Note[] {
  const [first, last] = extremes(notes, (note) => note.startTick);
  const [lowest, highest] = pitchSpan(notes);
  const later = clamp(ticks, -first, Math.max(0, bounds.clipTicks - 1 - last));
  const higher = clamp(semitones, Math.min(0, bounds.lowestPitch - lowest), Math.max(0, bounds.highestPitch - highest));
  return notes.map((note) => ({ ...note, startTick: note.startTick + later, pitch: note.pitch + higher }));
}

/** None gets shorter than a step, unless it already was. */
export function stretchedNotes(notes: readonly Note[], ticks: number, stepTicks: number): Note[] {
  return notes.map((note) => ({
    ...note,
    lengthTick: Math.max(Math.min(stepTicks, note.lengthTick), note.lengthTick + ticks),
  }));
}

export function withVelocity(note: Note, velocity: number): Note {
  return { ...note, velocity: clamp(Math.round(velocity), 1, HIGHEST_VELOCITY) };
}

/** The nearest step. One that would fall on the clip's end is the start of the next pass. */
export function quantizedTick(tick: number, stepTicks: number, clipTicks: number): number {
  const nearest = Math.round(tick / stepTicks) * stepTicks;
  const nearerToEnd = tick < clipTicks && clipTicks - tick <= Math.abs(nearest - tick);
  return nearerToEnd ? 0 : nearest;
}

export function quantizedNotes(notes: readonly Note[], stepTicks: number, clipTicks: number): Note[] {
  return notes.map((note) => ({ ...note, startTick: quantizedTick(note.startTick, stepTicks, clipTicks) }));
}

/** Copies that follow straight on, a whole number of `unitTicks` later. */
export function repeatedNotes(notes: readonly Note[], unitTicks: number): Note[] {
  const { startTick, endTick } = timeSpan(notes);
  const ticks = Math.ceil((endTick - startTick) / unitTicks) * unitTicks;
  return notes.map((note) => ({ ...note, startTick: note.startTick + ticks }));
}

/** How many bars a clip needs for all of these to play. */
export function barsToHold(notes: readonly Note[], barTicks: number): number {
  const bars = Math.floor(Math.max(0, extremes(notes, (note) => note.startTick)[1]) / barTicks) + 1;
  if (bars > LIMITS.clipBars) throw new Refusal(`A clip has at most ${LIMITS.clipBars} bars`);
  return bars;
}

/** The clip's music twice over. Notes that lay unplayed in the second half give way. */
export function doubledNotes(notes: readonly Note[], clipTicks: number): Note[] {
  const heard = notes.filter((note) => note.startTick < clipTicks);
  return [
    ...heard,
    ...heard.map((note) => ({ ...note, startTick: note.startTick + clipTicks })),
    ...notes.filter((note) => note.startTick >= 2 * clipTicks),
  ];
}
