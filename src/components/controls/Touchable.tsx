import { Pressable, type PressableProps } from 'react-native';

import { LONG_PRESS_MS } from '@/src/theme/metrics';

import { toggled } from './assistive';
import { haptics } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onLongPress'> {
  label?: string;
  /** Makes it a toggle, with a tick under the finger. */
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The base of every button: a role, a pressed look, a disabled look and haptics. */
export function Touchable({
  label,
  selected,
  disabled,
  onPress,
  onLongPress,
  className = '',
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...toggled(selected)}
      {...rest}
      disabled={disabled}
      delayLongPress={LONG_PRESS_MS}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      onPress={() => {
        if (selected !== undefined) haptics.select();
        onPress?.();
      }}
      onLongPress={
        onLongPress &&
        (() => {
          haptics.hold();
          onLongPress();
        })
      }
    />
  );
}
