import { useState } from 'react';
import { View } from 'react-native';

import { removeLayer } from '@/src/actions/layers';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { RoundButton, Row, Section } from '@/src/components/controls';
import { PresetBar } from '@/src/components/presets/PresetBar';
import { findDevice } from '@/src/devices/catalog';
import { useAction } from '@/src/hooks/useApp';
import { LIMITS } from '@/src/music/limits';
import type { Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

import { LayerPanel } from './LayerPanel';

/** A part's instruments, and the controls of the chosen one. */
export function Layers({ track: { index: trackIndex, layers, color } }: { track: Track }) {
  const run = useAction();
  const [chosenId, choose] = useState<string>();
  const chosen = layers.find((layer) => layer.id === chosenId) ?? layers[0];
  const full = layers.length >= LIMITS.layers;
  return (
    <>
      <Section title="Layers" footer={full ? `A part holds at most ${LIMITS.layers} layers.` : undefined}>
        {layers.map((layer, slot) => (
          <Row
            key={layer.id}
            title={`${slot + 1}. ${findDevice(layer.device)?.name ?? 'Unavailable'}`}
            icon={layer === chosen ? 'checked' : 'unchecked'}
            onPress={() => choose(layer.id)}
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
            {' '}
            <PresetBar subject={{ type: 'layer', layerId: chosen.id }} />
          </View>
          <LayerPanel layer={chosen} color={swatch(color)} />
        </View>
      )}
    </>
  );
}
