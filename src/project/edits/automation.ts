import { positionOf } from '@/src/devices/params';
import { clamp } from '@/src/music/units';

import { newId } from '../ids';
import type { AutomationLane, AutomationPoint, Project } from '../schema';
import { resolveTarget } from '../targets';
import { countBefore, levelCurve, splicedCurve, thinnedCurve, type Curve } from './curves';
import type { TickRange } from './spans';

/** Of a control's travel: a quarter of a semitone on a filter's cutoff, a tenth of a decibel on a fader. */
const INAUDIBLE = 0.002;

/** Moves closer than this are one sweep. After a longer pause, the control had been standing still. */
const SWEEP_GAP_TICKS = 120;

const TAP_TICKS = 20;

export function laneOf(project: Project, target: string): AutomationLane | undefined {
  return project.automation.find((lane) => lane.target === target);
}

export function laneApplies(lane: AutomationLane, inSong: boolean): boolean {
  return lane.points.length > 0 && (inSong || lane.playsInGrid);
}

/** The stored value as a control position. Undefined if the parameter is gone, or cannot be automated. */
export function storedPosition(project: Project, target: string): number | undefined {
  const param = resolveTarget(project, target);
  return param && !param.spec.fixed ? positionOf(param.spec, param.value) : undefined;
}

/** What the parameter does in the song: its lane, or else its stored value throughout. */
export function curveOf(project: Project, target: string): Curve {
  const points = laneOf(project, target)?.points;
  return points?.length ? points : levelCurve(storedPosition(project, target) ?? 0);
}

/** Changes the target's lane, or makes it. Does nothing for a parameter that is gone. */
export function withLane(
  project: Project,
  target: string,
  fields: Partial<Pick<AutomationLane, 'points' | 'playsInGrid'>>,
): Project {
  const { automation } = project;
  const lane = laneOf(project, target);
  if (lane)
    return { ...project, automation: automation.map((each) => (each === lane ? { ...lane, ...fields } : each)) };
  if (storedPosition(project, target) === undefined) return project;
  const trackId = resolveTarget(project, target)?.owner.trackId;
  const made = { id: newId(), ...(trackId && { trackId }), target, playsInGrid: false, points: [], ...fields };
  return { ...project, automation: [...automation, made] };
}

export function withoutLane(project: Project, target: string): Project {
  return { ...project, automation: project.automation.filter((lane) => lane.target !== target) };
}

/** The parameter follows the curve over the range, and does as before everywhere else. */
export function withCurve(project: Project, target: string, range: TickRange, curve: Curve): Project {
  return withLane(project, target, { points: splicedCurve(curveOf(project, target), range, curve) });
}

/** Switches and choices jump from one position to the next. */
export function glides(project: Project, target: string): boolean {
  return resolveTarget(project, target)?.spec.kind === 'number';
}

/** A control's successive positions as a thinned curve. */
export function curveOfMoves(moves: Curve, sweeps: boolean): Curve {
  const lastOfEachTick = moves.filter((move, index) => moves[index + 1]?.tick !== move.tick);
  const points = lastOfEachTick.flatMap((move, index) => {
    const previous = lastOfEachTick[index - 1];
    const stoodStill = previous && (!sweeps || move.tick - previous.tick > SWEEP_GAP_TICKS);
    return stoodStill && previous.value !== move.value ? [{ tick: move.tick, value: previous.value }, move] : [move];
  });
  return thinnedCurve(points, INAUDIBLE);
}

export interface RecordedTouch {
  target: string;
  moves: Curve;
  endTick: number;
  inGrid: boolean;
}

/**
 * Replaces the touched range only. A tap on a switch, a choice or a typed value touches no range at all, so its value
 * holds until the lane's next point.
 */
export function withTouchRecorded(project: Project, { target, moves, endTick, inGrid }: RecordedTouch): Project {
  const [first, last] = [moves[0], moves.at(-1)];
  if (!first || !last || storedPosition(project, target) === undefined) return project;
  const before = curveOf(project, target);
  const startTick = first.tick;
  const isTap = endTick - startTick < TAP_TICKS;
  const nextPoint = before[countBefore(before, startTick + TAP_TICKS)];
  const range = { startTick, endTick: isTap ? (nextPoint?.tick ?? startTick + TAP_TICKS) : endTick };
  const spliced = splicedCurve(
    before,
    range,
    isTap ? levelCurve(last.value) : curveOfMoves(moves, glides(project, target)),
  );
  const points = isTap && !nextPoint ? spliced.filter((point) => point.tick <= startTick) : spliced;
  return withLane(project, target, { points, ...(inGrid && { playsInGrid: true }) });
}

export function withPointAdded(points: Curve, point: AutomationPoint): AutomationPoint[] {
  const index = countBefore(points, point.tick + 1);
  return [...points.slice(0, index), point, ...points.slice(index)];
}

/** Where a dragged point may go: never past its neighbours. */
export function confinedPoint(points: Curve, index: number, { tick, value }: AutomationPoint): AutomationPoint {
  return {
    tick: clamp(tick, points[index - 1]?.tick ?? 0, points[index + 1]?.tick ?? Infinity),
    value: clamp(value, 0, 1),
  };
}
