import { ticksOfBars } from '@/src/music/time';
import { newClip } from '@/src/project/create';
import { sceneStretches, withStretches } from '@/src/project/edits/patternLane';
import {
  copyAt,
  isPlacement,
  newDeckSpan,
  newPlacement,
  sceneBars,
  withClipsRestored,
  withoutRegion,
  withRegion,
  withRegionSplit,
  withSceneAppended,
  withUniqueClip,
  type Region,
} from '@/src/project/edits/song';
import { contains, rangeOfBars, type TickRange } from '@/src/project/edits/spans';
import { trackAt } from '@/src/project/lookup';
import type { Clip, Placement } from '@/src/project/schema';

import type { App } from '../app';
import { editSong } from './editSong';
import { selectInSong, songEditor } from './songEditor';

/** Adds, moves or resizes it, over whatever lay there, and selects it. `clips` are added off the grid if missing. */
export function putRegion(app: App, label: string, region: Region, clips: readonly Clip[] = []): void {
  editSong(app, label, (project) => withRegion(withClipsRestored(project, clips), region));
  selectInSong(app, { regionId: region.id });
}

/** That many bars from the tick, within the gap on the lane, so that placing something never cuts its neighbours. */
function roomAt(app: App, lane: readonly Region[], startTick: number, bars: number): TickRange {
  const { timeSig } = app.document.project;
  const taken = lane.map((region) => rangeOfBars(region, timeSig));
  const from = taken.find((range) => contains(range, startTick))?.endTick ?? startTick;
  const nextStarts = taken.map((range) => range.startTick).filter((tick) => tick > from);
  return { startTick: from, endTick: Math.min(from + ticksOfBars(bars, timeSig), ...nextStarts) };
}

export function placeClip(app: App, clip: Clip, startTick: number): void {
  const { arrangement, timeSig } = app.document.project;
  const lane = arrangement.filter((placement) => placement.trackId === clip.trackId);
  putRegion(app, 'Place clip', newPlacement(clip, roomAt(app, lane, startTick, clip.lengthBars), timeSig), [clip]);
}

/** Gives the id of an empty clip that belongs to the song alone. */
export function placeNewClip(app: App, track: number, startTick: number): string {
  const clip = newClip(trackAt(app.document.project, track), null);
  placeClip(app, clip, startTick);
  return clip.id;
}

export function placeOnDeckB(app: App, scene: number, startTick: number): void {
  const { project } = app.document;
  const range = roomAt(app, project.deckBLane, startTick, sceneBars(project, scene));
  putRegion(app, 'Place on deck B', newDeckSpan(scene, range, project.timeSig));
}

export function appendScene(app: App, scene: number): void {
  editSong(app, 'Add scene to song', (project) => withSceneAppended(project, scene));
}

/** That scene's master effects apply from the tick until the next change. */
export function setSongScene(app: App, scene: number, startTick: number): void {
  editSong(app, 'Master effects', (project) => {
    const endTick = sceneStretches(project).find((stretch) => contains(stretch, startTick))?.endTick ?? Infinity;
    return withStretches(project, [{ scene, startTick, endTick }]);
  });
}

export function copyRegion(app: App, region: Region): void {
  const clips = app.document.project.clips.filter((clip) => isPlacement(region) && clip.id === region.clipId);
  songEditor(app).setState({ clipboard: { region, clips } });
}

export function duplicateRegion(app: App, region: Region): void {
  const { timeSig } = app.document.project;
  putRegion(app, 'Duplicate clip', copyAt(region, rangeOfBars(region, timeSig).endTick, timeSig));
}

export function splitRegion(app: App, region: Region, tick: number): void {
  editSong(app, 'Split clip', (project) => withRegionSplit(project, region, tick));
}

export function makeUnique(app: App, placement: Placement): void {
  editSong(app, 'Make unique', (project) => withUniqueClip(project, placement));
}

export function deleteRegion(app: App, region: Region): void {
  editSong(app, 'Remove from song', (project) => withoutRegion(project, region));
  selectInSong(app);
}
