import { useRef } from 'react';
import { Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { textStyle } from '@/src/theme/textStyles';

import { TONES } from './Label';
import type { LiveTextProps } from './LiveText';

/** Text that changes without a React render. */
export function LiveText({ text, variant = 'body', tone = 'ink', weight, style, testID }: LiveTextProps) {
  const element = useRef<Text & HTMLElement>(null);
  useAnimatedReaction(
    () => text.get(),
    (shown) => {
      if (element.current) element.current.textContent = shown;
    },
  );
  const type = textStyle(variant, weight, true);
  return (
    <Text
      ref={element}
      testID={testID}
      numberOfLines={1}
      selectable={false}
      className={TONES[tone].className}
      style={[type, { minHeight: type.lineHeight }, style]}
    />
  );
}
