import { SymbolView } from 'expo-symbols';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/src/hooks/useColors';

import { SHAPES, SYMBOLS, isShape, type IconName } from './icons';
import { TONES, type Tone } from './Label';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control around an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink', color }: IconProps) {
  const colors = useColors();
  const tint = color ?? colors[TONES[tone].token];
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none', userSelect: 'none' } as const}>
      {isShape(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={SHAPES[name]} fill={tint} fillRule="evenodd" />
        </Svg>
      ) : (
        <SymbolView
          name={{ ios: SYMBOLS[name][0], android: SYMBOLS[name][1], web: SYMBOLS[name][1] }}
          size={size}
          tintColor={tint}
        />
      )}
    </View>
  );
});
