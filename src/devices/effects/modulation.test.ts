import { test } from 'node:test';

import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, centsBetween, db, maxDifference, pitchHz, rms } from '@/testing/measure';
import { noise, tones } from '@/testing/signalSong';
import { gainDbAt, through } from '@/testing/throughEffect';

/** The level of every 20 ms, once the effect has settled. */
function levelsDb(samples: Float32Array): number[] {
  return Array.from({ length: 80 }, (_, step) => db(rms(between(samples, 0.2 + step / 50, 0.22 + step / 50))));
}

const spread = (values: number[]) => Math.max(...values) - Math.min(...values);

test('a chorus makes a steady tone waver, and widens it', async () => {
  const { left, right } = await through('chorus', { rate: 1 }, tones([1000]));
  assertAbove(spread(levelsDb(left)), 6);
  assertAbove(maxDifference(left, right), 0.1);
  const narrow = await through('chorus', { rate: 1, width: 0 }, tones([1000]));
  assertBelow(maxDifference(narrow.left, narrow.right), 1e-6);
});

test('a still flanger has notches at the odd halves of its delay', async () => {
  const { left } = await through('flanger', { time: 0.001, depth: 0, feedback: 0 }, tones([500, 1000, 1500]));
  for (const hz of [500, 1500]) assertBelow(gainDbAt(between(left, 1, 1.5), hz), -50);
  assertNear(gainDbAt(between(left, 1, 1.5), 1000), 0, 0.1);
});

test('a still phaser has a notch at its centre', async () => {
  const { left } = await through('phaser', { centre: 900, depth: 0, feedback: 0 }, tones([900, 1557]));
  assertBelow(gainDbAt(between(left, 1, 1.5), 900), -50);
  assertNear(gainDbAt(between(left, 1, 1.5), 1557), 0, 0.1);
});

test('the notches of a flanger and a phaser sweep past a tone twice a cycle', async () => {
  const sweep = { rate: 1, depth: 0.25, feedback: 0 };
  for (const [type, params] of Object.entries({ flanger: { time: 0.001 }, phaser: { centre: 500 } })) {
    const { left } = await through(type, { ...sweep, ...params }, tones([500]));
    const levelAtSec = (sec: number) => db(rms(between(left, sec - 0.005, sec + 0.005)));
    for (const sec of [0.5, 1, 1.5]) assertAbove(levelAtSec(sec + 0.25) - levelAtSec(sec), 15, type);
  }
});

test('a pitch shift lands in tune, at a steady level', async () => {
  for (const [hz, pitch, fine] of [
    [440, 12, 0],
    [440, -12, 0],
    [82, 7, 0],
    [1234, -5, 30],
    [220, 24, 0],
    [880, -24, 0],
  ] as const) {
    const { left } = await through('pitchShift', { pitch, fine, mix: 1 }, tones([hz]));
    assertNear(centsBetween(pitchHz(between(left, 0.4, 1.8)), hz), 100 * pitch + fine, 3, `${hz} Hz by ${pitch}`);
    assertBelow(spread(levelsDb(left)), 1, 'flutter');
  }
});

test('a pitch shift of nothing gives the signal back in time', async () => {
  const signal = noise();
  assertBelow(maxDifference((await through('pitchShift', { pitch: 0 }, signal)).left, signal), 1e-6);
});
