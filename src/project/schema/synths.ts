import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import { MIN_TUNING_NOTES } from '@/src/music/tuning';

import { audioPathSchema, idSchema, nameSchema } from './basics';

export const wavetableRefSchema = z.union([
  z.object({ factory: idSchema }),
  z.object({ name: nameSchema, filePath: audioPathSchema, frames: z.int().min(1).max(LIMITS.wavetableFrames) }),
]);
export type WavetableRef = z.infer<typeof wavetableRefSchema>;

export const tuningSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** As in a Scala file: the degrees above the root, the last being the period. */
  cents: z
    .array(z.number())
    .min(MIN_TUNING_NOTES)
    .max(LIMITS.tuningNotes, `A tuning has at most ${LIMITS.tuningNotes} notes`),
});
export type Tuning = z.infer<typeof tuningSchema>;
