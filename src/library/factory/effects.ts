import { EFFECT_PRESETS } from '@/src/devices/effects/presets';

import type { FactoryEffect } from './types';

const CHAINS: FactoryEffect[] = [
  {
    id: 'fx-chain-booth',
    name: 'DJ booth',
    slots: [
      { type: 'beatRepeat', params: { amount: 0 } },
      { type: 'djFilter' },
      { type: 'delay', params: { feedback: 0.5, lowCut: 250, highCut: 6000, wet: 0 } },
    ],
  },
  {
    id: 'fx-chain-master',
    name: 'Finished master',
    slots: [
      { type: 'eq', params: { low: 1.5, lowFreq: 90, mid: -1.5, midFreq: 350, high: 2, highFreq: 9000 } },
      { type: 'compressor', params: { threshold: -16, ratio: 2, attack: 0.03, release: 0.2 } },
      { type: 'maximizer' },
    ],
  },
  {
    id: 'fx-chain-cassette',
    name: 'Old cassette',
    slots: [
      { type: 'saturation', params: { drive: 14, warmth: 0.6, tone: 5500 } },
      { type: 'chorus', params: { rate: 0.9, depth: 0.2, width: 0.2, mix: 0.4 } },
      { type: 'filter', params: { mode: 'highPass', cutoff: 110, resonance: 0 } },
    ],
  },
  {
    id: 'fx-chain-horizon',
    name: 'Far horizon',
    slots: [
      { type: 'chorus', params: { rate: 0.3, mix: 0.4 } },
      { type: 'delay', params: { pingPong: true, feedback: 0.55, lowCut: 250, highCut: 5000, wet: 0.35 } },
      { type: 'shimmer', params: { shimmer: 0.5, decay: 7 } },
    ],
  },
];

export const FACTORY_EFFECTS: FactoryEffect[] = [
  ...EFFECT_PRESETS.map(({ id, name, type, params }) => ({ id, name, slots: [{ type, params }] })),
  ...CHAINS,
];
