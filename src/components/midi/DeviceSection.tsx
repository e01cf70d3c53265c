import { useState } from 'react';
import { useStore } from 'zustand';

import { attempt } from '@/src/actions/app';
import { midiPort, midiState, type MidiState } from '@/src/actions/midi/midiState';
import { requestMidi, setInputUsed } from '@/src/actions/midi/startMidi';
import { askChoice, Row, Section, SwitchRow } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import type { MidiPort } from '@/src/midi/midiPort';
import { Refusal } from '@/src/music/refusal';

const EMPTY_ROWS: Record<MidiState['access'], { title: string; detail: string }> = {
  unasked: { title: 'Use MIDI devices', detail: 'The browser will ask for your permission.' },
  denied: { title: 'MIDI is not allowed', detail: 'Allow MIDI in this site’s settings, then reload.' },
  unsupported: { title: 'MIDI is not available', detail: 'This browser or device has no MIDI support.' },
  ready: { title: 'No devices', detail: 'Plug in a keyboard or a controller.' },
};

async function pair(bluetooth: NonNullable<MidiPort['bluetooth']>): Promise<void> {
  const found = await bluetooth.find();
  if (!found) return;
  if (found.length === 0) throw new Refusal('No Bluetooth MIDI device found', 'Switch on Bluetooth and the device.');
  const id = await askChoice({
    title: 'Bluetooth MIDI',
    options: found.map(({ id, name }) => ({ value: id, label: name })),
  });
  if (id) await bluetooth.connect(id);
}

export function DeviceSection() {
  const app = useApp();
  const access = useStore(midiState(app), (state) => state.access);
  const inputs = useStore(midiState(app), (state) => state.inputs);
  const ignored = useStore(app.settings, (settings) => settings.ignoredMidiDevices);
  const [searching, setSearching] = useState(false);
  const { bluetooth } = midiPort(app);

  return (
    <Section title="MIDI devices" footer={inputs.length > 0 ? 'Keyboards play the selected track.' : undefined}>
      {inputs.length === 0 && (
        <Row
          icon="midi"
          {...EMPTY_ROWS[access]}
          chevron={access === 'unasked'}
          onPress={access === 'unasked' ? () => requestMidi(app) : undefined}
        />
      )}
      {inputs.map(({ id, name }) => (
        <SwitchRow
          key={id}
          icon="midi"
          title={name}
          value={!ignored.includes(id)}
          onChange={(on) => setInputUsed(app, id, on)}
        />
      ))}
      {bluetooth && (
        <Row
          icon="bluetooth"
          title={searching ? 'Searching…' : 'Connect by Bluetooth'}
          chevron
          disabled={searching}
          onPress={async () => {
            setSearching(true);
            await attempt(app, () => pair(bluetooth));
            setSearching(false);
          }}
        />
      )}
    </Section>
  );
}
