import { LIMITS } from '@/src/music/limits';

/** How many of a session's beats pass in one of ours: 1, or 2 or 4 for sessions faster than the app can play. */
export function sessionBeatsPerBeat(sessionBpm: number): number {
  return sessionBpm <= LIMITS.maxTempo ? 1 : sessionBpm <= 2 * LIMITS.maxTempo ? 2 : 4;
}

/** To a hundredth, which undoes the rounding of a beat's length to whole microseconds. */
export function playableTempo(sessionBpm: number): number {
  return Math.round((sessionBpm / sessionBeatsPerBeat(sessionBpm)) * 100) / 100;
}
