import { ticksPerBar, ticksPerBeat } from '@/src/music/time';
import type { TickRange } from '@/src/project/edits/spans';

import { cellsIn, type Stretch } from './axis';

const tenths = (number: number) => Math.round(number * 10) / 10;

/** Where a tick or a row lies on a sheet that covers the stretch. */
export const pointOf = (stretch: Stretch, unit: number): number => unit * stretch.scale - stretch.from;

export const ticksOf = ({ from, to, scale }: Stretch): TickRange => ({ startTick: from / scale, endTick: to / scale });

/** A range's left edge and width on the sheet, cut off just outside it so that long ranges stay cheap. */
export function extentOf(time: Stretch, { startTick, endTick }: TickRange): [left: number, width: number] {
  const left = Math.max(-16, pointOf(time, startTick));
  return [left, Math.min(time.to - time.from + 16, pointOf(time, endTick)) - left];
}

/** A rectangle, with round corners where it is large enough to show them. */
export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const r = width < 2 * radius + 2 || height < 2 * radius ? 0 : radius;
  const [across, down] = [tenths(width - 2 * r), tenths(height - 2 * r)];
  if (r === 0) return `M${tenths(x)} ${tenths(y)}h${across}v${down}h${-across}z`;
  const top = `M${tenths(x + r)} ${tenths(y)}h${across}q${r} 0 ${r} ${r}`;
  return `${top}v${down}q0 ${r} ${-r} ${r}h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`;
}

export const dot = (x: number, y: number, radius: number): string =>
  `M${tenths(x - radius)} ${tenths(y)}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0`;

export const polyline = (points: readonly (readonly [x: number, y: number])[]): string =>
  points.map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${tenths(x)} ${tenths(y)}`).join('');

const CLOSEST_LINES = 7;

/** An upright line every so many ticks, or none where they would crowd. */
export function timeLines(time: Stretch, everyTicks: number, top: number, height: number): string {
  if (everyTicks * time.scale < CLOSEST_LINES) return '';
  return cellsIn(time, everyTicks)
    .map((index) => box(Math.round(pointOf(time, index * everyTicks)), top, 1, height))
    .join('');
}

/** The fewest bars, 1, 2, 4 and so on, that are at least that many points wide. In ticks. */
export function barStride(scale: number, timeSig: string, points: number): number {
  const bar = ticksPerBar(timeSig);
  return bar * 2 ** Math.max(0, Math.ceil(Math.log2(points / (bar * scale))));
}

/** Such as “5” on a bar line, “5.3” on a beat, and “5.3.2” within it. */
export function placeName(tick: number, timeSig: string): string {
  const [bar, beat] = [ticksPerBar(timeSig), ticksPerBeat(timeSig)];
  const parts = [tick / bar, (tick % bar) / beat, (tick % beat) / ticksPerBeat('1/16')].map(
    (part) => Math.floor(part) + 1,
  );
  return parts.slice(0, tick % bar === 0 ? 1 : tick % beat === 0 ? 2 : 3).join('.');
}

/** Such as “bar 5” or “bars 1 to 4”: every bar that the range touches. */
export function barsName({ startTick, endTick }: TickRange, timeSig: string): string {
  const [first, last] = [Math.floor(startTick / ticksPerBar(timeSig)) + 1, Math.ceil(endTick / ticksPerBar(timeSig))];
  return first === last ? `bar ${first}` : `bars ${first} to ${last}`;
}
