import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

export interface TouchSurfaceProps extends ViewProps {
  /** Positions are in points from the surface's top left corner. */
  onFingerDown: (finger: number, x: number, y: number) => void;
  onFingerMove?: (finger: number, x: number, y: number) => void;
  /** `cancelled` means that a scroll or the system took the touch. */
  onFingerUp: (finger: number, cancelled: boolean) => void;
  /** Lets a scroll view around it take a swipe. */
  scrollable?: boolean;
}

/** Reports every finger on it separately. */
export function TouchSurface({ onFingerDown, onFingerMove, onFingerUp, scrollable, ...view }: TouchSurfaceProps) {
  const lift = (cancelled: boolean) => (event: GestureTouchEvent) =>
    event.changedTouches.forEach(({ id }) => onFingerUp(id, cancelled));
  // A pan claims the touch at once; a manual gesture that never activates only watches it.
  const gesture = (scrollable ? Gesture.Manual() : Gesture.Pan().minDistance(0))
    .runOnJS(true)
    .onTouchesDown((event) => event.changedTouches.forEach(({ id, x, y }) => onFingerDown(id, x, y)))
    .onTouchesMove((event) => event.changedTouches.forEach(({ id, x, y }) => onFingerMove?.(id, x, y)))
    .onTouchesUp(lift(false))
    .onTouchesCancelled(lift(true));
  return (
    <GestureDetector gesture={gesture}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
