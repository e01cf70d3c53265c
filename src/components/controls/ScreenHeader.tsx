import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from './Label';
import { MenuButton } from './MenuButton';
import type { MenuItem } from './prompts';
import { RoundButton } from './RoundButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** The overflow menu, on the left. */
  menu?: MenuItem[];
  /** The blue tick that closes an editor. */
  onDone?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, menu, onDone, left, right }: ScreenHeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-3">
      <View className="grow flex-row items-center gap-1">
        {onBack && <RoundButton icon="back" label="Back" onPress={onBack} />}
        {menu && <MenuButton label="More" items={menu} />}
        {left}
      </View>
      <View className="shrink items-center">
        <Label role="heading" variant="headline" numberOfLines={1} className="max-w-full">
          {title}
        </Label>
        {subtitle ? (
          <Label variant="caption" tone="muted" numberOfLines={1} className="max-w-full">
            {subtitle}
          </Label>
        ) : null}
      </View>
      <View className="min-w-11 grow flex-row items-center justify-end gap-1">
        {right}
        {onDone && <RoundButton icon="check" kind="accent" label="Done" onPress={onDone} />}
      </View>
    </View>
  );
}
