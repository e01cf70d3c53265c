import { clamp } from '@/src/music/units';
import { LONG_PRESS_MS } from '@/src/theme/metrics';

import type { Viewport } from './viewport';

/** A place on the canvas. Along a direction in which a pane does not scroll, it is in plain points. */
export interface Spot {
  tick: number;
  row: number;
}

export interface Drag {
  move(spot: Spot): void;
  /** `kept` is false when a second finger or the system took over. */
  end(kept: boolean): void;
}

export interface CanvasTool {
  tap?(spot: Spot): void;
  /** A finger has begun to move from here. Without a drag the canvas scrolls. A mouse is `precise`. */
  grab?(spot: Spot, precise: boolean): Drag | undefined;
  /** A finger has rested here. Without a drag, lifting it is still a tap. */
  hold?(spot: Spot): Drag | undefined;
}

export type Scrolls = 'time' | 'rows' | 'both';

interface Point {
  x: number;
  y: number;
}

type Touch =
  | { kind: 'undecided'; start: Point; stoppedGlide: boolean }
  | { kind: 'scroll'; trail: (Point & { at: number })[] }
  | { kind: 'drag'; drag: Drag; hasMoved: boolean; start: Point };

const FINGER_SLOP = 8;
const MOUSE_SLOP = 3;
/** Fingers closer than this along an axis do not zoom it, so a level pinch leaves the rows alone. */
const PINCH_SPREAD = 56;
const EDGE = 20;
const EDGE_SPEED = 10;
const TRAIL_MS = 80;
const GLIDE_DECAY_PER_MS = 0.997;
const SLOWEST_GLIDE = 0.04;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** Decides whether fingers tap, drag, scroll or pinch. Once a touch scrolls, it can never edit. */
export class CanvasTouches {
  private tool: CanvasTool = {};
  private precise = false;
  private readonly fingers = new Map<number, Point>();
  private touch: Touch | undefined;
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private frame: number | undefined;

  constructor(
    private readonly viewport: Viewport,
    private readonly scrolls: Scrolls,
    private readonly onHold: () => void,
  ) {}

  setTool(tool: CanvasTool): void {
    this.tool = tool;
  }

  setPrecise(precise: boolean): void {
    this.precise = precise;
  }

  down(finger: number, x: number, y: number): void {
    const stoppedGlide = this.frame !== undefined;
    this.finish(false);
    this.viewport.touch();
    this.fingers.set(finger, { x, y });
    if (this.fingers.size > 1) {
      this.touch = { kind: 'scroll', trail: [] };
      return;
    }
    this.touch = { kind: 'undecided', start: { x, y }, stoppedGlide };
    this.holdTimer = setTimeout(() => {
      const drag = this.tool.hold?.(this.spotAt({ x, y }));
      if (!drag) return;
      this.onHold();
      this.startDrag(drag, { x, y });
    }, LONG_PRESS_MS);
  }

  move(finger: number, x: number, y: number): void {
    const [from, to] = [this.fingers.get(finger), { x, y }];
    if (!from) return;
    if (this.touch?.kind === 'undecided') {
      if (distance(this.touch.start, to) < (this.precise ? MOUSE_SLOP : FINGER_SLOP)) return;
      clearTimeout(this.holdTimer);
      const drag = this.tool.grab?.(this.spotAt(from), this.precise);
      if (drag) this.startDrag(drag, from);
      else this.touch = { kind: 'scroll', trail: [] };
    }
    const other = [...this.fingers].find(([id]) => id !== finger)?.[1];
    this.fingers.set(finger, to);
    if (this.touch?.kind === 'drag') {
      this.touch.hasMoved ||= distance(this.touch.start, to) >= FINGER_SLOP;
      this.viewport.touch();
      this.touch.drag.move(this.spotAt(to));
    } else if (other) {
      this.pinch(other, from, to);
    } else if (this.touch?.kind === 'scroll') {
      const at = Date.now();
      this.touch.trail = [...this.touch.trail.filter((each) => at - each.at < TRAIL_MS), { ...to, at }];
      this.scroll(from.x - x, from.y - y);
    }
  }

