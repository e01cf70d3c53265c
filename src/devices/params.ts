import { clamp, noteName, SILENT_DB } from '@/src/music/units';

export type Unit = 'dB' | 'Hz' | 's' | '%' | 'st' | 'ct' | 'oct' | 'pan' | 'ratio' | 'note' | '';

interface ParamBase {
  label: string;
  /** The panel section that shows it. */
  group?: string;
  /** Set where a change reloads the device's data, which is too slow for automation, XY pads and MIDI knobs. */
  fixed?: boolean;
}

export interface NumberParam extends ParamBase {
  kind: 'number';
  min: number;
  max: number;
  default: number;
  /** `%` values are stored as fractions. */
  unit: Unit;
  /** `log` needs a positive `min`; `cubic` is fine near `min`, and `fader` near `max`. Linear when absent. */
  curve?: 'log' | 'cubic' | 'fader';
  step?: number;
  detent?: number;
}

export interface ChoiceParam extends ParamBase {
  kind: 'choice';
  options: readonly { key: string; label: string }[];
  default: string;
}

export interface ToggleParam extends ParamBase {
  kind: 'toggle';
  default: boolean;
}

export type ParamSpec = NumberParam | ChoiceParam | ToggleParam;
export type ParamValue = number | string | boolean;
export type ParamValues = Record<string, ParamValue>;

/** Turns `{ lowPass: 'Low-pass' }` into a choice's options. */
export function optionsOf(labels: Record<string, string>): ChoiceParam['options'] {
  return Object.entries(labels).map(([key, label]) => ({ key, label }));
}

export function isValidValue(spec: ParamSpec, value: unknown): value is ParamValue {
  if (spec.kind === 'toggle') return typeof value === 'boolean';
  if (spec.kind === 'choice') return spec.options.some((option) => option.key === value);
  return typeof value === 'number' && value >= spec.min && value <= spec.max;
}

/** The number that the engine gets: the value itself, a choice's index, or 0 and 1. */
export function engineValue(spec: ParamSpec, value: ParamValue): number {
  'worklet';
  return spec.kind === 'choice' ? spec.options.findIndex((option) => option.key === value) : Number(value);
}

/** The inverse of `engineValue`. */
export function valueOfEngine(spec: ParamSpec, number: number): ParamValue {
  if (spec.kind === 'choice') return spec.options[Math.round(number)]?.key ?? spec.default;
  return spec.kind === 'toggle' ? number >= 0.5 : number;
}

/** The value at a control's position, 0 to 1. */
export function valueAt(spec: ParamSpec, position: number): ParamValue {
  'worklet';
  const x = clamp(position, 0, 1);
  if (spec.kind === 'toggle') return x >= 0.5;
  if (spec.kind === 'choice') return spec.options[Math.round(x * (spec.options.length - 1))]?.key ?? spec.default;
  const { min, max, curve, step } = spec;
  const shaped = curve === 'cubic' ? x ** 3 : curve === 'fader' ? 1 - (1 - x) ** 2 : x;
  const value = curve === 'log' ? min * (max / min) ** x : min + (max - min) * shaped;
  // Rounding to a millionth makes a detent or a default come back exactly.
  return clamp(step ? Math.round(value / step) * step : Math.round(value * 1e6) / 1e6, min, max);
}

/** The inverse of `valueAt`. */
export function positionOf(spec: ParamSpec, value: ParamValue): number {
  'worklet';
  if (spec.kind === 'toggle') return Number(value);
  if (spec.kind === 'choice') return Math.max(0, engineValue(spec, value)) / Math.max(1, spec.options.length - 1);
  const { min, max, curve } = spec;
  const number = clamp(Number(value), min, max);
  if (curve === 'log') return Math.log(number / min) / Math.log(max / min);
  const share = (number - min) / (max - min);
  return curve === 'cubic' ? Math.cbrt(share) : curve === 'fader' ? 1 - Math.sqrt(1 - share) : share;
}

function trimmed(value: number, digits: number): string {
  'worklet';
  return String(Number(value.toFixed(digits))).replace('-', '−');
}

export function formatValue(spec: ParamSpec, value: ParamValue): string {
  'worklet';
  if (spec.kind === 'toggle') return value ? 'On' : 'Off';
  if (spec.kind === 'choice') return spec.options.find((option) => option.key === value)?.label ?? '';
  const number = Number(value);
  const sign = spec.min < 0 && number >= 0.05 ? '+' : '';
  switch (spec.unit) {
    case 'dB':
      return spec.curve === 'fader' && number <= SILENT_DB ? '−∞ dB' : `${sign}${trimmed(number, 1)} dB`;
    case 'Hz':
      return number >= 1000 ? `${trimmed(number / 1000, 1)} kHz` : `${trimmed(number, number < 20 ? 2 : 0)} Hz`;
    case 's':
      return number < 1 ? `${trimmed(number * 1000, number < 0.01 ? 1 : 0)} ms` : `${trimmed(number, 2)} s`;
    case '%':
      return `${trimmed(number * 100, 0)}%`;
    case 'pan':
      return Math.abs(number) < 0.005 ? 'Centre' : `${number < 0 ? 'L' : 'R'} ${trimmed(Math.abs(number) * 100, 0)}`;
    case 'ratio':
      return `${trimmed(number, 1)}:1`;
    case 'note':
      return noteName(Math.round(number));
    case '':
      return trimmed(number, 2);
    default:
      return `${sign}${trimmed(number, 1)} ${spec.unit}`;
  }
}
