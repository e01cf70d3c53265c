import type { Size } from '@/src/hooks/useSize';
import { TICKS_PER_SIXTEENTH } from '@/src/music/time';
import { clamp } from '@/src/music/units';
import { pitchSpan } from '@/src/project/edits/notes';
import type { Note } from '@/src/project/schema';
import { TOUCH_TARGET } from '@/src/theme/metrics';

import type { ViewportPlan } from '../canvas/viewport';
import { rowOf, type NoteLayout } from './noteLayout';

/** Points for each sixteenth. */
const NARROWEST_AT_FIRST = 15;
const WIDEST = 160;
const KEY_HEIGHT = { least: 12, first: 28, most: 56 };
const PAD_HEIGHT = { least: 28, most: 72 };
/** Where an empty roll opens: low for a bass, around middle C for the rest. */
const EMPTY_ROLL_PITCH = { bass: 41, other: 64 };

/** As many whole bars as fit, 1, 2, 4 and so on, while a sixteenth is still wide enough to tap. */
export function firstTimeScale(width: number, barTicks: number, clipTicks: number): number {
  const narrowest = NARROWEST_AT_FIRST / TICKS_PER_SIXTEENTH;
  const bars = 2 ** Math.floor(Math.log2(width / narrowest / barTicks));
  return width / Math.min(clipTicks, bars * barTicks);
}

export function middlePitch(notes: readonly Note[], trackName: string): number {
  if (notes.length === 0) return EMPTY_ROLL_PITCH[/bass|sub/i.test(trackName) ? 'bass' : 'other'];
  const [lowest, highest] = pitchSpan(notes);
  // Of a range too wide to show, the part where the clip begins.
  return highest - lowest > 18
    ? notes.reduce((a, b) => (b.startTick < a.startTick ? b : a)).pitch + 4
    : (lowest + highest) / 2;
}

export function notePlan(layout: NoteLayout, barTicks: number, pitch: number, { width, height }: Size): ViewportPlan {
  const { isSteps, clipTicks, rowCount } = layout;
  const fitted = width / clipTicks;
  const { least, most } = isSteps ? PAD_HEIGHT : KEY_HEIGHT;
  return {
    time: { length: clipTicks, minScale: fitted, maxScale: Math.max(fitted, WIDEST / TICKS_PER_SIXTEENTH) },
    rows: { length: rowCount, minScale: clamp(height / rowCount, least, most), maxScale: most },
    frame({ time, rows }) {
      time.place(0, 0, firstTimeScale(width, barTicks, clipTicks));
      if (isSteps) rows.place(0, 0, TOUCH_TARGET);
      else rows.place(rowOf(layout, pitch) + 0.5, height / 2, KEY_HEIGHT.first);
    },
  };
}
