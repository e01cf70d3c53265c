import { laneApplies, laneOf } from '@/src/project/edits/automation';
import { curveAt } from '@/src/project/edits/curves';

import type { App } from '../app';

/** Where automation holds the control at the playhead, 0 to 1. Undefined while no lane plays for it. */
export function automatedPosition(app: App, target: string): number | undefined {
  const { launch, positionTick } = app.engine.status();
  const lane = launch.playing && app.document.isOpen ? laneOf(app.document.project, target) : undefined;
  return lane && laneApplies(lane, launch.song) ? curveAt(lane.points, positionTick) : undefined;
}
