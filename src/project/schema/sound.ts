import { z } from 'zod';

import { findDevice } from '@/src/devices/catalog';
import { isValidValue, type ParamValues } from '@/src/devices/params';
import { LAYER_KINDS, type DeviceSpec } from '@/src/devices/types';
import { LIMITS } from '@/src/music/limits';

import { idSchema } from './basics';
import { pluginRefSchema } from './plugin';
import { presetLinkFields } from './presetLink';
import { sampledFields } from './samples';
import { wavetableRefSchema } from './synths';

const paramsSchema = z.record(z.string(), z.union([z.number(), z.string(), z.boolean()]));

function checkDevice(type: string, roles: DeviceSpec['role'][], params: ParamValues, context: z.RefinementCtx) {
  const spec = findDevice(type);
  if (!spec || !roles.includes(spec.role)) return context.addIssue(`There is no ${roles[0]} called “${type}”`);
  for (const [key, value] of Object.entries(params)) {
    const param = spec.params[key];
    if (param && !isValidValue(param, value)) context.addIssue(`${spec.name}: ${param.label} cannot be ${value}`);
  }
}

/** A layer's slot is its place in the track's list. */
export const layerSchema = z
  .object({
    id: idSchema,
    kind: z.enum(LAYER_KINDS),
    /** The catalog type. */
    device: z.string(),
    params: paramsSchema,
    ...presetLinkFields,
    ...sampledFields,
    wavetable: wavetableRefSchema.optional(),
    plugin: pluginRefSchema.optional(),
  })
  .superRefine((layer, context) => checkDevice(layer.device, ['instrument'], layer.params, context));
export type Layer = z.infer<typeof layerSchema>;

/** A slot's owner and position are the list that holds it and its place there. */
export const effectSlotSchema = z
  .object({
    id: idSchema,
    type: z.string(),
    params: paramsSchema,
    bypass: z.boolean(),
    xyMap: z.object({ x: z.string(), y: z.string() }).optional(),
    ...presetLinkFields,
    plugin: pluginRefSchema.optional(),
  })
  .superRefine((slot, context) => checkDevice(slot.type, ['effect', 'noteEffect'], slot.params, context));
export type EffectSlot = z.infer<typeof effectSlotSchema>;

export const layersSchema = z.array(layerSchema).max(LIMITS.layers, `A track has at most ${LIMITS.layers} layers`);

export function slotsSchema(owner: string, what: string) {
  return z.array(effectSlotSchema).max(LIMITS.effectSlots, `A ${owner} has at most ${LIMITS.effectSlots} ${what}`);
}

const bandSchema = z.number().min(-24).max(24);
export const eqSchema = z.object({
  low: bandSchema,
  mid: bandSchema,
  high: bandSchema,
  midFreq: z.number().min(20).max(20_000),
});
export type TrackEq = z.infer<typeof eqSchema>;
