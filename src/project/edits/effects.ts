import { deviceOf } from '@/src/devices/catalog';
import type { EffectPreset } from '@/src/devices/effects/presets';
import { forReturn } from '@/src/devices/effects/returns';
import type { ParamValues } from '@/src/devices/params';
import { withDefaults } from '@/src/devices/types';

import type { EffectSlot, Project } from '../schema';
import { targetOf } from '../targets';

// These search plainly, so that they work on immer drafts too.

/** The inserts of a track, the slots of a bus or the master effects of a pattern, by that owner's id. */
export function chainOf({ tracks, buses, patterns }: Project, ownerId: string): EffectSlot[] | undefined {
  const isOwner = ({ id }: { id: string }) => id === ownerId;
  return tracks.find(isOwner)?.inserts ?? buses.find(isOwner)?.slots ?? patterns.find(isOwner)?.mfx;
}

export function chainOfSlot({ tracks, buses, patterns }: Project, slotId: string): EffectSlot[] | undefined {
  const chains = [
    ...tracks.flatMap((track) => [track.inserts, track.noteEffects]),
    ...buses.map((bus) => bus.slots),
    ...patterns.map((pattern) => pattern.mfx),
  ];
  return chains.find((chain) => chain.some((slot) => slot.id === slotId));
}

export function slotById(project: Project, slotId: string): EffectSlot | undefined {
  return chainOfSlot(project, slotId)?.find((slot) => slot.id === slotId);
}

/**
 * Settings as they suit a slot's place. On a return, one effect has to take the dry sound away, or it would be heard
 * twice: so a delay or a reverb there is all wet, unless another slot already is.
 */
export function fittedToChain(
  project: Project,
  chain: EffectSlot[],
  slot: Pick<EffectSlot, 'id' | 'type'>,
  values: ParamValues,
): ParamValues {
  const isReturn = project.buses.some((bus) => bus.slots === chain);
  const isWetAlready = chain.some((other) => other.id !== slot.id && other.params.dry === 0);
  return isReturn && !isWetAlready ? forReturn(deviceOf(slot.type), values) : values;
}

export function addSlot(draft: Project, ownerId: string, slot: EffectSlot): void {
  const chain = chainOf(draft, ownerId);
  chain?.push({ ...slot, params: fittedToChain(draft, chain, slot, slot.params) });
}

/** Removes the automation lanes and MIDI mappings of a layer or an effect that is going away. */
export function forgetDevice(draft: Project, deviceId: string): void {
  const isOwn = ({ target }: { target: string }) => target.startsWith(targetOf(deviceId, ''));
  if (draft.automation.some(isOwn)) draft.automation = draft.automation.filter((lane) => !isOwn(lane));
  if (draft.midiMappings.some(isOwn)) draft.midiMappings = draft.midiMappings.filter((mapping) => !isOwn(mapping));
}

export function removeSlot(draft: Project, slotId: string): void {
  const chain = chainOfSlot(draft, slotId);
  chain?.splice(
    chain.findIndex((slot) => slot.id === slotId),
    1,
  );
  forgetDevice(draft, slotId);
}

export function moveSlot(draft: Project, slotId: string, toIndex: number): void {
  const chain = chainOfSlot(draft, slotId) ?? [];
  const fromIndex = chain.findIndex((slot) => slot.id === slotId);
  if (fromIndex < 0 || fromIndex === toIndex || !chain[toIndex]) return;
  chain.splice(toIndex, 0, ...chain.splice(fromIndex, 1));
}

export function updateSlot(draft: Project, slotId: string, fields: Partial<Omit<EffectSlot, 'id' | 'type'>>): void {
  const slot = slotById(draft, slotId);
  if (slot) Object.assign(slot, fields);
}

/** Every value that a slot has once the preset is applied to it. */
export function presetValuesFor(project: Project, slot: EffectSlot, preset: EffectPreset): ParamValues {
  const values = withDefaults(deviceOf(slot.type), preset.params);
  return fittedToChain(project, chainOfSlot(project, slot.id) ?? [], slot, values);
}
