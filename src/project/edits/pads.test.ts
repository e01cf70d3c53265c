import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { EMPTY_PAD, padSchema } from '../schema/samples';
import { changePad, clearPad, pastePad, swapPads } from './pads';

const tunedPads = () => Array.from({ length: 16 }, (_, pad) => ({ ...EMPTY_PAD, tuneSemitones: pad }));

test('trim points never meet or leave the sample', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom('trimStart', 'trimEnd'), fc.double({ min: 0, max: 1, noNaN: true })));
  const holds = fc.property(moves, (trims) => {
    const pads = tunedPads();
    for (const [edge, share] of trims) changePad(pads, 3, { [edge]: share });
    const { trimStart, trimEnd } = padSchema.parse(pads[3]);
    assert.ok(trimStart < trimEnd);
  });
  fc.assert(holds, { seed: 1 });
});

test('a pasted pad keeps the lock of its place, and is independent of its source', () => {
  const pads = tunedPads();
  changePad(pads, 1, { locked: true });
  pastePad(pads, 1, pads[5]!);
  changePad(pads, 5, { tuneSemitones: -2 });
  assert.deepEqual(pads[1], { ...EMPTY_PAD, tuneSemitones: 5, locked: true });
});

test('swapping and clearing touch only the pads named', () => {
  const pads = tunedPads();
  swapPads(pads, 2, 9);
  clearPad(pads, 4);
  assert.deepEqual(
    pads.map((pad) => pad.tuneSemitones),
    [0, 1, 9, 3, 0, 5, 6, 7, 8, 2, 10, 11, 12, 13, 14, 15],
  );
});
