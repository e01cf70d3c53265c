import { ampEnvelopeParams, centredParam, choiceParam, filterParams, inGroup } from '../synths/voiceParams';
import { amountParam, levelParam, type DeviceSpec } from '../types';

/** Its pads are in the layer's `pads`. */
const DRUMS: DeviceSpec = {
  type: 'drums',
  name: 'Drum set',
  role: 'instrument',
  layerKind: 'sampler',
  params: { level: levelParam('Level') },
};

/** Plays the layer's `sample`. */
const SAMPLER: DeviceSpec = {
  type: 'sampler',
  name: 'Sampler',
  role: 'instrument',
  layerKind: 'sampler',
  params: {
    ...inGroup('Sample', {
      mode: choiceParam('Play', 'keys', { keys: 'Keys', slices: 'Slices' }),
      warp: { kind: 'toggle', label: 'Warp', default: false },
      root: { kind: 'number', label: 'Root note', min: 0, max: 127, default: 60, unit: 'note', step: 1 },
      fine: centredParam('Fine tune', 100, 'ct'),
      start: amountParam('Start', 0),
      end: amountParam('End', 1),
      loop: { kind: 'toggle', label: 'Loop', default: false },
      loopStart: amountParam('Loop start', 0),
      loopEnd: amountParam('Loop end', 1),
    }),
    // This resonance is the most that has no peak.
    ...filterParams(20_000, 0.1),
    ...inGroup('Filter', { filterAmount: centredParam('Envelope', 7, 'oct') }),
    ...ampEnvelopeParams(0.001, 1, 1, 0.1),
    ...inGroup('Voice', { velocity: amountParam('Velocity', 0.7), level: levelParam('Level', -6, 12) }),
  },
};

/** Plays the preset that the layer's `bank` names. */
const SF2: DeviceSpec = {
  type: 'sf2',
  name: 'SF2 player',
  role: 'instrument',
  layerKind: 'sf2',
  params: {
    brightness: centredParam('Brightness', 6, 'oct'),
    modWheel: amountParam('Mod wheel', 0),
    interpolation: choiceParam('Quality', 'cubic', { cubic: 'Best', linear: 'Economy' }),
    level: levelParam('Level', -6, 12),
  },
};

export const SAMPLERS: DeviceSpec[] = [DRUMS, SAMPLER, SF2];
