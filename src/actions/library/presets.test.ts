import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FACTORY_ENTRIES } from '@/src/library/factory';
import { captureSound, linkOf } from '@/src/library/subjects';
import { newSlot } from '@/src/project/create';
import { validateProject } from '@/src/project/validate';
import { beatProject, drumBytes, drumFiles, fileOf } from '@/testing/library';
import { maxDifference, peak } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { addProject, openProject } from '../projects';
import { daysLeft, deleteItems, describeItem, duplicateItems, eraseExpired, recoverItems } from './care';
import { fillPadsFromFiles, makeDrumSet } from './drumFiles';
import { readItem } from './items';
import { endTrial, isEdited, loadItem, revertToPreset, takeNewVersion, tryItem } from './load';
import { readOwnPreset, restoreVersion, savePreset, updatePreset } from './save';
import { starterProject } from './starter';
import { entryById, listEntries } from './state';
import { projectsUsing } from './usage';
import { parseRecord } from '@/src/library/records';

const PART = { type: 'part', trackIndex: 0 } as const;
const [BASS, OTHER_BASS] = FACTORY_ENTRIES.filter((entry) => entry.kind === 'instrument').map((entry) => entry.id);
const trackOf = (app, index = 0) => app.document.project.tracks[index];
const boost = (app, low) => app.document.edit('EQ', (draft) => void (draft.tracks[0].eq.low = low));

async function withBass() {
  const rig = await openTestApp({ project: beatProject() });
  await loadItem(rig.app, BASS, PART);
  return rig;
}

test('a part is saved without its fader, and sounds the same on another track of another project', async () => {
  const { app } = await withBass();
  app.document.edit('Shape', ({ tracks: [track], tunings }) => {
    tunings.push({ id: 'wide', name: 'Wide', cents: Array.from({ length: 12 }, (_, step) => 105 * (step + 1)) });
    Object.assign(track, { tuningId: 'wide', inserts: [newSlot('delay')], eq: { ...track.eq, high: 5 } });
  });
  const original = await renderSong(app.document.project);
  app.document.edit('Fader', (draft) => void (draft.tracks[0].volume = -20));
  const { id } = await savePreset(app, PART, { name: 'Wide bass' });

  await openProject(app, (await addProject(app, beatProject(0))).id);
  await loadItem(app, id, PART);
  assert.ok(peak(original.left) > 0.02);
  assert.equal(maxDifference((await renderSong(app.document.project)).left, original.left), 0);
  await loadItem(app, id, { type: 'part', trackIndex: 9 });
  assert.deepEqual(
    captureSound(app.document.project, { type: 'part', trackIndex: 9 }),
    captureSound(app.document.project, PART),
  );
  assert.equal(app.document.project.tunings.length, 1);
});

test('a loaded sound is edited while it differs, and Revert and undo bring it back', async () => {
  const { app } = await withBass();
  const loaded = captureSound(app.document.project, PART);
  assert.equal(isEdited(app.document.project, PART), false);
  boost(app, 6);
  assert.equal(isEdited(app.document.project, PART), true);
  await assert.rejects(updatePreset(app, PART), /read-only/);
  await revertToPreset(app, PART);
  assert.equal(isEdited(app.document.project, PART), false);
  await loadItem(app, OTHER_BASS, PART);
  app.document.undo();
  assert.deepEqual(captureSound(app.document.project, PART), loaded);
});

test('an update leaves other projects alone until they take it, and the old version can be restored', async () => {
  const { app } = await withBass();
  const { id } = await savePreset(app, PART, { name: 'Mine' });
  const oldSong = await addProject(app, { ...app.document.project, name: 'Old song' });
  boost(app, 9);
  assert.equal((await updatePreset(app, PART)).revision, 2);
  const usage = await projectsUsing(app, entryById(app, id));
  assert.deepEqual(usage.map(({ name, isBehind }) => [name, isBehind]).sort(), [
    ['Beat', false],
    ['Old song', true],
  ]);

  await openProject(app, oldSong.id);
  assert.equal(trackOf(app).eq.low, 0);
  boost(app, -3);
  await revertToPreset(app, PART);
  assert.equal(trackOf(app).eq.low, 0);
  await takeNewVersion(app, PART);
  assert.equal(trackOf(app).eq.low, 9);

  const restored = await restoreVersion(app, id, 1);
  assert.deepEqual(restored.data, restored.earlier[1].data);
  assert.deepEqual(
    [restored, ...restored.earlier].map(({ revision }) => revision),
    [3, 2, 1],
  );
  assert.equal(trackOf(app).eq.low, 9);
});

test('a taken name keeps both, and a renamed or copied preset keeps or gets its own id', async () => {
  const { app } = await withBass();
  const first = await savePreset(app, PART, { name: 'Mine', tags: ['warm'] });
  assert.equal((await savePreset(app, PART, { name: ' mine ' })).name, 'mine 2');
  await describeItem(app, first.id, { name: '../Ours' });
  const [copy, factoryCopy] = await duplicateItems(app, [first.id, BASS]);
  assert.deepEqual(entryById(app, copy).tags, ['warm']);
  assert.equal(entryById(app, copy).name, '../Ours 2');
  assert.deepEqual((await readOwnPreset(app, factoryCopy)).data, (await readItem(app, entryById(app, BASS))).data);
  await assert.rejects(describeItem(app, BASS, { name: 'No' }), /read-only/);
});

