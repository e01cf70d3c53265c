import type { ParamValue } from '@/src/devices/params';
import type { Project } from '@/src/project/schema';

import type { Command } from './commands';
import type { EngineLink, OutputState } from './engineHost';
import type { DeckIndex, EngineEvent, EngineStatus } from './status';

export type BitDepth = 16 | 24 | 32;

export interface StartOptions {
  /** Plays the timeline. Otherwise only launched clips play. */
  song: boolean;
  /** On a bar line. */
  fromTick?: number;
  countInTicks?: number;
}

export interface RenderOutput {
  /** Where the stereo WAV is committed. */
  path: string;
  /** Renders that track's stem, before master effects. */
  track?: number;
}

export interface RenderJob {
  id: string;
  /** Its song is rendered, on a second engine. */
  project: Project;
  startTick: number;
  endTick: number;
  bitDepth: BitDepth;
  /** The longest that tails may ring on, until they fall to -80 dBFS. With 0 the length is exactly the range. */
  tailSec: number;
  /** All come out equally long, and none is left behind after a failure or `cancelRender`. */
  outputs: RenderOutput[];
  /** Fails on missing audio instead of rendering silence in its place. */
  needsAllAudio?: boolean;
  onProgress?(share: number): void;
}

export interface RenderResult {
  frames: number;
  /** For each output, before any clipping. */
  peaks: number[];
  /** Missing audio that was rendered as silence. */
  problems: Error[];
}

export interface EngineListener {
  status?(status: EngineStatus): void;
  event?(event: EngineEvent): void;
  /** A performance call has been made, so the status is about to change. */
  performed?(): void;
  /** Missing audio, or a failure that users should hear of. */
  problem?(error: Error): void;
  output?(state: OutputState, cause?: string): void;
}

/** Tracks and scenes count from 0. Calls made in one turn of the event loop reach the audio thread together. */
export interface AudioEngine {
  /** Makes the engine play this document, changing only what differs from the last. */
  load(project: Project | null): void;
  /** Resolves when everything sent so far has arrived, audio files included. */
  settled(): Promise<void>;

  /** Layers of these catalog types stay silent, here and in renders. */
  setUnavailable(deviceTypes: string[]): void;

  start(options: StartOptions): void;
  stop(): void;
  /** Ends every tail. */
  silence(): void;
  seek(tick: number): void;
  backToSong(): void;
  /** A tap on a cell: queues the clip, stops it if it plays, cancels it if it is queued. Starts the transport. */
  launchClip(track: number, scene: number): void;
  /** Queues the row and its master effects. Null stops the deck's tracks, and empties deck B. Starts the transport. */
  launchScene(scene: number | null, deck?: DeckIndex): void;
  stopTrack(track: number): void;
  setMetronome(on: boolean): void;

  /** Velocity 0 ends the note. */
  playNote(track: number, pitch: number, velocity: number): void;
  setSustain(track: number, down: boolean): void;
  setBend(track: number, semitones: number): void;

  /** Overrides the document and automation until `releaseParam`. */
  setParam(target: string, value: ParamValue): void;
  releaseParam(target: string): void;

  /** Rejects with `Cancelled` after `cancelRender`. */
  render(job: RenderJob): Promise<RenderResult>;
  cancelRender(jobId: string): void;

  status(): EngineStatus;
  /** Reads the status and delivers waiting events now. The app also does so once a screen frame. */
  poll(): Promise<EngineStatus>;
  /** From the render of a sequenced event to the ear: the device's latency plus the effects'. */
  latencySec(): number;
  setBufferFrames(frames: number): Promise<void>;
  /** Starts the output device, which browsers allow only during a touch. Performance calls do it themselves. */
  resume(): void;
  /** Returns the way to unsubscribe. */
  listen(listener: EngineListener): () => void;

  /** For features with commands of their own, such as previews and tempo sync. Goes to the live engine, in order. */
  request(...commands: Command[]): Promise<Uint8Array>;
  /** Lends a scratch engine, away from the audio and the screen, for work on audio files. */
  withTools<T>(work: (tools: EngineLink) => Promise<T>): Promise<T>;
  close(): void;
}
