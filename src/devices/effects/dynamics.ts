import { LIMITS } from '@/src/music/limits';

import type { ChoiceParam } from '../params';
import { amountParam, levelParam, type DeviceSpec } from '../types';
import { dbParam, secondsParam } from './effectParams';

/** The effect's own input, and then the tracks in order. */
export const SIDECHAIN_KEY: ChoiceParam = {
  kind: 'choice',
  label: 'Sidechain',
  options: [
    { key: 'self', label: 'Own input' },
    ...Array.from({ length: LIMITS.tracks }, (_, index) => ({ key: `track${index + 1}`, label: `Track ${index + 1}` })),
  ],
  default: 'self',
};

export const COMPRESSOR: DeviceSpec = {
  type: 'compressor',
  name: 'Sidechain compressor',
  role: 'effect',
  params: {
    key: SIDECHAIN_KEY,
    threshold: dbParam('Threshold', -60, 0, -20),
    ratio: { kind: 'number', label: 'Ratio', min: 1, max: 20, default: 4, unit: 'ratio', curve: 'log' },
    attack: secondsParam('Attack', 0.0005, 0.1, 0.005),
    release: secondsParam('Release', 0.02, 1, 0.12),
    makeup: dbParam('Make-up', 0, 24),
  },
  xy: { x: 'release', y: 'threshold' },
};

export const GATE: DeviceSpec = {
  type: 'gate',
  name: 'Sidechain gate',
  role: 'effect',
  params: {
    key: SIDECHAIN_KEY,
    threshold: dbParam('Threshold', -60, 0, -36),
    attack: secondsParam('Attack', 0.0005, 0.1, 0.002),
    hold: secondsParam('Hold', 0.01, 0.5, 0.03),
    release: secondsParam('Release', 0.005, 1, 0.08),
    floor: levelParam('Floor', -60, 0),
  },
  xy: { x: 'release', y: 'threshold' },
};

export const LIMITER: DeviceSpec = {
  type: 'limiter',
  name: 'Limiter',
  role: 'effect',
  params: {
    gain: dbParam('Gain', 0, 24),
    ceiling: dbParam('Ceiling', -24, 0, -1),
    release: secondsParam('Release', 0.01, 1, 0.1),
  },
  xy: { x: 'release', y: 'gain' },
};

export const MAXIMIZER: DeviceSpec = {
  type: 'maximizer',
  name: 'Maximizer',
  role: 'effect',
  params: {
    boost: dbParam('Boost', 0, 24, 6),
    density: amountParam('Density', 0.5),
    ceiling: dbParam('Ceiling', -12, 0, -1),
  },
  xy: { x: 'density', y: 'boost' },
};
