import { memo, useMemo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { RoundButton } from '@/src/components/controls';
import { ControllerOutline } from '@/src/components/midi/ControllerOutline';
import { useApp } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { LIMITS } from '@/src/music/limits';

import { FrozenPanes } from './FrozenPanes';
import { GridCell } from './GridCell';
import { CELL_MARGIN, layOutGrid, type GridLayout } from './gridLayout';
import { SceneHeader } from './SceneHeader';
import { sessionView } from './sessionView';
import { StopAll } from './StopAll';
import { TapArea } from './TapArea';
import { ScrollWatch } from './taps';
import { TrackHeader } from './TrackHeader';
import { TrackStop } from './TrackStop';
import { useGridGestures } from './useGridGestures';

const TRACKS = Array.from({ length: LIMITS.tracks }, (_, track) => track);
const SCENES = Array.from({ length: LIMITS.scenes }, (_, scene) => scene);
const cellOf = (index: number) => ({ track: index % LIMITS.tracks, scene: Math.floor(index / LIMITS.tracks) });

export const ClipGrid = memo(function ClipGrid() {
  const [{ width, height }, onLayout] = useSize();
  const zoom = useStore(sessionView(useApp()), (view) => view.zoom);
  const layout = useMemo(() => layOutGrid(width, height, zoom), [width, height, zoom]);
  return (
    <View testID="clip-grid" className="flex-1 overflow-hidden" onLayout={onLayout}>
      {width > 0 && <GridPanes key={layout.zoom} layout={layout} />}
    </View>
  );
});

function GridPanes({ layout }: { layout: GridLayout }) {
  const view = sessionView(useApp());
  const gestures = useGridGestures();
  const [scroll] = useState(() => new ScrollWatch());
  const { well } = useColors();
  const { zoom, cellWidth, cellHeight, sceneWidth, barHeight, radius } = layout;
  const emptyStyle = useMemo<ViewStyle>(
    () => ({ position: 'absolute', inset: CELL_MARGIN, borderRadius: radius, backgroundColor: well }),
    [radius, well],
  );
  const shared = { layout, gestures };
  const bar = { scroll, columns: LIMITS.tracks, rows: 1, cellWidth, cellHeight: barHeight };
  const rows = { scroll, rows: LIMITS.scenes, cellHeight };
  const corner = { width: sceneWidth, height: barHeight };

  return (
    <>
      <FrozenPanes
        leftWidth={sceneWidth}
        scrollEnabled={zoom === 'close'}
        onScroll={scroll.note}
        top={
          <TapArea {...bar} onTap={gestures.tapTrack} onHold={gestures.holdTrack}>
            {TRACKS.map((track) => (
              <TrackHeader key={track} track={track} {...shared} />
            ))}
          </TapArea>
        }
        left={
          <TapArea {...rows} columns={1} cellWidth={sceneWidth} onTap={gestures.tapScene} onHold={gestures.holdScene}>
            {SCENES.map((scene) => (
              <SceneHeader key={scene} scene={scene} {...shared} />
            ))}
          </TapArea>
        }
        bottom={
          <TapArea {...bar} onTap={gestures.stopTrack}>
            {TRACKS.map((track) => (
              <TrackStop key={track} track={track} {...shared} />
            ))}
          </TapArea>
        }
      >
        <TapArea
          {...rows}
          columns={LIMITS.tracks}
          cellWidth={cellWidth}
          onTap={(index) => gestures.tapCell(cellOf(index))}
          onHold={(index) => gestures.holdCell(cellOf(index))}
        >
          {SCENES.flatMap((scene) =>
            TRACKS.map((track) => (
              <GridCell key={`${track}-${scene}`} track={track} scene={scene} emptyStyle={emptyStyle} {...shared} />
            )),
          )}
          <ControllerOutline columnWidth={cellWidth} rowHeight={cellHeight} />
        </TapArea>
      </FrozenPanes>
      <View className="absolute left-0 top-0 items-center bg-page" style={corner}>
        <RoundButton
          kind="plain"
          icon={zoom === 'close' ? 'zoomOut' : 'zoomIn'}
          label={zoom === 'close' ? 'Show whole grid' : 'Zoom in'}
          onPress={() => view.setState({ zoom: zoom === 'close' ? 'whole' : 'close' })}
        />
      </View>
      <View className="absolute bottom-0 left-0 bg-page" style={corner}>
        <StopAll layout={layout} />
      </View>
    </>
  );
}
