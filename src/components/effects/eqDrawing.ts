import { eqGainDb, type EqSettings } from '@/src/devices/effects/eqCurve';
import { EQ } from '@/src/devices/effects/filters';
import { positionOf, valueAt, type NumberParam } from '@/src/devices/params';
import type { Size } from '@/src/hooks/useSize';

const PARAMS = EQ.params as Record<keyof EqSettings, NumberParam>;
const CURVE_STEPS = 96;

/** Keeps the handles inside the graph. */
export const INSET = 16;

export const HZ_MARKS = [
  { hz: 100, label: '100' },
  { hz: 1000, label: '1k' },
  { hz: 10_000, label: '10k' },
];

export function xOfHz(hz: number, width: number): number {
  'worklet';
  return positionOf(PARAMS.midFreq, hz) * width;
}

export function yOfPosition(position: number, height: number): number {
  'worklet';
  return INSET + (1 - position) * (height - 2 * INSET);
}

export function eqAt(positionFor: (key: keyof EqSettings) => number): EqSettings {
  'worklet';
  const keys = Object.keys(PARAMS) as (keyof EqSettings)[];
  return Object.fromEntries(keys.map((key) => [key, valueAt(PARAMS[key], positionFor(key))])) as unknown as EqSettings;
}

export function curvePath(eq: EqSettings, { width, height }: Size): string {
  'worklet';
  const { min, max } = PARAMS.mid;
  let path = '';
  for (let step = 0; step <= CURVE_STEPS; step++) {
    const db = eqGainDb(eq, Number(valueAt(PARAMS.midFreq, step / CURVE_STEPS)));
    const y = yOfPosition((db - min) / (max - min), height);
    path += `${step ? 'L' : 'M'}${((step * width) / CURVE_STEPS).toFixed(1)} ${y.toFixed(1)}`;
  }
  return path;
}

export function gridPath({ width, height }: Size): string {
  const columns = HZ_MARKS.map(({ hz }) => `M${xOfHz(hz, width)} 0V${height}`);
  const rows = [0.25, 0.5, 0.75].map((position) => `M0 ${yOfPosition(position, height)}H${width}`);
  return [...columns, ...rows].join('');
}
