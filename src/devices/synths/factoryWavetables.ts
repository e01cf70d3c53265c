import { VOWELS } from './programs/acoustic';
import {
  drawbars,
  folded,
  formants,
  hardSync,
  phaseModulated,
  ringing,
  scattered,
  squareAt,
  triangleAt,
} from './waveRecipes';
import { fractionOf, sawAt, sineAt, type Additive, type Drawn } from './waves';

export interface FactoryWavetable {
  /** Stored in files. */
  id: string;
  name: string;
  frames: number;
  /** For a position from 0 to 1. */
  waveAt(position: number): Drawn | Additive;
}

/** Moves in straight lines through the stops. */
function between(stops: readonly (readonly number[])[], position: number): number[] {
  const place = position * (stops.length - 1);
  const index = Math.min(stops.length - 2, Math.floor(place));
  return stops[index]!.map((from, i) => from + (stops[index + 1]![i]! - from) * (place - index));
}

const BASIC_SHAPES = [sineAt, triangleAt, (phase: number) => -sawAt(phase + 0.5), squareAt];
const VOWEL_PATH = [VOWELS.Oo, VOWELS.Oh, VOWELS.Ah, VOWELS.Eh, VOWELS.Ee];
const DRAWBAR_PATH = ['8000000', '8600000', '8880000', '8868400', '8888888'].map((bars) => [...bars].map(Number));

export const FACTORY_WAVETABLES: readonly FactoryWavetable[] = [
  { id: 'basic', name: 'Basic Shapes', frames: 4, waveAt: (x) => ({ shape: BASIC_SHAPES[Math.round(x * 3)]! }) },
  {
    id: 'pulse',
    name: 'Pulse Width',
    frames: 32,
    waveAt: (x) => ({ shape: (phase) => Number(fractionOf(phase + 0.25 - 0.22 * x) < 0.5 - 0.44 * x) }),
  },
  { id: 'sync', name: 'Sync Sweep', frames: 32, waveAt: (x) => hardSync(1 + 5 * x, sawAt) },
  { id: 'vowels', name: 'Vowels', frames: 17, waveAt: (x) => formants(between(VOWEL_PATH, x), 131) },
  { id: 'fold', name: 'Wavefolder', frames: 24, waveAt: (x) => folded(1 + 6 * x, 0.3 * x) },
  { id: 'fm', name: 'FM Bloom', frames: 24, waveAt: (x) => phaseModulated(3, 5 * x) },
  { id: 'reso', name: 'Resonance', frames: 32, waveAt: (x) => ringing(1 + 15 * x) },
  { id: 'drawbars', name: 'Drawbars', frames: 9, waveAt: (x) => drawbars(between(DRAWBAR_PATH, x)) },
  { id: 'prism', name: 'Prism', frames: 8, waveAt: (x) => scattered(90 + Math.round(x * 7), 7, 0.7) },
];

/** The first table stands in for one that this version does not have. */
export function factoryWavetable(id?: string): FactoryWavetable {
  return FACTORY_WAVETABLES.find((table) => table.id === id) ?? FACTORY_WAVETABLES[0]!;
}
