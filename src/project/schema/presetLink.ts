import { z } from 'zod';

import { nameSchema } from './basics';

const linkSchema = z.object({
  /** The preset's id, or empty. */
  presetRef: z.string().max(64),
  presetStamp: z
    .object({
      name: nameSchema,
      revision: z.int(),
      /** Of the data as it was loaded, to tell when it has been edited. */
      digest: z.string(),
    })
    .optional(),
});
export type PresetLink = z.infer<typeof linkSchema>;

/** Where a layer, a slot, a part or a pattern was loaded from. It never affects the sound. */
export const presetLinkFields = {
  ...linkSchema.shape,
  /** The same for its chain of effects, if it has one. */
  chainLink: linkSchema.optional(),
};
