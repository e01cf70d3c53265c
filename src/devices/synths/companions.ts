// The synths of the two companion apps. They run inside the engine, once their app is installed.
import type { ParamSpec } from '../params';
import { amountParam, levelParam, type DeviceSpec } from '../types';
import { centredParam, choiceParam, cutoffParam, inGroup, secondsParam } from './voiceParams';

export const ACID: DeviceSpec = {
  type: 'acid',
  name: 'Acid Bass',
  role: 'instrument',
  layerKind: 'companion',
  xy: { x: 'cutoff', y: 'resonance' },
  params: {
    ...inGroup('Tone', {
      wave: choiceParam('Wave', 'saw', { saw: 'Saw', square: 'Square' }),
      cutoff: cutoffParam(320, 6000),
      resonance: amountParam('Resonance', 0.8),
      sweep: amountParam('Sweep', 0.55),
      decay: secondsParam('Decay', 0.7, 4, 0.1),
      drive: amountParam('Drive', 0.2),
    }),
    ...inGroup('Playing', {
      accent: amountParam('Accent on hard notes', 0.6),
      slide: secondsParam('Slide on overlaps', 0.06, 0.5, 0.01),
      level: levelParam('Level', -3, 12),
    }),
  },
};

/** The engine finds an operator's parameters by their distance from the first operator's. */
function operatorParams(number: number, ratio: number, level: number, decay: number): Record<string, ParamSpec> {
  return inGroup(`Operator ${number}`, {
    [`op${number}Ratio`]: { kind: 'number', label: 'Ratio', min: 0.5, max: 16, default: ratio, unit: '', step: 0.5 },
    [`op${number}Fine`]: centredParam('Fine', 50, 'ct'),
    [`op${number}Level`]: amountParam('Level', level),
    [`op${number}Decay`]: secondsParam('Decay', decay),
    [`op${number}Sustain`]: amountParam('Sustain', 0),
  });
}

export const FM: DeviceSpec = {
  type: 'fm',
  name: 'FM Keys',
  role: 'instrument',
  layerKind: 'companion',
  xy: { x: 'brightness', y: 'feedback' },
  params: {
    ...inGroup('Tone', {
      algorithm: choiceParam('Algorithm', 'pairs', {
        stack: '4→3→2→1',
        fork: '3+4→2→1',
        funnel: '2+3+4→1',
        pairs: '2→1, 4→3',
        fan: '4→1+2+3',
        organ: '1+2+3+4',
      }),
      brightness: amountParam('Brightness', 0.5),
      feedback: amountParam('Feedback of 4', 0),
    }),
    ...inGroup('Voice', {
      attack: secondsParam('Attack', 0.001),
      release: secondsParam('Release', 0.35, 10, 0.003),
      velocity: amountParam('Velocity', 0.8),
      level: levelParam('Level', -9, 12),
    }),
    ...operatorParams(1, 1, 1, 7),
    ...operatorParams(2, 1, 0.45, 5),
    ...operatorParams(3, 1, 0.5, 3),
    ...operatorParams(4, 14, 0.25, 0.7),
  },
};

export const COMPANIONS = [ACID, FM];
