import type { LibraryEntry } from '@/src/library/entries';
import { linkedSubjects } from '@/src/library/subjects';
import { Refusal } from '@/src/music/refusal';
import { audioPathsOf, memoized } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import { listProjectIds, projectPath, readProject } from '@/src/storage/projects';

import { perApp, type App } from '../app';

/** What a project takes from the library. */
interface Borrowings {
  id: string;
  name: string;
  audio: Set<string>;
  /** The ids of the records that its samples came from. */
  samples: Set<string | undefined>;
  /** By preset id: the oldest revision in use. */
  revisions: Map<string, number>;
}

export function audioOfProject(project: Project): string[] {
  return project.tracks.flatMap((track) => track.layers.flatMap(audioPathsOf));
}

const borrowingsOf = memoized((project: Project): Borrowings => {
  const revisions = new Map<string, number>();
  for (const { link } of linkedSubjects(project)) {
    const revision = Math.min(link.presetStamp?.revision ?? Infinity, revisions.get(link.presetRef) ?? Infinity);
    revisions.set(link.presetRef, revision);
  }
  const holders = project.tracks.flatMap((track) => track.layers.flatMap((layer) => [layer, ...(layer.pads ?? [])]));
  const samples = new Set(holders.map(({ sample }) => sample?.sampleId));
  return { id: project.id, name: project.name, audio: new Set(audioOfProject(project)), samples, revisions };
});

const scanned = perApp(() => new Map<string, { stamp: string; borrowings: Borrowings }>());

/** Null for a project that is damaged or from a newer version. */
async function scanProject(app: App, id: string): Promise<Borrowings | null> {
  const stamp = JSON.stringify(await app.files.stat(projectPath(id)));
  const known = scanned(app).get(id);
  if (known?.stamp === stamp) return known.borrowings;
  try {
    const borrowings = borrowingsOf(await readProject(app.files, id));
    scanned(app).set(id, { stamp, borrowings });
    return borrowings;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Of every project as it is on disk. */
export async function scanProjects(app: App): Promise<(Borrowings | null)[]> {
  const found = [];
  for (const id of await listProjectIds(app.files)) found.push(await scanProject(app, id));
  return found;
}

export interface Usage {
  projectId: string;
  name: string;
  /** The preset has been updated since the project loaded it. */
  isBehind: boolean;
}

export async function projectsUsing(app: App, entry: LibraryEntry): Promise<Usage[]> {
  const stored = await scanProjects(app);
  const open = app.document.store.getState().project;
  return stored
    .flatMap((each) => (open && each?.id === open.id ? borrowingsOf(open) : (each ?? [])))
    .filter(
      ({ audio, samples, revisions }) =>
        revisions.has(entry.id) || samples.has(entry.id) || audio.has(entry.filePath ?? ''),
    )
    .map(({ id, name, revisions }) => {
      const isBehind = (revisions.get(entry.id) ?? Infinity) < (entry.revision ?? 0);
      return { projectId: id, name, isBehind };
    });
}
