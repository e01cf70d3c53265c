import type { Spec } from '@/modules/engine/specs/NativeGrooveboxEngine';

import type { LiveLink } from '../../engineHost';
import { OutputListeners } from '../outputListeners';

export interface SessionEvents {
  interrupted(): void;
  interruptionEnded(): void;
  foregroundChanged(isForeground: boolean): void;
}

/** The system's side of playing sound. */
export interface AudioSession {
  /** Rejects when the system refuses, as during a call. */
  activate(): Promise<void>;
  /** Asks other apps to be quiet, where the platform expects that. */
  requestFocus(): void;
  /** Whether headphones or another output have gone since the session was last activated. */
  hasLostAnOutput(): Promise<boolean>;
  /** Returns the way to unsubscribe. */
  listen(events: SessionEvents): () => void;
}

type Device = Pick<Spec, 'startOutput' | 'stopOutput' | 'outputLatencySec' | 'silenceSec'>;

/** In the background, a device that has been silent this long is stopped, to spare the battery. */
export const BACKGROUND_IDLE_SEC = 300;

/** Keeps the device running through calls, route changes and time in the background. */
export class PhoneOutput implements Omit<LiveLink, 'call'> {
  private readonly listeners = new OutputListeners();
  private readonly stopListening: () => void;
  private isWanted = false;
  private hasFocus = false;
  private isClosed = false;
  /** Counts starts and stops, so that one which has been overtaken gives way. */
  private change = 0;
  private idleCheck: ReturnType<typeof setInterval> | undefined;

  readonly onOutputState = this.listeners.add;

  constructor(
    private readonly device: Device,
    private readonly session: AudioSession,
    private bufferFrames: number,
  ) {
    this.stopListening = session.listen({
      interrupted: () => {
        this.hasFocus = false;
        this.stop();
        this.listeners.emit('interrupted', 'A call or another app took over the sound');
      },
      interruptionEnded: () => this.startIfStopped(),
      foregroundChanged: (isForeground) => {
        clearInterval(this.idleCheck);
        if (isForeground) this.startIfStopped();
        else this.idleCheck = setInterval(() => this.stopIfIdle(), BACKGROUND_IDLE_SEC * 1000);
      },
    });
    // Tempo sync and MIDI need the audio clock before the first touch.
    this.startIfStopped();
  }

  readonly resume = (): void => {
    if (this.isClosed) return;
    if (!this.hasFocus) this.session.requestFocus();
    this.hasFocus = true;
    this.startIfStopped();
  };

  readonly setBufferFrames = async (frames: number): Promise<void> => {
    if (frames === this.bufferFrames) return;
    this.bufferFrames = frames;
    if (this.isWanted) await this.start();
  };

  readonly outputLatencySec = (): number => this.device.outputLatencySec();

  close(): void {
    this.isClosed = true;
    clearInterval(this.idleCheck);
    this.stopListening();
    this.stop();
  }

  private startIfStopped(): void {
    if (!this.isWanted) void this.start();
  }

  private async start(): Promise<void> {
    const change = ++this.change;
    this.isWanted = true;
    try {
      await this.session.activate();
      if (change !== this.change) return;
      this.device.startOutput(this.bufferFrames, () => void this.followRoute(change));
      this.listeners.emit('running');
    } catch (error) {
      if (change !== this.change) return;
      this.isWanted = false;
      this.listeners.emit('failed', (error as Error).message);
    }
  }

  private stop(): void {
    this.change++;
    this.isWanted = false;
    this.device.stopOutput();
  }

  /** Music must not burst from the speaker when headphones come out, so listeners hear of that before the restart. */
  private async followRoute(change: number): Promise<void> {
    const wasUnplugged = await this.session.hasLostAnOutput().catch(() => true);
    if (change !== this.change) return;
    if (wasUnplugged) this.listeners.emit('interrupted', 'The audio output was disconnected');
    await this.start();
  }

  private stopIfIdle(): void {
    if (!this.isWanted || this.device.silenceSec() < BACKGROUND_IDLE_SEC) return;
    this.stop();
    this.listeners.emit('suspended');
  }
}
