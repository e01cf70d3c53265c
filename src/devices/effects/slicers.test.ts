import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertBelow, assertNear } from '@/testing/assertNear';
import { between, maxDifference, onsets, pitchHz, rms } from '@/testing/measure';
import { noise, signalOf } from '@/testing/signalSong';
import { through } from '@/testing/throughEffect';

const SIXTEENTH_FRAMES = 6000;

test('the gate slicer opens on the steps of its rhythm', async () => {
  const { left } = await through('slicer', { rhythm: 'tresillo' }, noise());
  const steps = onsets(left).map((frame) => frame / SIXTEENTH_FRAMES);
  assert.deepEqual(steps.map(Math.round), [0, 3, 6, 8, 11, 14]);
  for (const step of steps) assertNear(step, Math.round(step), 2 / SIXTEENTH_FRAMES);
  assert.equal(rms(between(left, 0.07, 0.37)), 0);
});

test('beat repeat plays one slice again through the end of the bar, then lets go', async () => {
  // A new pitch every sixteenth.
  const scale = signalOf(4, (sec) => 0.25 * Math.sin(2 * Math.PI * (400 + 80 * Math.floor(sec * 8)) * sec));
  const { left } = await through('beatRepeat', { amount: 0.25 }, scale, { bars: 2 });
  const stepHeard = (step: number) => Math.round((pitchHz(between(left, step / 8 + 0.01, step / 8 + 0.12)) - 400) / 80);
  assert.deepEqual([10, 11, 12, 13, 14, 15, 16, 17].map(stepHeard), [10, 11, 12, 12, 12, 12, 16, 17]);
  assertBelow(maxDifference(between(left, 1.885, 2), between(scale, 1.51, 1.625)), 1e-5);
});

test('beat repeat with no amount changes nothing', async () => {
  const signal = noise();
  assertBelow(maxDifference((await through('beatRepeat', { amount: 0 }, signal)).left, signal), 1e-6);
});
