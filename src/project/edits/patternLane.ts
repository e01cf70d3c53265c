import { barOfTick, tickOfBar } from '@/src/music/time';

import { newId } from '../ids';
import type { PatternChange, Project } from '../schema';
import { common, lengthOf, type TickRange } from './spans';

type PatternLane = Pick<Project, 'patternLane' | 'timeSig'>;

export interface SceneStretch extends TickRange {
  scene: number;
}

/** Whose master effects apply, from the song's start for ever, with neighbours always differing. */
export function sceneStretches({ patternLane, timeSig }: PatternLane): SceneStretch[] {
  const changes = patternLane
    .map(({ startBar, scene }) => ({ startTick: tickOfBar(startBar, timeSig), scene }))
    .sort((a, b) => a.startTick - b.startTick);
  return [{ startTick: 0, scene: 0 }, ...changes]
    .filter((change, index, all) => all[index + 1]?.startTick !== change.startTick)
    .filter((change, index, all) => all[index - 1]?.scene !== change.scene)
    .map((change, index, all) => ({ ...change, endTick: all[index + 1]?.startTick ?? Infinity }));
}

export function stretchesWithin(stretches: readonly SceneStretch[], range: TickRange): SceneStretch[] {
  return stretches.map((each) => ({ ...each, ...common(each, range) })).filter((each) => lengthOf(each) > 0);
}

/** The stretches, which are in order and leave no gap, replace that part of the lane. */
export function withStretches(project: Project, stretches: readonly SceneStretch[]): Project {
  const [first, last] = [stretches[0], stretches.at(-1)];
  if (!first || !last) return project;
  const before = sceneStretches(project);
  const patternLane = [
    ...stretchesWithin(before, { startTick: 0, endTick: first.startTick }),
    ...stretches,
    ...stretchesWithin(before, { startTick: last.endTick, endTick: Infinity }),
  ]
    .filter(({ scene }, index, all) => scene !== (all[index - 1]?.scene ?? 0))
    .map(({ startTick, scene }): PatternChange => ({
      id: newId(),
      startBar: barOfTick(startTick, project.timeSig),
      scene,
    }));
  return { ...project, patternLane };
}
