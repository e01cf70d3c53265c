import { ScrollView, View } from 'react-native';

import { Label } from './Label';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A scrolling row of choices with its own gutters; with `wrap`, a block of them without. */
export function Pills<Value>({ label, options, value, onChange, wrap }: ChoiceProps<Value> & { wrap?: boolean }) {
  const pills = (
    <View role="group" aria-label={label} className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : 'px-4'}`}>
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={index}
            label={option.label}
            selected={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center"
          >
            <View
              className={`min-h-[34px] items-center justify-center rounded-group px-3 ${selected ? 'bg-accent' : 'bg-fill'}`}
            >
              <Label variant="caption" weight="semibold" tone={selected ? 'onAccent' : 'ink'} numberOfLines={1}>
                {option.label}
              </Label>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      {pills}
    </ScrollView>
  );
}
