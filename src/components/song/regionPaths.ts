import { countBefore, type Curve } from '@/src/project/edits/curves';
import { pitchSpan } from '@/src/project/edits/notes';
import { common, type TickRange } from '@/src/project/edits/spans';
import type { Note } from '@/src/project/schema';

import type { Stretch } from '../canvas/axis';
import { box, dot, extentOf, pointOf, polyline, ticksOf } from '../canvas/paths';
import { depthOfValue } from './songRows';

export const HEADER_HEIGHT = 18;
export const REGION_INSET = 2;
const RADIUS = 5;
const NARROWEST_PASS = 10;
const NOTE_HEIGHT = 2;
const NOTE_RISE = 3;

/** All that drawing needs to know of a clip, a scene's stretch or a stretch of deck B. */
export interface Block extends TickRange {
  key: string;
  name: string;
  color: string;
  offsetTick: number;
  loopTicks: number;
  notes?: readonly Note[];
}

export type BlockPaths = Record<'bodies' | 'headers' | 'notes' | 'repeats', string>;

type Mark = [tick: number, y: number, width: number];

const knownMarks = new WeakMap<readonly Note[], { shape: string; marks: Mark[] }>();

/** One pass of a clip in miniature. Notes that share a couple of points are drawn once. */
function marksOf(notes: readonly Note[], loopTicks: number, scale: number, height: number): Mark[] {
  const shape = `${loopTicks} ${scale} ${height}`;
  const known = knownMarks.get(notes);
  if (known?.shape === shape) return known.marks;
  const heard = notes.filter((note) => note.startTick < loopTicks);
  const [lowest, highest] = pitchSpan(heard);
  const rise = Math.min(NOTE_RISE, height / Math.max(1, highest - lowest));
  const floor = (height + (highest - lowest) * rise) / 2;
  const marks = new Map<number, Mark>();
  for (const { startTick, lengthTick, pitch } of heard) {
    const y = floor - (pitch - lowest) * rise;
    const place = Math.round((startTick * scale) / 2) * 128 + Math.round(y / 3);
    marks.set(place, [startTick, y, Math.max(1.2, lengthTick * scale - 0.8)]);
  }
  knownMarks.set(notes, { shape, marks: [...marks.values()] });
  return [...marks.values()];
}

function addPasses(paths: BlockPaths, block: Block, time: Stretch, height: number): void {
  const { loopTicks, notes = [] } = block;
  if (loopTicks * time.scale < NARROWEST_PASS) return;
  const top = REGION_INSET + HEADER_HEIGHT + 3;
  const marks = marksOf(notes, loopTicks, time.scale, height - top - REGION_INSET - 3 - NOTE_HEIGHT);
  const shown = common(block, ticksOf(time));
  const origin = block.startTick - block.offsetTick;
  const right = pointOf(time, block.endTick) - 2;
  const firstPass = origin + Math.floor((shown.startTick - origin) / loopTicks) * loopTicks;
  for (let pass = firstPass; pass < shown.endTick; pass += loopTicks) {
    const layer = pass > block.startTick ? 'repeats' : 'notes';
    if (layer === 'repeats') paths.repeats += box(pointOf(time, pass) - 1, REGION_INSET, 1, height - 2 * REGION_INSET);
    for (const [tick, y, width] of marks) {
      const x = pointOf(time, pass + tick) + 1;
      const isShown = pass + tick >= block.startTick && pass + tick < shown.endTick && x + width > 0 && x < right;
      if (isShown) paths[layer] += box(x, top + y, Math.min(width, right - x), NOTE_HEIGHT);
    }
  }
}

/** Four paths for each colour, however many blocks there are. */
export function blockPaths(blocks: readonly Block[], time: Stretch, height: number): Map<string, BlockPaths> {
  const byColor = new Map<string, BlockPaths>();
  for (const block of blocks) {
    const paths = byColor.get(block.color) ?? { bodies: '', headers: '', notes: '', repeats: '' };
    byColor.set(block.color, paths);
    const [left, whole] = extentOf(time, block);
    const width = Math.max(1, whole - Math.min(1.5, whole / 4));
    paths.bodies += box(left, REGION_INSET, width, height - 2 * REGION_INSET, RADIUS);
    if (!block.notes) continue;
    paths.headers += box(left, REGION_INSET, width, HEADER_HEIGHT, RADIUS);
    paths.headers += box(left, REGION_INSET + RADIUS, width, HEADER_HEIGHT - RADIUS);
    addPasses(paths, block, time, height);
  }
  return byColor;
}

const POINT_RADIUS = 3.5;

/** The line, the ground under it, and a dot for each point that has room for one. */
export function curvePaths(curve: Curve, time: Stretch, height: number): Record<'line' | 'ground' | 'dots', string> {
  const { startTick, endTick } = ticksOf(time);
  const near = curve.slice(Math.max(0, countBefore(curve, startTick) - 1), countBefore(curve, endTick) + 1);
  const all = near.map(({ tick, value }) => [pointOf(time, tick), depthOfValue(value) * height] as const);
  const places = all.filter(([x], index) =>
    [-1, 1].some((side) => Math.round(all[index + side]?.[0] ?? NaN) !== Math.round(x)),
  );
  const [first, last] = [places[0], places.at(-1)];
  if (!first || !last) return { line: '', ground: '', dots: '' };
  const [left, right] = [Math.min(0, first[0]), Math.max(time.to - time.from, last[0])];
  const line = polyline([[left, first[1]], ...places, [right, last[1]]]);
  let [dots, dotted] = ['', [-Infinity, 0] as readonly [number, number]];
  for (const place of places) {
    if (Math.hypot(place[0] - dotted[0], place[1] - dotted[1]) < 3 * POINT_RADIUS) continue;
    dots += dot(place[0], place[1], POINT_RADIUS);
    dotted = place;
  }
  return { line, ground: `${line}V${height}H${left}z`, dots };
}
