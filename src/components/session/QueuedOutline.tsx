import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTelemetry } from '@/src/hooks/telemetry';
import { TICKS_PER_QUARTER } from '@/src/music/time';

/** A dashed outline that pulses on the beat, around whatever waits for the launch boundary. */
export function QueuedOutline({ color, radius }: { color: string; radius: number }) {
  const phase = useTelemetry(({ clockTick }) => (Math.abs(clockTick) % TICKS_PER_QUARTER) / TICKS_PER_QUARTER);
  const pulse = useAnimatedStyle(() => ({ opacity: 1 - 0.6 * phase.get() }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.outline, { borderColor: color, borderRadius: radius }, pulse]}
    />
  );
}

const styles = StyleSheet.create({ outline: { borderWidth: 2, borderStyle: 'dashed' } });
