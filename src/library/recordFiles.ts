import { Refusal } from '@/src/music/refusal';
import { asName, idSchema } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';
import { readText, writeText } from '@/src/storage/wholeFiles';

import { entryOf, type LibraryEntry } from './entries';
import { isPresetKind, parseRecord, type LibraryRecord, type RecordKind } from './records';

const FOLDERS = { presets: 'instrument', samples: 'sample', banks: 'bank', wavetables: 'wavetable', tunings: 'tuning' };

export type RecordKey = Pick<LibraryEntry, 'id' | 'kind'>;

function folderOf(kind: RecordKind): string {
  return isPresetKind(kind) ? 'presets' : `${kind}s`;
}

export function recordPath({ id, kind }: RecordKey): string {
  return `${folderOf(kind)}/${id}.json`;
}

/** Beside the record. */
export function previewPathOf({ id, kind }: RecordKey): string {
  return `${folderOf(kind)}/${id}.wav`;
}

/** Says what a preview was rendered from, and what it should contain. */
export function previewNotePath(previewPath: string): string {
  return previewPath.replace(/\.wav$/, '.preview');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('This item is damaged', 'Its file has been left as it is.');
  }
}

/** Null when there is none. Refuses one that is damaged or from a newer version. */
export async function readRecord(files: FileStore, key: RecordKey): Promise<LibraryRecord | null> {
  const text = await readText(files, recordPath(key));
  if (text === null) return null;
  const record = parseRecord(parseJson(text));
  if (recordPath(record) !== recordPath(key)) throw new Refusal('This item is damaged', 'Its file has been renamed.');
  return record;
}

export function writeRecord(files: FileStore, record: LibraryRecord): Promise<void> {
  return writeText(files, recordPath(record), JSON.stringify(record));
}

export async function removePreview(files: FileStore, previewPath: string): Promise<void> {
  await files.remove(previewNotePath(previewPath));
  await files.remove(previewPath);
}

export async function removeRecord(files: FileStore, key: RecordKey): Promise<void> {
  await removePreview(files, previewPathOf(key));
  await files.remove(recordPath(key));
}

/** A record that cannot be read is still listed, under the name that it was `known` by. */
export async function readEntry(files: FileStore, key: RecordKey, known?: LibraryEntry): Promise<LibraryEntry | null> {
  try {
    const record = await readRecord(files, key);
    return record && entryOf(record);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const nameless = {
      name: asName(`Unreadable item ${key.id}`, ''),
      category: '',
      tags: [],
      summary: '',
      updatedAt: '',
    };
    return { ...nameless, ...known, id: key.id, kind: key.kind, problem: error.message };
  }
}

/** Every record on disk. Presets of all kinds share a folder, so they are all keyed as instruments. */
export async function listRecords(files: FileStore): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  for (const [folder, kind] of Object.entries(FOLDERS) as [string, RecordKind][]) {
    for (const name of await files.list(folder)) {
      const id = name.replace(/\.json$/, '');
      if (id !== name && idSchema.safeParse(id).success) keys.push({ id, kind });
    }
  }
  return keys;
}

/** Previews whose record is gone. */
export async function listStrayPreviews(files: FileStore): Promise<string[]> {
  const strays: string[] = [];
  for (const folder of Object.keys(FOLDERS).filter((name) => name !== 'samples')) {
    const names = new Set(await files.list(folder));
    for (const name of names)
      if (!names.has(name.replace(/\.(wav|preview)$/, '.json'))) strays.push(`${folder}/${name}`);
  }
  return strays;
}
