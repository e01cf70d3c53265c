import { View } from 'react-native';

import { Label } from '@/src/components/controls';
import { ParamSlider } from '@/src/components/params/ParamSlider';
import { useColors } from '@/src/hooks/useColors';
import { CROSSFADER_TARGET } from '@/src/project/targets';

import { useDeck } from './decks';

const CENTRE = 0.5;

function describe(position: number): string {
  const towardsB = Math.round(200 * (position - CENTRE));
  return towardsB === 0 ? 'Centre' : `${Math.abs(towardsB)}% towards ${towardsB < 0 ? 'A' : 'B'}`;
}

/** It is in the signal only while deck B holds a pattern. */
export function Crossfader() {
  const { muted } = useColors();
  const isIdle = useDeck(1).state === 'empty';
  return (
    <View className="w-full max-w-[480px] flex-row items-center gap-2 self-center rounded-group bg-card px-4 py-1">
      <Label variant="headline">A</Label>
      <View className="flex-1">
        <ParamSlider
          target={CROSSFADER_TARGET}
          testID="crossfader"
          layout="bare"
          origin={CENTRE}
          resetTo={CENTRE}
          format={describe}
          color={muted}
          disabled={isIdle}
        />
      </View>
      <Label variant="headline" tone={isIdle ? 'muted' : 'ink'}>
        B
      </Label>
    </View>
  );
}
