import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { ByteSource } from '@/src/storage/fileStore';

// Entries are found through the central directory, so that all can be checked before any is unpacked. fflate's own
// streaming reader guesses where a stored entry ends, and audio can contain the bytes that it looks for.
const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const LOCAL_SIGNATURE = 0x04034b50;
const END_BYTES = 22;
const ENTRY_BYTES = 46;
const LOCAL_BYTES = 30;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 4 * 1024 * 1024;
const STORED = 0;
const DEFLATED = 8;
const STORED_PIECE = 256 * 1024;
/** Deflate can expand a piece a thousandfold. */
const DEFLATED_PIECE = 16 * 1024;

export interface ZipEntry {
  name: string;
  size: number;
  packedSize: number;
  isDeflated: boolean;
  crc: number;
  headerOffset: number;
}

export function damagedPackage(cause: string): Refusal {
  return new Refusal('This package is damaged', cause);
}

export function requireWithinLimits(entryCount: number, bytes: number): void {
  if (entryCount > LIMITS.packageEntries) throw new Refusal('A package holds at most 1,000 files');
  if (bytes > LIMITS.packageBytes) throw new Refusal('A package holds at most 2 GB');
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function looksLikeZip(head: Uint8Array): boolean {
  return head.length >= 4 && viewOf(head).getUint32(0, true) === LOCAL_SIGNATURE;
}

function requireInside(name: string): void {
  if (/^([/\\]|[a-z]:)|\0/i.test(name) || name.split(/[/\\]/).includes('..')) {
    throw new Refusal('This package is not safe to open', `“${name}” is a path outside it.`);
  }
}

async function readDirectory(source: ByteSource): Promise<{ count: number; bytes: Uint8Array }> {
  const tailOffset = Math.max(0, source.size - END_BYTES - LONGEST_COMMENT);
  const tail = viewOf(await source.read(tailOffset, source.size - tailOffset));
  let at = tail.byteLength - END_BYTES;
  while (at >= 0 && tail.getUint32(at, true) !== END_SIGNATURE) at--;
  if (at < 0) throw damagedPackage('It has been cut short.');
  const count = tail.getUint16(at + 10, true);
  requireWithinLimits(count, 0);
  const length = Math.min(tail.getUint32(at + 12, true), LARGEST_DIRECTORY);
  return { count, bytes: await source.read(tail.getUint32(at + 16, true), length) };
}

/** Refuses a zip that is past the limits, or that has a path leading outside itself. */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  const { count, bytes } = await readDirectory(source);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    if (at + ENTRY_BYTES > bytes.length || view.getUint32(at, true) !== ENTRY_SIGNATURE) {
      throw damagedPackage('Its list of files cannot be read.');
    }
    const short = (offset: number) => view.getUint16(at + offset, true);
    const long = (offset: number) => view.getUint32(at + offset, true);
    const name = strFromU8(bytes.subarray(at + ENTRY_BYTES, at + ENTRY_BYTES + short(28)));
    requireInside(name);
    if (short(8) & 1 || ![STORED, DEFLATED].includes(short(10))) {
      throw new Refusal('This package cannot be opened', 'It is encrypted, or compressed in an unusual way.');
    }
    const isDeflated = short(10) === DEFLATED;
    entries.push({ name, isDeflated, crc: long(16), packedSize: long(20), size: long(24), headerOffset: long(42) });
    at += ENTRY_BYTES + short(28) + short(30) + short(32);
  }
  requireWithinLimits(
    count,
    entries.reduce((sum, entry) => sum + entry.size, 0),
  );
  return entries;
}

export type Sink = (piece: Uint8Array) => unknown;

/** Unpacks an entry a piece at a time, and never more of it than the directory stated. */
export async function unpack(source: ByteSource, entry: ZipEntry, sink: Sink): Promise<void> {
  const broken = () => damagedPackage(`“${entry.name}” cannot be read.`);
  const header = viewOf(await source.read(entry.headerOffset, LOCAL_BYTES));
  if (header.byteLength < LOCAL_BYTES || header.getUint32(0, true) !== LOCAL_SIGNATURE) throw broken();
  const start = entry.headerOffset + LOCAL_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + entry.packedSize > source.size) throw broken();

  const ready: Uint8Array[] = [];
  const inflater = entry.isDeflated ? new Inflate((piece) => ready.push(piece)) : undefined;
  const step = inflater ? DEFLATED_PIECE : STORED_PIECE;
  let size = 0;
  for (let done = 0; done < entry.packedSize; done += step) {
    const packed = await source.read(start + done, Math.min(step, entry.packedSize - done));
    try {
      if (inflater) inflater.push(packed, done + step >= entry.packedSize);
      else ready.push(packed);
    } catch {
      throw broken();
    }
    for (const piece of ready.splice(0)) {
      size += piece.length;
      if (size > entry.size) throw broken();
      await sink(piece);
    }
  }
  if (size !== entry.size) throw broken();
}

/** For small entries, which are checked against their CRC. */
export async function unpackWhole(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  await unpack(source, entry, (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  // fflate exports no CRC, but works one out for whatever it would store.
  const checker = new ZipPassThrough(entry.name);
  checker.ondata = () => {};
  checker.push(bytes, true);
  if (checker.crc >>> 0 !== entry.crc) throw damagedPackage(`“${entry.name}” has been changed.`);
  return bytes;
}
