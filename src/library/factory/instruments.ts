import { PADS_PLUCKS_AND_TEXTURES } from './instrumentPresetsColours';
import { BASSES_KEYS_AND_LEADS } from './instrumentPresetsPlayed';
import type { FactoryInstrument } from './types';

/** New projects take the first bass, keys and lead. */
export const FACTORY_INSTRUMENTS: FactoryInstrument[] = [...BASSES_KEYS_AND_LEADS, ...PADS_PLUCKS_AND_TEXTURES];
