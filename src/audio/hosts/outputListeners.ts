import type { OutputState } from '../engineHost';

type Listener = (state: OutputState, cause?: string) => void;

export class OutputListeners {
  private readonly listeners = new Set<Listener>();

  readonly add = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(state: OutputState, cause?: string): void {
    for (const listener of this.listeners) listener(state, cause);
  }
}
