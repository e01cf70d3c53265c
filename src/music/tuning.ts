import { clamp } from './units';

const ROOT_KEY = 60;
/** Far beyond hearing either way, yet harmless to the engine's arithmetic. */
const [LOWEST_PITCH, HIGHEST_PITCH] = [-60, 160];

export const MIN_TUNING_NOTES = 12;
/** Ten octaves. No degree of a scale lies further from its root. */
export const MAX_CENTS = 12_000;

export const centsOfRatio = (ratio: number) => 1200 * Math.log2(ratio);

/** Repeats a short scale by its period until it has the notes that a tuning needs. It sounds the same. */
export function filledOut(cents: readonly number[]): number[] {
  const period = cents.at(-1) ?? 1200;
  const repeats = Math.ceil(MIN_TUNING_NOTES / cents.length);
  return Array.from({ length: repeats }, (_, repeat) => cents.map((degree) => degree + repeat * period)).flat();
}

/** The pitch, in fractional semitones, of each of the 128 keys. Middle C is the root and keeps its pitch. */
export function keyPitches(cents: readonly number[]): number[] {
  const period = cents.at(-1) ?? 1200;
  return Array.from({ length: 128 }, (_, key) => {
    const periods = Math.floor((key - ROOT_KEY) / cents.length);
    const degree = key - ROOT_KEY - periods * cents.length;
    return clamp(ROOT_KEY + (periods * period + (cents[degree - 1] ?? 0)) / 100, LOWEST_PITCH, HIGHEST_PITCH);
  });
}
