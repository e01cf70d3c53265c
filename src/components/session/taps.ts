import { LONG_PRESS_MS } from '@/src/theme/metrics';

export interface TapListener {
  onTap: (index: number) => void;
  onHold?: (index: number) => void;
}

const TAP_SLOP = 10;
const SCROLL_RUN = { events: 3, withinMs: 120 };

/** Knows whether the grid is gliding, so that the touch that catches it launches nothing. */
export class ScrollWatch {
  private times: number[] = [];

  readonly note = (): void => {
    this.times = [...this.times.slice(1 - SCROLL_RUN.events), Date.now()];
  };

  get moving(): boolean {
    return this.times.length === SCROLL_RUN.events && Date.now() - this.times[0]! < SCROLL_RUN.withinMs;
  }
}

interface Touch {
  index: number;
  x: number;
  y: number;
  holdTimer?: ReturnType<typeof setTimeout>;
}

/** Turns fingers into taps and long presses, each finger by itself. A finger that travels does neither. */
export class Taps {
  private readonly touches = new Map<number, Touch>();
  private listener: TapListener | undefined;

  constructor(
    private readonly scroll: ScrollWatch,
    private readonly onPressed: (indexes: number[]) => void,
  ) {}

  listen(listener: TapListener): void {
    this.listener = listener;
  }

  down(finger: number, index: number, x: number, y: number): void {
    if (this.scroll.moving) return;
    // Several fingers are a performer waiting for the bar, who wants no menu.
    const alone = this.touches.size === 0;
    for (const touch of this.touches.values()) clearTimeout(touch.holdTimer);
    const holdTimer = alone && this.listener?.onHold ? setTimeout(() => this.hold(finger), LONG_PRESS_MS) : undefined;
    this.touches.set(finger, { index, x, y, holdTimer });
    this.showPressed();
  }

  move(finger: number, x: number, y: number): void {
    const touch = this.touches.get(finger);
    if (touch && (this.scroll.moving || Math.hypot(x - touch.x, y - touch.y) > TAP_SLOP)) this.forget(finger);
  }

  up(finger: number, cancelled: boolean): void {
    const touch = this.forget(finger);
    if (touch && !cancelled && !this.scroll.moving) this.listener?.onTap(touch.index);
  }

  cancelAll(): void {
    for (const finger of [...this.touches.keys()]) this.forget(finger);
  }

  private hold(finger: number): void {
    const touch = this.forget(finger);
    if (touch) this.listener?.onHold?.(touch.index);
  }

  private forget(finger: number): Touch | undefined {
    const touch = this.touches.get(finger);
    if (!touch) return undefined;
    clearTimeout(touch.holdTimer);
    this.touches.delete(finger);
    this.showPressed();
    return touch;
  }

  private showPressed(): void {
    this.onPressed([...this.touches.values()].map((touch) => touch.index));
  }
}
