import type { IconName } from '@/src/components/controls';
import { kindOfFolder, type FolderId } from '@/src/library/folders';
import type { RecordKind } from '@/src/library/records';

export const KIND_LOOKS: Record<RecordKind, { icon: IconName; color: string }> = {
  instrument: { icon: 'keys', color: '#5856D6' },
  drumset: { icon: 'drums', color: '#FF9500' },
  effect: { icon: 'effects', color: '#AF52DE' },
  pattern: { icon: 'pattern', color: '#34C759' },
  sample: { icon: 'sample', color: '#32ADE6' },
  bank: { icon: 'bank', color: '#FF2D55' },
  wavetable: { icon: 'wavetable', color: '#00C7BE' },
  tuning: { icon: 'tuning', color: '#A2845E' },
};

const FOLDER_ICONS: Partial<Record<FolderId, IconName>> = { favourites: 'star', recent: 'recent', deleted: 'delete' };

export function folderIcon(id: FolderId): IconName {
  const kind = kindOfFolder(id);
  return kind ? KIND_LOOKS[kind].icon : (FOLDER_ICONS[id] ?? 'browser');
}
