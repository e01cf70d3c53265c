import { SAMPLE_RATE } from '@/src/music/time';

export interface EqSettings {
  low: number;
  mid: number;
  high: number;
  midFreq: number;
  midQ: number;
  lowFreq: number;
  highFreq: number;
}

/** The square of `hz / cornerHz`, on the warped axis that digital filters have. */
function squaredRatio(hz: number, cornerHz: number): number {
  'worklet';
  return (Math.tan((Math.PI * hz) / SAMPLE_RATE) / Math.tan((Math.PI * cornerHz) / SAMPLE_RATE)) ** 2;
}

function lowShelfPower(squared: number, db: number): number {
  'worklet';
  const gain = 10 ** (db / 20);
  return (gain * (gain + squared ** 2)) / (1 + gain * squared ** 2);
}

/** The EQ's gain at a frequency, for drawing its curve. */
export function eqGainDb(eq: EqSettings, hz: number): number {
  'worklet';
  const squared = squaredRatio(hz, eq.midFreq);
  const gain = 10 ** (eq.mid / 20);
  const skirt = (1 - squared) ** 2;
  const width = squared / eq.midQ ** 2;
  const bell = (skirt + width * gain) / (skirt + width / gain);
  const low = lowShelfPower(squaredRatio(hz, eq.lowFreq), eq.low);
  const high = lowShelfPower(1 / squaredRatio(hz, eq.highFreq), eq.high);
  return 10 * Math.log10(low * bell * high);
}
