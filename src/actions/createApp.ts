import type { AudioEngine } from '@/src/audio/audioEngine';
import { HostedEngine } from '@/src/audio/hostedEngine';
import { keepPolling } from '@/src/audio/polling';
import { ProjectDocument } from '@/src/project/document';
import { loadSettings } from '@/src/settings/settings';

import { attempt, report, type App, type Notice } from './app';
import { autosave } from './autosave';
import { startEngineWiring } from './engineWiring';
import { CORE_FEATURES, INTERACTIVE_FEATURES, type Feature } from './features';
import type { Platform } from './platform';
import { refreshProjectList } from './projectList';

export interface RunningApp extends App {
  close(): void;
}

export interface AppOptions {
  /** False starts no timers and no devices: the caller polls the engine, and saves, by itself. */
  interactive?: boolean;
  engine?: AudioEngine;
}

const HOUSEKEEPING: Feature[] = [
  (app) => keepPolling(app.engine),
  (app) => autosave(app).start(),
  (app) => void attempt(app, () => refreshProjectList(app)),
];

export async function createApp(
  platform: Platform,
  notify: (notice: Notice) => void,
  { interactive = true, engine }: AppOptions = {},
): Promise<RunningApp> {
  const { files } = platform;
  const [settings] = await Promise.all([
    loadSettings(platform.settingsStorage, (error) => report(app, error)),
    // Leftovers only take up room, so failing to clear them must not keep anyone from their projects.
    files.clearAbandonedDrafts().catch(() => {}),
  ]);
  const app: RunningApp = {
    platform,
    files,
    settings,
    notify,
    document: new ProjectDocument(),
    engine: engine ?? (await HostedEngine.open(platform.engineHost, files, settings.getState().bufferFrames)),
    close() {
      for (const stop of stops) stop?.();
      app.engine.close();
    },
  };
  const features = [
    startEngineWiring,
    ...CORE_FEATURES,
    ...(interactive ? [...HOUSEKEEPING, ...INTERACTIVE_FEATURES] : []),
  ];
  const stops = features.map((start) => start(app));
  return app;
}
