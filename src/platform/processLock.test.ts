import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { lockForThisProcess } from './processLock.node';

test('a lock keeps other processes out until its holder dies', async (t) => {
  const home = mkdtempSync(path.join(os.tmpdir(), 'groovebox-lock-'));
  const script = `require(process.argv[1]).lockForThisProcess(process.argv[2], 'song').then(() => {
    console.log('held');
    process.stdin.resume();
  })`;
  const holder = spawn(process.execPath, ['--import', 'tsx', '-e', script, `${__dirname}/processLock.node.ts`, home]);
  t.after(() => (holder.kill(), rmSync(home, { recursive: true })));
  await once(holder.stdout, 'data');

  assert.equal(await lockForThisProcess(home, 'song'), null);
  assert.ok(await lockForThisProcess(home, 'another song'));
  holder.kill('SIGKILL');
  await once(holder, 'exit');
  assert.ok(await lockForThisProcess(home, 'song'));
  assert.ok(await lockForThisProcess(home, 'song'), 'the same process may take it twice');
});
