import { randomUUID } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import { Refusal } from '@/src/music/refusal';

import { type ByteSource, type FileDraft, type FileStore, type IncomingFile, StorageFullError } from './fileStore';
import { pathNames, SCRATCH_FOLDER, withoutScratch } from './storePaths';

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code ?? '';

function reportFullDisk(error: unknown): never {
  throw ['ENOSPC', 'EDQUOT'].includes(codeOf(error)) ? new StorageFullError() : error;
}

function nullIfMissing(error: unknown): null {
  if (['ENOENT', 'ENOTDIR'].includes(codeOf(error))) return null;
  throw error;
}

async function statFile(file: string) {
  const stats = await fs.stat(file).catch(nullIfMissing);
  return stats?.isFile() ? { size: stats.size, modifiedAtMs: stats.mtimeMs } : null;
}

async function openSource(file: string): Promise<ByteSource | null> {
  const handle = (await statFile(file)) && (await fs.open(file).catch(nullIfMissing));
  if (!handle) return null;
  const { size } = await handle.stat();
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      if (bytes.length === 0) return bytes;
      const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
      return bytes.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

/** A file anywhere on this machine, as the picker would give it. */
export function incomingFileAt(file: string): IncomingFile {
  return {
    name: path.basename(file),
    async open() {
      const source = await openSource(file);
      if (!source) throw new Refusal('No such file', file);
      return source;
    },
  };
}

async function writeAll(handle: FileHandle, offset: number, bytes: Uint8Array): Promise<void> {
  for (let done = 0; done < bytes.length;) {
    done += (await handle.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
  }
}

async function replace(from: string, to: string): Promise<void> {
  await fs.mkdir(path.dirname(to), { recursive: true });
  await fs.rename(from, to);
  // The new name survives a power cut only once its folder is flushed. Windows cannot open folders.
  if (process.platform === 'win32') return;
  const folder = await fs.open(path.dirname(to));
  await folder.sync().finally(() => folder.close());
}

export function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

/** A folder that stands for the document directory. Several processes may use it at once. */
export function createNodeFileStore(home: string): FileStore {
  const locate = (storePath: string) => path.resolve(home, ...pathNames(storePath));
  const namesIn = async (folder: string) => (await fs.readdir(locate(folder)).catch(nullIfMissing)) ?? [];

  async function createDraft(): Promise<FileDraft> {
    await fs.mkdir(locate(SCRATCH_FOLDER), { recursive: true });
    const file = locate(`${SCRATCH_FOLDER}/${process.pid}-${randomUUID()}`);
    const handle = await fs.open(file, 'wx');
    let size = 0;
    const writeAt = (offset: number, bytes: Uint8Array) => {
      size = Math.max(size, offset + bytes.length);
      return writeAll(handle, offset, bytes).catch(reportFullDisk);
    };
    return {
      writeAt,
      append: (bytes) => writeAt(size, bytes),
      resize: (newSize) => handle.truncate((size = newSize)).catch(reportFullDisk),
      async commit(storePath) {
        await handle.sync().catch(reportFullDisk);
        await handle.close();
        await replace(file, locate(storePath)).catch(reportFullDisk);
      },
      async discard() {
        await handle.close();
        await fs.rm(file, { force: true });
      },
    };
  }

  return {
    open: async (storePath) => openSource(locate(storePath)),
    createDraft: () => createDraft().catch(reportFullDisk),
    list: async (folder) => withoutScratch(await namesIn(folder)),
    stat: async (storePath) => statFile(locate(storePath)),
    move: async (from, to) => replace(locate(from), locate(to)).catch(reportFullDisk),
    remove: async (storePath) => fs.rm(locate(storePath), { recursive: true, force: true }),
    async freeBytes() {
      await fs.mkdir(home, { recursive: true });
      const { bavail, bsize } = await fs.statfs(home);
      return bavail * bsize;
    },
    async clearAbandonedDrafts() {
      for (const name of await namesIn(SCRATCH_FOLDER)) {
        if (!isRunning(parseInt(name, 10))) await fs.rm(locate(`${SCRATCH_FOLDER}/${name}`), { force: true });
      }
    },
  };
}
