import { View } from 'react-native';

import { Label } from './Label';
import type { ChoiceProps } from './Pills';
import { Touchable } from './Touchable';

/** Two to five choices that share the width of their parent. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="group" aria-label={label} className="flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1 rounded-group bg-fill" />
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={index}
            label={option.label}
            selected={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow justify-center"
          >
            <View className={`min-h-8 items-center justify-center rounded-lg px-2 ${selected ? 'bg-raised' : ''}`}>
              <Label variant="caption" weight="semibold" tone={selected ? 'ink' : 'muted'} numberOfLines={1}>
                {option.label}
              </Label>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
