import { amountParam, type DeviceSpec } from '../types';
import { feedbackParam, hzParam, secondsParam } from './effectParams';

export const CHORUS: DeviceSpec = {
  type: 'chorus',
  name: 'Chorus',
  role: 'effect',
  params: {
    rate: hzParam('Rate', 0.05, 8, 0.6),
    depth: amountParam('Depth', 0.45),
    width: amountParam('Width', 1),
    mix: amountParam('Mix', 0.5),
  },
  xy: { x: 'rate', y: 'mix' },
};

export const FLANGER: DeviceSpec = {
  type: 'flanger',
  name: 'Flanger',
  role: 'effect',
  params: {
    rate: hzParam('Rate', 0.02, 8, 0.2),
    depth: amountParam('Depth', 0.6),
    time: secondsParam('Time', 0.0003, 0.01, 0.002),
    feedback: feedbackParam(0.5, 0.9, -0.9),
    mix: amountParam('Mix', 0.5),
  },
  xy: { x: 'time', y: 'feedback' },
};

export const PHASER: DeviceSpec = {
  type: 'phaser',
  name: 'Phaser',
  role: 'effect',
  params: {
    rate: hzParam('Rate', 0.02, 8, 0.3),
    depth: amountParam('Depth', 0.6),
    centre: hzParam('Centre', 100, 6000, 900),
    feedback: feedbackParam(0.4, 0.9, -0.9),
    mix: amountParam('Mix', 0.5),
  },
  xy: { x: 'centre', y: 'feedback' },
};

export const PITCH_SHIFT: DeviceSpec = {
  type: 'pitchShift',
  name: 'Pitch shift',
  role: 'effect',
  params: {
    pitch: { kind: 'number', label: 'Pitch', min: -24, max: 24, default: 12, unit: 'st', step: 1, detent: 0 },
    fine: { kind: 'number', label: 'Fine', min: -100, max: 100, default: 0, unit: 'ct', step: 1, detent: 0 },
    mix: amountParam('Mix', 0.5),
  },
  xy: { x: 'pitch', y: 'mix' },
};
