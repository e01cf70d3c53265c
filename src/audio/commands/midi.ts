import type { CommandTable } from './fields';

export const MIDI_COMMANDS = {} as const satisfies CommandTable;
