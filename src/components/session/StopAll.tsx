import { View } from 'react-native';

import { stopAll } from '@/src/actions/transport';
import { Label, Touchable } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';

import type { GridLayout } from './gridLayout';
import { StateMark } from './StateMark';

export function StopAll({ layout: { sceneWidth, radius } }: { layout: GridLayout }) {
  const run = useAction();
  const { ink } = useColors();
  return (
    <Touchable label="Stop all clips" onPress={() => run(stopAll)} className="flex-1 py-1.5 pr-[2.5px]">
      <View
        className="flex-1 flex-row items-center justify-center gap-1 self-stretch bg-fill/70"
        style={{ borderRadius: radius, marginLeft: sceneWidth > 60 ? 6 : 2 }}
      >
        <StateMark state="stopping" size={12} color={ink} />
        <Label variant="tool" weight="semibold">
          {sceneWidth > 90 ? 'Stop all' : 'All'}
        </Label>
      </View>
    </Touchable>
  );
}
