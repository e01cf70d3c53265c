import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bareProject, newLayer } from '@/src/project/create';
import { EMPTY_PAD, type Pad } from '@/src/project/schema/samples';
import { between, centsBetween, db, largestStep, levelAt, maxDifference, peak, pitchHz } from '@/testing/measure';
import { openRig } from '@/testing/rig';
import { storedSample, tone } from '@/testing/sampleFiles';

async function drumRig(audio: Float32Array, pads: Partial<Pad>[], sampleRate?: number) {
  const rig = await openRig(bareProject('Empty'));
  const sample = await storedSample(rig, audio, sampleRate);
  const project = bareProject('Drums');
  const allPads = Array.from({ length: 16 }, (_, pad) => ({
    ...EMPTY_PAD,
    ...(pads[pad] && { sample, ...pads[pad] }),
  }));
  project.tracks[0]!.layers = [newLayer('drums', {}, { pads: allPads })];
  return { ...rig, sample, open: () => (rig.load(project), rig.play({ frames: 2560 })) };
}

test('a pad plays its sample unchanged, to the end, however short the note', async () => {
  const audio = tone(300, 0.1);
  const rig = await drumRig(audio, [{}]);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  rig.engine.playNote(0, 36, 0);
  const { left } = await rig.play(0.1);
  const scale = peak(left) / peak(audio);
  assert.ok(scale > 0.7);
  assert.ok(
    maxDifference(
      left,
      audio.map((sample) => sample * scale),
    ) < 1e-5,
  );
});

test('a pad is in tune at another sample rate', async () => {
  const rig = await drumRig(tone(440, 1, { sampleRate: 44_100 }), [{ tuneSemitones: 7.25 }], 44_100);
  await rig.open();
  rig.engine.playNote(0, 36, 100);
  assert.ok(Math.abs(centsBetween(pitchHz((await rig.play(0.5)).left), 440) - 725) < 0.1);
});

test('a choke ends the other pad without a click', async () => {
  const rig = await drumRig(tone(100, 1), [{ chokeGroup: 1 }, { chokeGroup: 1, sample: null }]);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  await rig.play({ frames: 128 * 31 });
  rig.engine.playNote(0, 37, 127);
  const { left } = await rig.play(0.1);
  assert.ok(peak(left) > 0.1 && largestStep(left) < 0.01);
  assert.equal(peak(between(left, 0.01, 0.1)), 0);
});

test('a missing sample is silence and a message that names it', async () => {
  const rig = await drumRig(tone(100, 0.1), [{}]);
  await rig.files.remove(rig.sample.filePath);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  assert.equal(peak((await rig.play(0.1)).left), 0);
  assert.match(rig.problems[0]!.message, /“Test” is missing/);
});

test('a reversed pad plays its trimmed part from the end', async () => {
  const audio = Float32Array.from([...tone(200, 0.1), ...tone(800, 0.1), ...tone(3000, 0.2)]);
  const rig = await drumRig(audio, [{ reverse: true, trimEnd: 0.5 }]);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  const { left } = await rig.play(0.3);
  assert.ok(Math.abs(pitchHz(between(left, 0.005, 0.095)) - 800) < 2);
  assert.ok(Math.abs(pitchHz(between(left, 0.105, 0.195)) - 200) < 2);
  assert.ok(peak(between(left, 0.205, 0.3)) < 1e-6);
});

test('a gated pad sounds while it is held, and ends without a click', async () => {
  const rig = await drumRig(tone(100, 1), [{ mode: 'gate' }]);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  assert.ok(peak(between((await rig.play({ frames: 128 * 76 })).left, 0.15, 0.2)) > 0.3);
  rig.engine.playNote(0, 36, 0);
  const { left } = await rig.play(0.1);
  assert.ok(peak(left) > 0.1 && largestStep(left) < 0.01);
  assert.equal(peak(between(left, 0.01, 0.1)), 0);
});

test('a pad falls by 60 dB in its decay time', async () => {
  const rig = await drumRig(tone(1000, 1), [{ decaySec: 0.4 }]);
  await rig.open();
  rig.engine.playNote(0, 36, 127);
  const { left } = await rig.play(0.5);
  const fall = db(peak(between(left, 0.41, 0.42)) / peak(between(left, 0.01, 0.02)));
  assert.ok(Math.abs(fall + 60) < 0.2, `${fall} dB`);
});

test('a choke spares other groups, and pads in none', async () => {
  const rig = await drumRig(tone(200, 1), [
    { chokeGroup: 1 },
    { chokeGroup: 2, tuneSemitones: 12 },
    { tuneSemitones: 24 },
    { chokeGroup: 1, tuneSemitones: -12 },
  ]);
  await rig.open();
  for (const pitch of [36, 37, 38]) rig.engine.playNote(0, pitch, 80);
  await rig.play(0.02);
  rig.engine.playNote(0, 39, 80);
  const heard = between((await rig.play(0.12)).left, 0.02, 0.12);
  assert.ok(levelAt(heard, 200) < 0.001);
  for (const hz of [100, 400, 800]) assert.ok(levelAt(heard, hz) > 0.1, `${hz} Hz`);
});
