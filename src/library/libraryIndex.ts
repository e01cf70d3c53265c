import { z } from 'zod';

import { idSchema } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';
import { readText, writeText } from '@/src/storage/wholeFiles';

import type { LibraryEntry } from './entries';
import type { RecordKey } from './recordFiles';
import { PRESET_KINDS } from './sound';

// The records are the truth. The index is a copy of their entries, which spares opening each at start-up, and the
// journal names the records that may differ from it. Either can be lost: it is then rebuilt.
const INDEX_PATH = 'library/index.json';
const JOURNAL_PATH = 'library/journal.json';
const MARKS_PATH = 'library/marks.json';
const VERSION = 1;

const journalSchema = z.object({
  version: z.literal(VERSION),
  /** Changes whenever the index is rewritten. */
  generation: z.string(),
  touched: z.array(
    z.object({ id: idSchema, kind: z.enum([...PRESET_KINDS, 'sample', 'bank', 'wavetable', 'tuning']) }),
  ),
});
export interface Journal {
  generation: string;
  touched: RecordKey[];
}

// A plain loop, since phones have no JIT and there may be tens of thousands of entries.
const isEntry = (entry: Partial<LibraryEntry> | null) =>
  typeof entry?.id === 'string' && typeof entry.name === 'string' && Array.isArray(entry.tags);
const indexSchema = z.object({
  version: z.literal(VERSION),
  entries: z.custom<LibraryEntry[]>((entries) => Array.isArray(entries) && entries.every(isEntry)),
});

const marksSchema = z.object({
  version: z.literal(VERSION),
  favourites: z.array(idSchema),
  recents: z.array(idSchema),
});

/** Ids of factory and user items alike. The most recent comes first. */
export interface Marks {
  favourites: string[];
  recents: string[];
}

/** Null when the file is missing or is not what it should be. */
export async function readJson<T>(files: FileStore, path: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await readText(files, path);
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export function writeJson(files: FileStore, path: string, content: object): Promise<void> {
  return writeText(files, path, JSON.stringify({ version: VERSION, ...content }));
}

export const readJournal = (files: FileStore): Promise<Journal | null> => readJson(files, JOURNAL_PATH, journalSchema);
export const writeJournal = (files: FileStore, journal: Journal) => writeJson(files, JOURNAL_PATH, journal);
export const removeJournal = (files: FileStore) => files.remove(JOURNAL_PATH);

export const readIndex = async (files: FileStore) => (await readJson(files, INDEX_PATH, indexSchema))?.entries;
export const writeIndex = (files: FileStore, entries: LibraryEntry[]) => writeJson(files, INDEX_PATH, { entries });

export async function readMarks(files: FileStore): Promise<Marks> {
  const { favourites = [], recents = [] } = (await readJson(files, MARKS_PATH, marksSchema)) ?? {};
  return { favourites, recents };
}
export const writeMarks = (files: FileStore, marks: Marks) => writeJson(files, MARKS_PATH, marks);
