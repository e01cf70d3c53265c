import { Text, type TextProps } from 'react-native';

import type { Palette } from '@/src/theme/palette';
import { textStyle, type TextVariant, type Weight } from '@/src/theme/textStyles';

export const TONES = {
  ink: { className: 'text-ink', token: 'ink' },
  muted: { className: 'text-muted', token: 'muted' },
  accent: { className: 'text-accent', token: 'accentText' },
  danger: { className: 'text-danger', token: 'dangerText' },
  onAccent: { className: 'text-onAccent', token: 'onAccent' },
  onBright: { className: 'text-onBright', token: 'onBright' },
} as const satisfies Record<string, { className: string; token: keyof Palette }>;

export type Tone = keyof typeof TONES;

export interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A content colour, in place of a tone. */
  color?: string;
  weight?: Weight;
  /** Figures of equal width, for numbers that change. */
  tabular?: boolean;
}

export function Label({
  variant = 'body',
  tone = 'ink',
  color,
  weight,
  tabular,
  className = '',
  style,
  ...text
}: LabelProps) {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'tool' ? 1.15 : 1.5}
      selectable={false}
      {...text}
      className={`${TONES[tone].className} ${className}`}
      style={[textStyle(variant, weight, tabular), color ? { color } : null, style]}
    />
  );
}
