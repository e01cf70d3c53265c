import { z } from 'zod';

import { nameSchema } from './basics';

/** Where a layer, a slot, a part or a chain was loaded from. It never affects the sound. */
export const presetLinkFields = {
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
};
