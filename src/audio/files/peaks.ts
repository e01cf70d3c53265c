import { readBytes, writeBytes } from '@/src/storage/wholeFiles';
import type { FileStore } from '@/src/storage/fileStore';

import type { EngineLink } from '../engineHost';
import { bytesOf, floatsOf, request } from '../protocol';
import { forEachChunk, type PcmFields } from './pcmChunks';
import { peaksPathOf, withStoredWav, type AudioFileTools, type NamedFile } from './storedFiles';

const MAX_PEAKS = 8192;
/** The cache is floats: this version, the number of peaks, then the peaks. */
const CACHE_VERSION = 1;

/** Gathers a file's peaks from its chunks. */
export class PeakMeter {
  readonly peaks: Float32Array;
  private readonly framesPerPeak: number;

  constructor(
    private readonly tools: EngineLink,
    frames: number,
  ) {
    // A power of two, so that no peak straddles two chunks.
    this.framesPerPeak = 2 ** Math.max(0, Math.ceil(Math.log2(frames / MAX_PEAKS)));
    this.peaks = new Float32Array(Math.ceil(frames / this.framesPerPeak));
  }

  async add(chunk: PcmFields, startFrame: number): Promise<void> {
    const { framesPerPeak } = this;
    const reply = await request(this.tools, { op: 'measurePeaks', framesPerPeak, ...chunk });
    this.peaks.set(floatsOf(reply), startFrame / framesPerPeak);
  }

  highest(): number {
    return this.peaks.reduce((highest, peak) => Math.max(highest, peak), 0);
  }
}

/** The cache only saves time, so failing to write it fails nothing. */
export async function cachePeaks(files: FileStore, filePath: string, peaks: Float32Array): Promise<void> {
  const cache = new Float32Array(2 + peaks.length);
  cache.set([CACHE_VERSION, peaks.length]);
  cache.set(peaks, 2);
  await writeBytes(files, peaksPathOf(filePath), bytesOf(cache)).catch(() => {});
}

async function cachedPeaks(files: FileStore, filePath: string): Promise<Float32Array | null> {
  const bytes = await readBytes(files, peaksPathOf(filePath));
  if (!bytes) return null;
  const cache = floatsOf(new Uint8Array(bytes));
  return cache[0] === CACHE_VERSION && cache[1] === cache.length - 2 ? cache.subarray(2) : null;
}

/** Up to 8,192 evenly spaced levels of a WAV file that is never rewritten, for drawing. */
export async function waveformPeaks({ files, engine }: AudioFileTools, file: NamedFile): Promise<Float32Array> {
  const cached = await cachedPeaks(files, file.filePath);
  if (cached) return cached;
  const peaks = await withStoredWav(files, file, (source, wav) =>
    engine.withTools(async (tools) => {
      const meter = new PeakMeter(tools, wav.frames);
      await forEachChunk(source, wav, (chunk, startFrame) => meter.add(chunk, startFrame));
      return meter.peaks;
    }),
  );
  await cachePeaks(files, file.filePath, peaks);
  return peaks;
}
