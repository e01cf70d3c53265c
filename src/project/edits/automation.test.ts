import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { confinedPoint, curveOfMoves, withPointAdded } from './automation';
import { curveAt, levelCurve, splicedCurve, thinnedCurve } from './curves';

const point = (tick, value) => ({ tick, value });

test('a curve is linear between points, level beyond them, and takes a step at once', () => {
  const curve = [point(100, 0.2), point(200, 0.4), point(200, 1)];
  assert.deepEqual(
    [0, 150, 199.5, 200, 900].map((tick) => curveAt(curve, tick).toFixed(3)),
    ['0.200', '0.300', '0.399', '1.000', '1.000'],
  );
});

test('thinning stays within its tolerance of every move', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: -8, max: 8 })), { size: 'large' });
  fc.assert(
    fc.property(steps, (walk) => {
      const curve = [point(0, 0.5)];
      for (const [ticks, rise] of walk) curve.push(point(curve.at(-1).tick + ticks, curve.at(-1).value + rise / 1000));
      const thin = thinnedCurve(curve, 0.002);
      assert.ok(curve.every(({ tick, value }) => Math.abs(curveAt(thin, tick) - value) <= 0.002 + 1e-9));
    }),
    { seed: 3 },
  );
});

test('a smooth sweep of 600 moves keeps a few dozen points', () => {
  const moves = Array.from({ length: 600 }, (_, index) => point(index * 32, 0.5 + Math.sin(index / 100) / 2));
  assert.ok(curveOfMoves(moves, true).length < 40);
});

test('a control that stood still holds its value until it moves again', () => {
  const curve = curveOfMoves([point(0, 0), point(2000, 1)], true);
  assert.deepEqual([curveAt(curve, 1999), curveAt(curve, 2000)], [0, 1]);
});

test('pasting a level over itself adds no points', () => {
  assert.deepEqual(splicedCurve(levelCurve(0.5), { startTick: 100, endTick: 200 }, levelCurve(0.5)), levelCurve(0.5));
});

test('points stay in order when they are added or dragged', () => {
  const points = withPointAdded([point(0, 0), point(200, 1)], point(100, 0.3));
  assert.deepEqual(points[1], point(100, 0.3));
  assert.deepEqual(confinedPoint(points, 1, point(900, 7)), point(200, 1));
});
