// The behaviours of Link's public test plan, and the timing of what is heard, against Ableton's own implementation.
import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { playInSync, type SyncLine } from '@/src/actions/sync/playInSync';
import { setSyncEnabled, setSyncOffset } from '@/src/actions/sync/tempoSync';
import { launchClip, playGrid, setTempo, stop } from '@/src/actions/transport';
import { SAMPLE_RATE } from '@/src/music/time';
import { createSyncEngine } from '@/src/sync/syncEngine';

import { seededRandom } from '../seededRandom';
import { clickProject, openClickApp } from './clickApp';
import { HEAD_START_MS, startApp, startPeer, until, type Peer } from './stage';

const LIMIT_MICROS = 1000;
const DEVICE = { realTime: { outputLatencySec: 0.03, clockErrorPpm: 100 } };

const hasTempo = (peer: Peer, bpm: number) => Math.abs(peer.state().tempo - bpm) < 0.01;

function assertOnBars(peer: Peer, clicks: number[]): string {
  const worst = Math.max(...clicks.map((click) => Math.abs(peer.microsLate(click))));
  assert.ok(clicks.length > 0 && worst < LIMIT_MICROS, `a click was ${worst} µs from the bar line`);
  return `worst of ${clicks.length} clicks: ${Math.round(worst)} µs`;
}

function assertEveryBar(clicks: number[], bpm: number): void {
  const bars = clicks.slice(1).map((click, index) => Math.round((click - clicks[index]!) / (240e6 / bpm)));
  assert.deepEqual(new Set(bars), new Set([1]));
}

for (const role of ['founder', 'joiner']) {
  for (const count of [1, 3]) {
    test(`as ${role} with ${count} peers: tempo, bars, starts and stops are shared`, async (t) => {
      const us = await startApp(t, role === 'founder' ? 240 : 97, DEVICE);
      const peers: Peer[] = [];
      if (role === 'founder') {
        us.enable();
        launchClip(us.app, 0, 0);
      } else {
        peers.push(await startPeer(t, 240));
        peers[0]!.tell('start');
      }
      await sleep(HEAD_START_MS);
      const before = { ...peers[0]?.state() };
      us.enable();
      while (peers.length < count) peers.push(await startPeer(t, 77));
      const [first, last] = [peers[0]!, peers.at(-1)!];
      const all = (what: string, isSo: (peer: Peer) => boolean) => until(what, () => peers.every(isSo));

      await all('all have met', (peer) => peer.state().peers === count && us.peers() === count);
      await all('the older tempo holds', (peer) => hasTempo(peer, 240) && us.tempo() === 240);
      if (role === 'founder') {
        const clicks = await us.nextClicks(4);
        t.diagnostic(`across the join, ${assertOnBars(last, clicks)}`);
        assertEveryBar(clicks, 240);
        assert.ok(peers.every((peer) => !peer.state().playing));
      } else {
        await sleep(300);
        assert.ok(Math.abs(first.microsLate(before.us!, before.phase)) < 50, 'joining moved the bar lines');
        assert.equal(await us.isPlaying(), false);
        launchClip(us.app, 0, 0);
        t.diagnostic(`launched, ${assertOnBars(last, await us.nextClicks(2))}`);
        first.tell('stop');
        await until('we stop', async () => !(await us.isPlaying()));
        playGrid(us.app);
        await all('they start', (peer) => peer.state().playing);
      }

      last.tell('tempo 287.5');
      await until('we take their tempo while playing', () => us.tempo() === 287.5);
      setTempo(us.app, 200);
      await all('they take ours while playing', (peer) => hasTempo(peer, 200));
      await us.isPlaying();
      stop(us.app);
      await all('they stop', (peer) => !peer.state().playing);
      await until('we stop', async () => !(await us.isPlaying()));

      first.tell('tempo 20');
      await until('we take their tempo while stopped', () => us.tempo() === 20);
      setTempo(us.app, 260);
      await all('they take ours while stopped', (peer) => hasTempo(peer, 260));
      us.app.document.open(clickProject(111));
      await until('the opened project takes the tempo', () => us.tempo() === 260);

      await us.link.measure();
      await until('a bar has just begun', () => last.state().phase > 0.2 && last.state().phase < 1);
      last.tell('start');
      t.diagnostic(`started by a peer, ${assertOnBars(first, await us.nextClicks(2))}`);
      assert.ok(peers.every((peer) => hasTempo(peer, 260)));
      last.tell('stop');
      await until('we stop', async () => !(await us.isPlaying()));
      playGrid(us.app);
      await all('they start', (peer) => peer.state().playing);

      us.app.document.open(clickProject(111));
      await until('opening a project stops us', async () => !(await us.isPlaying()));
      await sleep(200);
      assert.ok(peers.every((peer) => peer.state().playing));
      playGrid(us.app);
      await until('we play', us.isPlaying);

      await Promise.all(peers.map((peer) => peer.quit()));
      await until('we are alone', () => us.peers() === 0);
      assert.deepEqual([us.tempo(), await us.isPlaying(), us.problems], [260, true, []]);
    });
  }
}

