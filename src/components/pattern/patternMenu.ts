import { renameClip } from '@/src/actions/grid/clips';
import type { MenuItem } from '@/src/components/controls';

import { renameItem } from '../shell/renameItem';
import { quantizeNotes } from './noteCommands';
import { commit, type NoteEditing } from './noteEditing';

export function patternMenu(editing: NoteEditing, onSwitchView: () => void): MenuItem[] {
  const { app, clip, layout } = editing;
  const isEmpty = clip.notes.length === 0;
  return [
    renameItem('Rename clip', clip.name, (name) => renameClip(app, clip.id, name)),
    {
      label: layout.isSteps ? 'Show piano roll' : 'Show drum steps',
      icon: layout.isSteps ? 'keys' : 'pads',
      onPress: onSwitchView,
    },
    { label: 'Quantize', icon: 'quantize', disabled: isEmpty, onPress: () => quantizeNotes(editing) },
    {
      label: 'Clear notes',
      icon: 'delete',
      destructive: true,
      disabled: isEmpty,
      onPress: () => commit(editing, 'Clear notes', { removed: clip.notes, added: [] }),
    },
  ];
}
