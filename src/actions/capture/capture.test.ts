import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bareProject, newClip, newLayer } from '@/src/project/create';
import { curveAt } from '@/src/project/edits/curves';
import { CROSSFADER_TARGET, targetOf } from '@/src/project/targets';
import { between, rms } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { armAutomation } from '../automation/automationRecording';
import { commitParam, moveParam } from '../params';
import { recordNotes } from '../recording/noteRecording';
import { appendScene } from '../song/regions';
import { launchClip, launchScene, loadDeck, playSong, stop, stopTrack } from '../transport';
import { keepPerformance, recordOverRange } from './capture';
import { captureScene } from './captureScene';

const BAR = 3840;

function openSet() {
  const project = bareProject('Set');
  for (const track of project.tracks.slice(0, 2)) {
    track.layers = [newLayer('synth')];
    for (const scene of [0, 1]) {
      const pitch = 48 + 12 * track.index + 5 * scene;
      const notes = [0, 1200, 3000].map((startTick) => ({ pitch, startTick, lengthTick: 1100, velocity: 90 }));
      project.clips.push(newClip(track, scene, { lengthBars: 1 + scene, notes }));
    }
  }
  return openTestApp({ project });
}

const notesOf = (events) =>
  events
    .splice(0)
    .filter(({ type }) => type === 'note')
    .map(({ deck, track, pitch, velocity, positionTick }) => `${positionTick} ${deck} ${track} ${pitch} ${velocity}`)
    .sort();

test('a kept performance plays the same notes at the same ticks, with deck B and the moves', async () => {
  const { app, play, events } = await openSet();
  launchScene(app, 0);
  await play(1.3);
  launchClip(app, 1, 1);
  loadDeck(app, 1, 1);
  await play(1.5);
  for (let step = 1; step <= 20; step++) {
    moveParam(app, CROSSFADER_TARGET, step / 20);
    await play(0.04);
  }
  commitParam(app, CROSSFADER_TARGET, 1);
  stopTrack(app, 0);
  const live = await play(3);
  loadDeck(app, 1, null);
  await play(2.2);
  stop(app);
  await play(2);
  const played = notesOf(events);

  await keepPerformance(app);
  commitParam(app, CROSSFADER_TARGET, 0);
  playSong(app);
  const { left } = await play(10);
  assert.ok(played.length > 40);
  assert.deepEqual(notesOf(events), played);
  const { points } = app.document.project.automation[0];
  assert.deepEqual([curveAt(points, BAR), curveAt(points, 2 * BAR)], [0, 1]);
  assert.ok(Math.abs(rms(between(left, 3.6, 6.6)) / rms(live.left) - 1) < 0.05);
});

test('recording over a range replaces those bars alone', async () => {
  const { app, play } = await openSet();
  for (let bar = 0; bar < 4; bar++) appendScene(app, 0);
  recordOverRange(app, { startTick: BAR, endTick: 3 * BAR });
  await play(3);
  launchClip(app, 0, 1);
  await play(4);
  const { arrangement, clips, tracks } = app.document.project;
  const lane = arrangement.filter(({ trackId }) => trackId === tracks[0].id).sort((a, b) => a.startBar - b.startBar);
  assert.deepEqual(
    lane.map(({ clipId }) => clips.find(({ id }) => id === clipId).scene),
    [0, 0, 1, 0],
  );
});

test('capturing a scene copies what is playing into a free row', async () => {
  const { app, play } = await openSet();
  assert.throws(() => captureScene(app), /Nothing is playing/);
  launchClip(app, 0, 1);
  launchClip(app, 1, 0);
  await play(0.2);
  const scene = captureScene(app);
  const row = app.document.project.clips.filter((clip) => clip.scene === scene);
  assert.deepEqual(
    row.map(({ notes }) => notes[0].pitch),
    [53, 60],
  );
});

test('a take of notes follows the count-in, is quantized, overdubs, and is one undo step', async () => {
  const { app, play } = await openSet();
  const before = app.document.project.clips[0];
  recordNotes(app, before.id);
  for (const [waitSec, pitch] of [
    [0.5, 70],
    [1.38, 72],
    [0.44, 74],
  ]) {
    await play(waitSec);
    app.engine.playNote(0, pitch, 100);
    await play(0.1);
    app.engine.playNote(0, pitch, 0);
  }
  await play(0.3);
  stop(app);
  await play(0.1);
  assert.deepEqual(
    app.document.project.clips[0].notes.map(({ pitch, startTick }) => `${pitch}@${startTick}`),
    ['48@0', '48@1200', '48@3000', '72@0', '74@960'],
  );
  app.document.undo();
  assert.equal(app.document.project.clips[0], before);
});

test('an automation take replaces the touched range only, and leaves the stored value', async () => {
  const { app, play } = await openSet();
  const target = targetOf(app.document.project.tracks[0].id, 'pan');
  armAutomation(app, true);
  launchScene(app, 0);
  for (const pan of [-1, 1]) {
    await play(0.5);
    moveParam(app, target, pan);
    await play(0.5);
    commitParam(app, target, pan);
  }
  await play(0.1);
  const { automation, tracks } = app.document.project;
  assert.deepEqual(
    [480, 1440, 2400, 3360, 4320].map((tick) => curveAt(automation[0].points, tick)),
    [0.5, 0, 0.5, 1, 0.5],
  );
  assert.equal(tracks[0].pan, 0);
  app.document.undo();
  assert.deepEqual(app.document.project.automation, []);
});
