import { positionOf, valueOfEngine } from '@/src/devices/params';
import { LIMITS } from '@/src/music/limits';
import { targetOf } from '@/src/project/targets';

import { EVENT_FIELDS, EVENT_TYPES, STATUS_FIELDS } from './commands/replies';
import type { DocumentMirror } from './mirror/documentMirror';
import type { DeckIndex, DeckStatus, EngineEvent, EngineStatus, LaunchStatus, PlayerStatus } from './status';

type Field = keyof typeof STATUS_FIELDS;
type Read = (field: Field, index?: number) => number;

const FIELD_NAMES = Object.keys(STATUS_FIELDS) as Field[];
const sizeOf = (fields: Field[]) => fields.reduce((sum, field) => sum + STATUS_FIELDS[field], 0);
const STATUS_SIZE = sizeOf(FIELD_NAMES);
const OFFSETS = Object.fromEntries(FIELD_NAMES.map((field, at) => [field, sizeOf(FIELD_NAMES.slice(0, at))]));

const IDLE_PLAYER: PlayerStatus = {
  playingClipId: null,
  queued: 'nothing',
  queuedClipId: null,
  clipStartTick: 0,
  takenOver: false,
};

function idleDeck(scene: number | null): DeckStatus {
  return { scene, queuedScene: undefined, tracks: new Array<PlayerStatus>(LIMITS.tracks).fill(IDLE_PLAYER) };
}

export const IDLE_STATUS: EngineStatus = {
  launch: { playing: false, song: false, decks: [idleDeck(0), idleDeck(null)] },
  frame: 0,
  heardAtMicros: 0,
  tempo: 120,
  clockTick: 0,
  positionTick: 0,
  latencyFrames: 0,
  trackPeaks: new Float64Array(STATUS_FIELDS.trackPeaks),
  busPeaks: new Float64Array(STATUS_FIELDS.busPeaks),
  masterPeaks: new Float64Array(STATUS_FIELDS.masterPeaks),
};

/** Gives the old object when nothing in it differs, so that React can skip what has not changed. */
function reuse<T extends object>(old: T | undefined, next: T): T {
  return old && (Object.keys(next) as (keyof T)[]).every((key) => old[key] === next[key]) ? old : next;
}

function readPlayer(read: Read, at: number, mirror: DocumentMirror): PlayerStatus {
  const queued = read('queuedClip', at);
  return {
    playingClipId: mirror.clips.idOf(read('playingClip', at)),
    queued: queued > 0 ? 'clip' : queued === -1 ? 'stop' : queued === -2 ? 'song' : 'nothing',
    queuedClipId: mirror.clips.idOf(queued),
    clipStartTick: read('clipStartTick', at),
    takenOver: read('takenOver', at) === 1,
  };
}

const sceneOf = (number: number) => (number < 0 ? null : number);

function readLaunch(read: Read, old: LaunchStatus, mirror: DocumentMirror): LaunchStatus {
  const readDeck = (deck: DeckIndex): DeckStatus => {
    const before = old.decks[deck];
    const tracks = before.tracks.map((player, track) =>
      reuse(player, readPlayer(read, deck * LIMITS.tracks + track, mirror)),
    );
    const queued = read('queuedPattern', deck);
    return reuse(before, {
      scene: sceneOf(read('pattern', deck)),
      queuedScene: queued === -2 ? undefined : sceneOf(queued),
      tracks: reuse(before.tracks, tracks),
    });
  };
  const decks = reuse<LaunchStatus['decks']>(old.decks, [readDeck(0), readDeck(1)]);
  return reuse(old, { playing: read('playing') === 1, song: read('song') === 1, decks });
}

export function readStatus(reply: Float64Array, old: EngineStatus, mirror: DocumentMirror): EngineStatus {
  const listOf = (field: Field) => reply.slice(OFFSETS[field], (OFFSETS[field] ?? 0) + STATUS_FIELDS[field]);
  const read: Read = (field, index = 0) => reply[(OFFSETS[field] ?? 0) + index] ?? 0;
  return {
    launch: readLaunch(read, old.launch, mirror),
    frame: read('frame'),
    heardAtMicros: read('heardAtMicros'),
    tempo: read('tempo'),
    clockTick: read('clockTick'),
    positionTick: read('positionTick'),
    latencyFrames: read('latencyFrames'),
    trackPeaks: listOf('trackPeaks'),
    busPeaks: listOf('busPeaks'),
    masterPeaks: listOf('masterPeaks'),
  };
}

function readEvent(fields: Float64Array, mirror: DocumentMirror): EngineEvent | undefined {
  const read = (field: (typeof EVENT_FIELDS)[number]) => fields[EVENT_FIELDS.indexOf(field)] ?? 0;
  const time = { positionTick: read('positionTick'), clockTick: read('clockTick'), frame: read('frame') };
  const place = { deck: read('deck') as DeckIndex, track: read('track') };
  const [type, subject, value] = [EVENT_TYPES[read('type')], read('subject'), read('value')];
  switch (type) {
    case 'started':
      return { type, ...time, song: subject === 1 };
    case 'stopped':
    case 'jumped':
      return { type, ...time };
    case 'clipStarted':
    case 'songClipStarted': {
      const clipId = mirror.clips.idOf(subject) ?? '';
      return { type: 'clipStarted', ...time, ...place, clipId, offsetTick: value, fromSong: type !== 'clipStarted' };
    }
    case 'clipStopped':
    case 'songClipStopped':
      return { type: 'clipStopped', ...time, ...place, fromSong: type !== 'clipStopped' };
    case 'patternStarted':
      return { type, ...time, deck: place.deck, scene: sceneOf(subject) };
    case 'note':
    case 'liveNote':
      return { type, ...time, ...place, pitch: subject, velocity: value };
    case 'paramMoved': {
      const owner = mirror.nodes.byHandle(subject)?.owner;
      const [key, spec] = Object.entries(owner?.spec.params ?? {})[place.track] ?? [];
      if (!owner || !key || !spec) return undefined;
      const position = positionOf(spec, valueOfEngine(spec, value));
      return { type, ...time, target: targetOf(owner.id, key), position, released: place.deck === 1 };
    }
    default:
      return undefined;
  }
}

export function readEvents(reply: Float64Array, mirror: DocumentMirror): EngineEvent[] {
  const events: EngineEvent[] = [];
  for (let at = STATUS_SIZE; at < reply.length; at += EVENT_FIELDS.length) {
    const event = readEvent(reply.subarray(at), mirror);
    if (event) events.push(event);
  }
  return events;
}
