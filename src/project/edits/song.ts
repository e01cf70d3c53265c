import { Refusal } from '@/src/music/refusal';
import { tickOfBar, ticksOfBars } from '@/src/music/time';

import { newId } from '../ids';
import { clipById, songEndBar } from '../lookup';
import { asName, type Clip, type DeckSpan, type Placement, type Project } from '../schema';
import { withStretches } from './patternLane';
import {
  barsOfRange,
  rangeFrom,
  rangeOfBars,
  reframed,
  remainsOf,
  shiftedCopy,
  wrapTick,
  type TickRange,
} from './spans';

/** A block on the timeline: a clip on its track's lane, or a scene on deck B's. */
export type Region = Placement | DeckSpan;

export const isPlacement = (region: Region): region is Placement => 'clipId' in region;

export function regionById({ arrangement, deckBLane }: Project, id: string): Region | undefined {
  return arrangement.find((each) => each.id === id) ?? deckBLane.find((each) => each.id === id);
}

export const songEndTick = (project: Project): number => tickOfBar(songEndBar(project), project.timeSig);

export const clipsOfScene = (project: Project, scene: number): Clip[] =>
  project.clips.filter((clip) => clip.scene === scene);

/** As long as its longest clip. */
export function sceneBars(project: Project, scene: number): number {
  return Math.max(1, ...clipsOfScene(project, scene).map((clip) => clip.lengthBars));
}

/** How long the region plays before it repeats. */
export function loopTicksOf(project: Project, region: Region): number {
  const bars = isPlacement(region) ? clipById(project, region.clipId)?.lengthBars : sceneBars(project, region.scene);
  return ticksOfBars(bars ?? 1, project.timeSig);
}

/** A clip in no cell lives only as long as the song uses it. */
export function withArrangement(project: Project, arrangement: Placement[]): Project {
  const placed = new Set(arrangement.map((placement) => placement.clipId));
  const clips = project.clips.filter((clip) => clip.scene !== null || placed.has(clip.id));
  return { ...project, arrangement, clips: clips.length === project.clips.length ? project.clips : clips };
}

/** Takes back, off the grid, those clips that have been deleted since they were copied. */
export function withClipsRestored(project: Project, clips: readonly Clip[]): Project {
  const gone = clips.filter((clip) => !clipById(project, clip.id)).map((clip) => ({ ...clip, scene: null }));
  return gone.length === 0 ? project : { ...project, clips: [...project.clips, ...gone] };
}

export function newPlacement(clip: Clip, range: TickRange, timeSig: string): Placement {
  return { id: newId(), trackId: clip.trackId, clipId: clip.id, ...barsOfRange(range, timeSig), offsetTick: 0 };
}

export function newDeckSpan(scene: number, range: TickRange, timeSig: string): DeckSpan {
  return { id: newId(), scene, ...barsOfRange(range, timeSig), offsetTick: 0 };
}

/** Adds the region, or replaces the one with its id. It cuts away whatever it covers on its lane. */
export function withRegion(project: Project, region: Region): Project {
  const range = rangeOfBars(region, project.timeSig);
  const uncovered = <R extends Region>(other: R) =>
    other.id === region.id ? [] : remainsOf(other, range, project.timeSig);
  if (!isPlacement(region)) return { ...project, deckBLane: [...project.deckBLane.flatMap(uncovered), region] };
  const others = project.arrangement.flatMap((other) =>
    other.trackId === region.trackId ? uncovered(other) : [other],
  );
  return withArrangement(project, [...others, region]);
}

export function withoutRegion(project: Project, region: Region): Project {
  const stays = (other: Region) => other.id !== region.id;
  return isPlacement(region)
    ? withArrangement(project, project.arrangement.filter(stays))
    : { ...project, deckBLane: project.deckBLane.filter(stays) };
}

/** The region with new edges. Its music stays in place, and repeats to fill what is added at either end. */
export function resized<R extends Region>(project: Project, region: R, range: TickRange): R {
  const next = reframed(region, range, project.timeSig);
  return next.offsetTick >= 0 ? next : { ...next, offsetTick: wrapTick(next.offsetTick, loopTicksOf(project, region)) };
}

export function copyAt<R extends Region>(region: R, startTick: number, timeSig: string): R {
  return shiftedCopy(region, startTick - tickOfBar(region.startBar, timeSig), timeSig);
}

export function withRegionSplit(project: Project, region: Region, tick: number): Project {
  const parts = remainsOf(region, rangeFrom(tick, 0), project.timeSig);
  if (parts.length < 2) throw new Refusal('The playhead is outside this clip', 'Tap the ruler where it should split.');
  return parts.reduce(withRegion, project);
}

/** Gives the placement a clip of its own, so that editing one leaves the other alone. */
export function withUniqueClip(project: Project, placement: Placement): Project {
  const clip = clipById(project, placement.clipId);
  if (!clip) return project;
  const own = { ...clip, id: newId(), scene: null, name: asName(`${clip.name} copy`, clip.name) };
  return withRegion({ ...project, clips: [...project.clips, own] }, { ...placement, clipId: own.id });
}

/** Lays the scene's clips and master effects after the song's end. */
export function withSceneAppended(project: Project, scene: number): Project {
  const clips = clipsOfScene(project, scene);
  if (clips.length === 0) throw new Refusal('That scene has no clips');
  const range = rangeOfBars({ startBar: songEndBar(project), lengthBars: sceneBars(project, scene) }, project.timeSig);
  const arrangement = [...project.arrangement, ...clips.map((clip) => newPlacement(clip, range, project.timeSig))];
  return withStretches({ ...project, arrangement }, [{ scene, startTick: range.startTick, endTick: Infinity }]);
}
