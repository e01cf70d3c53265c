import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import type { App } from '@/src/actions/app';
import { libraryOf } from '@/src/actions/library/state';
import { attempt, Pills, RoundButton, Screen, SearchField } from '@/src/components/controls';
import { DetailsDialog } from '@/src/components/presets/DetailsDialog';
import { goBack } from '@/src/components/shell/navigation';
import { useApp } from '@/src/hooks/useApp';
import { useEntry, useLibrary } from '@/src/hooks/useLibrary';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import type { LibraryEntry } from '@/src/library/entries';
import {
  ALL_KINDS,
  allEntries,
  categoriesOf,
  fileEntries,
  folderTitle,
  kindOfFolder,
  withMarked,
  type FolderId,
} from '@/src/library/folders';
import { KINDS_FOR, trackOfDestination, type Destination } from '@/src/library/placing';
import type { RecordKind } from '@/src/library/records';
import { searched } from '@/src/library/search';
import { layerById } from '@/src/library/subjects';
import { SIDEBAR_WIDTH } from '@/src/theme/metrics';

import { closeRow, openFolder } from './browse';
import { BrowserHeader, ImportButton, ListButtons } from './BrowserHeader';
import { newView, useView, useVisit, VisitContext, type Visit } from './browserView';
import { purposeOf } from './destinations';
import { EntryList } from './EntryList';
import { FolderTree } from './FolderTree';
import { InfoDialog } from './InfoDialog';
import { destinationOfQuery } from './openBrowser';
import { SelectionBar } from './SelectionBar';
import { TryBar } from './TryBar';

/** What replaces a sound is most likely of its kind. A new layer could be anything, so it starts at the tree. */
function firstFolder(app: App, to: Destination | undefined): FolderId | null {
  if (!to || to.type === 'newLayer') return null;
  if (to.type !== 'part' && to.type !== 'layer') return KINDS_FOR[to.type][0]!;
  const { project } = app.document;
  const layer = to.type === 'layer' ? layerById(project, to.layerId) : trackOfDestination(project, to)?.layers[0];
  return layer ? (layer.device === 'drums' ? 'drumset' : 'instrument') : null;
}

export function BrowserScreen() {
  const app = useApp();
  const query = useLocalSearchParams();
  const [visit] = useState((): Visit => {
    const to = app.document.isOpen ? destinationOfQuery(query) : undefined;
    return { app, to, view: newView(firstFolder(app, to)) };
  });
  useFocusEffect(
    useCallback(() => {
      void attempt(() => libraryOf(app).refresh());
      return () => closeRow(visit);
    }, [app, visit]),
  );
  return (
    <VisitContext value={visit}>
      <Panes kinds={visit.to ? KINDS_FOR[visit.to.type] : ALL_KINDS} />
      <OpenDialog />
    </VisitContext>
  );
}

function useFiledEntries(kinds: readonly RecordKind[]) {
  const order = useView((view) => view.order);
  const own = useLibrary((library) => library.entries);
  const favourites = useLibrary((library) => library.favourites);
  const recents = useLibrary((library) => library.recents);
  const filed = useMemo(() => fileEntries(allEntries(own, order), kinds), [own, order, kinds]);
  return useMemo(() => withMarked(filed, { favourites, recents }), [filed, favourites, recents]);
}

/** Android's back button leaves a folder before it leaves the Browser. */
function useSystemBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
      return () => subscription.remove();
    }, [onBack]),
  );
}

function Panes({ kinds }: { kinds: readonly RecordKind[] }) {
  const visit = useVisit();
  const { view, to } = visit;
  const { wide } = useWindowShape();
  const folders = useFiledEntries(kinds);
  const folder = useView((state) => state.folder);
  const category = useView((state) => state.category);
  const isSearching = useView((state) => state.query !== '');
  const purpose = useProject((project) => to && purposeOf(project, to));

  const shown = folder ?? 'all';
  const inFolder = folders.get(shown);
  const categories = useMemo(() => (kindOfFolder(shown) ? categoriesOf(inFolder ?? []) : []), [shown, inFolder]);
  const inCategory = useMemo(
    () => (category ? inFolder?.filter((entry) => entry.category === category) : inFolder) ?? [],
    [inFolder, category],
  );

  const showsTree = !wide && !folder && !isSearching;
  const toTree = useCallback(() => openFolder(visit, null), [visit]);
  useSystemBack(wide || showsTree ? undefined : toTree);
  const pills = [{ value: null, label: 'All' }, ...categories.map((name) => ({ value: name, label: name }))];

  return (
    <Screen testID="browser" grouped={showsTree}>
      <View className="flex-1 flex-row">
        {wide && (
          <View className="border-r border-hairline/60 bg-grouped" style={{ width: SIDEBAR_WIDTH }}>
            <BrowserHeader title="Browser" onBack={goBack} />
            <FolderTree folders={folders} kinds={kinds} />
          </View>
        )}
        <View className="flex-1">
          <BrowserHeader
            title={folder || wide ? folderTitle(shown) : 'Browser'}
            subtitle={purpose}
            onBack={wide ? undefined : showsTree ? goBack : toTree}
          >
            {showsTree ? <ImportButton /> : <ListButtons isEmpty={inCategory.length === 0} />}
            {!showsTree && !wide && to && <RoundButton icon="close" label="Close the Browser" onPress={goBack} />}
          </BrowserHeader>
          <Search />
          {(categories.length > 1 || category) && (
            <Pills
              label="Category"
              options={pills}
              value={category}
              onChange={(name) => view.setState({ category: name })}
            />
          )}
          {showsTree ? <FolderTree folders={folders} kinds={kinds} /> : <Results among={inCategory} folder={shown} />}
        </View>
      </View>
    </Screen>
  );
}

function Search() {
  const { view } = useVisit();
  const query = useView((state) => state.query);
  return (
    <View className="px-4 pb-2">
      <SearchField
        label="Search names and tags"
        value={query}
        onChangeText={(text) => view.setState({ query: text })}
      />
    </View>
  );
}

function Results({ among, folder }: { among: readonly LibraryEntry[]; folder: FolderId }) {
  // The field shows each letter at once, and the list follows.
  const query = useDeferredValue(useView((state) => state.query));
  const selection = useView((state) => state.selection);
  const trying = useView((state) => state.trying);
  const entries = useMemo(() => searched(among, query), [among, query]);
  return (
    <>
      <EntryList entries={entries} folder={folder} />
      {selection && <SelectionBar entries={entries} selection={selection} isDeleted={folder === 'deleted'} />}
      {trying && <TryBar entries={entries} to={trying} />}
    </>
  );
}

function OpenDialog() {
  const { view } = useVisit();
  const dialog = useView((state) => state.dialog);
  const entry = useEntry(dialog?.id);
  const close = () => view.setState({ dialog: null });
  if (!entry) return null;
  return dialog?.type === 'info' ? (
    <InfoDialog entry={entry} onClose={close} />
  ) : (
    <DetailsDialog entry={entry} onClose={close} />
  );
}
