import { amountParam, type DeviceSpec } from '../types';
import {
  choiceParam,
  divisionParam,
  feedbackParam,
  hzParam,
  secondsParam,
  toggleParam,
  toneParams,
} from './effectParams';

function levels(wet: number) {
  return { wet: amountParam('Wet', wet), dry: amountParam('Dry', 1) };
}

export const DELAY: DeviceSpec = {
  type: 'delay',
  name: 'Delay',
  role: 'effect',
  params: {
    sync: toggleParam('Sync to tempo', true),
    division: divisionParam('Note length', 'dottedEighth'),
    time: secondsParam('Time', 0.005, 2, 0.375),
    feedback: feedbackParam(0.35, 0.95),
    pingPong: toggleParam('Ping-pong', false),
    ...toneParams(20, 20_000),
    ...levels(0.25),
  },
  xy: { x: 'feedback', y: 'wet' },
};

export const REVERB: DeviceSpec = {
  type: 'reverb',
  name: 'Reverb',
  role: 'effect',
  params: {
    decay: secondsParam('Decay', 0.2, 20, 2),
    size: amountParam('Size', 0.6),
    damping: amountParam('Damping', 0.4),
    preDelay: secondsParam('Pre-delay', 0, 0.25, 0.01),
    width: amountParam('Width', 1),
    ...toneParams(100, 10_000),
    ...levels(0.3),
  },
  xy: { x: 'decay', y: 'wet' },
};

export const SHIMMER: DeviceSpec = {
  type: 'shimmer',
  name: 'Shimmer',
  role: 'effect',
  params: {
    shimmer: amountParam('Shimmer', 0.6),
    interval: choiceParam(
      'Interval',
      { octaveDown: 'Octave down', fifth: 'Fifth', octave: 'Octave', twelfth: 'Octave + fifth' },
      'octave',
    ),
    decay: secondsParam('Decay', 1, 20, 5),
    tone: hzParam('Tone', 1000, 7000, 4000),
    ...levels(0.35),
  },
  xy: { x: 'shimmer', y: 'wet' },
};
