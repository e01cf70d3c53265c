import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import { FLAT_EQ } from '@/src/project/create';
import { audioPathsOf } from '@/src/project/lookup';
import {
  clipSchema,
  effectSlotSchema,
  eqSchema,
  layerSchema,
  projectHeadSchema,
  trackSchema,
  tuningSchema,
  type EffectSlot,
  type Layer,
} from '@/src/project/schema';

type Placed = { id: string; presetRef: string; presetStamp?: unknown; chainLink?: unknown };

/** A device as a preset holds it: without its identity in a project, or the link to the preset that it came from. */
export type Unplaced<Device extends Placed> = Omit<Device, keyof Placed>;
export type LayerSound = Unplaced<Layer>;
export type SlotSound = Unplaced<EffectSlot>;

export function unplaced<Device extends Placed>(device: Device): Unplaced<Device> {
  const { id, presetRef, presetStamp, chainLink, ...sound } = device;
  return sound;
}

/** Presets obey the very rules that projects do, so that whatever is stored can be loaded. */
function unplacedSchema<Device extends Placed>(schema: z.ZodType<Device>) {
  return z.preprocess((sound) => ({ ...(sound as object), id: 'unplaced', presetRef: '' }), schema).transform(unplaced);
}

const layerSoundSchema = unplacedSchema(layerSchema);
const slotSoundSchema = unplacedSchema(effectSlotSchema);
const chainSchema = z
  .array(slotSoundSchema)
  .max(LIMITS.effectSlots, `A chain has at most ${LIMITS.effectSlots} effects`);

/** Never the fader, the pan or the sends. */
const partSchema = z.object({
  layers: z.array(layerSoundSchema).max(LIMITS.layers, `A track has at most ${LIMITS.layers} layers`),
  inserts: chainSchema,
  noteEffects: chainSchema,
  eq: eqSchema,
  tuning: tuningSchema.pick({ name: true, cents: true }).optional(),
});
export type PartSound = z.infer<typeof partSchema>;

const clipContentSchema = clipSchema.pick({ name: true, lengthBars: true, notes: true });
const feelSchema = projectHeadSchema.pick({ tempo: true, timeSig: true, swing: true });

const patternRowSchema = trackSchema.pick({ name: true, volume: true, pan: true, sends: true }).extend({
  track: z
    .int()
    .min(0)
    .max(LIMITS.tracks - 1, `A project has ${LIMITS.tracks} tracks`),
  part: partSchema,
  clip: clipContentSchema,
});
export type PatternRow = z.infer<typeof patternRowSchema>;

const patternSoundSchema = feelSchema.extend({
  rows: z
    .array(patternRowSchema)
    .refine((rows) => new Set(rows.map((row) => row.track)).size === rows.length, 'Two clips share a track'),
  mfx: chainSchema,
});
export type PatternSound = z.infer<typeof patternSoundSchema>;

export const presetDataSchema = z.discriminatedUnion('form', [
  z.object({ form: z.literal('layer'), layer: layerSoundSchema }),
  z.object({ form: z.literal('part'), part: partSchema }),
  z.object({ form: z.literal('slot'), slot: slotSoundSchema }),
  z.object({ form: z.literal('chain'), slots: chainSchema }),
  z.object({ form: z.literal('pattern'), pattern: patternSoundSchema }),
]);
export type PresetData = z.infer<typeof presetDataSchema>;
export type PresetForm = PresetData['form'];

/** The clip that a sound was made with, kept for its preview. */
export const phraseSchema = feelSchema.extend(clipContentSchema.omit({ name: true }).shape);
export type Phrase = z.infer<typeof phraseSchema>;

export const PRESET_KINDS = ['instrument', 'drumset', 'effect', 'pattern'] as const;
export type PresetKind = (typeof PRESET_KINDS)[number];

export function layersOf(data: PresetData): LayerSound[] {
  if (data.form === 'layer') return [data.layer];
  if (data.form === 'part') return data.part.layers;
  return data.form === 'pattern' ? data.pattern.rows.flatMap((row) => row.part.layers) : [];
}

export function slotsOf(data: PresetData): SlotSound[] {
  if (data.form === 'slot') return [data.slot];
  return data.form === 'chain' ? data.slots : [];
}

export function kindOf(data: PresetData): PresetKind {
  if (data.form === 'pattern') return 'pattern';
  if (data.form === 'slot' || data.form === 'chain') return 'effect';
  return layersOf(data)[0]?.device === 'drums' ? 'drumset' : 'instrument';
}

export function audioOfSound(data: PresetData): string[] {
  return layersOf(data).flatMap((layer) => audioPathsOf(layer as Layer));
}

export function partOf(data: PresetData): PartSound {
  if (data.form === 'part') return data.part;
  return { layers: layersOf(data), inserts: [], noteEffects: [], eq: { ...FLAT_EQ } };
}

/** A part that is just one layer is that layer, and a chain of one active effect is that effect. */
export function simplest(data: PresetData): PresetData {
  if (data.form === 'chain') {
    const [slot, ...others] = data.slots;
    return slot && !slot.bypass && others.length === 0 ? { form: 'slot', slot } : data;
  }
  if (data.form !== 'part') return data;
  const { layers, inserts, noteEffects, eq, tuning } = data.part;
  const isPlain = inserts.length + noteEffects.length === 0 && !tuning && !eq.low && !eq.mid && !eq.high;
  return layers[0] && layers.length === 1 && isPlain ? { form: 'layer', layer: layers[0] } : data;
}
