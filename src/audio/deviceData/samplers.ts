import type { DataRecipes } from './types';

export const SAMPLER_RECIPES: DataRecipes = {};
