import { useState } from 'react';
import { View } from 'react-native';

import { addEffect, moveEffect } from '@/src/actions/effects';
import { Button, Label, SortableList } from '@/src/components/controls';
import { PresetBar } from '@/src/components/presets/PresetBar';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { LIMITS } from '@/src/music/limits';
import { chainOf } from '@/src/project/edits/effects';

import { AddEffectDialog } from './AddEffectDialog';
import { SlotEditor } from './SlotEditor';
import { effectName } from './slotFacts';
import { SlotRow } from './SlotRow';

interface EffectChainProps {
  /** The id of the track, the bus or the pattern whose effects these are. */
  ownerId: string;
  title?: string;
}

/** A chain's slots in order, above the settings of the selected one. Its cards suit a grouped page that scrolls. */
export function EffectChain({ ownerId, title = 'Effects' }: EffectChainProps) {
  const run = useAction();
  const slots = useProject((project) => chainOf(project, ownerId)) ?? [];
  const [selectedId, select] = useState<string>();
  const [adding, setAdding] = useState(false);
  const selected = slots.find((slot) => slot.id === selectedId) ?? slots[0];
  const isFull = slots.length >= LIMITS.effectSlots;

  async function add(type: string) {
    setAdding(false);
    select(await run(addEffect, ownerId, type));
  }

  return (
    <View testID="effect-chain" className="gap-2">
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <Label role="heading" aria-level={2} variant="headline" numberOfLines={1}>
            {title}
          </Label>
          <Label variant="caption" tone="muted" tabular>
            {isFull
              ? `${LIMITS.effectSlots} effects is the limit`
              : `${slots.length} of ${LIMITS.effectSlots} slots used`}
          </Label>
        </View>
        <Button
          kind="tinted"
          icon="add"
          title="Add"
          label="Add effect"
          testID="add-effect"
          disabled={isFull}
          onPress={() => setAdding(true)}
        />
      </View>
      {slots.length > 0 && (
        <SortableList
          key={ownerId}
          gap={4}
          items={slots}
          keyOf={(slot) => slot.id}
          onMove={(from, to) => run(moveEffect, slots[from]?.id ?? '', to)}
          renderItem={(slot, index) => (
            <SlotRow
              slot={slot}
              index={index}
              isLast={index === slots.length - 1}
              selected={slot === selected}
              onSelect={() => select(slot.id)}
            />
          )}
        />
      )}
      {selected && <SlotEditor key={selected.id} slot={selected} />}
      {selected && <PresetBar subject={{ type: 'slot', slotId: selected.id }} label={effectName(selected)} />}
      <PresetBar subject={{ type: 'chain', ownerId }} label="Whole chain" />
      {adding && <AddEffectDialog ownerId={ownerId} onChoose={add} onClose={() => setAdding(false)} />}
    </View>
  );
}
