import assert from 'node:assert/strict';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { layersOf } from '@/src/library/sound';
import { createNodeFileStore } from '@/src/storage/fileStore.node';
import { KilledError, MemoryFileStore } from '@/src/storage/memoryFileStore';
import { listProjectIds, readProject } from '@/src/storage/projects';
import { readText, writeText } from '@/src/storage/wholeFiles';
import { beatProject, browserLocks, drumBytes, drumFiles, fileOf, storedAudio, storedBytes } from '@/testing/library';
import { maxDifference, peak } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { autosave } from '../autosave';
import { importFile } from '../importFiles';
import { addProject, closeProject, openProject } from '../projects';
import { holdAudio, leaveSeat, takeSeat } from './audioHolds';
import { deleteItems } from './care';
import { collectUnused, eraseAndCollect } from './collect';
import { makeDrumSet } from './drumFiles';
import { loadItem } from './load';
import { previewsSettled } from './previews';
import { savePreset, saveSound } from './save';
import { packItems } from './share';
import { openLibrary } from './state';

const PART = { type: 'part', trackIndex: 0 } as const;
const ownIds = async (app) => [...(await openLibrary(app)).entries.keys()];

async function eraseEverything(app) {
  await deleteItems(app, await ownIds(app));
  await eraseAndCollect(app, await ownIds(app));
}

test('a drum set renders sample for sample the same wherever it goes, and whatever is deleted', async (context) => {
  const home = await mkdtemp(`${tmpdir()}/groovebox-`);
  context.after(() => rm(home, { recursive: true }));
  const { app, files } = await openTestApp({ files: createNodeFileStore(`${home}/old`), project: beatProject() });
  await loadItem(app, (await makeDrumSet(app, 'Raw', drumFiles())).id, PART);
  app.document.edit('Shape', ({ tracks }) => {
    Object.assign(tracks[0].layers[0].pads[2], { tuneSemitones: -3.5, pan: 0.4, reverse: true, decaySec: 0.3 });
  });
  const { id } = await savePreset(app, PART, { name: 'Shaped' });
  const original = await renderSong(app.document.project, { files });
  assert.ok(peak(original.left) > 0.05);
  const assertSame = async ({ document, files }) => {
    const { left, right } = await renderSong(document.project, { files });
    assert.deepEqual([maxDifference(left, original.left), maxDifference(right, original.right)], [0, 0]);
  };

  const other = await addProject(app, beatProject(5));
  await openProject(app, other.id);
  await loadItem(app, id, { type: 'part', trackIndex: 5 });
  await assertSame(app);

  const empty = (await openTestApp({ project: beatProject() })).app;
  const arrived = await importFile(empty, fileOf('any name', await storedBytes(files, await packItems(app, [id]))));
  await loadItem(empty, arrived.id, PART);
  await assertSame(empty);

  await closeProject(app);
  await previewsSettled(app);
  await rename(`${home}/old`, `${home}/new`);
  const moved = (await openTestApp({ files: createNodeFileStore(`${home}/new`), project: beatProject() })).app;
  await loadItem(moved, id, PART);
  await assertSame(moved);

  await closeProject(moved);
  await eraseEverything(moved);
  assert.deepEqual([await moved.files.list('presets'), await moved.files.list('samples')], [[], []]);
  await openProject(moved, other.id);
  await assertSame(moved);
});

test('audio stays while an undo step, a hold, another tab or something unreadable might need it', async () => {
  const newTab = browserLocks();
  const { app, files } = await openTestApp({ project: beatProject(), platform: { lock: newTab() } });
  await loadItem(app, (await makeDrumSet(app, 'Kit', drumFiles())).id, PART);
  app.document.undo();
  const remaining = async () => (await collectUnused(app), (await storedAudio(app)).length);
  await eraseEverything(app);
  assert.equal(await remaining(), 3);
  await closeProject(app);

  const release = holdAudio(app);
  assert.equal(await remaining(), 3);
  release();

  const otherTab = (await openTestApp({ files, platform: { lock: newTab() } })).app;
  await takeSeat(otherTab);
  assert.equal(await remaining(), 3);
  await leaveSeat(otherTab);

  for (const [path, text] of [
    ['projects/x.json', '{"ver'],
    ['projects/x.json', '{"version":9}'],
    ['presets/x.json', '{"version":9}'],
  ]) {
    await writeText(files, path, text);
    assert.equal(await remaining(), 3, path);
    await files.remove(path);
  }
  assert.equal(await remaining(), 0);
});

