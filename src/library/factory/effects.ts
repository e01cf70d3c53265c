import type { FactoryEffect } from './types';

export const FACTORY_EFFECTS: FactoryEffect[] = [];
