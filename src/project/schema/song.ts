import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';

import { colorSchema, idSchema, isIntegerIn, nameSchema, sceneSchema } from './basics';

const MAX_TICK = 2 ** 30;

export interface Note {
  pitch: number;
  startTick: number;
  lengthTick: number;
  velocity: number;
}

/** Long lists are checked by a plain loop, since every edit is validated and phones have no JIT. */
function listSchema<T>(isItem: (item: Partial<T>) => boolean, message: string) {
  return z.custom<T[]>((list) => Array.isArray(list) && list.every((item) => item && isItem(item)), message);
}

/** In any order. Notes that start past the clip's end are kept, but not played. */
export const notesSchema = listSchema<Note>(
  (note) =>
    isIntegerIn(note.pitch, 0, 127) &&
    isIntegerIn(note.startTick, 0, MAX_TICK) &&
    isIntegerIn(note.lengthTick, 1, MAX_TICK) &&
    isIntegerIn(note.velocity, 1, 127),
  'A note is out of range',
).refine((notes) => notes.length <= LIMITS.notesPerClip, 'A clip holds at most 8,192 notes');

export const clipSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  /** Null for a clip that only the timeline uses. */
  scene: sceneSchema.nullable(),
  name: nameSchema,
  lengthBars: z.int().min(1).max(LIMITS.clipBars, `A clip has at most ${LIMITS.clipBars} bars`),
  color: colorSchema,
  notes: notesSchema,
});
export type Clip = z.infer<typeof clipSchema>;

export const LAST_BAR = 8192;

/** Bars count from 1 and may be fractional. */
const barSchema = z.number().min(1).max(LAST_BAR, 'A song has at most 8,192 bars');
const lengthBarsSchema = z.number().positive().max(LAST_BAR);

/** A clip on the timeline. It loops to fill its length. Those on one track never overlap. */
export const placementSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  clipId: idSchema,
  startBar: barSchema,
  lengthBars: lengthBarsSchema,
  /** How far into the clip it starts. */
  offsetTick: z.int().min(0).max(MAX_TICK),
  /** Notes end with it rather than ringing on, as they did in the performance that it was captured from. */
  endsNotes: z.boolean().optional(),
});
export type Placement = z.infer<typeof placementSchema>;

/** From here on, deck A runs this scene's master effects. */
export const patternChangeSchema = z.object({ id: idSchema, startBar: barSchema, scene: sceneSchema });
export type PatternChange = z.infer<typeof patternChangeSchema>;

/** Deck B plays this scene's clips and master effects. */
export const deckSpanSchema = z.object({
  id: idSchema,
  scene: sceneSchema,
  startBar: barSchema,
  lengthBars: lengthBarsSchema,
  offsetTick: z.int().min(0).max(MAX_TICK),
});
export type DeckSpan = z.infer<typeof deckSpanSchema>;

export const songLoopSchema = z.object({ enabled: z.boolean(), startBar: z.int().min(1), lengthBars: z.int().min(1) });

export interface AutomationPoint {
  tick: number;
  /** A control position, 0 to 1. */
  value: number;
}

export const automationLaneSchema = z.object({
  id: idSchema,
  trackId: idSchema.optional(),
  target: z.string(),
  /** Lanes recorded from the grid play there too. The others play only in the song, so they never upset a live set. */
  playsInGrid: z.boolean(),
  /** In tick order; two on one tick make a step. The first and last values hold beyond the ends. */
  points: listSchema<AutomationPoint>(
    ({ tick, value }) => isIntegerIn(tick, 0, MAX_TICK) && typeof value === 'number' && value >= 0 && value <= 1,
    'An automation point is out of range',
  ).refine((points) => points.every((point, i) => point.tick >= (points[i - 1]?.tick ?? 0)), 'Points are out of order'),
});
export type AutomationLane = z.infer<typeof automationLaneSchema>;
