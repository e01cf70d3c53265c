import type { CommandTable } from './fields';

export const SYNTH_COMMANDS = {} as const satisfies CommandTable;
