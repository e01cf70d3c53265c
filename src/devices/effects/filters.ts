import { levelParam, type DeviceSpec } from '../types';
import { dbParam, hzParam } from './effectParams';

export const EQ: DeviceSpec = {
  type: 'eq',
  name: 'EQ',
  role: 'effect',
  params: {
    low: dbParam('Low', -24, 24),
    mid: dbParam('Mid', -24, 24),
    high: dbParam('High', -24, 24),
    midFreq: hzParam('Mid frequency', 20, 20_000, 1000),
    midQ: { kind: 'number', label: 'Mid Q', min: 0.2, max: 10, default: 1, unit: '', curve: 'log', detent: 1 },
    lowFreq: hzParam('Low frequency', 30, 1000, 200),
    highFreq: hzParam('High frequency', 1000, 16_000, 5000),
  },
  xy: { x: 'midFreq', y: 'mid' },
};

export const KILL_EQ: DeviceSpec = {
  type: 'killEq',
  name: 'Kill EQ',
  role: 'effect',
  hidden: true,
  params: { low: levelParam('Low'), mid: levelParam('Mid'), high: levelParam('High') },
};
