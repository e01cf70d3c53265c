import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { bankPresets, readBank } from '@/src/formats/sf2/bank';
import { presetRegions } from '@/src/formats/sf2/regions';
import { Refusal } from '@/src/music/refusal';
import { bareProject, newLayer } from '@/src/project/create';
import { bankLayerFor } from '@/src/project/sampledLayers';
import { sourceOfBytes } from '@/src/storage/wholeFiles';
import { sineBank } from '@/testing/bankFiles';
import { between, centsBetween, db, largestStep, levelAt, onsets, peak, pitchHz, rms } from '@/testing/measure';
import { openRig } from '@/testing/rig';
import { incomingFile, storedSample, tone } from '@/testing/sampleFiles';

import { readBankFile } from './files/bankFiles';
import { transientSlices } from './files/slices';

async function rigWith(makeLayer: (rig: any) => Promise<any>, tempo = 120) {
  const rig = await openRig(bareProject('Empty'));
  const project = { ...bareProject('Test'), tempo };
  project.tracks[0]!.layers = [await makeLayer(rig)];
  rig.load(project);
  await rig.play({ frames: 2560 });
  return { ...rig, project };
}

const samplerRig = (audio: Float32Array, params = {}, fields = {}, tempo = 120) =>
  rigWith(
    async (rig) =>
      newLayer('sampler', { level: 0, ...params }, { sample: { ...(await storedSample(rig, audio)), ...fields } }),
    tempo,
  );

const bankRig = (bytes = sineBank()) =>
  rigWith(async (rig) => {
    const bank = await readBankFile(rig, incomingFile('Sine.sf2', bytes));
    return bankLayerFor(bank, bank.presets[0]!);
  });

/** One bar of eighth notes at 120 BPM. */
const HITS = tone(900, 2).map((sample, frame) => sample * Math.exp(-(frame % 12_000) / 500));

test('the sampler transposes from its root, and loops without a click', async () => {
  const rig = await samplerRig(tone(220, 0.2), { loop: true, loopStart: 0.25, loopEnd: 0.75 });
  rig.engine.playNote(0, 67, 127);
  const held = between((await rig.play(1)).left, 0.1, 1);
  assert.ok(Math.abs(centsBetween(pitchHz(held), 220) - 700) < 0.1);
  assert.ok(largestStep(held) < 0.025);
});

for (const tempo of [60, 97, 120, 175]) {
  test(`warped to ${tempo} BPM, each hit sounds once and on time, and a tone keeps its pitch`, async () => {
    const beat = await samplerRig(HITS, { warp: true, loop: true }, { warpBpm: 120 }, tempo);
    beat.engine.playNote(0, 60, 127);
    const eighth = (48_000 * 30) / tempo;
    const found = onsets((await beat.play({ frames: Math.floor(eighth * 23.5) })).left, { threshold: 0.1 });
    assert.equal(found.length, 24);
    found.forEach((frame, index) => assert.ok(Math.abs(frame - index * eighth) < 48, `hit ${index} at ${frame}`));

    const pad = await samplerRig(tone(331, 3), { warp: true }, { warpBpm: 120 }, tempo);
    pad.engine.playNote(0, 60, 127);
    const held = between((await pad.play(1.5)).left, 0.1, 1.5);
    assert.ok(Math.abs(centsBetween(pitchHz(held), 331)) < 0.5);
    assert.ok(levelAt(held, 331) > 0.98 * Math.SQRT2 * rms(held));
  });
}

test('transients are found, and each slice plays from its own key', async () => {
  const rig = await samplerRig(
    Float32Array.from([...tone(200, 0.2), ...tone(500, 0.2)]),
    { mode: 'slices' },
    { slices: [0, 9600] },
  );
  const slices = await transientSlices(rig, await storedSample(rig, HITS));
  assert.deepEqual(
    slices.map((frame) => Math.round(frame / 100)),
    [0, 120, 240, 360, 480, 600, 720, 840],
  );
  rig.engine.playNote(0, 37, 127);
  const { left } = await rig.play(0.4);
  assert.ok(Math.abs(pitchHz(between(left, 0.01, 0.19)) - 500) < 0.1);
  assert.equal(peak(between(left, 0.22, 0.4)), 0);
});

test('a bank adds preset offsets to the zone of the key, and loops cleanly', async () => {
  const rig = await bankRig(
    sineBank(
      [
        { 43: 0x3b00, 17: -500 },
        { 43: 0x7f3c, 17: 500, 52: 10 },
      ],
      { 52: 15 },
    ),
  );
  rig.engine.playNote(0, 65, 127);
  const { left, right } = await rig.play(1);
  const held = between(right, 0.1, 1);
  assert.ok(peak(left) < 1e-5);
  assert.ok(Math.abs(centsBetween(pitchHz(held), 480) - 525) < 0.1);
  assert.ok(levelAt(held, pitchHz(held)) > 0.999 * Math.SQRT2 * rms(held));
});

test('a bank decays to its sustain level and ends after its release', async () => {
  const rig = await bankRig(sineBank([{ 35: -2400, 36: -1200, 37: 200, 38: -2400 }]));
  rig.engine.playNote(0, 60, 127);
  const { left } = await rig.play(1);
  assert.ok(Math.abs(db(peak(between(left, 0.8, 1)) / peak(between(left, 0.1, 0.2))) + 19.2) < 0.1);
  rig.engine.playNote(0, 60, 0);
  assert.equal(peak(between((await rig.play(0.4)).left, 0.25, 0.4)), 0);
});

test('the sampler and the bank player follow a tuning', async () => {
  for (const rig of [await samplerRig(tone(480, 2)), await bankRig()]) {
    const pitches = Array.from({ length: 128 }, (_, key) => 60 + ((key - 60) * 12) / 19);
    await rig.engine.request({ op: 'setTuning', track: 0, pitches });
    rig.engine.playNote(0, 67, 127);
    assert.ok(Math.abs(centsBetween(pitchHz((await rig.play(1)).left), 480) - (7 * 1200) / 19) < 0.1);
  }
});

test('a damaged bank is read or refused, and nothing else', async () => {
  const damage = fc.array(fc.tuple(fc.nat(sineBank().length - 1), fc.nat(255)), { maxLength: 12 });
  const property = fc.asyncProperty(damage, async (changes) => {
    const bytes = sineBank();
    for (const [at, value] of changes) bytes[at] = value;
    await readBank(sourceOfBytes(bytes))
      .then((bank) => bankPresets(bank).forEach((preset) => assert.ok(presetRegions(bank, preset))))
      .catch((error) => assert.ok(error instanceof Refusal, error));
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
