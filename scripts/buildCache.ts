import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT } from './paths';

const LOCK_POLL_MS = 100;

/** A hash of some settings and of the names and content of some of the project's files. */
export function hashOf(settings: string[], files: string[] = []): string {
  const hash = createHash('sha256').update(JSON.stringify([settings, files]));
  for (const file of files) hash.update(readFileSync(path.resolve(ROOT, file))).update('\0');
  return hash.digest('hex').slice(0, 24);
}

/** Entries are named by the hash of what they are made from, so checkouts can share the folder. */
function cacheFolder(): string {
  const uid = process.getuid?.();
  const folder = process.env.GROOVEBOX_BUILD_CACHE ?? path.join(os.tmpdir(), `groovebox-build-${uid ?? 'cache'}`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // Programs are run from here, so a folder that someone else made is not trusted.
  if (uid !== undefined && statSync(folder).uid !== uid) {
    throw new Error(`${folder} belongs to another user. Set GROOVEBOX_BUILD_CACHE to a folder of your own.`);
  }
  return path.resolve(folder);
}

function holderHasDied(lock: string): boolean {
  try {
    process.kill(Number(readFileSync(lock, 'utf8')) || process.pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Runs `work` while no other process holds the lock of that name. */
export async function withLock<T>(name: string, work: () => Promise<T>): Promise<T> {
  const lock = path.join(cacheFolder(), `${name}.lock`);
  for (;;) {
    try {
      writeFileSync(lock, String(process.pid), { flag: 'wx' });
      break;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
      if (holderHasDied(lock)) rmSync(lock, { force: true });
      await sleep(LOCK_POLL_MS);
    }
  }
  try {
    return await work();
  } finally {
    rmSync(lock, { force: true });
  }
}

/** The path of a cache entry. When it is missing, one process makes it while the others wait. */
export async function cached(name: string, make: (output: string) => Promise<void>): Promise<string> {
  const entry = path.join(cacheFolder(), name);
  if (existsSync(entry)) return entry;
  return withLock(name, async () => {
    if (existsSync(entry)) return entry;
    const partial = `${entry}.${process.pid}.partial`;
    try {
      await make(partial);
      renameSync(partial, entry);
    } finally {
      rmSync(partial, { force: true });
    }
    return entry;
  });
}

/** Runs `make` unless `output`, a file or folder of the project, was last made from the same content of `inputs`. */
export async function whenStale(output: string, inputs: string[], make: () => Promise<void> | void): Promise<void> {
  const stamp = path.join(ROOT, 'build/stamps', output.replaceAll('/', '-'));
  const hash = hashOf([], inputs);
  const isFresh = () =>
    existsSync(path.join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash;
  if (isFresh()) return;
  await withLock(`stamp-${hashOf([stamp])}`, async () => {
    if (isFresh()) return;
    rmSync(stamp, { force: true });
    await make();
    mkdirSync(path.dirname(stamp), { recursive: true });
    writeFileSync(stamp, hash);
  });
}
