import type { FactorySample } from './types';

export const FACTORY_SAMPLES: FactorySample[] = [];
