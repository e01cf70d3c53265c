import { memo } from 'react';
import { View } from 'react-native';

import { activation } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';
import { trackAt } from '@/src/project/lookup';

import { CELL_MARGIN, type GridLayout } from './gridLayout';
import { QueuedOutline } from './QueuedOutline';
import { StateMark } from './StateMark';
import type { GridGestures } from './useGridGestures';

interface TrackStopProps {
  track: number;
  layout: GridLayout;
  gestures: GridGestures;
}

export const TrackStop = memo(function TrackStop({ track, layout, gestures }: TrackStopProps) {
  const colors = useColors();
  const name = useProject((project) => trackAt(project, track).name);
  const busy = useLaunch(({ decks }) =>
    Boolean(decks[0].tracks[track]?.playingClipId ?? decks[0].tracks[track]?.queuedClipId),
  );
  const stopping = useLaunch(({ decks }) => decks[0].tracks[track]?.queued === 'stop');
  const { cellWidth, barHeight, radius } = layout;
  return (
    <View
      {...activation(() => gestures.stopTrack(track))}
      testID={`stop-${track}`}
      aria-label={`Stop ${name}`}
      style={{ position: 'absolute', left: track * cellWidth, width: cellWidth, height: barHeight }}
    >
      <View
        className={`absolute inset-y-1.5 items-center justify-center ${busy ? 'bg-fill' : ''}`}
        style={{ left: CELL_MARGIN, right: CELL_MARGIN, borderRadius: radius }}
      >
        <StateMark state="stopping" size={14} color={busy ? colors.ink : colors.hairline} />
        {busy && stopping && <QueuedOutline color={colors.muted} radius={radius} />}
      </View>
    </View>
  );
});
