export const TICKS_PER_QUARTER = 960;
export const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;
export const SAMPLE_RATE = 48_000;

/** 1 to 32 beats of a whole, half, quarter, eighth or sixteenth note, such as `7/8`. */
export const TIME_SIGNATURE_PATTERN = /^([1-9]|[12]\d|3[0-2])\/(1|2|4|8|16)$/;

export const LAUNCH_QUANTIZE = ['off', 'beat', 'bar', '2bars', '4bars'] as const;
export type LaunchQuantize = (typeof LAUNCH_QUANTIZE)[number];

export function beatsPerBar(timeSig: string): number {
  return Number(timeSig.split('/')[0]);
}

export function ticksPerBeat(timeSig: string): number {
  return (TICKS_PER_QUARTER * 4) / Number(timeSig.split('/')[1]);
}

export function ticksPerBar(timeSig: string): number {
  return beatsPerBar(timeSig) * ticksPerBeat(timeSig);
}

/** Bars count from 1, as musicians do, and may be fractional. */
export function tickOfBar(bar: number, timeSig: string): number {
  return Math.round((bar - 1) * ticksPerBar(timeSig));
}

export function barOfTick(tick: number, timeSig: string): number {
  return tick / ticksPerBar(timeSig) + 1;
}

export function ticksOfBars(bars: number, timeSig: string): number {
  return Math.round(bars * ticksPerBar(timeSig));
}

export function secondsOfTicks(ticks: number, tempo: number): number {
  return (ticks * 60) / (tempo * TICKS_PER_QUARTER);
}

export function ticksOfSeconds(seconds: number, tempo: number): number {
  return (seconds * tempo * TICKS_PER_QUARTER) / 60;
}

export function launchQuantumTicks(quantize: LaunchQuantize, timeSig: string): number {
  const bar = ticksPerBar(timeSig);
  return { off: 1, beat: ticksPerBeat(timeSig), bar, '2bars': 2 * bar, '4bars': 4 * bar }[quantize];
}
