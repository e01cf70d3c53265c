import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import { useTelemetry } from '@/src/hooks/telemetry';
import { positionOf } from '@/src/devices/params';
import { levelParam } from '@/src/devices/types';
import { dbOfGain } from '@/src/music/units';

interface MeterProps {
  peaks: 'trackPeaks' | 'busPeaks' | 'masterPeaks';
  index?: number;
}

/** Meters share the faders' scale, so 0 dB is level with their detent. */
const SCALE = levelParam('Level');
const HOT = positionOf(SCALE, -6);
const FULL = positionOf(SCALE, 0);
// Steps finer than a pixel would redraw for nothing.
const STEPS = 200;

export function Meter({ peaks, index = 0 }: MeterProps) {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      <Bar peaks={peaks} index={2 * index} />
      <Bar peaks={peaks} index={2 * index + 1} />
    </View>
  );
}

function Bar({ peaks, index }: Required<MeterProps>) {
  const { good, solo, danger } = useColors();
  const level = useTelemetry(
    (status) => Math.round(STEPS * positionOf(SCALE, dbOfGain(status[peaks][index] ?? 0))) / STEPS,
  );
  const lit = useAnimatedStyle(() => ({
    backgroundColor: level.get() > FULL ? danger : level.get() > HOT ? solo : good,
    transform: [{ scaleY: level.get() }],
  }));
  return (
    <View className="w-1 overflow-hidden rounded-full bg-fill">
      <Animated.View
        testID={`meter-${peaks}-${index}`}
        style={[StyleSheet.absoluteFill, { transformOrigin: 'bottom' }, lit]}
      />
    </View>
  );
}
