import { FIRST_PAD_NOTE, PAD_ROLES } from '@/src/music/limits';
import { TICKS_PER_SIXTEENTH } from '@/src/music/time';
import type { Note, Pad } from '@/src/project/schema';

import type { InstrumentCategory } from '../categories';

/** A start and a length in sixteenths, then the pitches. */
type Step = [start: number, length: number, ...pitches: number[]];

function notesOf(steps: Step[], velocity = 100): Note[] {
  return steps.flatMap(([start, length, ...pitches]) =>
    pitches.map((pitch) => ({
      pitch,
      startTick: start * TICKS_PER_SIXTEENTH,
      lengthTick: Math.round(length * TICKS_PER_SIXTEENTH),
      velocity,
    })),
  );
}

// All in C minor, so that previews sit together when they are stepped through.
// prettier-ignore
const PHRASES: Record<InstrumentCategory, Step[]> = {
  Bass: [[0, 2.5, 36], [3, 0.8, 36], [4, 1.5, 48], [6, 1.5, 36], [8, 1.8, 39], [10, 2.2, 41], [12, 4, 43]],
  Keys: [[0, 3, 48, 58, 63, 67], [4, 1.5, 58, 63, 67], [6, 1.5, 70], [8, 8, 44, 55, 60, 63]],
  Lead: [[0, 2, 67], [2, 2, 70], [4, 3.2, 72], [7, 1, 75], [8, 2, 74], [10, 2.2, 70], [12, 6, 72]],
  Pad: [[0, 22, 48, 55, 62, 63, 70]],
  Pluck: [[0, 1, 60], [2, 1, 67], [3, 1, 72], [5, 1, 75], [6, 1, 67], [8, 1, 70], [10, 1, 74], [12, 3, 60, 67, 72]],
  Bell: [[0, 3, 72], [3, 3, 79], [6, 2, 75], [8, 8, 67, 84]],
  Texture: [[0, 24, 48, 60]],
  Other: [[0, 4, 60], [4, 2, 63], [6, 2, 67], [8, 8, 48, 60, 67]],
};

export function phraseFor(category: string): Note[] {
  return notesOf(Object.hasOwn(PHRASES, category) ? PHRASES[category as InstrumentCategory] : PHRASES.Other);
}

/** Rising steps, for a scale or for slices. */
export function runFrom(pitch: number, count: number, sixteenths: number): Note[] {
  return notesOf(Array.from({ length: count }, (_, step): Step => [step * sixteenths, sixteenths, pitch + step]));
}

const GROOVE: [role: (typeof PAD_ROLES)[number], velocity: number, steps: number[]][] = [
  ['Kick', 115, [0, 6, 10]],
  ['Snare', 108, [4, 12]],
  ['Closed hat', 84, [0, 2, 4, 6, 8, 10, 12]],
  ['Open hat', 84, [14]],
];

function filledPads(pads: readonly Pad[]): number[] {
  return [...pads.keys()].filter((pad) => pads[pad]!.sample);
}

/** One bar. Where the usual pad is empty another stands in, so that any set grooves. */
export function grooveFor(pads: readonly Pad[]): Note[] {
  const usual = GROOVE.map(([role]) => PAD_ROLES.indexOf(role));
  const spare = filledPads(pads).filter((pad) => !usual.includes(pad));
  const notes = GROOVE.flatMap(([, velocity, steps], voice) => {
    const pad = pads[usual[voice]!]?.sample ? usual[voice] : spare.shift();
    if (pad === undefined) return [];
    return notesOf(
      steps.map((step) => [step, 1.8, FIRST_PAD_NOTE + pad]),
      velocity,
    );
  });
  return notes;
}

export function eachPad(pads: readonly Pad[]): Note[] {
  return notesOf(filledPads(pads).map((pad, turn) => [turn * 2, 2, FIRST_PAD_NOTE + pad]));
}
