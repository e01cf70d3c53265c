import { useStore } from 'zustand';

import { PALETTES, type Palette, type Scheme } from '@/src/theme/palette';
import { themeStore } from '@/src/theme/themeStore';

export function useScheme(): Scheme {
  return useStore(themeStore, (theme) => theme.scheme);
}

/** The colour tokens as values, for SVG and animated styles. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}
