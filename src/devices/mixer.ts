import { amountParam, levelParam, PAN_PARAM, type DeviceSpec } from './types';

export const STRIP: DeviceSpec = {
  type: 'strip',
  name: 'Mixer',
  role: 'controls',
  params: {
    volume: levelParam('Volume'),
    pan: PAN_PARAM,
    mute: { kind: 'toggle', label: 'Mute', default: false },
    solo: { kind: 'toggle', label: 'Solo', default: false },
    send1: amountParam('Send 1', 0),
    send2: amountParam('Send 2', 0),
  },
};

export const BUS: DeviceSpec = {
  type: 'bus',
  name: 'Return',
  role: 'controls',
  params: { returnLevel: levelParam('Return level') },
};

export const MIX: DeviceSpec = {
  type: 'mix',
  name: 'Decks',
  role: 'controls',
  params: { crossfader: { ...amountParam('Crossfader', 0), detent: 0.5 } },
};
