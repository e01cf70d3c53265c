import type { CommandTable } from './fields';

/** For engines that no device clocks. */
export const OFFLINE_COMMANDS = {
  /** Track -1 is the whole mix. */
  isolate: { track: 'i32', masterEffects: 'bool' },
  /**
   * Replies with three doubles (the peak, the frames up to the last one above -80 dBFS, and 1 if all is now asleep),
   * then interleaved stereo: 16 bits dithered, 24 bits, or 32-bit float. `speakers` renders as a device would, in
   * callbacks of `bufferFrames`, with the metronome, previews and the soft clip.
   */
  render: { frames: 'i32', bitDepth: 'i32', speakers: 'bool', bufferFrames: 'i32' },
} as const satisfies CommandTable;
