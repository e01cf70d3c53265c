import { View } from 'react-native';

import { moveEffect, removeEffect, setBypass } from '@/src/actions/effects';
import { DragHandle, Label, MenuButton, RoundButton, Touchable, type MenuItem } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import type { EffectSlot } from '@/src/project/schema';

import { effectName } from './slotFacts';

interface SlotRowProps {
  slot: EffectSlot;
  index: number;
  isLast: boolean;
  selected: boolean;
  onSelect: () => void;
}

export function SlotRow({ slot, index, isLast, selected, onSelect }: SlotRowProps) {
  const run = useAction();
  const name = effectName(slot);
  const menu: MenuItem[] = [
    { label: 'Move up', icon: 'arrowUp', disabled: index === 0, onPress: () => run(moveEffect, slot.id, index - 1) },
    { label: 'Move down', icon: 'arrowDown', disabled: isLast, onPress: () => run(moveEffect, slot.id, index + 1) },
    { label: 'Remove', icon: 'delete', destructive: true, onPress: () => run(removeEffect, slot.id) },
  ];
  return (
    <View
      testID={`slot-${index}`}
      className={`flex-row items-center rounded-group border-2 bg-card ${selected ? 'border-accent' : 'border-card'}`}
    >
      <DragHandle label={`Drag to move ${name}`} testID={`slot-handle-${index}`} />
      <Touchable
        label={name}
        selected={selected}
        onPress={onSelect}
        className="min-h-12 flex-1 flex-row items-center gap-2"
      >
        <Label
          variant="callout"
          weight="semibold"
          tone={slot.bypass ? 'muted' : 'ink'}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Label>
        {slot.bypass && (
          <Label variant="caption" tone="muted">
            Off
          </Label>
        )}
      </Touchable>
      <RoundButton
        icon="power"
        kind="plain"
        label={`${name} on`}
        selected={!slot.bypass}
        onPress={() => run(setBypass, slot.id, !slot.bypass)}
      />
      <MenuButton kind="plain" label={`${name} options`} title={name} items={menu} />
    </View>
  );
}
