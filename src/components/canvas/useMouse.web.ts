import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { CanvasTouches } from './canvasTouches';
import type { Viewport } from './viewport';

const POINTS_PER_LINE = 16;
const ZOOM_PER_POINT = 1.005;

/** The wheel scrolls, sideways with Shift, and zooms with Ctrl or ⌘, which is also how a trackpad's pinch arrives. */
export function useMouse(pane: RefObject<View | null>, viewport: Viewport, touches: CanvasTouches): void {
  useEffect(() => {
    const element = pane.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
      const [x, y] = [event.deltaX * unit, event.deltaY * unit];
      const pointerX = event.clientX - element.getBoundingClientRect().left;
      if (event.ctrlKey || event.metaKey) viewport.zoomTime(ZOOM_PER_POINT ** -y, pointerX);
      else if (event.shiftKey) viewport.scrollBy(x || y, 0);
      else viewport.scrollBy(x, y);
    };
    const onPointerDown = (event: PointerEvent) => touches.setPrecise(event.pointerType === 'mouse');
    const listening = new AbortController();
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    element.addEventListener('pointerdown', onPointerDown, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [pane, viewport, touches]);
}
