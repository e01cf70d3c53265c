import { strFromU8 } from 'fflate';

import type { ByteSource } from '@/src/storage/fileStore';

export const CHUNK_HEADER_BYTES = 8;
/** The id, the size and the form type that open a RIFF file or a list. */
export const FORM_HEADER_BYTES = 12;

export interface Chunk {
  id: string;
  /** Where its content starts. */
  offset: number;
  size: number;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function idAt(bytes: Uint8Array, offset: number): string {
  return strFromU8(bytes.subarray(offset, offset + 4), true);
}

/** Null where no chunk starts. */
export async function chunkAt(source: ByteSource, offset: number): Promise<Chunk | null> {
  if (offset + CHUNK_HEADER_BYTES > source.size) return null;
  const header = await source.read(offset, CHUNK_HEADER_BYTES);
  const id = idAt(header, 0);
  if (!/^[!-~][ -~]{3}$/.test(id)) return null;
  return { id, offset: offset + CHUNK_HEADER_BYTES, size: viewOf(header).getUint32(4, true) };
}

/** An odd-sized chunk should be followed by a zero, which some programs leave out. */
export async function chunkAfter(source: ByteSource, { offset, size }: Chunk): Promise<Chunk | null> {
  const end = offset + size;
  if (size % 2 === 0) return chunkAt(source, end);
  const unpadded = await chunkAt(source, end);
  return unpadded && fitsIn(source, unpadded) ? unpadded : chunkAt(source, end + 1);
}

export function fitsIn(source: ByteSource, chunk: Chunk): boolean {
  return chunk.offset + chunk.size <= source.size;
}

/** The form type of a RIFF file, such as `WAVE` or `sfbk`; null for any other file. */
export async function riffFormOf(source: ByteSource): Promise<string | null> {
  const header = await source.read(0, FORM_HEADER_BYTES);
  return ['RIFF', 'RF64', 'BW64', 'RIFX'].includes(idAt(header, 0)) ? idAt(header, 8) : null;
}
