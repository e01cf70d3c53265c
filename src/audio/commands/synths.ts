import type { CommandTable } from './fields';

/** An asset of waves holds WAVE_LAYOUT.waveFloats frames for each. */
export const SYNTH_COMMANDS = {
  /** Makes a wave from its harmonics. */
  buildWave: { asset: 'i32', wave: 'i32', sines: 'f32[]', cosines: 'f32[]' },
  /** Makes a wave from the raw cycle that has been written at its start. */
  bandLimitWave: { asset: 'i32', wave: 'i32' },
  /** Makes a wave from the first channel of one cycle, as a WAV file holds it. */
  decodeWave: { asset: 'i32', wave: 'i32', channels: 'i32', bitDepth: 'i32', isFloat: 'bool', pcm: 'bytes' },
} as const satisfies CommandTable;
