import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CanvasTouches } from './canvasTouches';
import type { Viewport } from './viewport';

/** Phones and tablets report every pointer as a finger. */
export function useMouse(_pane: RefObject<View | null>, _viewport: Viewport, _touches: CanvasTouches): void {}
