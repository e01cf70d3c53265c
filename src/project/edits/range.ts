import type { Clip, DeckSpan, Placement, Project } from '../schema';
import { curveOf, withCurve } from './automation';
import { curveBefore, curveAt, curveWithin, shiftedCurve, type Curve } from './curves';
import { sceneStretches, stretchesWithin, withStretches, type SceneStretch } from './patternLane';
import { songEndTick, withArrangement, withClipsRestored } from './song';
import {
  barsOfRange,
  lengthOf,
  rangeFrom,
  rangeOfBars,
  remainsOf,
  shiftedCopy,
  spansWithin,
  type Span,
  type TickRange,
} from './spans';

/** All that a song does over a range of time, at the ticks where it was taken. */
export interface Passage {
  range: TickRange;
  timeSig: string;
  placements: Placement[];
  /** What the placements play, in case it is deleted before the passage is pasted. */
  clips: Clip[];
  scenes: SceneStretch[];
  deckB: DeckSpan[];
  /** By parameter target. */
  curves: ReadonlyMap<string, Curve>;
}

function automatedTargets(project: Project): string[] {
  return project.automation.filter((lane) => lane.points.length > 0).map((lane) => lane.target);
}

export function passageOf(project: Project, range: TickRange): Passage {
  const { timeSig } = project;
  const placements = spansWithin(project.arrangement, range, timeSig);
  const used = new Set(placements.map((placement) => placement.clipId));
  return {
    range,
    timeSig,
    placements,
    clips: project.clips.filter((clip) => used.has(clip.id)),
    scenes: stretchesWithin(sceneStretches(project), range),
    deckB: spansWithin(project.deckBLane, range, timeSig),
    curves: new Map(automatedTargets(project).map((target) => [target, curveWithin(curveOf(project, target), range)])),
  };
}

/** Overwrites as long a range from that tick, and changes nothing outside it. */
export function withPassage(project: Project, passage: Passage, startTick: number): Project {
  const { timeSig } = project;
  const range = rangeFrom(startTick, lengthOf(passage.range));
  const shift = startTick - passage.range.startTick;
  const inThisMetre = <S extends Span>(span: S) => ({
    ...span,
    ...barsOfRange(rangeOfBars(span, passage.timeSig), timeSig),
  });
  const overwritten = <S extends Span>(spans: S[], incoming: S[]) => [
    ...spans.flatMap((span) => remainsOf(span, range, timeSig)),
    ...incoming.map((span) => shiftedCopy(inThisMetre(span), shift, timeSig)),
  ];

  let next = withClipsRestored(project, passage.clips);
  next = withArrangement(next, overwritten(project.arrangement, passage.placements));
  next = { ...next, deckBLane: overwritten(project.deckBLane, passage.deckB) };
  next = withStretches(
    next,
    passage.scenes.map((each) => ({ scene: each.scene, ...rangeFrom(each.startTick + shift, lengthOf(each)) })),
  );
  for (const [target, curve] of passage.curves) next = withCurve(next, target, range, shiftedCurve(curve, shift));
  return next;
}

/** Silence, through which the master effects hold and automation runs straight from one edge to the other. */
function emptyPassage(project: Project, range: TickRange): Passage {
  const { scenes, curves, ...passage } = passageOf(project, range);
  const across = (curve: Curve) => [
    { tick: range.startTick, value: curveBefore(curve, range.startTick) },
    { tick: range.endTick, value: curveAt(curve, range.endTick) },
  ];
  return {
    ...passage,
    placements: [],
    clips: [],
    deckB: [],
    scenes: scenes.slice(0, 1).map(({ scene }) => ({ scene, ...range })),
    curves: new Map([...curves.keys()].map((target) => [target, across(curveOf(project, target))])),
  };
}

export function withRangeCleared(project: Project, range: TickRange): Project {
  return withPassage(project, emptyPassage(project, range), range.startTick);
}

/** Takes the range out, and moves everything after it earlier. */
export function withRangeRemoved(project: Project, range: TickRange): Project {
  const lastPoints = project.automation.map((lane) => lane.points.at(-1)?.tick ?? 0);
  const lastChange = sceneStretches(project).at(-1)?.startTick ?? 0;
  const lastTick = Math.max(range.endTick, songEndTick(project), lastChange, ...lastPoints);
  // The silence after the last event comes along, and overwrites the old ending.
  const rest = passageOf(project, { startTick: range.endTick, endTick: lastTick + lengthOf(range) + 1 });
  return withPassage(project, rest, range.startTick);
}
