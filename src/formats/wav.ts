import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { ByteSource } from '@/src/storage/fileStore';

import { chunkAfter, chunkAt, fitsIn, FORM_HEADER_BYTES, idAt, riffFormOf, viewOf, type Chunk } from './riff';
import { TAG_READERS, type WavTags } from './wavTags';

export const UNSUPPORTED_SAMPLE = `Unsupported or too long (max ${LIMITS.sampleSeconds / 60} min)`;

export interface PcmFormat {
  channels: 1 | 2;
  sampleRate: number;
  bitDepth: 16 | 24 | 32;
  isFloat: boolean;
}

export interface WavInfo extends PcmFormat {
  frames: number;
  /** Where the interleaved, little-endian audio starts. */
  dataOffset: number;
  tags: WavTags;
}

const INTEGER_TAG = 1;
const FLOAT_TAG = 3;
const EXTENSIBLE_TAG = 0xfffe;
const UNKNOWN_SIZE = 0xffffffff;
const MAX_CHUNKS = 1024;
const MAX_TAG_BYTES = 64 * 1024;

function unsupported(cause: string): Refusal {
  return new Refusal(UNSUPPORTED_SAMPLE, cause);
}

export function frameBytesOf({ channels, bitDepth }: Pick<PcmFormat, 'channels' | 'bitDepth'>): number {
  return (channels * bitDepth) / 8;
}

function formatOf(chunk: DataView): PcmFormat {
  if (chunk.byteLength < 16) throw unsupported('The file is damaged: its format is cut short.');
  const declaredTag = chunk.getUint16(0, true);
  const tag = declaredTag === EXTENSIBLE_TAG && chunk.byteLength >= 26 ? chunk.getUint16(24, true) : declaredTag;
  if (tag !== INTEGER_TAG && tag !== FLOAT_TAG) throw unsupported('The audio is compressed. Save it as a PCM WAV.');

  const channels = chunk.getUint16(2, true);
  if (channels !== 1 && channels !== 2) throw unsupported(`It has ${channels} channels. Use mono or stereo.`);

  // Integers sit at the top of their container, so 24 bits stored in 4 bytes read correctly as 32.
  const declaredBits = chunk.getUint16(14, true);
  const containerBits = (chunk.getUint16(12, true) / channels) * 8;
  const bitDepth =
    declaredBits > 16 && containerBits > declaredBits && containerBits <= 32 ? containerBits : declaredBits;
  const isFloat = tag === FLOAT_TAG;
  if (bitDepth !== 32 && (isFloat || (bitDepth !== 16 && bitDepth !== 24))) {
    throw unsupported(`It is ${bitDepth}-bit${isFloat ? ' float' : ''}. Use 16, 24 or 32 bit.`);
  }

  const sampleRate = chunk.getUint32(4, true);
  if (sampleRate < 8000 || sampleRate > 192_000) throw unsupported(`Its rate is ${sampleRate} Hz. Use 8 to 192 kHz.`);
  return { channels, sampleRate, bitDepth, isFloat };
}

/** Pipes and interrupted recorders never write the size, and a cut-off copy has less than it says. */
async function audioBytesOf(source: ByteSource, data: Chunk, wideSize: number | undefined): Promise<number> {
  const available = source.size - data.offset;
  const declared = data.size === UNKNOWN_SIZE && wideSize !== undefined ? wideSize : data.size;
  if (declared > 0) return Math.min(declared, available);
  const next = await chunkAt(source, data.offset);
  return next && fitsIn(source, next) ? 0 : available;
}

/** Reads only the headers. Throws a `Refusal` whose detail names the cause. */
export async function readWavInfo(source: ByteSource): Promise<WavInfo> {
  if (source.size === 0) throw unsupported('The file is empty.');
  if ((await riffFormOf(source)) !== 'WAVE') throw unsupported('It is not a WAV file.');
  if (idAt(await source.read(0, 4), 0) === 'RIFX') throw unsupported('It is big-endian. Save it as a standard WAV.');

  const contentOf = async ({ offset, size }: Chunk) => viewOf(await source.read(offset, Math.min(size, MAX_TAG_BYTES)));
  let format: PcmFormat | undefined;
  let data: Chunk | undefined;
  let wideSize: number | undefined;
  const tags: WavTags = {};

  let chunk = await chunkAt(source, FORM_HEADER_BYTES);
  for (let count = 0; chunk && count < MAX_CHUNKS; count++) {
    const readTags = TAG_READERS.get(chunk.id);
    if (readTags) Object.assign(tags, readTags(await contentOf(chunk)));
    else if (chunk.id === 'fmt ') format ??= formatOf(await contentOf(chunk));
    else if (chunk.id === 'data') {
      chunk = { ...chunk, size: await audioBytesOf(source, chunk, wideSize) };
      data ??= chunk;
    } else if (chunk.id === 'ds64') {
      const sizes = await contentOf(chunk);
      if (sizes.byteLength >= 16) wideSize = sizes.getUint32(8, true) + sizes.getUint32(12, true) * 2 ** 32;
    }
    chunk = await chunkAfter(source, chunk);
  }

  if (!format) throw unsupported('The file is damaged: its format is missing.');
  const frames = Math.floor((data?.size ?? 0) / frameBytesOf(format));
  if (!data || frames === 0) throw unsupported('It holds no audio.');
  if (frames > LIMITS.sampleSeconds * format.sampleRate) {
    const seconds = Math.ceil(frames / format.sampleRate);
    throw unsupported(`It is ${Math.floor(seconds / 60)} min ${seconds % 60} s long.`);
  }
  return { ...format, frames, dataOffset: data.offset, tags };
}

/** Interleaved audio as the file holds it. Throws if the file has shrunk since its header was read. */
export async function readFrames(source: ByteSource, wav: WavInfo, start: number, count: number): Promise<Uint8Array> {
  const frameBytes = frameBytesOf(wav);
  const pcm = await source.read(wav.dataOffset + start * frameBytes, count * frameBytes);
  if (pcm.length < count * frameBytes) throw unsupported('The file changed while it was being read.');
  return pcm;
}
