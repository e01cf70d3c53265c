import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_RATE } from '@/src/music/time';
import { BAR_FRAMES, BAR_TICKS, gridProject, note } from '@/testing/gridProject';
import { maxDifference, onsets, peak } from '@/testing/measure';
import { RandomSet } from '@/testing/randomSet';
import { openRig } from '@/testing/rig';
import { seededRandom } from '@/testing/seededRandom';

function assertOnsets(heard: number[], expected: number[]) {
  assert.equal(heard.length, expected.length);
  // An attack starts from zero, so a note is first heard on its second frame.
  heard.forEach((frame, at) => assert.ok(Math.abs(frame - 0.5 - expected[at]!) <= 1, `${frame}, not ${expected[at]}`));
}

test('onsets stay within a frame of the bar through 100 tempo changes over 20 minutes', async () => {
  const random = seededRandom(1);
  const project = gridProject(1, 1);
  const rig = await openRig(project);
  const frames = 12 * SAMPLE_RATE;
  const [heard, expected] = [[] as number[], [] as number[]];
  let [bars, wasSounding] = [0, false];
  rig.engine.launchClip(0, 0);
  for (let change = 0; change < 100; change++) {
    const tempo = Math.round(2000 + random() * 28_000) / 100;
    const barFrames = (240 * SAMPLE_RATE) / tempo;
    for (let bar = Math.ceil(bars); bar < bars + frames / barFrames; bar++) {
      expected.push(change * frames + (bar - bars) * barFrames);
    }
    bars += frames / barFrames;
    rig.load({ ...project, tempo });
    const { left } = await rig.play({ frames }, { mix: true });
    const starts = onsets(left).filter((frame) => frame > 480 || !wasSounding);
    heard.push(...starts.map((frame) => change * frames + frame));
    wasSounding = peak(left.subarray(-480)) > 0;
  }
  assertOnsets(heard, expected);
});

test('a tempo change does not move a queued clip off its bar', async () => {
  const project = gridProject();
  const rig = await openRig(project);
  rig.engine.start({ song: false });
  await rig.play({ frames: BAR_FRAMES / 2 });
  rig.engine.launchClip(0, 0);
  rig.load({ ...project, tempo: 60 });
  assertOnsets(onsets((await rig.play(2.5)).left), [BAR_FRAMES]);
});

for (const [timeSig, sixteenths] of Object.entries({ '4/4': 16, '5/16': 5 })) {
  test(`swing delays each off-sixteenth equally and no bar line, in ${timeSig}`, async () => {
    for (const swing of [0, 40, 100]) {
      const project = { ...gridProject(1, 1), timeSig, swing };
      project.clips[0]!.notes = Array.from({ length: sixteenths }, (_, step) => note(60, 240 * step, 20));
      const rig = await openRig(project);
      rig.engine.launchClip(0, 0);
      const { left } = await rig.play({ frames: 2 * sixteenths * 6000 });
      const late = (step: number) => ((step % sixteenths) % 2) * 30 * swing;
      const expected = Array.from({ length: 2 * sixteenths }, (_, step) => 6000 * step + late(step));
      assertOnsets(onsets(left, { gapFrames: 100 }), expected);
    }
  });
}

test('the output is the same at buffer sizes 37, 128 and 1,024', async () => {
  const [first, ...others] = await Promise.all(
    [128, 37, 1024].map(async (bufferFrames) => {
      const set = new RandomSet(3, true);
      const rig = await openRig(set.project);
      const heard: Float32Array[] = [];
      rig.engine.setMetronome(true);
      for (let step = 0; step < 40; step++) {
        set.step(rig.engine);
        heard.push((await rig.play({ frames: 5001 }, { bufferFrames })).left);
      }
      return Float32Array.from(heard.flatMap((part) => [...part]));
    }),
  );
  assert.ok(peak(first!) > 0.05);
  for (const other of others) assert.equal(maxDifference(first!, other), 0);
});

test('the speakers get the mix untouched below -1 dBFS, and never more than full scale', async () => {
  const project = gridProject(8, 1);
  for (const track of project.tracks) track.volume = 6;
  for (const clip of project.clips) clip.notes = [48, 55, 60].map((pitch) => note(pitch, 0, BAR_TICKS));
  const [speakers, mix] = await Promise.all(
    [false, true].map(async (mix) => {
      const rig = await openRig(project);
      rig.engine.launchScene(0);
      return (await rig.play(0.5, { mix })).left;
    }),
  );
  assert.ok(peak(mix!) > 2);
  assert.ok(peak(speakers!) <= 1);
  assert.ok(mix!.every((sample, frame) => Math.abs(sample) > 0.891 || sample === speakers![frame]));
});
