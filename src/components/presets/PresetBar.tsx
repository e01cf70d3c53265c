import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { takeNewVersion } from '@/src/actions/library/load';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { attempt, Button, Hairline, Icon, Label, RoundButton, showMenu, Touchable } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { useEntry } from '@/src/hooks/useLibrary';
import { useProject } from '@/src/hooks/useProject';
import { linkOf, type PresetSubject } from '@/src/library/subjects';

import { presetMenu, presetStatus, update } from './presetMenu';
import { askToSave } from './SaveDialog';

const NOUNS = { layer: 'Layer', part: 'Whole part', slot: 'Effect', chain: 'Chain', pattern: 'Pattern' };

interface PresetBarProps {
  subject: PresetSubject;
  /** Says what the preset covers, in place of “Layer”, “Whole part” and so on. */
  label?: string;
}

/** A card with the name of the preset that something was loaded from. Tapping the name opens the Browser. */
export function PresetBar({ subject, label = NOUNS[subject.type] }: PresetBarProps) {
  const app = useApp();
  const entry = useEntry(useProject((project) => linkOf(project, subject)?.presetRef));
  const status = useProject(useShallow((project) => presetStatus(project, subject, entry)));
  const name = status.name ?? (status.isEmpty ? 'Empty' : 'Not saved');
  const origin =
    status.name && (entry?.factory ? 'Factory' : status.isKept && !entry?.deletedAt ? 'My library' : 'Deleted');
  const updates = status.isEdited && status.canUpdate;

  return (
    <View testID={`preset-bar-${subject.type}`} className="rounded-group bg-card">
      <View className="flex-row items-center pr-1">
        <Touchable
          label={`Browse. ${label}: ${name}${status.isEdited ? ', edited' : ''}`}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-1 pl-3.5 pr-2"
          onPress={() => openBrowser(subject)}
        >
          <Icon name="browser" tone="accent" />
          <View className="flex-1">
            <Label variant="callout" weight="semibold" tone={status.name ? 'ink' : 'muted'} numberOfLines={1}>
              {name}
            </Label>
            <Label variant="caption" tone="muted" numberOfLines={1}>
              {[label, status.isEdited ? 'edited' : origin].filter(Boolean).join(' · ')}
            </Label>
          </View>
        </Touchable>
        <Button
          kind={status.isEdited ? 'tinted' : 'fill'}
          title={updates ? 'Update' : status.name ? 'Save as' : 'Save'}
          disabled={status.isEmpty}
          onPress={() => attempt(() => (updates ? update : askToSave)(app, subject))}
        />
        <RoundButton
          kind="plain"
          icon="more"
          label={`${label} preset`}
          onPress={() => showMenu({ title: name, items: presetMenu(app, subject) })}
        />
      </View>
      {status.hasNewer && (
        <>
          <Hairline inset={14} />
          <View className="flex-row items-center pl-3.5">
            <Label variant="caption" tone="muted" className="flex-1">
              A newer version is in your library
            </Label>
            <Button kind="plain" title="Take it" onPress={() => attempt(() => takeNewVersion(app, subject))} />
          </View>
        </>
      )}
    </View>
  );
}
