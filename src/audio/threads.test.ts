import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { NATIVE_ONLY, nativeTestHost } from '@/testing/engineHost';
import { maxDifference, peak } from '@/testing/measure';
import { RandomSet } from '@/testing/randomSet';
import { openRig } from '@/testing/rig';

import { HostedEngine } from './hostedEngine';

async function performOn(threads: number): Promise<Float32Array> {
  const set = new RandomSet(3, true);
  const rig = await openRig(set.project, { host: nativeTestHost({ threads }) });
  const heard: number[] = [];
  for (let step = 0; step < 60; step++) {
    set.step(rig.engine);
    const { left, right } = await rig.play({ frames: 2048 });
    heard.push(...left, ...right);
  }
  rig.close();
  return Float32Array.from(heard);
}

test('the output is bit-identical on 1, 2 and 4 threads', NATIVE_ONLY, async () => {
  const alone = await performOn(1);
  assert.ok(peak(alone) > 0.01);
  for (const threads of [2, 4]) assert.equal(maxDifference(alone, await performOn(threads)), 0);
});

test('a real-time engine with workers plays on under launches and edits', NATIVE_ONLY, async (t) => {
  const engine = await HostedEngine.open(nativeTestHost({ threads: 4, realTime: {} }), new MemoryFileStore(), 128);
  t.after(() => engine.close());
  const problems: Error[] = [];
  let notes = 0;
  engine.listen({ problem: (error) => problems.push(error), event: ({ type }) => (notes += Number(type === 'note')) });
  const set = new RandomSet(2, true);
  engine.load(set.project);
  for (let step = 0; step < 80; step++) {
    set.step(engine);
    const { frame } = await engine.poll();
    while ((await engine.poll()).frame < frame + 1024) await setTimeout(2);
  }
  assert.ok(notes > 10);
  assert.deepEqual(problems, []);
});
