import type { App } from '@/src/actions/app';
import { isEdited, revertToPreset, takeNewVersion } from '@/src/actions/library/load';
import { canUpdate, soundToSave, updatePreset } from '@/src/actions/library/save';
import { entryById } from '@/src/actions/library/state';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { showToast, type MenuItem } from '@/src/components/controls';
import type { LibraryEntry } from '@/src/library/entries';
import { linkOf, type PresetSubject } from '@/src/library/subjects';
import type { Project } from '@/src/project/schema';

import { askToSave } from './SaveDialog';

export function presetStatus(project: Project, subject: PresetSubject, entry: LibraryEntry | undefined) {
  const stamp = linkOf(project, subject)?.presetStamp;
  const isKept = stamp !== undefined && entry !== undefined && !entry.problem;
  return {
    name: stamp && (entry?.name ?? stamp.name),
    isEmpty: !soundToSave(project, subject),
    isEdited: isEdited(project, subject),
    isKept,
    hasNewer: isKept && !entry.deletedAt && (entry.revision ?? 0) > stamp.revision,
    canUpdate: isKept && canUpdate(subject, entry),
  };
}

export async function update(app: App, subject: PresetSubject): Promise<void> {
  const { name } = await updatePreset(app, subject);
  showToast({
    kind: 'success',
    headline: `Updated “${name}”`,
    cause: 'Other projects keep the version that they loaded.',
  });
}

/** Everything that can be done with a subject's preset, for the menu of any screen. */
export function presetMenu(app: App, subject: PresetSubject): MenuItem[] {
  const { project } = app.document;
  const status = presetStatus(project, subject, entryById(app, linkOf(project, subject)?.presetRef ?? ''));
  const noun = { layer: 'preset', part: 'preset', slot: 'preset', chain: 'chain', pattern: 'pattern' }[subject.type];
  const items: (MenuItem | false)[] = [
    { label: `Load a ${noun}…`, icon: 'browser', onPress: () => openBrowser(subject) },
    status.isEdited &&
      status.canUpdate &&
      !status.isEmpty && {
        label: 'Update',
        detail: `Saves over “${status.name}”`,
        icon: 'save',
        onPress: () => update(app, subject),
      },
    { label: `Save as ${noun}…`, icon: 'duplicate', disabled: status.isEmpty, onPress: () => askToSave(app, subject) },
    status.isEdited &&
      status.isKept && {
        label: 'Revert',
        detail: `Back to “${status.name}”`,
        icon: 'reset',
        onPress: () => revertToPreset(app, subject),
      },
    status.hasNewer && {
      label: 'Take the newer version',
      icon: 'refresh',
      onPress: () => takeNewVersion(app, subject),
    },
  ];
  return items.filter((item) => item !== false);
}
