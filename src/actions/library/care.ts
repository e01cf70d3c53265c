import type { LibraryEntry } from '@/src/library/entries';
import { freeName } from '@/src/library/names';
import { isPreset, newRecordFields, type LibraryRecord } from '@/src/library/records';
import { Refusal } from '@/src/music/refusal';
import { asName } from '@/src/project/schema';

import type { App } from '../app';
import { keepingAudio } from './audioHolds';
import { newPreset, readItem } from './items';
import { libraryOf, requireEntry } from './state';

export const DAYS_KEPT = 30;
const DAY_MS = 24 * 60 * 60 * 1000;
const RECENTS_KEPT = 30;

function ownEntries(app: App, ids: string[]): LibraryEntry[] {
  return [...new Set(ids)].flatMap((id) => libraryOf(app).entries.get(id) ?? []);
}

async function changeRecords(app: App, ids: string[], change: (record: LibraryRecord) => LibraryRecord): Promise<void> {
  const library = libraryOf(app);
  await library.change(async () => {
    const put: LibraryRecord[] = [];
    for (const entry of ownEntries(app, ids)) put.push(change(await library.read(entry)));
    return { put };
  });
}

export interface ItemDetails {
  name?: string;
  category?: string;
  tags?: string[];
}

/** Renames, refiles or retags one of the user's own items. */
export async function describeItem(app: App, id: string, { name, category, tags }: ItemDetails): Promise<void> {
  if ((await requireEntry(app, id)).factory) throw new Refusal('Factory content is read-only', 'Duplicate it first.');
  await changeRecords(app, [id], (record) => ({
    ...record,
    ...(isPreset(record) && { category: asName(category ?? '', record.category) }),
    name: asName(name ?? '', record.name),
    tags: tags ?? record.tags,
    updatedAt: new Date().toISOString(),
  }));
}

export function addTags(app: App, ids: string[], tags: string[]): Promise<void> {
  return changeRecords(app, ids, (record) => ({ ...record, tags: [...new Set([...record.tags, ...tags])] }));
}

/** Copies user or factory items into the user's own records, and gives the ids of the copies. */
export function duplicateItems(app: App, ids: string[], newName?: string): Promise<string[]> {
  const library = libraryOf(app);
  return keepingAudio(app, async () => {
    const copies: string[] = [];
    for (const id of ids) {
      const original = await readItem(app, await requireEntry(app, id));
      await library.change(() => {
        const name = freeName(library.entries.values(), { ...original, name: asName(newName ?? '', original.name) });
        const fresh = { ...newRecordFields(name), tags: original.tags, deletedAt: undefined };
        const copy = isPreset(original) ? newPreset({ ...original, name }) : { ...original, ...fresh };
        copies.push(copy.id);
        return { put: [copy] };
      });
    }
    return copies;
  });
}

/** Moves items to Recently Deleted. */
export function deleteItems(app: App, ids: string[]): Promise<void> {
  const deletedAt = new Date().toISOString();
  return changeRecords(app, ids, (record) => ({ ...record, deletedAt: record.deletedAt ?? deletedAt }));
}

export function recoverItems(app: App, ids: string[]): Promise<void> {
  return changeRecords(app, ids, (record) => ({ ...record, deletedAt: undefined }));
}

/** Removes records for good, if they lie in Recently Deleted or cannot be read. Their audio waits to be collected. */
export async function eraseItems(app: App, ids: string[]): Promise<void> {
  await libraryOf(app).change(() => ({
    remove: ownEntries(app, ids).filter((entry) => entry.deletedAt || entry.problem),
  }));
}

export function daysLeft({ deletedAt }: LibraryEntry, nowMs = Date.now()): number {
  return deletedAt ? Math.ceil(DAYS_KEPT - Math.max(0, nowMs - Date.parse(deletedAt)) / DAY_MS) : Infinity;
}

export async function eraseExpired(app: App, nowMs = Date.now()): Promise<void> {
  const library = libraryOf(app);
  await library.change(() => ({
    remove: [...library.entries.values()].filter((entry) => !entry.problem && daysLeft(entry, nowMs) <= 0),
  }));
}

export function setFavourite(app: App, ids: string[], isFavourite: boolean): Promise<void> {
  return libraryOf(app).mark(({ favourites }) => ({
    favourites: [...favourites.filter((id) => !ids.includes(id)), ...(isFavourite ? ids : [])],
  }));
}

/** Puts an item at the top of Recent. That is a convenience, so a failure spoils no load or save. */
export function noteUse(app: App, id: string): Promise<void> {
  return libraryOf(app)
    .mark(({ recents }) => ({ recents: [id, ...recents.filter((other) => other !== id)].slice(0, RECENTS_KEPT) }))
    .catch(() => {});
}
