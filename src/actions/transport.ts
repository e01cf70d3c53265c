import { createStore } from 'zustand/vanilla';

import type { DeckIndex } from '@/src/audio/status';
import { LIMITS } from '@/src/music/limits';
import { tickOfBar, type LaunchQuantize } from '@/src/music/time';
import { clamp } from '@/src/music/units';
import { clipById, sceneOfPattern, trackById } from '@/src/project/lookup';

import { perApp, type App } from './app';

/** Where the song starts when it is played, counting from 1. */
export const songCursor = perApp((app) => {
  const store = createStore(() => ({ bar: 1 }));
  app.document.store.subscribe((state, before) => {
    if (state.project?.id !== before.project?.id) store.setState({ bar: 1 });
  });
  return store;
});

const memory = perApp(() => ({ lastClipIds: [] as string[], tapsMs: [] as number[] }));

function isPlaying(app: App): boolean {
  return app.engine.status().launch.playing;
}

/** Clip state is not saved, but deck B's pattern is, so it joins in whenever the grid starts. */
function startDeckBIfStopped(app: App): void {
  const { project } = app.document;
  const scene = sceneOfPattern(project, project.deckB);
  if (scene !== undefined && !isPlaying(app)) app.engine.launchScene(scene, 1);
}

export function launchClip(app: App, track: number, scene: number): void {
  startDeckBIfStopped(app);
  app.engine.launchClip(track, scene);
}

export function launchScene(app: App, scene: number): void {
  startDeckBIfStopped(app);
  app.engine.launchScene(scene);
}

/** Puts a pattern on a deck at the next launch boundary. Null empties deck B. */
export function loadDeck(app: App, deck: DeckIndex, scene: number | null): void {
  app.document.amend((draft) => {
    draft[deck === 0 ? 'deckA' : 'deckB'] = scene === null ? undefined : draft.patterns[scene]?.id;
  });
  if (deck === 0 && scene !== null) startDeckBIfStopped(app);
  app.engine.launchScene(scene, deck);
}

export function stopTrack(app: App, track: number): void {
  app.engine.stopTrack(track);
}

/** Stops the grid's clips at the next launch boundary. The clock runs on. */
export function stopAll(app: App): void {
  app.engine.launchScene(null);
}

/** Plays what was playing at the last stop, or else the first scene that has clips. */
export function playGrid(app: App): void {
  if (isPlaying(app)) return;
  const { project } = app.document;
  app.engine.start({ song: false });
  startDeckBIfStopped(app);
  const cells = memory(app).lastClipIds.flatMap((id) => {
    const clip = clipById(project, id);
    const track = clip && trackById(project, clip.trackId);
    return track && clip.scene !== null ? [{ track: track.index, scene: clip.scene }] : [];
  });
  for (const { track, scene } of cells) app.engine.launchClip(track, scene);
  const scenes = project.clips.flatMap(({ scene }) => (scene === null ? [] : [scene]));
  if (cells.length > 0 || scenes.length === 0) return;
  app.engine.launchScene(sceneOfPattern(project, project.deckA) ?? Math.min(...scenes));
}

/** Plays the timeline from the cursor. If the grid is playing, the song takes over at the next bar. */
export function playSong(app: App): void {
  const fromTick = tickOfBar(songCursor(app).getState().bar, app.document.project.timeSig);
  if (!isPlaying(app)) return app.engine.start({ song: true, fromTick });
  app.engine.seek(fromTick);
  app.engine.backToSong();
}

export function seekToBar(app: App, bar: number): void {
  const wholeBar = Math.max(1, Math.floor(bar));
  songCursor(app).setState({ bar: wholeBar });
  if (app.engine.status().launch.song) app.engine.seek(tickOfBar(wholeBar, app.document.project.timeSig));
}

export function backToSong(app: App): void {
  app.engine.backToSong();
}

/** Pressed again while stopped, it silences every tail. */
export function stop(app: App): void {
  const { playing, song, decks } = app.engine.status().launch;
  if (playing && !song) memory(app).lastClipIds = decks[0].tracks.flatMap((player) => player.playingClipId ?? []);
  app.engine.stop();
  if (!playing) app.engine.silence();
}

export function togglePlay(app: App, mode: 'grid' | 'song' = 'grid'): void {
  if (isPlaying(app)) stop(app);
  else if (mode === 'song') playSong(app);
  else playGrid(app);
}

/** Calls with the same `gesture` are one undo step. */
export function setTempo(app: App, tempo: number, gesture?: string): void {
  const rounded = Math.round(clamp(tempo, LIMITS.minTempo, LIMITS.maxTempo) * 100) / 100;
  app.document.edit('Tempo', (draft) => void (draft.tempo = rounded), { gesture });
}

const SLOWEST_TAP_MS = 60_000 / LIMITS.minTempo;
const TAPS_AVERAGED = 8;

export function tapTempo(app: App, nowMs = Date.now()): void {
  const state = memory(app);
  const earlier = nowMs - (state.tapsMs.at(-1) ?? -Infinity) <= SLOWEST_TAP_MS ? state.tapsMs : [];
  state.tapsMs = [...earlier, nowMs];
  const taps = state.tapsMs.slice(-TAPS_AVERAGED);
  if (taps.length < 2) return;
  const beatMs = (nowMs - (taps[0] ?? 0)) / (taps.length - 1);
  setTempo(app, Math.round(60_000 / beatMs), `tap ${state.tapsMs[0]}`);
}

export function setSwing(app: App, swing: number, gesture?: string): void {
  app.document.edit('Swing', (draft) => void (draft.swing = Math.round(clamp(swing, 0, 100))), { gesture });
}

export function setTimeSignature(app: App, timeSig: string): void {
  app.document.edit('Time signature', (draft) => void (draft.timeSig = timeSig));
}

export function setLaunchQuantize(app: App, quantize: LaunchQuantize): void {
  app.document.edit('Launch quantize', (draft) => void (draft.launchQuantize = quantize));
}
