import { Refusal } from '@/src/music/refusal';
import { bareProject } from '@/src/project/create';

import type { App } from '../app';
import { playGrid } from '../transport';
import { connectTempoSync, setSyncEnabled, syncState } from './tempoSync';

export interface SyncLine {
  /** When `phase` is heard, in microseconds of the system's monotonic clock. */
  us: number;
  peers: number;
  tempo: number;
  phase: number;
  playing: boolean;
}

const LINE_EVERY_MS = 20;

/** Time to find a session, so that playing starts on its bar line. */
const DISCOVERY_MS = 500;

/** Plays the open project, or an empty one that is never stored, with sync on. It reports the clock as it goes. */
export async function playInSync(app: App, seconds: number, print: (line: SyncLine) => void): Promise<void> {
  if (!app.document.isOpen) app.document.open(bareProject('Sync'));
  await app.engine.settled();
  const { sync, close } = connectTempoSync(app);
  setSyncEnabled(app, true);
  const startMs = performance.now();
  let hasStarted = false;
  try {
    for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs = performance.now() - startMs) {
      await new Promise((resolve) => setTimeout(resolve, LINE_EVERY_MS));
      await app.engine.poll();
      const { peers, sessionTempo: tempo, unavailable } = syncState(app).getState();
      if (unavailable) throw new Refusal('Tempo sync needs the native engine');
      if (!hasStarted && (peers > 0 || elapsedMs > DISCOVERY_MS)) {
        hasStarted = true;
        playGrid(app);
      }
      const now = sync.beatPhase();
      if (now) print({ us: Math.round(now.atMicros), peers, tempo, phase: now.phase, playing: now.playing });
    }
  } finally {
    await close();
  }
}
