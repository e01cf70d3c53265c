import type { OpenPackage } from '@/src/formats/package/package';
import { canonical } from '@/src/library/digest';
import { FACTORY_ENTRY_BY_ID } from '@/src/library/factory';
import { writeNote } from '@/src/library/previews/previewFiles';
import { previewPathOf } from '@/src/library/recordFiles';
import type { Project } from '@/src/project/schema';
import { StorageFullError, type ByteSource } from '@/src/storage/fileStore';
import { withDraft } from '@/src/storage/wholeFiles';

import type { App } from '../app';
import { addProject, currentProject, refreshProjectList } from '../projects';
import { addRecords, contentOf, type Added } from './addRecords';
import { keepingAudio } from './audioHolds';
import { readItem } from './items';
import { verifyPackage, type PackageContents } from './packageContents';
import { advance, stepOf, type Progress } from './transfers';

export interface PackageImport {
  records: Added[];
  project?: { id: string; name: string; isNew: boolean };
}

function extract(app: App, archive: OpenPackage, name: string, to: string, onPiece?: () => void): Promise<void> {
  return withDraft(app.files, async (draft) => {
    await archive.stream(name, (piece) => {
      onPiece?.();
      return draft.append(piece);
    });
    await draft.commit(to);
  });
}

async function adoptProject(app: App, project: Project): Promise<PackageImport['project']> {
  const music = (each: Project) => canonical({ ...each, id: '', name: '', createdAt: '', updatedAt: '' });
  // An earlier import has a new id, and perhaps a number after its name.
  const stem = project.name.slice(0, 50);
  for (const { id, name, problem } of await refreshProjectList(app)) {
    if (problem || (id !== project.id && !name.startsWith(stem))) continue;
    if (music(await currentProject(app, id)) === music(project)) return { id, name, isNew: false };
  }
  const { id, name } = await addProject(app, project);
  return { id, name, isNew: true };
}

async function adoptRecords(app: App, { records, previews, archive }: PackageContents): Promise<Added[]> {
  const builtIn = new Map<string, Added>();
  for (const record of records) {
    const entry = FACTORY_ENTRY_BY_ID.get(record.id);
    const own = entry && (await readItem(app, entry));
    if (own && contentOf(own) === contentOf(record)) builtIn.set(record.id, { record: own, isNew: false });
  }
  const others = records.filter((record) => !builtIn.has(record.id));
  const added = await addRecords(app, others);
  for (const [index, { record, isNew }] of added.entries()) {
    const note = previews.get(others[index]!.id);
    if (!note || !isNew) continue;
    // A preview can be rendered again, so failing to store one fails nothing.
    await extract(app, archive, previewPathOf(others[index]!), previewPathOf(record))
      .then(() => writeNote(app.files, previewPathOf(record), note))
      .catch(() => {});
  }
  return [...added, ...builtIn.values()];
}

/** Checks the whole package first, so that one that is refused adds nothing. */
export function importPackage(app: App, source: ByteSource, progress: Progress = {}): Promise<PackageImport> {
  return keepingAudio(app, async () => {
    const contents = await verifyPackage(app, source, stepOf(progress, 0, 2));
    const { archive, audio, project } = contents;
    // Audio that is here already is written again, which repairs a damaged copy.
    for (const [index, path] of audio.entries()) {
      if (archive.sizeOf(path) > (await app.files.freeBytes())) throw new StorageFullError();
      await extract(app, archive, path, path, () => advance(stepOf(progress, 1, 2), index / audio.length));
    }
    return { records: await adoptRecords(app, contents), project: project && (await adoptProject(app, project)) };
  });
}
