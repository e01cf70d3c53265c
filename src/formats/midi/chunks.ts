import { strFromU8, strToU8 } from 'fflate';

import { Refusal } from '@/src/music/refusal';

/** A four-letter id, then the length of what follows. */
export const CHUNK_HEAD_BYTES = 8;
/** Channel 10, counted from 0. */
export const DRUM_CHANNEL = 9;
export const MICROSECONDS_PER_MINUTE = 60_000_000;

export const chunkIdOf = (bytes: Uint8Array): string => strFromU8(bytes.subarray(0, 4), true);

export const looksLikeMidi = (head: Uint8Array): boolean => chunkIdOf(head) === 'MThd';

export const cutShort = () => new Refusal('This MIDI file is cut short', 'Copy or export it again.');

/** Each with its head. It stops before a chunk that runs past the end. */
export function* wholeChunksOf(bytes: Uint8Array): Generator<Uint8Array> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let start = 0; start + CHUNK_HEAD_BYTES <= bytes.length;) {
    const end = start + CHUNK_HEAD_BYTES + view.getUint32(start + 4);
    if (end > bytes.length) return;
    yield bytes.subarray(start, end);
    start = end;
  }
}

export function joined(pieces: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

export function trackChunk(pieces: Uint8Array[]): Uint8Array {
  const chunk = joined([strToU8('MTrk'), new Uint8Array(4), ...pieces]);
  new DataView(chunk.buffer).setUint32(4, chunk.length - CHUNK_HEAD_BYTES);
  return chunk;
}
