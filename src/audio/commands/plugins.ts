import type { CommandTable } from './fields';

export const PLUGIN_COMMANDS = {} as const satisfies CommandTable;
