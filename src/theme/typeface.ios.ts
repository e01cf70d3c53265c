import type { TextStyle } from 'react-native';

/** iOS has its own typeface and symbols. */
export const BUNDLED_FONTS: Record<string, number> = {};

export const WEIGHTS = {
  light: { fontWeight: '300' },
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
} satisfies Record<string, TextStyle>;
