import { deviceOf } from '@/src/devices/catalog';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { Recipe } from '@/src/project/document';
import { chainOf, chainOfSlot, fittedToChain, forgetDevice } from '@/src/project/edits/effects';
import { newId } from '@/src/project/ids';
import { allSlots, trackAt } from '@/src/project/lookup';
import { samplerLayerFor } from '@/src/project/sampledLayers';
import type { Project, SampleRef, Track } from '@/src/project/schema';

import type { LibraryEntry } from './entries';
import { placedLayer, placedSlots, placePart, placeTuning, type NextId } from './placeDevices';
import { placePattern } from './placePattern';
import { layersOf, partOf, slotsOf, unplaced, type PartSound, type PresetData } from './sound';
import {
  captureSound,
  layerById,
  linkSound,
  linkTo,
  setLink,
  trackOfSubject,
  type PresetSource,
  type PresetSubject,
} from './subjects';

/** Where in a project something from the library goes. */
export type Destination =
  | Exclude<PresetSubject, { type: 'pattern' }>
  | { type: 'pattern'; scene: number; notesOnly?: boolean }
  | { type: 'newLayer'; trackIndex: number }
  | { type: 'newSlot'; ownerId: string }
  | { type: 'pad'; layerId: string; pad: number }
  | { type: 'sample'; layerId: string };

type Sound = { type: 'sound'; data: PresetData; source?: PresetSource };

/** A library item, read and ready to be copied into a project. */
export type Loadable =
  Sound | { type: 'sample'; sample: SampleRef } | { type: 'tuning'; tuning: NonNullable<PartSound['tuning']> };

const INSTRUMENTS: LibraryEntry['kind'][] = ['instrument', 'drumset', 'sample', 'bank', 'wavetable'];

export const KINDS_FOR: Record<Destination['type'], LibraryEntry['kind'][]> = {
  part: [...INSTRUMENTS, 'tuning'],
  layer: INSTRUMENTS,
  newLayer: INSTRUMENTS,
  slot: ['effect'],
  newSlot: ['effect'],
  chain: ['effect'],
  pattern: ['pattern'],
  pad: ['sample'],
  sample: ['sample'],
};

function existing<T>(target: T | undefined): T {
  if (!target) throw new Refusal('There is nowhere to load it', 'What it was to replace has been removed.');
  return target;
}

function misfit(): Refusal {
  return new Refusal('It cannot be loaded here', 'Instruments go on tracks, effects in slots and patterns in scenes.');
}

export function trackOfDestination(project: Project, to: Destination): Track | undefined {
  if ('trackIndex' in to) return project.tracks[to.trackIndex];
  if ('layerId' in to) return trackOfSubject(project, { type: 'layer', layerId: to.layerId });
  if ('ownerId' in to) return project.tracks.find((track) => track.id === to.ownerId);
  return project.tracks.find((track) => to.type === 'slot' && track.inserts.some((slot) => slot.id === to.slotId));
}

function linkFor({ source, data }: Sound) {
  return source ? linkTo(source, data) : { presetRef: '' };
}

function placeInstrument(draft: Project, to: Destination, sound: Sound, nextId: NextId): void {
  if (!KINDS_FOR[to.type].includes('instrument')) throw misfit();
  const { data } = sound;
  const track = existing(trackOfDestination(draft, to));
  const replaced = to.type === 'layer' ? layerById(draft, to.layerId) : undefined;
  const others = track.layers.length - (replaced ? 1 : 0);

  if (to.type === 'part' || (data.form === 'part' && others === 0)) {
    placePart(draft, track, partOf(data), nextId);
    return linkSound(draft, { type: 'part', trackIndex: track.index }, linkFor(sound), data.form);
  }
  // A part joins other layers with its instruments alone, since its inserts would change their sound too.
  const layers = layersOf(data).map((layer, index) => placedLayer(layer, index === 0 ? replaced : undefined, nextId));
  track.layers.splice(replaced ? track.layers.indexOf(replaced) : others, replaced ? 1 : 0, ...layers);
  if (track.layers.length > LIMITS.layers) throw new Refusal(`A track has at most ${LIMITS.layers} layers`);
  for (const layer of layers) {
    if (data.form === 'part') layer.presetRef = sound.source?.id ?? '';
    else linkSound(draft, { type: 'layer', layerId: layer.id }, linkFor(sound), data.form);
  }
}

