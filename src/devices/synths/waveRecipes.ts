// Families of waves, each with a number or two to turn. Oscillator programs and factory wavetables pick from them.
import { fractionOf, sawAt, sineAt, type Additive, type Drawn, type Sawn } from './waves';

/** Schroeder's phases, which spread a dense spectrum's energy over the cycle instead of into one spike. */
const spreadPhase = (harmonic: number) => (harmonic * harmonic) / 96;

export const triangleAt = (phase: number) => 1 - 2 * Math.abs(sawAt(phase - 0.25));
export const squareAt = (phase: number) => (fractionOf(phase) < 0.5 ? 1 : -1);

/** A repeatable value from 0 to 1. */
export function scatter(seed: number, index: number): number {
  const mixed = Math.imul(seed * 7919 + index, 0x9e3779b1);
  const again = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return ((again ^ (again >>> 13)) >>> 0) / 2 ** 32;
}

export function pulse(width: number): Sawn {
  const gain = Math.min(0.9, 0.29 / Math.sqrt(width * (1 - width)));
  return {
    saws: [
      { shift: 0.5 - width, gain },
      { shift: 0.5, gain: -gain },
    ],
  };
}

/** Harmonics that fall by `slope` times 6 dB an octave, the even ones scaled by `evenLevel`. */
export function tilted(slope: number, evenLevel = 1): Additive {
  return { level: (h) => (h % 2 ? 1 : -evenLevel) / h ** slope, ...(slope < 1 && { phase: spreadPhase }) };
}

export function hardSync(ratio: number, follower: (phase: number) => number): Drawn {
  return { shape: (phase) => follower(phase * ratio) };
}

export function phaseModulated(ratio: number, index: number, carrier = 1): Drawn {
  return { shape: (phase) => sineAt(carrier * phase + (index / 6.283) * sineAt(ratio * phase)) };
}

export function folded(drive: number, bias = 0): Drawn {
  return { shape: (phase) => triangleAt((drive * sineAt(phase) + bias) / 4) };
}

/** A sine at `ratio` that dies away in each cycle, like a ringing filter. */
export function ringing(ratio: number): Drawn {
  return { shape: (phase) => (1 - phase) * (1 - Math.cos(2 * Math.PI * ratio * phase)) };
}

/** A sawtooth through resonances at `peaksHz`, which sit where they should when the note is `pitchHz`. */
export function formants(peaksHz: readonly number[], pitchHz: number, evenLevel = 1): Additive {
  const through = (hz: number) =>
    peaksHz.reduce((gain, peak) => gain / Math.hypot(1 - (hz / peak) ** 2, (hz * (80 + peak / 12)) / peak ** 2), 1);
  // The floor keeps some air above the last resonance.
  return { level: (h) => ((h % 2 ? 1 : evenLevel) * (through(h * pitchHz) + 0.02)) / h, phase: spreadPhase };
}

export function partials(levels: Readonly<Record<number, number>>): Additive {
  return { level: (h) => levels[h] ?? 0 };
}

const DRAWBAR_HARMONICS = [1, 2, 3, 4, 5, 6, 8];

/** Seven drawbars, from 8′ up, of 3 dB a step. */
export function drawbars(steps: readonly number[]): Additive {
  const levelOf = (step = 0) => Math.min(1, step) * 2 ** ((step - 8) / 2);
  return partials(Object.fromEntries(DRAWBAR_HARMONICS.map((h, bar) => [h, levelOf(steps[bar])])));
}

/** A string plucked at `place` along its length, whose treble falls by `slope`. */
export function plucked(place: number, slope: number): Additive {
  return { level: (h) => Math.sin(Math.PI * h * place) / h ** slope };
}

/** A sawtooth with a gap every `spacing` harmonics. */
export function combed(spacing: number): Additive {
  return { level: (h) => Math.cos((Math.PI * (h - 1)) / spacing) ** 4 / h ** 0.9, phase: spreadPhase };
}

export function stepped(steps: number, wave: (phase: number) => number): Drawn {
  return { shape: (phase) => wave((Math.floor(phase * steps) + 0.5) / steps) };
}

/** Sawtooths at whole multiples of the note. */
export function stacked(multiples: readonly number[]): Drawn {
  return { shape: (phase) => multiples.reduce((sum, multiple) => sum + sawAt(multiple * phase), 0) };
}

/** A fundamental under harmonics of scattered strength. The higher `sparseness`, the fewer stand out. */
export function scattered(seed: number, sparseness: number, slope: number): Additive {
  return {
    level: (h) => (h === 1 ? 0.7 : scatter(seed, h) ** sparseness / h ** slope),
    phase: (h) => (h === 1 ? 0 : scatter(seed + 500, h)),
  };
}