  up(finger: number, cancelled: boolean): void {
    const { touch } = this;
    if (!this.fingers.delete(finger) || this.fingers.size > 0) return;
    this.finish(!cancelled);
    if (cancelled) return;
    if (touch?.kind === 'undecided' && !touch.stoppedGlide) this.tool.tap?.(this.spotAt(touch.start));
    if (touch?.kind === 'scroll' && !this.precise) this.glide(touch.trail);
  }

  /** Ends whatever is under way. */
  finish(kept: boolean): void {
    const { touch } = this;
    clearTimeout(this.holdTimer);
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    this.frame = this.touch = undefined;
    if (touch?.kind === 'drag') touch.drag.end(kept);
  }

  private spotAt({ x, y }: Point): Spot {
    const { time, rows } = this.viewport;
    return { tick: this.scrolls === 'rows' ? x : time.at(x), row: this.scrolls === 'time' ? y : rows.at(y) };
  }

  private scroll(x: number, y: number): void {
    this.viewport.scrollBy(this.scrolls === 'rows' ? 0 : x, this.scrolls === 'time' ? 0 : y);
  }

  private pinch(still: Point, from: Point, to: Point): void {
    const { viewport, scrolls } = this;
    const axes = [
      ...(scrolls === 'rows' ? [] : [{ axis: viewport.time, along: 'x' } as const]),
      ...(scrolls === 'time' ? [] : [{ axis: viewport.rows, along: 'y' } as const]),
    ];
    viewport.touch();
    viewport.change(() => {
      for (const { axis, along } of axes) {
        const spread = (point: Point) => Math.max(PINCH_SPREAD, Math.abs(point[along] - still[along]));
        const middle = (point: Point) => (point[along] + still[along]) / 2;
        axis.place(axis.at(middle(from)), middle(to), (axis.scale * spread(to)) / spread(from));
      }
    });
  }

  private startDrag(drag: Drag, start: Point): void {
    const touch = { kind: 'drag' as const, drag, hasMoved: false, start };
    this.touch = touch;
    // A drag that is carried to an edge scrolls the canvas along. One that merely began there does not.
    const push = (at: number, from: number, size: number) =>
      EDGE_SPEED * (at < from ? clamp(at / EDGE - 1, -2, 0) : at > from ? clamp((at - size) / EDGE + 1, 0, 2) : 0);
    this.eachFrame(() => {
      const [point] = this.fingers.values();
      if (!point || !touch.hasMoved) return true;
      const x = push(point.x, start.x, this.viewport.time.size);
      const y = push(point.y, start.y, this.viewport.rows.size);
      if (x === 0 && y === 0) return true;
      this.scroll(x, y);
      drag.move(this.spotAt(point));
      return true;
    });
  }

  private glide(trail: (Point & { at: number })[]): void {
    let now = Date.now();
    const [first, last] = [trail[0], trail.at(-1)];
    if (!first || !last || last.at === first.at || now - last.at > TRAIL_MS) return;
    let [speedX, speedY] = [(first.x - last.x) / (last.at - first.at), (first.y - last.y) / (last.at - first.at)];
    this.eachFrame(() => {
      const elapsed = Date.now() - now;
      const before = this.viewport.pose.getState();
      now += elapsed;
      this.scroll(speedX * elapsed, speedY * elapsed);
      speedX *= GLIDE_DECAY_PER_MS ** elapsed;
      speedY *= GLIDE_DECAY_PER_MS ** elapsed;
      const isStuck = elapsed > 0 && distance(before, this.viewport.pose.getState()) === 0;
      return !isStuck && Math.hypot(speedX, speedY) > SLOWEST_GLIDE;
    });
  }

  private eachFrame(goesOn: () => boolean): void {
    this.frame = requestAnimationFrame(() => {
      this.frame = undefined;
      if (goesOn()) this.eachFrame(goesOn);
    });
  }
}
