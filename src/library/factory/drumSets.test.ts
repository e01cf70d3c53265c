import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadItem } from '@/src/actions/library/load';
import { beatProject } from '@/testing/library';
import { between, db, peak, pitchHz, rms } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { FACTORY_DRUM_SETS } from './drumSets';
import { DRUM_STYLES } from './drumStyles';
import { FACTORY_PATTERNS } from './patterns';

test('every pad of every factory set sounds, kicks are in tune, and the sets are level with each other', async () => {
  const { app, files } = await openTestApp({ project: beatProject() });
  const notes = Array.from({ length: 16 }, (_, pad) => ({
    pitch: 36 + pad,
    startTick: pad * 960,
    lengthTick: 240,
    velocity: 110,
  }));
  app.document.edit('Pads', (draft) => {
    Object.assign(draft.clips[0], { notes, lengthBars: 4 });
    draft.arrangement[0].lengthBars = 4;
  });
  const peaks = [];
  for (const [index, { id }] of FACTORY_DRUM_SETS.entries()) {
    await loadItem(app, id, { type: 'part', trackIndex: 0 });
    const { left } = await renderSong(app.document.project, { files });
    notes.forEach((_, pad) => assert.ok(db(peak(between(left, pad / 2, pad / 2 + 0.1))) > -32, `${id} pad ${pad}`));
    assert.ok(Math.abs(pitchHz(between(left, 0.05, 0.3), { maxHz: 85 }) - DRUM_STYLES[index].kick.hz) < 5, id);
    peaks.push(db(rms(between(left, 0, 0.05))));
  }
  assert.ok(Math.max(...peaks) - Math.min(...peaks) < 4, `${peaks}`);
});

test('every factory pattern plays with headroom', async () => {
  for (const { id } of FACTORY_PATTERNS) {
    const { app, play } = await openTestApp({ project: { ...beatProject(), clips: [], arrangement: [] } });
    await loadItem(app, id, { type: 'pattern', scene: 0 });
    app.engine.launchScene(0);
    const { left } = await play(3, { mix: true });
    assert.ok(db(peak(left)) < -1 && db(rms(left)) > -30, `${id}: ${db(peak(left))}, ${db(rms(left))}`);
    app.close();
  }
});
