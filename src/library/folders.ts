import { memoized } from '@/src/project/lookup';

import type { LibraryEntry } from './entries';
import { FACTORY_ENTRIES } from './factory';
import type { Marks } from './libraryIndex';
import type { RecordKind } from './records';
import { sorted, type SortOrder } from './search';

export const KIND_NAMES: Record<RecordKind, { one: string; many: string }> = {
  instrument: { one: 'Instrument', many: 'Instruments' },
  drumset: { one: 'Drum set', many: 'Drum sets' },
  effect: { one: 'Effect', many: 'Effects' },
  pattern: { one: 'Pattern', many: 'Patterns' },
  sample: { one: 'Sample', many: 'Samples' },
  bank: { one: 'SF2 bank', many: 'SF2 banks' },
  wavetable: { one: 'Wavetable', many: 'Wavetables' },
  tuning: { one: 'Tuning', many: 'Tunings' },
};

export const ALL_KINDS = Object.keys(KIND_NAMES) as RecordKind[];

/** A kind by itself is the user's and the factory's together. */
export type FolderId = 'all' | 'favourites' | 'recent' | 'deleted' | RecordKind | `${'user' | 'factory'}-${RecordKind}`;

export type Folders = ReadonlyMap<FolderId, readonly LibraryEntry[]>;

const sortings = memoized((_own: ReadonlyMap<string, LibraryEntry>) => new Map<SortOrder, LibraryEntry[]>());

/** The user's and the factory's entries together. They are sorted once, so that a search only has to filter. */
export function allEntries(own: ReadonlyMap<string, LibraryEntry>, order: SortOrder): readonly LibraryEntry[] {
  const known = sortings(own);
  if (!known.has(order)) known.set(order, sorted([...own.values(), ...FACTORY_ENTRIES], order));
  return known.get(order)!;
}

/** Files entries in one pass, keeping their order. */
export function fileEntries(entries: readonly LibraryEntry[], kinds: readonly RecordKind[]): Folders {
  const folders = new Map<FolderId, LibraryEntry[]>();
  const folder = (id: FolderId) => folders.get(id) ?? folders.set(id, []).get(id)!;
  const [all, deleted] = [folder('all'), folder('deleted')];
  const homes = new Map(
    kinds.map((kind) => [
      kind,
      { both: folder(kind), user: folder(`user-${kind}`), factory: folder(`factory-${kind}`) },
    ]),
  );
  for (const entry of entries) {
    const home = homes.get(entry.kind);
    if (!home) continue;
    if (entry.deletedAt) deleted.push(entry);
    else for (const list of [all, home.both, entry.factory ? home.factory : home.user]) list.push(entry);
  }
  return folders;
}

export function withMarked(folders: Folders, { favourites, recents }: Marks): Folders {
  const [isFavourite, isRecent] = [new Set(favourites), new Set(recents)];
  const marked = (folders.get('all') ?? []).filter(({ id }) => isFavourite.has(id) || isRecent.has(id));
  const favourite = marked.filter(({ id }) => isFavourite.has(id));
  const recent = recents.flatMap((id) => marked.find((entry) => entry.id === id) ?? []);
  return new Map([...folders, ['favourites', favourite], ['recent', recent]]);
}

export function kindOfFolder(id: FolderId): RecordKind | undefined {
  return ALL_KINDS.find((kind) => id === kind || id.endsWith(`-${kind}`));
}

export function folderTitle(id: FolderId): string {
  const kind = kindOfFolder(id);
  if (!kind) return { favourites: 'Favourites', recent: 'Recent', deleted: 'Recently Deleted' }[id as string] ?? 'All';
  const { many } = KIND_NAMES[kind];
  if (id === kind) return many;
  return `${id.startsWith('user') ? 'My' : 'Factory'} ${many.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase())}`;
}

export function categoriesOf(entries: readonly LibraryEntry[]): string[] {
  return [...new Set(entries.map((entry) => entry.category))].filter(Boolean).sort();
}
