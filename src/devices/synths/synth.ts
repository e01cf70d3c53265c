import type { ParamSpec } from '../params';
import { amountParam, type DeviceSpec } from '../types';
import { PROGRAMS } from './programs';
import { centredParam, inGroup, subtractiveParams, UNISON_PARAMS } from './voiceParams';

const PROGRAM_OPTIONS = PROGRAMS.map(({ key, name }) => ({ key, label: name }));

function oscillatorParams(number: 1 | 2, level: number, fineCents: number): Record<string, ParamSpec> {
  return inGroup(`Oscillator ${number}`, {
    [`osc${number}`]: { kind: 'choice', label: 'Program', options: PROGRAM_OPTIONS, default: 'saw', fixed: true },
    [`osc${number}Level`]: amountParam('Level', level),
    [`osc${number}Pitch`]: { ...centredParam('Pitch', 24, 'st'), step: 1 },
    [`osc${number}Fine`]: centredParam('Fine', 50, 'ct', fineCents),
  });
}

export const SYNTH: DeviceSpec = {
  type: 'synth',
  name: 'Synth',
  role: 'instrument',
  layerKind: 'synth',
  xy: { x: 'cutoff', y: 'resonance' },
  params: {
    ...oscillatorParams(1, 1, 0),
    ...oscillatorParams(2, 0.5, 6),
    ...inGroup('Texture', { noise: amountParam('Noise', 0), ...UNISON_PARAMS }),
    ...subtractiveParams(1200, 2.5),
  },
};
