/** What samplers and loop tools note in a WAV file besides its audio. */
export interface WavTags {
  tempo?: number;
  /** Marked as a single hit, which has no tempo. */
  oneShot?: boolean;
  /** In fractional semitones. */
  rootPitch?: number;
  loop?: { startFrame: number; endFrame: number };
  cueFrames?: number[];
}

const ACID_ONE_SHOT = 1;
const ACID_HAS_ROOT = 2;
const CUE_BYTES = 24;

function acidTags(chunk: DataView): WavTags {
  if (chunk.byteLength < 24) return {};
  const flags = chunk.getUint32(0, true);
  const root = chunk.getUint16(4, true);
  return {
    ...(flags & ACID_ONE_SHOT ? { oneShot: true } : { tempo: chunk.getFloat32(20, true) }),
    ...(flags & ACID_HAS_ROOT && root < 128 ? { rootPitch: root } : {}),
  };
}

function samplerTags(chunk: DataView): WavTags {
  const tags: WavTags = {};
  if (chunk.byteLength < 36) return tags;
  const root = chunk.getUint32(12, true);
  // Editors that only want to store a loop leave the note at 0.
  if (root > 0 && root < 127) tags.rootPitch = root + chunk.getUint32(16, true) / 2 ** 32;
  if (chunk.getUint32(28, true) > 0 && chunk.byteLength >= 52) {
    tags.loop = { startFrame: chunk.getUint32(44, true), endFrame: chunk.getUint32(48, true) + 1 };
  }
  return tags;
}

function cueTags(chunk: DataView): WavTags {
  if (chunk.byteLength < 4) return {};
  const length = Math.min(chunk.getUint32(0, true), Math.floor((chunk.byteLength - 4) / CUE_BYTES));
  return { cueFrames: Array.from({ length }, (_, index) => chunk.getUint32(4 + index * CUE_BYTES + 20, true)) };
}

/** By chunk id. A damaged tag is left out, and never stops the audio from loading. */
export const TAG_READERS = new Map([
  ['acid', acidTags],
  ['smpl', samplerTags],
  ['cue ', cueTags],
]);
