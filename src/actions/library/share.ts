import { openStored } from '@/src/audio/files/storedFiles';
import { jsonItem, manifestItem, PACKAGE_EXTENSION, type Manifest } from '@/src/formats/package/package';
import { requireWithinLimits } from '@/src/formats/package/zipReader';
import { writeZip, type ZipItem } from '@/src/formats/package/zipWriter';
import { counted } from '@/src/library/entries';
import { previewPathOf, recordPath } from '@/src/library/recordFiles';
import { audioOfRecord, isPreset, type LibraryRecord } from '@/src/library/records';
import { Refusal } from '@/src/music/refusal';
import { newId } from '@/src/project/ids';
import type { Project } from '@/src/project/schema';
import { safeFileName } from '@/src/storage/fileNames';
import { withDraft, withSource } from '@/src/storage/wholeFiles';

import type { App } from '../app';
import { currentProject } from '../projects';
import { keepingAudio } from './audioHolds';
import { readItem } from './items';
import { verifyPackage } from './packageContents';
import { ensurePreview, previewKeyOf } from './previews';
import { requireEntry } from './state';
import { advance, stepOf, withTransfer, type Progress } from './transfers';
import { audioOfProject } from './usage';

/** Packages wait here for the share sheet, which reads them later. It is emptied at the next start. */
export const OUTBOX = 'cache/outbox';
const PROJECT_ENTRY = 'project.json';

async function storedItem(app: App, owner: string, filePath: string, name = filePath): Promise<ZipItem> {
  const stat = await app.files.stat(filePath);
  if (!stat) throw new Refusal(`A sample of “${owner}” is missing`, 'Import it again, or replace it, before sharing.');
  return { name, size: stat.size, open: () => openStored(app.files, { name: owner, filePath }) };
}

/** Writes the package and reads it back. One that fails the check is not left behind. */
async function pack(app: App, title: string, manifest: Manifest, items: ZipItem[], progress: Progress) {
  const folder = `${OUTBOX}/${newId()}`;
  const path = `${folder}/${safeFileName(title)}${PACKAGE_EXTENSION}`;
  const unique = [...new Map(items.map((item) => [item.name, item])).values()];
  try {
    await withDraft(app.files, async (draft) => {
      await writeZip(draft, [manifestItem(manifest), ...unique], (share) => advance(stepOf(progress, 0, 2), share));
      await draft.commit(path);
    });
    const written = await openStored(app.files, { name: title, filePath: path });
    const { previews } = await withSource(written, () => verifyPackage(app, written, stepOf(progress, 1, 2)));
    if (previews.size < Object.keys(manifest.previews).length) throw new Refusal('The package was not written whole');
    return path;
  } catch (error) {
    await app.files.remove(folder);
    throw error;
  }
}

/** A record's history stays at home. */
function forTravel(record: LibraryRecord): LibraryRecord {
  return { ...record, ...(isPreset(record) && { earlier: [] }), deletedAt: undefined };
}

/** Gives the path of a verified package of user or factory items, with their samples and previews. */
export function packItems(app: App, ids: string[], progress: Progress = {}): Promise<string> {
  requireWithinLimits(ids.length + 1, 0);
  return keepingAudio(app, async () => {
    const manifest: Manifest = { records: [], previews: {} };
    const items: ZipItem[] = [];
    let title = counted(ids.length, 'sound');
    for (const id of ids) {
      advance(progress, 0);
      const record = forTravel(await readItem(app, await requireEntry(app, id)));
      if (ids.length === 1) title = record.name;
      manifest.records.push(recordPath(record));
      items.push(jsonItem(recordPath(record), record));
      for (const path of audioOfRecord(record)) items.push(await storedItem(app, record.name, path));
      // A sound without a preview still travels.
      const preview = await ensurePreview(app, id).catch(() => undefined);
      if (!preview?.note) continue;
      manifest.previews[id] = { ...preview.note, key: previewKeyOf(record) };
      items.push(await storedItem(app, record.name, preview.filePath, previewPathOf(record)));
    }
    return pack(app, title, manifest, items, progress);
  });
}

export function packProject(app: App, project: Project, progress: Progress = {}): Promise<string> {
  return keepingAudio(app, async () => {
    const audio = await Promise.all(audioOfProject(project).map((path) => storedItem(app, project.name, path)));
    const manifest = { records: [], project: PROJECT_ENTRY, previews: {} };
    return pack(app, project.name, manifest, [jsonItem(PROJECT_ENTRY, project), ...audio], progress);
  });
}

async function offer(app: App, make: (progress: Progress) => Promise<string>): Promise<void> {
  const path = await withTransfer(app, 'Making the package', make);
  app.notify({ kind: 'success', title: 'Package checked and ready', detail: path.split('/').at(-1) });
  await app.platform.share([path]);
}

export function shareItems(app: App, ids: string[]): Promise<void> {
  return offer(app, (progress) => packItems(app, ids, progress));
}

export function shareProject(app: App, projectId: string): Promise<void> {
  return offer(app, async (progress) => packProject(app, await currentProject(app, projectId), progress));
}
