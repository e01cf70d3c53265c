import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, test, type TestContext } from 'node:test';

import { FILE_STORE_RULES } from '@/testing/fileStoreRules';

import { StorageFullError } from './fileStore';
import { createNodeFileStore } from './fileStore.node';
import { KilledError, MemoryFileStore } from './memoryFileStore';
import { SCRATCH_FOLDER } from './storePaths';
import { readText, writeText } from './wholeFiles';

function temporaryHome(t: TestContext) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'groovebox-store-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return path.join(folder, 'home');
}

describe('the store on disk', () => {
  for (const [title, rule] of Object.entries(FILE_STORE_RULES)) {
    test(title, (t) => rule(createNodeFileStore(temporaryHome(t))));
  }

  test('drafts of a process that has ended are cleared', async (t) => {
    const home = temporaryHome(t);
    const scratch = path.join(home, SCRATCH_FOLDER);
    mkdirSync(scratch, { recursive: true });
    writeFileSync(path.join(scratch, `${spawnSync(process.execPath, ['-v']).pid}-draft`), 'half');
    await createNodeFileStore(home).clearAbandonedDrafts();
    assert.deepEqual(readdirSync(scratch), []);
  });
});

describe('the store in memory', () => {
  for (const [title, rule] of Object.entries(FILE_STORE_RULES)) test(title, () => rule(new MemoryFileStore()));

  for (const [fault, errorType] of [
    ['kill', KilledError],
    ['full', StorageFullError],
  ] as const) {
    test(`a write that meets "${fault}" at any step leaves the old file`, async () => {
      for (const step of [0, 1, 2]) {
        const files = new MemoryFileStore();
        await writeText(files, 'a', 'old');
        files.failAtStep(step, fault);
        await assert.rejects(writeText(files, 'a', 'new'), errorType);
        assert.equal(files.draftCount, fault === 'kill' && step > 0 ? 1 : 0);
        files.restart();
        await files.clearAbandonedDrafts();
        assert.deepEqual([await readText(files, 'a'), files.draftCount], ['old', 0]);
      }
    });
  }

  test('writes past its capacity fail', async () => {
    const files = new MemoryFileStore();
    files.capacityBytes = 5;
    await writeText(files, 'a', 'abc');
    assert.equal(await files.freeBytes(), 2);
    await assert.rejects(writeText(files, 'b', 'abc'), StorageFullError);
  });
});
