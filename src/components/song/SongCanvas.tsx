import { useCallback } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { backToSong, songCursor } from '@/src/actions/transport';
import { attempt, Button, Label } from '@/src/components/controls';
import { useEngineStatus, useLaunch, useTelemetry } from '@/src/hooks/telemetry';
import type { Size } from '@/src/hooks/useSize';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { tickOfBar, ticksPerBar } from '@/src/music/time';
import { clamp } from '@/src/music/units';
import { songEndBar } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import { TOUCH_TARGET } from '@/src/theme/metrics';

import { CanvasFrame } from '../canvas/CanvasFrame';
import { RulerMarks } from '../canvas/RulerMarks';
import type { Canvas } from '../canvas/useCanvas';
import type { ViewportPlan } from '../canvas/viewport';
import { Lanes } from './Lanes';
import { RowTitles } from './RowTitles';
import { RulerRanges, SelectedBars, SelectedRegion } from './Selection';
import { playheadBarTick, revealLane } from './songCommands';
import { offerRowMenu } from './songMenus';
import { rowAt, rowsHeight, songRows, type SongRow } from './songRows';
import { lanesTool, rulerTool, type SongEditing } from './songTools';

/** Room to add to, after the song's end. */
const SPARE_BARS = 24;
/** In points. */
const BAR_WIDTH = { leastAtFirst: 18, mostAtFirst: 48, most: 480 };
const LANE_HEIGHT = { least: 40, first: 56, most: 120 };

function songPlan(songBars: number, barTicks: number, height: number, { width }: Size): ViewportPlan {
  const length = (songBars + SPARE_BARS) * barTicks;
  const barWidth = clamp(width / Math.max(8, songBars + 1), BAR_WIDTH.leastAtFirst, BAR_WIDTH.mostAtFirst);
  return {
    time: { length, minScale: width / length, maxScale: BAR_WIDTH.most / barTicks },
    rows: { length: height, minScale: LANE_HEIGHT.least, maxScale: LANE_HEIGHT.most },
    frame({ time, rows }) {
      time.place(0, 0, barWidth / barTicks);
      rows.place(0, 0, LANE_HEIGHT.first);
    },
  };
}

export function SongCanvas({ canvas, editing, project }: { canvas: Canvas; editing: SongEditing; project: Project }) {
  const { app, viewport } = editing;
  const { timeSig } = project;
  const { wide } = useWindowShape();
  const rows = songRows(project);
  const cursorBar = useStore(songCursor(app), (cursor) => cursor.bar);
  const [songBars, barTicks, height] = [songEndBar(project) - 1, ticksPerBar(timeSig), rowsHeight(rows)];
  const plan = useCallback((size: Size) => songPlan(songBars, barTicks, height, size), [songBars, barTicks, height]);

  const cursorTick = tickOfBar(cursorBar, timeSig);
  const heardTick = useTelemetry(({ launch, positionTick }) => (launch.playing && launch.song ? positionTick : -1));
  const playheadTick = useDerivedValue(() => (heardTick.get() < 0 ? cursorTick : heardTick.get()));
  useEngineStatus(({ launch, positionTick }) => launch.playing && launch.song && viewport.follow(positionTick));
  const gridHasTracks = useLaunch(
    ({ playing, song, decks }) =>
      playing && (!song || decks.some((deck) => deck.tracks.some((player) => player.takenOver))),
  );

  const openRow = (row?: SongRow) =>
    row && attempt(() => offerRowMenu(app, row, playheadBarTick(app), (target) => revealLane(editing, target)));

  return (
    <CanvasFrame
      canvas={canvas}
      name="song"
      timeSig={timeSig}
      plan={plan}
      playheadTick={playheadTick}
      ruler={{
        height: TOUCH_TARGET,
        tool: rulerTool(editing),
        draw: ({ time }) => (
          <>
            <RulerRanges project={project} time={time} />
            <RulerMarks time={time} timeSig={timeSig} height={TOUCH_TARGET} />
          </>
        ),
      }}
      gutter={{
        width: wide ? 124 : 84,
        tool: { tap: (spot) => openRow(rowAt(rows, spot.row)) },
        draw: (area) => <RowTitles rows={rows} scale={area.rows.scale} onOpen={openRow} />,
      }}
      body={{
        tool: lanesTool(editing),
        draw: (area) => (
          <>
            <Lanes editing={editing} project={project} area={area} />
            <SelectedRegion editing={editing} project={project} area={area} />
            <SelectedBars area={area} />
          </>
        ),
      }}
    >
      {songBars === 0 && (
        <View className="pointer-events-none absolute inset-x-4 bottom-4 items-center">
          <View className="rounded-prompt bg-fill px-4 py-3">
            <Label variant="callout" weight="semibold" className="text-center">
              The song is empty
            </Label>
            <Label variant="caption" className="text-center">
              Add a scene, tap a lane to place a clip, or play the Session and keep it.
            </Label>
          </View>
        </View>
      )}
      {songBars > 0 && gridHasTracks && (
        <View className="absolute bottom-1 right-3">
          <Button title="Back to song" icon="song" kind="accent" onPress={() => backToSong(app)} />
        </View>
      )}
    </CanvasFrame>
  );
}
