import { riffFormOf } from '@/src/formats/riff';
import { frameBytesOf, readWavInfo, type WavInfo } from '@/src/formats/wav';
import { wavHeader } from '@/src/formats/wavHeader';
import { Cancelled } from '@/src/music/refusal';
import { StorageFullError, type ByteSource } from '@/src/storage/fileStore';
import { withDraft } from '@/src/storage/wholeFiles';

import type { EngineLink } from '../engineHost';
import { CHUNK_BYTES, request } from '../protocol';
import { ContentHash } from './contentHash';
import { forEachChunk } from './pcmChunks';
import { cachePeaks, PeakMeter } from './peaks';
import { AUDIO_FOLDER, type AudioFileTools } from './storedFiles';

export interface StoreOptions {
  onProgress?(share: number): void;
  /** Makes the work reject with `Cancelled`, leaving nothing behind. */
  isCancelled?(): boolean;
}

export interface StoredWav {
  filePath: string;
  /** Of the incoming file. */
  wav: WavInfo;
  /** Linear. A float file's may be above 1. */
  peak: number;
}

interface Content<T> {
  extension: string;
  size: number;
  produce(write: (bytes: Uint8Array) => Promise<void>, tools: EngineLink): Promise<T>;
}

function storeContent<T>({ files, engine }: AudioFileTools, content: Content<T>, options: StoreOptions) {
  return engine.withTools(async (tools) => {
    if (content.size > (await files.freeBytes())) throw new StorageFullError();
    return withDraft(files, async (draft) => {
      const hash = new ContentHash(tools);
      let written = 0;
      const result = await content.produce(async (bytes) => {
        if (options.isCancelled?.()) throw new Cancelled();
        await Promise.all([hash.add(bytes), draft.append(bytes)]);
        written += bytes.length;
        options.onProgress?.(Math.min(1, written / content.size));
      }, tools);
      const filePath = `${AUDIO_FOLDER}/${await hash.hex()}.${content.extension}`;
      if (options.isCancelled?.()) throw new Cancelled();
      // Committing over an existing copy changes nothing, unless that copy was damaged, which this repairs.
      await draft.commit(filePath);
      return { filePath, result };
    });
  });
}

/** Stores the audio alone under a standard header, so that the same sound is one file whatever its metadata. */
export async function storeWav(
  app: AudioFileTools,
  source: ByteSource,
  options: StoreOptions = {},
): Promise<StoredWav> {
  const wav = await readWavInfo(source);
  const header = wavHeader(wav);
  const audioBytes = wav.frames * frameBytesOf(wav);
  // In a stored file, 32 bit always means float.
  const needsDecoding = wav.bitDepth === 32 && !wav.isFloat;

  const produce: Content<PeakMeter>['produce'] = async (write, tools) => {
    const meter = new PeakMeter(tools, wav.frames);
    await write(header);
    await forEachChunk(source, wav, async (chunk, startFrame) => {
      const audio = needsDecoding
        ? await request(tools, { op: 'encodePcm', toBitDepth: 32, gainFrom: 1, gainTo: 1, ...chunk })
        : chunk.pcm;
      await Promise.all([write(audio), meter.add(chunk, startFrame)]);
    });
    if (audioBytes % 2) await write(new Uint8Array(1));
    return meter;
  };
  const size = header.length + audioBytes;
  const { filePath, result: meter } = await storeContent(app, { extension: 'wav', size, produce }, options);
  await cachePeaks(app.files, filePath, meter.peaks);
  return { filePath, wav, peak: meter.highest() };
}

/** Stores a SoundFont bank byte for byte. */
export async function storeBank(app: AudioFileTools, source: ByteSource, options: StoreOptions = {}): Promise<string> {
  const produce: Content<void>['produce'] = async (write) => {
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES)
      await write(await source.read(offset, CHUNK_BYTES));
  };
  return (await storeContent(app, { extension: 'sf2', size: source.size, produce }, options)).filePath;
}

/**
 * Streams a WAV file or a bank into the store and gives its path, which is named by the SHA-256 of the stored file.
 * Storing a stored file gives the same path, so comparing paths verifies the audio in a package.
 */
export async function storeAudio(app: AudioFileTools, source: ByteSource, options?: StoreOptions): Promise<string> {
  if ((await riffFormOf(source)) === 'sfbk') return storeBank(app, source, options);
  return (await storeWav(app, source, options)).filePath;
}
