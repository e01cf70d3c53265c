import { ticksPerBar } from '@/src/music/time';
import type { Note } from '@/src/project/schema';

export interface ScorePart {
  /** Empty when the file gives none. */
  name: string;
  isDrums: boolean;
  /** The General MIDI program, counted from 0. */
  program?: number;
  notes: Note[];
}

/** Music as a file of notes holds it, apart from any format. Ticks are the project's. */
export interface Score {
  name: string;
  tempo: number;
  timeSig: string;
  swing: number;
  /** Where it ends or loops, which may be after its last note. */
  endTick: number;
  parts: ScorePart[];
}

export interface DecodedScore extends Score {
  /** What could not be carried over, a sentence each. */
  notices: string[];
}

export const endOf = (note: Note): number => note.startTick + note.lengthTick;

export function latestTick(parts: ScorePart[], tickOf: (note: Note) => number): number {
  return parts.flatMap(({ notes }) => notes).reduce((latest, note) => Math.max(latest, tickOf(note)), 0);
}

/** The bars in which notes start. The last note may ring on after them. */
export function struckBars({ parts }: Score, timeSig: string): number {
  return Math.floor(latestTick(parts, (note) => note.startTick) / ticksPerBar(timeSig)) + 1;
}

/** To the nearest bar line, so that a note released a little late adds no bar of silence to a loop. */
export function barsOfScore(score: Score, timeSig: string): number {
  return Math.max(struckBars(score, timeSig), Math.round(score.endTick / ticksPerBar(timeSig)));
}
