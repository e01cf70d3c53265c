import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';

import { newClip } from '../create';
import { newId } from '../ids';
import { clipAt, trackAt } from '../lookup';
import { asName, type Clip, type EffectSlot, type Pattern, type Project } from '../schema';

export interface Cell {
  track: number;
  scene: number;
}

/** A clip apart from its place. Without a colour of its own, it takes that of the track it lands on. */
export type ClipCopy = Pick<Clip, 'name' | 'lengthBars' | 'notes'> & { color?: number };

export interface SceneCopy {
  /** Absent for a scene that only has its number. */
  name?: string;
  clips: (ClipCopy | undefined)[];
  mfx: EffectSlot[];
  presetRef: string;
}

export const plainSceneName = (scene: number): string => `Scene ${scene + 1}`;

export function patternAt(project: Project, scene: number): Pattern {
  const pattern = project.patterns[scene];
  if (!pattern) throw new RangeError(`There is no scene ${scene}`);
  return pattern;
}

export function copyOfClip(project: Project, { track, scene }: Cell): ClipCopy | undefined {
  const clip = clipAt(project, track, scene);
  if (!clip) return undefined;
  const { name, lengthBars, notes, color } = clip;
  return { name, lengthBars, notes, ...(color !== trackAt(project, track).color && { color }) };
}

export function copyOfScene(project: Project, scene: number): SceneCopy {
  const { name, mfx, presetRef } = patternAt(project, scene);
  const clips = project.tracks.map(({ index }) => copyOfClip(project, { track: index, scene }));
  return { name: name === plainSceneName(scene) ? undefined : name, clips, mfx, presetRef };
}

/** The first free scene after this one, going round from the last to the first. */
function nextScene(after: number, isFree: (scene: number) => boolean): number | undefined {
  return Array.from({ length: LIMITS.scenes - 1 }, (_, step) => (after + 1 + step) % LIMITS.scenes).find(isFree);
}

export function nextEmptyCell(project: Project, { track, scene }: Cell): Cell {
  const free = nextScene(scene, (each) => !clipAt(project, track, each));
  if (free === undefined) throw new Refusal('This track has no empty cell', `A track holds ${LIMITS.scenes} clips.`);
  return { track, scene: free };
}

export function isSceneEmpty(project: Project, scene: number): boolean {
  const hasClips = project.tracks.some(({ index }) => clipAt(project, index, scene));
  return !hasClips && patternAt(project, scene).mfx.length === 0;
}

export function nextEmptyScene(project: Project, after: number): number {
  const free = nextScene(after, (scene) => isSceneEmpty(project, scene));
  if (free === undefined) throw new Refusal('There is no empty scene', `A project holds ${LIMITS.scenes} scenes.`);
  return free;
}

/** A clip that the song uses leaves the grid but stays in the project, so the song sounds as before. */
export function clearCell(draft: Project, { track, scene }: Cell): void {
  const trackId = trackAt(draft, track).id;
  const index = draft.clips.findIndex((clip) => clip.scene === scene && clip.trackId === trackId);
  const clip = draft.clips[index];
  if (!clip) return;
  if (draft.arrangement.some((placement) => placement.clipId === clip.id)) clip.scene = null;
  else draft.clips.splice(index, 1);
}

/** Replaces what the cell holds with a new clip, empty unless a copy is given. */
export function fillCell(draft: Project, cell: Cell, copy?: ClipCopy): void {
  clearCell(draft, cell);
  draft.clips.push(newClip(trackAt(draft, cell.track), cell.scene, copy));
}

export function fillScene(draft: Project, scene: number, copy: SceneCopy): void {
  for (let track = 0; track < LIMITS.tracks; track++) {
    const clip = copy.clips[track];
    if (clip) fillCell(draft, { track, scene }, clip);
    else clearCell(draft, { track, scene });
  }
  const pattern = patternAt(draft, scene);
  pattern.name = copy.name ?? plainSceneName(scene);
  pattern.presetRef = copy.presetRef;
  if (copy.mfx.length > 0 || pattern.mfx.length > 0) pattern.mfx = copy.mfx.map((slot) => ({ ...slot, id: newId() }));
}

export function clearScene(draft: Project, scene: number): void {
  fillScene(draft, scene, { clips: [], mfx: [], presetRef: '' });
}

export function setName(item: { name: string } | undefined, name: string): void {
  if (item) item.name = asName(name, item.name);
}

/** Clips that wore the track's colour change with it. */
export function colorTrack(draft: Project, index: number, color: number): void {
  const track = trackAt(draft, index);
  for (const clip of draft.clips) if (clip.trackId === track.id && clip.color === track.color) clip.color = color;
  track.color = color;
}
