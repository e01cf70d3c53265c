import { test } from 'node:test';

import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, maxDifference, peak, rms } from '@/testing/measure';
import { noise, signalOf, tones } from '@/testing/signalSong';
import { gainDbAt, through } from '@/testing/throughEffect';

/** Loud from 0.5 s to 0.7 s. */
const KEY = signalOf(1, (sec) => (sec >= 0.5 && sec < 0.7 ? 0.5 * Math.sin(2 * Math.PI * 100 * sec) : 0));
const gainDuring = (audio: Float32Array, fromSec: number, toSec: number) =>
  db(peak(between(audio, fromSec, toSec)) / 0.25);

test('a compressor reduces by its ratio above the threshold, and not below it', async () => {
  const settings = { threshold: -24, ratio: 4, release: 0.3 };
  const loud = await through('compressor', settings, tones([1000]));
  assertNear(gainDuring(loud.left, 1, 1.5), -9, 0.2);
  const quiet = await through('compressor', { ...settings, makeup: 6 }, tones([1000], 2, 0.02));
  assertNear(gainDbAt(between(quiet.left, 1, 1.5), 1000, 0.02), 6, 0.01);
});

test('a sidechain compressor ducks under its key, also a muted one, and recovers', async () => {
  const settings = { key: 'track2', threshold: -26, ratio: 10, attack: 0.001, release: 0.05 };
  const { left } = await through('compressor', settings, tones([1000]), { key: KEY });
  assertNear(gainDuring(left, 0.2, 0.5), 0, 0.01);
  assertNear(gainDuring(left, 0.55, 0.7), -17.5, 1);
  assertNear(gainDuring(left, 1.2, 1.5), 0, 0.01);
});

test('a sidechain gate opens with its key, holds, and closes to its floor', async () => {
  const { left } = await through('gate', { key: 'track2', hold: 0.1, release: 0.05 }, tones([1000]), { key: KEY });
  assertBelow(gainDuring(left, 0, 0.5), -120);
  assertNear(gainDuring(left, 0.505, 0.51), 0, 0.01);
  assertNear(gainDuring(left, 0.78, 0.79), 0, 0.01);
  assertBelow(gainDuring(left, 0.86, 2), -120);
  assertNear(gainDuring((await through('gate', { key: 'track2', floor: -12 }, tones([1000]))).left, 1, 2), -12, 0.01);
});

test('no sample passes the ceiling of the limiter or the maximizer', async () => {
  const spiky = noise().map((sample, frame) => sample * (frame % 4999 === 0 ? 4 : frame % 24_000 < 9000 ? 1 : 0.02));
  for (const [type, params] of Object.entries({ limiter: { gain: 24, release: 0.01 }, maximizer: { boost: 24 } })) {
    const { left } = await through(type, { ...params, ceiling: -6 }, spiky);
    assertNear(db(peak(left)), -6, 0.001, type);
  }
});

test('a limiter leaves a quiet signal alone and in time, and a loud one clean', async () => {
  const signal = noise();
  assertBelow(maxDifference((await through('limiter', {}, signal)).left, signal), 1e-6);
  const steady = between((await through('limiter', { gain: 24 }, tones([200]))).left, 1, 1.5);
  assertBelow(gainDbAt(steady, 600) - gainDbAt(steady, 200), -60);
});

test('a denser maximizer is louder under the same ceiling', async () => {
  const beat = signalOf(2, (sec) => Math.sin(2 * Math.PI * 300 * sec) * (0.1 + 0.7 * Math.exp(-40 * (sec % 0.25))));
  const loudness = async (density: number) => db(rms((await through('maximizer', { boost: 12, density }, beat)).left));
  assertAbove((await loudness(0)) - db(rms(beat)), 1);
  assertAbove((await loudness(1)) - (await loudness(0)), 3);
});
