import { findDevice } from '@/src/devices/catalog';
import type { ParamSpec, ParamValue, ParamValues } from '@/src/devices/params';
import type { DeviceSpec } from '@/src/devices/types';

import { allSlots, memoized } from './lookup';
import type { EffectSlot, Layer, Project, Track } from './schema';

/** Anything with parameters: a layer, an effect slot, a strip, its EQ, a return, a kill EQ or the crossfader. */
export interface ParamOwner {
  id: string;
  spec: DeviceSpec;
  values: ParamValues;
  /** Where users find it, such as “Bass · Delay”. */
  title: string;
  /** The track, bus or pattern that holds it. */
  holderId?: string;
  trackId?: string;
  layer?: Layer;
  slot?: EffectSlot;
}

export const MIX_OWNER = 'mix';
export const KILL_EQ_OWNERS = ['deckA', 'deckB'] as const;
const EQ_SUFFIX = '.eq';

export function eqOwnerId(trackId: string): string {
  return trackId + EQ_SUFFIX;
}

/** Automation, XY pads and MIDI mappings all address a parameter this way. */
export function targetOf(ownerId: string, key: string): string {
  return `${ownerId}/${key}`;
}

export const CROSSFADER_TARGET = targetOf(MIX_OWNER, 'crossfader');

export function splitTarget(target: string): [ownerId: string, key: string] {
  const slash = target.indexOf('/');
  return [target.slice(0, slash), target.slice(slash + 1)];
}

function owner(id: string, type: string, values: ParamValues, place: string, more?: Partial<ParamOwner>): ParamOwner[] {
  const spec = findDevice(type);
  return spec ? [{ id, spec, values, title: `${place} · ${spec.name}`, ...more }] : [];
}

function slotOwners(slots: EffectSlot[], place: string, more: Partial<ParamOwner>): ParamOwner[] {
  return slots.flatMap((slot) => owner(slot.id, slot.type, slot.params, place, { slot, ...more }));
}

const trackOwners = memoized((track: Track): ParamOwner[] => {
  const { id: trackId, name, volume, pan, mute, solo, sends } = track;
  const onTrack = { trackId, holderId: trackId };
  return [
    ...owner(trackId, 'strip', { volume, pan, mute, solo, send1: sends[0], send2: sends[1] }, name, onTrack),
    ...track.layers.flatMap((layer) => owner(layer.id, layer.device, layer.params, name, { layer, ...onTrack })),
    ...slotOwners([...track.noteEffects, ...track.inserts], name, onTrack),
    ...owner(eqOwnerId(trackId), 'eq', track.eq, name, onTrack),
  ];
});

/** Every owner in the project, by id. Not for immer drafts. */
export const paramOwners = memoized((project: Project): ReadonlyMap<string, ParamOwner> => {
  const owners = [
    ...project.tracks.flatMap(trackOwners),
    ...project.buses.flatMap(({ id, index, returnLevel, slots }) => [
      ...owner(id, 'bus', { returnLevel }, `Bus ${index + 1}`),
      ...slotOwners(slots, `Bus ${index + 1}`, { holderId: id }),
    ]),
    ...project.patterns.flatMap((pattern) => slotOwners(pattern.mfx, pattern.name, { holderId: pattern.id })),
    ...owner(KILL_EQ_OWNERS[0], 'killEq', project.killEq[0], 'Deck A'),
    ...owner(KILL_EQ_OWNERS[1], 'killEq', project.killEq[1], 'Deck B'),
    ...owner(MIX_OWNER, 'mix', { crossfader: project.crossfader }, 'Master'),
  ];
  return new Map(owners.map((each) => [each.id, each]));
});

export interface ResolvedParam {
  owner: ParamOwner;
  key: string;
  spec: ParamSpec;
  value: ParamValue;
}

/** Undefined once the device that it addressed has been removed. Not for immer drafts. */
export function resolveTarget(project: Project, target: string): ResolvedParam | undefined {
  const [ownerId, key] = splitTarget(target);
  const found = paramOwners(project).get(ownerId);
  const spec = found?.spec.params[key];
  return found && spec && { owner: found, key, spec, value: found.values[key] ?? spec.default };
}

function holderOf(draft: Project, ownerId: string): object | undefined {
  if (ownerId === MIX_OWNER) return draft;
  const deck = KILL_EQ_OWNERS.findIndex((id) => id === ownerId);
  if (deck >= 0) return draft.killEq[deck];
  const hasId = (item: { id: string }) => item.id === ownerId;
  return (
    draft.tracks.find(hasId) ??
    draft.tracks.find((track) => eqOwnerId(track.id) === ownerId)?.eq ??
    draft.buses.find(hasId) ??
    (draft.tracks.flatMap((track) => track.layers).find(hasId) ?? allSlots(draft).find(hasId))?.params
  );
}

/** For use inside an edit's recipe. */
export function writeParam(draft: Project, target: string, value: ParamValue): void {
  const [ownerId, key] = splitTarget(target);
  const holder = holderOf(draft, ownerId);
  const send = ['send1', 'send2'].indexOf(key);
  if (holder && send >= 0 && 'sends' in holder) (holder as Track).sends[send] = Number(value);
  else if (holder) (holder as ParamValues)[key] = value;
}
