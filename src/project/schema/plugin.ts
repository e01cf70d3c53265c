import { z } from 'zod';

import { nameSchema } from './basics';

export const pluginRefSchema = z.object({
  /** The platform's identifier for the plug-in. */
  component: z.string().min(1).max(200),
  name: nameSchema,
  /** Opaque, in base64. */
  state: z.string(),
});
export type PluginRef = z.infer<typeof pluginRefSchema>;
