import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SimulatedNetwork } from '@/testing/simulatedNetwork';

import { phaseDistance } from './link/timeline';
import { LinkSession } from './linkSession';
import { playableTempo } from './playableTempo';

/** A session over a transport that keeps its own time, and acts on commands two exchanges late. */
function addPlayer(network, bpm) {
  const machine = network.addMachine();
  const player = { heard: [], guide: undefined, startMicros: undefined };
  let pending = [];
  const later = (step) => pending.push({ step, dueMicros: machine.nowMicros + 15_000 });
  player.setPlaying = (playing) => later(() => (player.startMicros = playing ? machine.nowMicros : undefined));
  player.transportBeat = () => ((machine.nowMicros - (player.startMicros ?? machine.nowMicros)) * bpm) / 60e6;
  player.guideBeat = () => (machine.nowMicros - player.guide.beatZeroMicros) / player.guide.microsPerBeat;
  machine.guide = (guide) => later(() => (player.guide = guide));
  const listener = {
    peers: (count) => player.heard.push(`${count} peers`),
    tempo: (tempo) => player.heard.push(`${playableTempo(tempo)} BPM`),
    running(playing) {
      player.heard.push(playing ? 'start' : 'stop');
      player.setPlaying(playing);
      player.afterObeying?.();
      return true;
    },
  };
  player.session = new LinkSession(machine, listener, bpm, machine.nowMicros, 0, network.random);
  machine.onStep = () => {
    for (const { step } of pending.filter(({ dueMicros }) => dueMicros <= machine.nowMicros)) step();
    pending = pending.filter(({ dueMicros }) => dueMicros > machine.nowMicros);
    const transport = {
      revision: player.guide?.revision ?? 0,
      heardAtMicros: machine.nowMicros,
      playing: player.startMicros !== undefined,
      beat: player.transportBeat(),
      beatsPerBar: 4,
      startBeat: 0,
    };
    player.session.advance({ ...machine.takeReport(), transport });
  };
  network.run(1);
  return player;
}

test('alone, the timeline moves to the transport, so that a newcomer finds the bar where it is heard', () => {
  const network = new SimulatedNetwork();
  const first = addPlayer(network, 120);
  network.run(0.37);
  first.setPlaying(true);
  network.run(1);
  assert.equal(first.guide.steers, false);
  const second = addPlayer(network, 90);
  assert.equal(first.guide.steers, true);
  assert.ok(Math.abs(phaseDistance(second.guideBeat(), first.transportBeat(), 4)) < 1e-3);
  assert.deepEqual([first.heard, second.heard], [['1 peers'], ['1 peers', '120 BPM']]);
});

test("a peer's start and stop are obeyed, and never sent back", () => {
  const network = new SimulatedNetwork();
  const [first, second] = [addPlayer(network, 120), addPlayer(network, 120)];
  for (const [playing, seconds] of [
    [true, 0.06],
    [false, 0.06],
    [true, 1],
  ]) {
    first.setPlaying(playing);
    network.run(seconds);
  }
  second.setPlaying(false);
  network.run(1);
  assert.deepEqual(second.heard, ['1 peers', 'start', 'stop', 'start']);
  assert.deepEqual(first.heard, ['1 peers', 'stop']);
});

test('a session above 300 BPM is followed at half or quarter rate, and is not slowed by it', () => {
  const network = new SimulatedNetwork();
  const [first, second] = [addPlayer(network, 120), addPlayer(network, 120)];
  for (const bpm of [300, 400, 999]) {
    first.session.setTempo(bpm);
    network.run(0.5);
  }
  assert.deepEqual(second.heard, ['1 peers', '300 BPM', '200 BPM', '249.75 BPM']);
  assert.deepEqual(first.heard, ['1 peers']);
  assert.equal(second.guide.microsPerBeat, 4 * 60_060);
});

test("a start made straight after a peer's stop is shared, and a local stop is not", () => {
  const network = new SimulatedNetwork();
  const [first, second] = [addPlayer(network, 120), addPlayer(network, 120)];
  first.setPlaying(true);
  network.run(1);
  second.afterObeying = () => second.setPlaying(true);
  first.setPlaying(false);
  network.run(1);
  second.setPlaying(false);
  second.session.expectTransport(undefined);
  network.run(1);
  assert.deepEqual(first.heard, ['1 peers', 'start']);
});
