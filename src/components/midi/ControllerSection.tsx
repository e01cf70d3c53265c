import { useStore } from 'zustand';

import { chooseProfile } from '@/src/actions/midi/controllers';
import { midiState } from '@/src/actions/midi/midiState';
import { askChoice, Row, Section } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { CONTROLLER_PROFILES, NO_PROFILE } from '@/src/midi/controllers/recognition';

const AUTOMATIC = 'automatic';
const ORDINARY = 'Keys and knobs';

const OPTIONS = [
  { value: AUTOMATIC, label: 'Automatic' },
  { value: NO_PROFILE, label: ORDINARY },
  ...CONTROLLER_PROFILES.map(({ id, name }) => ({ value: id, label: name })),
];

const KNOWN = `Recognised when plugged in: ${CONTROLLER_PROFILES.map(({ name }) => name).join(', ')}.`;

export function ControllerSection() {
  const app = useApp();
  const { inputs, controllers } = useStore(midiState(app));

  async function choose(inputId: string, title: string) {
    const selected = app.settings.getState().controllerProfiles[inputId] ?? AUTOMATIC;
    const choice = await askChoice({ title, options: OPTIONS, selected });
    if (choice) chooseProfile(app, inputId, choice === AUTOMATIC ? undefined : choice);
  }

  return (
    <Section title="Controller profiles" footer={KNOWN}>
      {inputs.length === 0 && <Row icon="controller" title="No controller connected" />}
      {inputs.map(({ id, name }) => (
        <Row
          key={id}
          icon="controller"
          title={name}
          detail={CONTROLLER_PROFILES.find((profile) => profile.id === controllers[id]?.profileId)?.name ?? ORDINARY}
          chevron
          onPress={() => choose(id, name)}
        />
      ))}
    </Section>
  );
}
