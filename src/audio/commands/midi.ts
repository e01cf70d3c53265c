import type { CommandTable } from './fields';

/** MIDI keyboards. The engine reads their bytes itself, so that on phones a note need not wait for JavaScript. */
export const MIDI_COMMANDS = {
  /** Where new notes go: -1 for nowhere. Held notes end on the track on which they began. */
  midiTrack: { track: 'i32' },
  /** Part of one keyboard's stream. A System Reset byte ends whatever that keyboard holds. */
  midiInput: { source: 'i32', bytes: 'bytes' },
} as const satisfies CommandTable;
