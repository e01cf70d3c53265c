import assert from 'node:assert/strict';
import { test } from 'node:test';

import { demoProject } from '@/src/actions/library/demo';
import { validateProject } from '@/src/project/validate';
import { between, db, maxDifference, peak, rms } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

const F_MINOR = [5, 7, 8, 10, 0, 1, 3];
const BAR_SEC = 2;

async function openDemo() {
  const { app, files } = await openTestApp();
  return { files, project: validateProject(await demoProject(app)) };
}

test('the demo set has eight tracks by six scenes, all in one key', async () => {
  const { project } = await openDemo();
  assert.equal(new Set(project.clips.map((clip) => clip.trackId)).size, 8);
  assert.equal(new Set(project.clips.map((clip) => clip.scene)).size, 6);
  for (const { trackId, name, notes, lengthBars } of project.clips) {
    assert.equal(8 % lengthBars, 0, name);
    if (project.tracks.find(({ id }) => id === trackId).layers[0].device === 'drums') continue;
    for (const { pitch } of notes) assert.ok(F_MINOR.includes(pitch % 12), `${name}: ${pitch}`);
  }
});

test('the demo song keeps its headroom and builds to its peak', async () => {
  const { project, files } = await openDemo();
  const { left, right } = await renderSong(project, { files });
  const loudest = db(Math.max(peak(left), peak(right)));
  assert.ok(loudest < -1 && loudest > -5, `${loudest}`);
  const levels = project.patternLane.map(({ startBar }) =>
    db(rms(between(left, (startBar - 1) * BAR_SEC, (startBar + 3) * BAR_SEC))),
  );
  assert.ok(Math.min(...levels) > -27 && levels[4] > levels[0] + 2 && levels[4] > levels[3] + 1, `${levels}`);
});

test('the demo set’s master effects are not heard at rest', async () => {
  const { project, files } = await openDemo();
  const drums = project.arrangement.filter(({ trackId }) => trackId === project.tracks[1].id);
  const tour = {
    ...project,
    arrangement: [{ ...drums[2], startBar: 1, lengthBars: 6 }],
    patternLane: project.patternLane.map((change, index) => ({ ...change, startBar: index + 1 })),
  };
  const withEffects = await renderSong(tour, { files });
  const plain = await renderSong({ ...tour, patterns: tour.patterns.map((each) => ({ ...each, mfx: [] })) }, { files });
  const difference = maxDifference(withEffects.left, plain.left);
  assert.ok(peak(plain.left) > 0.05 && difference < 1e-3, `${difference}`);
});
