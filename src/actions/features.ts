import { attempt, type App } from './app';
import { startAutomationRecording } from './automation/automationRecording';
import { startCapture } from './capture/capture';
import { clearOldExports } from './export/exportFolders';
import { startMidi } from './midi/startMidi';
import { startTempoSync } from './sync/tempoSync';

/** Starts listening for as long as the app runs. It may give the way to stop. */
export type Feature = (app: App) => void | (() => void);

/** What follows the engine's events. It needs no timer and no device, so tests and the command line run it too. */
export const CORE_FEATURES: Feature[] = [startAutomationRecording, startCapture];

/** What only an app with a user in front of it runs. */
export const INTERACTIVE_FEATURES: Feature[] = [
  startTempoSync,
  startMidi,
  (app) => void attempt(app, () => clearOldExports(app)),
];
