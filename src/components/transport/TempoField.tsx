import { useRef } from 'react';

import { setTempo } from '@/src/actions/transport';
import { NumberField } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { LIMITS } from '@/src/music/limits';
import { newId } from '@/src/project/ids';

export function TempoField({ width, testID }: { width: number; testID?: string }) {
  const run = useAction();
  const tempo = useProject((project) => project.tempo);
  const gesture = useRef('');
  return (
    <NumberField
      testID={testID}
      label="Tempo"
      unit="BPM"
      value={tempo}
      min={LIMITS.minTempo}
      max={LIMITS.maxTempo}
      decimals={2}
      width={width}
      onStart={() => (gesture.current = newId())}
      onMove={(bpm) => run(setTempo, bpm, gesture.current)}
    />
  );
}
