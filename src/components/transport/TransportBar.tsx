import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { stop, togglePlay } from '@/src/actions/transport';
import { Icon, Label, RoundButton, Touchable } from '@/src/components/controls';
import { SyncToggle } from '@/src/components/sync/SyncToggle';
import { useAction, useApp } from '@/src/hooks/useApp';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';

import { Position } from './Position';
import { TempoField } from './TempoField';
import { QUANTIZE_NAMES, TimingDialog } from './TimingDialog';

interface TransportBarProps {
  /** Play starts the timeline, not only the grid's clock. */
  song?: boolean;
  /** One more round button, after Play. */
  extra?: ReactNode;
  /** Replaces what Play does while stopped. */
  onStart?: () => void;
}

const FIELD_WIDTH = 58;

export function TransportBar({ song, extra, onStart }: TransportBarProps) {
  const run = useAction();
  return (
    <View
      role="toolbar"
      aria-label="Transport"
      className="h-14 w-full max-w-[480px] flex-row items-center justify-between self-center px-2"
    >
      <View className="flex-row gap-1">
        <TempoField testID="tempo" width={FIELD_WIDTH} />
        <TimingButton />
      </View>
      <View className="flex-row">
        <RoundButton icon="stop" iconSize={24} kind="plain" label="Stop" onPress={() => run(stop)} />
        <PlayButton song={song} onStart={onStart} />
        {extra}
      </View>
      <View className="flex-row">
        <ClickToggle />
        <SyncToggle />
      </View>
    </View>
  );
}

function PlayButton({ song, onStart }: TransportBarProps) {
  const run = useAction();
  const playing = useLaunch((launch) => launch.playing);
  return (
    <RoundButton
      icon="play"
      iconSize={playing ? 22 : 28}
      kind={playing ? 'accent' : 'plain'}
      label="Play"
      selected={playing}
      onPress={() => (onStart && !playing ? onStart() : run(togglePlay, song ? 'song' : 'grid'))}
    />
  );
}

function ClickToggle() {
  const { settings } = useApp();
  const on = useStore(settings, (state) => state.metronome);
  return (
    <RoundButton
      icon="metronome"
      kind="plain"
      label="Metronome"
      selected={on}
      onPress={() => settings.setState({ metronome: !on })}
    />
  );
}

function TimingButton() {
  const [open, setOpen] = useState(false);
  const quantize = QUANTIZE_NAMES[useProject((project) => project.launchQuantize)];
  return (
    <>
      <Touchable
        testID="timing"
        label={`Timing, launch quantize ${quantize}`}
        onPress={() => setOpen(true)}
        className="min-h-11 items-center justify-center rounded-group bg-fill/60"
      >
        <Position width={FIELD_WIDTH} />
        <View className="-mt-0.5 flex-row items-center pl-1">
          <Label variant="tool" tone="muted">
            {quantize}
          </Label>
          <Icon name="up" size={12} tone="muted" />
        </View>
      </Touchable>
      {open && <TimingDialog onClose={() => setOpen(false)} />}
    </>
  );
}
