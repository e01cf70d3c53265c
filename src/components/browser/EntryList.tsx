import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';

import { warmPreviews } from '@/src/actions/library/previews';
import { Button, EmptyState, attempt } from '@/src/components/controls';
import type { LibraryEntry } from '@/src/library/entries';
import { folderTitle, kindOfFolder, type FolderId } from '@/src/library/folders';
import { isPresetKind } from '@/src/library/records';

import { importHere } from './browse';
import { useView, useVisit } from './browserView';
import { EntryRow } from './EntryRow';
import { folderIcon } from './looks';

const DRAWN_AHEAD = 120;
const WARM_AFTER_MS = 150;
const OPENING_MS = 80;

const HINTS: Partial<Record<FolderId, string>> = {
  favourites: 'Tap the star on a sound to keep it here.',
  recent: 'What you load and save appears here.',
  deleted: 'What you delete stays here for 30 days.',
  'user-instrument': 'Shape a sound in a track’s Part editor, then tap Save.',
  'user-drumset': 'Build a drum set in a track’s Part editor, then tap Save.',
  'user-effect': 'Save an effect or a whole chain from the Mixer or the Part editor.',
  'user-pattern': 'Hold a scene in the Session, and choose Save as pattern.',
};

function NothingHere({ folder }: { folder: FolderId }) {
  const visit = useVisit();
  const query = useView((view) => view.query.trim());
  const kind = kindOfFolder(folder);
  if (query) {
    return (
      <EmptyState icon="search" title="No results" hint={`Nothing here is named or tagged “${query}”.`}>
        {folder !== 'all' && (
          <Button title="Search everywhere" onPress={() => visit.view.setState({ folder: 'all' })} />
        )}
      </EmptyState>
    );
  }
  const hint = HINTS[folder] ?? 'Import WAV files of up to 5 minutes, SF2 banks or packages.';
  return (
    <EmptyState
      icon={folderIcon(folder)}
      title={kind ? 'Nothing here yet' : `Nothing in ${folderTitle(folder)}`}
      hint={hint}
    >
      {kind && !isPresetKind(kind) && (
        <Button
          large
          kind="accent"
          icon="import"
          title="Import files"
          onPress={() => attempt(() => importHere(visit))}
        />
      )}
    </EmptyState>
  );
}

const renderItem = ({ item }: { item: LibraryEntry }) => <EntryRow entry={item} />;

/** Rows are keyed by position, so that a search changes their text and remounts none. */
export const EntryList = memo(function EntryList({
  entries,
  folder,
}: {
  entries: readonly LibraryEntry[];
  folder: FolderId;
}) {
  const { app, view } = useVisit();
  const list = useRef<FlashListRef<LibraryEntry>>(null);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const warmSoon = useCallback(() => {
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      const { startIndex = 0, endIndex = -1 } = list.current?.computeVisibleIndices() ?? {};
      void warmPreviews(app, entries.slice(Math.max(0, startIndex), endIndex + 1));
    }, WARM_AFTER_MS);
  }, [app, entries]);
  useEffect(() => {
    warmSoon();
    return () => {
      clearTimeout(pause.current);
      void warmPreviews(app, []);
    };
  }, [app, warmSoon]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const reveal = (id: string | null) => {
      const shown = list.current;
      const layout = shown?.getLayout(shown.props.data?.findIndex((entry) => entry.id === id) ?? -1);
      if (!shown || !layout) return;
      const top = shown.getAbsoluteLastScrollOffset();
      const offset = Math.min(layout.y, Math.max(top, layout.y + layout.height - shown.getWindowSize().height));
      if (offset !== top) shown.scrollToOffset({ offset, animated: true });
    };
    const stop = view.subscribe((now, before) => {
      const isNewList = now.query !== before.query || now.category !== before.category || now.order !== before.order;
      if (isNewList || now.folder !== before.folder) list.current?.scrollToOffset({ offset: 0, animated: false });
      if (now.openId && now.openId !== before.openId) timer = setTimeout(reveal, OPENING_MS, now.openId);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [view]);

  if (entries.length === 0) return <NothingHere folder={folder} />;
  return (
    <FlashList
      ref={list}
      testID="entries"
      data={entries}
      renderItem={renderItem}
      drawDistance={DRAWN_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={warmSoon}
      onScroll={warmSoon}
    />
  );
});