test('a deleted preset can be recovered for 30 days', async () => {
  const { app } = await withBass();
  const { id } = await savePreset(app, PART, { name: 'Mine' });
  const isListed = async () => (await listEntries(app, ['instrument'])).some((entry) => entry.id === id);
  const inDays = (days) => Date.now() + days * 86_400_000;
  await deleteItems(app, [id]);
  assert.equal(await isListed(), false);
  assert.equal(daysLeft(entryById(app, id)), 30);
  await eraseExpired(app, inDays(29.9));
  await recoverItems(app, [id]);
  await eraseExpired(app, inDays(31));
  assert.equal(await isListed(), true);
  await deleteItems(app, [id]);
  await eraseExpired(app, inDays(30.1));
  assert.equal(entryById(app, id), undefined);
});

test('Try is heard in the mix, changes nothing, and ends with exactly the old sound', async () => {
  const { app, play } = await withBass();
  const before = app.document.store.getState();
  await tryItem(app, OTHER_BASS, PART);
  const tried = await play(1);
  endTrial(app);
  await play({ frames: 1280 });
  const after = app.document.store.getState();
  assert.ok(peak(tried.left) > 0.02);
  assert.ok(after.project === before.project && after.past === before.past && after.audition === null);
  assert.equal(app.engine.status().launch.playing, false);

  const launch = async (rig) => {
    rig.engine.silence();
    await rig.play({ frames: 48_000 });
    rig.engine.launchClip(0, 0);
    return (await rig.play(1)).left;
  };
  const untried = await launch(await withBass());
  const restored = await launch({ engine: app.engine, play });
  assert.ok(maxDifference(restored, untried) < 1e-4);
  assert.ok(maxDifference(tried.left, untried) > 0.02);
});

test('locked pads stay when another set is loaded, and a fourth layer is refused', async () => {
  const { app } = await openTestApp({ project: beatProject() });
  await loadItem(app, (await makeDrumSet(app, 'One', drumFiles())).id, PART);
  app.document.edit('Lock', (draft) => void (draft.tracks[0].layers[0].pads[0].locked = true));
  assert.equal(isEdited(app.document.project, PART), false);
  const other = await makeDrumSet(app, 'Two', [fileOf('BD 2.wav', drumBytes(80)), fileOf('SD 2.wav', drumBytes(500))]);
  await loadItem(app, other.id, PART);
  const [layer] = trackOf(app).layers;
  assert.deepEqual(
    [0, 2, 6].map((pad) => layer.pads[pad].sample?.name),
    ['Kick', 'SD 2', undefined],
  );
  await fillPadsFromFiles(app, layer.id, [fileOf('clap.wav', drumBytes(900))]);
  assert.equal(trackOf(app).layers[0].pads[3].sample.name, 'clap');

  const add = () => loadItem(app, BASS, { type: 'newLayer', trackIndex: 0 });
  await add();
  await add();
  await assert.rejects(add(), /at most 3 layers/);
});

test('effects are saved as a slot or a chain, and a reverb on a return is all wet', async () => {
  const { app } = await withBass();
  app.document.edit('Effects', (draft) => void (draft.tracks[0].inserts = [newSlot('reverb'), newSlot('chorus')]));
  const chain = await savePreset(app, { type: 'chain', ownerId: trackOf(app).id }, { name: 'Both' });
  const slot = await savePreset(app, { type: 'slot', slotId: trackOf(app).inserts[0].id }, { name: 'Room' });
  const { buses, patterns } = app.document.project;
  const master = { type: 'chain', ownerId: patterns[0].id } as const;
  await loadItem(app, chain.id, master);
  await loadItem(app, slot.id, { type: 'newSlot', ownerId: buses[0].id });
  const { project } = app.document;
  assert.deepEqual(
    project.patterns[0].mfx.map(({ type }) => type),
    ['reverb', 'chorus'],
  );
  assert.equal(linkOf(project, master).presetStamp.name, 'Both');
  assert.equal(project.buses[0].slots[0].params.dry, 0);
  await assert.rejects(loadItem(app, chain.id, { type: 'newSlot', ownerId: patterns[0].id }), /at most 3/);
  await assert.rejects(loadItem(app, chain.id, PART), /cannot be loaded here/);
});

test('a pattern brings its sounds without changing what other scenes play', async () => {
  const { app } = await withBass();
  const { id } = await savePreset(app, { type: 'pattern', scene: 0 }, { name: 'Riff' });
  await loadItem(app, id, { type: 'pattern', scene: 1 });
  assert.deepEqual(
    app.document.project.clips.map((clip) => clip.trackId),
    [trackOf(app).id, trackOf(app).id],
  );

  await loadItem(app, OTHER_BASS, PART);
  const sound = captureSound(app.document.project, PART);
  await loadItem(app, id, { type: 'pattern', scene: 2 });
  const { project } = app.document;
  assert.deepEqual(captureSound(project, PART), sound);
  assert.equal(project.clips.at(-1).trackId, trackOf(app, 1).id);
  assert.equal(isEdited(project, { type: 'pattern', scene: 2 }), false);
});

test('a new project has four sounds and two wet returns, and every factory preset is a valid record', async () => {
  const { app } = await openTestApp();
  const project = validateProject(await starterProject(app, 'New'));
  assert.deepEqual(
    project.tracks.slice(0, 5).map((track) => track.layers.length > 0),
    [true, true, true, true, false],
  );
  assert.equal(project.tracks[0].layers[0].device, 'drums');
  assert.deepEqual(
    project.buses.map(({ slots: [slot] }) => [slot.type, slot.params.dry]),
    [
      ['reverb', 0],
      ['delay', 0],
    ],
  );
  assert.equal(new Set(FACTORY_ENTRIES.map(({ id }) => id)).size, FACTORY_ENTRIES.length);
  for (const entry of FACTORY_ENTRIES.filter(({ kind }) => kind !== 'sample')) parseRecord(await readItem(app, entry));
});
