import { test } from 'node:test';

import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, maxDifference, rms } from '@/testing/measure';
import { tones } from '@/testing/signalSong';
import { gainDbAt, through } from '@/testing/throughEffect';

async function harmonicsDb(type: string, params: object, hz = 500): Promise<(multiple: number) => number> {
  const steady = between((await through(type, { tone: 20_000, ...params }, tones([hz]))).left, 1, 1.5);
  return (multiple) => gainDbAt(steady, multiple * hz) - gainDbAt(steady, hz);
}

test('even curves add odd harmonics alone, and fuzz adds even ones too', async () => {
  for (const shape of ['overdrive', 'clip', 'fold']) {
    const harmonic = await harmonicsDb('distortion', { shape, drive: 24 });
    assertAbove(harmonic(3), -18, shape);
    assertBelow(harmonic(2), -80, shape);
  }
  assertAbove((await harmonicsDb('distortion', { shape: 'fuzz' }))(2), -25);
});

test('saturation adds more harmonics with drive, and the second with warmth', async () => {
  const [mild, hot] = [
    await harmonicsDb('saturation', { drive: 0, warmth: 0 }),
    await harmonicsDb('saturation', { drive: 18, warmth: 1 }),
  ];
  assertBelow(mild(3), -40);
  assertAbove(hot(3), -20);
  assertBelow(mild(2), -80);
  assertAbove(hot(2), -25);
});

test('the harmonics of a high note do not fold back below it', async () => {
  // Without oversampling, the 9th harmonic of 5 kHz would land on 3 kHz about 20 dB down.
  assertBelow((await harmonicsDb('distortion', { shape: 'clip', drive: 24 }, 5000))(3 / 5), -50);
});

test('drive changes the tone much more than the level, and leaves no offset', async () => {
  const signal = tones([220]);
  for (const drive of [0, 12, 24, 42]) {
    const steady = between((await through('distortion', { shape: 'fuzz', drive }, signal)).left, 1, 2);
    assertNear(db(rms(steady) / rms(signal)), 0, 4, `level at ${drive} dB`);
    assertNear(steady.reduce((sum, sample) => sum + sample, 0) / steady.length, 0, 1e-4, 'offset');
  }
});

test('the driven signal is in time with the dry one', async () => {
  const signal = tones([1000], 2, 0.01);
  const { left } = await through('saturation', { drive: 0, warmth: 0, mix: 0.5 }, signal);
  assertBelow(maxDifference(between(left, 1, 1.5), between(signal, 1, 1.5)), 2e-4);
});
