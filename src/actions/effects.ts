import { deviceOf } from '@/src/devices/catalog';
import type { EffectPreset } from '@/src/devices/effects/presets';
import { captureSound, linkTo, setLink } from '@/src/library/subjects';
import { newSlot } from '@/src/project/create';
import { addSlot, moveSlot, presetValuesFor, removeSlot, slotById, updateSlot } from '@/src/project/edits/effects';
import type { EffectSlot } from '@/src/project/schema';

import type { App } from './app';

export type XyMap = NonNullable<EffectSlot['xyMap']>;

/** Adds to the end of a track's, a bus's or a pattern's chain, and gives the new slot's id. */
export function addEffect(app: App, ownerId: string, type: string): string {
  const slot = newSlot(type);
  app.document.edit('Add effect', (draft) => addSlot(draft, ownerId, slot));
  return slot.id;
}

export function removeEffect(app: App, slotId: string): void {
  app.document.edit('Remove effect', (draft) => removeSlot(draft, slotId));
}

export function moveEffect(app: App, slotId: string, toIndex: number): void {
  app.document.edit('Move effect', (draft) => moveSlot(draft, slotId, toIndex));
}

export function setBypass(app: App, slotId: string, bypass: boolean): void {
  app.document.edit('Bypass', (draft) => updateSlot(draft, slotId, { bypass }));
}

export function applyEffectPreset(app: App, slotId: string, preset: EffectPreset): void {
  app.document.edit('Effect preset', (draft) => {
    const slot = slotById(draft, slotId);
    if (slot?.type !== preset.type) return;
    slot.params = presetValuesFor(draft, slot, preset);
    const subject = { type: 'slot', slotId } as const;
    const sound = captureSound(draft, subject);
    if (sound) setLink(draft, subject, linkTo({ ...preset, revision: 1 }, sound));
  });
}

/** The parameters that can follow a finger. */
export function xyKeysOf(slot: EffectSlot): string[] {
  return Object.entries(deviceOf(slot.type).params).flatMap(([key, param]) => (param.fixed ? [] : [key]));
}

/** What a slot's XY pad moves: the user's choice, or else the effect's own. Undefined if it has no parameters. */
export function xyMapOf(slot: EffectSlot): XyMap | undefined {
  const keys = xyKeysOf(slot);
  const [x, y = x] = keys;
  const isUsable = (map?: XyMap) => map && keys.includes(map.x) && keys.includes(map.y);
  return [slot.xyMap, deviceOf(slot.type).xy].find(isUsable) ?? (x && y ? { x, y } : undefined);
}

/** Choosing what the other axis has swaps the two. */
export function assignXyAxis(app: App, slotId: string, axis: keyof XyMap, key: string): void {
  const slot = slotById(app.document.project, slotId);
  const old = slot && xyMapOf(slot);
  if (!old || old[axis] === key) return;
  const xyMap = old.x === key || old.y === key ? { x: old.y, y: old.x } : { ...old, [axis]: key };
  app.document.edit('XY pad', (draft) => updateSlot(draft, slotId, { xyMap }));
}
