import { DevicePanel } from '@/src/components/params/DevicePanel';
import { BankPanel } from '@/src/components/samplers/BankPanel';
import { SamplerPanel } from '@/src/components/samplers/SamplerPanel';
import { SynthPanel } from '@/src/components/synths/SynthPanel';
import { WavetablePanel } from '@/src/components/synths/WavetablePanel';
import type { Layer } from '@/src/project/schema';

import { DrumSetPanel } from './DrumSetPanel';

export function LayerPanel({ layer, pad, color }: { layer: Layer; pad: number; color: string }) {
  if (layer.pads) return <DrumSetPanel place={{ layerId: layer.id, pad }} pads={layer.pads} color={color} />;
  if (layer.device === 'synth') return <SynthPanel layerId={layer.id} />;
  if (layer.device === 'wavetable') return <WavetablePanel layerId={layer.id} />;
  if (layer.device === 'sampler') return <SamplerPanel layerId={layer.id} />;
  if (layer.device === 'sf2') return <BankPanel layerId={layer.id} />;
  return <DevicePanel ownerId={layer.id} color={color} />;
}
