import type { Note } from '@/src/project/schema';

import { perApp, type App } from '../app';
import { noteRecording } from '../recording/noteRecording';

const HEARD_MS = 220;
const MOST_AT_ONCE = 6;

const sounding = perApp((): { end?: () => void } => ({}));

/** Lets the user hear notes that they touch. It is silent during a take, which would record them. */
export function soundNotes(app: App, track: number, notes: readonly Pick<Note, 'pitch' | 'velocity'>[]): void {
  if (notes.length === 0 || noteRecording(app).getState().clipId) return;
  const state = sounding(app);
  const chord = notes.slice(0, MOST_AT_ONCE);
  const end = () => {
    clearTimeout(timer);
    state.end = undefined;
    for (const { pitch } of chord) app.engine.playNote(track, pitch, 0);
  };
  const timer = setTimeout(end, HEARD_MS);
  state.end?.();
  state.end = end;
  for (const { pitch, velocity } of chord) app.engine.playNote(track, pitch, velocity);
}
