import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { Cancelled, Refusal } from '@/src/music/refusal';
import { readProject } from '@/src/storage/projects';
import { beatProject, drumBytes, drumFiles, fileOf, storedBytes } from '@/testing/library';
import { maxDifference } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { importAndReport, importFile } from '../importFiles';
import { deleteItems } from './care';
import { makeDrumSet } from './drumFiles';
import { loadItem } from './load';
import { ensurePreview, previewsSettled } from './previews';
import { readOwnPreset, updatePreset } from './save';
import { packItems, shareItems, shareProject } from './share';
import { entryById, libraryOf } from './state';

const PART = { type: 'part', trackIndex: 0 } as const;

async function sender() {
  const rig = await openTestApp({ project: beatProject() });
  const preset = await makeDrumSet(rig.app, 'Café: kit/1', drumFiles());
  await loadItem(rig.app, preset.id, PART);
  const pack = async (ids = [preset.id]) => storedBytes(rig.files, await packItems(rig.app, ids));
  return { ...rig, preset, pack };
}

const receive = (app, bytes, options?) => importFile(app, fileOf('download', bytes), options);

function edited(bytes, name, change) {
  const entries = unzipSync(bytes);
  const path = Object.keys(entries).find((each) => name.test(each));
  const content = JSON.parse(strFromU8(entries[path]));
  change(content);
  return zipSync({ ...entries, [path]: strToU8(JSON.stringify(content)) });
}

test('a package carries its preview, adds nothing twice, and brings back what was deleted', async () => {
  const { app: from, preset, pack, shared } = await sender();
  await shareItems(from, [preset.id]);
  assert.match(shared[0][0], /\/Café kit 1\.groovebox$/);
  const bytes = await pack();
  assert.equal((await receive(from, bytes)).isNew, false);

  const { app } = await openTestApp();
  app.engine.render = () => assert.fail('The packaged preview should be used');
  const { id, isNew } = await receive(app, bytes);
  assert.ok(isNew && (await ensurePreview(app, id)).seconds > 2);
  assert.equal((await receive(app, bytes)).isNew, false);
  await deleteItems(app, [id]);
  await receive(app, bytes);
  assert.deepEqual([libraryOf(app).entries.size, entryById(app, id).deletedAt], [1, undefined]);
});

test('a changed preset with a known id arrives beside the old one, once', async () => {
  const { app: from, preset, pack } = await sender();
  const { app } = await openTestApp();
  await receive(app, await pack());
  from.document.edit('Tune', (draft) => void (draft.tracks[0].layers[0].pads[0].tuneSemitones = 5));
  await updatePreset(from, PART);
  const bytes = await pack();
  const [first, second] = [await receive(app, bytes), await receive(app, bytes)];
  assert.deepEqual([first.name, second.id, second.isNew], ['Café: kit/1 2', first.id, false]);
  assert.deepEqual((await readOwnPreset(app, preset.id)).data, preset.data);
});

test('a whole project travels with its samples, once', async () => {
  const { app: from, files, shared } = await sender();
  await shareProject(from, from.document.project.id);
  const bytes = await storedBytes(files, shared[0][0]);
  const { app } = await openTestApp({ project: beatProject() });
  const { kind, id } = await receive(app, bytes);
  assert.deepEqual([kind, (await receive(app, bytes)).id], ['project', id]);
  const there = await renderSong(await readProject(app.files, id), { files: app.files });
  assert.equal(maxDifference(there.left, (await renderSong(from.document.project, { files })).left), 0);
});

test('a package that was unzipped and zipped again in its folder still opens', async () => {
  const { pack, preset } = await sender();
  const again = zipSync({ 'My kit': unzipSync(await pack()), '__MACOSX/My kit/._manifest.json': new Uint8Array(4) });
  assert.equal((await receive((await openTestApp()).app, again)).id, preset.id);
});

