/** The layout of band-limited waves in the engine. */
export const WAVE_LAYOUT = {
  /** The most harmonics that a wave keeps. */
  waveHarmonics: 512,
  /** The samples in one cycle of a wavetable file. */
  waveCycleFrames: 2048,
  /** The floats that one wave takes, with a copy for every half octave. */
  waveFloats: 16_896,
} as const;

/** A wave given by its value at each phase, from 0 to 1. Its level and offset do not matter. */
export interface Drawn {
  shape(phase: number): number;
}

/** A wave given by each harmonic's level, and its phase in cycles. Without phases every harmonic is a sine. */
export interface Additive {
  level(harmonic: number): number;
  phase?(harmonic: number): number;
}

/** A sum of one or two sawtooths, each `shift` of a cycle ahead. The engine plays these without a table. */
export interface Sawn {
  saws: readonly { shift: number; gain: number }[];
}

export type Wave = Drawn | Additive | Sawn;

/** The amplitudes of each harmonic's sine and cosine, from the first harmonic up. */
export interface Spectrum {
  sines: number[];
  cosines: number[];
}

export const TURN = 2 * Math.PI;
const SAW_RMS = 1 / Math.sqrt(3);
const MAX_PEAK = 1.8;
const POINTS_FOR_PEAK = 256;

export const sineAt = (phase: number) => Math.sin(TURN * phase);
export const fractionOf = (phase: number) => phase - Math.floor(phase);
export const sawAt = (phase: number) => 2 * fractionOf(phase + 0.5) - 1;

/** Gives a wave the power of a sawtooth, as far as its peak allows. */
function gainFor(meanSquare: number, cycle: number[]): number {
  const peak = cycle.reduce((highest, value) => Math.max(highest, Math.abs(value)), 0);
  return Math.min(SAW_RMS / Math.sqrt(meanSquare), MAX_PEAK / peak);
}

const sumOfSquares = (values: number[]) => values.reduce((sum, value) => sum + value * value, 0);

export function drawnCycle({ shape }: Drawn, points: number = WAVE_LAYOUT.waveCycleFrames): number[] {
  const raw = Array.from({ length: points }, (_, point) => shape(point / points));
  const offset = raw.reduce((sum, value) => sum + value, 0) / points;
  const centred = raw.map((value) => value - offset);
  const gain = gainFor(sumOfSquares(centred) / points, centred);
  return centred.map((value) => value * gain);
}

function summed({ sines, cosines }: Spectrum, points: number): number[] {
  const circle = Array.from({ length: points }, (_, point) => sineAt(point / points));
  return circle.map((_, point) => {
    let sum = 0;
    for (let h = 1; h < points / 2; h++) {
      const turned = h * point;
      sum += sines[h - 1]! * circle[turned % points]! + cosines[h - 1]! * circle[(turned + points / 4) % points]!;
    }
    return sum;
  });
}

export function additiveSpectrum({ level, phase }: Additive): Spectrum {
  const levels = Array.from({ length: WAVE_LAYOUT.waveHarmonics }, (_, index) => level(index + 1));
  const scaled = (gain: number): Spectrum => ({
    sines: levels.map((value, index) => gain * value * Math.cos(TURN * (phase?.(index + 1) ?? 0))),
    cosines: levels.map((value, index) => gain * value * sineAt(phase?.(index + 1) ?? 0)),
  });
  return scaled(gainFor(sumOfSquares(levels) / 2, summed(scaled(1), POINTS_FOR_PEAK)));
}

/** One cycle to draw. `points` is a multiple of four, and at most 1,024. */
export function outlineOf(wave: Wave, points: number): number[] {
  if ('level' in wave) return summed(additiveSpectrum(wave), points);
  if ('shape' in wave) return drawnCycle(wave, points);
  const shape = (phase: number) => wave.saws.reduce((sum, { shift, gain }) => sum + gain * sawAt(phase + shift), 0);
  return drawnCycle({ shape }, points);
}
