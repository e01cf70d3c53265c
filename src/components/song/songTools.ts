import { createStore, type StoreApi } from 'zustand/vanilla';

import type { App } from '@/src/actions/app';
import { addPoint, movePoint } from '@/src/actions/automation/lanes';
import { putRegion } from '@/src/actions/song/regions';
import { selectInSong, songEditor } from '@/src/actions/song/songEditor';
import { seekToBar } from '@/src/actions/transport';
import { barOfTick, TICKS_PER_SIXTEENTH, ticksPerBar, ticksPerBeat } from '@/src/music/time';
import { clamp } from '@/src/music/units';
import { confinedPoint } from '@/src/project/edits/automation';
import { countBefore } from '@/src/project/edits/curves';
import { copyAt, resized, type Region } from '@/src/project/edits/song';
import { contains, lengthOf, rangeOfBars } from '@/src/project/edits/spans';
import type { AutomationPoint } from '@/src/project/schema';

import type { CanvasTool, Drag, Spot } from '../canvas/canvasTouches';
import type { Viewport } from '../canvas/viewport';
import { offerPlacing } from './songMenus';
import {
  depthOfValue,
  regionsOfRow,
  rowAt,
  songRows,
  valueOfDepth,
  type AutomationRow,
  type SongRow,
} from './songRows';

/** A drag under way. The document changes only when it is dropped. */
export interface SongPreview {
  region?: Region;
  point?: AutomationPoint;
}

export interface SongEditing {
  app: App;
  viewport: Viewport;
  preview: StoreApi<SongPreview>;
}

export const createSongPreview = () => createStore<SongPreview>(() => ({}));

/** In points. */
const HANDLE_REACH = 22;
const FINEST_CLIP_SNAP = 28;
const FINEST_POINT_SNAP = 6;

const snapped = (tick: number, unit: number) => Math.max(0, Math.round(tick / unit) * unit);

/** The finest of sixteenths, beats and bars that is at least that many points wide. */
function snapTicks({ app, viewport }: SongEditing, points: number): number {
  const { timeSig } = app.document.project;
  const units = [TICKS_PER_SIXTEENTH, ticksPerBeat(timeSig)];
  return units.find((ticks) => ticks * viewport.time.scale >= points) ?? ticksPerBar(timeSig);
}

function regionAt(
  { app }: SongEditing,
  row: SongRow,
  tick: number,
  reachTicks = 0,
  onlyId?: string,
): Region | undefined {
  const { project } = app.document;
  return regionsOfRow(project, row).find((region) => {
    const { startTick, endTick } = rangeOfBars(region, project.timeSig);
    return (
      (onlyId ?? region.id) === region.id &&
      contains({ startTick: startTick - reachTicks, endTick: endTick + reachTicks }, tick)
    );
  });
}

function regionDrag(editing: SongEditing, region: Region, from: Spot): Drag {
  const { app, preview, viewport } = editing;
  const { project } = app.document;
  const range = rangeOfBars(region, project.timeSig);
  const unit = snapTicks(editing, FINEST_CLIP_SNAP);
  const handle = Math.min(lengthOf(range) / 4, HANDLE_REACH / viewport.time.scale);
  const edge =
    from.tick > range.endTick - handle ? 'endTick' : from.tick < range.startTick + handle ? 'startTick' : null;
  const shortest = Math.min(unit, lengthOf(range));
  const draggedTo = (tick: number): Region => {
    if (edge === 'endTick')
      return resized(project, region, { ...range, endTick: Math.max(tick, range.startTick + shortest) });
    if (edge) return resized(project, region, { ...range, startTick: Math.min(tick, range.endTick - shortest) });
    return { ...copyAt(region, tick, project.timeSig), id: region.id };
  };
  const origin = range[edge ?? 'startTick'];
  let shownTick = origin;
  selectInSong(app, { regionId: region.id });
  preview.setState({ region });
  return {
    move(to) {
      const moved = to.tick - from.tick;
      const tick = Math.abs(moved) < unit / 2 ? origin : snapped(origin + moved, unit);
      if (tick !== shownTick) preview.setState({ region: draggedTo((shownTick = tick)) });
    },
    end(kept) {
      preview.setState({}, true);
      if (kept && shownTick !== origin) putRegion(app, edge ? 'Resize clip' : 'Move clip', draggedTo(shownTick));
    },
  };
}

function pointAt(
  { viewport: { time, rows } }: SongEditing,
  row: AutomationRow,
  spot: Spot,
  reach: number,
): number | undefined {
  const { points } = row.lane;
  const [first, end] = [-1, 1].map((side) => countBefore(points, spot.tick + (side * reach) / time.scale));
  const near = points.slice(first, end).map(({ tick, value }, offset) => ({
    index: first! + offset,
    gap: Math.hypot(
      (tick - spot.tick) * time.scale,
      (row.top + depthOfValue(value) * row.height - spot.row) * rows.scale,
    ),
  }));
  return near.filter(({ gap }) => gap <= reach).sort((a, b) => a.gap - b.gap)[0]?.index;
}

