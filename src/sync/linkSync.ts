import { LinkSession } from './linkSession';
import type { SyncEngine } from './syncEngine';
import type { BeatPhase, TempoSync, TempoSyncListener } from './tempoSync';

/** This sets only how soon a peer's change is noticed. Accuracy comes from the engine's timestamps. */
const EXCHANGE_EVERY_MS = 10;

export class LinkSync implements TempoSync {
  private session: LinkSession | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private bpm = 0;
  private offsetMicros = 0;

  /** Switching on and off takes turns, however quickly the toggle is tapped. */
  private switching: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly engine: SyncEngine,
    private readonly listener: TempoSyncListener,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  enable(bpm: number): Promise<boolean> {
    this.bpm = bpm;
    return this.inTurn(async () => {
      if (this.session) return true;
      const nowMicros = await this.engine.open();
      if (nowMicros === undefined) return false;
      this.session = new LinkSession(this.engine, this.listener, this.bpm, nowMicros, this.offsetMicros);
      void this.exchange(this.session);
      return true;
    });
  }

  disable(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.session) return;
      this.endSession();
      await this.engine.close();
    });
  }

  setTempo(bpm: number): void {
    this.bpm = bpm;
    this.session?.setTempo(bpm);
  }

  setOffsetMs(offsetMs: number): void {
    this.offsetMicros = offsetMs * 1000;
    this.session?.setOffset(this.offsetMicros);
  }

  keepStopLocal(): void {
    this.session?.expectTransport(undefined);
  }

  beatPhase(): BeatPhase | undefined {
    return this.session?.beatPhase();
  }

  private async exchange(session: LinkSession): Promise<void> {
    try {
      const report = await this.engine.exchange();
      if (session !== this.session) return;
      this.timer = setTimeout(() => this.exchange(session), EXCHANGE_EVERY_MS);
      session.advance(report);
    } catch (error) {
      if (session === this.session) this.onFailure(error);
    }
  }

  private endSession(): void {
    clearTimeout(this.timer);
    this.session?.leave();
    this.session = undefined;
  }

  private inTurn<T>(step: () => Promise<T>): Promise<T> {
    const result = this.switching.then(step);
    this.switching = result.catch(() => {});
    return result;
  }
}
