import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { TICKS_PER_SIXTEENTH } from '@/src/music/time';
import { projectHeadSchema } from '@/src/project/schema';
import { NewerVersion, parseOrRefuse } from '@/src/project/validate';

import type { DecodedScore } from './score';

const FORMAT = 'groovebox-step-pattern';
const VERSION = 1;
const MAX_BARS = 8;
const STEPS_PER_BAR = 16;
const MAX_GATE = MAX_BARS * STEPS_PER_BAR;
export const MAX_STEP_PATTERN_BYTES = 1024 * 1024;

const wholeNumber = (min: number, max: number, rule: string) => z.int(rule).min(min, rule).max(max, rule);

const GATE_RULE = `A gate is above 0 and at most ${MAX_GATE} steps`;
const stepSchema = z.object({
  notes: z.array(wholeNumber(0, 127, 'A note is a number from 0 to 127')),
  velocity: wholeNumber(1, 127, 'A velocity is a number from 1 to 127').default(100),
  gate: z.number(GATE_RULE).positive(GATE_RULE).max(MAX_GATE, GATE_RULE).default(1),
});

const partSchema = z.object({
  name: z.string().default(''),
  drums: z.boolean().default(false),
  steps: z.array(stepSchema.nullable()),
});

const SWING_RULE = 'Swing runs from 0 to 100';
const patternSchema = z
  .object({
    version: z.literal(VERSION, `A pattern file needs "version": ${VERSION}`),
    name: z.string().default(''),
    tempo: projectHeadSchema.shape.tempo,
    swing: z.number(SWING_RULE).min(0, SWING_RULE).max(100, SWING_RULE).default(0),
    bars: wholeNumber(1, MAX_BARS, `A pattern has 1 to ${MAX_BARS} bars`),
    parts: z.array(partSchema).max(LIMITS.tracks, `A pattern has at most ${LIMITS.tracks} parts`),
  })
  .refine(
    ({ bars, parts }) => parts.every(({ steps }) => steps.length <= bars * STEPS_PER_BAR),
    `A part has at most ${STEPS_PER_BAR} steps for each bar of the pattern`,
  );

export const looksLikeJson = (head: Uint8Array): boolean => /^\s*\{/.test(strFromU8(head.subarray(0, 64)));

function parseJson(bytes: Uint8Array): { format?: unknown; version?: unknown } | null {
  try {
    return JSON.parse(strFromU8(bytes).trim());
  } catch (error) {
    throw new Refusal('This pattern file is not valid JSON', (error as Error).message);
  }
}

function notesOfStep(step: z.infer<typeof stepSchema> | null, index: number) {
  if (!step) return [];
  const startTick = index * TICKS_PER_SIXTEENTH;
  const lengthTick = Math.max(1, Math.round(step.gate * TICKS_PER_SIXTEENTH));
  return [...new Set(step.notes)].map((pitch) => ({ pitch, startTick, lengthTick, velocity: step.velocity }));
}

/** The legacy pattern format of docs/files.md. */
export function decodeStepPattern(bytes: Uint8Array, fileName: string): DecodedScore {
  const data = parseJson(bytes);
  if (data?.format !== FORMAT) throw new Refusal('This is not a legacy pattern', `It needs "format": "${FORMAT}".`);
  if (typeof data.version === 'number' && data.version > VERSION) throw new NewerVersion();
  const pattern = parseOrRefuse(patternSchema, data);
  const parts = pattern.parts.map(({ name, drums, steps }) => ({
    name,
    isDrums: drums,
    notes: steps.flatMap(notesOfStep),
  }));
  if (parts.every(({ notes }) => notes.length === 0)) throw new Refusal('This pattern has no notes');
  const { name, tempo, swing, bars } = pattern;
  const endTick = bars * STEPS_PER_BAR * TICKS_PER_SIXTEENTH;
  return { name: name || fileName, tempo, timeSig: '4/4', swing, endTick, parts, notices: [] };
}
