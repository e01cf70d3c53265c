import { clamp } from '@/src/music/units';

/** A stretch of an axis, in points from its origin, and the scale that those points are in. */
export interface Stretch {
  from: number;
  to: number;
  /** Points for each tick, or for each row. */
  scale: number;
}

export interface AxisLimits {
  /** In ticks, or in rows. */
  length: number;
  minScale: number;
  maxScale: number;
}

/** So much is drawn beyond the visible part, and scrolling redraws only after moving this far. */
const MARGIN = 160;

/** One direction of a canvas that scrolls and zooms. */
export class Axis {
  offset = 0;
  /** What is visible, in points. */
  size = 0;
  scale = 1;
  limits: AxisLimits = { length: 1, minScale: 1, maxScale: 1 };

  /** The tick or row under a point of the screen. */
  at(point: number): number {
    return (this.offset + point) / this.scale;
  }

  shows(unit: number): boolean {
    return unit >= this.at(0) && unit <= this.at(this.size);
  }

  scrollTo(offset: number): void {
    this.offset = clamp(offset, 0, Math.max(0, this.limits.length * this.scale - this.size));
  }

  /** Puts that tick or row under that point of the screen. */
  place(unit: number, point: number, scale = this.scale): void {
    this.scale = clamp(scale, Math.min(this.limits.minScale, this.limits.maxScale), this.limits.maxScale);
    this.scrollTo(unit * this.scale - point);
  }

  zoom(factor: number, point: number): void {
    this.place(this.at(point), point, this.scale * factor);
  }

  visible(): Stretch {
    return { from: this.offset, to: this.offset + this.size, scale: this.scale };
  }

  drawn(): Stretch {
    const from = (Math.floor(this.offset / MARGIN) - 1) * MARGIN;
    const end = Math.max(this.size, Math.ceil(this.limits.length * this.scale));
    return { from: Math.max(0, from), to: Math.min(end, from + this.size + 3 * MARGIN), scale: this.scale };
  }
}

/** The indices of the cells, each that many ticks or rows long, that lie at least partly in the stretch. */
export function cellsIn({ from, to, scale }: Stretch, cellUnits: number, cellCount = Infinity): number[] {
  const first = Math.floor(from / scale / cellUnits);
  const end = Math.min(cellCount, Math.ceil(to / scale / cellUnits));
  return Array.from({ length: Math.max(0, end - first) }, (_, index) => first + index);
}
