import type { EffectSlot, Layer, Project, Track } from '@/src/project/schema';

import { canonical } from './digest';
import type { LayerSound, PartSound, SlotSound } from './sound';

export type NextId = () => string;

/** A device of the same type keeps its id, and with it its automation and MIDI mappings. Locked pads stay. */
export function placedLayer(sound: LayerSound, replaced: Layer | undefined, nextId: NextId): Layer {
  const id = replaced?.device === sound.device ? replaced.id : nextId();
  const pads = sound.pads?.map((pad, index) => (replaced?.pads?.[index]?.locked ? replaced.pads[index] : pad));
  return { ...sound, ...(pads && { pads }), id, presetRef: replaced?.presetRef ?? '' };
}

export function placedSlots(sounds: SlotSound[], replaced: EffectSlot[], nextId: NextId): EffectSlot[] {
  return sounds.map((sound, index) => {
    const old = replaced[index];
    return { ...sound, id: old?.type === sound.type ? old.id : nextId(), presetRef: '' };
  });
}

export function placeTuning(draft: Project, track: Track, tuning: PartSound['tuning'], nextId: NextId): void {
  if (!tuning) return void delete track.tuningId;
  const known = draft.tunings.find(({ name, cents }) => canonical({ name, cents }) === canonical(tuning));
  track.tuningId = known?.id ?? nextId();
  if (!known) draft.tunings.push({ ...tuning, id: track.tuningId });
}

export function placePart(draft: Project, track: Track, part: PartSound, nextId: NextId): void {
  const old = [...track.layers];
  const takeReplaced = ({ device }: LayerSound) => {
    const index = old.findIndex((layer) => layer.device === device);
    return index < 0 ? undefined : old.splice(index, 1)[0];
  };
  track.layers = part.layers.map((layer) => ({ ...placedLayer(layer, takeReplaced(layer), nextId), presetRef: '' }));
  track.inserts = placedSlots(part.inserts, track.inserts, nextId);
  track.noteEffects = placedSlots(part.noteEffects, track.noteEffects, nextId);
  track.eq = { ...part.eq };
  track.presetRef = '';
  delete track.presetStamp;
  delete track.chainLink;
  placeTuning(draft, track, part.tuning, nextId);
}
