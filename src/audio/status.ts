export type DeckIndex = 0 | 1;

export interface PlayerStatus {
  playingClipId: string | null;
  /** What happens at the next launch boundary. */
  queued: 'nothing' | 'clip' | 'stop' | 'song';
  queuedClipId: string | null;
  /** The clock tick at which the playing clip was at its beginning. */
  clipStartTick: number;
  /** Launched or stopped from the grid while the song plays. */
  takenOver: boolean;
}

export interface DeckStatus {
  /** The scene whose master effects run; null while deck B is empty. */
  scene: number | null;
  /** Null empties the deck; undefined when nothing is queued. */
  queuedScene: number | null | undefined;
  tracks: PlayerStatus[];
}

/** Changes only at launches, so it suits React. Unchanged parts keep their identity. */
export interface LaunchStatus {
  playing: boolean;
  song: boolean;
  decks: [DeckStatus, DeckStatus];
}

/** A new one arrives about once a screen frame. */
export interface EngineStatus {
  launch: LaunchStatus;
  /** How many frames the engine has rendered, and when the next will be heard on the host's clock (0 if unknown). */
  frame: number;
  heardAtMicros: number;
  /** The tempo being played, which tempo sync may set. */
  tempo: number;
  /** Since the transport started. It never loops, and is negative during a count-in. */
  clockTick: number;
  positionTick: number;
  /** What latent effects add. */
  latencyFrames: number;
  /** Linear, left then right for each, falling back smoothly. */
  trackPeaks: ArrayLike<number>;
  busPeaks: ArrayLike<number>;
  masterPeaks: ArrayLike<number>;
}

export type ClipState = 'empty' | 'stopped' | 'queued' | 'playing' | 'stopping';

export function clipStateOf(player: PlayerStatus | undefined, clipId: string | undefined): ClipState {
  if (!clipId) return 'empty';
  if (player?.queuedClipId === clipId) return 'queued';
  if (player?.playingClipId !== clipId) return 'stopped';
  return player.queued === 'nothing' ? 'playing' : 'stopping';
}

export interface EventTime {
  positionTick: number;
  clockTick: number;
  frame: number;
}

/** What the engine did, stamped on the audio clock. A note's velocity is 0 at its end. */
export type EngineEvent = EventTime &
  (
    | { type: 'started'; song: boolean }
    | { type: 'stopped' }
    | { type: 'jumped' }
    | { type: 'clipStarted'; deck: DeckIndex; track: number; clipId: string; offsetTick: number; fromSong: boolean }
    | { type: 'clipStopped'; deck: DeckIndex; track: number; fromSong: boolean }
    | { type: 'patternStarted'; deck: DeckIndex; scene: number | null }
    | { type: 'note' | 'liveNote'; deck: DeckIndex; track: number; pitch: number; velocity: number }
    | { type: 'paramMoved'; target: string; position: number; released: boolean }
  );
