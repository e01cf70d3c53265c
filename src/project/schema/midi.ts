import { z } from 'zod';

import { idSchema } from './basics';

const channelSchema = z.int().min(0).max(15);

/** How an endless knob says which way it has turned. One message cannot show this, so the user chooses. */
export const KNOB_ENCODINGS = ['twosComplement', 'binaryOffset', 'signMagnitude'] as const;
export type KnobEncoding = (typeof KNOB_ENCODINGS)[number];

export const midiMappingSchema = z.object({
  id: idSchema,
  deviceId: z.string(),
  /** Shown while the device is unplugged. */
  deviceName: z.string().default('MIDI device'),
  channel: channelSchema,
  cc: z.int().min(0).max(127),
  mode: z.enum(['absolute', 'relative']),
  encoding: z.enum(KNOB_ENCODINGS).default('twosComplement'),
  target: z.string(),
  /** Control positions, 0 to 1. */
  min: z.number().min(0).max(1),
  max: z.number().min(0).max(1),
});
export type MidiMapping = z.infer<typeof midiMappingSchema>;

export const midiOutSchema = z.object({ deviceId: z.string(), channel: channelSchema });
export type MidiOut = z.infer<typeof midiOutSchema>;
