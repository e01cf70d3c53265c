import FFT from 'fft.js';

import { SAMPLE_RATE } from '@/src/music/time';

export const db = (gain: number) => 20 * Math.log10(gain);

export function peak(samples: Float32Array): number {
  return samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
}

export function rms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function between(samples: Float32Array, fromSec: number, toSec: number): Float32Array {
  return samples.subarray(Math.round(fromSec * SAMPLE_RATE), Math.round(toSec * SAMPLE_RATE));
}

export function maxDifference(a: Float32Array, b: Float32Array): number {
  if (a.length !== b.length) return Infinity;
  return a.reduce((most, sample, frame) => Math.max(most, Math.abs(sample - b[frame]!)), 0);
}

/** The largest move from one frame to the next: a click stands out from any low tone. */
export function largestStep(samples: Float32Array): number {
  return maxDifference(samples.subarray(1), samples.subarray(0, -1));
}

/** The frames at which sound starts after at least `gapFrames` of silence. */
export function onsets(samples: Float32Array, { threshold = 1e-6, gapFrames = 480 } = {}): number[] {
  const found: number[] = [];
  let lastLoud = -Infinity;
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) <= threshold) return;
    if (frame - lastLoud > gapFrames) found.push(frame);
    lastLoud = frame;
  });
  return found;
}

/** Blackman-Harris, whose side lobes lie 92 dB down, scaled so that a sine reads as its amplitude. */
function windowed(samples: Float32Array): Float64Array {
  return Float64Array.from(samples, (sample, frame) => {
    const angle = (2 * Math.PI * frame) / samples.length;
    const weight = 0.35875 - 0.48829 * Math.cos(angle) + 0.14128 * Math.cos(2 * angle) - 0.01168 * Math.cos(3 * angle);
    return (sample * weight * 2) / (0.35875 * samples.length);
  });
}

function amplitudeAt(signal: Float64Array, hz: number): number {
  const radians = (2 * Math.PI * hz) / SAMPLE_RATE;
  let [real, imaginary] = [0, 0];
  signal.forEach((sample, frame) => {
    real += sample * Math.cos(radians * frame);
    imaginary += sample * Math.sin(radians * frame);
  });
  return Math.hypot(real, imaginary);
}

/** The amplitude of the sine at exactly this frequency. */
export function levelAt(samples: Float32Array, hz: number): number {
  return amplitudeAt(windowed(samples), hz);
}

/** Amplitudes up to half the sample rate, from the largest power of two of frames that there are. */
export function spectrum(samples: Float32Array): { amplitudes: Float64Array; binHz: number } {
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const fft = new FFT(size);
  const bins = fft.createComplexArray();
  fft.realTransform(bins, windowed(samples.subarray(0, size)));
  const amplitudes = Float64Array.from({ length: size / 2 }, (_, bin) => Math.hypot(bins[2 * bin], bins[2 * bin + 1]));
  return { amplitudes, binHz: SAMPLE_RATE / size };
}

/** The frequency of the strongest partial within a range, to a small fraction of a cent. */
export function pitchHz(samples: Float32Array, { minHz = 20, maxHz = SAMPLE_RATE / 2 } = {}): number {
  const { amplitudes, binHz } = spectrum(samples);
  let best = Math.ceil(minHz / binHz);
  for (let bin = best; bin < amplitudes.length && bin * binHz <= maxHz; bin++) {
    if (amplitudes[bin]! > amplitudes[best]!) best = bin;
  }
  const signal = windowed(samples);
  let hz = best * binHz;
  for (let step = binHz / 2; step > binHz / 200; step /= 4) {
    const [below, at, above] = [hz - step, hz, hz + step].map((each) => Math.log(amplitudeAt(signal, each)));
    hz += (step * (above! - below!)) / (2 * (2 * at! - below! - above!)) || 0;
  }
  return hz;
}

export const centsBetween = (hz: number, referenceHz: number) => 1200 * Math.log2(hz / referenceHz);
