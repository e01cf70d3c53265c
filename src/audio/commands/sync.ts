import type { CommandTable } from './fields';

export const SYNC_COMMANDS = {} as const satisfies CommandTable;
