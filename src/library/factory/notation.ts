// A short way to write music.
import { FIRST_PAD_NOTE, PAD_ROLES } from '@/src/music/limits';
import { TICKS_PER_SIXTEENTH } from '@/src/music/time';
import type { Note } from '@/src/project/schema';

import type { PadRole } from './drumStyles';

const STEPS_PER_BAR = 16;
const VELOCITIES: Record<string, number> = { X: 118, x: 96, o: 58 };
const CHORDS: Record<string, number[]> = { m: [0, 3, 7, 10], M: [0, 4, 7, 11], d: [0, 4, 7, 10] };

export type DrumLines = Partial<Record<PadRole, string>>;

function note(pitch: number, step: number, steps: number, mark: string): Note {
  const lengthTick = steps * TICKS_PER_SIXTEENTH - 30;
  return { pitch, startTick: step * TICKS_PER_SIXTEENTH, lengthTick, velocity: VELOCITIES[mark]! };
}

/** A character for each sixteenth: accented, plain, ghost or a rest. */
export function drumNotes(lines: DrumLines): Note[] {
  return PAD_ROLES.flatMap((role, pad) =>
    [...(lines[role] ?? '')].flatMap((mark, step) => (mark === '.' ? [] : note(FIRST_PAD_NOTE + pad, step, 1, mark))),
  );
}

/**
 * Words such as `4:60m:2` or `4:60+67:2X`: the sixteenth, the pitches or a seventh chord, the length, and an accent or
 * ghost mark. Each text after the first starts a bar later.
 */
export function playedNotes(...bars: string[]): Note[] {
  return bars.flatMap((text, bar) =>
    text.split(' ').flatMap((word) => {
      const [, step, roots, chord = '', steps = 1, mark = 'x'] = /^(\d+):([\d+]+)([mMd]?)(?::(\d+))?([Xo])?$/.exec(
        word,
      )!;
      const pitches = roots!.split('+').flatMap((root) => (CHORDS[chord] ?? [0]).map((above) => Number(root) + above));
      return pitches.map((pitch) => note(pitch, bar * STEPS_PER_BAR + Number(step), Number(steps), mark));
    }),
  );
}

export function barsOf(notes: Note[]): number {
  return Math.floor(Math.max(...notes.map(({ startTick }) => startTick)) / TICKS_PER_SIXTEENTH / STEPS_PER_BAR) + 1;
}
