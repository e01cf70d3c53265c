import { Switch, View } from 'react-native';

import { useColors } from '@/src/hooks/useColors';

import { haptics } from './haptics';
import { ROW_LAYOUT, RowContent, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, testID, ...row }: SwitchRowProps) {
  const { accent, hairline, onAccent } = useColors();
  return (
    <View className={ROW_LAYOUT}>
      <RowContent {...row} />
      <Switch
        testID={testID}
        aria-label={row.title}
        value={value}
        disabled={disabled}
        trackColor={{ true: accent, false: hairline }}
        thumbColor={onAccent}
        onValueChange={(on) => {
          haptics.select();
          onChange(on);
        }}
      />
    </View>
  );
}
