import { asName } from '@/src/project/schema/basics';
import type { SampleRef } from '@/src/project/schema/samples';
import type { IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import { slicesAt } from './slices';
import { storeWav, type StoreOptions } from './storeAudio';
import type { AudioFileTools } from './storedFiles';
import { proposeWarpBpm } from './warpTempo';

export interface ImportedSample {
  sample: SampleRef;
  /** Linear, and limited to 1. The audio itself keeps any level above full scale. */
  peak: number;
}

/** Stores a WAV file and describes it. A file that cannot be a sample is a `Refusal`, and leaves nothing behind. */
export async function readSampleFile(
  app: AudioFileTools,
  file: IncomingFile,
  options?: StoreOptions,
): Promise<ImportedSample> {
  const { filePath, wav, peak } = await withSource(await file.open(), (source) => storeWav(app, source, options));
  const { channels, bitDepth, sampleRate, frames, tags } = wav;
  const name = asName(file.name.normalize('NFC').replace(/\.wave?$/i, ''), 'Sample');
  const slices = slicesAt(tags.cueFrames ?? [], frames);
  const sample: SampleRef = { name, filePath, channels, bitDepth, sampleRate, frames, slices };

  const warpBpm = proposeWarpBpm(file.name, frames / sampleRate, tags);
  if (warpBpm) sample.warpBpm = warpBpm;
  if (tags.rootPitch !== undefined) sample.rootPitch = tags.rootPitch;
  const loop = tags.loop && { ...tags.loop, endFrame: Math.min(tags.loop.endFrame, frames) };
  if (loop && loop.startFrame < loop.endFrame) sample.loop = loop;
  return { sample, peak: Math.min(1, peak) };
}
