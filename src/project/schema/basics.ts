import { z } from 'zod';

import { LIMITS } from '@/src/music/limits';

/** Safe as a file name and as part of a parameter target. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'An id holds only letters, digits and dashes');

const NAME_RULE = `A name has 1 to ${LIMITS.nameLength} characters`;
export const nameSchema = z.string().min(1, NAME_RULE).max(LIMITS.nameLength, NAME_RULE);

/** Makes any text a valid name, without cutting a character in half. */
export function asName(text: string, fallback: string): string {
  const tidy = text.replace(/[\u0000-\u001f\s]+/g, ' ').trim();
  const cut = tidy.slice(0, LIMITS.nameLength).replace(/[\ud800-\udbff]$/, '');
  return cut.trim() || fallback;
}

/** An index into the theme's 18 swatches. */
export const SWATCH_COUNT = 18;
export const colorSchema = z
  .int()
  .min(0)
  .max(SWATCH_COUNT - 1);

export const sceneSchema = z
  .int()
  .min(0)
  .max(LIMITS.scenes - 1, `A project has at most ${LIMITS.scenes} scenes`);

/** Stored audio is named by its content hash, and its path is relative to the document directory. */
export const audioPathSchema = z.string().regex(/^audio\/[0-9a-f]{32,64}\.(wav|sf2)$/, 'Not a path of stored audio');

export function isIntegerIn(value: unknown, min: number, max: number): boolean {
  return Number.isInteger(value) && (value as number) >= min && (value as number) <= max;
}
