import { View } from 'react-native';
import { useStore } from 'zustand';

import { captureState } from '@/src/actions/capture/capture';
import { songEditor } from '@/src/actions/song/songEditor';
import { Icon } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { regionById } from '@/src/project/edits/song';
import { overlaps, rangeOfBars, type TickRange } from '@/src/project/edits/spans';
import type { Project } from '@/src/project/schema';

import type { Stretch } from '../canvas/axis';
import { extentOf, ticksOf } from '../canvas/paths';
import type { Area } from '../canvas/viewport';
import { blockOf } from './blocks';
import { BlockName, BlockSheet } from './Lanes';
import { REGION_INSET } from './regionPaths';
import { rowOfRegion, songRows } from './songRows';
import type { SongEditing } from './songTools';

/** Where a range lies, cut off just outside what is drawn. */
function placeOf(time: Stretch, range: TickRange) {
  const [left, width] = extentOf(time, range);
  return { left: time.from + left, width: Math.max(0, width) };
}

/** The selected clip, outlined, with a handle at each end. During a drag it shows where the clip would land. */
export function SelectedRegion({
  editing,
  project,
  area: { time, rows },
}: {
  editing: SongEditing;
  project: Project;
  area: Area;
}) {
  const regionId = useStore(songEditor(editing.app), (state) => state.regionId);
  const dragged = useStore(editing.preview, (state) => state.region);
  const region = dragged ?? regionById(project, regionId ?? '');
  const row = region && rowOfRegion(songRows(project), region);
  const block = row && blockOf(project, region);
  if (!block || !overlaps(block, ticksOf(time))) return null;
  const height = row.height * rows.scale;
  const handle = { backgroundColor: block.color, width: dragged ? 8 : 5 };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0" style={{ top: row.top * rows.scale, height }}>
      <BlockSheet blocks={[block]} time={time} height={height} selected />
      <View
        className="absolute overflow-hidden rounded-md border-2"
        style={{ ...placeOf(time, block), top: REGION_INSET - 1, bottom: REGION_INSET - 1, borderColor: block.color }}
      >
        <View className="absolute bottom-1.5 left-0 h-2/5 rounded-r" style={handle} />
        <View className="absolute bottom-1.5 right-0 h-2/5 rounded-l" style={handle} />
        <BlockName block={block} />
      </View>
    </View>
  );
}

export function SelectedBars({ area: { time, rows } }: { area: Area }) {
  const { range } = useStore(songEditor(useApp()));
  if (!range || !overlaps(range, ticksOf(time))) return null;
  return (
    <View
      className="pointer-events-none absolute border-x-2 border-range bg-range/15"
      style={{ ...placeOf(time, range), top: rows.from, height: rows.to - rows.from }}
    />
  );
}

/** Behind the bar numbers: the selection, and above it the loop and the bars that are being recorded over. */
export function RulerRanges({ project: { songLoop, timeSig }, time }: { project: Project; time: Stretch }) {
  const app = useApp();
  const { range } = useStore(songEditor(app));
  const armedRange = useStore(captureState(app), (state) => state.armedRange);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {range && (
        <View
          className="absolute bottom-0 top-4 rounded-t-md border-x-4 border-t-2 border-range bg-range/30"
          style={placeOf(time, range)}
        />
      )}
      {songLoop.enabled && (
        <View
          className="absolute top-0 h-3.5 justify-center overflow-hidden rounded bg-range"
          style={placeOf(time, rangeOfBars(songLoop, timeSig))}
        >
          <View className="ml-1 w-3">
            <Icon name="loop" size={12} tone="onBright" />
          </View>
        </View>
      )}
      {armedRange && <View className="absolute top-0 h-3.5 rounded bg-danger" style={placeOf(time, armedRange)} />}
    </View>
  );
}
