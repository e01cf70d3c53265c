import { View } from 'react-native';

import {
  setSlices,
  setWarpBpm,
  sliceAtTransients,
  slicesToClip,
  slicesToDrumSet,
} from '@/src/actions/samples/editSampler';
import { evenSlices } from '@/src/audio/files/slices';
import { warpBpmOf } from '@/src/audio/files/warpTempo';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { Button, EmptyState, Label, NumberField, Row, showMenu } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { FIRST_PAD_NOTE } from '@/src/music/limits';
import { noteName } from '@/src/music/units';
import { findLayer } from '@/src/project/sampledLayers';
import { MAX_WARP_BPM, MIN_WARP_BPM, type SampleRef } from '@/src/project/schema/samples';

import { SliceView } from './SliceView';

const EVEN_COUNTS = [4, 8, 16, 32];
const LOOP_POINTS = ['loopStart', 'loopEnd'];
const KEYS_ONLY = ['root', 'start', 'end', 'loop', ...LOOP_POINTS];

function SliceTools({ layerId, sample }: { layerId: string; sample: SampleRef }) {
  const run = useAction();
  const unsliced = sample.slices.length === 0;
  const offerSlicing = () =>
    showMenu({
      title: 'Slice',
      items: [
        { label: 'At each hit', onPress: () => run(sliceAtTransients, layerId, sample) },
        ...EVEN_COUNTS.map((count) => ({
          label: `${count} even slices`,
          onPress: () => run(setSlices, layerId, evenSlices(count, sample.frames)),
        })),
        { label: 'Remove markers', destructive: true, disabled: unsliced, onPress: () => run(setSlices, layerId, []) },
      ],
    });
  return (
    <View className="gap-2">
      <Label variant="caption" tone="muted">
        {unsliced ? 'No slices yet.' : `${sample.slices.length} slices, from ${noteName(FIRST_PAD_NOTE)} up.`} Tap the
        waveform to add or remove a marker.
      </Label>
      <View className="flex-row flex-wrap gap-2">
        <Button title="Slice" icon="slice" onPress={offerSlicing} />
        <Button title="To clip" disabled={unsliced} onPress={() => run(slicesToClip, layerId)} />
        <Button title="To drum set" disabled={unsliced} onPress={() => run(slicesToDrumSet, layerId)} />
      </View>
    </View>
  );
}

export function SamplerPanel({ layerId }: { layerId: string }) {
  const run = useAction();
  const layer = useProject((project) => findLayer(project, layerId));
  const chooseSample = () => openBrowser({ type: 'sample', layerId });
  if (!layer?.sample) {
    return (
      <EmptyState icon="sample" title="No sample" hint="Choose one to play from the keys.">
        <Button title="Choose sample" kind="accent" onPress={chooseSample} />
      </EmptyState>
    );
  }
  const { sample, params } = layer;
  const sliced = params.mode === 'slices';
  return (
    <View className="gap-3">
      <View className="-mx-4">
        <Row
          icon="sample"
          title={sample.name}
          value={`${(sample.frames / sample.sampleRate).toFixed(1)} s`}
          chevron
          onPress={chooseSample}
        />
      </View>
      <SliceView sample={sample} onSlices={sliced ? (markers) => run(setSlices, layerId, markers) : undefined} />
      {sliced && <SliceTools layerId={layerId} sample={sample} />}
      {(sliced || params.warp === true) && (
        <View className="-mx-4">
          <Row
            icon="warp"
            title="Sample tempo"
            trailing={
              <NumberField
                label="Sample tempo"
                unit="BPM"
                decimals={2}
                value={warpBpmOf(sample)}
                min={MIN_WARP_BPM}
                max={MAX_WARP_BPM}
                onCommit={(bpm) => run(setWarpBpm, layerId, bpm)}
              />
            }
          />
        </View>
      )}
      <DevicePanel ownerId={layerId} omit={sliced ? KEYS_ONLY : params.loop ? [] : LOOP_POINTS} />
    </View>
  );
}
