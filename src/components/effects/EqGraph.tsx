import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { haptics, Label, stepping } from '@/src/components/controls';
import { draggedValue, ValueDrag } from '@/src/components/controls/valueDrag';
import { useParam, type Param } from '@/src/components/params/useParam';
import { formatValue, positionOf, valueAt } from '@/src/devices/params';
import { useColors } from '@/src/hooks/useColors';
import { useSize, type Size } from '@/src/hooks/useSize';
import { clamp } from '@/src/music/units';
import { newId } from '@/src/project/ids';
import { targetOf } from '@/src/project/targets';
import { inkOn, withAlpha } from '@/src/theme/color';
import { THUMB_SHADOW, TOUCH_TARGET } from '@/src/theme/metrics';

import { curvePath, eqAt, gridPath, HZ_MARKS, INSET, xOfHz, yOfPosition } from './eqDrawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const FLAT = 0.5;

interface EqGraphProps {
  /** An EQ slot's id, or `eqOwnerId(trackId)`. */
  ownerId: string;
  color?: string;
  height?: number;
}

/** The EQ's curve, with a handle for each band. The middle one also moves sideways; a double tap flattens a band. */
export function EqGraph({ ownerId, color, height = 168 }: EqGraphProps) {
  const colors = useColors();
  const tint = color ?? colors.accent;
  const [{ width }, onLayout] = useSize();
  const size = { width, height };
  const low = useParam(targetOf(ownerId, 'low'));
  const mid = useParam(targetOf(ownerId, 'mid'));
  const high = useParam(targetOf(ownerId, 'high'));
  const lowFreq = useParam(targetOf(ownerId, 'lowFreq'));
  const midFreq = useParam(targetOf(ownerId, 'midFreq'));
  const highFreq = useParam(targetOf(ownerId, 'highFreq'));
  const midQ = useParam(targetOf(ownerId, 'midQ'));

  const heard = {
    low: low.heard,
    mid: mid.heard,
    high: high.heard,
    lowFreq: lowFreq.heard,
    midFreq: midFreq.heard,
    highFreq: highFreq.heard,
    midQ: midQ.heard,
  };
  const curve = useDerivedValue(() =>
    curvePath(
      eqAt((key) => heard[key].get()),
      size,
    ),
  );
  const line = useAnimatedProps(() => ({ d: curve.get() }));
  const area = useAnimatedProps(() => ({ d: `${curve.get()}V${height / 2}H0Z` }));

  return (
    <View testID="eq-graph" onLayout={onLayout} className="overflow-hidden rounded-group bg-well" style={{ height }}>
      {width > 0 && (
        <>
          <Svg aria-hidden width={width} height={height}>
            <Path d={gridPath(size)} stroke={colors.hairline} strokeWidth={StyleSheet.hairlineWidth} opacity={0.7} />
            <AnimatedPath animatedProps={area} fill={withAlpha(tint, 0.16)} />
            <AnimatedPath animatedProps={line} fill="none" stroke={tint} strokeWidth={2} strokeLinejoin="round" />
          </Svg>
          {HZ_MARKS.map(({ hz, label }) => (
            <Label
              key={hz}
              variant="tool"
              tone="muted"
              className="absolute bottom-1"
              style={{ left: xOfHz(hz, width) + 4 }}
            >
              {label}
            </Label>
          ))}
          <BandHandle letter="L" gain={low} frequency={lowFreq} hzFactor={0.4} size={size} color={tint} />
          <BandHandle letter="H" gain={high} frequency={highFreq} hzFactor={2} size={size} color={tint} />
          <BandHandle letter="M" gain={mid} frequency={midFreq} hzFactor={1} size={size} color={tint} />
        </>
      )}
    </View>
  );
}

interface BandHandleProps {
  letter: string;
  gain: Param;
  frequency: Param;
  /** A shelf's handle sits beyond its corner, where the curve has levelled out, and moves only up and down. */
  hzFactor: number;
  size: Size;
  color: string;
}

function BandHandle({ letter, gain, frequency, hzFactor, size, color }: BandHandleProps) {
  const [{ across, up }] = useState(() => ({ across: new ValueDrag(), up: new ValueDrag() }));
  const sweeps = hzFactor === 1;
  const { heard: heardGain, spec, value } = gain;
  const { heard: heardFrequency, spec: frequencySpec } = frequency;
  const place = useAnimatedStyle(() => {
    const hz = frequencySpec ? Number(valueAt(frequencySpec, heardFrequency.get())) * hzFactor : 1000;
    const x = clamp(xOfHz(hz, size.width), INSET, size.width - INSET);
    return { transform: [{ translateX: x }, { translateY: yOfPosition(heardGain.get(), size.height) }] };
  });
  if (!spec || value === undefined) return null;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => {
      across.begin(heardFrequency.get());
      up.begin(heardGain.get());
    })
    .onUpdate(({ translationX, translationY }) => {
      if (up.moveTo(draggedValue(up.start, -translationY, size.height - 2 * INSET, [FLAT]))) {
        gain.move(up.value);
        if (up.value === FLAT) haptics.detent();
      }
      if (sweeps && across.moveTo(draggedValue(across.start, translationX, size.width))) frequency.move(across.value);
    })
    .onEnd(() => {
      const gesture = newId();
      gain.commit(up.end(), gesture);
      if (sweeps) frequency.commit(across.end(), gesture);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => gain.commit(FLAT));

  return (
    <GestureDetector gesture={Gesture.Race(pan, doubleTap)}>
      <Animated.View
        {...stepping((steps) => gain.commit(positionOf(spec, Math.round(Number(value)) + steps)))}
        testID={`eq-handle-${spec.label.toLowerCase()}`}
        aria-label={`${spec.label} band`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * positionOf(spec, value))}
        aria-valuetext={formatValue(spec, value)}
        style={[styles.target, place]}
      >
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Label variant="tool" weight="semibold" color={inkOn(color)}>
            {letter}
          </Label>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  target: {
    ...centred,
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  disc: { ...centred, width: 26, height: 26, borderRadius: 13, boxShadow: THUMB_SHADOW },
});
