import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { isDrumTrack } from '@/src/project/lookup';
import { sourceOfBytes } from '@/src/storage/wholeFiles';
import { peak } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { importFile } from '../importFiles';
import { openProject } from '../projects';
import { launchScene } from '../transport';

const EXAMPLE = /```json\n([^`]+)```/.exec(readFileSync('docs/files.md', 'utf8'))[1];
const incoming = (text) => ({ name: 'pattern', open: async () => sourceOfBytes(Buffer.from(text)) });
const changed = (fields) => JSON.stringify({ ...JSON.parse(EXAMPLE), ...fields });

test("the manual's example, saved with a byte order mark, becomes a project that sounds", async () => {
  const { app, play } = await openTestApp();
  await openProject(app, (await importFile(app, incoming(`\ufeff${EXAMPLE}`))).id);
  const { name, tempo, swing, tracks, clips } = app.document.project;
  assert.deepEqual([name, tempo, swing], ['Warehouse', 126, 20]);
  assert.deepEqual(tracks.slice(0, 2).map(isDrumTrack), [true, false]);
  assert.equal(clips[0].notes.length, 3);
  assert.deepEqual(clips[1].notes, [{ pitch: 33, startTick: 480, lengthTick: 360, velocity: 110 }]);
  launchScene(app, 0);
  assert.ok(peak((await play(0.5)).left) > 0.02);
  app.close();
});

test('a pattern past a limit is refused with that limit, and creates nothing', async () => {
  const { app, files } = await openTestApp();
  const step = { notes: [60] };
  const cases = [
    [changed({ bars: 9 }), /1 to 8 bars/],
    [changed({ parts: Array(17).fill({ steps: [step] }) }), /at most 16 parts/],
    [changed({ parts: [{ steps: Array(17).fill(step) }] }), /at most 16 steps/],
    [changed({ parts: [{ steps: [{ notes: [128] }] }] }), /0 to 127/],
    [changed({ parts: [] }), /no notes/],
    [changed({ tempo: 301 }), /20 to 300/],
    [changed({ version: 2 }), /newer version/],
    [changed({ format: 'other' }), /not a legacy pattern/],
    [EXAMPLE.slice(0, -10), /not valid JSON/],
    [EXAMPLE.padEnd(2 ** 20 + 1), /at most 1 MB/],
  ];
  for (const [text, message] of cases) await assert.rejects(importFile(app, incoming(text)), message);
  assert.deepEqual(await files.list('projects'), []);
  app.close();
});
