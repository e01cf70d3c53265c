import type { DeviceSpec } from '../types';
import { DISTORTION, SATURATION } from './drive';
import { COMPRESSOR, GATE, LIMITER, MAXIMIZER } from './dynamics';
import { DJ_FILTER, EQ, FILTER, KILL_EQ } from './filters';
import { CHORUS, FLANGER, PHASER, PITCH_SHIFT } from './modulation';
import { BEAT_REPEAT, SLICER } from './slicers';
import { DELAY, REVERB, SHIMMER } from './space';

/** As the menu that adds an effect shows them. */
export const EFFECT_FAMILIES: { name: string; effects: DeviceSpec[] }[] = [
  { name: 'Space', effects: [DELAY, REVERB, SHIMMER] },
  { name: 'Filter', effects: [FILTER, DJ_FILTER, EQ] },
  { name: 'Modulation', effects: [CHORUS, FLANGER, PHASER, PITCH_SHIFT] },
  { name: 'Drive', effects: [DISTORTION, SATURATION] },
  { name: 'Rhythm', effects: [SLICER, BEAT_REPEAT] },
  { name: 'Dynamics', effects: [COMPRESSOR, GATE, LIMITER, MAXIMIZER] },
];

export const EFFECTS: DeviceSpec[] = [...EFFECT_FAMILIES.flatMap((family) => family.effects), KILL_EQ];
