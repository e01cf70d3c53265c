import { curveOfMoves, glides, laneApplies, laneOf, storedPosition } from '@/src/project/edits/automation';
import { curveWithin, shiftedCurve, splicedCurve, type Curve } from '@/src/project/edits/curves';
import { stretchesWithin } from '@/src/project/edits/patternLane';
import type { Passage } from '@/src/project/edits/range';
import { newDeckSpan, newPlacement } from '@/src/project/edits/song';
import { common, lengthOf, rangeFrom, type TickRange } from '@/src/project/edits/spans';
import type { Project } from '@/src/project/schema';
import { CROSSFADER_TARGET } from '@/src/project/targets';

import type { PerformanceLog } from './performanceLog';

/** Each run that was heard in the range, with that part of it and how far into the run the part begins. */
function partsWithin<R extends TickRange>(runs: readonly R[], range: TickRange) {
  return runs.flatMap((run) => {
    const part = common(run, range);
    return lengthOf(part) > 0 ? [{ run, part, lateTicks: part.startTick - run.startTick }] : [];
  });
}

/** What was heard, in the engine's own order: a touch, or else a lane that was playing, or else the stored value. */
function performedCurve(log: PerformanceLog, project: Project, target: string, range: TickRange): Curve {
  const touches = log.touches.get(target) ?? [];
  const first = storedPosition(log.projectAtStart, target) ?? storedPosition(project, target) ?? 0;
  const rests = touches.flatMap(({ endTick, rest }) => (rest === undefined ? [] : [{ tick: endTick, value: rest }]));
  let curve = curveOfMoves([{ tick: 0, value: first }, ...rests], false);

  const lane = laneOf(project, target);
  for (const { run, part, lateTicks } of partsWithin(log.passes, range)) {
    if (!lane || !laneApplies(lane, run.song)) continue;
    const inSong = rangeFrom(run.positionTick + lateTicks, lengthOf(part));
    curve = splicedCurve(
      curve,
      part,
      shiftedCurve(curveWithin(lane.points, inSong), part.startTick - inSong.startTick),
    );
  }
  for (const { run, part } of partsWithin(touches, range)) {
    curve = splicedCurve(curve, part, curveOfMoves(run.moves, glides(project, target)));
  }
  return curveWithin(curve, range);
}

/** That range of the performance's clock, ready to paste into the song. */
export function performedPassage(log: PerformanceLog, project: Project, range: TickRange): Passage {
  const { timeSig } = project;
  const played = partsWithin(log.tracks.flat(), range);
  const deckB = partsWithin(log.deckB, range).map(({ run, part, lateTicks }) => ({
    ...newDeckSpan(run.scene, part, timeSig),
    offsetTick: run.offsetTick + lateTicks,
  }));
  const targets = new Set([
    ...project.automation.filter((lane) => lane.points.length > 0).map((lane) => lane.target),
    ...log.touches.keys(),
    // Even if it never moved, or the blend would follow wherever the crossfader is left later.
    ...(deckB.length > 0 ? [CROSSFADER_TARGET] : []),
  ]);
  return {
    range,
    timeSig,
    placements: played.map(({ run, part, lateTicks }) => ({
      ...newPlacement(run.clip, part, timeSig),
      offsetTick: run.offsetTick + lateTicks,
      endsNotes: run.endsNotes,
    })),
    clips: [...new Map(played.map(({ run }) => [run.clip.id, run.clip])).values()],
    scenes: stretchesWithin(log.scenes, range),
    deckB,
    curves: new Map([...targets].map((target) => [target, performedCurve(log, project, target, range)])),
  };
}
