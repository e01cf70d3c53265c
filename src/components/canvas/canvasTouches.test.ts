import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { CanvasTouches } from './canvasTouches';
import { Viewport } from './viewport';

Object.assign(globalThis, { requestAnimationFrame: () => 1, cancelAnimationFrame: () => {} });

function openCanvas({ draggable = false } = {}) {
  const viewport = new Viewport();
  viewport.resize(400, 300, {
    time: { length: 100_000, minScale: 0.01, maxScale: 1 },
    rows: { length: 128, minScale: 10, maxScale: 40 },
    frame: ({ time, rows }) => [time.place(10_000, 0, 0.1), rows.place(60, 0, 20)],
  });
  const log = [];
  const touches = new CanvasTouches(viewport, 'both', () => {});
  const drag = { move: () => {}, end: (kept) => log.push(kept ? 'dropped' : 'called off') };
  touches.setTool({ tap: (spot) => log.push(spot), grab: () => (draggable ? drag : undefined) });
  return { viewport, touches, log };
}

test('a finger that only trembles taps the tick and row under it', () => {
  const { touches, log } = openCanvas();
  touches.down(1, 100, 50);
  touches.move(1, 103, 52);
  touches.up(1, false);
  assert.deepEqual(log, [{ tick: 11_000, row: 62.5 }]);
});

test('a scroll never taps, even if it ends where it began', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(400), fc.nat(300))), (path) => {
      const { touches, log } = openCanvas();
      touches.down(1, 100, 50);
      for (const [x, y] of [[120, 50], ...path, [100, 50]]) touches.move(1, x, y);
      touches.up(1, false);
      assert.deepEqual(log, []);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a second finger calls a drag off, and the pinch keeps the music between the fingers', () => {
  const { viewport, touches, log } = openCanvas({ draggable: true });
  touches.down(1, 80, 50);
  touches.move(1, 100, 50);
  touches.down(2, 200, 60);
  touches.move(2, 300, 60);
  touches.up(1, false);
  touches.up(2, false);
  assert.deepEqual(log, ['called off']);
  assert.deepEqual([viewport.time.scale, viewport.rows.scale, Math.round(viewport.time.at(100))], [0.2, 20, 11_000]);
});

test('scrolling redraws only now and then, and what is drawn always covers the view', () => {
  const { viewport } = openCanvas();
  let redraws = 0;
  viewport.areas.subscribe(() => redraws++);
  for (let frame = 0; frame < 200; frame++) {
    viewport.scrollBy(8, 0);
    const { from, to } = viewport.areas.getState().drawn.time;
    assert.ok(from <= viewport.time.offset && to >= viewport.time.offset + 400);
  }
  assert.equal(redraws, 10);
});
