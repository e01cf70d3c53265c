import { useLayoutEffect, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Viewport, type Area, type Pose } from './viewport';

/** A viewport, with its pose as a shared value so that scrolling renders nothing. */
export interface Canvas {
  viewport: Viewport;
  pose: SharedValue<Pose>;
}

export function useCanvas(): Canvas {
  const [canvas] = useState(() => {
    const viewport = new Viewport();
    return { viewport, pose: makeMutable(viewport.pose.getState()) };
  });
  useLayoutEffect(() => {
    canvas.pose.set(canvas.viewport.pose.getState());
    return canvas.viewport.pose.subscribe((pose) => canvas.pose.set(pose));
  }, [canvas]);
  return canvas;
}

/** Null until the canvas has been measured. */
export function useArea({ viewport }: Canvas, which: 'drawn' | 'rested'): Area | null {
  return useStore(viewport.areas, (areas) => areas[which]);
}
