import type { App } from '@/src/actions/app';
import { addPoint, deletePoint } from '@/src/actions/automation/lanes';
import { keepPerformance, recordOverRange } from '@/src/actions/capture/capture';
import { clearRange, copyRange, duplicateRange, loopSong, pasteInSong, removeRange } from '@/src/actions/song/ranges';
import { copyRegion, deleteRegion, duplicateRegion, makeUnique, splitRegion } from '@/src/actions/song/regions';
import { selectInSong, songEditor, type SongEditorState } from '@/src/actions/song/songEditor';
import { songCursor } from '@/src/actions/transport';
import { showMenu, showToast, type Tool } from '@/src/components/controls';
import { tickOfBar, ticksOfBars, ticksPerBar } from '@/src/music/time';
import { laneOf } from '@/src/project/edits/automation';
import { isPlacement, regionById, songEndTick, type Region } from '@/src/project/edits/song';
import { rangeFrom, rangeOfBars, type TickRange } from '@/src/project/edits/spans';
import type { Project } from '@/src/project/schema';

import { openClip, showTab } from '../shell/navigation';
import { offerAppending, offerAutomation } from './songMenus';
import { rowOfTarget, songRows } from './songRows';
import type { SongEditing } from './songTools';

export type SongCommand = Omit<Tool<string>, 'id'> & { run: () => unknown };

const FIRST_SELECTION_BARS = 4;
const COPIED = { headline: 'Copied', cause: 'Tap the ruler where it should go, then Paste.' };

/** The start of the bar that the playhead is in. */
export function playheadBarTick(app: App): number {
  const { launch, positionTick } = app.engine.status();
  const { timeSig } = app.document.project;
  if (!launch.playing || !launch.song) return tickOfBar(songCursor(app).getState().bar, timeSig);
  return Math.max(0, Math.floor(positionTick / ticksPerBar(timeSig)) * ticksPerBar(timeSig));
}

const cursorTick = (app: App) => tickOfBar(songCursor(app).getState().bar, app.document.project.timeSig);

/** By the next frame the canvas has grown with the song. */
function reveal({ viewport }: SongEditing, range: TickRange | undefined): void {
  if (range) requestAnimationFrame(() => viewport.revealTime(range.startTick, range.endTick));
}

export function revealLane({ app, viewport }: SongEditing, target: string): void {
  const row = rowOfTarget(songRows(app.document.project), target);
  if (row) requestAnimationFrame(() => viewport.revealRow(row.top));
}

/** Runs an edit that moves the selection on, and scrolls after it. */
function following(editing: SongEditing, edit: () => unknown): () => Promise<void> {
  const { app } = editing;
  return async () => {
    await edit();
    const { range, regionId } = songEditor(app).getState();
    const region = regionById(app.document.project, regionId ?? '');
    reveal(editing, region ? rangeOfBars(region, app.document.project.timeSig) : range);
  };
}

function rangeCommands(editing: SongEditing, project: Project, range: TickRange, canPaste: boolean): SongCommand[] {
  const { app } = editing;
  const loop = rangeOfBars(project.songLoop, project.timeSig);
  const isLooped = project.songLoop.enabled && loop.startTick === range.startTick && loop.endTick === range.endTick;
  const recordOver = () => {
    recordOverRange(app, range);
    showTab(app, 'session');
  };
  const offerDeleting = () =>
    showMenu({
      items: [
        { label: 'Clear these bars', detail: 'Leaves a gap', icon: 'erase', onPress: () => clearRange(app, range) },
        {
          label: 'Remove these bars',
          detail: 'Moves the rest earlier',
          icon: 'delete',
          destructive: true,
          onPress: () => removeRange(app, range),
        },
      ],
    });
  return [
    { label: 'Duplicate', icon: 'duplicate', run: following(editing, () => duplicateRange(app, range)) },
    { label: 'Copy', icon: 'copy', run: () => [copyRange(app, range), showToast(COPIED)] },
    {
      label: 'Paste',
      icon: 'paste',
      disabled: !canPaste,
      run: following(editing, () => pasteInSong(app, range.startTick)),
    },
    { label: 'Loop', icon: 'loop', applied: isLooped, run: () => loopSong(app, isLooped ? null : range) },
    { label: 'Record', icon: 'record', run: recordOver },
    { label: 'Delete', icon: 'delete', run: offerDeleting },
  ];
}

