import { createStore } from 'zustand/vanilla';

import type { EngineEvent } from '@/src/audio/status';
import { Refusal } from '@/src/music/refusal';
import { barOfTick, ticksPerBar } from '@/src/music/time';
import { withPassage } from '@/src/project/edits/range';
import { songEndTick } from '@/src/project/edits/song';
import { lengthOf, rangeFrom, type TickRange } from '@/src/project/edits/spans';

import { attempt, perApp, type App } from '../app';
import { countInTicks } from '../recording/noteRecording';
import { editSong } from '../song/editSong';
import { selectInSong } from '../song/songEditor';
import { seekToBar } from '../transport';
import { PerformanceLog } from './performanceLog';
import { performedPassage } from './performedPassage';

interface CaptureState {
  /** The last run of the transport in which something was launched. Merely playing the song does not replace it. */
  performance?: PerformanceLog;
  /** The bars that are being recorded over, or are about to be. */
  armedRange?: TickRange;
}

export const captureState = perApp(() => createStore<CaptureState>(() => ({})));

function writePerformance(app: App, label: string, log: PerformanceLog, played: TickRange, startTick: number): void {
  editSong(app, label, (project) => withPassage(project, performedPassage(log, project, played), startTick));
  const { timeSig } = app.document.project;
  const bars = Math.ceil(lengthOf(played) / ticksPerBar(timeSig));
  const firstBar = barOfTick(startTick, timeSig);
  selectInSong(app, { range: rangeFrom(startTick, bars * ticksPerBar(timeSig)) });
  const detail =
    bars === 1 ? `It is bar ${firstBar} of the song.` : `It is bars ${firstBar} to ${firstBar + bars - 1} of the song.`;
  app.notify({ kind: 'success', title: 'Performance kept', detail });
}

/** Adds the set that was just played after the song's end. One that is still playing is kept up to the next bar. */
export async function keepPerformance(app: App): Promise<void> {
  const { clockTick } = await app.engine.poll();
  const log = captureState(app).getState().performance;
  const runs = log ? [...log.tracks.flat(), ...log.deckB] : [];
  if (!log || runs.length === 0) throw new Refusal('Nothing has been played yet', 'Launch some clips, then keep them.');
  const bar = ticksPerBar(app.document.project.timeSig);
  const firstTick = runs.reduce((first, run) => Math.min(first, run.startTick), Infinity);
  const played = {
    startTick: firstTick - (firstTick % bar),
    endTick: log.stopTick ?? Math.ceil(clockTick / bar) * bar,
  };
  writePerformance(app, 'Keep performance', log, played, songEndTick(app.document.project));
}

/** Plays the song from the range's start, and replaces those bars with what is then heard. */
export function recordOverRange(app: App, range: TickRange): void {
  captureState(app).setState({ armedRange: range });
  const { playing, song } = app.engine.status().launch;
  seekToBar(app, barOfTick(range.startTick, app.document.project.timeSig));
  if (!playing) return app.engine.start({ song: true, fromTick: range.startTick, countInTicks: countInTicks(app) });
  if (song) return;
  app.engine.seek(range.startTick);
  app.engine.backToSong();
}

export function cancelRecordOver(app: App): void {
  captureState(app).setState({ armedRange: undefined });
}

/** Logs every run of the transport, so that nothing needs arming beforehand. */
export function startCapture(app: App): () => void {
  const { engine, document } = app;
  const state = captureState(app);
  let log: PerformanceLog | undefined;
  /** When, on the clock, the song entered the armed range. */
  let takeStartTick: number | undefined;

  function endTake(clockTick: number): void {
    const [taken, startTick, { armedRange }] = [log, takeStartTick, state.getState()];
    cancelRecordOver(app);
    if (!taken || !armedRange || startTick === undefined || clockTick <= startTick) return;
    const played = rangeFrom(startTick, Math.min(clockTick - startTick, lengthOf(armedRange)));
    void attempt(app, () => writePerformance(app, 'Record performance', taken, played, armedRange.startTick));
  }

  function onEvent(event: EngineEvent): void {
    if (!document.isOpen) return;
    if (event.type === 'started')
      log = new PerformanceLog(document.project, engine.status().launch.decks[0].scene ?? 0);
    log?.add(event, document.project);
    const { performance, armedRange } = state.getState();
    if (log?.hasLaunches && log !== performance) state.setState({ performance: log });
    if (!armedRange) return;
    const beginsPass = event.type === 'started' || event.type === 'jumped';
    if (event.type === 'stopped' || (beginsPass && takeStartTick !== undefined)) endTake(event.clockTick);
    else if (beginsPass && event.positionTick === armedRange.startTick) takeStartTick = event.clockTick;
  }

  const stops = [
    engine.listen({
      event: onEvent,
      status({ clockTick }) {
        const { armedRange } = state.getState();
        if (armedRange && clockTick >= (takeStartTick ?? Infinity) + lengthOf(armedRange)) endTake(clockTick);
      },
    }),
    state.subscribe(({ armedRange }, before) => {
      if (armedRange !== before.armedRange) takeStartTick = undefined;
    }),
    document.store.subscribe(({ project }, before) => {
      if (project?.id === before.project?.id) return;
      log = undefined;
      state.setState({}, true);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
