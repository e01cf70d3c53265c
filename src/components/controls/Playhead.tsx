import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface PlayheadProps {
  /** From 0 to 1 across `width`; negative hides it. */
  position: Readonly<SharedValue<number>>;
  width: number;
}

/** The blue line with round caps, over the full height of its parent. */
export function Playhead({ position, width }: PlayheadProps) {
  const place = useAnimatedStyle(() => ({
    opacity: position.get() < 0 ? 0 : 1,
    transform: [{ translateX: Math.max(0, position.get()) * width }],
  }));
  return (
    <Animated.View style={[styles.playhead, place]}>
      <View className="h-2 w-2 rounded-full bg-accent" />
      <View className="-my-px w-0.5 flex-1 bg-accent" />
      <View className="h-2 w-2 rounded-full bg-accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -4,
    width: 8,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
