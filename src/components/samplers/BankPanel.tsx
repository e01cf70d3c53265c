import { View } from 'react-native';

import type { App } from '@/src/actions/app';
import { setBankPreset } from '@/src/actions/samples/editSampler';
import { readStoredBank } from '@/src/audio/files/bankFiles';
import type { NamedFile } from '@/src/audio/files/storedFiles';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { Button, EmptyState, Row, showMenu } from '@/src/components/controls';
import { DevicePanel } from '@/src/components/params/DevicePanel';
import { bankPresets, PERCUSSION_BANK, type BankPreset } from '@/src/formats/sf2/bank';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { bankRefOf, findLayer } from '@/src/project/sampledLayers';
import type { BankRef } from '@/src/project/schema/samples';

import { useFileData } from './useFileData';

const listPresets = async (app: App, file: NamedFile) => bankPresets(await readStoredBank(app.files, file));
const bankLabel = (bank: number) => (bank === PERCUSSION_BANK ? `${bank} (drums)` : String(bank));

function PresetPickers({ layerId, current }: { layerId: string; current: BankRef }) {
  const run = useAction();
  const { data: presets = [], problem } = useFileData(current, listPresets);
  const itemOf = (preset: BankPreset, label: string, checked: boolean) => ({
    label,
    checked,
    onPress: () => run(setBankPreset, layerId, bankRefOf(current, preset)),
  });
  const offerBanks = () =>
    showMenu({
      title: 'Bank',
      items: presets
        .filter((preset, index) => preset.bank !== presets[index - 1]?.bank)
        .map((first) => itemOf(first, bankLabel(first.bank), first.bank === current.bank)),
    });
  const offerPresets = () =>
    showMenu({
      title: 'Preset',
      items: presets
        .filter((preset) => preset.bank === current.bank)
        .map((preset) => itemOf(preset, `${preset.program} ${preset.name}`, preset.program === current.program)),
    });
  const disabled = presets.length === 0;
  return (
    <View className="-mx-4">
      <Row
        icon="bank"
        title={current.name}
        detail={problem}
        chevron
        onPress={() => openBrowser({ type: 'layer', layerId })}
      />
      <Row title="Bank" value={bankLabel(current.bank)} chevron disabled={disabled} onPress={offerBanks} />
      <Row title="Preset" value={current.presetName} chevron disabled={disabled} onPress={offerPresets} />
    </View>
  );
}

export function BankPanel({ layerId }: { layerId: string }) {
  const bank = useProject((project) => findLayer(project, layerId)?.bank);
  if (!bank) {
    return (
      <EmptyState icon="bank" title="No bank" hint="Import an SF2 file in the Browser, then choose it.">
        <Button title="Choose bank" kind="accent" onPress={() => openBrowser({ type: 'layer', layerId })} />
      </EmptyState>
    );
  }
  return (
    <View className="gap-3">
      <PresetPickers layerId={layerId} current={bank} />
      <DevicePanel ownerId={layerId} />
    </View>
  );
}
