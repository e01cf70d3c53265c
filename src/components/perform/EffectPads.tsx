import { useState } from 'react';
import { View } from 'react-native';

import { addEffect, assignXyAxis, removeEffect, setBypass, xyKeysOf, xyMapOf, type XyMap } from '@/src/actions/effects';
import type { DeckIndex } from '@/src/audio/status';
import { askChoice, Icon, Label, MenuButton, Segmented, Touchable, type MenuItem } from '@/src/components/controls';
import { AddEffectDialog } from '@/src/components/effects/AddEffectDialog';
import { effectName } from '@/src/components/effects/slotFacts';
import { deviceOf } from '@/src/devices/catalog';
import { useAction } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';
import { useProject } from '@/src/hooks/useProject';
import { LIMITS } from '@/src/music/limits';
import type { EffectSlot } from '@/src/project/schema';
import { targetOf } from '@/src/project/targets';

import { DECKS, useDeck } from './decks';
import { XyPad } from './XyPad';

const PLACES = Array.from({ length: LIMITS.effectSlots }, (_, place) => place);

/** An XY pad for each master effect of the chosen deck's pattern. */
export function EffectPads() {
  const run = useAction();
  const [chosen, choose] = useState<DeckIndex>(0);
  const [adding, setAdding] = useState(false);
  const scenes = [useDeck(0).effectsScene ?? 0, useDeck(1).effectsScene];
  const deck = scenes[1] === null ? 0 : chosen;
  const pattern = useProject((project) => project.patterns[scenes[deck] ?? 0]);
  if (!pattern) return null;
  const options = DECKS.map(({ letter }, index) => ({
    value: index as DeckIndex,
    label: `Deck ${letter}`,
    disabled: scenes[index] === null,
  }));
  const add = (type: string) => {
    setAdding(false);
    run(addEffect, pattern.id, type);
  };

  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-2 pl-1">
        <Label
          role="heading"
          aria-level={2}
          variant="caption"
          weight="semibold"
          tone="muted"
          numberOfLines={1}
          className="flex-1"
        >
          Effects of {pattern.name}
        </Label>
        <View className="w-40">
          <Segmented label="Deck that the pads play" options={options} value={deck} onChange={choose} />
        </View>
      </View>
      <View className="flex-1 flex-row gap-2">
        {PLACES.map((place) => {
          const slot = pattern.mfx[place];
          if (slot) return <EffectPad key={slot.id} slot={slot} place={place} color={DECKS[deck].color} />;
          return <EmptyPad key={place} place={place} onPress={() => setAdding(true)} />;
        })}
      </View>
      {adding && <AddEffectDialog ownerId={pattern.id} onChoose={add} onClose={() => setAdding(false)} />}
    </View>
  );
}

function EmptyPad({ place, onPress }: { place: number; onPress: () => void }) {
  return (
    <Touchable
      testID={`xy-empty-${place}`}
      label={`Add an effect to pad ${place + 1}`}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 rounded-group border border-dashed border-hairline"
    >
      <Icon name="add" tone="accent" />
      <Label variant="caption" tone="accent">
        Add effect
      </Label>
    </Touchable>
  );
}

function EffectPad({ slot, place, color }: { slot: EffectSlot; place: number; color: string }) {
  const run = useAction();
  const { muted } = useColors();
  const [hold, setHold] = useState(false);
  const name = effectName(slot);
  const map = xyMapOf(slot);
  const labelOf = (key: string) => deviceOf(slot.type).params[key]?.label ?? key;

  const axisItem = (axis: keyof XyMap, title: string, selected: string): MenuItem => ({
    label: `${title}: ${labelOf(selected)}`,
    icon: axis === 'x' ? 'arrowRight' : 'arrowUp',
    async onPress() {
      const options = xyKeysOf(slot).map((value) => ({ value, label: labelOf(value) }));
      const key = await askChoice({ title, options, selected });
      if (key) await run(assignXyAxis, slot.id, axis, key);
    },
  });
  const menu: MenuItem[] = [
    ...(map ? [axisItem('x', 'Across', map.x), axisItem('y', 'Up', map.y)] : []),
    {
      label: slot.bypass ? 'Turn on' : 'Turn off',
      icon: 'power',
      onPress: () => run(setBypass, slot.id, !slot.bypass),
    },
    { label: 'Remove', icon: 'delete', destructive: true, onPress: () => run(removeEffect, slot.id) },
  ];

  return (
    <View className="flex-1 rounded-group bg-card">
      {map ? (
        <XyPad
          testID={`xy-pad-${place}`}
          name={slot.bypass ? `${name} (off)` : name}
          xTarget={targetOf(slot.id, map.x)}
          yTarget={targetOf(slot.id, map.y)}
          hold={hold}
          color={slot.bypass ? muted : color}
        />
      ) : (
        <Label variant="caption" tone="muted" className="flex-1 p-2">
          {name} has no parameters to play.
        </Label>
      )}
      <View className="flex-row items-center justify-between">
        <Touchable
          label={`Hold ${name}`}
          selected={hold}
          disabled={!map}
          onPress={() => setHold(!hold)}
          className="h-11 justify-center pl-1.5"
        >
          <View className={`h-8 justify-center rounded-lg px-2.5 ${hold ? 'bg-accent' : 'bg-fill'}`}>
            <Label variant="caption" weight="semibold" tone={hold ? 'onAccent' : 'ink'}>
              Hold
            </Label>
          </View>
        </Touchable>
        <MenuButton kind="plain" label={`${name} pad options`} title={name} items={menu} />
      </View>
    </View>
  );
}
