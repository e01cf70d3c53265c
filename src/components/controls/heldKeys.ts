export interface KeyListener {
  onDown: (key: number, velocity: number) => void;
  onUp?: (key: number) => void;
}

const ASSISTIVE_FINGER = -1;

/** Which finger holds which key or pad. Every key that goes down comes up exactly once. */
export class HeldKeys {
  private readonly keyByFinger = new Map<number, number>();
  private listener: KeyListener | undefined;

  constructor(private readonly onChange: (keys: number[]) => void) {}

  listen(listener: KeyListener): void {
    this.listener = listener;
  }

  press(finger: number, key: number, velocity: number): void {
    if (this.keyByFinger.get(finger) === key) return;
    this.lift(finger);
    // A second finger on a held key strikes it again, as in a drum roll.
    for (const [other, held] of this.keyByFinger) if (held === key) this.lift(other);
    this.keyByFinger.set(finger, key);
    this.listener?.onDown(key, velocity);
    this.onChange([...this.keyByFinger.values()]);
  }

  slide(finger: number, key: number, velocity: number): void {
    if (this.keyByFinger.has(finger)) this.press(finger, key, velocity);
  }

  lift(finger: number): void {
    const key = this.keyByFinger.get(finger);
    if (key === undefined) return;
    this.keyByFinger.delete(finger);
    this.listener?.onUp?.(key);
    this.onChange([...this.keyByFinger.values()]);
  }

  /** A short note, for the keyboard and screen readers. */
  strike(key: number): void {
    this.press(ASSISTIVE_FINGER, key, 100);
    setTimeout(() => this.lift(ASSISTIVE_FINGER), 200);
  }

  liftAll(): void {
    for (const finger of [...this.keyByFinger.keys()]) this.lift(finger);
  }
}
