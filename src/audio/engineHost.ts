/** One running engine, wherever it lives. */
export interface EngineLink {
  /** Sends encoded commands and gives the reply. Calls run in the order in which they were made. */
  call(commands: Uint8Array): Promise<Uint8Array>;
  close(): void;
}

export type OutputState = 'running' | 'suspended' | 'interrupted' | 'failed';

/** An engine whose sound goes to the speakers. */
export interface LiveLink extends EngineLink {
  /** Starts the device. Browsers allow that only during a touch, so it is called with each performance gesture. */
  resume(): void;
  setBufferFrames(frames: number): Promise<void>;
  /** How long after it is rendered a frame is heard. */
  outputLatencySec(): number;
  /** Reports calls, unplugged headphones and device failures. Returns the way to unsubscribe. */
  onOutputState(listener: (state: OutputState, cause?: string) => void): () => void;
}

export interface EngineHost {
  openLive(options: { bufferFrames: number }): Promise<LiveLink>;
  /** An engine with no device, away from the screen's thread: for exports, previews and work on audio files. */
  openOffline(options?: { threads?: number }): Promise<EngineLink>;
}
