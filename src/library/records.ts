import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import {
  audioPathSchema,
  bankRefSchema,
  idSchema,
  nameSchema,
  sampleRefSchema,
  tuningSchema,
  type SampleRef,
} from '@/src/project/schema';
import { NewerVersion, parseOrRefuse } from '@/src/project/validate';
import { newId } from '@/src/project/ids';

import { audioOfSound, kindOf, phraseSchema, PRESET_KINDS, presetDataSchema } from './sound';

export const RECORD_VERSION = 1;
export const MAX_TAGS = 12;

const baseSchema = z.object({
  version: z.literal(RECORD_VERSION),
  id: idSchema,
  name: nameSchema,
  tags: z.array(nameSchema).max(MAX_TAGS, `There can be at most ${MAX_TAGS} tags`),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Set while it lies in Recently Deleted. */
  deletedAt: z.iso.datetime().optional(),
});

const presetVersionSchema = z.object({
  /** Rises whenever the sound is replaced. */
  revision: z.int().min(1),
  savedAt: z.iso.datetime(),
  data: presetDataSchema,
  phrase: phraseSchema.optional(),
});
export type PresetVersion = z.infer<typeof presetVersionSchema>;

const presetSchema = baseSchema
  .extend({
    ...presetVersionSchema.shape,
    kind: z.enum(PRESET_KINDS),
    category: nameSchema,
    previewPath: z.string(),
    /** The versions that it replaced, newest first. */
    earlier: z.array(presetVersionSchema),
  })
  .refine((preset) => preset.kind === kindOf(preset.data), 'The preset is not of the kind that it states');

/** An instrument, a drum set, an effect or a saved pattern. */
export type UserPreset = z.infer<typeof presetSchema>;

const sampleSchema = baseSchema.extend({
  ...sampleRefSchema.omit({ sampleId: true }).shape,
  kind: z.literal('sample'),
  durationSec: z.number().positive().max(LIMITS.sampleSeconds),
  /** Linear. It sets the level of the preview. */
  peak: z.number().min(0),
});
export type Sample = z.infer<typeof sampleSchema>;

const bankSchema = baseSchema.extend({
  kind: z.literal('bank'),
  filePath: audioPathSchema,
  presetCount: z.int().min(1),
  /** What a new layer plays. */
  firstPreset: bankRefSchema.pick({ bank: true, program: true, presetName: true }),
});

const wavetableSchema = baseSchema.extend({
  kind: z.literal('wavetable'),
  filePath: audioPathSchema,
  frames: z.int().min(1).max(LIMITS.wavetableFrames),
});

const tuningRecordSchema = baseSchema.extend({ kind: z.literal('tuning'), cents: tuningSchema.shape.cents });

const recordSchema = z.discriminatedUnion('kind', [
  presetSchema,
  sampleSchema,
  bankSchema,
  wavetableSchema,
  tuningRecordSchema,
]);
export type LibraryRecord = z.infer<typeof recordSchema>;
export type RecordKind = LibraryRecord['kind'];

export function parseRecord(data: unknown): LibraryRecord {
  const version = (data as { version?: unknown } | null)?.version;
  if (typeof version === 'number' && version > RECORD_VERSION) throw new NewerVersion();
  return parseOrRefuse(recordSchema, data);
}

export function isPresetKind(kind: string): kind is UserPreset['kind'] {
  return PRESET_KINDS.some((presetKind) => presetKind === kind);
}

export function isPreset(record: LibraryRecord): record is UserPreset {
  return isPresetKind(record.kind);
}

/** The fields that every new record starts with. */
export function newRecordFields(name: string, id = newId()): z.infer<typeof baseSchema> {
  const now = new Date().toISOString();
  return { version: RECORD_VERSION, id, name, tags: [], createdAt: now, updatedAt: now };
}

export function newSample({ sampleId, ...audio }: SampleRef, peak: number): Sample {
  const durationSec = audio.frames / audio.sampleRate;
  return { ...newRecordFields(audio.name), ...audio, kind: 'sample', durationSec, peak };
}

export function sampleRefOf(sample: Sample): SampleRef {
  return sampleRefSchema.parse({ ...sample, sampleId: sample.id });
}

/** Every stored file that a record needs, for its earlier versions too. */
export function audioOfRecord(record: LibraryRecord): string[] {
  if (isPreset(record)) return [record, ...record.earlier].flatMap((version) => audioOfSound(version.data));
  return 'filePath' in record ? [record.filePath] : [];
}
