import { useStore } from 'zustand';

import { setMidiOut } from '@/src/actions/midi/midiOut';
import { midiState } from '@/src/actions/midi/midiState';
import { askChoice, Row, Section } from '@/src/components/controls';
import { useAction, useApp } from '@/src/hooks/useApp';
import { MIDI_CHANNELS } from '@/src/midi/messages';
import type { Track } from '@/src/project/schema';

const NO_OUTPUT = 'none';
const CHANNELS = Array.from({ length: MIDI_CHANNELS }, (_, index) => ({
  value: String(index),
  label: `Channel ${index + 1}`,
}));

export function TrackOutputSection() {
  const app = useApp();
  const run = useAction();
  const tracks = useStore(app.document.store, (state) => state.project?.tracks) ?? [];
  const outputs = useStore(midiState(app), (state) => state.outputs);
  const routed = tracks.filter((track) => track.midiOut);
  if (tracks.length === 0 || (outputs.length === 0 && routed.length === 0)) return null;

  async function route({ index, name, midiOut }: Track) {
    const options = [
      { value: NO_OUTPUT, label: 'No output' },
      ...outputs.map((each) => ({ value: each.id, label: each.name })),
    ];
    const deviceId = await askChoice({ title: `Send ${name} to`, options, selected: midiOut?.deviceId ?? NO_OUTPUT });
    if (!deviceId) return;
    if (deviceId === NO_OUTPUT) return run(setMidiOut, index, undefined);
    const channel = await askChoice({
      title: 'MIDI channel',
      options: CHANNELS,
      selected: String(midiOut?.channel ?? 0),
    });
    if (channel) await run(setMidiOut, index, { deviceId, channel: Number(channel) });
  }

  async function chooseTrack() {
    const id = await askChoice({
      title: 'Track',
      options: tracks.map((each) => ({ value: each.id, label: each.name })),
    });
    const track = tracks.find((each) => each.id === id);
    if (track) await route(track);
  }

  return (
    <Section title="MIDI outputs">
      {routed.map((track) => {
        const output = outputs.find(({ id }) => id === track.midiOut?.deviceId);
        const detail = `${output?.name ?? 'Not connected'} · channel ${(track.midiOut?.channel ?? 0) + 1}`;
        return (
          <Row key={track.id} icon="note" title={track.name} detail={detail} chevron onPress={() => route(track)} />
        );
      })}
      <Row
        icon="add"
        title="Send a track’s notes"
        tone="accent"
        disabled={outputs.length === 0}
        onPress={chooseTrack}
      />
    </Section>
  );
}
