import { View } from 'react-native';

import { THUMB_SHADOW } from '@/src/theme/metrics';

import { ROW_LAYOUT, RowContent } from './Row';
import type { SwitchRowProps } from './SwitchRow';
import { Touchable } from './Touchable';

/** The browser's stock switch is 20 high, too small for a thumb, so here the whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, testID, ...row }: SwitchRowProps) {
  return (
    <Touchable
      testID={testID}
      role="switch"
      label={row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW_LAYOUT}
    >
      <RowContent {...row} />
      <View className={`w-[51px] rounded-full p-0.5 transition-colors ${value ? 'bg-accent' : 'bg-hairline'}`}>
        <View
          className={`h-[27px] w-[27px] rounded-full bg-white transition-transform ${value ? 'translate-x-5' : ''}`}
          style={{ boxShadow: THUMB_SHADOW }}
        />
      </View>
    </Touchable>
  );
}
