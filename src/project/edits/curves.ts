import type { AutomationPoint } from '../schema';
import type { TickRange } from './spans';

/** Points in tick order, at least one. Linear between them, and level beyond the ends. */
export type Curve = readonly AutomationPoint[];

/** How many points lie before the tick. */
export function countBefore(curve: Curve, tick: number): number {
  let [low, high] = [0, curve.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (curve[middle]!.tick < tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

function valueBetween(curve: Curve, nextIndex: number, tick: number): number {
  const [from, to] = [curve[nextIndex - 1], curve[nextIndex]];
  if (!from || !to) return (from ?? to)?.value ?? 0;
  if (tick === to.tick) return to.value;
  return from.value + ((to.value - from.value) * (tick - from.tick)) / (to.tick - from.tick);
}

/** At a step, the value after it. */
export function curveAt(curve: Curve, tick: number): number {
  return valueBetween(curve, countBefore(curve, Math.floor(tick) + 1), tick);
}

/** At a step, the value before it. */
export function curveBefore(curve: Curve, tick: number): number {
  return valueBetween(curve, countBefore(curve, tick), tick);
}

export const levelCurve = (value: number): Curve => [{ tick: 0, value }];

export function shiftedCurve(curve: Curve, ticks: number): Curve {
  return curve.map(({ tick, value }) => ({ tick: tick + ticks, value }));
}

/** The same shape over the range, with a point on each edge. */
export function curveWithin(curve: Curve, { startTick, endTick }: TickRange): AutomationPoint[] {
  return [
    { tick: startTick, value: curveAt(curve, startTick) },
    ...curve.slice(countBefore(curve, startTick + 1), countBefore(curve, endTick)),
    { tick: endTick, value: curveBefore(curve, endTick) },
  ];
}

/** Follows `inner` over the range, and is unchanged at every tick outside it. */
export function splicedCurve(curve: Curve, range: TickRange, inner: Curve): AutomationPoint[] {
  const { startTick, endTick } = range;
  const points = curve.slice(0, countBefore(curve, startTick));
  const after = curve.slice(countBefore(curve, endTick + 1));
  const added = [
    ...(startTick > 0 ? [{ tick: startTick, value: curveBefore(curve, startTick) }] : []),
    ...curveWithin(inner, range),
    { tick: endTick, value: curveAt(curve, endTick) },
  ];
  added.forEach((point, index) => {
    const [previous, next] = [points.at(-1), added[index + 1] ?? after[0]];
    const repeats = previous?.value === point.value && previous.tick === point.tick;
    const liesOnLevel = previous?.value === point.value && (next ?? point).value === point.value;
    if (!repeats && !liesOnLevel) points.push(point);
  });
  return points.concat(after);
}

/** Drops points while the curve stays within the tolerance of every one. Steps are kept. One pass. */
export function thinnedCurve(curve: Curve, tolerance: number): AutomationPoint[] {
  const kept = curve.slice(0, 1);
  // The slopes from the last kept point that pass close enough to all the points skipped since.
  let [lowest, highest] = [-Infinity, Infinity];
  for (let index = 1; index < curve.length; index++) {
    const [anchor, point, next] = [kept.at(-1)!, curve[index]!, curve[index + 1]];
    if (next && point.tick > anchor.tick && next.tick > point.tick) {
      lowest = Math.max(lowest, (point.value - tolerance - anchor.value) / (point.tick - anchor.tick));
      highest = Math.min(highest, (point.value + tolerance - anchor.value) / (point.tick - anchor.tick));
      const slope = (next.value - anchor.value) / (next.tick - anchor.tick);
      if (slope >= lowest && slope <= highest) continue;
    }
    kept.push(point);
    [lowest, highest] = [-Infinity, Infinity];
  }
  return kept;
}
