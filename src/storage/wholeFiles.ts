import { strFromU8, strToU8 } from 'fflate';

import type { ByteSource, FileDraft, FileStore } from './fileStore';

/** Runs `work` on a source and closes it afterwards. */
export async function withSource<T>(source: ByteSource, work: (source: ByteSource) => Promise<T>): Promise<T> {
  try {
    return await work(source);
  } finally {
    await source.close();
  }
}

/** Runs `work` on a new draft. Unless `work` commits it, nothing is left behind. */
export async function withDraft<T>(files: FileStore, work: (draft: FileDraft) => Promise<T>): Promise<T> {
  const draft = await files.createDraft();
  try {
    return await work(draft);
  } finally {
    await draft.discard();
  }
}

export function sourceOfBytes(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => {},
  };
}

export async function readBytes(files: FileStore, path: string): Promise<Uint8Array | null> {
  const source = await files.open(path);
  return source && withSource(source, () => source.read(0, source.size));
}

export async function readText(files: FileStore, path: string): Promise<string | null> {
  const bytes = await readBytes(files, path);
  return bytes && strFromU8(bytes);
}

/** After a kill or a failure at any step, `path` holds the old content or the new. */
export function writeBytes(files: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  return withDraft(files, async (draft) => {
    await draft.append(bytes);
    await draft.commit(path);
  });
}

export function writeText(files: FileStore, path: string, text: string): Promise<void> {
  return writeBytes(files, path, strToU8(text));
}
