import { SILENT_DB } from '@/src/music/units';

import type { NumberParam, ParamSpec, ParamValues } from './params';

export const LAYER_KINDS = ['sampler', 'synth', 'sf2', 'wavetable', 'companion', 'plugin'] as const;
export type LayerKind = (typeof LAYER_KINDS)[number];

export interface DeviceSpec {
  /** Stored in files, and the name of its C++ namespace, `gb::device::<type>`. */
  type: string;
  name: string;
  /** `controls` has parameters but no engine file: the mixer reads them. */
  role: 'instrument' | 'effect' | 'noteEffect' | 'controls';
  layerKind?: LayerKind;
  /** Kept out of the lists that users add devices from. */
  hidden?: boolean;
  params: Record<string, ParamSpec>;
  /** What an XY pad moves at first. */
  xy?: { x: string; y: string };
}

/** A fader in decibels whose lowest position is silence. */
export function levelParam(label: string, defaultDb = 0, maxDb = 6): NumberParam {
  return {
    kind: 'number',
    label,
    min: SILENT_DB,
    max: maxDb,
    default: defaultDb,
    unit: 'dB',
    curve: 'fader',
    detent: 0,
  };
}

export function amountParam(label: string, defaultAmount: number): NumberParam {
  return { kind: 'number', label, min: 0, max: 1, default: defaultAmount, unit: '%' };
}

export const PAN_PARAM: NumberParam = {
  kind: 'number',
  label: 'Pan',
  min: -1,
  max: 1,
  default: 0,
  unit: 'pan',
  detent: 0,
};

/** Saved sounds hold every value, so that a later change of default cannot alter them. */
export function withDefaults(spec: DeviceSpec, values: ParamValues = {}): ParamValues {
  const defaults = Object.entries(spec.params).map(([key, param]) => [key, param.default]);
  return { ...Object.fromEntries(defaults), ...values };
}
