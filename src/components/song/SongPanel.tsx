import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { movePoint } from '@/src/actions/automation/lanes';
import { putRegion } from '@/src/actions/song/regions';
import { selectInSong, songEditor } from '@/src/actions/song/songEditor';
import { Button, NumberField, RoundButton, Slider } from '@/src/components/controls';
import { formatValue, valueAt } from '@/src/devices/params';
import { useAction } from '@/src/hooks/useApp';
import { regionById } from '@/src/project/edits/song';
import { barsOfRange, rangeOfBars, type Span } from '@/src/project/edits/spans';
import { LAST_BAR, type Project } from '@/src/project/schema';

import { PanelHint, PanelRow } from '../canvas/EditorBars';
import { rowOfTarget, songRows } from './songRows';
import type { SongEditing } from './songTools';

type Bars = Pick<Span, 'startBar' | 'lengthBars'>;

interface SongPanelProps {
  editing: SongEditing;
  project: Project;
  onExport: () => void;
}

/** The selection as numbers, which also serves those who cannot drag. */
export function SongPanel({ editing, project, onExport }: SongPanelProps) {
  const run = useAction();
  const { range, regionId, point } = useStore(songEditor(editing.app));
  const preview = useStore(editing.preview);
  const region = preview.region ?? regionById(project, regionId ?? '');
  const row = point && rowOfTarget(songRows(project), point.target);
  const chosen = row?.lane.points[point?.index ?? -1];
  const deselect = <RoundButton icon="close" label="Deselect" iconSize={18} onPress={() => run(selectInSong)} />;

  if (range) {
    const select = (bars: Bars) => run(selectInSong, { range: rangeOfBars(bars, project.timeSig) });
    return (
      <BarFields bars={barsOfRange(range, project.timeSig)} decimals={0} leading={deselect} onChange={select}>
        <Button title="Export" label="Export selection" onPress={onExport} />
      </BarFields>
    );
  }
  if (region) {
    const change = (bars: Bars) => run(putRegion, 'Move clip', { ...region, ...bars });
    return <BarFields bars={region} decimals={2} leading={deselect} onChange={change} />;
  }
  if (!point || !row || !chosen) return <PanelHint>Tap the ruler to seek. Drag it to select bars.</PanelHint>;
  const { spec } = row.param;
  return (
    <View className="flex-row items-center gap-2 pl-4">
      {deselect}
      <View className="flex-1">
        <Slider
          label={spec.label}
          layout="stacked"
          value={(preview.point ?? chosen).value}
          format={(position) => formatValue(spec, valueAt(spec, position))}
          onCommit={(value) => run(movePoint, point.target, point.index, { ...chosen, value })}
        />
      </View>
    </View>
  );
}

interface BarFieldsProps {
  bars: Bars;
  decimals: number;
  leading: ReactNode;
  onChange: (bars: Bars) => void;
}

function BarFields({
  bars: { startBar, lengthBars },
  decimals,
  leading,
  onChange,
  children,
}: PropsWithChildren<BarFieldsProps>) {
  const field = { max: LAST_BAR, decimals, width: 58 };
  return (
    <PanelRow>
      {leading}
      <NumberField
        {...field}
        label="Start bar"
        unit="start"
        min={1}
        value={startBar}
        onCommit={(bar) => onChange({ startBar: bar, lengthBars })}
      />
      <NumberField
        {...field}
        label="Length in bars"
        unit="bars"
        min={decimals > 0 ? 0.25 : 1}
        value={lengthBars}
        onCommit={(bars) => onChange({ startBar, lengthBars: bars })}
      />
      {children}
    </PanelRow>
  );
}
