import { createStore } from 'zustand/vanilla';

import { perApp, type App } from './app';

/** The track that MIDI keyboards and a controller's note mode play. */
export const selectedTrack = perApp(() => createStore(() => ({ index: 0 })));

export function selectTrack(app: App, index: number): void {
  selectedTrack(app).setState({ index });
}
