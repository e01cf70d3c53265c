import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, levelAt, onsets, peak, rms } from '@/testing/measure';
import { IMPULSE, noise, signalOf, tones } from '@/testing/signalSong';
import { through } from '@/testing/throughEffect';

const WET = { dry: 0, wet: 1 };
const OPEN = { lowCut: 20, highCut: 20_000 };

test('a free delay repeats on the exact frame, each time quieter by its feedback', async () => {
  const { left } = await through('delay', { sync: false, time: 0.375, feedback: 0.35, wet: 0.25 }, IMPULSE);
  assert.deepEqual(onsets(left).slice(0, 4), [0, 18_000, 36_000, 54_000]);
  [0.5, 0.125, 0.125 * 0.35].forEach((level, echo) => assertNear(left[18_000 * echo]!, level, 1e-6));
});

test('a synced delay follows the note length', async () => {
  for (const [division, frames] of Object.entries({ quarter: 24_000, dottedEighth: 18_000, sixteenthTriplet: 4000 })) {
    assert.equal(onsets((await through('delay', { ...WET, division }, IMPULSE)).left)[0], frames);
  }
});

test('ping-pong echoes change sides', async () => {
  const { left, right } = await through('delay', { ...WET, division: 'eighth', pingPong: true }, IMPULSE);
  assert.deepEqual(onsets(left).slice(0, 2), [12_000, 36_000]);
  assert.deepEqual(onsets(right).slice(0, 2), [24_000, 48_000]);
});

test('a reverb falls by 60 dB in its decay time', async () => {
  const burst = tones([130, 190, 270, 340, 410, 520, 610, 730], 0.03, 0.1);
  for (const decay of [0.6, 1.25, 4]) {
    const { left } = await through('reverb', { ...WET, ...OPEN, decay, size: 0.5, damping: 0 }, burst, { bars: 2 });
    const levelDb = (share: number) => db(rms(between(left, decay * share, decay * (share + 0.25))));
    assertNear((decay * 30) / (levelDb(0.2) - levelDb(0.7)), decay, decay * 0.12, 'decay');
  }
});

test('a reverb is as dense as noise within 120 ms, and differs between the sides', async () => {
  const { left, right } = await through('reverb', { ...WET, ...OPEN, decay: 1.25, size: 0.5, preDelay: 0 }, IMPULSE);
  // In Gaussian noise, 31.7% of the samples lie beyond one standard deviation.
  const early = between(left, 0.1, 0.12);
  const deviation = rms(early);
  assertAbove(
    early.filter((sample) => Math.abs(sample) > deviation).length / early.length / 0.317,
    0.9,
    'echo density',
  );
  const correlation = left.reduce((sum, sample, frame) => sum + sample * right[frame]!, 0) / left.length;
  assertBelow(Math.abs(correlation) / (rms(left) * rms(right)), 0.2, 'correlation');
});

test('damping shortens the highs, and pre-delay holds the reverb back', async () => {
  const highsAfter = async (damping: number) => {
    const { left } = await through('reverb', { ...WET, ...OPEN, damping }, tones([6000], 0.05));
    return db(rms(between(left, 0.5, 0.7)));
  };
  assertAbove((await highsAfter(0)) - (await highsAfter(1)), 20);
  const startWith = async (preDelay: number) =>
    onsets((await through('reverb', { ...WET, preDelay }, IMPULSE)).left)[0]!;
  assertNear((await startWith(0.1)) - (await startWith(0)), 4800, 2);
});

test('a reverb returns about as loud as it is fed, short or long', async () => {
  const signal = noise(4);
  for (const decay of [0.3, 2, 12]) {
    const { left } = await through('reverb', { ...WET, ...OPEN, decay, damping: 0 }, signal, { bars: 2 });
    assertNear(db(rms(between(left, 3, 4)) / rms(signal)), -3, 5, `level at ${decay} s`);
  }
});

test('a shimmer grows the octave above, and only when asked', async () => {
  const note = signalOf(0.5, (sec) => 0.25 * Math.sin(2 * Math.PI * 440 * sec) * Math.sin(2 * Math.PI * sec));
  const octaveDb = async (shimmer: number) => {
    const tail = between((await through('shimmer', { ...WET, shimmer }, note)).left, 1.5, 1.7);
    return db(levelAt(tail, 880) / levelAt(tail, 440));
  };
  assertBelow(await octaveDb(0), -50);
  assertAbove(await octaveDb(0.8), -12);
});

test('a shimmer at its most still dies away', async () => {
  for (const interval of ['octaveDown', 'fifth', 'octave', 'twelfth']) {
    const { left } = await through(
      'shimmer',
      { ...WET, interval, shimmer: 1, decay: 20, tone: 7000 },
      tones([150, 220, 3000], 2, 0.15),
      { bars: 30 },
    );
    assertBelow(peak(left), 2, `peak of ${interval}`);
    assertBelow(db(rms(between(left, 58, 60))), -60, `tail of ${interval}`);
  }
});