function pointDrag(editing: SongEditing, row: AutomationRow, index: number, from: Spot): Drag {
  const { app, preview } = editing;
  const { target, points } = row.lane;
  const start = points[index]!;
  const unit = snapTicks(editing, FINEST_POINT_SNAP);
  selectInSong(app, { point: { target, index } });
  return {
    move(to) {
      const moved = to.tick - from.tick;
      const tick = Math.abs(moved) < unit / 2 ? start.tick : snapped(start.tick + moved, unit);
      const value = valueOfDepth(depthOfValue(start.value) + (to.row - from.row) / row.height);
      preview.setState({ point: confinedPoint(points, index, { tick, value }) });
    },
    end(kept) {
      const { point } = preview.getState();
      preview.setState({}, true);
      if (kept && point) movePoint(app, target, index, point);
    },
  };
}

/** Selects whole bars. Begun near an end of the selection, it moves that end. */
function rangeDrag({ app, viewport }: SongEditing, from: Spot): Drag {
  const bar = ticksPerBar(app.document.project.timeSig);
  const before = songEditor(app).getState().range;
  const reach = Math.min(HANDLE_REACH / viewport.time.scale, before ? lengthOf(before) / 2 : 0);
  const isNear = (tick: number) => Math.abs(from.tick - tick) < reach;
  const fixed =
    before && (isNear(before.endTick) ? before.startTick : isNear(before.startTick) ? before.endTick : undefined);
  function move(to: Spot): void {
    const ends = fixed === undefined ? [from.tick, to.tick] : [fixed, snapped(to.tick, bar)];
    const startTick = Math.max(0, Math.floor(Math.min(...ends) / bar) * bar);
    const endTick = Math.max(startTick + bar, Math.ceil(Math.max(...ends) / bar) * bar);
    const { range } = songEditor(app).getState();
    if (range?.startTick !== startTick || range.endTick !== endTick)
      selectInSong(app, { range: { startTick, endTick } });
  }
  move(from);
  return { move, end: (kept) => !kept && selectInSong(app, { range: before }) };
}

export function rulerTool(editing: SongEditing): CanvasTool {
  const { app } = editing;
  return {
    tap({ tick }) {
      if (songEditor(app).getState().range) selectInSong(app);
      seekToBar(app, barOfTick(tick, app.document.project.timeSig));
    },
    grab: (spot) => rangeDrag(editing, spot),
  };
}

/** A finger drags only what is selected or held, so a swipe across the song scrolls it. */
export function lanesTool(editing: SongEditing): CanvasTool {
  const { app, viewport } = editing;
  const rowUnder = (spot: Spot) => rowAt(songRows(app.document.project), spot.row);

  function dragAt(spot: Spot, takesAny: boolean): Drag | undefined {
    const row = rowUnder(spot);
    const { regionId, point } = songEditor(app).getState();
    if (!row) return undefined;
    if (row.kind === 'automation') {
      const index = pointAt(editing, row, spot, HANDLE_REACH);
      const isSelected = point?.target === row.lane.target && point.index === index;
      return index !== undefined && (takesAny || isSelected) ? pointDrag(editing, row, index, spot) : undefined;
    }
    const selected = regionId
      ? regionAt(editing, row, spot.tick, HANDLE_REACH / 2 / viewport.time.scale, regionId)
      : undefined;
    const region = selected ?? (takesAny ? regionAt(editing, row, spot.tick) : undefined);
    return region && regionDrag(editing, region, spot);
  }

  return {
    tap(spot) {
      const row = rowUnder(spot);
      if (!row) return selectInSong(app);
      if (row.kind === 'automation') {
        const { target } = row.lane;
        const index = pointAt(editing, row, spot, HANDLE_REACH * 0.7);
        if (index !== undefined) return selectInSong(app, { point: { target, index } });
        const value = clamp(valueOfDepth((spot.row - row.top) / row.height), 0, 1);
        return addPoint(app, target, { tick: snapped(spot.tick, snapTicks(editing, FINEST_POINT_SNAP)), value });
      }
      const region = regionAt(editing, row, spot.tick);
      const { range, regionId, point } = songEditor(app).getState();
      if (region) return selectInSong(app, { regionId: region.id });
      if (range || regionId || point) return selectInSong(app);
      offerPlacing(app, row, spot.tick - (spot.tick % ticksPerBar(app.document.project.timeSig)));
    },
    grab: dragAt,
    hold: (spot) => dragAt(spot, true) ?? rangeDrag(editing, spot),
  };
}
