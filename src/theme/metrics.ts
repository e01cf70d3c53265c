/** The side of the smallest touch target, in points. */
export const TOUCH_TARGET = 44;
/** From this window width on, the project list stands beside the editor. */
export const WIDE_WINDOW = 768;
/** Below this window height (a phone on its side), bars share rows. */
export const SHORT_WINDOW = 500;
export const SIDEBAR_WIDTH = 340;
export const LONG_PRESS_MS = 400;
export const MOTION_MS = 200;
export const FLOATING_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.22)';
export const THUMB_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.35)';
