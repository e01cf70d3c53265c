import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyRecipe } from '@/src/project/document';
import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, maxDifference, peak, rms } from '@/testing/measure';
import { renderSong } from '@/testing/rig';
import { noise, signalSong, tones } from '@/testing/signalSong';
import { gainDbAt, through } from '@/testing/throughEffect';

import { eqGainDb } from './eqCurve';

const PROBES = [60, 200, 1000, 5000, 12_000];

async function responseOf(type: string, params = {}, probes = PROBES): Promise<number[]> {
  const { left } = await through(type, params, tones(probes, 2, 0.1));
  return probes.map((hz) => gainDbAt(between(left, 1, 1.5), hz, 0.1));
}

test('the EQ sounds as its curve is drawn', async () => {
  for (const eq of [
    { low: 2, mid: -3, high: 2, midFreq: 1000, midQ: 1, lowFreq: 200, highFreq: 5000 },
    { low: -24, mid: 24, high: -24, midFreq: 200, midQ: 10, lowFreq: 30, highFreq: 16_000 },
    { low: 24, mid: -24, high: 12, midFreq: 20, midQ: 0.2, lowFreq: 1000, highFreq: 1000 },
  ]) {
    (await responseOf('eq', eq)).forEach((gain, probe) => assertNear(gain, eqGainDb(eq, PROBES[probe]!), 0.02));
  }
});

test('each band of the EQ reaches its gain, and a shelf half of it at its corner', async () => {
  const [deep, corner] = await responseOf('eq', { low: 12 }, [30, 200]);
  assertNear(deep!, 12, 0.05);
  assertNear(corner!, 6, 0.05);
  assertNear((await responseOf('eq', { mid: -9 }, [1000]))[0]!, -9, 0.05);
  assertNear((await responseOf('eq', { high: 6 }, [18_000]))[0]!, 6, 0.05);
});

test('a flat EQ and a centred DJ filter change no sample', async () => {
  const signal = noise();
  const dry = await through('delay', { wet: 0 }, signal);
  assertBelow(maxDifference(dry.left, signal), 1e-6);
  for (const type of ['eq', 'djFilter'])
    assert.equal(maxDifference((await through(type, {}, signal)).left, dry.left), 0);
});

test('each filter mode passes and stops what it should', async () => {
  const at = (mode: string, steep = false) =>
    responseOf('filter', { mode, steep, cutoff: 1000, resonance: 0 }, [125, 1000, 4000]);
  const expectations: [number[], number[]][] = [
    [await at('lowPass'), [0, -3, -24.5]],
    [await at('lowPass', true), [0, -6, -49]],
    [await at('highPass'), [-36.1, -3, 0]],
    [await at('bandPass'), [-15, 0, -9.2]],
  ];
  for (const [actual, expected] of expectations)
    actual.forEach((gain, probe) => assertNear(gain, expected[probe]!, 0.3));
  assertBelow((await at('notch'))[1]!, -60);
  assertNear((await responseOf('filter', { cutoff: 1000, resonance: 1 }, [1000]))[0]!, 18, 0.2);
});

test('a filter sweeps in time with the bar', async () => {
  const { left } = await through('filter', { cutoff: 1000, sweep: 1, rate: 'half' }, tones([2000]));
  assertAbove(db(rms(between(left, 1.48, 1.52)) / rms(between(left, 0.98, 1.02))), 40);
});

test('the DJ filter darkens to the left and thins to the right', async () => {
  const [left, right] = [await responseOf('djFilter', { sweep: -0.7 }), await responseOf('djFilter', { sweep: 0.7 })];
  assertNear(left[0]!, 0, 0.5);
  assertBelow(left[4]!, -50);
  assertBelow(right[0]!, -50);
  assertNear(right[4]!, 0, 0.5);
});

test('a killed band is 40 dB down at its centre, the others stay, and three kills are silence', async () => {
  const centres = { low: 100, mid: 900, high: 7000 };
  const { project, files } = await signalSong([{ signal: tones(Object.values(centres)) }]);
  const killing = async (bands: object) => {
    const killed = applyRecipe(project, (draft) => Object.assign(draft.killEq[0], bands));
    return between((await renderSong(killed, { files })).left, 1, 1.5);
  };
  const flat = await killing({});
  for (const band of Object.keys(centres)) {
    const audio = await killing({ [band]: -60 });
    for (const [other, hz] of Object.entries(centres)) {
      const change = gainDbAt(audio, hz) - gainDbAt(flat, hz);
      if (other === band) assertBelow(change, -55, band);
      else assertNear(change, 0, 0.05, other);
    }
  }
  assert.equal(peak(await killing({ low: -60, mid: -60, high: -60 })), 0);
});
