import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Cancelled } from '@/src/music/refusal';
import { StorageFullError } from '@/src/storage/fileStore';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { BAR_FRAMES, BAR_TICKS, gridProject, placed } from '@/testing/gridProject';
import { maxDifference, onsets } from '@/testing/measure';
import { openRig, renderSong } from '@/testing/rig';

import type { RenderJob } from './audioEngine';

const project = gridProject();
project.arrangement = [placed(project, 0, 0, 1, 2), placed(project, 1, 1, 2)];

const STEMS: RenderJob = {
  id: 'stems',
  project,
  startTick: 0,
  endTick: BAR_TICKS,
  bitDepth: 16,
  tailSec: 0,
  outputs: [0, 1].map((track) => ({ path: `stem${track}.wav`, track })),
};

test('a render is what the song plays live, frame for frame', async () => {
  const rig = await openRig(project);
  rig.engine.start({ song: true });
  const live = await rig.play({ frames: 2 * BAR_FRAMES }, { mix: true });
  assert.equal(onsets(live.left).length, 2);
  assert.equal(maxDifference((await renderSong(project)).left, live.left), 0);
});

test('a render that is cancelled, or fills the disk at any step, leaves nothing behind', async () => {
  const files = new MemoryFileStore();
  const { engine } = await openRig(project, { files });
  const leftBehind = () => files.contents.size + files.draftCount;
  await assert.rejects(engine.render({ ...STEMS, onProgress: () => engine.cancelRender('stems') }), Cancelled);
  assert.equal(leftBehind(), 0);

  files.restart();
  await engine.render(STEMS);
  const steps = files.stepCount;
  files.contents.clear();
  for (let step = 0; step < steps; step++) {
    files.failAtStep(step, 'full');
    await assert.rejects(engine.render(STEMS), StorageFullError);
    assert.equal(leftBehind(), 0);
  }
});
