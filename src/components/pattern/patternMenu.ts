import { renameClip } from '@/src/actions/grid/clips';
import { askText, type MenuItem } from '@/src/components/controls';
import { LIMITS } from '@/src/music/limits';

import { quantizeNotes } from './noteCommands';
import { commit, type NoteEditing } from './noteEditing';

export function patternMenu(editing: NoteEditing, onSwitchView: () => void): MenuItem[] {
  const { app, clip, layout } = editing;
  const isEmpty = clip.notes.length === 0;
  async function rename() {
    const name = await askText({ title: 'Rename clip', initial: clip.name, maxLength: LIMITS.nameLength });
    if (name !== null) renameClip(app, clip.id, name);
  }
  return [
    { label: 'Rename', icon: 'rename', onPress: rename },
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
