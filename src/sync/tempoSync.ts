export interface TempoSyncListener {
  peers(count: number): void;
  /** The session's tempo, when a peer has changed it. It may be above what the app can play: see `playableTempo`. */
  tempo(bpm: number): void;
  /** A peer started or stopped. Returns whether the transport has been told to do the same. */
  running(playing: boolean): boolean;
}

/** Where the music is at one instant of the engine's clock. */
export interface BeatPhase {
  atMicros: number;
  /** In quarter notes since the bar line: the transport's while it plays, otherwise the session's. */
  phase: number;
  playing: boolean;
}

/** Shares tempo, bar lines, starts and stops with other gear. It sees the transport start and stop by itself. */
export interface TempoSync {
  /** Resolves to false where the platform cannot sync. */
  enable(bpm: number): Promise<boolean>;
  disable(): Promise<void>;
  setTempo(bpm: number): void;
  /** For a delay after the output that the device does not report. Positive values make the app play earlier. */
  setOffsetMs(offsetMs: number): void;
  /** Call it just after a stop that the player did not ask for, so that the others play on. */
  keepStopLocal(): void;
  /** Nothing while disabled. */
  beatPhase(): BeatPhase | undefined;
}

/** Has no peers and keeps the local tempo, as the real one does without a network. */
export class SoloTempoSync implements TempoSync {
  enabled = false;
  tempo = 0;
  offsetMs = 0;
  localStops = 0;

  constructor(readonly listener: TempoSyncListener) {}

  async enable(bpm: number): Promise<boolean> {
    this.enabled = true;
    this.tempo = bpm;
    this.listener.peers(0);
    return true;
  }

  async disable(): Promise<void> {
    this.enabled = false;
  }

  setTempo(bpm: number): void {
    this.tempo = bpm;
  }

  setOffsetMs(offsetMs: number): void {
    this.offsetMs = offsetMs;
  }

  keepStopLocal(): void {
    this.localStops++;
  }

  beatPhase(): undefined {
    return undefined;
  }
}
