import {
  combed,
  folded,
  hardSync,
  phaseModulated,
  pulse,
  ringing,
  scatter,
  scattered,
  squareAt,
  stacked,
  stepped,
  tilted,
  triangleAt,
} from '../waveRecipes';
import { sawAt, sineAt, type Sawn } from '../waves';
import { family, named, numbered, upTo, type NamedWaves } from './family';

function twinSaw(shift: number, balance: number): Sawn {
  return {
    saws: [
      { shift: 0, gain: 0.75 },
      { shift, gain: 0.75 * balance },
    ],
  };
}

const classic = family('Classic', [
  ['Saw', { saws: [{ shift: 0, gain: 1 }] }],
  ['Square', pulse(0.5)],
  ['Triangle', { shape: triangleAt }],
  ['Sine', { level: (h) => Number(h === 1) }],
  ['Warm Saw', tilted(1.4)],
  ['Soft Saw', tilted(2)],
  ['Bright Saw', tilted(0.75)],
  ['Buzz', tilted(0.45)],
  ['Warm Square', tilted(1.45, 0)],
  ['Bright Square', tilted(0.65, 0)],
  ['Saw Square', tilted(1, 0.3)],
  ['Octave Saw', twinSaw(0.5, 0.6)],
  ['Warm Sine', { shape: (phase) => sineAt(phase) + 0.2 * sineAt(2 * phase) + 0.06 * sineAt(3 * phase) }],
  ['Driven Sine', { shape: (phase) => Math.tanh(3 * sineAt(phase)) }],
  ['Half Sine', { shape: (phase) => Math.max(0, sineAt(phase)) }],
  ['Shark Fin', { shape: (phase) => (phase < 0.85 ? phase / 0.85 : (1 - phase) / 0.15) }],
]);

const pulses = family('Pulse', [
  ...[47, 44, 40, 37, 33, 29, 25, 20, 17, 14, 12, 10, 8, 6, 4, 2].map((width): NamedWaves[number] => [
    `Pulse ${width}%`,
    pulse(width / 100),
  ]),
  ...numbered('Twin Saw', [0.03, 0.07, 0.125, 0.19, 0.25, 0.31, 0.39, 0.45], (shift) => twinSaw(shift, 1)),
]);

const sync = family('Sync', [
  ...numbered('Sync Saw', [1.3, 1.6, 1.85, 2.2, 2.5, 2.8, 3.3, 3.7, 4.4, 5.3, 6.5, 7.7, 9.4, 11.6], (ratio) =>
    hardSync(ratio, sawAt),
  ),
  ...numbered('Sync Square', [1.2, 1.7, 2.3, 2.8, 3.4, 4.6, 5.8, 7.3, 9.7, 12.4], (ratio) => hardSync(ratio, squareAt)),
]);

const FM_DEPTHS = { Soft: 1, Full: 2.2, Hard: 4.3, Wild: 7.5 };
const fm = family(
  'FM',
  [1, 2, 3, 4, 5, 7, 9].flatMap((ratio) =>
    Object.entries(FM_DEPTHS).map(([depth, index]): NamedWaves[number] => [
      `FM ${ratio} ${depth}`,
      phaseModulated(ratio, index),
    ]),
  ),
);

const fold = family('Folded', [
  ...numbered('Fold', [1.4, 2, 2.8, 3.7, 4.8, 6.2, 8, 10.5], (drive) => folded(drive)),
  ...numbered('Tilted Fold', [1.1, 1.8, 2.6, 3.5, 4.6, 6, 7.8, 10], (drive) => folded(drive, 0.55)),
]);

const resonant = family('Resonant', numbered('Reso', [2, 3, 4, 5, 6, 8, 10, 12, 15, 19, 24, 30], ringing));

const chip = family('Chip', [
  ...numbered('Stair Saw', [3, 4, 6, 8], (steps) => stepped(steps, (phase) => phase)),
  ...numbered('Stair Sine', [6, 8, 12, 20], (steps) => stepped(steps, sineAt)),
  ...numbered('Stair Triangle', [10, 16, 32], (steps) => stepped(steps, triangleAt)),
  ...numbered('Bits', [9, 11, 13, 15, 17, 19, 23, 27, 31, 41], (steps) =>
    stepped(steps, (phase) => Math.round(scatter(steps, Math.floor(phase * steps))) + 0.5 * squareAt(phase)),
  ),
]);

const stacks = family(
  'Stacked',
  named(
    {
      'Two Octaves': [1, 2, 4],
      'Three Octaves': [1, 4, 8],
      Fifth: [2, 3],
      'Power Chord': [1, 2, 3, 4],
      Twelfth: [1, 3],
      Fourth: [3, 4],
      'Major Chord': [4, 5, 6],
      'Open Major': [2, 3, 5],
      'Seventh Chord': [4, 5, 6, 7],
      'Ninth Chord': [2, 3, 7, 9],
      'Minor Chord': [10, 12, 15],
      Suspended: [6, 8, 9],
    },
    stacked,
  ),
);

const combs = family('Comb', numbered('Comb', [2.3, 2.7, 3, 3.5, 4, 5, 6, 7.5, 9, 12, 16, 22], combed));

const digital = family('Digital', [
  ...numbered('Grit', upTo(12), (seed) => scattered(seed, 2, 0.7)),
  ...numbered('Prism', upTo(12), (seed) => scattered(seed + 40, 9, 0.55)),
]);

export const ANALOG_PROGRAMS = [...classic, ...pulses, ...sync, ...resonant, ...stacks];
export const DIGITAL_PROGRAMS = [...fm, ...fold, ...chip, ...combs, ...digital];
