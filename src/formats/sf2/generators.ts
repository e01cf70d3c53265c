// Numbers and defaults from the SoundFont 2.04 specification, sections 8.1 to 8.4.

export const GENERATOR_COUNT = 59;

export const Generator = {
  vibLfoToPitch: 6,
  filterCutoff: 8,
  instrument: 41,
  keyRange: 43,
  velocityRange: 44,
  fixedKey: 46,
  fixedVelocity: 47,
  attenuation: 48,
  sample: 53,
  scaleTuning: 56,
  rootKey: 58,
} as const;

/** Delays, attacks, holds, decays and releases. */
const TIMES = [21, 23, 25, 26, 27, 28, 30, 33, 34, 35, 36, 38];

export const GENERATOR_DEFAULTS: ReadonlyMap<number, number> = new Map([
  ...TIMES.map((time): [number, number] => [time, -12_000]),
  [Generator.filterCutoff, 13_500],
  [Generator.fixedKey, -1],
  [Generator.fixedVelocity, -1],
  [Generator.scaleTuning, 100],
  [Generator.rootKey, -1],
]);

/** Sample addresses and the like, which a preset may not offset. */
export const INSTRUMENT_ONLY: ReadonlySet<number> = new Set([0, 1, 2, 3, 4, 12, 45, 46, 47, 50, 54, 57, 58]);

/** Banks are voiced on hardware that applies this share of a zone's attenuation, whatever the specification says. */
export const ATTENUATION_SHARE = 0.4;

export interface Modulator {
  source: number;
  destination: number;
  amount: number;
  amountSource: number;
  transform: number;
}

/**
 * Velocity to level, and the mod wheel to vibrato. The rest are for controllers that the mixer and the pitch wheel
 * stand in for, except velocity to cutoff, which FluidSynth leaves out too and banks no longer expect.
 */
export const DEFAULT_MODULATORS: readonly Modulator[] = [
  { source: 0x0502, destination: Generator.attenuation, amount: 960, amountSource: 0, transform: 0 },
  { source: 0x0081, destination: Generator.vibLfoToPitch, amount: 50, amountSource: 0, transform: 0 },
];
