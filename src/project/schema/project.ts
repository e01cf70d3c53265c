import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import { LAUNCH_QUANTIZE, TIME_SIGNATURE_PATTERN } from '@/src/music/time';
import { SILENT_DB } from '@/src/music/units';

import { colorSchema, idSchema, nameSchema, sceneSchema } from './basics';
import { midiMappingSchema, midiOutSchema } from './midi';
import { presetLinkFields } from './presetLink';
import {
  automationLaneSchema,
  clipSchema,
  deckSpanSchema,
  patternChangeSchema,
  placementSchema,
  songLoopSchema,
} from './song';
import { eqSchema, layersSchema, slotsSchema } from './sound';
import { tuningSchema } from './synths';

export const PROJECT_VERSION = 1;

const levelSchema = z.number().min(SILENT_DB).max(6);
const shareSchema = z.number().min(0).max(1);

export const trackSchema = z.object({
  id: idSchema,
  index: z.int(),
  name: nameSchema,
  color: colorSchema,
  volume: levelSchema,
  pan: z.number().min(-1).max(1),
  mute: z.boolean(),
  solo: z.boolean(),
  /** Linear gains, after the fader and the pan. */
  sends: z.tuple([shareSchema, shareSchema]),
  eq: eqSchema,
  /** One of the project's own tunings. */
  tuningId: idSchema.optional(),
  layers: layersSchema,
  inserts: slotsSchema('track', 'insert effects'),
  noteEffects: slotsSchema('track', 'MIDI effects'),
  midiOut: midiOutSchema.optional(),
  ...presetLinkFields,
});
export type Track = z.infer<typeof trackSchema>;

/** A scene's name and master effects. Its clips are those with the same `scene`. */
export const patternSchema = z.object({
  id: idSchema,
  scene: sceneSchema,
  name: nameSchema,
  mfx: slotsSchema('pattern', 'master effects'),
  ...presetLinkFields,
});
export type Pattern = z.infer<typeof patternSchema>;

export const busSchema = z.object({
  id: idSchema,
  index: z.int(),
  returnLevel: levelSchema,
  slots: slotsSchema('bus', 'effect slots'),
  ...presetLinkFields,
});
export type Bus = z.infer<typeof busSchema>;

const killEqSchema = z.object({ low: levelSchema, mid: levelSchema, high: levelSchema });

const TEMPO_RULE = `Tempo runs from ${LIMITS.minTempo} to ${LIMITS.maxTempo} BPM`;

export const projectHeadSchema = z.object({
  version: z.literal(PROJECT_VERSION),
  id: idSchema,
  name: nameSchema,
  tempo: z.number().min(LIMITS.minTempo, TEMPO_RULE).max(LIMITS.maxTempo, TEMPO_RULE),
  timeSig: z.string().regex(TIME_SIGNATURE_PATTERN, 'That time signature is not supported'),
  swing: z.number().min(0).max(100),
  launchQuantize: z.enum(LAUNCH_QUANTIZE),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  crossfader: shareSchema,
  /** Pattern ids. */
  deckA: idSchema.optional(),
  deckB: idSchema.optional(),
  /** Deck A's, then deck B's. */
  killEq: z.tuple([killEqSchema, killEqSchema]),
  songLoop: songLoopSchema,
});

/** The project's lists, each with the schema of one item. Items are validated and serialised one by one. */
export const PROJECT_LISTS = {
  tracks: trackSchema,
  patterns: patternSchema,
  buses: busSchema,
  clips: clipSchema,
  arrangement: placementSchema,
  patternLane: patternChangeSchema,
  deckBLane: deckSpanSchema,
  automation: automationLaneSchema,
  tunings: tuningSchema,
  midiMappings: midiMappingSchema,
};
export type ProjectListName = keyof typeof PROJECT_LISTS;

/** Always 16 tracks, 16 patterns and 2 buses, each in index order. */
export type Project = z.infer<typeof projectHeadSchema> & {
  [Name in ProjectListName]: z.infer<(typeof PROJECT_LISTS)[Name]>[];
};
