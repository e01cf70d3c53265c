import { clamp } from '@/src/music/units';
import type { KnobEncoding, MidiMapping } from '@/src/project/schema/midi';

import { MAX_DATA } from './messages';

/** How many clicks an endless knob has turned: positive is clockwise. */
export function clicksOf(encoding: KnobEncoding, value: number): number {
  if (encoding === 'binaryOffset') return value - 64;
  if (value < 64) return value;
  return encoding === 'twosComplement' ? value - 128 : 64 - value;
}

/** Where a knob's message puts its parameter, 0 to 1. A `min` above `max` reverses the knob. */
export function mappedPosition({ mode, encoding, min, max }: MidiMapping, position: number, value: number): number {
  const step = (max - min) / MAX_DATA;
  const moved = mode === 'absolute' ? min + value * step : position + clicksOf(encoding, value) * step;
  return clamp(moved, Math.min(min, max), Math.max(min, max));
}
