import { useState } from 'react';
import { useStore } from 'zustand';

import { setLearning } from '@/src/actions/midi/mappings';
import { midiState } from '@/src/actions/midi/midiState';
import { Row, Section, SwitchRow } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { resolveTarget } from '@/src/project/targets';

import { MappingDialog } from './MappingDialog';

export function MappingSection() {
  const app = useApp();
  const project = useStore(app.document.store, (state) => state.project);
  const { inputs, learning } = useStore(midiState(app));
  const ignored = useStore(app.settings, (settings) => settings.ignoredMidiDevices);
  const [editedId, setEditedId] = useState<string>();
  const edited = project?.midiMappings.find(({ id }) => id === editedId);

  return (
    <>
      <Section title="MIDI learn" footer={project ? `Mappings are saved with “${project.name}”.` : undefined}>
        <SwitchRow
          icon="learn"
          title="Learn a knob"
          detail={
            project ? 'Touch any control in the project, then turn a knob.' : 'Open a project to map its controls.'
          }
          disabled={!project}
          value={learning}
          onChange={(on) => setLearning(app, on)}
        />
        {project?.midiMappings.map(({ id, target, deviceId, deviceName, channel, cc, mode }) => {
          const param = resolveTarget(project, target);
          const isActive = param && inputs.some((input) => input.id === deviceId) && !ignored.includes(deviceId);
          return (
            <Row
              key={id}
              testID="midi-mapping"
              icon="knob"
              tone={isActive ? 'ink' : 'muted'}
              title={param ? `${param.owner.title} · ${param.spec.label}` : 'Removed control'}
              detail={`${deviceName} · channel ${channel + 1} · CC ${cc} · ${mode}`}
              value={isActive ? 'Active' : 'Inactive'}
              chevron
              onPress={() => setEditedId(id)}
            />
          );
        })}
      </Section>
      {project && edited && (
        <MappingDialog
          mapping={edited}
          spec={resolveTarget(project, edited.target)?.spec}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
