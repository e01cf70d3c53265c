import { useStore } from 'zustand';

import { Button } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

import { PanelRow } from '../canvas/EditorBars';

const LONGEST_COUNT_IN = 2;

export function RecordOptions() {
  const { settings } = useApp();
  const { countInBars, recordQuantize } = useStore(settings);
  return (
    <PanelRow>
      <Button
        title={countInBars === 0 ? 'No count-in' : `Count-in ${countInBars}`}
        onPress={() => settings.setState({ countInBars: countInBars < LONGEST_COUNT_IN ? countInBars + 1 : 0 })}
      />
      <Button
        title="Quantize"
        label="Quantize while recording"
        selected={recordQuantize}
        onPress={() => settings.setState({ recordQuantize: !recordQuantize })}
      />
    </PanelRow>
  );
}