async function joinPeer(t: Parameters<typeof startApp>[0], bpm: number, options?: Parameters<typeof startApp>[2]) {
  const peer = await startPeer(t, bpm);
  const us = await startApp(t, 120, options);
  await sleep(HEAD_START_MS);
  us.enable();
  await until('we have met', () => us.peers() === 1 && peer.state().peers === 1);
  return { peer, us };
}

test('sessions above 300 BPM are followed at half and quarter rate, and keep their tempo', async (t) => {
  const { peer, us } = await joinPeer(t, 500, DEVICE);
  for (const [theirs, ours] of [
    [500, 250],
    [999, 249.75],
  ] as const) {
    peer.tell(`tempo ${theirs}`);
    await until('we follow', () => us.tempo() === ours && hasTempo(peer, theirs));
    await us.link.measure();
    launchClip(us.app, 0, 0);
    const clicks = await us.nextClicks(2);
    t.diagnostic(assertOnBars(peer, clicks));
    assertEveryBar(clicks, ours);
    assert.ok(hasTempo(peer, theirs));
    us.app.engine.stop();
    await until('they stop', () => !peer.state().playing);
  }
});

test('switching sync on and off while alone moves neither tempo nor beat', async (t) => {
  const us = await startApp(t, 300);
  launchClip(us.app, 0, 0);
  const clicks: number[] = [];
  for (const enabled of [true, false, true, false]) {
    clicks.push(...(await us.nextClicks(1)));
    setSyncEnabled(us.app, enabled);
  }
  clicks.push(...(await us.nextClicks(1)));
  clicks.forEach((click, bar) => assert.ok(Math.abs(click - clicks[0]! - bar * 800_000) < 100));
});

test('clicks stay on the bar while JavaScript stalls for 50 ms at random', async (t) => {
  const random = seededRandom(2);
  const stall = () => random() < 0.5 && Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50);
  const timer = setInterval(stall, 20);
  t.after(() => clearInterval(timer));
  const { peer, us } = await joinPeer(t, 281, DEVICE);
  launchClip(us.app, 0, 0);
  t.diagnostic(assertOnBars(peer, await us.nextClicks(8)));
});

test('the offset makes the app play that much earlier', async (t) => {
  const { peer, us } = await joinPeer(t, 280, DEVICE);
  setSyncOffset(us.app, 25);
  launchClip(us.app, 0, 0);
  assertOnBars(
    peer,
    (await us.nextClicks(2)).map((click) => click + 25_000),
  );
});

test('with an audio clock 100 ppm fast, every click of 20 minutes is on its bar', async (t) => {
  const { peer, us } = await joinPeer(t, 133, {});
  launchClip(us.app, 0, 0);
  await us.app.engine.settled();
  const { clockMicros } = await us.link.measure();
  const device = { bufferFrames: 256, clockErrorPpm: 100, jitterMicros: 300 };
  await us.link.simulate({ ...device, frames: 20 * 60 * SAMPLE_RATE, heardAtMicros: clockMicros });
  const clicks = [...(await us.link.measure()).onsetMicros];
  assert.ok(clicks.length >= 664);
  assertEveryBar(clicks, 133);
  t.diagnostic(assertOnBars(peer, clicks));
});

test('joining while playing slews onto the bar with no click lost or doubled', async (t) => {
  const peer = await startPeer(t, 240);
  const us = await startApp(t, 240, DEVICE);
  launchClip(us.app, 0, 0);
  await sleep(HEAD_START_MS);
  us.enable();
  await until('we have met', () => us.peers() === 1);
  const clicks = [...(await us.nextClicks(1)), ...(await us.nextClicks(5))];
  clicks.slice(1).forEach((click, index) => assert.ok(Math.abs(click - clicks[index]! - 1e6) < 510_000));
  assertOnBars(peer, clicks.slice(-2));
});

test('junk sent to our own port changes nothing', async (t) => {
  const { peer, us } = await joinPeer(t, 280, DEVICE);
  const { localPort } = await createSyncEngine(us.app.engine).exchange();
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  t.after(() => socket.close());
  const random = seededRandom(9);
  const tags = ['', '_asdp_v\x01\x01\x05\0\0', '_link_v\x01\x01', '_link_v\x01\x02'];
  for (let index = 0; index < 5000; index++) {
    const tail = Uint8Array.from({ length: random() ** 3 * 700 }, () => random() * 256);
    const junk = Buffer.concat([Buffer.from(tags[index % tags.length]!, 'latin1'), tail]);
    await new Promise((resolve) => socket.send(junk, localPort, '127.0.0.1', resolve));
  }
  launchClip(us.app, 0, 0);
  assertOnBars(peer, await us.nextClicks(2));
  assert.deepEqual([us.peers(), us.tempo(), us.problems], [1, 280, []]);
});

test("the command line's lines agree with the peer's", async (t) => {
  const peer = await startPeer(t, 133);
  const { app } = await openClickApp(120, DEVICE);
  t.after(() => app.close());
  await sleep(HEAD_START_MS);
  const lines: SyncLine[] = [];
  await playInSync(app, 4, (line) => lines.push(line));
  const { us, phase, tempo, ...rest } = lines.at(-1)!;
  assert.deepEqual([rest, Math.round(tempo)], [{ peers: 1, playing: true }, 133]);
  assert.ok(Math.abs(peer.microsLate(us, phase)) < LIMIT_MICROS);
});
