import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';

import { audioPathSchema, idSchema, nameSchema } from './basics';

export const MAX_SLICES = 128;
export const MIN_WARP_BPM = 20;
export const MAX_WARP_BPM = 999;
/** A pad with this decay plays to its end unfaded. */
export const FULL_DECAY_SEC = 10;

/** All that a sound needs to know of a sample, copied so that it outlives the library's record. */
export const sampleRefSchema = z.object({
  /** The library record that it came from, which may be gone. */
  sampleId: idSchema.optional(),
  name: nameSchema,
  filePath: audioPathSchema,
  channels: z.literal([1, 2]),
  bitDepth: z.literal([16, 24, 32]),
  sampleRate: z.int().min(8000).max(192_000),
  frames: z.int().min(1),
  /** The first frame of each slice, rising. */
  slices: z.array(z.int().min(0)).max(MAX_SLICES),
  warpBpm: z.number().min(MIN_WARP_BPM).max(MAX_WARP_BPM).optional(),
  /** The note and the loop that the imported file named. A new sampler layer starts from them. */
  rootPitch: z.number().min(0).max(127).optional(),
  loop: z.object({ startFrame: z.int().min(0), endFrame: z.int().min(1) }).optional(),
});
export type SampleRef = z.infer<typeof sampleRefSchema>;

export const padSchema = z.object({
  sample: sampleRefSchema.nullable(),
  /** Shares of the sample's length. */
  trimStart: z.number().min(0).max(1),
  trimEnd: z.number().min(0).max(1),
  gainDb: z.number().min(-60).max(12),
  pan: z.number().min(-1).max(1),
  tuneSemitones: z.number().min(-24).max(24),
  /** How long the fall to -60 dB takes. */
  decaySec: z.number().min(0.01).max(FULL_DECAY_SEC),
  reverse: z.boolean(),
  mode: z.enum(['oneShot', 'gate']),
  /** 0 is none. */
  chokeGroup: z.int().min(0).max(8),
  /** Stays when another set is loaded. */
  locked: z.boolean(),
});
export type Pad = z.infer<typeof padSchema>;

export const EMPTY_PAD: Pad = {
  sample: null,
  trimStart: 0,
  trimEnd: 1,
  gainDb: 0,
  pan: 0,
  tuneSemitones: 0,
  decaySec: FULL_DECAY_SEC,
  reverse: false,
  mode: 'oneShot',
  chokeGroup: 0,
  locked: false,
};

export const bankRefSchema = z.object({
  name: nameSchema,
  filePath: audioPathSchema,
  bank: z.int().min(0).max(65_535),
  program: z.int().min(0).max(65_535),
  presetName: z.string().max(LIMITS.nameLength),
});
export type BankRef = z.infer<typeof bankRefSchema>;

/** The layer fields of the `sampler`, `drums` and `sf2` devices, in that order. */
export const sampledFields = {
  sample: sampleRefSchema.optional(),
  pads: z.array(padSchema).length(LIMITS.pads).optional(),
  bank: bankRefSchema.optional(),
};
