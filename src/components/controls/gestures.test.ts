import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { HeldKeys } from './heldKeys';
import { draggedValue } from './valueDrag';

test('a detent holds the thumb, and the values beside it stay reachable', () => {
  assert.equal(draggedValue(0.25, 55, 200, [0.5]), 0.5);
  assert.equal(draggedValue(0.25, 64, 200, [0.5]), 0.51);
  assert.equal(draggedValue(0.5, -2, 200, [0.5]), 0.49);
  assert.equal(draggedValue(0.5, 900, 200, [0.5]), 1);
});

test('whatever the fingers do, every key that goes down comes up once', () => {
  const step = fc.tuple(fc.constantFrom('press', 'slide', 'lift'), fc.nat(3), fc.nat(4));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
      const sounding = new Set();
      const keys = new HeldKeys(() => {});
      keys.listen({
        onDown(key) {
          assert.ok(!sounding.has(key));
          sounding.add(key);
        },
        onUp: (key) => assert.ok(sounding.delete(key)),
      });
      for (const [how, finger, key] of steps) keys[how](finger, key, 100);
      keys.liftAll();
      assert.equal(sounding.size, 0);
    }),
    { seed: 3 },
  );
});
