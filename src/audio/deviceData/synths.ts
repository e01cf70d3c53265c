import type { DataRecipes } from './types';

export const SYNTH_RECIPES: DataRecipes = {};
