import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bareProject, newClip, newLayer } from '@/src/project/create';
import { peak } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { launchClip } from '../transport';
import { addClip, deleteClip } from './clips';

test('a track gets a sound with its first clip, in one undo step', async () => {
  const { app } = await openTestApp({ project: bareProject('Grid') });
  await addClip(app, { track: 5, scene: 0 });
  assert.equal(app.document.project.tracks[5].layers.length, 1);
  app.document.undo();
  assert.deepEqual([app.document.project.clips, app.document.project.tracks[5].layers], [[], []]);
});

test('a deleted clip falls silent in the grid, though the song keeps it', async () => {
  const project = bareProject('Grid');
  const [track] = project.tracks;
  track.layers = [newLayer('synth')];
  const clip = newClip(track, 0, { notes: [{ pitch: 60, startTick: 0, lengthTick: 3840, velocity: 100 }] });
  project.clips = [clip];
  project.arrangement = [
    { id: 'placed', trackId: track.id, clipId: clip.id, startBar: 1, lengthBars: 1, offsetTick: 0 },
  ];
  const { app, play } = await openTestApp({ project });
  launchClip(app, 0, 0);
  assert.ok(peak((await play(0.5)).left) > 0.01);
  deleteClip(app, { track: 0, scene: 0 });
  await play(4);
  assert.ok(peak((await play(2)).left) < 1e-4);
  assert.equal(app.document.project.arrangement.length, 1);
});
