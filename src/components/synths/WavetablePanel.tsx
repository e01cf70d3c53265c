import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { listEntries } from '@/src/actions/library/state';
import { loadWavetable, pickWavetable, setWavetable, wavetableOutlines } from '@/src/actions/synths/wavetables';
import { Button, Row, showMenu } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { FACTORY_WAVETABLES, factoryWavetable } from '@/src/devices/synths/factoryWavetables';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { counted } from '@/src/library/entries';
import { findLayer } from '@/src/project/sampledLayers';

import { WavePicture } from './WavePicture';

export function WavetablePanel({ layerId }: { layerId: string }) {
  const run = useAction();
  const table = useProject((project) => findLayer(project, layerId)?.wavetable);
  const position = useProject((project) => Number(findLayer(project, layerId)?.params.position ?? 0));
  const shown = table && 'filePath' in table ? table : factoryWavetable(table?.factory);
  const [outlines, setOutlines] = useState<number[][]>([]);

  useEffect(() => {
    let isCurrent = true;
    void run(wavetableOutlines, table).then((drawn) => isCurrent && setOutlines(drawn ?? []));
    return () => void (isCurrent = false);
  }, [run, table]);

  async function offerTables() {
    const own = (await run(listEntries, ['wavetable'])) ?? [];
    const items = [
      ...own.map(({ id, name }) => ({ label: name, onPress: () => run(loadWavetable, layerId, id) })),
      ...FACTORY_WAVETABLES.map(({ id, name }) => ({
        label: name,
        onPress: () => run(setWavetable, layerId, { factory: id }),
      })),
    ];
    showMenu({ title: 'Wavetable', items: items.map((item) => ({ ...item, checked: item.label === shown.name })) });
  }

  return (
    <View className="gap-3">
      <WavePicture
        outlines={outlines}
        width="100%"
        height={140}
        current={Math.round(position * (outlines.length - 1))}
      />
      <Row
        icon="wavetable"
        title={shown.name}
        detail={counted(shown.frames, 'frame')}
        chevron
        onPress={offerTables}
        trailing={<Button title="Import" label="Import wavetable" onPress={() => run(pickWavetable, layerId)} />}
      />
      <DevicePanel ownerId={layerId} />
    </View>
  );
}
