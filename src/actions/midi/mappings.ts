import { mappedPosition } from '@/src/midi/knobs';
import type { MidiEndpoint } from '@/src/midi/midiPort';
import { Refusal } from '@/src/music/refusal';
import { newId } from '@/src/project/ids';
import type { MidiMapping } from '@/src/project/schema/midi';

import type { App } from '../app';
import { paramTouches } from '../params';
import { knobParam, knobPosition, turnKnob } from './knobMoves';
import { midiState } from './midiState';

export type MappingSettings = Partial<Pick<MidiMapping, 'mode' | 'encoding' | 'min' | 'max'>>;

export function setLearning(app: App, learning: boolean): void {
  if (learning) {
    app.settings.setState({ midiRequested: true });
    paramTouches(app).setState({ lastTarget: null });
  }
  midiState(app).setState({ learning });
}

export function changeMapping(app: App, id: string, settings: MappingSettings): void {
  app.document.edit('MIDI mapping', (draft) => {
    const mapping = draft.midiMappings.find((each) => each.id === id);
    if (mapping) Object.assign(mapping, settings);
  });
}

export function removeMapping(app: App, id: string): void {
  app.document.edit('Remove MIDI mapping', (draft) => {
    draft.midiMappings = draft.midiMappings.filter((each) => each.id !== id);
  });
}

/** Learns or applies a control change. Says whether a mapping took it. */
export function handleKnob(app: App, input: MidiEndpoint, channel: number, cc: number, value: number): boolean {
  if (!app.document.isOpen) return false;
  const isThisKnob = (each: MidiMapping) => each.deviceId === input.id && each.channel === channel && each.cc === cc;
  const { lastTarget: target } = paramTouches(app).getState();

  if (midiState(app).getState().learning && target) {
    paramTouches(app).setState({ lastTarget: null });
    const param = knobParam(app, target);
    if (!param) throw new Refusal('That control cannot be mapped', 'Changing it reloads the sound.');
    app.document.edit('MIDI learn', (draft) => {
      // A knob that is learned again keeps its kind.
      const { mode = 'absolute', encoding = 'twosComplement' } = draft.midiMappings.find(isThisKnob) ?? {};
      const knob = { deviceId: input.id, deviceName: input.name, channel, cc, mode, encoding };
      draft.midiMappings = draft.midiMappings.filter((each) => !isThisKnob(each));
      draft.midiMappings.push({ id: newId(), ...knob, target, min: 0, max: 1 });
    });
    midiState(app).setState({ learning: false });
    app.notify({ kind: 'success', title: `Mapped ${param.spec.label}`, detail: `${input.name} · CC ${cc}` });
    return true;
  }

  const mapping = app.document.project.midiMappings.find(isThisKnob);
  const position = mapping && knobPosition(app, mapping.target);
  if (!mapping || position === undefined) return false;
  turnKnob(app, mapping.target, mappedPosition(mapping, position, value));
  return true;
}
