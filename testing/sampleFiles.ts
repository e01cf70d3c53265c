import { readSampleFile } from '@/src/audio/files/readSampleFile';
import type { AudioFileTools } from '@/src/audio/files/storedFiles';
import { wavHeader } from '@/src/formats/wavHeader';
import type { IncomingFile } from '@/src/storage/fileStore';
import { sourceOfBytes } from '@/src/storage/wholeFiles';

export function tone(hz: number, seconds: number, { sampleRate = 48_000, level = 0.5 } = {}): Float32Array {
  const length = Math.round(seconds * sampleRate);
  return Float32Array.from({ length }, (_, frame) => level * Math.sin((2 * Math.PI * hz * frame) / sampleRate));
}

export function wavBytes(channels: Float32Array[], { sampleRate = 48_000, bitDepth = 32 as 16 | 24 | 32 } = {}) {
  const frames = channels[0]!.length;
  const size = bitDepth / 8;
  const audio = Buffer.alloc(frames * channels.length * size);
  channels.forEach((samples, channel) =>
    samples.forEach((sample, frame) => {
      const at = (frame * channels.length + channel) * size;
      if (bitDepth === 32) audio.writeFloatLE(sample, at);
      else audio.writeIntLE(Math.round(sample * (2 ** (bitDepth - 1) - 1)), at, size);
    }),
  );
  return Buffer.concat([wavHeader({ channels: channels.length, sampleRate, bitDepth, frames }), audio]);
}

export function incomingFile(name: string, bytes: Uint8Array): IncomingFile {
  return { name, open: async () => sourceOfBytes(bytes) };
}

export async function storedSample(app: AudioFileTools, samples: Float32Array, sampleRate = 48_000) {
  return (await readSampleFile(app, incomingFile('Test.wav', wavBytes([samples], { sampleRate })))).sample;
}
