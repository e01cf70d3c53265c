import { amountParam, type DeviceSpec } from '../types';
import { choiceParam, divisionParam, secondsParam } from './effectParams';

const RHYTHMS = {
  even: 'Even',
  offbeat: 'Offbeat',
  gallop: 'Gallop',
  tresillo: 'Tresillo',
  trance: 'Trance',
  stutter: 'Stutter',
};

/** Each is twice the one before, which the engine relies on. */
const CYCLES = { quarterBar: '1/4 bar', halfBar: '1/2 bar', bar: '1 bar', twoBars: '2 bars', fourBars: '4 bars' };

export const SLICER: DeviceSpec = {
  type: 'slicer',
  name: 'Gate slicer',
  role: 'effect',
  params: {
    division: divisionParam('Step', 'sixteenth'),
    rhythm: choiceParam('Rhythm', RHYTHMS, 'even'),
    length: { ...amountParam('Length', 0.5), min: 0.05 },
    softness: secondsParam('Softness', 0.002, 0.1, 0.004),
    depth: amountParam('Depth', 1),
  },
  xy: { x: 'division', y: 'depth' },
};

export const BEAT_REPEAT: DeviceSpec = {
  type: 'beatRepeat',
  name: 'Beat repeat',
  role: 'effect',
  params: {
    division: divisionParam('Slice', 'sixteenth'),
    cycle: choiceParam('Every', CYCLES, 'bar'),
    amount: amountParam('Amount', 0.25),
    fade: amountParam('Fade', 0),
    mix: amountParam('Mix', 1),
  },
  xy: { x: 'division', y: 'amount' },
};
