import { strFromU8, strToU8 } from 'fflate';
import { parseMidi, type MidiData, type MidiEvent } from 'midi-file';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { TICKS_PER_QUARTER, ticksPerBar, TIME_SIGNATURE_PATTERN } from '@/src/music/time';
import { isIntegerIn, type Note } from '@/src/project/schema';

import { endOf, latestTick, type DecodedScore, type ScorePart } from '../score';
import {
  chunkIdOf,
  cutShort,
  DRUM_CHANNEL,
  joined,
  looksLikeMidi,
  MICROSECONDS_PER_MINUTE,
  wholeChunksOf,
} from './chunks';

const DEFAULT_TEMPO = 120;
const DEFAULT_TIME_SIG = '4/4';

interface TimedEvent {
  tick: number;
  event: MidiEvent;
}

const damaged = (cause: string) => new Refusal('This MIDI file is damaged', cause);

/** The standard says to skip unknown chunks, at which the parser would stop. */
function parse(bytes: Uint8Array): MidiData {
  if (!looksLikeMidi(bytes)) throw new Refusal('This is not a MIDI file', 'It does not start with a MIDI header.');
  const [header, ...chunks] = wholeChunksOf(bytes);
  if (!header) throw cutShort();
  let data: MidiData;
  try {
    data = parseMidi(joined([header, ...chunks.filter((chunk) => chunkIdOf(chunk) === 'MTrk')]));
  } catch {
    throw damaged('One of its tracks holds an event that cannot be read.');
  }
  if (data.tracks.length < data.header.numTracks) throw cutShort();
  if (data.header.format === 2 && data.tracks.length > 1) {
    throw new Refusal('This MIDI file holds separate sequences (format 2)', 'Save it as format 0 or 1.');
  }
  return data;
}

function timed(events: MidiEvent[], fileTicksPerQuarter: number): TimedEvent[] {
  const track: TimedEvent[] = [];
  let fileTick = 0;
  for (const event of events) {
    if (event.deltaTime < 0) throw damaged('An event has an impossible time.');
    fileTick += event.deltaTime;
    track.push({ tick: Math.round((fileTick * TICKS_PER_QUARTER) / fileTicksPerQuarter), event });
    if (event.type === 'endOfTrack') break;
  }
  return track;
}

/** One for each channel with notes. A release ends the oldest held note of its pitch; the track's end ends the rest. */
function partsOf(track: TimedEvent[]): ScorePart[] {
  const notesByChannel = new Map<number, Note[]>();
  const programs = new Map<number, number>();
  const strikes = new Map<number, { notes: Note[]; released: number }>();
  const trackEnd = track.at(-1)?.tick ?? 0;
  let name = '';
  for (const { tick, event } of track) {
    // The parser gives text as one character for each byte.
    if (event.type === 'trackName') name ||= strFromU8(strToU8(event.text, true));
    if (event.type === 'programChange' && !notesByChannel.has(event.channel)) {
      programs.set(event.channel, event.programNumber);
    }
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    const { channel, noteNumber: pitch, velocity } = event;
    if (!isIntegerIn(pitch, 0, 127) || !isIntegerIn(velocity, 0, 127)) throw damaged('A note is out of range.');
    const key = channel * 128 + pitch;
    const struck = strikes.get(key) ?? { notes: [], released: 0 };
    strikes.set(key, struck);
    if (event.type === 'noteOn') {
      const note = { pitch, startTick: tick, lengthTick: Math.max(1, trackEnd - tick), velocity };
      struck.notes.push(note);
      if (!notesByChannel.has(channel)) notesByChannel.set(channel, []);
      notesByChannel.get(channel)!.push(note);
    } else if (struck.released < struck.notes.length) {
      const note = struck.notes[struck.released++]!;
      note.lengthTick = Math.max(1, tick - note.startTick);
    }
  }
  return [...notesByChannel]
    .sort(([a], [b]) => a - b)
    .map(([channel, notes]) => ({
      name: notesByChannel.size > 1 ? '' : name,
      isDrums: channel === DRUM_CHANNEL,
      program: programs.get(channel),
      notes,
    }));
}

function tempoOf(events: MidiEvent[], notices: string[]): number {
  const tempos = events.flatMap((event) =>
    event.type === 'setTempo' ? Math.round((100 * MICROSECONDS_PER_MINUTE) / event.microsecondsPerBeat) / 100 : [],
  );
  const [first = DEFAULT_TEMPO] = tempos;
  const tempo = Math.min(LIMITS.maxTempo, Math.max(LIMITS.minTempo, first));
  if (new Set(tempos).size > 1) notices.push('The tempo changes in this file; the first one is used.');
  if (tempo !== first) notices.push(`Its tempo of ${first} BPM is out of range, so it plays at ${tempo}.`);
  return tempo;
}

function timeSigOf(events: MidiEvent[], notices: string[]): string {
  const all = events.flatMap((event) =>
    event.type === 'timeSignature' ? `${event.numerator}/${event.denominator}` : [],
  );
  const [first = DEFAULT_TIME_SIG] = all;
  if (new Set(all).size > 1) notices.push('The time signature changes in this file; the first one is used.');
  if (TIME_SIGNATURE_PATTERN.test(first)) return first;
  notices.push(`Its time signature of ${first} is not supported, so bars are counted in ${DEFAULT_TIME_SIG}.`);
  return DEFAULT_TIME_SIG;
}

export function decodeMidi(bytes: Uint8Array, name: string): DecodedScore {
  const { header, tracks: fileTracks } = parse(bytes);
  const { ticksPerBeat } = header;
  if (!ticksPerBeat)
    throw new Refusal('This MIDI file is not timed in beats', 'Save it with bars and beats, not SMPTE.');
  const tracks = fileTracks.map((events) => timed(events, ticksPerBeat));
  const parts = tracks.flatMap(partsOf);
  if (parts.length === 0) throw new Refusal('This MIDI file has no notes');
  if (parts.length > LIMITS.tracks) {
    throw new Refusal(`A MIDI file can have at most ${LIMITS.tracks} parts`, `This one has ${parts.length}.`);
  }

  const metaEvents = tracks
    .flatMap((track) => track.filter(({ event }) => 'meta' in event))
    .sort((a, b) => a.tick - b.tick);
  const events = metaEvents.map(({ event }) => event);
  const notices: string[] = [];
  const tempo = tempoOf(events, notices);
  const timeSig = timeSigOf(events, notices);

  const bar = ticksPerBar(timeSig);
  const notesEnd = latestTick(parts, endOf);
  if (notesEnd > LIMITS.midiFileBars * bar) {
    throw new Refusal('A MIDI file can have at most 1,024 bars', `This one has ${Math.ceil(notesEnd / bar)}.`);
  }
  // Silence at the end is part of a loop, but not of a longer piece.
  const fileEnd = metaEvents.at(-1)?.tick ?? 0;
  const endTick = fileEnd <= LIMITS.clipBars * bar ? Math.max(fileEnd, notesEnd) : notesEnd;
  return { name, tempo, timeSig, swing: 0, endTick, parts, notices };
}
