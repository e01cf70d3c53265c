import { barOfTick, tickOfBar, ticksPerBar } from '@/src/music/time';

import { newId } from '../ids';

/** Includes its start and excludes its end. */
export interface TickRange {
  startTick: number;
  endTick: number;
}

/** What a placement and a stretch of deck B have in common. */
export interface Span {
  id: string;
  startBar: number;
  lengthBars: number;
  offsetTick: number;
}

export const lengthOf = (range: TickRange): number => range.endTick - range.startTick;

export const rangeFrom = (startTick: number, lengthTick: number): TickRange => ({
  startTick,
  endTick: startTick + lengthTick,
});

export const overlaps = (a: TickRange, b: TickRange): boolean => a.startTick < b.endTick && b.startTick < a.endTick;

export const contains = (range: TickRange, tick: number): boolean => range.startTick <= tick && tick < range.endTick;

export function common(a: TickRange, b: TickRange): TickRange {
  return { startTick: Math.max(a.startTick, b.startTick), endTick: Math.min(a.endTick, b.endTick) };
}

export function rangeOfBars(
  { startBar, lengthBars }: Pick<Span, 'startBar' | 'lengthBars'>,
  timeSig: string,
): TickRange {
  return { startTick: tickOfBar(startBar, timeSig), endTick: tickOfBar(startBar + lengthBars, timeSig) };
}

export function barsOfRange(range: TickRange, timeSig: string): Pick<Span, 'startBar' | 'lengthBars'> {
  return { startBar: barOfTick(range.startTick, timeSig), lengthBars: lengthOf(range) / ticksPerBar(timeSig) };
}

/** Where a tick falls in a loop, also before the loop's start. */
export function wrapTick(tick: number, loopTicks: number): number {
  'worklet';
  return ((tick % loopTicks) + loopTicks) % loopTicks;
}

/** Moves the span's edges, while its music stays where it is. */
export function reframed<S extends Span>(span: S, range: TickRange, timeSig: string): S {
  const offsetTick = span.offsetTick + range.startTick - tickOfBar(span.startBar, timeSig);
  return { ...span, ...barsOfRange(range, timeSig), offsetTick };
}

/** A copy with an id of its own, later by that many ticks. */
export function shiftedCopy<S extends Span>(span: S, ticks: number, timeSig: string): S {
  return { ...span, id: newId(), startBar: barOfTick(tickOfBar(span.startBar, timeSig) + ticks, timeSig) };
}

/** The parts of the spans that lie in the range. */
export function spansWithin<S extends Span>(spans: readonly S[], range: TickRange, timeSig: string): S[] {
  return spans.flatMap((span) => {
    const part = common(rangeOfBars(span, timeSig), range);
    return lengthOf(part) > 0 ? [reframed(span, part, timeSig)] : [];
  });
}

/** What is left of the span once the range is cut out. An empty range splits it. */
export function remainsOf<S extends Span>(span: S, range: TickRange, timeSig: string): S[] {
  const whole = rangeOfBars(span, timeSig);
  if (!overlaps(whole, range)) return [span];
  return [
    { startTick: whole.startTick, endTick: range.startTick },
    { startTick: range.endTick, endTick: whole.endTick },
  ]
    .filter((part) => lengthOf(part) > 0)
    .map((part, index) => ({ ...reframed(span, part, timeSig), id: index === 0 ? span.id : newId() }));
}
