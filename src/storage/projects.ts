import { z } from 'zod';

import { Refusal } from '@/src/music/refusal';
import { memoized } from '@/src/project/lookup';
import { idSchema, PROJECT_LISTS, type Project } from '@/src/project/schema';
import { NewerVersion, validateProject } from '@/src/project/validate';

import type { FileStore } from './fileStore';
import { readText, writeText } from './wholeFiles';

const FOLDER = 'projects';
const INDEX_PATH = 'cache/projects.json';

const summarySchema = z.object({
  id: z.string(),
  name: z.string(),
  tempo: z.number(),
  updatedAt: z.string(),
  /** Such a file is listed, and never written to. */
  problem: z.enum(['damaged', 'newer']).optional(),
  problemDetail: z.string().optional(),
});
export type ProjectSummary = z.infer<typeof summarySchema>;

/** Spares reading every project at each start. An entry counts only while its file's size and time match. */
const indexSchema = z.object({
  version: z.literal(1),
  entries: z.record(z.string(), z.object({ stamp: z.string(), summary: summarySchema })),
});

export function projectPath(id: string): string {
  return `${FOLDER}/${id}.json`;
}

const itemJson = memoized((item: object) => JSON.stringify(item));

/** Only what has changed since the last save is serialised again. */
export function serializeProject(project: Project): string {
  const fields = Object.entries(project).flatMap(([key, value]) => {
    if (value === undefined) return [];
    const json = key in PROJECT_LISTS ? `[${(value as object[]).map(itemJson).join(',\n')}]` : JSON.stringify(value);
    return [`${JSON.stringify(key)}:${json}`];
  });
  return `{${fields.join(',\n')}}\n`;
}

export class DamagedProject extends Refusal {
  constructor(cause: string) {
    super('This project is damaged', cause);
  }
}

export function parseProject(text: string): Project {
  try {
    return validateProject(JSON.parse(text));
  } catch (error) {
    if (error instanceof NewerVersion) throw error;
    if (error instanceof Refusal) throw new DamagedProject([error.message, error.detail].filter(Boolean).join(': '));
    throw new DamagedProject('Its file is cut short, or is not a project.');
  }
}

export async function readProject(files: FileStore, id: string): Promise<Project> {
  const text = idSchema.safeParse(id).success ? await readText(files, projectPath(id)) : null;
  if (text === null) throw new Refusal('There is no such project');
  const project = parseProject(text);
  // A file that was copied by hand must not save over its original.
  return project.id === id ? project : { ...project, id };
}

export function writeProject(files: FileStore, project: Project): Promise<void> {
  return writeText(files, projectPath(project.id), serializeProject(project));
}

export function summaryOf({ id, name, tempo, updatedAt }: Project): ProjectSummary {
  return { id, name, tempo, updatedAt };
}

export async function listProjectIds(files: FileStore): Promise<string[]> {
  return (await files.list(FOLDER)).flatMap((name) => (name.endsWith('.json') ? [name.slice(0, -'.json'.length)] : []));
}

/** The name stands near the top of the file, where damage seldom reaches. */
async function nameOfUnreadable(files: FileStore, id: string): Promise<string> {
  const text = await readText(files, projectPath(id)).catch(() => null);
  return /"name":\s*"([^"\\]{1,60})"/.exec(text?.slice(0, 400) ?? '')?.[1] ?? 'Unknown project';
}

async function readSummary(files: FileStore, id: string, modifiedAtMs: number): Promise<ProjectSummary> {
  try {
    return summaryOf(await readProject(files, id));
  } catch (error) {
    return {
      id,
      name: await nameOfUnreadable(files, id),
      tempo: 0,
      updatedAt: new Date(modifiedAtMs).toISOString(),
      problem: error instanceof NewerVersion ? 'newer' : 'damaged',
      problemDetail: error instanceof Refusal ? error.detail : String(error),
    };
  }
}

export async function listProjects(files: FileStore): Promise<ProjectSummary[]> {
  const known = await readText(files, INDEX_PATH)
    .then((text) => indexSchema.parse(JSON.parse(text ?? '')).entries)
    .catch((): z.infer<typeof indexSchema>['entries'] => ({}));
  const ids = await listProjectIds(files);
  const stats = await Promise.all(ids.map((id) => files.stat(projectPath(id))));
  const entries: typeof known = {};
  let stale = ids.length !== Object.keys(known).length;
  for (const [index, id] of ids.entries()) {
    const stat = stats[index];
    if (!stat) continue;
    const stamp = `${stat.size} ${stat.modifiedAtMs}`;
    const cached = known[id];
    // A later version of the app may be able to open what this one could not.
    const isCurrent = cached?.stamp === stamp && !cached.summary.problem;
    entries[id] = isCurrent ? cached : { stamp, summary: await readSummary(files, id, stat.modifiedAtMs) };
    stale ||= cached?.stamp !== stamp;
  }
  // The index only saves time, so a full disk must not keep the list from showing.
  if (stale) await writeText(files, INDEX_PATH, JSON.stringify({ version: 1, entries })).catch(() => {});
  return Object.values(entries).map((entry) => entry.summary);
}
