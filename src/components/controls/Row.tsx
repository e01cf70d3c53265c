import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Label, type Tone } from './Label';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  /** An explanation beneath the title. */
  detail?: string;
  icon?: IconName;
  /** A value or a count, on the right. */
  value?: string | number;
  tone?: Tone;
  chevron?: boolean;
  /** Drawn before the title, inside the pressed area. */
  leading?: ReactNode;
  /** Controls of its own, outside the pressed area. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export const ROW_LAYOUT = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';

export function RowContent({ title, detail, icon, value, tone = 'ink', chevron, leading }: RowProps) {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone === 'ink' ? 'accent' : tone} />}
      <View className="flex-1">
        <Label tone={tone} numberOfLines={2}>
          {title}
        </Label>
        {detail ? (
          <Label variant="caption" tone="muted">
            {detail}
          </Label>
        ) : null}
      </View>
      {value !== undefined && (
        <Label variant="callout" tone="muted" tabular numberOfLines={1} className="max-w-[45%]">
          {value}
        </Label>
      )}
      {chevron && <Icon name="forward" size={18} tone="muted" />}
    </>
  );
}

export function Row(row: RowProps) {
  const { trailing, disabled, onPress, onLongPress, testID } = row;
  return (
    <View testID={testID} className="flex-row items-center">
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} onLongPress={onLongPress} className={`flex-1 ${ROW_LAYOUT}`}>
          <RowContent {...row} />
        </Touchable>
      ) : (
        <View className={`flex-1 ${ROW_LAYOUT}`}>
          <RowContent {...row} />
        </View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}
