import { optionsOf, type ChoiceParam, type NumberParam, type ToggleParam } from '../params';

export function hzParam(label: string, min: number, max: number, defaultHz: number): NumberParam {
  return { kind: 'number', label, min, max, default: defaultHz, unit: 'Hz', curve: 'log' };
}

export function secondsParam(label: string, min: number, max: number, defaultSec: number): NumberParam {
  return { kind: 'number', label, min, max, default: defaultSec, unit: 's', curve: min > 0 ? 'log' : 'cubic' };
}

export function dbParam(label: string, min: number, max: number, defaultDb = 0): NumberParam {
  const detent = min < 0 && max > 0 ? 0 : undefined;
  return { kind: 'number', label, min, max, default: defaultDb, unit: 'dB', detent };
}

export function feedbackParam(defaultAmount: number, max: number, min = 0): NumberParam {
  return {
    kind: 'number',
    label: 'Feedback',
    min,
    max,
    default: defaultAmount,
    unit: '%',
    detent: min ? 0 : undefined,
  };
}

export function toggleParam(label: string, on: boolean): ToggleParam {
  return { kind: 'toggle', label, default: on };
}

export function choiceParam(label: string, labels: Record<string, string>, defaultKey: string): ChoiceParam {
  return { kind: 'choice', label, options: optionsOf(labels), default: defaultKey };
}

const DIVISIONS = {
  whole: '1/1',
  half: '1/2',
  dottedQuarter: '1/4 dot',
  quarter: '1/4',
  dottedEighth: '1/8 dot',
  quarterTriplet: '1/4 T',
  eighth: '1/8',
  eighthTriplet: '1/8 T',
  sixteenth: '1/16',
  sixteenthTriplet: '1/16 T',
  thirtySecond: '1/32',
};

/** A note length, from long to short. */
export function divisionParam(label: string, defaultKey: keyof typeof DIVISIONS): ChoiceParam {
  return choiceParam(label, DIVISIONS, defaultKey);
}

/** Each is off at its outer end. */
export function toneParams(lowCutHz: number, highCutHz: number) {
  return { lowCut: hzParam('Low cut', 20, 2000, lowCutHz), highCut: hzParam('High cut', 500, 20_000, highCutHz) };
}
