import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';

import { clipStateOf } from '@/src/audio/status';
import { activation } from '@/src/components/controls';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';
import { clipAt } from '@/src/project/lookup';

import { ClipFace } from './ClipFace';
import type { GridLayout } from './gridLayout';
import type { GridGestures } from './useGridGestures';

interface GridCellProps {
  track: number;
  scene: number;
  layout: GridLayout;
  gestures: GridGestures;
  emptyStyle: ViewStyle;
}

/** Touches belong to the area around the cells, so an empty one is only two bare views. */
export const GridCell = memo(function GridCell({ track, scene, layout, gestures, emptyStyle }: GridCellProps) {
  const clip = useProject((project) => clipAt(project, track, scene));
  const state = useLaunch(({ decks }) => clipStateOf(decks[0].tracks[track], clip?.id));
  const { cellWidth: width, cellHeight: height } = layout;
  const place = `Track ${track + 1}, scene ${scene + 1}`;
  return (
    <View
      {...activation(
        () => gestures.tapCell({ track, scene }),
        () => gestures.holdCell({ track, scene }),
      )}
      testID={`cell-${track}-${scene}`}
      aria-label={clip ? `${clip.name}, ${place.toLowerCase()}, ${state}` : `${place}, ${state}`}
      style={{ position: 'absolute', left: track * width, top: scene * height, width, height }}
    >
      {clip ? <ClipFace clip={clip} track={track} state={state} layout={layout} /> : <View style={emptyStyle} />}
    </View>
  );
});
