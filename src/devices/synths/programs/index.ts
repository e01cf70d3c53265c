import { ACOUSTIC_PROGRAMS } from './acoustic';
import { ANALOG_PROGRAMS, DIGITAL_PROGRAMS } from './electronic';
import type { Program } from './family';

export type { Program };

/** Recipes only: a program's wave is worked out when something plays or draws it. */
export const PROGRAMS: readonly Program[] = [...ANALOG_PROGRAMS, ...ACOUSTIC_PROGRAMS, ...DIGITAL_PROGRAMS];

export const PROGRAM_FAMILIES = [...new Set(PROGRAMS.map(({ family }) => family))];

const BY_KEY = new Map(PROGRAMS.map((program) => [program.key, program]));

/** The sawtooth, for a layer that names none. */
export function programOf(key: unknown): Program {
  return BY_KEY.get(String(key)) ?? PROGRAMS[0]!;
}

/** The programs whose name or family holds every word of the query. */
export function findPrograms(query: string): Program[] {
  const words = query.toLowerCase().split(/\s+/);
  return PROGRAMS.filter(({ name, family }) => words.every((word) => `${name} ${family}`.toLowerCase().includes(word)));
}
