import { View } from 'react-native';

import { commitParam } from '@/src/actions/params';
import { askChoice, Icon, Label, Pills, Segmented, Touchable } from '@/src/components/controls';
import { SIDECHAIN_KEY } from '@/src/devices/effects/dynamics';
import type { ChoiceParam } from '@/src/devices/params';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';

import { useHeard } from './useParam';

const MOST_PILLS = 6;
/** About as many letters as fit across a phone, counting each option's padding as three. */
const MOST_SEGMENT_LETTERS = 42;

/** Segments for a few short options, pills for some more, and a menu for many. */
export function ParamChoice({ target, spec, label }: { target: string; spec: ChoiceParam; label: string }) {
  const run = useAction();
  const value = useHeard(target, String);
  const tracks = useProject((project) => (spec === SIDECHAIN_KEY ? project.tracks : undefined));
  const options = spec.options.map(({ key, label: name }, index) => ({
    value: key,
    label: tracks?.[index - 1]?.name ?? name,
  }));
  const choose = (key: string | null) => key !== null && run(commitParam, target, key);

  if (options.length > MOST_PILLS) {
    const chosen = options.find((option) => option.value === value)?.label;
    return (
      <Touchable
        label={`${label}, ${chosen}`}
        className="min-h-11 flex-row items-center gap-2"
        onPress={async () => choose(await askChoice({ title: label, options, selected: value }))}
      >
        <Label variant="caption" className="flex-1">
          {label}
        </Label>
        <View className="min-h-[34px] max-w-[65%] flex-row items-center gap-1 rounded-group bg-fill pl-3 pr-2">
          <Label variant="caption" weight="semibold" numberOfLines={1} className="shrink">
            {chosen}
          </Label>
          <Icon name="down" size={16} tone="muted" />
        </View>
      </Touchable>
    );
  }

  const letters = options.reduce((sum, option) => sum + option.label.length + 3, 0);
  const choice = { label, options, value, onChange: choose };
  return (
    <View className="pt-1.5">
      <Label variant="caption">{label}</Label>
      {letters <= MOST_SEGMENT_LETTERS ? <Segmented {...choice} /> : <Pills wrap {...choice} />}
    </View>
  );
}
