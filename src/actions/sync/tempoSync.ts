import { createStore } from 'zustand/vanilla';

import { LinkSync } from '@/src/sync/linkSync';
import { playableTempo } from '@/src/sync/playableTempo';
import { createSyncEngine } from '@/src/sync/syncEngine';
import type { TempoSync, TempoSyncListener } from '@/src/sync/tempoSync';

import { attempt, perApp, report, type App } from '../app';
import { togglePlay } from '../transport';

export const SYNC_UNAVAILABLE = 'A browser cannot reach the local network. Tempo sync needs the phone or tablet app.';

const TEMPO_WITHOUT_PROJECT = 120;

export interface SyncState {
  peers: number;
  /** Known once sync has been switched on. */
  unavailable: boolean;
  /** The tempo of the session, which may be a multiple of the project's. */
  sessionTempo: number;
}

export const syncState = perApp(() =>
  createStore<SyncState>(() => ({ peers: 0, unavailable: false, sessionTempo: TEMPO_WITHOUT_PROJECT })),
);

export function setSyncEnabled(app: App, syncEnabled: boolean): void {
  app.settings.setState({ syncEnabled });
}

export function setSyncOffset(app: App, syncOffsetMs: number): void {
  app.settings.setState({ syncOffsetMs });
}

function takeSessionTempo(app: App): void {
  const tempo = playableTempo(syncState(app).getState().sessionTempo);
  if (app.document.isOpen) app.document.amend((draft) => void (draft.tempo = tempo));
}

function followRunning(app: App, playing: boolean): boolean {
  if (!app.document.isOpen) return false;
  if (playing !== app.engine.status().launch.playing) togglePlay(app);
  // That status may be a moment old, and these do nothing where it was right.
  if (playing) app.engine.start({ song: false });
  else app.engine.stop();
  return true;
}

function createLinkSync(app: App, listener: TempoSyncListener): TempoSync {
  return new LinkSync(createSyncEngine(app.engine), listener, (error) => {
    setSyncEnabled(app, false);
    report(app, error);
  });
}

/** Keeps tempo sync in step with the settings and the open project. */
export function connectTempoSync(app: App, create = createLinkSync) {
  const state = syncState(app);
  const sync = create(app, {
    peers: (peers) => state.setState({ peers }),
    tempo(sessionTempo) {
      state.setState({ sessionTempo });
      takeSessionTempo(app);
    },
    running: (playing) => followRunning(app, playing),
  });

  async function switchTo(enabled: boolean): Promise<void> {
    app.platform.holdMulticast?.(enabled);
    if (!enabled) return sync.disable();
    const sessionTempo = app.document.store.getState().project?.tempo ?? TEMPO_WITHOUT_PROJECT;
    state.setState({ sessionTempo });
    state.setState({ unavailable: !(await sync.enable(sessionTempo)) });
  }

  const stopWatchingProject = app.document.store.subscribe(({ project }, before) => {
    const { peers, sessionTempo } = state.getState();
    if (project?.id !== before.project?.id) sync.keepStopLocal();
    if (!project || project.tempo === playableTempo(sessionTempo)) return;
    // Opening a project must not change the tempo for everyone else. The amendment waits until it has opened.
    if (peers > 0 && project.id !== before.project?.id) return void Promise.resolve().then(() => takeSessionTempo(app));
    if (project.id === before.project?.id && project.tempo === before.project.tempo) return;
    state.setState({ sessionTempo: project.tempo });
    sync.setTempo(project.tempo);
  });

  const stopWatchingSettings = app.settings.subscribe(({ syncEnabled, syncOffsetMs }, before) => {
    if (syncOffsetMs !== before.syncOffsetMs) sync.setOffsetMs(syncOffsetMs);
    if (syncEnabled !== before.syncEnabled) void attempt(app, () => switchTo(syncEnabled));
  });

  // A phone call must not stop the band.
  const stopWatchingOutput = app.engine.listen({
    output: (output) => (output === 'interrupted' || output === 'failed') && sync.keepStopLocal(),
  });

  sync.setOffsetMs(app.settings.getState().syncOffsetMs);
  if (app.settings.getState().syncEnabled) void attempt(app, () => switchTo(true));

  return {
    sync,
    close(): Promise<void> {
      stopWatchingProject();
      stopWatchingSettings();
      stopWatchingOutput();
      return switchTo(false);
    },
  };
}

export function startTempoSync(app: App): () => void {
  const connection = connectTempoSync(app);
  // The engine closes in the same turn, which may cut the farewell off.
  return () => void connection.close().catch(() => {});
}
