import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { haptics, Label, stepping, TouchSurface } from '@/src/components/controls';
import { ParamReadout } from '@/src/components/params/ParamReadout';
import { useParam, type Param } from '@/src/components/params/useParam';
import { formatValue, positionOf } from '@/src/devices/params';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { clamp } from '@/src/music/units';
import { newId } from '@/src/project/ids';
import { withAlpha } from '@/src/theme/color';
import { THUMB_SHADOW } from '@/src/theme/metrics';

interface XyPadProps {
  name: string;
  xTarget: string;
  yTarget: string;
  /** Values stay where the finger leaves them, instead of springing back. */
  hold: boolean;
  color: string;
  testID: string;
}

const PUCK = 28;
const GLOW = 84;
const KEY_STEP = 0.05;

export function XyPad({ name, xTarget, yTarget, hold, color, testID }: XyPadProps) {
  const { hairline, onAccent } = useColors();
  const [{ width, height }, onLayout] = useSize();
  const across = useParam(xTarget);
  const up = useParam(yTarget);
  const touch = useRef<{ finger: number; x: number; y: number }>(null);
  const glow = useSharedValue(0);
  const [heardX, heardY] = [across.heard, up.heard];
  const [travelX, travelY] = [Math.max(1, width - PUCK), Math.max(1, height - PUCK)];

  function follow(finger: number, left: number, top: number) {
    const [x, y] = [clamp((left - PUCK / 2) / travelX, 0, 1), clamp(1 - (top - PUCK / 2) / travelY, 0, 1)];
    touch.current = { finger, x, y };
    across.move(x);
    up.move(y);
  }

  function press(finger: number, left: number, top: number) {
    haptics.select();
    glow.set(withTiming(1, { duration: 80 }));
    follow(finger, left, top);
  }

  function lift(finger: number) {
    if (touch.current?.finger !== finger) return;
    const { x, y } = touch.current;
    const gesture = newId();
    touch.current = null;
    glow.set(withTiming(0));
    if (hold) across.commit(x, gesture);
    else across.release();
    if (hold) up.commit(y, gesture);
    else up.release();
  }

  const column = useAnimatedStyle(() => ({ transform: [{ translateX: PUCK / 2 + heardX.get() * travelX }] }));
  const row = useAnimatedStyle(() => ({ transform: [{ translateY: PUCK / 2 + (1 - heardY.get()) * travelY }] }));
  const puck = useAnimatedStyle(() => ({
    transform: [{ translateX: heardX.get() * travelX }, { translateY: (1 - heardY.get()) * travelY }],
  }));
  const halo = useAnimatedStyle(() => ({ opacity: glow.get(), transform: [{ scale: 0.5 + glow.get() / 2 }] }));
  const guide = withAlpha(color, 0.55);

  return (
    <TouchSurface
      testID={testID}
      role="group"
      aria-label={`${name} pad`}
      onLayout={onLayout}
      onFingerDown={press}
      onFingerMove={(finger, left, top) => touch.current?.finger === finger && follow(finger, left, top)}
      onFingerUp={lift}
      className="flex-1 overflow-hidden rounded-t-group"
      style={{
        backgroundColor: withAlpha(color, 0.12),
        borderBottomColor: hairline,
        borderBottomWidth: StyleSheet.hairlineWidth,
      }}
    >
      <Animated.View style={[styles.column, { backgroundColor: guide }, column]} />
      <Animated.View style={[styles.row, { backgroundColor: guide }, row]} />
      <View className="pointer-events-none p-2">
        <Label variant="caption" weight="semibold" numberOfLines={1}>
          {name}
        </Label>
        <AxisReadout arrow="→" effect={name} param={across} />
        <AxisReadout arrow="↑" effect={name} param={up} />
      </View>
      <Animated.View style={[styles.puck, puck]}>
        <Animated.View style={[styles.glow, { backgroundColor: withAlpha(color, 0.3) }, halo]} />
        <View style={[styles.disc, { backgroundColor: color, borderColor: onAccent }]} />
      </Animated.View>
    </TouchSurface>
  );
}

/** Also the way that a screen reader or a keyboard moves the axis. */
function AxisReadout({ arrow, effect, param }: { arrow: string; effect: string; param: Param }) {
  const { spec, value, commit } = param;
  const stored = spec && value !== undefined ? positionOf(spec, value) : 0;
  const step = spec?.kind === 'choice' ? 1 / (spec.options.length - 1) : spec?.kind === 'toggle' ? 1 : KEY_STEP;
  return (
    <View
      {...stepping((steps) => commit(clamp(stored + steps * step, 0, 1)))}
      aria-label={`${effect} ${spec?.label}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * stored)}
      aria-valuetext={spec && value !== undefined ? formatValue(spec, value) : undefined}
    >
      <ParamReadout
        param={param}
        caption={(text) => `${arrow} ${text} ${spec?.label.toLowerCase()}`}
        style={{ width: 180 }}
      />
    </View>
  );
}

const floating = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } as const;
const styles = StyleSheet.create({
  column: { ...floating, bottom: 0, width: 1 },
  row: { ...floating, right: 0, height: 1 },
  puck: { ...floating, width: PUCK, height: PUCK, alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', width: GLOW, height: GLOW, borderRadius: GLOW / 2 },
  disc: { width: 24, height: 24, borderRadius: 12, borderWidth: 3, boxShadow: THUMB_SHADOW },
});