function regionCommands(editing: SongEditing, region: Region): SongCommand[] {
  const { app } = editing;
  const placement = isPlacement(region) ? region : undefined;
  return [
    { label: 'Edit', icon: 'edit', disabled: !placement, run: () => placement && openClip(app, placement.clipId) },
    { label: 'Duplicate', icon: 'duplicate', run: following(editing, () => duplicateRegion(app, region)) },
    { label: 'Copy', icon: 'copy', run: () => [copyRegion(app, region), selectInSong(app), showToast(COPIED)] },
    { label: 'Split', icon: 'cut', run: () => splitRegion(app, region, playheadBarTick(app)) },
    { label: 'Make unique', icon: 'unique', disabled: !placement, run: () => placement && makeUnique(app, placement) },
    { label: 'Delete', icon: 'delete', run: () => deleteRegion(app, region) },
  ];
}

function pointCommands(editing: SongEditing, project: Project, target: string, index: number): SongCommand[] {
  const { app } = editing;
  const points = laneOf(project, target)?.points ?? [];
  const step = (by: number) => () => {
    selectInSong(app, { point: { target, index: index + by } });
    reveal(editing, rangeFrom(points[index + by]?.tick ?? 0, 0));
  };
  const addAtPlayhead = () => addPoint(app, target, { tick: playheadBarTick(app), value: points[index]?.value ?? 0 });
  return [
    { label: 'Previous', icon: 'back', disabled: index === 0, run: step(-1) },
    { label: 'Next', icon: 'forward', disabled: index >= points.length - 1, run: step(1) },
    { label: 'Add point', icon: 'add', run: addAtPlayhead },
    { label: 'Delete', icon: 'delete', run: () => deletePoint(app, target, index) },
  ];
}

function generalCommands(editing: SongEditing, project: Project, canPaste: boolean): SongCommand[] {
  const { app } = editing;
  const { songLoop, timeSig } = project;
  const endTick = songEndTick(project);
  const showAppended = () => reveal(editing, { startTick: endTick, endTick: songEndTick(app.document.project) });
  const selectBars = () =>
    selectInSong(app, { range: rangeFrom(cursorTick(app), ticksOfBars(FIRST_SELECTION_BARS, timeSig)) });
  return [
    { label: 'Add scene', icon: 'add', run: () => offerAppending(app, showAppended) },
    { label: 'Select', icon: 'select', run: following(editing, selectBars) },
    {
      label: 'Paste',
      icon: 'paste',
      disabled: !canPaste,
      run: following(editing, () => pasteInSong(app, cursorTick(app))),
    },
    {
      label: 'Loop',
      icon: 'loop',
      applied: songLoop.enabled,
      run: () => loopSong(app, songLoop.enabled ? null : rangeOfBars(songLoop, timeSig)),
    },
    {
      label: 'Automate',
      icon: 'automation',
      run: () => offerAutomation(app, songRows(project), (target) => revealLane(editing, target)),
    },
    { label: 'Keep', icon: 'capture', run: following(editing, () => keepPerformance(app)) },
  ];
}

/** What the tool strip offers for the selection. */
export function songCommands(editing: SongEditing, project: Project, state: SongEditorState): SongCommand[] {
  const { range, regionId, point, clipboard } = state;
  const region = regionById(project, regionId ?? '');
  if (range) return rangeCommands(editing, project, range, clipboard !== undefined);
  if (region) return regionCommands(editing, region);
  if (point && laneOf(project, point.target)?.points[point.index])
    return pointCommands(editing, project, point.target, point.index);
  return generalCommands(editing, project, clipboard !== undefined);
}
