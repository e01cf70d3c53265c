import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FACTORY_ENTRIES } from '@/src/library/factory';
import { newSlot } from '@/src/project/create';
import { writeBytes } from '@/src/storage/wholeFiles';
import { beatProject, DRUM_HZ, drumBytes, drumFiles, fileOf, storedBytes, storedWav } from '@/testing/library';
import { between, db, levelAt, maxDifference, peak, pitchHz, rms } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { importFile } from '../importFiles';
import { makeDrumSet } from './drumFiles';
import { playPreview, stopPreview } from './listening';
import { loadItem } from './load';
import { ensurePreview, previewsSettled, previewStateOf } from './previews';
import { savePreset, updatePreset } from './save';
import { entryById } from './state';

const PART = { type: 'part', trackIndex: 0 } as const;
const factoryId = (category) => FACTORY_ENTRIES.find((entry) => entry.category === category).id;
const heard = async (app, id) => (await storedWav(app.files, (await ensurePreview(app, id)).filePath)).left;

test('a drum set plays a groove and then each pad, at the times that its pad map lights', async () => {
  const { app, files } = await openTestApp();
  const preset = await makeDrumSet(app, 'Tones', drumFiles());
  assert.equal(await files.stat(preset.previewPath), null, 'saving does not wait for the render');
  await previewsSettled(app);
  const { left } = await storedWav(files, preset.previewPath);
  const { hits, names } = (await ensurePreview(app, preset.id)).note.cues.pads;
  assert.deepEqual(hits.slice(-3), [
    [2, 0],
    [2.25, 2],
    [2.5, 6],
  ]);
  for (const [time, pad] of hits) {
    assert.ok(levelAt(between(left, time, time + 0.08), DRUM_HZ[`${names[pad]}.wav`]) > 0.02, `pad ${pad} at ${time}`);
  }
});

test('previews are level-matched, and peak at −3 dBFS or lower', async () => {
  const { app } = await openTestApp({ project: beatProject() });
  await loadItem(app, factoryId('Pad'), PART);
  const levels = [];
  for (const gain of [-24, 24]) {
    app.document.edit('EQ', (draft) => void Object.assign(draft.tracks[0].eq, { low: gain, mid: gain, high: gain }));
    const left = await heard(app, (await savePreset(app, PART, { name: 'Pad' })).id);
    assert.ok(db(peak(left)) <= -3);
    levels.push(db(rms(left)));
  }
  assert.ok(Math.abs(levels[0] - levels[1]) < 4, `${levels}`);
});

test('a preview can play the clip that the sound was made with, from its first note', async () => {
  const { app } = await openTestApp({ project: beatProject(0, [69]) });
  app.document.edit('Late', (draft) => void (draft.clips[0].notes[0].startTick = 1920));
  await loadItem(app, factoryId('Keys'), PART);
  const left = await heard(app, (await savePreset(app, PART, { name: 'A', withClip: true })).id);
  assert.ok(Math.abs(pitchHz(between(left, 0.03, 0.3), { maxHz: 700 }) - 440) < 5);
});

test('an effect plays dry, then wet', async () => {
  const { app } = await openTestApp({ project: beatProject() });
  app.document.edit('Filter', (draft) => void (draft.tracks[0].inserts = [newSlot('eq', { high: -24, mid: -24 })]));
  const { id } = await savePreset(app, { type: 'chain', ownerId: app.document.project.tracks[0].id }, { name: 'Dark' });
  const left = await heard(app, id);
  const { wetFromSec } = (await ensurePreview(app, id)).note.cues;
  const edge = (from) =>
    rms(between(left, from + 0.2, from + 1.5).map((sample, at, all) => sample - (all[at - 1] ?? 0)));
  assert.ok(db(edge(0)) > db(edge(wetFromSec)) + 6);
});

test('a preview that is missing, cut short, damaged or stale is rendered again, and a good one is reused', async () => {
  const { app, files } = await openTestApp({ project: beatProject() });
  const { id, previewPath } = await makeDrumSet(app, 'Tones', drumFiles());
  const original = await heard(app, id);
  const bytes = await storedBytes(files, previewPath);
  const stamp = await files.stat(previewPath);
  await loadItem(app, id, PART);
  await ensurePreview(app, id);
  assert.deepEqual(await files.stat(previewPath), stamp);

  const harms = [
    () => files.remove(previewPath),
    () => writeBytes(files, previewPath, bytes.subarray(0, 5000)),
    () => writeBytes(files, previewPath, bytes.slice().fill(7, 9000, 9100)),
  ];
  for (const harm of harms) {
    await harm();
    assert.equal(maxDifference(await heard(app, id), original), 0);
  }
  app.document.edit('Tune', (draft) => void (draft.tracks[0].layers[0].pads[0].tuneSemitones = 12));
  await updatePreset(app, PART);
  assert.ok(levelAt(between(await heard(app, id), 2, 2.04), 220) > 0.05);
});

test('a failed render leaves the preset saved without a preview, and Retry plays it', async () => {
  const { app, play, files } = await openTestApp();
  const { render } = app.engine;
  app.engine.render = () => Promise.reject(new Error('The engine is busy'));
  const { id, previewPath } = await makeDrumSet(app, 'Tones', drumFiles());
  await previewsSettled(app);
  const entry = entryById(app, id);
  assert.deepEqual(previewStateOf(app, entry), { status: 'failed', cause: 'The engine is busy' });
  assert.equal(await files.stat(previewPath), null);

  app.engine.render = render;
  await playPreview(app, entry);
  assert.ok(levelAt((await play(0.08)).left, 110) > 0.05);
  stopPreview(app);
});

test('a sample previews at a matched level, under the preview volume, and never in an export', async () => {
  const { app, play } = await openTestApp({ project: beatProject() });
  const entry = entryById(app, (await importFile(app, fileOf('Tone.wav', drumBytes(440, 1)))).id);
  await playPreview(app, entry);
  assert.ok(Math.abs(db(peak((await play(0.2)).left)) + 6) < 0.5);
  stopPreview(app);
  await play(0.1);
  app.settings.setState({ previewVolumeDb: -12 });
  await playPreview(app, entry);
  assert.ok(Math.abs(db(peak((await play(0.2)).left)) + 18) < 0.5);
  assert.equal(peak((await play(0.2, { mix: true })).left), 0);
  stopPreview(app);
});
