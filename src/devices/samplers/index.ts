import { levelParam, type DeviceSpec } from '../types';

/** Its pads are in the layer's `pads`. */
const DRUMS: DeviceSpec = {
  type: 'drums',
  name: 'Drum set',
  role: 'instrument',
  layerKind: 'sampler',
  params: { level: levelParam('Level') },
};

export const SAMPLERS: DeviceSpec[] = [DRUMS];
