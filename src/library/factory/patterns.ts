import type { FactoryPattern } from './types';

export const FACTORY_PATTERNS: FactoryPattern[] = [];
