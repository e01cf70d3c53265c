// The phone's store. expo-file-system deletes a destination before moving onto it and never flushes,
// so replacing a file is left to our own module.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import EngineModule from '@/modules/engine/specs/NativeGrooveboxEngine';

import { type ByteSource, type FileDraft, type FileStore, StorageFullError } from './fileStore';
import { pathNames, SCRATCH_FOLDER, withoutScratch } from './storePaths';

/** Errors arrive as translated text, so a full disk is known by how little is left. */
const FULL_BELOW_BYTES = 64 * 1024 * 1024;

const documentUri = () => Paths.document.uri.replace(/\/$/, '');

/** Encoded here, since expo-file-system leaves characters such as `[` that Android's URI parser refuses. */
export const storedUri = (path: string) => [documentUri(), ...pathNames(path).map(encodeURIComponent)].join('/');

const systemPath = (path: string) => decodeURIComponent(storedUri(path).replace(/^file:\/\//, ''));
const parentOf = (path: string) => pathNames(path).slice(0, -1).join('/');

export async function reportingFullDisk<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    throw Paths.availableDiskSpace < FULL_BELOW_BYTES ? new StorageFullError() : error;
  }
}

export function sourceOfFile(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? 0;
  return {
    size,
    async read(offset, length) {
      if (offset >= size || length === 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    close: async () => handle.close(),
  };
}

function existingFile(path: string): File | null {
  const file = new File(storedUri(path));
  return file.exists ? file : null;
}

function namesIn(path: string): string[] {
  const folder = new Directory(storedUri(path));
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

function move(from: string, to: string): Promise<void> {
  return reportingFullDisk(() => {
    const folder = new Directory(storedUri(parentOf(to)));
    if (!folder.exists) folder.create({ intermediates: true });
    return EngineModule.replaceFile(systemPath(from), systemPath(to));
  });
}

async function remove(path: string): Promise<void> {
  const entry = existingFile(path) ?? new Directory(storedUri(path));
  if (entry.exists) entry.delete();
}

function openDraft(path: string): FileDraft {
  const file = new File(storedUri(path));
  file.create({ intermediates: true });
  const handle = file.open(FileMode.ReadWrite);
  let size = 0;
  let isOpen = true;
  const close = () => {
    if (isOpen) handle.close();
    isOpen = false;
  };
  const writeAt = (offset: number, bytes: Uint8Array) =>
    reportingFullDisk(() => {
      if (bytes.length === 0) return;
      handle.offset = offset;
      handle.writeBytes(bytes);
      size = Math.max(size, offset + bytes.length);
    });
  return {
    writeAt,
    append: (bytes) => writeAt(size, bytes),
    resize: (newSize) => reportingFullDisk(() => EngineModule.resizeFile(systemPath(path), (size = newSize))),
    async commit(destination) {
      close();
      await move(path, destination);
    },
    async discard() {
      close();
      await remove(path);
    },
  };
}

export function createPhoneFileStore(): FileStore {
  const draftPrefix = `${Date.now()}-`;
  let draftCount = 0;
  return {
    move,
    remove,
    async open(path) {
      const file = existingFile(path);
      return file && sourceOfFile(file);
    },
    createDraft: () => reportingFullDisk(() => openDraft(`${SCRATCH_FOLDER}/${draftPrefix}${draftCount++}`)),
    list: async (folder) => withoutScratch(namesIn(folder)),
    async stat(path) {
      const file = existingFile(path);
      return file && { size: file.size, modifiedAtMs: file.lastModified ?? 0 };
    },
    freeBytes: async () => Paths.availableDiskSpace,
    async clearAbandonedDrafts() {
      const abandoned = namesIn(SCRATCH_FOLDER).filter((name) => !name.startsWith(draftPrefix));
      for (const name of abandoned) await remove(`${SCRATCH_FOLDER}/${name}`);
    },
  };
}
