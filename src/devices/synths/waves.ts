/** The layout of band-limited waves in the engine. */
export const WAVE_LAYOUT = {
  /** The most harmonics that a wave keeps. */
  waveHarmonics: 512,
  /** The samples in one cycle of a wavetable file. */
  waveCycleFrames: 2048,
  /** The floats that one wave takes, with a copy for every half octave. */
  waveFloats: 16_896,
} as const;

/** The amplitudes of each harmonic's sine and cosine, from the first harmonic up. */
export interface Spectrum {
  sines: number[];
  cosines: number[];
}

/** A sawtooth that is `shift` of a cycle ahead. The engine plays up to two of these without any table. */
export interface Saw {
  shift: number;
  gain: number;
}

const SAW_RMS = 1 / Math.sqrt(3);
const MAX_PEAK = 2;
const TURN = 2 * Math.PI;

function eachHarmonic(valueOf: (harmonic: number) => number): number[] {
  return Array.from({ length: WAVE_LAYOUT.waveHarmonics }, (_, index) => valueOf(index + 1));
}

export function spectrumOfSaws(saws: readonly Saw[]): Spectrum {
  const part = (project: (angle: number) => number) =>
    eachHarmonic((h) => {
      const sum = saws.reduce((total, { shift, gain }) => total + gain * project(TURN * h * shift), 0);
      return (sum * (h % 2 ? 2 : -2)) / (Math.PI * h);
    });
  return { sines: part(Math.cos), cosines: part(Math.sin) };
}

/** One cycle, for pictures and for finding the peak. */
export function cycleOf({ sines, cosines }: Spectrum, points: number): number[] {
  const circle = Array.from({ length: points }, (_, index) => Math.sin((TURN * index) / points));
  const harmonics = Math.min(sines.length, points / 2 - 1);
  return circle.map((_, point) => {
    let sum = 0;
    for (let h = 1; h <= harmonics; h++) {
      sum +=
        sines[h - 1]! * circle[(h * point) % points]! + cosines[h - 1]! * circle[(h * point + points / 4) % points]!;
    }
    return sum;
  });
}

/** Gives a wave the power of a sawtooth, as far as its peak allows. */
export function levelled(spectrum: Spectrum): Spectrum {
  const power = [...spectrum.sines, ...spectrum.cosines].reduce((sum, value) => sum + (value * value) / 2, 0);
  const peak = Math.max(...cycleOf(spectrum, 256).map(Math.abs));
  const gain = Math.min(SAW_RMS / Math.sqrt(power), MAX_PEAK / peak);
  return { sines: spectrum.sines.map((value) => value * gain), cosines: spectrum.cosines.map((value) => value * gain) };
}

/** `phaseOf` is in cycles. Without it every harmonic is a sine. */
export function spectrumOfLevels(levelOf: (harmonic: number) => number, phaseOf = (_harmonic: number) => 0): Spectrum {
  const levels = eachHarmonic(levelOf);
  return {
    sines: levels.map((level, index) => level * Math.cos(TURN * phaseOf(index + 1))),
    cosines: levels.map((level, index) => level * Math.sin(TURN * phaseOf(index + 1))),
  };
}
