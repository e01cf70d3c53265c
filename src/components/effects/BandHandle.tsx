import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { haptics, Label, stepping } from '@/src/components/controls';
import { draggedValue, ValueDrag } from '@/src/components/controls/valueDrag';
import type { Param } from '@/src/components/params/useParam';
import { formatValue, positionOf, valueAt } from '@/src/devices/params';
import type { Size } from '@/src/hooks/useSize';
import { clamp } from '@/src/music/units';
import { newId } from '@/src/project/ids';
import { inkOn } from '@/src/theme/color';
import { THUMB_SHADOW, TOUCH_TARGET } from '@/src/theme/metrics';

import { INSET, xOfHz, yOfPosition } from './eqDrawing';

const FLAT = 0.5;

interface BandHandleProps {
  letter: string;
  gain: Param;
  frequency: Param;
  /** A shelf's handle sits beyond its corner, where the curve has levelled out, and moves only up and down. */
  hzFactor: number;
  size: Size;
  color: string;
}

export function BandHandle({ letter, gain, frequency, hzFactor, size, color }: BandHandleProps) {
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
