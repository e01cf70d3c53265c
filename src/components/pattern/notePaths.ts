import { TICKS_PER_QUARTER, ticksPerBeat } from '@/src/music/time';
import { HIGHEST_VELOCITY } from '@/src/project/edits/notes';
import { rangeFrom, type TickRange } from '@/src/project/edits/spans';
import type { Note } from '@/src/project/schema';

import { cellsIn, type Stretch } from '../canvas/axis';
import { box, dot, extentOf, pointOf, ticksOf } from '../canvas/paths';
import type { Area } from '../canvas/viewport';
import { drawnTicks, notesTouching, pitchAt, rowOf, stepCount, type NoteLayout } from './noteLayout';

/** Soft notes are paler. There is one path for each of these opacities. */
export const VELOCITY_SHADES = [0.35, 0.55, 0.78, 1];

const NARROWEST_CELL = 8;
const GRIP_ROOM = 14;
const BLACK_KEYS = [1, 3, 6, 8, 10];

export const isBlackKey = (pitch: number): boolean => BLACK_KEYS.includes(pitch % 12);

export function notesInArea(layout: NoteLayout, notes: readonly Note[], { time, rows }: Area): Note[] {
  return notesTouching(layout, notes, { ...ticksOf(time), top: rows.from / rows.scale, bottom: rows.to / rows.scale });
}

type Frame = [x: number, y: number, width: number, height: number, radius: number];

function frameOf(layout: NoteLayout, { time, rows }: Area, row: number, range: TickRange): Frame {
  const [left, width] = extentOf(time, { ...range, endTick: Math.min(range.endTick, layout.clipTicks) });
  const [gapX, gapY] = layout.isSteps ? [Math.min(1.5, width / 8), 3] : [Math.min(1, width / 8), 1];
  const radius = layout.isSteps ? 4 : 3;
  return [left + gapX, pointOf(rows, row) + gapY, Math.max(1.5, width - 2 * gapX), rows.scale - 2 * gapY, radius];
}

function noteFrame(layout: NoteLayout, area: Area, note: Note): Frame {
  return frameOf(layout, area, rowOf(layout, note.pitch), rangeFrom(note.startTick, drawnTicks(layout, note)));
}

/** A path for each shade. Notes that would cover the same points are drawn once, so dense clips stay cheap. */
export function shadedNotes(layout: NoteLayout, notes: readonly Note[], area: Area): string[] {
  const paths = VELOCITY_SHADES.map(() => '');
  const widest = new Map<number, number>();
  for (const note of notesInArea(layout, notes, area)) {
    const frame = noteFrame(layout, area, note);
    const place = Math.round(frame[0] / 2) * layout.rowCount + rowOf(layout, note.pitch);
    if ((widest.get(place) ?? 0) >= frame[2]) continue;
    widest.set(place, frame[2]);
    paths[Math.floor((note.velocity * paths.length) / (HIGHEST_VELOCITY + 1))] += box(...frame);
  }
  return paths;
}

/** The mark at the end of a selected note, by which it is resized. */
export function resizeGrips(layout: NoteLayout, notes: readonly Note[], area: Area): string {
  if (layout.isSteps) return '';
  return notesInArea(layout, notes, area)
    .map((note) => noteFrame(layout, area, note))
    .map(([x, y, width, height]) => (width < GRIP_ROOM ? '' : box(x + width - 6, y + height / 4, 2, height / 2)))
    .join('');
}

/** The empty steps of even beats and of odd ones. Where steps would be too narrow, a cell spans several. */
export function stepCells(layout: NoteLayout, area: Area, timeSig: string): [even: string, odd: string] {
  const steps = 2 ** Math.max(0, Math.ceil(Math.log2(NARROWEST_CELL / (layout.stepTicks * area.time.scale))));
  const cellTicks = steps * layout.stepTicks;
  const groupTicks = Math.max(ticksPerBeat(timeSig), TICKS_PER_QUARTER);
  const paths: [string, string] = ['', ''];
  for (const cell of cellsIn(area.time, cellTicks, Math.ceil(stepCount(layout) / steps))) {
    const range = rangeFrom(cell * cellTicks, cellTicks);
    for (const row of cellsIn(area.rows, 1, layout.rowCount)) {
      paths[Math.floor(range.startTick / groupTicks) % 2 === 0 ? 0 : 1] += box(...frameOf(layout, area, row, range));
    }
  }
  return paths;
}

/** Bands behind the black keys, and lines where two white keys meet. */
export function keyRows(layout: NoteLayout, { time, rows }: Area): { bands: string; seams: string } {
  const width = time.to - time.from;
  const shown = cellsIn(rows, 1, layout.rowCount).map((row) => ({
    pitch: pitchAt(layout, row),
    y: pointOf(rows, row),
  }));
  return {
    bands: shown.map(({ pitch, y }) => (isBlackKey(pitch) ? box(0, y, width, rows.scale) : '')).join(''),
    seams: shown
      .map(({ pitch, y }) => ([0, 5].includes(pitch % 12) ? box(0, y + rows.scale - 1, width, 1) : ''))
      .join(''),
  };
}

export const VELOCITY_LANE_HEIGHT = 88;
export const STEM_INSET = 6;
const STEM_HEAD = 4;
const STEM_TRAVEL = VELOCITY_LANE_HEIGHT - 2 * STEM_HEAD - 2;

export const velocityAtHeight = (y: number): number => ((VELOCITY_LANE_HEIGHT - y) / STEM_TRAVEL) * HIGHEST_VELOCITY;

export function velocityStems(notes: readonly Note[], time: Stretch): string {
  const { startTick, endTick } = ticksOf(time);
  const stems = new Map<number, number>();
  for (const note of notes) {
    if (note.startTick < startTick || note.startTick > endTick) continue;
    const x = Math.round(pointOf(time, note.startTick) / 2) * 2 + STEM_INSET;
    stems.set(x, Math.max(stems.get(x) ?? 0, (note.velocity / HIGHEST_VELOCITY) * STEM_TRAVEL));
  }
  return [...stems]
    .map(
      ([x, height]) =>
        box(x - 1, VELOCITY_LANE_HEIGHT - height, 2, height) + dot(x, VELOCITY_LANE_HEIGHT - height, STEM_HEAD),
    )
    .join('');
}
