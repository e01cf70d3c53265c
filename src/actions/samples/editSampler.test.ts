import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bareProject } from '@/src/project/create';
import { samplerLayerFor } from '@/src/project/sampledLayers';
import { onsets } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';
import { storedSample, tone } from '@/testing/sampleFiles';

import { sliceAtTransients, slicesToClip, slicesToDrumSet } from './editSampler';

test('slices become a clip that plays them in time, and a drum set on a free track', async () => {
  const { app, play } = await openTestApp({ project: { ...bareProject('Test'), tempo: 100 } });
  const sample = await storedSample(
    app,
    tone(900, 2).map((level, frame) => level * Math.exp(-(frame % 24_000) / 500)),
  );
  const layer = samplerLayerFor(sample);
  app.document.edit('Add', (project) => void project.tracks[0]!.layers.push(layer));
  await sliceAtTransients(app, layer.id, sample);
  slicesToClip(app, layer.id);
  slicesToDrumSet(app, layer.id);
  assert.equal(app.document.project.tracks[1]!.layers[0]!.pads!.filter((pad) => pad.sample).length, 4);

  await play({ frames: 1280 });
  app.engine.launchClip(0, 0);
  const beats = onsets((await play(2.3)).left, { threshold: 0.02 }).map((frame) => Math.round(frame / 288) / 100);
  assert.deepEqual(beats, [0, 1, 2, 3]);
});
