import type { App } from './app';

export function playNote(app: App, track: number, pitch: number, velocity = 100): void {
  app.engine.playNote(track, pitch, velocity);
}

export function releaseNote(app: App, track: number, pitch: number): void {
  app.engine.playNote(track, pitch, 0);
}
