import { attempt, perApp, type App } from '../app';
import { selectedTrack } from '../selectedTrack';

const SYSTEM_RESET = 0xff;
const NO_TRACK = -1;

const sourcesOf = perApp(() => new Map<string, number>());

/** The number by which the engine knows an input. */
export function sourceNumber(app: App, inputId: string): number {
  const sources = sourcesOf(app);
  if (!sources.has(inputId)) sources.set(inputId, sources.size);
  return sources.get(inputId)!;
}

/** Plays notes, sustain and pitch bend on the selected track. */
export function playKeyboard(app: App, inputId: string, bytes: Iterable<number>): void {
  const source = sourceNumber(app, inputId);
  void attempt(app, () => app.engine.request({ op: 'midiInput', source, bytes: Uint8Array.from(bytes) }));
}

export function releaseKeyboard(app: App, inputId: string): void {
  playKeyboard(app, inputId, [SYSTEM_RESET]);
}

/** Returns the ways to stop. */
export function followSelectedTrack(app: App): (() => void)[] {
  let routed: number | undefined;
  const route = () => {
    const track = app.document.isOpen ? selectedTrack(app).getState().index : NO_TRACK;
    if (track === routed) return;
    routed = track;
    void attempt(app, () => app.engine.request({ op: 'midiTrack', track }));
  };
  route();
  return [selectedTrack(app).subscribe(route), app.document.store.subscribe(route)];
}
