import { View } from 'react-native';

import { removeLayer } from '@/src/actions/layers';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { Hairline, RoundButton, Row, Section } from '@/src/components/controls';
import { PresetBar } from '@/src/components/presets/PresetBar';
import { findDevice } from '@/src/devices/catalog';
import { useAction } from '@/src/hooks/useApp';
import { LIMITS } from '@/src/music/limits';
import type { Layer, Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

import { LayerPanel } from './LayerPanel';

interface LayersProps {
  track: Track;
  chosen: Layer | undefined;
  onChoose: (layerId: string) => void;
  /** The pad to show, if the chosen layer is a drum set. */
  pad: number;
}

/** A part's instruments, and the controls of the chosen one. */
export function Layers({ track: { index: trackIndex, layers, color }, chosen, onChoose, pad }: LayersProps) {
  const run = useAction();
  const full = layers.length >= LIMITS.layers;
  return (
    <>
      <Section title="Layers" footer={full ? `A part holds at most ${LIMITS.layers} layers.` : undefined}>
        {layers.map((layer, slot) => (
          <Row
            key={layer.id}
            title={`${slot + 1}. ${findDevice(layer.device)?.name ?? 'Unavailable'}`}
            icon={layer === chosen ? 'checked' : 'unchecked'}
            onPress={() => onChoose(layer.id)}
            trailing={
              <RoundButton
                icon="delete"
                kind="plain"
                label={`Remove layer ${slot + 1}`}
                onPress={() => run(removeLayer, trackIndex, layer.id)}
              />
            }
          />
        ))}
        <Row
          icon="add"
          title="Add layer"
          tone="accent"
          disabled={full}
          onPress={() => openBrowser({ type: 'newLayer', trackIndex })}
        />
      </Section>
      {chosen && (
        <View key={chosen.id} className="gap-2 rounded-group bg-card p-4">
          <View className="-mx-4 -mt-3">
            <PresetBar subject={{ type: 'layer', layerId: chosen.id }} label={chosen.pads ? 'Drum set' : undefined} />
            <Hairline />
          </View>
          <LayerPanel layer={chosen} pad={pad} color={swatch(color)} />
        </View>
      )}
    </>
  );
}
