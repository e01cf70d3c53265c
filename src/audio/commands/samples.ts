import type { CommandTable } from './fields';

/** Interleaved little-endian audio, as a WAV file holds it. */
const PCM = { channels: 'i32', bitDepth: 'i32', isFloat: 'bool', pcm: 'bytes' } as const;

export const SAMPLE_COMMANDS = {
  /** The channels must be the asset's. */
  writeAssetPcm: { asset: 'i32', startFrame: 'i32', ...PCM },
  /** Replies with a float for each run of frames: the highest level on any channel. */
  measurePeaks: { framesPerPeak: 'i32', ...PCM },
  /** Replies with a float for each run of frames: its K-weighted energy, averaged over the channels. */
  measureEnergies: { framesPerRun: 'i32', sampleRate: 'f32', ...PCM },
  /** Replies with floats, a count and then that many frames, followed by the `state` for the next chunk. */
  findTransients: { state: 'bytes', sampleRate: 'f32', sensitivity: 'f32', ...PCM },
  /** Replies with the audio at another depth, under a gain that moves in a straight line across it. */
  encodePcm: { toBitDepth: 'i32', gainFrom: 'f32', gainTo: 'f32', ...PCM },
  /** SHA-256. `state` is empty at first and then the previous reply. After `last`, the reply is the digest. */
  hashBytes: { state: 'bytes', bytes: 'bytes', last: 'bool' },

  /** Ends the last preview. The new one holds up to `bufferFrames` and sounds as soon as it has been fed. */
  startPreview: { channels: 'i32', sampleRate: 'f32', frames: 'i32', bufferFrames: 'i32', gain: 'f32', fadeIn: 'bool' },
  feedPreview: PCM,
  setPreviewGain: { gain: 'f32' },
  stopPreview: {},
  /** Replies with a double: how many of its frames the preview has played. */
  readPreview: {},
} as const satisfies CommandTable;
