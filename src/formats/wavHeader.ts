import { strToU8 } from 'fflate';

export interface WavShape {
  channels: number;
  sampleRate: number;
  /** 32 means float. */
  bitDepth: 16 | 24 | 32;
  frames: number;
}

const INTEGER_PCM = 1;
const FLOAT_PCM = 3;

export function wavDataBytes({ channels, bitDepth, frames }: WavShape): number {
  return frames * channels * (bitDepth / 8);
}

/** Everything before the samples. Its length depends on the bit depth alone, so it can be written again at the end. */
export function wavHeader(shape: WavShape): Uint8Array {
  const { channels, sampleRate, bitDepth, frames } = shape;
  const isFloat = bitDepth === 32;
  const frameBytes = wavDataBytes({ ...shape, frames: 1 });
  const dataBytes = wavDataBytes(shape);
  const u16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
  const u32 = (value: number) => [...u16(value), ...u16(value >>> 16)];
  const chunk = (name: string, size: number, body: number[] = []) => [...strToU8(name), ...u32(size), ...body];

  const format = [
    ...u16(isFloat ? FLOAT_PCM : INTEGER_PCM),
    ...u16(channels),
    ...u32(sampleRate),
    ...u32(sampleRate * frameBytes),
    ...u16(frameBytes),
    ...u16(bitDepth),
    // Formats other than integer PCM must have an extension size and a frame count.
    ...(isFloat ? u16(0) : []),
  ];
  const body = [
    ...strToU8('WAVE'),
    ...chunk('fmt ', format.length, format),
    ...(isFloat ? chunk('fact', 4, u32(frames)) : []),
    ...chunk('data', dataBytes),
  ];
  return Uint8Array.from(chunk('RIFF', body.length + dataBytes, body));
}
