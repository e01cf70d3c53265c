import type { PointerEvent, TouchEvent } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TouchSurfaceProps } from './TouchSurface';

function placeOf({ pointerId, clientX, clientY, currentTarget }: PointerEvent): [number, number, number] {
  const { left, top } = currentTarget.getBoundingClientRect();
  return [pointerId, clientX - left, clientY - top];
}

const isDown = (event: PointerEvent) => event.currentTarget.hasPointerCapture(event.pointerId);

export function TouchSurface({
  onFingerDown,
  onFingerMove,
  onFingerUp,
  scrollable,
  className = '',
  ...view
}: TouchSurfaceProps) {
  const pointerHandlers = {
    onPointerDown(event: PointerEvent) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      onFingerDown(...placeOf(event));
    },
    onPointerMove: (event: PointerEvent) => isDown(event) && onFingerMove?.(...placeOf(event)),
    onPointerUp: (event: PointerEvent) => isDown(event) && onFingerUp(event.pointerId, false),
    onPointerCancel: (event: PointerEvent) => onFingerUp(event.pointerId, true),
    // The click that follows a touch would land on whatever the tap opened, and close it or pick from it.
    onTouchEnd: (event: TouchEvent) => event.cancelable && event.preventDefault(),
    onContextMenu: (event: PointerEvent) => event.preventDefault(),
  };
  return (
    <View
      {...view}
      {...(pointerHandlers as unknown as ViewProps)}
      className={`select-none ${scrollable ? 'touch-pan-x touch-pan-y' : 'touch-none'} ${className}`}
    />
  );
}
