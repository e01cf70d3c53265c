import type { FactoryInstrument } from './types';

export const FACTORY_INSTRUMENTS: FactoryInstrument[] = [];
