import type { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';

import { allSlots } from './lookup';
import { PROJECT_LISTS, PROJECT_VERSION, projectHeadSchema, type Project, type ProjectListName } from './schema';

// Documents are immutable, so an item that passed once is not checked again and an edit costs only what it changed.
const passed = new WeakSet<object>();

/** Gives the parsed value, or refuses with the first broken rule. */
export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown, where = ''): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.message ?? 'Invalid data', [where, ...(issue?.path ?? [])].filter(String).join('.'));
}

function insist(condition: boolean, message: string): void {
  if (!condition) throw new Refusal(message);
}

function checkList(name: ProjectListName, list: unknown): void {
  if (!Array.isArray(list)) throw new Refusal(`The list of ${name} is missing`);
  if (passed.has(list)) return;
  list.forEach((item, index) => {
    if (passed.has(item)) return;
    parseOrRefuse<unknown>(PROJECT_LISTS[name], item, `${name}.${index}`);
    passed.add(item);
  });
  insist(new Set(list.map((item) => item.id)).size === list.length, `Two ${name} share an id`);
  passed.add(list);
}

function checkShape({ tracks, patterns, buses }: Project): void {
  const inOrder = (places: number[], count: number) => places.length === count && places.every((at, i) => at === i);
  const indexOf = (item: { index: number }) => item.index;
  insist(inOrder(tracks.map(indexOf), LIMITS.tracks), `A project has ${LIMITS.tracks} tracks`);
  insist(inOrder(buses.map(indexOf), LIMITS.buses), `A project has ${LIMITS.buses} buses`);
  const scenes = patterns.map((pattern) => pattern.scene);
  insist(inOrder(scenes, LIMITS.scenes), `A project has ${LIMITS.scenes} scenes`);
}

function checkTotals({ clips, automation }: Project): void {
  const notes = clips.reduce((sum, clip) => sum + clip.notes.length, 0);
  insist(notes <= LIMITS.notesPerProject, 'A project holds at most 100,000 notes');
  const points = automation.reduce((sum, lane) => sum + lane.points.length, 0);
  insist(points <= LIMITS.automationPoints, 'A project holds at most 100,000 automation points');
}

function checkSounds(project: Project): void {
  const devices = [...project.tracks.flatMap((track) => track.layers), ...allSlots(project)];
  insist(new Set(devices.map((device) => device.id)).size === devices.length, 'Two devices share an id');
}

function checkClips({ tracks, clips, arrangement }: Project): void {
  const trackIds = new Set(tracks.map((track) => track.id));
  const clipIds = new Set(clips.map((clip) => clip.id));
  const cells = clips.filter((clip) => clip.scene !== null).map((clip) => `${clip.trackId} ${clip.scene}`);
  insist(new Set(cells).size === cells.length, 'Two clips share a cell');
  const isOnTrack = (item: { trackId: string }) => trackIds.has(item.trackId);
  insist(clips.every(isOnTrack) && arrangement.every(isOnTrack), 'A clip is on a track that does not exist');
  const isPlayable = (placement: { clipId: string }) => clipIds.has(placement.clipId);
  insist(arrangement.every(isPlayable), 'The song uses a clip that does not exist');
}

/**
 * Guards every load, import and edit, so that nothing is ever saved that would not open again.
 * `previous`, a valid project that this one was edited from, spares the checks of what is unchanged.
 */
export function validateProject(data: unknown, previous?: Project): Project {
  const version = (data as Partial<Project> | null)?.version;
  if (typeof version === 'number' && version > PROJECT_VERSION) throw new NewerVersion();
  parseOrRefuse(projectHeadSchema, data);
  const project = data as Project;
  for (const name of Object.keys(PROJECT_LISTS) as ProjectListName[]) checkList(name, project[name]);
  const changed = (...names: ProjectListName[]) => names.some((name) => project[name] !== previous?.[name]);
  checkShape(project);
  checkTotals(project);
  if (changed('tracks', 'patterns', 'buses')) checkSounds(project);
  if (changed('clips', 'arrangement')) checkClips(project);
  return project;
}

export class NewerVersion extends Refusal {
  constructor() {
    super('Made with a newer version of Groovebox', 'Update the app to open it.');
  }
}
