import { LIMITS } from '@/src/music/limits';

const PLAYERS = LIMITS.decks * LIMITS.tracks;

/** The engine's snapshot: field → how many doubles it takes. Per-player lists run through deck A, then deck B. */
export const STATUS_FIELDS = {
  frame: 1,
  heardAtMicros: 1,
  playing: 1,
  song: 1,
  tempo: 1,
  clockTick: 1,
  positionTick: 1,
  latencyFrames: 1,
  pattern: LIMITS.decks,
  /** -2 when nothing is queued. */
  queuedPattern: LIMITS.decks,
  playingClip: PLAYERS,
  /** 0 when nothing is queued, -1 for a stop, and -2 for the way back to the song. */
  queuedClip: PLAYERS,
  clipStartTick: PLAYERS,
  takenOver: PLAYERS,
  /** Left and right, for each track. */
  trackPeaks: 2 * LIMITS.tracks,
  busPeaks: 2 * LIMITS.buses,
  masterPeaks: 2,
} as const;

export const EVENT_FIELDS = [
  'type',
  'deck',
  'track',
  'subject',
  'value',
  'positionTick',
  'clockTick',
  'frame',
] as const;

export const EVENT_TYPES = [
  'started',
  'stopped',
  'jumped',
  'clipStarted',
  'clipStopped',
  'songClipStarted',
  'songClipStopped',
  'patternStarted',
  'note',
  'liveNote',
  'paramMoved',
] as const;
