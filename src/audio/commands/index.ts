import type { FieldType, FieldValues } from './fields';
import { GRAPH_COMMANDS } from './graph';
import { MIDI_COMMANDS } from './midi';
import { OFFLINE_COMMANDS } from './offline';
import { PERFORMANCE_COMMANDS } from './performance';
import { PLUGIN_COMMANDS } from './plugins';
import { SAMPLE_COMMANDS } from './samples';
import { SYNC_COMMANDS } from './sync';
import { SYNTH_COMMANDS } from './synths';

/** A command's place in this table is its opcode. Opcodes are never stored. */
export const COMMANDS = {
  ...GRAPH_COMMANDS,
  ...PERFORMANCE_COMMANDS,
  ...OFFLINE_COMMANDS,
  ...SAMPLE_COMMANDS,
  ...SYNTH_COMMANDS,
  ...SYNC_COMMANDS,
  ...MIDI_COMMANDS,
  ...PLUGIN_COMMANDS,
};

type Table = typeof COMMANDS;

export type Command = {
  [Op in keyof Table]: { op: Op } & { [Field in keyof Table[Op]]: FieldValues[Table[Op][Field] & FieldType] };
}[keyof Table];

/** Why the engine turned a batch down. Its place here is the reply's first word. */
export const FAULTS = ['none', 'malformed', 'outOfMemory', 'unavailable'] as const;
