import { AUDIO_FOLDER, peaksPathOf } from '@/src/audio/files/storedFiles';
import { RAW_RENDERS } from '@/src/library/previews/previewFiles';
import { listStrayPreviews, readRecord } from '@/src/library/recordFiles';
import { audioOfRecord, isPresetKind } from '@/src/library/records';
import { Refusal } from '@/src/music/refusal';
import { audioPathSchema } from '@/src/project/schema';
import { listProjectIds } from '@/src/storage/projects';

import type { App } from '../app';
import { whileAlone } from './audioHolds';
import { eraseItems } from './care';
import { previewsSettled } from './previews';
import { libraryOf } from './state';
import { audioOfProject, scanProjects } from './usage';

/** Stored audio that nothing uses. None, if anything that might use some cannot be read. */
async function findUnused(app: App, stored: string[]): Promise<string[]> {
  const unused = new Set(stored);
  const spare = (paths: Iterable<string>) => {
    for (const path of paths) unused.delete(path);
  };
  const spareOpenProject = () => spare(app.document.versions().flatMap(audioOfProject));

  const entries = [...libraryOf(app).entries.values()];
  if (entries.some((entry) => entry.problem)) return [];
  spare(entries.flatMap((entry) => entry.filePath ?? []));
  spareOpenProject();
  if (unused.size === 0) return [];

  const projectIds = (await listProjectIds(app.files)).join();
  for (const project of await scanProjects(app)) {
    if (!project) return [];
    spare(project.audio);
  }
  for (const entry of entries.filter(({ kind }) => isPresetKind(kind))) {
    if (unused.size === 0) break;
    const record = await readRecord(app.files, entry);
    if (record) spare(audioOfRecord(record));
  }
  // A project that was duplicated and then deleted during the search would have been missed.
  if ((await listProjectIds(app.files)).join() !== projectIds) return [];
  spareOpenProject();
  return [...unused];
}

function noneIfUnreadable(error: unknown): string[] {
  if (error instanceof Refusal) return [];
  throw error;
}

/** Removes audio that no sample, preset, project, undo step or recently deleted item uses, and leftovers of previews. */
export async function collectUnused(app: App): Promise<void> {
  await previewsSettled(app);
  await whileAlone(app, async (remove) => {
    await libraryOf(app).reconcile();
    const names = (await app.files.list(AUDIO_FOLDER)).map((name) => `${AUDIO_FOLDER}/${name}`);
    const stored = names.filter((path) => audioPathSchema.safeParse(path).success);
    const unused = await findUnused(app, stored).catch(noneIfUnreadable);
    const strays = await listStrayPreviews(app.files);
    for (const path of [RAW_RENDERS, ...strays, ...unused.flatMap((audio) => [peaksPathOf(audio), audio])]) {
      if (!(await remove(path))) return;
    }
  });
}

/** Erases items from Recently Deleted, and frees the space of the audio that only they used. */
export async function eraseAndCollect(app: App, ids: string[]): Promise<void> {
  await eraseItems(app, ids);
  await collectUnused(app);
}
