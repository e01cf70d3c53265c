import { canonical, digestOf } from '@/src/library/digest';
import { entryOf, type LibraryEntry } from '@/src/library/entries';
import { FACTORY_ENTRY_BY_ID } from '@/src/library/factory';
import { freeName, namesake } from '@/src/library/names';
import { previewPathOf } from '@/src/library/recordFiles';
import { isPreset, newSample, type LibraryRecord, type Sample } from '@/src/library/records';
import type { ImportedSample } from '@/src/audio/files/readSampleFile';

import { newId } from '@/src/project/ids';

import type { App } from '../app';
import { keepingAudio } from './audioHolds';
import { libraryOf } from './state';

export interface Added {
  record: LibraryRecord;
  /** False when the library had it already. */
  isNew: boolean;
}

/** Equal for records that sound the same. */
export function contentOf(record: LibraryRecord): string {
  if (isPreset(record)) return canonical(record.data);
  if (record.kind === 'sample') return canonical([record.filePath, record.slices, record.warpBpm]);
  return canonical([record.kind, record.kind === 'tuning' ? record.cents : record.filePath]);
}

/** For a record whose own id names something else here. It is the same at each import, so none adds it twice. */
function standInId(record: LibraryRecord): string {
  return `${record.id.slice(0, 40).toLowerCase()}-${digestOf(contentOf(record))}`;
}

function possibleTwins(entries: Map<string, LibraryEntry>, record: LibraryRecord): LibraryEntry[] {
  const byId = [entries.get(record.id), entries.get(standInId(record))];
  // The same audio under another name is another sample, though it is stored once.
  const alike = isPreset(record)
    ? [namesake(entries.values(), record)]
    : [...entries.values()].filter(({ name, kind }) => kind === record.kind && name === record.name);
  return [...byId, ...alike].flatMap((entry) => (entry && !entry.problem ? entry : []));
}

function asNewcomer(entries: Map<string, LibraryEntry>, record: LibraryRecord): LibraryRecord {
  // Ids name files, and some disks ignore case.
  const isTaken = entries.has(record.id) || FACTORY_ENTRY_BY_ID.has(record.id) || /[A-Z]/.test(record.id);
  const standIn = standInId(record);
  const id = isTaken ? (entries.has(standIn) ? newId() : standIn) : record.id;
  const arrived = { ...record, id, updatedAt: new Date().toISOString(), deletedAt: undefined };
  if (!isPreset(arrived)) return arrived;
  return { ...arrived, name: freeName(entries.values(), record), previewPath: previewPathOf(arrived) };
}

/** Adds what the library lacks, and never overwrites. What it has in Recently Deleted comes back. */
export async function addRecords(app: App, records: LibraryRecord[]): Promise<Added[]> {
  const library = libraryOf(app);
  const { added } = await library.change(async () => {
    const entries = new Map(library.entries);
    const put = new Map<string, LibraryRecord>();
    const added: Added[] = [];
    for (const record of records) {
      const twins = await Promise.all(
        possibleTwins(entries, record).map((each) => put.get(each.id) ?? library.read(each)),
      );
      const twin = twins.find((each) => contentOf(each) === contentOf(record));
      const kept = twin ? { ...twin, deletedAt: undefined } : asNewcomer(entries, record);
      const isNew = !twin || twin.deletedAt !== undefined;
      if (isNew) put.set(kept.id, kept);
      entries.set(kept.id, entryOf(kept));
      added.push({ record: kept, isNew });
    }
    return { put: [...put.values()], added };
  });
  return added;
}

export async function addRecord(app: App, record: LibraryRecord): Promise<Added> {
  return (await addRecords(app, [record]))[0]!;
}

/** “Save as sample”: lists audio that is already in the store among the user's samples. */
export function saveSample(app: App, { sample, peak }: ImportedSample): Promise<Sample> {
  return keepingAudio(app, async () => (await addRecord(app, newSample(sample, peak))).record as Sample);
}

/** Edits a user's sample “in place”, by pointing its record at other audio. What has loaded it sounds as before. */
export function replaceSample(app: App, id: string, { sample, peak }: ImportedSample): Promise<void> {
  const library = libraryOf(app);
  return keepingAudio(app, async () => {
    await library.change(async () => {
      const { tags, createdAt } = await library.read({ id, kind: 'sample' });
      return { put: [{ ...newSample(sample, peak), id, tags, createdAt }] };
    });
  });
}
