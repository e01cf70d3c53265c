import type { haptics as phoneHaptics } from './haptics';

// A browser can only buzz, which is too coarse for a tick.
const none = () => {};

export const haptics: typeof phoneHaptics = { select: none, detent: none, hold: none, success: none };
