import type { TextStyle } from 'react-native';

import { WEIGHTS } from './typeface';

export type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  title: { fontSize: 34, lineHeight: 41, letterSpacing: -0.8, weight: 'bold' },
  sidebarTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold' },
  counter: { fontSize: 36, lineHeight: 42, letterSpacing: -0.8, weight: 'light' },
  heading: { fontSize: 20, lineHeight: 25, letterSpacing: -0.4, weight: 'semibold' },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, weight: 'semibold' },
  body: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, weight: 'regular' },
  callout: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.1, weight: 'regular' },
  tool: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'regular' },
} satisfies Record<string, TextStyle & { weight: Weight }>;

export type TextVariant = keyof typeof VARIANTS;

export function textStyle(variant: TextVariant, weight?: Weight, tabular = false): TextStyle {
  const { weight: usualWeight, ...size } = VARIANTS[variant];
  return { ...size, ...WEIGHTS[weight ?? usualWeight], ...(tabular && { fontVariant: ['tabular-nums'] }) };
}
