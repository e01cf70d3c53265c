import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { isRunning } from '@/src/storage/fileStore.node';
import { SCRATCH_FOLDER } from '@/src/storage/storePaths';

/** Two processes that ask at once may both step back, so each tries again after a pause of its own. */
const ATTEMPTS = 4;
const LONGEST_PAUSE_MS = 10;

const claims = new Set<string>();

function withdraw(claim: string): void {
  claims.delete(claim);
  rmSync(claim, { force: true });
}

process.on('exit', () => claims.forEach(withdraw));

/**
 * Keeps other processes out, but never this one. A process writes its claim and then looks for others'.
 * Claims are named like drafts, so those of a process that died count for nothing and are cleared with them.
 */
export async function lockForThisProcess(home: string, name: string): Promise<(() => void) | null> {
  const folder = path.resolve(home, SCRATCH_FOLDER);
  const suffix = `.${createHash('sha256').update(name).digest('hex')}.lock`;
  const claim = path.join(folder, `${process.pid}-${randomUUID()}${suffix}`);
  const isRival = (file: string) => {
    const pid = parseInt(file, 10);
    return file.endsWith(suffix) && pid !== process.pid && isRunning(pid);
  };
  mkdirSync(folder, { recursive: true });
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    writeFileSync(claim, '');
    claims.add(claim);
    if (!readdirSync(folder).some(isRival)) return () => withdraw(claim);
    withdraw(claim);
    await sleep(Math.random() * LONGEST_PAUSE_MS);
  }
  return null;
}
