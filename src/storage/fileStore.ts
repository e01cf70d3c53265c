/** Bytes that can be read in pieces, so that large files never sit in memory whole. */
export interface ByteSource {
  readonly size: number;
  /** Gives fewer bytes only at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A file from the picker, the share sheet or the command line. */
export interface IncomingFile {
  readonly name: string;
  open(): Promise<ByteSource>;
}

/** A file being written in the scratch folder. Nothing else sees it until it is committed. */
export interface FileDraft {
  append(bytes: Uint8Array): Promise<void>;
  writeAt(offset: number, bytes: Uint8Array): Promise<void>;
  /** Cuts the file, or pads it with zeros. */
  resize(size: number): Promise<void>;
  /** Flushes, then replaces `path` in one step, making its folders. */
  commit(path: string): Promise<void>;
  /** Safe to call at any time, also after a failure or a commit. */
  discard(): Promise<void>;
}

/**
 * The document directory. Paths are relative to it and use `/`.
 * A full disk rejects with `StorageFullError` on every platform.
 */
export interface FileStore {
  /** Null when there is no such file. */
  open(path: string): Promise<ByteSource | null>;
  createDraft(): Promise<FileDraft>;
  /** The names of the files and folders in a folder; none when it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Null when there is no such file. */
  stat(path: string): Promise<{ size: number; modifiedAtMs: number } | null>;
  /** Replaces `to` in one step. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Removes the drafts that an earlier run left behind. */
  clearAbandonedDrafts(): Promise<void>;
  /**
   * For a platform that can be closed in the middle of a write: keeps the text at once, to be written when the app
   * next starts. Gives the way to call that off, or nothing if there is no room.
   */
  writeOnNextStart?(path: string, text: string): (() => void) | undefined;
}

export class StorageFullError extends Error {
  constructor() {
    super('Not enough space');
  }
}
