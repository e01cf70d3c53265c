import { amountParam, levelParam, type DeviceSpec } from '../types';
import { choiceParam, dbParam, divisionParam, hzParam, toggleParam } from './effectParams';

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

export const FILTER: DeviceSpec = {
  type: 'filter',
  name: 'Filter',
  role: 'effect',
  params: {
    mode: choiceParam(
      'Type',
      { lowPass: 'Low-pass', highPass: 'High-pass', bandPass: 'Band-pass', notch: 'Notch' },
      'lowPass',
    ),
    cutoff: hzParam('Cutoff', 20, 20_000, 2000),
    resonance: amountParam('Resonance', 0.2),
    steep: toggleParam('24 dB slope', false),
    sweep: amountParam('Sweep', 0),
    rate: divisionParam('Sweep rate', 'half'),
  },
  xy: { x: 'cutoff', y: 'resonance' },
};

export const DJ_FILTER: DeviceSpec = {
  type: 'djFilter',
  name: 'DJ filter',
  role: 'effect',
  params: {
    sweep: { kind: 'number', label: 'Sweep', min: -1, max: 1, default: 0, unit: '%', detent: 0 },
    resonance: amountParam('Resonance', 0.3),
  },
  xy: { x: 'sweep', y: 'resonance' },
};
