import { COMMANDS, FAULTS, type Command } from './commands';
import type { CommandTable, FieldType } from './commands/fields';
import type { EngineLink } from './engineHost';

/** Audio crosses to the engine in pieces no larger than this, so that a browser's audio thread is never held up. */
export const CHUNK_BYTES = 256 * 1024;

/** The fault code is padded, so that the doubles and floats after it stay aligned. */
const REPLY_HEADER_BYTES = 8;

const LAYOUTS = new Map(
  Object.entries(COMMANDS as CommandTable).map(([op, fields], code) => [op, { code, fields: Object.entries(fields) }]),
);

const ARRAY_TYPES = { bytes: Uint8Array, 'i32[]': Int32Array, 'f32[]': Float32Array, 'f64[]': Float64Array };

export function bytesOf(view: ArrayBufferView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

function encodeField(type: FieldType, value: unknown, parts: Uint8Array[]): void {
  if (type === 'bool' || type === 'i32') parts.push(bytesOf(Int32Array.of(Number(value))));
  else if (type === 'f32') parts.push(bytesOf(Float32Array.of(Number(value))));
  else if (type === 'f64') parts.push(bytesOf(Float64Array.of(Number(value))));
  else {
    const Type = ARRAY_TYPES[type];
    const array = value instanceof Type ? value : new Type(value as number[]);
    parts.push(bytesOf(Int32Array.of(array.length)), bytesOf(array));
  }
}

/** Little-endian and unpadded: an opcode, then the fields in order, each list after its length. */
export function encodeCommands(commands: readonly Command[]): Uint8Array {
  const parts: Uint8Array[] = [];
  for (const command of commands) {
    const { code, fields } = LAYOUTS.get(command.op)!;
    encodeField('i32', code, parts);
    for (const [name, type] of fields) encodeField(type, (command as Record<string, unknown>)[name], parts);
  }
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export class EngineFault extends Error {
  constructor(readonly fault: (typeof FAULTS)[number]) {
    super(fault === 'outOfMemory' ? 'Not enough memory' : `The audio engine refused a command (${fault})`);
  }
}

/** Sends commands as one batch. Gives what they replied, aligned to 8 bytes. */
export async function request(link: Pick<EngineLink, 'call'>, ...commands: Command[]): Promise<Uint8Array> {
  const received = await link.call(encodeCommands(commands));
  const reply = received.byteOffset % REPLY_HEADER_BYTES === 0 ? received : new Uint8Array(received);
  if (reply[0]) throw new EngineFault(FAULTS[reply[0]] ?? 'malformed');
  return reply.subarray(REPLY_HEADER_BYTES);
}

export function doublesOf(reply: Uint8Array): Float64Array {
  return new Float64Array(reply.buffer, reply.byteOffset, Math.floor(reply.length / 8));
}

export function floatsOf(reply: Uint8Array): Float32Array {
  return new Float32Array(reply.buffer, reply.byteOffset, Math.floor(reply.length / 4));
}
