import assert from 'node:assert/strict';
import { test } from 'node:test';

import { builtHost } from '@/scripts/engine/builtHost';
import { bareProject } from '@/src/project/create';
import { SoloTempoSync } from '@/src/sync/tempoSync';
import { openTestApp } from '@/testing/rig';

import { setSwing, setTempo } from '../transport';
import { connectTempoSync, setSyncEnabled, syncState } from './tempoSync';

async function openSolo() {
  const rig = await openTestApp({ project: bareProject('Sync') });
  const { sync } = connectTempoSync(rig.app, (_app, listener) => new SoloTempoSync(listener));
  assert.equal(sync.enabled, false);
  setSyncEnabled(rig.app, true);
  return { ...rig, sync };
}

test("a peer's tempo is taken outside the undo history, and is not sent back", async () => {
  const { app, sync } = await openSolo();
  setSwing(app, 30);
  sync.listener.tempo(400);
  app.document.undo();
  assert.deepEqual([app.document.project.tempo, sync.tempo], [200, 120]);
  setTempo(app, 90);
  assert.equal(sync.tempo, 90);
});

test("an opened project sets the tempo when alone, and takes the session's with peers", async () => {
  const { app, sync } = await openSolo();
  app.document.open({ ...bareProject('Slow'), tempo: 70 });
  assert.equal(sync.tempo, 70);
  sync.listener.peers(1);
  app.document.open({ ...bareProject('Fast'), tempo: 170 });
  await Promise.resolve();
  assert.deepEqual([app.document.project.tempo, sync.tempo], [70, 70]);
  assert.equal(sync.localStops, 2);
});

test('a peer starts and stops the transport', async () => {
  const { app, sync, play } = await openSolo();
  for (const playing of [true, false]) {
    sync.listener.running(playing);
    await play(0.01);
    assert.equal(app.engine.status().launch.playing, playing);
  }
});

test('in WebAssembly, sync has no peers and says that it is unavailable', async () => {
  const { app, notices } = await openTestApp({
    project: bareProject('Sync'),
    platform: { engineHost: builtHost('wasm') },
  });
  const { close } = connectTempoSync(app);
  setSyncEnabled(app, true);
  await close();
  assert.deepEqual([syncState(app).getState(), notices], [{ peers: 0, unavailable: true, sessionTempo: 120 }, []]);
});
