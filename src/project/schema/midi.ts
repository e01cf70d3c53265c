import { z } from 'zod';

import { idSchema } from './basics';

const channelSchema = z.int().min(0).max(15);

export const midiMappingSchema = z.object({
  id: idSchema,
  deviceId: z.string(),
  channel: channelSchema,
  cc: z.int().min(0).max(127),
  mode: z.enum(['absolute', 'relative']),
  target: z.string(),
  /** Control positions, 0 to 1. */
  min: z.number().min(0).max(1),
  max: z.number().min(0).max(1),
});
export type MidiMapping = z.infer<typeof midiMappingSchema>;

export const midiOutSchema = z.object({ deviceId: z.string(), channel: channelSchema });
