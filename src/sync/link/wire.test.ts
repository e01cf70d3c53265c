import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tempoOf } from './timeline';
import { decodeMessage, encodeAnnouncement, encodeFarewell } from './wire';

// An Alive captured from a real peer: 150 BPM, playing, answering pings on 127.0.0.1:39228.
const CAPTURED = Uint8Array.from(
  Buffer.from(
    '5f617364705f760101050000365b344d2a585d47' +
      '746d6c6e000000180000000000061a800000000001618e79000000000075b1af' +
      '7365737300000008365b344d2a585d47' +
      '7374737400000011010000000001618e76000000000075b1af' +
      '6d657034000000067f000001993c',
    'hex',
  ),
);

test("a real peer's announcement is read, and written back byte for byte", () => {
  const message = decodeMessage(CAPTURED);
  assert.equal(message.kind, 'alive');
  assert.equal(message.sessionId, '365b344d2a585d47');
  assert.equal(tempoOf(message.timeline), 150);
  assert.equal(message.startStop.playing, true);
  assert.deepEqual(message.pingEndpoint, { address: 0x7f000001, port: 39228 });
  assert.deepEqual(encodeAnnouncement(message), CAPTURED);
});

test('entries from newer peers are skipped', () => {
  const extended = Uint8Array.from([...CAPTURED, ...Buffer.from('mep6'), 0, 0, 0, 2, 7, 7]);
  assert.deepEqual(decodeMessage(extended), decodeMessage(CAPTURED));
});

test('a farewell names its node', () => {
  assert.deepEqual(decodeMessage(encodeFarewell('00ff344d2a585d47')), { kind: 'farewell', nodeId: '00ff344d2a585d47' });
});

test('other groups, cut entries and impossible numbers are dropped', () => {
  const changed = (offset, ...bytes) => Uint8Array.from(CAPTURED, (byte, i) => bytes[i - offset] ?? byte);
  assert.equal(decodeMessage(changed(11, 1)), undefined);
  assert.equal(decodeMessage(CAPTURED.slice(0, -1)), undefined);
  assert.equal(decodeMessage(changed(24, 255, 255, 255, 255)), undefined);
  assert.equal(decodeMessage(changed(33, 0, 0, 0)), undefined);
  assert.equal(decodeMessage(changed(36, 127)), undefined);
});

test('a damaged datagram never throws, and never gives a tempo outside 20 to 999', () => {
  const damage = fc.array(fc.tuple(fc.nat(CAPTURED.length - 1), fc.nat(255)), { maxLength: 6 });
  fc.assert(
    fc.property(damage, fc.nat(CAPTURED.length * 3), (edits, length) => {
      const bytes = CAPTURED.slice(0, length);
      for (const [offset, byte] of edits) bytes[offset] = byte;
      const timeline = decodeMessage(bytes)?.timeline;
      if (timeline) assert.ok(tempoOf(timeline) >= 20 && tempoOf(timeline) < 999.01);
    }),
    { seed: 4, numRuns: 3000 },
  );
});
