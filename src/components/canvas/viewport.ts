import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { Axis, type AxisLimits, type Stretch } from './axis';

export interface Area {
  time: Stretch;
  rows: Stretch;
}

export interface Pose {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

export interface ViewportPlan {
  time: AxisLimits;
  rows: AxisLimits;
  /** Sets the first scroll position and zoom. */
  frame(viewport: Viewport): void;
}

const REST_MS = 150;
/** The playhead leaves the view alone for this long after a touch. */
const HANDS_OFF_MS = 1500;

/** Which part of a canvas is in view. Every move changes the pose, but only some need a redraw. */
export class Viewport {
  readonly time = new Axis();
  readonly rows = new Axis();
  /** `drawn` has a margin around the view. `rested` is the view itself, as of when it last stood still. */
  readonly areas = createStore<{ drawn: Area | null; rested: Area | null }>(() => ({ drawn: null, rested: null }));
  readonly pose = createStore<Pose>(() => ({ x: 0, y: 0, scaleX: 1, scaleY: 1 }));

  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private touchedAt = 0;
  private followedTick = 0;

  resize(width: number, height: number, plan: ViewportPlan): void {
    const isFirst = this.time.size === 0;
    // Turning the phone or opening a panel keeps the notes in view. A view at the top stays there.
    const middleRow = this.rows.offset > 0 ? this.rows.at(this.rows.size / 2) : 0;
    this.change(() => {
      Object.assign(this.time, { size: width, limits: plan.time });
      Object.assign(this.rows, { size: height, limits: plan.rows });
      if (isFirst) plan.frame(this);
      else this.rows.place(middleRow, height / 2);
      this.time.zoom(1, 0);
      this.rows.zoom(1, 0);
    });
  }

  /** Every move of the axes goes through here. */
  change(move: () => void): void {
    move();
    const { time, rows } = this;
    this.pose.setState({
      x: Math.round(time.offset),
      y: Math.round(rows.offset),
      scaleX: time.scale,
      scaleY: rows.scale,
    });
    this.publish('drawn', { time: time.drawn(), rows: rows.drawn() });
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.publish('rested', { time: time.visible(), rows: rows.visible() }), REST_MS);
  }

  scrollBy(x: number, y: number): void {
    this.touch();
    this.change(() => {
      this.time.scrollTo(this.time.offset + x);
      this.rows.scrollTo(this.rows.offset + y);
    });
  }

  zoomTime(factor: number, x = 0): void {
    this.change(() => this.time.zoom(factor, x));
  }

  touch(): void {
    this.touchedAt = Date.now();
  }

  /** Scrolls no further than it must to show the range, or its start if it is too long. */
  revealTime(startTick: number, endTick = startTick): void {
    const { time } = this;
    this.change(() => {
      if (!time.shows(endTick)) time.place(endTick, time.size * 0.9);
      if (!time.shows(startTick)) time.place(startTick, time.size * 0.1);
    });
  }

  revealRow(row: number): void {
    const { rows } = this;
    if (!rows.shows(row) || !rows.shows(row + 1)) this.change(() => rows.place(row + 0.5, rows.size / 2));
  }

  /** Turns the page as the playhead leaves the view. Once the user has scrolled away from it, nothing moves. */
  follow(tick: number): void {
    const leaves = this.time.shows(this.followedTick) && !this.time.shows(tick);
    this.followedTick = tick;
    if (leaves && Date.now() - this.touchedAt > HANDS_OFF_MS) this.change(() => this.time.place(tick, 8));
  }

  private publish(name: 'drawn' | 'rested', next: Area): void {
    const known = this.areas.getState()[name];
    const keep = (axis: keyof Area) => (known && shallow(known[axis], next[axis]) ? known[axis] : next[axis]);
    const area = { time: keep('time'), rows: keep('rows') };
    if (!shallow(known, area)) this.areas.setState({ [name]: area });
  }
}
