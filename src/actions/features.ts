import type { App } from './app';

/** Starts listening for as long as the app runs. It may give the way to stop. */
export type Feature = (app: App) => void | (() => void);

/** What follows the engine's events. It needs no timer and no device, so tests and the command line run it too. */
export const CORE_FEATURES: Feature[] = [];

/** What only an app with a user in front of it runs. */
export const INTERACTIVE_FEATURES: Feature[] = [];
