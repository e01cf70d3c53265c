import { View } from 'react-native';

import { Label } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { SYNTH } from '@/src/devices/synths/synth';

import { ProgramPicker } from './ProgramPicker';

const OSCILLATORS = ['osc1', 'osc2'] as const;
const OSCILLATOR_KEYS = Object.keys(SYNTH.params).filter((key) => key.startsWith('osc'));

export function SynthPanel({ layerId }: { layerId: string }) {
  return (
    <View className="gap-3">
      {OSCILLATORS.map((key) => (
        <View key={key}>
          <Label role="heading" aria-level={3} variant="caption" weight="semibold" tone="muted">
            {SYNTH.params[key]?.group}
          </Label>
          <ProgramPicker layerId={layerId} paramKey={key} />
          <DevicePanel ownerId={layerId} group={SYNTH.params[key]?.group} omit={OSCILLATORS} />
        </View>
      ))}
      <DevicePanel ownerId={layerId} omit={OSCILLATOR_KEYS} />
    </View>
  );
}