function placeEffects(draft: Project, to: Destination, sound: Sound, nextId: NextId): void {
  if (to.type !== 'slot' && to.type !== 'newSlot' && to.type !== 'chain') throw misfit();
  const chain = existing(to.type === 'slot' ? chainOfSlot(draft, to.slotId) : chainOf(draft, to.ownerId));
  const role = draft.tracks.some((track) => track.noteEffects === chain) ? 'noteEffect' : 'effect';
  if (slotsOf(sound.data).some((slot) => deviceOf(slot.type).role !== role)) throw misfit();

  const first = to.type === 'slot' ? chain.findIndex((slot) => slot.id === to.slotId) : 0;
  const replaced = { slot: chain.slice(first, first + 1), newSlot: [], chain: [...chain] }[to.type];
  const slots = placedSlots(slotsOf(sound.data), replaced, nextId);
  chain.splice(to.type === 'newSlot' ? chain.length : first, replaced.length, ...slots);
  for (const slot of [...slots].reverse()) slot.params = fittedToChain(draft, chain, slot, slot.params);

  const link = (subject: PresetSubject) =>
    setLink(draft, subject, linkFor({ ...sound, data: captureSound(draft, subject)! }));
  if (to.type === 'chain') link(to);
  for (const slot of slots) {
    if (sound.data.form === 'slot') link({ type: 'slot', slotId: slot.id });
    else slot.presetRef = sound.source?.id ?? '';
  }
}

function placeSound(draft: Project, to: Destination, sound: Sound, nextId: NextId): void {
  const { data } = sound;
  if (data.form === 'slot' || data.form === 'chain') return placeEffects(draft, to, sound, nextId);
  if (data.form !== 'pattern') return placeInstrument(draft, to, sound, nextId);
  if (to.type !== 'pattern') throw misfit();
  placePattern(draft, to, { ...data.pattern, name: sound.source?.name }, nextId);
  setLink(draft, to, linkFor(sound));
}

function placeSample(draft: Project, to: Destination, sample: SampleRef, nextId: NextId): void {
  if (to.type === 'pad') {
    const pad = existing(layerById(draft, to.layerId)?.pads?.[to.pad]);
    Object.assign(pad, { sample, trimStart: 0, trimEnd: 1 });
  } else if (to.type === 'sample') {
    const layer = existing(layerById(draft, to.layerId));
    // These describe the old sample. The envelope and the rest of the patch stay.
    const { params } = samplerLayerFor(sample);
    for (const key of ['root', 'fine', 'start', 'end', 'loop', 'loopStart', 'loopEnd'])
      layer.params[key] = params[key]!;
    layer.sample = sample;
  } else {
    placeSound(draft, to, { type: 'sound', data: { form: 'layer', layer: unplaced(samplerLayerFor(sample)) } }, nextId);
  }
}

function deviceIds(project: Project): string[] {
  return [...project.tracks.flatMap((track) => track.layers), ...allSlots(project)].map((device) => device.id);
}

/** The edit that copies an item into a project. It gives the same ids each time, so a sound being tried plays on. */
export function loadRecipe(to: Destination, item: Loadable): Recipe {
  const stem = newId();
  return (draft) => {
    const before = deviceIds(draft);
    let count = 0;
    const nextId = () => `${stem}${count++}`;
    // Recipes change what they are given in place, and the item may be loaded again.
    const copy: Loadable = JSON.parse(JSON.stringify(item));
    if (copy.type === 'sound') placeSound(draft, to, copy, nextId);
    else if (copy.type === 'sample') placeSample(draft, to, copy.sample, nextId);
    else if (to.type === 'part') placeTuning(draft, trackAt(draft, to.trackIndex), copy.tuning, nextId);
    else throw misfit();
    const kept = new Set(deviceIds(draft));
    for (const id of before) if (!kept.has(id)) forgetDevice(draft, id);
  };
}
