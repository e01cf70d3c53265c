import { amountParam, type DeviceSpec } from '../types';
import { choiceParam, dbParam, hzParam } from './effectParams';

function afterDrive(toneHz: number) {
  return { tone: hzParam('Tone', 500, 20_000, toneHz), mix: amountParam('Mix', 1), output: dbParam('Output', -18, 12) };
}

export const DISTORTION: DeviceSpec = {
  type: 'distortion',
  name: 'Distortion',
  role: 'effect',
  params: {
    shape: choiceParam('Shape', { overdrive: 'Overdrive', clip: 'Clip', fuzz: 'Fuzz', fold: 'Fold' }, 'overdrive'),
    drive: dbParam('Drive', 0, 42, 22),
    ...afterDrive(8000),
  },
  xy: { x: 'tone', y: 'drive' },
};

export const SATURATION: DeviceSpec = {
  type: 'saturation',
  name: 'Saturation',
  role: 'effect',
  params: { drive: dbParam('Drive', 0, 24, 8), warmth: amountParam('Warmth', 0.4), ...afterDrive(20_000) },
  xy: { x: 'warmth', y: 'drive' },
};
