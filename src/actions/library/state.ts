import { Refusal } from '@/src/music/refusal';
import type { LibraryEntry } from '@/src/library/entries';
import { FACTORY_ENTRIES, FACTORY_ENTRY_BY_ID } from '@/src/library/factory';
import { Library } from '@/src/library/library';

import { perApp, type App } from '../app';

export const libraryOf = perApp((app) => new Library(app.files, (name) => app.platform.lock(name)));

export async function openLibrary(app: App): Promise<Library> {
  const library = libraryOf(app);
  await library.open();
  return library;
}

/** Among what is known so far, factory content and Recently Deleted included. */
export function entryById(app: App, id: string): LibraryEntry | undefined {
  return FACTORY_ENTRY_BY_ID.get(id) ?? libraryOf(app).entries.get(id);
}

export async function requireEntry(app: App, id: string): Promise<LibraryEntry> {
  if (!entryById(app, id)) await libraryOf(app).refresh();
  const entry = entryById(app, id);
  if (!entry) throw new Refusal('It is not in the library', `Nothing has the id “${id}”.`);
  return entry;
}

/** Factory and user items, apart from those in Recently Deleted. */
export async function listEntries(app: App, kinds: LibraryEntry['kind'][]): Promise<LibraryEntry[]> {
  const { entries } = await openLibrary(app);
  return [...FACTORY_ENTRIES, ...entries.values()].filter((entry) => kinds.includes(entry.kind) && !entry.deletedAt);
}