test('a bad package is refused with its cause, and adds nothing', async () => {
  const bytes = await (await sender()).pack();
  const entries = unzipSync(bytes);
  const audio = Object.keys(entries).find((name) => name.startsWith('audio/'));
  const { [audio]: lost, ...incomplete } = entries;
  const crowd = Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`f${index}`, new Uint8Array()]));
  const fourLayers = (preset) => {
    const part = { layers: Array(4).fill(preset.data.layer), inserts: [], noteEffects: [] };
    preset.data = { form: 'part', part: { ...part, eq: { low: 0, mid: 0, high: 0, midFreq: 1000 } } };
  };
  const cases = [
    [edited(bytes, /manifest/, (manifest) => (manifest.version = 2)), /newer version/],
    [edited(bytes, /presets.*json/, (preset) => (preset.version = 2)), /newer version/],
    [edited(bytes, /presets.*json/, (preset) => (preset.id = '../projects/x')), /An id holds only/],
    [
      edited(bytes, /presets.*json/, (preset) => (preset.data.layer.pads[0].sample.filePath = '../x.wav')),
      /Not a path/,
    ],
    [edited(bytes, /presets.*json/, fourLayers), /at most 3 layers/],
    [zipSync({ ...entries, '../escape.txt': lost }), /not safe/],
    [zipSync({ ...entries, 'C:\\escape.txt': lost }), /not safe/],
    [zipSync({ ...entries, ...crowd }), /1,000 files/],
    [zipSync({ ...entries, [audio]: drumBytes(1) }), /damaged/],
    [zipSync(incomplete), /damaged/],
    [bytes.subarray(0, bytes.length - 100), /damaged/],
    [zipSync({ 'kick.wav': lost }), /not a Groovebox package/],
  ];
  const { app, files } = await openTestApp();
  for (const [bad, message] of cases) await assert.rejects(receive(app, bad), message);
  await assert.rejects(receive(app, bytes, { isCancelled: () => true }), Cancelled);
  assert.deepEqual([files.contents.size, files.draftCount], [0, 0]);
});

test('a package with a changed byte is refused, or gives exactly the preset that was sent', async () => {
  const { pack, preset } = await sender();
  const bytes = await pack();
  const { app } = await openTestApp();
  const place = fc.oneof(
    fc.nat(2500),
    fc.nat(bytes.length - 1),
    fc.nat(600).map((back) => bytes.length - 1 - back),
  );
  await fc.assert(
    fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const harmed = bytes.slice();
      harmed[at] ^= flip;
      const result = await receive(app, harmed).catch((error) => assert.ok(error instanceof Refusal, error));
      if (result) assert.deepEqual((await readOwnPreset(app, result.id)).data, preset.data);
    }),
    { seed: 8, numRuns: 120 },
  );
});

test('a package that does not read back whole is not shared', async () => {
  const { app, files, preset, shared } = await sender();
  await previewsSettled(app);
  const { filePath } = preset.data.layer.pads[0].sample;
  files.contents.get(filePath).bytes[500] ^= 1;
  await assert.rejects(shareItems(app, [preset.id]), /damaged/);
  assert.deepEqual([shared, await files.list('cache/outbox')], [[], []]);
});

test('several files import past a refusal, and the same audio is stored once', async () => {
  const { app, notices, files } = await openTestApp();
  const [tone, text] = [drumBytes(200), strToU8('hello')];
  await importAndReport(app, [fileOf('a.wav', tone), fileOf('b.wav', text), fileOf('c', tone), fileOf('a.wav', tone)]);
  assert.equal(notices[0].title, 'Unsupported or too long (max 5 min)');
  assert.match(notices[0].detail, /^b\.wav: .* 3 of 4 files imported/);
  assert.deepEqual(
    [...libraryOf(app).entries.values()].map(({ name }) => name),
    ['a', 'c'],
  );
  assert.equal((await files.list('audio')).filter((name) => name.endsWith('.wav')).length, 1);
});
