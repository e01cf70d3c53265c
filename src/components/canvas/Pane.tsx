import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { attempt, haptics, TouchSurface } from '@/src/components/controls';

import { CanvasTouches, type CanvasTool, type Scrolls } from './canvasTouches';
import { useArea, type Canvas } from './useCanvas';
import { useMouse } from './useMouse';
import type { Area } from './viewport';

export interface PaneContent {
  tool: CanvasTool;
  /** Draws in points from the canvas's origin, at the area's scale. */
  draw: (area: Area) => ReactNode;
}

interface PaneProps extends PaneContent, ViewProps {
  canvas: Canvas;
  scrolls: Scrolls;
}

/** A window on the canvas that takes touches: the body, or a ruler or gutter that scrolls with it one way. */
export function Pane({ canvas, scrolls, tool, draw, className = '', children, ...view }: PaneProps) {
  const { viewport } = canvas;
  const [touches] = useState(() => new CanvasTouches(viewport, scrolls, haptics.hold));
  const pane = useRef<View>(null);
  const area = useArea(canvas, 'drawn');
  useMouse(pane, viewport, touches);
  useLayoutEffect(() => touches.setTool(tool), [touches, tool]);
  useEffect(() => () => touches.finish(false), [touches]);

  return (
    <View {...view} ref={pane} className={`overflow-hidden web:overflow-clip ${className}`}>
      <TouchSurface
        className="flex-1"
        onFingerDown={(finger, x, y) => touches.down(finger, x, y)}
        onFingerMove={(finger, x, y) => touches.move(finger, x, y)}
        onFingerUp={(finger, cancelled) => void attempt(() => touches.up(finger, cancelled))}
      >
        {area && (
          <Posed canvas={canvas} scrolls={scrolls} area={area}>
            {draw(area)}
          </Posed>
        )}
        {children}
      </TouchSurface>
    </View>
  );
}

interface PosedProps extends Pick<PaneProps, 'canvas' | 'scrolls' | 'children'> {
  area: Area;
}

/**
 * The outer view follows the pose, and the inner one undoes the scale that its content was drawn at.
 * Neither depends on the other, so a pinch stays steady however late React redraws.
 */
function Posed({ canvas: { pose, viewport }, scrolls, area, children }: PosedProps) {
  const [alongX, alongY] = [scrolls !== 'rows', scrolls !== 'time'];
  const [unitX, unitY] = [viewport.time.limits.maxScale, viewport.rows.limits.maxScale];
  const posed = useAnimatedStyle(() => {
    const { x, y, scaleX, scaleY } = pose.get();
    return {
      transform: [
        { translateX: alongX ? -x : 0 },
        { translateY: alongY ? -y : 0 },
        { scaleX: alongX ? scaleX / unitX : 1 },
        { scaleY: alongY ? scaleY / unitY : 1 },
      ],
    };
  });
  const undone = [{ scaleX: alongX ? unitX / area.time.scale : 1 }, { scaleY: alongY ? unitY / area.rows.scale : 1 }];
  return (
    <Animated.View style={[styles.layer, posed]}>
      <View style={[styles.layer, { transform: undone }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
});
