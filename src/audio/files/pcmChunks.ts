import { readFrames, type PcmFormat, type WavInfo } from '@/src/formats/wav';
import type { ByteSource } from '@/src/storage/fileStore';

import { CHUNK_BYTES } from '../protocol';

/** A power of two that fits one command in the widest format, 32-bit stereo. */
export const CHUNK_FRAMES = CHUNK_BYTES / 8;

/** The fields that every engine command on file audio takes. */
export function pcmFields({ channels, bitDepth, isFloat }: PcmFormat, pcm: Uint8Array) {
  return { channels, bitDepth, isFloat, pcm };
}
export type PcmFields = ReturnType<typeof pcmFields>;

/** Hands over the audio in order, a chunk at a time. */
export async function forEachChunk(
  source: ByteSource,
  wav: WavInfo,
  work: (chunk: PcmFields, startFrame: number) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < wav.frames; start += CHUNK_FRAMES) {
    const pcm = await readFrames(source, wav, start, Math.min(CHUNK_FRAMES, wav.frames - start));
    await work(pcmFields(wav, pcm), start);
  }
}
