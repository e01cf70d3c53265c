import { strFromU8, strToU8 } from 'fflate';
import { writeMidi, type MidiEvent } from 'midi-file';

import { beatsPerBar, TICKS_PER_QUARTER, ticksPerBeat } from '@/src/music/time';

import { endOf, type Score, type ScorePart } from '../score';
import { CHUNK_HEAD_BYTES, DRUM_CHANNEL, joined, MICROSECONDS_PER_MINUTE, trackChunk } from './chunks';

const HEADER_BYTES = 14;
const EVENTS_PER_BATCH = 256;
const MELODIC_CHANNELS = Array.from({ length: 16 }, (_, channel) => channel).filter((each) => each !== DRUM_CHANNEL);

type Untimed<Event> = Event extends MidiEvent ? Omit<Event, 'deltaTime'> : never;
type EventAt = [tick: number, event: Untimed<MidiEvent>];

function written(tracks: MidiEvent[][]): Uint8Array {
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER } as const;
  return Uint8Array.from(writeMidi({ header, tracks }));
}

/** In batches, since the writer copies all that it has written for most events. */
function encodeTrack(name: string, content: EventAt[], endTick: number): Uint8Array {
  const sorted = [...content].sort(([a], [b]) => a - b);
  const all: EventAt[] = [
    [0, { type: 'trackName', text: strFromU8(strToU8(name), true) }],
    ...sorted,
    [Math.max(endTick, sorted.at(-1)?.[0] ?? 0), { type: 'endOfTrack' }],
  ];
  const events = all.map(([tick, event], index) => ({ ...event, deltaTime: tick - (all[index - 1]?.[0] ?? 0) }));
  const batches: Uint8Array[] = [];
  for (let first = 0; first < events.length; first += EVENTS_PER_BATCH) {
    batches.push(written([events.slice(first, first + EVENTS_PER_BATCH)]).subarray(HEADER_BYTES + CHUNK_HEAD_BYTES));
  }
  return trackChunk(batches);
}

/** Releases are listed first, so that on one tick they precede the strikes and never end a note that has just begun. */
function noteEvents(part: ScorePart, channel: number): EventAt[] {
  const notes = [...part.notes].sort((a, b) => a.lengthTick - b.lengthTick);
  return [
    ...notes.map((note): EventAt => [endOf(note), { type: 'noteOff', channel, noteNumber: note.pitch, velocity: 64 }]),
    ...notes.map(({ startTick, pitch, velocity }): EventAt => [
      startTick,
      { type: 'noteOn', channel, noteNumber: pitch, velocity },
    ]),
  ];
}

function conductorEvents({ tempo, timeSig }: Score): EventAt[] {
  const numerator = beatsPerBar(timeSig);
  const denominator = (4 * TICKS_PER_QUARTER) / ticksPerBeat(timeSig);
  return [
    [0, { type: 'setTempo', microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / tempo) }],
    [0, { type: 'timeSignature', numerator, denominator, metronome: 24, thirtyseconds: 8 }],
  ];
}

/** A format 1 file: a track for the tempo, then one for each part. */
export function encodeMidi(score: Score): Uint8Array {
  let melodicParts = 0;
  const tracks = [
    encodeTrack(score.name, conductorEvents(score), score.endTick),
    ...score.parts.map((part) => {
      const channel = part.isDrums ? DRUM_CHANNEL : MELODIC_CHANNELS[melodicParts++ % MELODIC_CHANNELS.length]!;
      return encodeTrack(part.name, noteEvents(part, channel), score.endTick);
    }),
  ];
  return joined([written(tracks.map(() => [])).subarray(0, HEADER_BYTES), ...tracks]);
}
