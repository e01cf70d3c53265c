// Parameter groups that several instruments share. The order of each choice is the order of an enum in the engine.
import { optionsOf, type ChoiceParam, type NumberParam, type ParamSpec } from '../params';
import { amountParam, levelParam } from '../types';

type Params = Record<string, ParamSpec>;

export function inGroup(group: string, params: Params): Params {
  return Object.fromEntries(Object.entries(params).map(([key, param]) => [key, { ...param, group }]));
}

export function secondsParam(label: string, seconds: number, max = 10, min = 0.001): NumberParam {
  return { kind: 'number', label, min, max, default: seconds, unit: 's', curve: 'cubic' };
}

export function centredParam(label: string, reach: number, unit: NumberParam['unit'], value = 0): NumberParam {
  return { kind: 'number', label, min: -reach, max: reach, default: value, unit, detent: 0 };
}

export function cutoffParam(hz: number, max = 20_000): NumberParam {
  return { kind: 'number', label: 'Cutoff', min: 20, max, default: hz, unit: 'Hz', curve: 'log' };
}

export function choiceParam(label: string, value: string, labels: Record<string, string>): ChoiceParam {
  return { kind: 'choice', label, default: value, options: optionsOf(labels) };
}

export function filterParams(cutoffHz: number, resonance: number): Params {
  return inGroup('Filter', {
    filterMode: choiceParam('Type', 'lowPass', {
      lowPass: 'Low 12',
      lowPass24: 'Low 24',
      highPass: 'High',
      bandPass: 'Band',
      notch: 'Notch',
    }),
    cutoff: cutoffParam(cutoffHz),
    resonance: amountParam('Resonance', resonance),
  });
}

export function ampEnvelopeParams(attack: number, decay: number, sustain: number, release: number): Params {
  return inGroup('Amp envelope', {
    attack: secondsParam('Attack', attack),
    decay: secondsParam('Decay', decay),
    sustain: amountParam('Sustain', sustain),
    release: secondsParam('Release', release, 10, 0.003),
  });
}

export const LFO_PARAMS = inGroup('LFO', {
  lfoShape: choiceParam('Shape', 'sine', {
    sine: 'Sine',
    triangle: 'Triangle',
    saw: 'Saw',
    square: 'Square',
    random: 'Random',
  }),
  lfoSync: choiceParam('Sync', 'free', {
    free: 'Free',
    fourBars: '4 bars',
    twoBars: '2 bars',
    bar: '1 bar',
    half: '1/2',
    quarter: '1/4',
    dottedEighth: '1/8.',
    eighth: '1/8',
    eighthTriplet: '1/8T',
    sixteenth: '1/16',
    sixteenthTriplet: '1/16T',
    thirtySecond: '1/32',
  }),
  lfoRate: { kind: 'number', label: 'Free rate', min: 0.02, max: 30, default: 5, unit: 'Hz', curve: 'log' },
  lfoPitch: { kind: 'number', label: 'To pitch', min: 0, max: 12, default: 0, unit: 'st', curve: 'cubic' },
  lfoCutoff: centredParam('To cutoff', 4, 'oct'),
  lfoLevel: amountParam('To level', 0),
});

export const UNISON_PARAMS: Params = {
  unison: { kind: 'number', label: 'Unison', min: 1, max: 5, default: 1, unit: '', step: 1 },
  spread: { kind: 'number', label: 'Unison spread', min: 0, max: 50, default: 12, unit: 'ct' },
};

/** What `SubtractiveSynth` reads in the engine. */
export function subtractiveParams(cutoffHz: number, filterAmount: number): Params {
  return {
    ...filterParams(cutoffHz, 0.2),
    ...inGroup('Filter', { keyTracking: amountParam('Key tracking', 0.5) }),
    ...inGroup('Filter envelope', {
      filterAmount: centredParam('Amount', 7, 'oct', filterAmount),
      filterAttack: secondsParam('Attack', 0.001),
      filterDecay: secondsParam('Decay', 0.8),
      filterSustain: amountParam('Sustain', 0.25),
      filterRelease: secondsParam('Release', 0.4),
      filterVelocity: amountParam('Velocity', 0.5),
    }),
    ...ampEnvelopeParams(0.002, 1, 0.7, 0.2),
    ...LFO_PARAMS,
    ...inGroup('Voice', {
      voiceMode: choiceParam('Mode', 'poly', { poly: 'Poly', mono: 'Mono', legato: 'Legato' }),
      glide: secondsParam('Mono glide', 0, 2, 0),
      linearEnvelopes: { kind: 'toggle', label: 'Linear envelopes', default: false },
      velocity: amountParam('Velocity', 0.7),
      level: levelParam('Level', -6, 12),
    }),
  };
}
