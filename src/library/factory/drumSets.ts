import type { FactoryDrumSet } from './types';

export const FACTORY_DRUM_SETS: FactoryDrumSet[] = [];
