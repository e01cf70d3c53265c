import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { readWav } from '@/e2e/support/audio';
import { addProject } from '@/src/actions/projects';
import { createNodeFileStore } from '@/src/storage/fileStore.node';
import { readProject } from '@/src/storage/projects';
import { beatProject, drumBytes } from '@/testing/library';
import { between, levelAt } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { importCommand } from './import';
import { kitCommand } from './kit';
import { presetCommand } from './preset';

test('a kit is made, loaded, saved, previewed, shared and imported elsewhere', async (context) => {
  const home = mkdtempSync(join(tmpdir(), 'groovebox-preset-'));
  context.after(() => rmSync(home, { recursive: true }));
  const { app, files } = await openTestApp({ files: createNodeFileStore(home) });
  const preset = (...args: string[]): any => presetCommand(app, home, args);
  const [snare, kick] = Object.entries({ 'SD.wav': 660, 'BD.wav': 110 }).map(([name, hz]) => {
    writeFileSync(join(home, name), drumBytes(hz));
    return join(home, name);
  });

  const kit = await kitCommand(app, home, ['Two drums', snare, kick]);
  const project = await addProject(app, beatProject(3));
  await preset('load', kit.id, '--into', project.id, '--track', '3');
  assert.equal((await readProject(files, project.id)).tracks[3].layers[0].pads[0].sample.name, 'BD');
  const { id } = await preset('save', project.id, '--track', '3', '--name', 'Again');
  const { left } = readWav(readFileSync((await preset('preview', id)).files[0]));
  assert.ok(levelAt(between(left, 0, 0.08), 110) > 0.05);

  const out = join(home, 'new folder', 'kit.zip');
  assert.deepEqual(await preset('share', id, '--out', out), { files: [out] });
  const lines = [];
  for await (const line of importCommand((await openTestApp()).app, '', [join(home, 'none'), out, kick]))
    lines.push(line);
  assert.deepEqual(
    lines.map((line) => line.error ?? line.kind),
    ['No such file', 'preset', 'sample'],
  );
  assert.deepEqual([lines[1].id, lines[2].frames], [id, 4410]);

  await assert.rejects(preset('save', project.id, '--track', '16', '--name', 'x'), /0 to 15/);
  await assert.rejects(preset('save', project.id, '--track', '9', '--name', 'x'), /nothing to save/);
  await assert.rejects(preset('preview', '../x'), /not in the library/);
});
