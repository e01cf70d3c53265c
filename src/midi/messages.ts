/** The channel messages that the app acts on. Channels count from 0. */
export type MidiMessage =
  /** A velocity of 0 ends the note. */
  | { kind: 'note'; channel: number; number: number; value: number }
  | { kind: 'cc'; channel: number; number: number; value: number }
  /** From -1 to 1. */
  | { kind: 'bend'; channel: number; amount: number };

export const MIDI_CHANNELS = 16;
export const MAX_DATA = 127;
export const CC = { sustain: 64 };

const STATUS = { noteOff: 0x80, note: 0x90, cc: 0xb0, bend: 0xe0 };
const FIRST_SYSTEM = 0xf0;
const FIRST_REAL_TIME = 0xf8;
const BEND_CENTRE = 8192;

export function encodeMidi(kind: 'noteOff' | 'note' | 'cc', channel: number, number: number, value: number): number[] {
  return [STATUS[kind] | channel, number, value];
}

/** Reads one input's stream, in which messages may be split, share a status byte or be interrupted by clock bytes. */
export class MidiParser {
  /** 0 inside a system message, whose data is skipped. */
  private status = 0;
  private firstData: number | undefined;

  read(bytes: Iterable<number>): MidiMessage[] {
    const messages: MidiMessage[] = [];
    for (const byte of bytes) {
      if (byte >= FIRST_REAL_TIME) continue;
      if (byte > MAX_DATA) {
        this.status = byte < FIRST_SYSTEM ? byte : 0;
        this.firstData = undefined;
      } else if (this.firstData === undefined) {
        this.firstData = byte;
      } else {
        const message = toMessage(this.status, this.firstData, byte);
        if (message) messages.push(message);
        this.firstData = undefined;
      }
    }
    return messages;
  }
}

function toMessage(status: number, number: number, value: number): MidiMessage | undefined {
  const channel = status & 0x0f;
  switch (status & 0xf0) {
    case STATUS.noteOff:
      return { kind: 'note', channel, number, value: 0 };
    case STATUS.note:
      return { kind: 'note', channel, number, value };
    case STATUS.cc:
      return { kind: 'cc', channel, number, value };
    case STATUS.bend:
      return { kind: 'bend', channel, amount: ((value << 7) + number - BEND_CENTRE) / BEND_CENTRE };
    default:
      return undefined;
  }
}
