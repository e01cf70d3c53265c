import { PADS_PLUCKS_AND_TEXTURES } from './instrumentPresetsColours';
import { ACID_PRESETS, FM_PRESETS, WAVETABLE_PRESETS } from './instrumentPresetsModules';
import { BASSES_KEYS_AND_LEADS } from './instrumentPresetsPlayed';
import type { FactoryInstrument } from './types';

/** New projects take the first bass, keys and lead. */
export const FACTORY_INSTRUMENTS: FactoryInstrument[] = [
  ...BASSES_KEYS_AND_LEADS,
  ...PADS_PLUCKS_AND_TEXTURES,
  ...WAVETABLE_PRESETS,
  ...ACID_PRESETS,
  ...FM_PRESETS,
];
