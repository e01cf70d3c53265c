import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row, Section, Segmented, Slider } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { SILENT_DB } from '@/src/music/units';
import { BUFFER_SIZES } from '@/src/settings/settings';

const dbAt = (position: number) => Math.round((1 - position) * SILENT_DB) || 0;

export function AudioSection() {
  const { settings } = useApp();
  const bufferFrames = useStore(settings, (state) => state.bufferFrames);
  const previewVolumeDb = useStore(settings, (state) => state.previewVolumeDb);
  return (
    <Section title="Audio">
      <View>
        <Row
          icon="buffer"
          title="Buffer size"
          detail="Smaller answers sooner. Choose a larger one if the sound crackles."
        />
        <View className="px-4 pb-2">
          <Segmented
            label="Buffer size"
            options={BUFFER_SIZES.map((value) => ({ value, label: String(value) }))}
            value={bufferFrames}
            onChange={(frames) => settings.setState({ bufferFrames: frames })}
          />
        </View>
      </View>
      <LatencyRow />
      <View className="px-4 pt-3">
        <Slider
          label="Preview volume"
          layout="stacked"
          value={1 - previewVolumeDb / SILENT_DB}
          format={(position) => (dbAt(position) <= SILENT_DB ? 'Off' : `${dbAt(position)} dB`)}
          resetTo={1}
          onCommit={(position) => settings.setState({ previewVolumeDb: dbAt(position) })}
        />
      </View>
    </Section>
  );
}

const LATENCY_REFRESH_MS = 500;

/** A device reports its latency some time after it starts, and sends no word of a change. */
function LatencyRow() {
  const { engine } = useApp();
  const [seconds, setSeconds] = useState(() => engine.latencySec());
  useEffect(() => {
    const timer = setInterval(() => setSeconds(engine.latencySec()), LATENCY_REFRESH_MS);
    return () => clearInterval(timer);
  }, [engine]);
  return <Row testID="latency" icon="tempo" title="Output latency" value={`${Math.round(seconds * 1000)} ms`} />;
}
