import { createStore } from 'zustand/vanilla';

import type { EngineEvent } from '@/src/audio/status';
import { TICKS_PER_SIXTEENTH, ticksOfBars, ticksOfSeconds } from '@/src/music/time';
import { newId } from '@/src/project/ids';
import { clipById, trackById } from '@/src/project/lookup';

import { perApp, report, type App } from '../app';
import { changeNotes } from '../notes/notes';
import { playClip } from '../notes/playClip';
import { NoteTake } from './noteTake';

interface NoteRecording {
  /** The clip that is being recorded into. */
  clipId?: string;
  /** Keeps what has been played, and stops listening. */
  finish?: () => void;
}

export const noteRecording = perApp(() => createStore<NoteRecording>(() => ({})));

/** Overdubs what is played on the clip's track, after a count-in if the transport was stopped. One undo step. */
export function recordNotes(app: App, clipId: string, stepTicks = TICKS_PER_SIXTEENTH): void {
  finishNoteRecording(app);
  const { engine, document, settings } = app;
  const track = trackById(document.project, clipById(document.project, clipId)?.trackId ?? '')?.index;
  if (track === undefined) return;
  const take = new NoteTake();
  const gesture = newId();
  const { launch } = engine.status();
  const player = launch.decks[0].tracks[track];
  let isRunning = launch.playing;
  if (player?.playingClipId === clipId) take.clipStarted(player.clipStartTick, player.clipStartTick);

  // The player is following what they hear, which lags the clock.
  const asHeard = (tick: number) => Math.round(tick - ticksOfSeconds(engine.latencySec(), engine.status().tempo));

  function write(nowTick: number): void {
    const clip = document.isOpen ? clipById(document.project, clipId) : undefined;
    if (!clip) return end();
    const clipTicks = ticksOfBars(clip.lengthBars, document.project.timeSig);
    const added = take.collect(nowTick, clipTicks, settings.getState().recordQuantize ? stepTicks : 1);
    try {
      changeNotes(app, clipId, 'Record notes', { removed: [], added }, { gesture });
    } catch (error) {
      end();
      report(app, error);
    }
  }

  function end(): void {
    stopListening();
    noteRecording(app).setState({}, true);
  }

  function finish(): void {
    take.liftAll(asHeard(lastTick));
    write(Infinity);
    end();
  }

  function onEvent(event: EngineEvent): void {
    isRunning ||= event.type === 'started';
    if (!isRunning) return;
    lastTick = event.clockTick;
    if (event.type === 'stopped') return finish();
    if (!('track' in event) || event.track !== track || event.deck !== 0) return;
    if (event.type === 'liveNote') take.key(event.pitch, event.velocity, asHeard(event.clockTick));
    else if (event.type === 'clipStarted' && event.clipId === clipId)
      take.clipStarted(lastTick, lastTick - event.offsetTick);
    else if (event.type !== 'note') take.clipStopped(lastTick);
  }

  let lastTick = engine.status().clockTick;
  const stopListening = engine.listen({ event: onEvent, status: ({ clockTick }) => write((lastTick = clockTick)) });
  noteRecording(app).setState({ clipId, finish });
  playClip(app, clipId, countInTicks(app));
}

export function countInTicks(app: App): number {
  return ticksOfBars(app.settings.getState().countInBars, app.document.project.timeSig);
}

/** The clip plays on. */
export function finishNoteRecording(app: App): void {
  noteRecording(app).getState().finish?.();
}
