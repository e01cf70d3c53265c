export interface Audio {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

/** Reads the WAV files that the app writes, sharing no code with it, so that a fault cannot cancel itself out. */
export function readWav(file: Uint8Array): Audio & { channels: number; bitDepth: number; frames: number } {
  const bytes = Buffer.from(file);
  if (bytes.toString('latin1', 0, 4) !== 'RIFF' || bytes.readUInt32LE(4) !== bytes.length - 8) {
    throw new Error('Not a whole WAV file');
  }
  const chunks = new Map<string, Buffer>();
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = bytes.readUInt32LE(at + 4);
    chunks.set(bytes.toString('latin1', at, at + 4), bytes.subarray(at + 8, at + 8 + size));
    at += 8 + size + (size % 2);
  }
  const [format, data] = [chunks.get('fmt ')!, chunks.get('data')!];
  const [channels, sampleRate, bitDepth] = [format.readUInt16LE(2), format.readUInt32LE(4), format.readUInt16LE(14)];
  const isFloat = format.readUInt16LE(format.readUInt16LE(0) === 0xfffe ? 24 : 0) === 3;
  const width = bitDepth / 8;
  const frames = data.length / (channels * width);
  const channel = (index: number) =>
    Float32Array.from({ length: frames }, (_, frame) => {
      const at = (frame * channels + index) * width;
      return isFloat ? data.readFloatLE(at) : data.readIntLE(at, width) / 2 ** (bitDepth - 1);
    });
  return { channels, sampleRate, bitDepth, frames, left: channel(0), right: channel(channels - 1) };
}
