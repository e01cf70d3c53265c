import type { CommandTable } from './fields';

export const SAMPLE_COMMANDS = {} as const satisfies CommandTable;
