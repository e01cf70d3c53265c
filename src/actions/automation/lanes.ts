import { confinedPoint, curveOf, laneOf, withLane, withoutLane, withPointAdded } from '@/src/project/edits/automation';
import type { AutomationPoint } from '@/src/project/schema';

import type { App } from '../app';
import { editSong } from '../song/editSong';
import { selectInSong } from '../song/songEditor';

const pointsOf = (app: App, target: string) => laneOf(app.document.project, target)?.points ?? [];

function setPoints(app: App, label: string, target: string, points: AutomationPoint[]): void {
  editSong(app, label, (project) => withLane(project, target, { points }));
}

/** It has no points at first, so the control works as before until one is added. */
export function addLane(app: App, target: string): void {
  if (!laneOf(app.document.project, target)) setPoints(app, 'Add automation lane', target, []);
}

export function deleteLane(app: App, target: string): void {
  editSong(app, 'Delete automation lane', (project) => withoutLane(project, target));
  selectInSong(app);
}

export function clearLane(app: App, target: string): void {
  setPoints(app, 'Clear automation', target, []);
  selectInSong(app);
}

export function setPlaysInGrid(app: App, target: string, playsInGrid: boolean): void {
  editSong(app, 'Automation in the grid', (project) => withLane(project, target, { playsInGrid }));
}

/** On an empty lane the curve starts from the stored value, which is the line that the lane was showing. */
export function addPoint(app: App, target: string, point: AutomationPoint): void {
  const isFirst = point.tick === 0 && pointsOf(app, target).length === 0;
  const points = isFirst ? [point] : withPointAdded(curveOf(app.document.project, target), point);
  setPoints(app, 'Add point', target, points);
  selectInSong(app, { point: { target, index: points.indexOf(point) } });
}

export function movePoint(app: App, target: string, index: number, to: AutomationPoint): void {
  const points = pointsOf(app, target);
  const moved = points.map((point, at) => (at === index ? confinedPoint(points, index, to) : point));
  setPoints(app, 'Move point', target, moved);
}

export function deletePoint(app: App, target: string, index: number): void {
  const others = pointsOf(app, target).filter((_, at) => at !== index);
  setPoints(app, 'Delete point', target, others);
  selectInSong(app);
}
