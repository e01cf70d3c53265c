import type { CommandTable } from './fields';

/** An asset of waves holds WAVE_LAYOUT.waveFloats frames for each. */
export const SYNTH_COMMANDS = {
  /** Makes a wave from its harmonics. */
  buildWave: { asset: 'i32', wave: 'i32', sines: 'f32[]', cosines: 'f32[]' },
  /** Makes a wave from the raw cycle that has been written at its start. */
  bandLimitWave: { asset: 'i32', wave: 'i32' },
} as const satisfies CommandTable;
