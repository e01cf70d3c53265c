import { amountParam, type DeviceSpec } from '../types';
import { centredParam, inGroup, subtractiveParams, UNISON_PARAMS } from './voiceParams';

export const WAVETABLE: DeviceSpec = {
  type: 'wavetable',
  name: 'Wavetable',
  role: 'instrument',
  layerKind: 'wavetable',
  xy: { x: 'position', y: 'cutoff' },
  params: {
    ...inGroup('Table', {
      position: amountParam('Position', 0.3),
      positionEnvelope: centredParam('Moved by filter envelope', 1, '%', 0.4),
      positionLfo: centredParam('Moved by LFO', 1, '%'),
      pitch: { ...centredParam('Pitch', 24, 'st'), step: 1 },
      ...UNISON_PARAMS,
    }),
    ...subtractiveParams(10_000, 0),
  },
};
