import { View } from 'react-native';

import { TOUCH_TARGET } from '@/src/theme/metrics';

import { Disc } from './Disc';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  plain: { ground: '', tone: 'ink' },
  fill: { ground: 'bg-fill/60', tone: 'ink' },
  accent: { ground: 'bg-accent', tone: 'onAccent' },
  danger: { ground: 'bg-danger', tone: 'onAccent' },
  selected: { ground: 'bg-wash', tone: 'accent' },
} as const;

export type RoundButtonKind = Exclude<keyof typeof LOOKS, 'selected'>;

interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  kind?: RoundButtonKind;
  size?: number;
  iconSize?: number;
}

export function RoundButton({
  icon,
  kind = 'fill',
  size = TOUCH_TARGET,
  iconSize = size / 2,
  ...button
}: RoundButtonProps) {
  const neutral = kind === 'fill' || kind === 'plain';
  const look = button.selected && neutral ? 'selected' : kind;
  const glyph = <Icon name={icon} size={iconSize} tone={LOOKS[look].tone} />;
  return (
    <Touchable {...button}>
      {look === 'fill' && size === TOUCH_TARGET ? (
        <Disc>{glyph}</Disc>
      ) : (
        <View
          className={`items-center justify-center rounded-full ${LOOKS[look].ground}`}
          style={{ width: size, height: size }}
        >
          {glyph}
        </View>
      )}
    </Touchable>
  );
}
