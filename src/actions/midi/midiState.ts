import { createStore } from 'zustand/vanilla';

import type { ControllerWindow } from '@/src/midi/controllers/surface';
import type { MidiAccess, MidiEndpoints } from '@/src/midi/midiPort';

import { perApp } from '../app';

export interface MidiState extends MidiEndpoints {
  /** `unasked` where access needs a question that the user has not yet called for. */
  access: MidiAccess | 'unasked';
  /** While set, the next knob to turn is mapped to the last parameter touched. */
  learning: boolean;
  /** By input: each connected grid controller, and the part of the grid that it covers. */
  controllers: Record<string, { profileId: string; window: ControllerWindow }>;
}

export const midiState = perApp(() =>
  createStore<MidiState>(() => ({ access: 'unasked', inputs: [], outputs: [], learning: false, controllers: {} })),
);

export const midiPort = perApp((app) => app.platform.createMidiPort());
