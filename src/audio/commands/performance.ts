import type { CommandTable } from './fields';

/** What a performer does. None of it is saved. */
export const PERFORMANCE_COMMANDS = {
  /** Holds back all later commands until the engine has rendered this many frames. */
  waitUntil: { frame: 'f64' },
  /** Does nothing while playing. An `endTick` of 0 plays on for ever. */
  start: { song: 'bool', fromTick: 'i32', endTick: 'i32', countInTicks: 'i32' },
  stop: {},
  silence: {},
  /** Moves the song at the next bar line. If the grid was playing, the song takes over there. */
  seek: { tick: 'i32' },
  /** Hands tracks back to the song at the next launch boundary. */
  backToSong: {},
  /** Clip 0 stops the track. With `toggle`, a playing clip stops and a queued one is cancelled. */
  launchClip: { deck: 'i32', track: 'i32', clip: 'i32', toggle: 'bool' },
  /** Scene -1 empties the deck. */
  launchPattern: { deck: 'i32', scene: 'i32' },
  /** Velocity 0 ends the note. */
  liveNote: { track: 'i32', key: 'i32', velocity: 'i32' },
  sustain: { track: 'i32', down: 'bool' },
  bend: { track: 'i32', semitones: 'f32' },
  /** Overrides the document and automation until released. */
  touchParam: { node: 'i32', index: 'i32', value: 'f32' },
  releaseParam: { node: 'i32', index: 'i32' },
  setMetronome: { on: 'bool' },
  /** Replies with the status, then any events, as doubles. */
  poll: {},
} as const satisfies CommandTable;
