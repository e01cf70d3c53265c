import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { readWav } from '@/e2e/support/audio';
import { decodeMidi } from '@/src/formats/midi/decodeMidi';
import { createNodeFileStore } from '@/src/storage/fileStore.node';
import { openTestApp } from '@/testing/rig';
import { signalSong, tones } from '@/testing/signalSong';

import { exportCommand } from './export';

test('export writes the chosen bars to a new folder, keeps no copy, and names what is wrong', async (context) => {
  const home = mkdtempSync(join(tmpdir(), 'groovebox-export-'));
  context.after(() => rmSync(home, { recursive: true }));
  const tracks = [220, 330].map((hz) => ({ signal: tones([hz]), loopBars: 1 }));
  const { app } = await openTestApp(await signalSong(tracks, { bars: 4, files: createNodeFileStore(home) }));
  const out = join(home, 'out', 'stems');
  const run = (...args: string[]) => exportCommand(app, home, [app.document.project.id, '--out', out, ...args]);

  const { files } = await run('--stems', '--bits', '16', '--bars', '2-3', '--no-tail');
  assert.deepEqual(
    files,
    readdirSync(out).map((name) => join(out, name)),
  );
  const shapes = files.map((file) => readWav(readFileSync(file))).map(({ frames, bitDepth }) => [frames, bitDepth]);
  assert.deepEqual(shapes, [
    [192_000, 16],
    [192_000, 16],
  ]);
  assert.deepEqual(await app.files.list('exports'), []);
  const [midi] = (await run('--midi')).files;
  assert.equal(decodeMidi(readFileSync(midi), '').parts.length, 2);
  await assert.rejects(run('--bits', '8'), /16, 24 or 32/);
  await assert.rejects(run('--bars', '3-2'), /such as 5-8/);
  await assert.rejects(run('--bars', '9-12'), /nothing in that range/);
});
