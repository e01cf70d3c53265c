// The fixtures are files as users have them. Never write them again: a new format version adds new ones.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { writeText } from '@/src/storage/wholeFiles';
import { beatProject, fileOf } from '@/testing/library';
import { between, pitchHz } from '@/testing/measure';
import { openTestApp, renderSong } from '@/testing/rig';

import { importFile } from '../importFiles';
import { loadItem } from './load';
import { ensurePreview } from './previews';

async function assertPlays(app, id, hz, seconds) {
  await loadItem(app, id, { type: 'part', trackIndex: 0 });
  const { left } = await renderSong(app.document.project, { files: app.files });
  const heard = pitchHz(between(left, 0, seconds), { minHz: 0.7 * hz, maxHz: 1.4 * hz });
  assert.ok(Math.abs(heard - hz) < 3, `${heard} Hz`);
  assert.ok((await ensurePreview(app, id)).seconds > 0.3);
}

test('a preset of format version 1 opens and plays', async () => {
  const text = readFileSync('testing/fixtures/presetVersion1.json', 'utf8');
  const { id } = JSON.parse(text);
  const files = new MemoryFileStore();
  await writeText(files, `presets/${id}.json`, text);
  const { app } = await openTestApp({ files, project: beatProject(0, [57]) });
  await assertPlays(app, id, 220, 0.3);
  assert.equal(app.document.project.tracks[0].inserts.at(-1).type, 'delay');
});

test('a package of format version 1 opens and plays', async () => {
  const { app } = await openTestApp({ project: beatProject(0, [36]) });
  const { id, name } = await importFile(app, fileOf('kit', readFileSync('testing/fixtures/drumSetVersion1.groovebox')));
  assert.equal(name, 'Tiny kit');
  await assertPlays(app, id, 200, 0.05);
});
