import { View } from 'react-native';

import { setFavourite } from '@/src/actions/library/care';
import { shareItems } from '@/src/actions/library/share';
import { attempt, Button, MenuButton, type MenuItem } from '@/src/components/controls';
import type { LibraryEntry } from '@/src/library/entries';
import { LIMITS } from '@/src/music/limits';

import { useVisit } from './browserView';
import { deleteEntries, duplicateEntries, eraseEntries, gatherDrumSet, recoverEntries, tagEntries } from './entryMenu';

interface SelectionBarProps {
  entries: readonly LibraryEntry[];
  selection: ReadonlySet<string>;
  isDeleted: boolean;
}

export function SelectionBar({ entries, selection, isDeleted }: SelectionBarProps) {
  const visit = useVisit();
  const { app, view } = visit;
  const chosen = entries.filter((entry) => selection.has(entry.id) && !entry.problem);
  const own = chosen.filter((entry) => !entry.factory);
  const ids = chosen.map((entry) => entry.id);
  const fitsPads = ids.length > 0 && ids.length <= LIMITS.pads && chosen.every((entry) => entry.kind === 'sample');
  const isAll = selection.size >= entries.length;

  const action = (verb: string, some: LibraryEntry[], run: () => unknown) => ({
    title: some.length > 0 ? `${verb} (${some.length})` : verb,
    disabled: some.length === 0,
    onPress: () => attempt(run),
  });
  const forChosen: MenuItem[] = [
    { label: 'Favourite', icon: 'star', disabled: !ids[0], onPress: () => setFavourite(app, ids, true) },
    { label: 'Add tags', icon: 'tag', disabled: !own[0], onPress: () => tagEntries(visit, own) },
    { label: 'Duplicate', icon: 'duplicate', disabled: !ids[0], onPress: () => duplicateEntries(visit, chosen) },
    {
      label: 'Make a drum set',
      icon: 'drums',
      detail: fitsPads ? undefined : `Select 1 to ${LIMITS.pads} samples`,
      disabled: !fitsPads,
      onPress: () => gatherDrumSet(visit, chosen),
    },
  ];
  const selectAll: MenuItem = {
    label: isAll ? 'Select none' : 'Select all',
    icon: 'selectAll',
    onPress: () => view.setState({ selection: new Set(isAll ? [] : entries.map((entry) => entry.id)) }),
  };

  return (
    <View className="flex-row items-center gap-2 border-t border-hairline/60 bg-page px-3 py-1.5">
      <MenuButton label="More for the selection" items={[selectAll, ...(isDeleted ? [] : forChosen)]} />
      <View className="flex-1" />
      {isDeleted ? (
        <Button kind="tinted" {...action('Recover', own, () => recoverEntries(visit, own))} />
      ) : (
        <Button kind="tinted" {...action('Share', chosen, () => shareItems(app, ids))} />
      )}
      <Button kind="danger" {...action('Delete', own, () => (isDeleted ? eraseEntries : deleteEntries)(visit, own))} />
    </View>
  );
}
