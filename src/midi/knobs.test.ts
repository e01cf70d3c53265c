import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { KNOB_ENCODINGS } from '@/src/project/schema/midi';

import { clicksOf, mappedPosition } from './knobs';

test('each encoding has its own way to say one click, and three, in each direction', () => {
  const values = { twosComplement: [1, 127, 3, 125], binaryOffset: [65, 63, 67, 61], signMagnitude: [1, 65, 3, 67] };
  for (const encoding of KNOB_ENCODINGS) {
    assert.deepEqual(
      values[encoding].map((value) => clicksOf(encoding, value)),
      [1, -1, 3, -3],
    );
  }
});

test("an absolute knob's travel spans min to max, in either order", () => {
  const ends = (min, max) => [0, 127].map((value) => mappedPosition({ mode: 'absolute', min, max }, 0.5, value));
  assert.deepEqual(ends(0.25, 0.75), [0.25, 0.75]);
  assert.deepEqual(ends(1, 0), [1, 0]);
});

test('no message takes a parameter outside its mapped range', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const mode = fc.constantFrom('absolute', 'relative');
  const mapping = fc.record({ mode, encoding: fc.constantFrom(...KNOB_ENCODINGS), min: share, max: share });
  fc.assert(
    fc.property(mapping, share, fc.nat(127), (knob, position, value) => {
      const moved = mappedPosition(knob, position, value);
      return moved >= Math.min(knob.min, knob.max) && moved <= Math.max(knob.min, knob.max);
    }),
    { seed: 3 },
  );
});
