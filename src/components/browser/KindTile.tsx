import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import type { RecordKind } from '@/src/library/records';
import { blend } from '@/src/theme/color';

import { KIND_LOOKS } from './looks';

/** A kind's icon on its colour: solid when `lit`, and otherwise a pale wash. */
export const KindTile = memo(function KindTile({
  kind,
  lit,
  size = 36,
}: {
  kind: RecordKind;
  lit?: boolean;
  size?: number;
}) {
  const { card, ink, onAccent } = useColors();
  const { icon, color } = KIND_LOOKS[kind];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: lit ? color : blend(color, card, 0.18),
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={lit ? onAccent : blend(color, ink, 0.8)} />
    </View>
  );
});
