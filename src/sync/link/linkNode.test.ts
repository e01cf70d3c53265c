import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SimulatedNetwork } from '@/testing/simulatedNetwork';

import { LinkNode } from './linkNode';
import { MAX_PEERS } from './peerTable';
import { beatAt, tempoOf, timelineThrough } from './timeline';
import { encodeAnnouncement, NEVER_STARTED, randomNodeId } from './wire';

function addPlayer(network, bpm, ppm = 0) {
  const machine = network.addMachine(ppm);
  const node = new LinkNode(machine, bpm, machine.nowMicros, network.random);
  const heard = [];
  machine.onStep = () => {
    const change = node.advance(machine.takeReport());
    if (change) heard.push(change.playing);
  };
  const beat = () => beatAt(node.timeline, machine.nowMicros);
  return { machine, node, heard, beat, tempo: () => Math.round(tempoOf(node.timeline)) };
}

function band(conditions, ...tempos) {
  const network = new SimulatedNetwork(conditions);
  const players = tempos.map((bpm) => {
    const player = addPlayer(network, bpm);
    network.run(1);
    return player;
  });
  return { network, players };
}

const microsApart = (a, b) => Math.abs(a.beat() - b.beat()) * a.node.timeline.microsPerBeat;

test("a newcomer takes the older session's tempo and beat, and moves nobody", () => {
  const { network, players } = band({}, 133);
  const before = players[0].node.timeline;
  const newcomer = addPlayer(network, 90);
  network.run(0.2);
  assert.deepEqual(players[0].node.timeline, before);
  assert.equal(newcomer.tempo(), 133);
  assert.ok(microsApart(players[0], newcomer) < 5);
  assert.deepEqual([players[0].node.peerCount, newcomer.node.peerCount], [1, 1]);
});

test('nodes that start at any times, on a slow and lossy network, end in one session', () => {
  const gaps = fc.array(fc.nat(70), { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(fc.nat(), gaps, (seed, gapsCentisec) => {
      const network = new SimulatedNetwork({ seed, maxDelayMicros: 4000, loss: 0.01 });
      const players = gapsCentisec.map((gap, index) => {
        network.run(gap / 100);
        return addPlayer(network, 100 + index);
      });
      network.run(12);
      for (const player of players) {
        assert.equal(player.node.peerCount, players.length - 1);
        assert.ok(microsApart(players[0], player) < 1000);
      }
    }),
    { seed: 7, numRuns: 12 },
  );
});

test('a tempo change reaches everyone without a jump in the beat', () => {
  const { network, players } = band({}, 120, 100, 80);
  for (const [index, bpm] of [140, 20, 999].entries()) {
    const before = players[index].beat();
    players[index].node.setTempo(bpm);
    assert.ok(Math.abs(players[index].beat() - before) < 1e-4);
    network.run(0.1);
    assert.deepEqual(
      players.map((player) => player.tempo()),
      [bpm, bpm, bpm],
    );
  }
});

test('starts and stops are heard once, and a start from before joining is not', () => {
  const { network, players } = band({}, 120, 120);
  players[0].node.setPlaying(true, 3);
  network.run(1);
  const late = addPlayer(network, 120);
  network.run(1);
  players[1].node.setPlaying(false, 9);
  network.run(1);
  assert.deepEqual([players[0].heard, players[1].heard, late.heard], [[false], [true], [false]]);
});

test('a lost peer is forgotten, the beat goes on, and the two meet again', () => {
  const { network, players } = band({}, 133, 90);
  players[0].machine.online = false;
  network.run(6.5);
  assert.equal(players[1].node.peerCount, 0);
  assert.equal(players[1].tempo(), 133);
  assert.ok(microsApart(players[0], players[1]) < 5);
  players[0].machine.online = true;
  network.run(1);
  assert.equal(players[1].node.peerCount, 1);
});

test('a farewell is counted at once', () => {
  const { network, players } = band({}, 120, 120, 120);
  players[0].node.leave();
  players[0].machine.onStep = () => {};
  network.run(0.02);
  assert.equal(players[1].node.peerCount, 1);
});

test('the bar lines can be moved only while alone', () => {
  const { network, players } = band({}, 120);
  const [{ node, machine, beat }] = players;
  node.setPhase(1.5, 4, machine.nowMicros);
  assert.ok(Math.abs((beat() % 4) - 1.5) < 1e-5);
  addPlayer(network, 120);
  network.run(1);
  const before = node.timeline;
  node.setPhase(0, 4, machine.nowMicros);
  assert.deepEqual(node.timeline, before);
});

test('two machines whose clocks are 100 ppm apart stay within a millisecond', () => {
  const { network, players } = band({ maxDelayMicros: 500 }, 120);
  const drifter = addPlayer(network, 120, 100);
  for (let second = 0; second < 120; second++) {
    network.run(1);
    assert.ok(microsApart(players[0], drifter) < 1000);
  }
});

test('a flood of invented sessions costs a bounded number of replies, and the band plays on', () => {
  const { network, players } = band({}, 133, 90);
  const [{ machine, node }, friend] = players;
  const stranger = 77;
  machine.sent = [];
  for (let step = 0; step < 20; step++) {
    for (let i = 0; i < MAX_PEERS * 2; i++) {
      const nodeId = randomNodeId(network.random);
      const pingEndpoint = { address: 99, port: 9 };
      const timeline = timelineThrough(0, 0, 250_000);
      const fields = { nodeId, sessionId: nodeId, lifetimeSec: 255, timeline, startStop: NEVER_STARTED, pingEndpoint };
      machine.receive(stranger, encodeAnnouncement({ kind: 'alive', ...fields }));
    }
    network.run(0.01);
  }
  assert.ok(machine.sent.length < 20 * 40);
  assert.ok(machine.sent.every(({ to }) => to.address !== 99));
  friend.node.setTempo(150);
  network.run(0.1);
  assert.equal(node.peerCount, 1);
  assert.equal(players[0].tempo(), 150);
});
