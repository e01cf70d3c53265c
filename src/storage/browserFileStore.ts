// The browser's store: the origin private file system, which all tabs share.
import { type ByteSource, type FileDraft, type FileStore, StorageFullError } from './fileStore';
import { finishRescuedWrites, type TryLock, writeOnNextStart } from './rescuedWrites';
import { pathNames, SCRATCH_FOLDER, withoutScratch } from './storePaths';
import { sourceOfBytes } from './wholeFiles';

/** What browsers have and TypeScript's DOM types lack. */
type FileHandle = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };
type FolderHandle = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };

const NAMES_LOCK = 'groovebox.files';
const DRAFTS_LOCK_PREFIX = 'groovebox.drafts.';

/** A `File` cannot be read once it has been replaced. Documents, which autosave replaces, are read when opened. */
const isDocument = (path: string) => path.endsWith('.json');

const nameOf = (error: unknown) => (error as DOMException).name;

function reportFullDisk(error: unknown): never {
  throw ['QuotaExceededError', 'AbortError'].includes(nameOf(error)) ? new StorageFullError() : error;
}

function nullIfMissing(error: unknown): null {
  if (['NotFoundError', 'TypeMismatchError'].includes(nameOf(error))) return null;
  throw error;
}

/** Browsers refuse a move or a removal that overlaps another, so those take turns, across tabs too. */
const changingNames = async <T>(work: () => Promise<T>): Promise<T> => navigator.locks.request(NAMES_LOCK, work);
const readingNames = async <T>(work: () => Promise<T>): Promise<T> =>
  navigator.locks.request(NAMES_LOCK, { mode: 'shared' }, work);

async function folderAt(names: string[], options?: { create: boolean }): Promise<FolderHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, options);
  return folder as FolderHandle;
}

async function placeOf(path: string, options?: { create: boolean }) {
  const names = pathNames(path);
  return { folder: await folderAt(names.slice(0, -1), options), name: names.at(-1) ?? '' };
}

async function handleAt(path: string, options?: { create: boolean }): Promise<FileHandle> {
  const { folder, name } = await placeOf(path, options);
  return (await folder.getFileHandle(name, options)) as FileHandle;
}

async function namesIn(path: string): Promise<string[]> {
  const names: string[] = [];
  const folder = await folderAt(pathNames(path)).catch(nullIfMissing);
  if (folder) for await (const name of folder.keys()) names.push(name);
  return names;
}

function move(from: string, to: string): Promise<void> {
  return changingNames(async () => {
    const handle = await handleAt(from);
    const { folder, name } = await placeOf(to, { create: true });
    await handle.move(folder, name);
  }).catch(reportFullDisk);
}

async function remove(path: string): Promise<void> {
  await changingNames(async () => {
    const { folder, name } = await placeOf(path);
    await folder.removeEntry(name, { recursive: true });
  }).catch(nullIfMissing);
}

export function storedFile(path: string): Promise<File | null> {
  return handleAt(path)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);
}

export function sourceOfBlob(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}

async function openDraft(path: string): Promise<FileDraft> {
  const stream = await (await handleAt(path, { create: true })).createWritable();
  let size = 0;
  let isCommitted = false;
  const resize = (newSize: number) => stream.truncate((size = newSize)).catch(reportFullDisk);
  const writeAt = (position: number, bytes: Uint8Array) => {
    size = Math.max(size, position + bytes.length);
    // Safari writes the whole buffer behind a view.
    return stream.write({ type: 'write', position, data: bytes.slice() }).catch(reportFullDisk);
  };
  return {
    resize,
    writeAt,
    append: (bytes) => writeAt(size, bytes),
    async commit(destination) {
      await stream.close().catch(reportFullDisk);
      await move(path, destination);
      isCommitted = true;
    },
    async discard() {
      if (isCommitted) return;
      // A stream that has failed or closed has nothing left to abort, and a draft that stays is cleared at the next start.
      await stream.abort().catch(() => {});
      await remove(path).catch(() => {});
    },
  };
}

export function createBrowserFileStore(tryLock: TryLock): FileStore {
  const tabId = crypto.randomUUID();
  let draftCount = 0;
  // Held until the tab ends, which tells other tabs that its drafts are in use.
  const draftsClaimed = new Promise<void>((claimed) => {
    void navigator.locks.request(DRAFTS_LOCK_PREFIX + tabId, () => new Promise(() => claimed()));
  });

  const files: FileStore = {
    writeOnNextStart,
    move,
    remove,
    open: (path) =>
      readingNames(async () => {
        const file = await storedFile(path);
        if (!file) return null;
        return isDocument(path) ? sourceOfBytes(new Uint8Array(await file.arrayBuffer())) : sourceOfBlob(file);
      }),
    async createDraft() {
      await draftsClaimed;
      // Asked once there is something to keep. Otherwise the browser may clear the store when the disk runs low.
      if (draftCount === 0) void navigator.storage.persist();
      return openDraft(`${SCRATCH_FOLDER}/${tabId}_${draftCount++}`).catch(reportFullDisk);
    },
    list: async (folder) => withoutScratch(await readingNames(() => namesIn(folder))),
    async stat(path) {
      const file = await readingNames(() => storedFile(path));
      return file && { size: file.size, modifiedAtMs: file.lastModified };
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
    async clearAbandonedDrafts() {
      const drafts = await namesIn(SCRATCH_FOLDER);
      const { held = [] } = await navigator.locks.query();
      const isInUse = (draft: string) => held.some((lock) => lock.name === DRAFTS_LOCK_PREFIX + draft.split('_')[0]);
      for (const draft of drafts.filter((name) => !isInUse(name))) await remove(`${SCRATCH_FOLDER}/${draft}`);
      await finishRescuedWrites(files, tryLock);
    },
  };
  return files;
}
