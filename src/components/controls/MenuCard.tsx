import { ScrollView, View } from 'react-native';

import { FloatingCard } from './FloatingCard';
import { Icon } from './Icon';
import { Label } from './Label';
import type { Menu, MenuItem } from './prompts';
import { ROW_LAYOUT, RowContent } from './Row';
import { Hairline } from './Section';
import { Touchable } from './Touchable';

interface MenuCardProps extends Menu {
  onPick: (item: MenuItem) => void;
  onCancel: () => void;
}

export function MenuCard({ title, message, items, onPick, onCancel }: MenuCardProps) {
  return (
    <FloatingCard label={title ?? 'Menu'} width={280} radius={14} onClose={onCancel}>
      {title ? (
        <View className="gap-0.5 px-4 py-3">
          <Label variant="caption" weight="semibold" tone={message ? 'ink' : 'muted'} numberOfLines={2}>
            {title}
          </Label>
          {message ? (
            <Label variant="caption" tone="muted">
              {message}
            </Label>
          ) : null}
        </View>
      ) : null}
      <ScrollView>
        {items.map((item, index) => (
          <View key={index}>
            {(index > 0 || Boolean(title)) && <Hairline />}
            <Touchable
              label={item.label}
              selected={item.checked || undefined}
              disabled={item.disabled}
              onPress={() => onPick(item)}
              className={ROW_LAYOUT}
            >
              <RowContent
                title={item.label}
                detail={item.detail}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'ink'}
              />
              {item.checked && <Icon name="check" size={20} tone="accent" />}
            </Touchable>
          </View>
        ))}
      </ScrollView>
    </FloatingCard>
  );
}
