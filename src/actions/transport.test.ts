import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clipStateOf } from '@/src/audio/status';
import { newSlot } from '@/src/project/create';
import type { Project } from '@/src/project/schema';
import { BAR_FRAMES, gridProject, placed, played } from '@/testing/gridProject';
import { onsets, peak } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { addProject, openProject } from './projects';
import * as transport from './transport';

async function open(project: Project = gridProject()) {
  const rig = await openTestApp({ project });
  return {
    ...rig,
    bars: (count: number) => rig.play({ frames: count * BAR_FRAMES }),
    stateOf: (scene: number) => clipStateOf(rig.engine.status().launch.decks[0].tracks[0], `clip-0-${scene}`),
    /** As "bars@pitch" words. */
    heard: (track = 0) =>
      played(rig.events, track)
        .map((note) => note.join('@'))
        .join(' '),
  };
}

/** Bar by bar, the first track plays pitches 40 to 43 and the second holds to 50. */
function song(fields?: Partial<Project>): Project {
  const project = gridProject(2, 5);
  const arrangement = [0, 1, 2, 3].map((scene) => placed(project, 0, scene, scene + 1));
  return { ...project, arrangement: [...arrangement, placed(project, 1, 0, 1, 4)], ...fields };
}

test('a launch starts at once when stopped, and on the bar when playing', async () => {
  const { app, bars, heard, stateOf } = await open();
  transport.launchClip(app, 0, 0);
  await bars(0.5);
  transport.launchClip(app, 0, 1);
  await bars(0.25);
  assert.deepEqual([stateOf(0), stateOf(1)], ['stopping', 'queued']);
  assert.equal(onsets((await bars(2)).left).length, 2);
  assert.equal(heard(), '0@40 1@41 2@41');
});

test('tapping a queued clip cancels it, and tapping a playing one stops it on the bar', async () => {
  const { app, bars, heard, stateOf } = await open();
  for (const scene of [0, 1, 1]) {
    transport.launchClip(app, 0, scene);
    await bars(0.25);
  }
  await bars(0.75);
  transport.launchClip(app, 0, 0);
  await bars(0.25);
  assert.equal(stateOf(0), 'stopping');
  await bars(1);
  assert.equal(stateOf(0), 'stopped');
  assert.equal(heard(), '0@40 1@40');
});

test('an empty cell in a scene stops its track', async () => {
  const project = gridProject();
  const { app, bars, heard } = await open({ ...project, clips: project.clips.filter(({ id }) => id !== 'clip-1-1') });
  transport.launchScene(app, 0);
  await bars(0.5);
  transport.launchScene(app, 1);
  await bars(1);
  assert.deepEqual([heard(0), heard(1)], ['0@40 1@41', '0@50']);
});

test('stop lets tails ring, a second stop ends them, and play brings the same clips back', async () => {
  const project = gridProject();
  project.tracks[0]!.inserts = [newSlot('reverb')];
  const { app, play, heard } = await open(project);
  transport.launchClip(app, 0, 1);
  await play(0.1);
  transport.stop(app);
  await play(0.1);
  assert.ok(peak((await play(0.1)).left) > 1e-4);
  transport.stop(app);
  await play(0.02);
  assert.equal(peak((await play(0.5)).left), 0);
  transport.togglePlay(app);
  await play(0.1);
  assert.equal(heard(), '0@41 0@41');
});

test('a launch takes one track from the song until "Back to song"', async () => {
  const { app, bars, heard } = await open(song());
  transport.playSong(app);
  await bars(0.5);
  transport.launchClip(app, 0, 4);
  await bars(2);
  transport.backToSong(app);
  await bars(1);
  assert.deepEqual([heard(0), heard(1)], ['0@40 1@44 2@44 3@43', '0@50 1@50 2@50 3@50']);
});

test('the song loops, and a seek lands on the next bar line', async () => {
  const { app, bars, heard } = await open(song({ songLoop: { enabled: true, startBar: 2, lengthBars: 2 } }));
  transport.seekToBar(app, 2);
  transport.playSong(app);
  await bars(2.5);
  transport.seekToBar(app, 1);
  await bars(2);
  assert.equal(heard(), '0@41 1@42 2@41 3@40 4@41');
});

test('the song takes over from the grid at its cursor, whatever the launch quantize', async () => {
  const project = song({ launchQuantize: 'beat' });
  project.clips[0]!.notes.push({ pitch: 70, startTick: 2880, lengthTick: 60, velocity: 100 });
  const { app, bars, heard } = await open(project);
  transport.seekToBar(app, 3);
  transport.launchClip(app, 0, 4);
  await bars(0.3);
  transport.playSong(app);
  await bars(1);
  assert.equal(heard(), '0@44 1@42');
});

test('opening another project empties deck B', async () => {
  const { app, play, engine } = await open();
  transport.loadDeck(app, 1, 1);
  await play(0.1);
  assert.equal(engine.status().launch.decks[1].scene, 1);
  await openProject(app, (await addProject(app, gridProject())).id);
  await play(0.1);
  assert.equal(engine.status().launch.decks[1].scene, null);
});

test('a run of taps sets the tempo in one undo step', async () => {
  const { app } = await open();
  for (const ms of [0, 600, 1200, 1830, 2400]) transport.tapTempo(app, ms);
  assert.equal(app.document.project.tempo, 100);
  app.document.undo();
  assert.equal(app.document.project.tempo, 120);
});
