import { clamp } from '@/src/music/units';

/** A detent holds the thumb for this many points of finger travel. */
const DETENT_HOLD = 12;

/**
 * Where a slider stands after a finger has moved `distance` points along a track of `travel` points.
 * Detents add travel of their own and swallow no values, so those right beside one stay reachable.
 */
export function draggedValue(start: number, distance: number, travel: number, detents: readonly number[] = []): number {
  const direction = Math.sign(distance);
  const ahead = detents
    .map((detent) => ({ detent, gap: (detent - start) * direction * travel }))
    .filter(({ gap }) => gap > 0)
    .sort((first, second) => first.gap - second.gap);
  let remaining = Math.abs(distance);
  for (const { detent, gap } of ahead) {
    if (remaining < gap) break;
    if (remaining <= gap + DETENT_HOLD) return detent;
    remaining -= DETENT_HOLD;
  }
  return clamp(start + (direction * remaining) / travel, 0, 1);
}

export interface DragCallbacks {
  onStart?: () => void;
  onMove?: (value: number) => void;
  /** Ends every drag, and every keyboard step. */
  onCommit?: (value: number) => void;
}

/** The memory of one drag, kept outside React so that moving causes no render. */
export class ValueDrag {
  active = false;
  start = 0;
  value = 0;

  begin(value: number): void {
    this.active = true;
    this.start = this.value = value;
  }

  /** Returns whether the value changed. */
  moveTo(value: number): boolean {
    const changed = value !== this.value;
    this.value = value;
    return changed;
  }

  end(): number {
    this.active = false;
    return this.value;
  }
}
