import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import { textStyle } from '@/src/theme/textStyles';

import { TONES, type LabelProps } from './Label';

export interface LiveTextProps extends Pick<LabelProps, 'variant' | 'tone' | 'weight' | 'testID'> {
  text: Readonly<SharedValue<string>>;
  /** Give it a width: on phones a new text causes no new layout. */
  style?: TextStyle;
}

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Text that changes without a React render. Only an input takes its text as a native prop. */
export function LiveText({ text, variant = 'body', tone = 'ink', weight, style, testID }: LiveTextProps) {
  const color = useColors()[TONES[tone].token];
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }) as TextInputProps);
  return (
    <AnimatedInput
      testID={testID}
      editable={false}
      accessible={false}
      pointerEvents="none"
      maxFontSizeMultiplier={1.15}
      animatedProps={animatedProps}
      style={[textStyle(variant, weight, true), { color, padding: 0 }, style]}
    />
  );
}
