import { MenuView } from '@expo/ui/community/menu';
import { View } from 'react-native';

import { Disc } from './Disc';
import { Icon } from './Icon';
import { SYMBOLS, isShape } from './icons';
import type { MenuButtonProps } from './MenuButton';
import { attempt } from './toasts';

/** The system's own popover. */
export function MenuButton({ label, icon = 'more', kind = 'fill', title, items, testID }: MenuButtonProps) {
  const glyph = <Icon name={icon} />;
  return (
    <MenuView
      testID={testID}
      title={title}
      actions={items.map((item, index) => ({
        id: String(index),
        title: item.label,
        image: item.icon && !isShape(item.icon) ? SYMBOLS[item.icon][0] : undefined,
        state: item.checked ? 'on' : undefined,
        attributes: { destructive: item.destructive, disabled: item.disabled },
      }))}
      onPressAction={({ nativeEvent }) => attempt(() => items[Number(nativeEvent.event)]?.onPress())}
    >
      <View accessible role="button" aria-label={label} className="h-11 w-11 items-center justify-center">
        {kind === 'fill' ? <Disc>{glyph}</Disc> : glyph}
      </View>
    </MenuView>
  );
}