/** Found by reading every record and project as plain text, apart from the code under test. */
async function namedAudio(files: MemoryFileStore): Promise<string[]> {
  const paths = [...files.contents.keys()].filter((path) => /^(projects|presets|samples)\/.*\.json$/.test(path));
  const texts = await Promise.all(paths.map((path) => readText(files, path)));
  return [...new Set(texts.join().match(/audio\/[0-9a-f]+\.wav/g))].sort();
}

test('under random saves, loads, replaces, deletes, purges and kills, songs keep their sound and audio is exact', async () => {
  const kind = fc.constantFrom('kit', 'kit', 'save', 'load', 'load', 'replace', 'delete', 'delete', 'purge', 'restart');
  const step = fc.record({ kind, a: fc.nat(20), b: fc.nat(20), killAt: fc.option(fc.nat(30), { freq: 2 }) });
  const start = async (files) => {
    files.restart();
    return (await openTestApp({ files })).app;
  };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 20 }), async (steps) => {
      const files = new MemoryFileStore();
      let app = await start(files);
      for (const name of ['One', 'Two']) await addProject(app, { ...beatProject(), name });
      const projects = await listProjectIds(files);
      const soundOf = async (id) => {
        const project = { ...(await readProject(files, id)), tempo: 300 };
        const copy = new MemoryFileStore();
        for (const [path, file] of files.contents) copy.contents.set(path, file);
        return (await renderSong(project, { files: copy })).left;
      };
      const sounds = await Promise.all(projects.map(soundOf));

      for (const { kind, a, b, killAt } of steps) {
        const library = await openLibrary(app);
        const entries = [...library.entries.values()].sort((x, y) => x.name.localeCompare(y.name));
        const presets = entries.filter((entry) => entry.kind === 'drumset');
        const [preset, other] = [presets[a % presets.length], presets[b % presets.length]];
        await openProject(app, projects[b % 2]);
        const act = async () => {
          if (kind === 'kit')
            await makeDrumSet(app, 'Kit', [fileOf('Kick', drumBytes(100 + a)), fileOf('Snare', drumBytes(300 + b))]);
          if (kind === 'save' && app.document.project.tracks[0].layers[0])
            await savePreset(app, PART, { name: 'Saved' });
          if (kind === 'load' && preset) await loadItem(app, preset.id, PART);
          if (kind === 'replace' && preset)
            await saveSound(app, (await library.read(other)).data, { name: 'New', replaces: preset.id });
          if (kind === 'delete')
            await deleteItems(
              app,
              entries.filter((_, index) => index % 3 !== a % 3).map(({ id }) => id),
            );
          if (kind === 'purge') await eraseAndCollect(app, await ownIds(app));
          await autosave(app).save();
        };
        if (killAt !== null) files.failAtStep(killAt, 'kill');
        await act().catch((error) => assert.ok(files.hasFailed || error instanceof KilledError, error));
        await previewsSettled(app);
        if (killAt !== null || kind === 'restart') {
          app.close();
          app = await start(files);
        }

        const stored = await storedAudio(app);
        for (const path of await namedAudio(files)) assert.ok(stored.includes(path), `${kind} lost audio`);
        if (kind === 'load') sounds[b % 2] = await soundOf(projects[b % 2]);
        else if (kind !== 'kit') assert.equal(maxDifference(await soundOf(projects[a % 2]), sounds[a % 2]), 0);
      }

      await closeProject(app);
      await collectUnused(app);
      assert.deepEqual(await storedAudio(app), await namedAudio(files));
      for (const [index, id] of projects.entries()) assert.equal(maxDifference(await soundOf(id), sounds[index]), 0);
      const library = await openLibrary(app);
      for (const entry of library.entries.values()) {
        if (entry.kind === 'drumset') assert.equal(layersOf((await library.read(entry)).data).length, 1);
      }
      app.close();
    }),
    { seed: 12, numRuns: 8, endOnFailure: true },
  );
});
