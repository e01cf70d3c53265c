import {
  addTags,
  DAYS_KEPT,
  deleteItems,
  describeItem,
  duplicateItems,
  recoverItems,
  setFavourite,
} from '@/src/actions/library/care';
import { eraseAndCollect } from '@/src/actions/library/collect';
import { drumSetOfSamples } from '@/src/actions/library/drumFiles';
import { shareItems } from '@/src/actions/library/share';
import { entryById, libraryOf } from '@/src/actions/library/state';
import { askConfirm, askText, showToast, type MenuItem } from '@/src/components/controls';
import { counted, type LibraryEntry } from '@/src/library/entries';
import { folderTitle } from '@/src/library/folders';
import { parseTags, tagsProblem } from '@/src/library/names';
import { LIMITS } from '@/src/music/limits';

import { closeRow, openFolder } from './browse';
import type { Visit } from './browserView';

const idsOf = (entries: LibraryEntry[]) => entries.map((entry) => entry.id);
const named = (entries: LibraryEntry[]) => (entries[1] ? counted(entries.length, 'item') : `“${entries[0]?.name}”`);

function leave(visit: Visit, entries: LibraryEntry[]): void {
  if (idsOf(entries).includes(visit.view.getState().openId ?? '')) closeRow(visit);
  visit.view.setState({ selection: null });
}

export async function deleteEntries(visit: Visit, entries: LibraryEntry[]): Promise<void> {
  await deleteItems(visit.app, idsOf(entries));
  leave(visit, entries);
  showToast({
    headline: `Deleted ${named(entries)}`,
    cause: `Kept in Recently Deleted for ${DAYS_KEPT} days. Projects sound the same.`,
    action: { label: 'Undo', onPress: () => recoverItems(visit.app, idsOf(entries)) },
  });
}

export async function recoverEntries(visit: Visit, entries: LibraryEntry[]): Promise<void> {
  await recoverItems(visit.app, idsOf(entries));
  leave(visit, entries);
  showToast({ kind: 'success', headline: `Recovered ${named(entries)}` });
}

export async function eraseEntries(visit: Visit, entries: LibraryEntry[]): Promise<void> {
  const message = 'This cannot be undone. Projects keep their sound.';
  const question = { title: `Delete ${named(entries)} for good?`, message, confirm: 'Delete', destructive: true };
  if (!(await askConfirm(question))) return;
  leave(visit, entries);
  await eraseAndCollect(visit.app, idsOf(entries));
}

export async function duplicateEntries(visit: Visit, entries: LibraryEntry[]): Promise<void> {
  const [id = ''] = await duplicateItems(visit.app, idsOf(entries));
  const folder = `user-${entryById(visit.app, id)!.kind}` as const;
  visit.view.setState({ selection: null });
  const action = { label: 'Show', onPress: () => openFolder(visit, folder) };
  showToast({ kind: 'success', headline: `Copied ${named(entries)}`, cause: `To ${folderTitle(folder)}`, action });
}

export async function tagEntries({ app, view }: Visit, entries: LibraryEntry[]): Promise<void> {
  const question = { title: `Tag ${named(entries)}`, label: 'Tags', placeholder: 'warm, live set', confirm: 'Add' };
  const text = await askText({ ...question, validate: tagsProblem });
  if (!text) return;
  await addTags(app, idsOf(entries), parseTags(text));
  view.setState({ selection: null });
}

export async function gatherDrumSet(visit: Visit, samples: LibraryEntry[]): Promise<void> {
  const question = { title: 'New drum set', message: 'Samples go to pads by their names.', confirm: 'Save' };
  const name = await askText({ ...question, initial: 'My drums', maxLength: LIMITS.nameLength });
  if (!name) return;
  await drumSetOfSamples(visit.app, name, samples);
  openFolder(visit, 'user-drumset');
}

async function rename({ app }: Visit, { id, name }: LibraryEntry): Promise<void> {
  const text = await askText({ title: 'Rename', initial: name, maxLength: LIMITS.nameLength, confirm: 'Rename' });
  if (text) await describeItem(app, id, { name: text });
}

async function saveFactoryCopy(visit: Visit, entry: LibraryEntry): Promise<void> {
  const name = await askText({ title: 'Save as', initial: entry.name, maxLength: LIMITS.nameLength, confirm: 'Save' });
  if (!name) return;
  await duplicateItems(visit.app, [entry.id], name);
  showToast({ kind: 'success', headline: `Saved to ${folderTitle(`user-${entry.kind}`)}` });
}

export function entryMenu(visit: Visit, entry: LibraryEntry): MenuItem[] {
  const { app, view } = visit;
  const { id } = entry;
  const erase: MenuItem = {
    label: 'Delete for good',
    icon: 'delete',
    destructive: true,
    onPress: () => eraseEntries(visit, [entry]),
  };
  if (entry.problem) return [erase];
  if (entry.deletedAt)
    return [{ label: 'Recover', icon: 'restore', onPress: () => recoverEntries(visit, [entry]) }, erase];

  const isFavourite = libraryOf(app).store.getState().favourites.includes(id);
  const common: MenuItem[] = [
    {
      label: isFavourite ? 'Unfavourite' : 'Favourite',
      icon: 'star',
      onPress: () => setFavourite(app, [id], !isFavourite),
    },
    {
      label: entry.revision && !entry.factory ? 'Projects and versions' : 'Projects that use it',
      icon: 'info',
      onPress: () => view.setState({ dialog: { type: 'info', id } }),
    },
    { label: 'Share', icon: 'share', onPress: () => shareItems(app, [id]) },
  ];
  if (entry.factory)
    return [...common, { label: 'Save as…', icon: 'save', onPress: () => saveFactoryCopy(visit, entry) }];
  return [
    ...common,
    { label: 'Rename', icon: 'rename', onPress: () => rename(visit, entry) },
    {
      label: entry.category ? 'Category and tags' : 'Tags',
      icon: 'tag',
      onPress: () => view.setState({ dialog: { type: 'details', id } }),
    },
    { label: 'Duplicate', icon: 'duplicate', onPress: () => duplicateEntries(visit, [entry]) },
    { label: 'Delete', icon: 'delete', destructive: true, onPress: () => deleteEntries(visit, [entry]) },
  ];
}
