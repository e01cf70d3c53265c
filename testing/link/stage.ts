// Real Link peers and the real app, for tests that .ci/link runs in a network namespace.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT } from '@/scripts/paths';
import type { SyncLine } from '@/src/actions/sync/playInSync';
import { connectTempoSync, setSyncEnabled, syncState } from '@/src/actions/sync/tempoSync';
import type { NativeHostOptions } from '@/src/audio/hosts/nativeHost.node';
import { phaseDistance } from '@/src/sync/link/timeline';

import { openClickApp } from './clickApp';

if (Object.values(networkInterfaces()).some((addresses) => addresses?.some(({ internal }) => !internal))) {
  throw new Error('Link multicasts on every interface: run these tests through .ci/link');
}

/** Long enough for one session to count as older than another. */
export const HEAD_START_MS = 1200;

/** Waits for a state, never for a time, so that a slow machine only makes a test slower. */
export async function until(what: string, isSo: () => unknown): Promise<void> {
  for (let waitedMs = 0; !(await isSo()); waitedMs += 10) {
    if (waitedMs > 20_000) throw new Error(`Gave up waiting until ${what}`);
    await sleep(10);
  }
}

export async function startPeer(t: TestContext, bpm: number) {
  const child = spawn(path.join(ROOT, 'build/link-peer'), [String(bpm)], { stdio: ['pipe', 'pipe', 'inherit'] });
  const exited = new Promise((resolve) => child.on('exit', resolve));
  let state: SyncLine;
  createInterface(child.stdout).on('line', (line) => (state = JSON.parse(line)));
  const quit = () => (child.stdin.end(), exited);
  t.after(quit);
  await until('the peer runs', () => state);
  return {
    state: () => state,
    tell: (command: string) => child.stdin.write(`${command}\n`),
    quit,
    /** How long after the peer's own clock reached `phase` this time is. */
    microsLate(atMicros: number, phase = 0): number {
      const microsPerBeat = Math.round(60e6 / state.tempo);
      return phaseDistance(phase, state.phase + (atMicros - state.us) / microsPerBeat, 4) * microsPerBeat;
    },
  };
}

export type Peer = Awaited<ReturnType<typeof startPeer>>;

export async function startApp(t: TestContext, bpm: number, options: NativeHostOptions = { realTime: {} }) {
  const { app, link, ...rest } = await openClickApp(bpm, options);
  const { sync, close } = connectTempoSync(app);
  t.after(async () => {
    await close();
    app.close();
  });
  return {
    ...rest,
    app,
    link,
    sync,
    enable: () => setSyncEnabled(app, true),
    peers: () => syncState(app).getState().peers,
    tempo: () => app.document.project.tempo,
    isPlaying: async () => (await app.engine.poll()).launch.playing,
    /** When the next clicks are heard, on the clock that the peers use too. */
    async nextClicks(count: number): Promise<number[]> {
      const heard: number[] = [];
      await until('the clicks are heard', async () => heard.push(...(await link.measure()).onsetMicros) >= count);
      return heard;
    },
  };
}
