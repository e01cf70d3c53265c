import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { listProjects, projectPath, readProject, serializeProject } from '@/src/storage/projects';
import { readText, writeText } from '@/src/storage/wholeFiles';
import { gridProject } from '@/testing/gridProject';
import { peak } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { autosave } from './autosave';
import { closeProject, deleteProject, openProject, projectList, renameProject } from './projects';
import { setTempo } from './transport';

async function openEdited() {
  const files = new MemoryFileStore();
  const { app } = await openTestApp({ files, project: gridProject() });
  const { id } = app.document.project;
  setTempo(app, 90);
  return { app, files, id, savedTempo: async () => (await readProject(files, id)).tempo };
}

for (const fault of ['kill', 'full'] as const) {
  test(`the old or the new project opens after a fault at each step of a save (${fault})`, async () => {
    const tempos: number[] = [];
    for (let step = 0, failed = true; failed; step++) {
      const { app, files, id } = await openEdited();
      files.failAtStep(step, fault);
      failed = await autosave(app)
        .save()
        .then(
          () => false,
          () => true,
        );
      assert.equal(failed, files.hasFailed);
      files.restart();
      const next = await openTestApp({ files });
      await openProject(next.app, id);
      tempos.push(next.app.document.project.tempo);
      assert.equal(files.draftCount, 0);
    }
    assert.deepEqual(tempos, [120, 120, 120, 90]);
  });
}

test('a project that cannot be saved stays open with its work, and is saved once there is room', async () => {
  const { app, files, savedTempo } = await openEdited();
  files.failAtStep(0, 'full');
  await assert.rejects(closeProject(app), /Could not save/);
  assert.equal(app.document.project.tempo, 90);
  files.restart();
  await closeProject(app);
  assert.equal(await savedTempo(), 90);
});

test('autosave runs 2 s after an edit, and within 30 s while edits go on', async (t) => {
  const { app, savedTempo } = await openEdited();
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const stop = autosave(app).start();
  const tempoAfter = async (ms: number) => {
    t.mock.timers.tick(ms);
    await autosave(app).idle();
    return savedTempo();
  };
  setTempo(app, 100);
  assert.deepEqual([await tempoAfter(1999), await tempoAfter(1)], [120, 100]);
  for (let second = 3; second <= 30; second++) {
    setTempo(app, 200 + second);
    assert.equal(await tempoAfter(1000), second < 30 ? 100 : 230);
  }
  stop();
});

test('a project deleted during a save stays deleted', async () => {
  const { app, files, id } = await openEdited();
  const createDraft = files.createDraft.bind(files);
  let finishSave = () => {};
  files.createDraft = () => new Promise<void>((resolve) => (finishSave = resolve)).then(createDraft);
  const saving = autosave(app).save();
  await setImmediate();
  const deleting = deleteProject(app, id);
  await setImmediate();
  finishSave();
  await Promise.all([saving, deleting, autosave(app).save()]);
  assert.equal(await files.stat(projectPath(id)), null);
  assert.deepEqual(projectList(app).getState().projects, []);
});

test('damaged and newer projects are listed as such, refused and left untouched', async () => {
  const { app, files } = await openTestApp();
  const good = serializeProject(gridProject());
  const texts = {
    cut: good.slice(0, 900),
    empty: '',
    invalid: good.replace('"tempo":120', '"tempo":0'),
    newer: good.replace('"version":1', '"version":2'),
    nothing: 'null',
  };
  for (const [id, text] of Object.entries(texts)) await writeText(files, projectPath(id), text);
  const listed = await listProjects(files);
  assert.deepEqual(
    listed.map(({ problem }) => problem),
    ['damaged', 'damaged', 'damaged', 'newer', 'damaged'],
  );
  assert.equal(listed[0]?.name, 'Grid');
  for (const [id, text] of Object.entries(texts)) {
    await assert.rejects(openProject(app, id), /damaged|newer/);
    await assert.rejects(renameProject(app, id, 'Renamed'), /damaged|newer/);
    await autosave(app).save();
    assert.equal(await readText(files, projectPath(id)), text);
  }
});

test('a project in format version 1 opens whole, and plays', async () => {
  const text = readFileSync('testing/fixtures/projectVersion1.json', 'utf8');
  const stored = JSON.parse(text);
  const { app, files } = await openTestApp();
  await writeText(files, projectPath(stored.id), text);
  await openProject(app, stored.id);
  assert.deepEqual(JSON.parse(serializeProject(app.document.project)), stored);
  assert.ok(peak((await renderSong(app.document.project)).left) > 0.01);
});
