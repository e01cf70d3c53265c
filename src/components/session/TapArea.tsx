import { useEffect, useState, type PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { TouchSurface, haptics } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { clamp } from '@/src/music/units';

import { CELL_MARGIN } from './gridLayout';
import { Taps, type ScrollWatch, type TapListener } from './taps';

interface Shape {
  columns: number;
  cellWidth: number;
  cellHeight: number;
}

interface TapAreaProps extends Shape, TapListener {
  rows: number;
  scroll: ScrollWatch;
}

const PRESS_MARKS = [0, 1, 2, 3, 4];

/** A block of equal cells under one touch surface, numbered row by row. The cells need no handlers of their own. */
export function TapArea({ rows, scroll, onTap, onHold, children, ...shape }: PropsWithChildren<TapAreaProps>) {
  const { columns, cellWidth, cellHeight } = shape;
  const pressed = useSharedValue<number[]>([]);
  const [taps] = useState(() => new Taps(scroll, (indexes) => pressed.set(indexes)));
  useEffect(() => {
    const holdWithHaptics = (index: number) => {
      haptics.hold();
      onHold?.(index);
    };
    taps.listen({ onTap, onHold: onHold && holdWithHaptics });
  }, [taps, onTap, onHold]);
  useEffect(() => () => taps.cancelAll(), [taps]);

  const indexAt = (x: number, y: number) =>
    clamp(Math.floor(y / cellHeight), 0, rows - 1) * columns + clamp(Math.floor(x / cellWidth), 0, columns - 1);

  return (
    <TouchSurface
      scrollable
      style={{ width: columns * cellWidth, height: rows * cellHeight }}
      onFingerDown={(finger, x, y) => taps.down(finger, indexAt(x, y), x, y)}
      onFingerMove={(finger, x, y) => taps.move(finger, x, y)}
      onFingerUp={(finger, cancelled) => taps.up(finger, cancelled)}
    >
      {children}
      {PRESS_MARKS.map((finger) => (
        <PressMark key={finger} finger={finger} pressed={pressed} {...shape} />
      ))}
    </TouchSurface>
  );
}

function PressMark({
  finger,
  pressed,
  columns,
  cellWidth,
  cellHeight,
}: Shape & { finger: number; pressed: SharedValue<number[]> }) {
  const { ink } = useColors();
  const place = useAnimatedStyle(() => {
    const index = pressed.get()[finger] ?? -1;
    const at = Math.max(0, index);
    return {
      opacity: index < 0 ? 0 : 0.16,
      transform: [{ translateX: (at % columns) * cellWidth }, { translateY: Math.floor(at / columns) * cellHeight }],
    };
  });
  const size = { width: cellWidth - 2 * CELL_MARGIN, height: cellHeight - 2 * CELL_MARGIN, margin: CELL_MARGIN };
  return (
    <Animated.View
      style={[{ position: 'absolute', pointerEvents: 'none', borderRadius: 8, backgroundColor: ink }, size, place]}
    />
  );
}
