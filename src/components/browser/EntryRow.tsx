import { memo } from 'react';
import { View } from 'react-native';

import { daysLeft } from '@/src/actions/library/care';
import { attempt, Hairline, Icon, Label, showMenu, Touchable } from '@/src/components/controls';
import { useLibrary, usePreviewState } from '@/src/hooks/useLibrary';
import { counted, type LibraryEntry } from '@/src/library/entries';

import { hear, toggleSelected } from './browse';
import { useView, useVisit } from './browserView';
import { entryMenu } from './entryMenu';
import { KindTile } from './KindTile';
import { PreviewPane } from './PreviewPane';

const LINE = <Hairline inset={64} />;

function captionOf(entry: LibraryEntry, hasFailed: boolean): string {
  if (entry.problem) return entry.problem;
  const status = entry.deletedAt ? `${counted(daysLeft(entry), 'day')} left` : hasFailed && 'No preview';
  const category = entry.category !== entry.summary && entry.category;
  const tags = entry.tags.map((tag) => `#${tag}`).join(' ');
  return [status, category, entry.summary, tags].filter(Boolean).join(' · ');
}

export const EntryRow = memo(function EntryRow({ entry }: { entry: LibraryEntry }) {
  const visit = useVisit();
  const isOpen = useView(({ openId, selection }) => openId === entry.id && !selection);
  const isTried = useView(({ openId, trying }) => openId === entry.id && trying !== null);
  const isSelected = useView(({ selection }) => selection?.has(entry.id));
  const isFavourite = useLibrary(({ favourites }) => favourites.includes(entry.id));
  const hasFailed = usePreviewState(entry)?.status === 'failed';
  const isSelecting = isSelected !== undefined;
  const openMenu = () => showMenu({ title: entry.name, items: entryMenu(visit, entry) });

  return (
    <View testID={`entry-${entry.id}`} className={isTried ? 'bg-wash' : ''}>
      <View className="flex-row items-center pr-2">
        <Touchable
          selected={isSelected}
          aria-expanded={isSelecting ? undefined : isOpen}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2 pl-4"
          onPress={() => (isSelecting ? toggleSelected(visit, entry.id) : attempt(() => hear(visit, entry)))}
          onLongPress={isSelecting ? undefined : openMenu}
        >
          {isSelecting && (
            <Icon name={isSelected ? 'checked' : 'unchecked'} size={24} tone={isSelected ? 'accent' : 'muted'} />
          )}
          <KindTile kind={entry.kind} lit={isOpen} />
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <Label weight="semibold" numberOfLines={1} className="shrink">
                {entry.name}
              </Label>
              {isFavourite && <Icon name="star" size={15} tone="accent" />}
            </View>
            <Label variant="caption" tone={entry.problem ? 'danger' : 'muted'} numberOfLines={1}>
              {captionOf(entry, hasFailed)}
            </Label>
          </View>
        </Touchable>
        {!isSelecting && (
          <Touchable
            label={`More for ${entry.name}`}
            className="h-11 w-11 items-center justify-center"
            onPress={openMenu}
          >
            <Icon name="more" />
          </Touchable>
        )}
      </View>
      {isOpen && !isTried && !entry.problem && <PreviewPane key={entry.id} entry={entry} />}
      {LINE}
    </View>
  );
});
