import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '@/src/hooks/useColors';

export type FrozenPanesProps = PropsWithChildren<{
  top: ReactNode;
  left: ReactNode;
  bottom: ReactNode;
  leftWidth: number;
  scrollEnabled: boolean;
  onScroll: () => void;
}>;

/** Content that scrolls both ways between bars that stay in view. The two left corners are left free. */
export function FrozenPanes({ top, left, bottom, leftWidth, scrollEnabled, onScroll, children }: FrozenPanesProps) {
  const { page } = useColors();
  const scrollX = useSharedValue(0);
  const onScrollAcross = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(onScroll);
  });
  const pinned = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const scrolling = { scrollEnabled, scrollEventThrottle: 16, bounces: false };

  return (
    <Animated.ScrollView horizontal {...scrolling} showsHorizontalScrollIndicator={false} onScroll={onScrollAcross}>
      <View>
        <View style={{ paddingLeft: leftWidth }}>{top}</View>
        <ScrollView nestedScrollEnabled {...scrolling} showsVerticalScrollIndicator={false} onScroll={onScroll}>
          <View className="flex-row">
            <Animated.View style={[{ zIndex: 1, backgroundColor: page }, pinned]}>{left}</Animated.View>
            {children}
          </View>
        </ScrollView>
        <View style={{ paddingLeft: leftWidth }}>{bottom}</View>
      </View>
    </Animated.ScrollView>
  );
}
