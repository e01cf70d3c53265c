import { deviceOf } from '@/src/devices/catalog';
import type { EffectSlot } from '@/src/project/schema';

export function effectName(slot: EffectSlot): string {
  return deviceOf(slot.type).name;
}

/** Parameters that the slot's other settings leave with nothing to do. */
export function idleKeys({ type, params }: EffectSlot): string[] {
  if (type !== 'delay') return [];
  return [params.sync ? 'time' : 'division'];
}
