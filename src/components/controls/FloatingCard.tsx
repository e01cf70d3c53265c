import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, useScheme } from '@/src/hooks/useColors';
import { FLOATING_SHADOW, MOTION_MS } from '@/src/theme/metrics';

import { ModalLayer, type ModalLayerProps } from './ModalLayer';

interface FloatingCardProps extends ModalLayerProps {
  width: number;
  radius: number;
  /** Ignores taps outside, so that typed text or a running job is not lost by accident. */
  sticky?: boolean;
}

/** A centred card over a scrim: the ground of every dialog, menu and prompt. */
export function FloatingCard({ label, width, radius, sticky, onClose, children }: FloatingCardProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { card } = useColors();
  const scrim = useScheme() === 'dark' ? 'bg-black/60' : 'bg-black/40';
  const entrance = useSharedValue(0.96);
  useEffect(() => entrance.set(withTiming(1, { duration: MOTION_MS })), [entrance]);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: entrance.get() }] }));

  return (
    <ModalLayer label={label} onClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className={`absolute inset-0 ${scrim}`}>
          {!sticky && (
            <Pressable aria-hidden tabIndex={-1} testID="scrim" style={StyleSheet.absoluteFill} onPress={onClose} />
          )}
        </View>
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View style={[styles.passThrough, styles.centre, { paddingTop: top + 12, paddingBottom: bottom + 12 }]}>
            <Animated.View
              style={[styles.card, { maxWidth: width, borderRadius: radius, backgroundColor: card }, growing]}
            >
              {children}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 10 },
  card: { width: '100%', flexShrink: 1, overflow: 'hidden', boxShadow: FLOATING_SHADOW },
});
