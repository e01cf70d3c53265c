import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { selectInSong, songEditor } from '@/src/actions/song/songEditor';
import { activation, Label } from '@/src/components/controls';
import { useLaunch } from '@/src/hooks/telemetry';
import { useApp } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';
import { curveOf } from '@/src/project/edits/automation';
import { lengthOf } from '@/src/project/edits/spans';
import type { Project } from '@/src/project/schema';
import { blend } from '@/src/theme/color';
import { swatch } from '@/src/theme/swatches';

import type { Stretch } from '../canvas/axis';
import { barStride, barsName, ticksOf, timeLines } from '../canvas/paths';
import { Sheet } from '../canvas/Sheet';
import type { Area } from '../canvas/viewport';
import { blocksOfRow } from './blocks';
import { blockPaths, curvePaths, REGION_INSET, type Block } from './regionPaths';
import { rowTitle } from './RowTitles';
import { depthOfValue, songRows, type AutomationRow, type SongRow } from './songRows';
import type { SongEditing } from './songTools';

const NARROWEST_NAME = 30;

interface LaneProps<Row = SongRow> {
  project: Project;
  row: Row;
  time: Stretch;
  height: number;
}

/** Each row in view is a sheet of its own, so scrolling up and down redraws none of them. */
export function Lanes({
  editing,
  project,
  area: { time, rows },
}: {
  editing: SongEditing;
  project: Project;
  area: Area;
}) {
  return songRows(project)
    .filter((row) => (row.top + row.height) * rows.scale > rows.from && row.top * rows.scale < rows.to)
    .map((row) => {
      const lane = { project, time, height: row.height * rows.scale };
      return (
        <View key={row.key} className="absolute inset-x-0" style={{ top: row.top * rows.scale, height: lane.height }}>
          <Ground time={time} height={lane.height} timeSig={project.timeSig} isTrack={row.kind === 'track'} />
          {row.kind === 'automation' ? (
            <CurveLane {...lane} row={row} editing={editing} />
          ) : (
            <BlockLane {...lane} row={row} />
          )}
        </View>
      );
    });
}

const Ground = memo(function Ground(props: { time: Stretch; height: number; timeSig: string; isTrack: boolean }) {
  const { time, height, timeSig, isTrack } = props;
  const colors = useColors();
  const width = time.to - time.from;
  return (
    <Sheet x={time} y={{ from: 0, to: height }}>
      {isTrack && <Path d={`M0 0H${width}V${height}H0z`} fill={colors.well} />}
      <Path
        d={`${timeLines(time, barStride(time.scale, timeSig, 16), 0, height)}M0 ${height - 1}H${width}v1H0z`}
        fill={colors.fill}
      />
    </Sheet>
  );
});

export function BlockSheet({
  blocks,
  time,
  height,
  selected,
}: {
  blocks: Block[];
  time: Stretch;
  height: number;
  selected?: boolean;
}) {
  const { page } = useColors();
  return (
    <Sheet x={time} y={{ from: 0, to: height }}>
      {[...blockPaths(blocks, time, height)].flatMap(([color, paths]) => [
        <Path key={`${color} bodies`} d={paths.bodies} fill={blend(color, page, selected ? 0.08 : 0.2)} />,
        <Path key={`${color} headers`} d={paths.headers} fill={blend(color, page, selected ? 0.45 : 0.34)} />,
        <Path key={`${color} notes`} d={paths.notes} fill={color} />,
        <Path key={`${color} repeats`} d={paths.repeats} fill={blend(color, page, 0.55)} />,
      ])}
    </Sheet>
  );
}

export function BlockName({ block }: { block: Block }) {
  return (
    <Label
      variant="tool"
      weight="semibold"
      numberOfLines={1}
      className={`w-full pl-1.5 text-left ${block.notes ? 'pt-0.5' : 'my-auto'}`}
    >
      {block.name}
    </Label>
  );
}

const BlockLane = memo(function BlockLane({ project, row, time, height }: LaneProps) {
  const app = useApp();
  const isTakenOver = useLaunch(
    ({ decks }) => row.kind === 'track' && decks[0].tracks[row.track.index]?.takenOver === true,
  );
  const blocks = blocksOfRow(project, row, ticksOf(time));
  return (
    <View className={`flex-1 ${isTakenOver ? 'opacity-40' : ''}`}>
      <BlockSheet blocks={blocks} time={time} height={height} />
      {blocks
        .filter((block) => lengthOf(block) * time.scale >= NARROWEST_NAME)
        .map((block) => (
          <View
            key={block.key}
            {...(row.kind !== 'scenes' && {
              ...activation(() => selectInSong(app, { regionId: block.key })),
              'aria-label': `${block.name}, ${rowTitle(row)}, ${barsName(block, project.timeSig)}`,
              testID: 'region',
            })}
            className="absolute"
            style={{
              left: block.startTick * time.scale,
              width: lengthOf(block) * time.scale - 2,
              top: REGION_INSET,
              bottom: REGION_INSET,
            }}
          >
            <BlockName block={block} />
          </View>
        ))}
    </View>
  );
});

const HANDLE = 16;

const CurveLane = memo(function CurveLane({
  project,
  row,
  time,
  height,
  editing,
}: LaneProps<AutomationRow> & { editing: SongEditing }) {
  const colors = useColors();
  const { target, points } = row.lane;
  const index = useStore(songEditor(editing.app), ({ point }) => (point?.target === target ? point.index : -1));
  const dragged = useStore(editing.preview, ({ point }) => (index < 0 ? undefined : point));
  const curve = dragged ? points.map((point, at) => (at === index ? dragged : point)) : curveOf(project, target);
  const { line, ground, dots } = curvePaths(curve, time, height);
  const color = row.track ? swatch(row.track.color) : colors.accent;
  const selected = points[index] && curve[index];
  return (
    <>
      <Sheet x={time} y={{ from: 0, to: height }}>
        {points.length > 0 && <Path d={ground} fill={color} fillOpacity={0.14} />}
        <Path
          d={line}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={points.length > 0 ? undefined : '4 5'}
        />
        {points.length > 0 && <Path d={dots} fill={colors.page} stroke={color} strokeWidth={2} />}
      </Sheet>
      {selected && (
        <View
          className="absolute rounded-full border-2 border-ink"
          style={{
            left: selected.tick * time.scale - HANDLE / 2,
            top: depthOfValue(selected.value) * height - HANDLE / 2,
            width: HANDLE,
            height: HANDLE,
            backgroundColor: color,
          }}
        />
      )}
    </>
  );
});
