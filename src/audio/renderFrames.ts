import type { AudioEngine, BitDepth } from './audioEngine';
import { doublesOf } from './protocol';

export interface RenderedChunk {
  /** Interleaved stereo, as a WAV file holds it. */
  bytes: Uint8Array;
  peak: number;
  /** Up to the last frame above -80 dBFS. */
  audibleFrames: number;
  /** Nothing more will sound until a note starts. */
  asleep: boolean;
}

export interface ChunkOptions {
  frames: number;
  bitDepth?: BitDepth;
  /** Renders what a device would play, in callbacks of this many frames, instead of the bare mix. */
  speakerBufferFrames?: number;
}

/** The engine renders whole blocks, so an untimed command takes effect at a multiple of this. */
export const BLOCK_FRAMES = 128;

const SUMMARY_BYTES = 3 * Float64Array.BYTES_PER_ELEMENT;

/** Only for an engine that no device clocks. */
export async function renderFrames(
  engine: Pick<AudioEngine, 'request'>,
  { frames, bitDepth = 32, speakerBufferFrames }: ChunkOptions,
): Promise<RenderedChunk> {
  const speakers = speakerBufferFrames !== undefined;
  const bufferFrames = speakerBufferFrames ?? 1024;
  const reply = await engine.request({ op: 'render', frames, bitDepth, speakers, bufferFrames });
  const [peak = 0, audibleFrames = 0, asleep] = doublesOf(reply.subarray(0, SUMMARY_BYTES));
  return { bytes: reply.subarray(SUMMARY_BYTES), peak, audibleFrames, asleep: asleep === 1 };
}
