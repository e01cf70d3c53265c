import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  fill: { ground: 'bg-fill', tone: 'ink' },
  accent: { ground: 'bg-accent', tone: 'onAccent' },
  tinted: { ground: 'bg-wash', tone: 'accent' },
  danger: { ground: 'bg-danger', tone: 'onAccent' },
  plain: { ground: '', tone: 'accent' },
} as const;

interface ButtonProps extends TouchableProps {
  title: string;
  icon?: IconName;
  kind?: keyof typeof LOOKS;
  /** 48 high, for a screen's or a dialog's main actions. */
  large?: boolean;
}

/** A text capsule, 36 high inside a 44 target. */
export function Button({ title, icon, kind = 'fill', large, className = '', ...button }: ButtonProps) {
  const { ground, tone } = LOOKS[button.selected && kind === 'fill' ? 'accent' : kind];
  return (
    <Touchable label={title} {...button} className={`min-h-11 min-w-11 justify-center ${className}`}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full px-4 ${large ? 'min-h-12' : 'min-h-9'} ${ground}`}
      >
        {icon && <Icon name={icon} size={large ? 20 : 18} tone={tone} />}
        <Label
          variant={large ? 'headline' : 'callout'}
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          className="shrink"
        >
          {title}
        </Label>
      </View>
    </Touchable>
  );
}
