/** A straight line from a session's clock ("ghost" time) to its beats, in the integers that travel on the wire. */
export interface Timeline {
  microsPerBeat: number;
  originMicrobeats: number;
  originMicros: number;
}

export const MICROBEATS = 1e6;
const MICROS_PER_MINUTE = 60e6;
const SHORTEST_BEAT_MICROS = Math.round(MICROS_PER_MINUTE / 999);
const LONGEST_BEAT_MICROS = MICROS_PER_MINUTE / 20;

export function clampBeatMicros(microsPerBeat: number): number {
  return Math.min(LONGEST_BEAT_MICROS, Math.max(SHORTEST_BEAT_MICROS, microsPerBeat));
}

export function beatMicrosOf(bpm: number): number {
  return clampBeatMicros(Math.round(MICROS_PER_MINUTE / bpm));
}

export function tempoOf(timeline: Timeline): number {
  return MICROS_PER_MINUTE / timeline.microsPerBeat;
}

export function beatAt(timeline: Timeline, ghostMicros: number): number {
  return timeline.originMicrobeats / MICROBEATS + (ghostMicros - timeline.originMicros) / timeline.microsPerBeat;
}

export function timelineThrough(beat: number, ghostMicros: number, microsPerBeat: number): Timeline {
  return { microsPerBeat, originMicrobeats: Math.round(beat * MICROBEATS), originMicros: Math.round(ghostMicros) };
}

/** Peers accept only a timeline with a later beat origin, so the origin always moves forward. */
export function withTempo(timeline: Timeline, bpm: number, ghostMicros: number): Timeline {
  const beat = Math.max(beatAt(timeline, ghostMicros), (timeline.originMicrobeats + 1) / MICROBEATS);
  const beatMicros = timeline.originMicros + (beat - timeline.originMicrobeats / MICROBEATS) * timeline.microsPerBeat;
  return timelineThrough(beat, beatMicros, beatMicrosOf(bpm));
}

export function phaseOf(beat: number, quantum: number): number {
  return ((beat % quantum) + quantum) % quantum;
}

/** The shortest way from one phase to another, in beats: within half a quantum either side of zero. */
export function phaseDistance(from: number, to: number, quantum: number): number {
  return phaseOf(to - from + quantum / 2, quantum) - quantum / 2;
}

/** Shifts the timeline so that it is at `phase` at the given time, again with a later origin. */
export function withPhase(timeline: Timeline, phase: number, quantum: number, ghostMicros: number): Timeline {
  const earliest = (timeline.originMicrobeats + 1) / MICROBEATS;
  return timelineThrough(earliest + phaseOf(phase - earliest, quantum), ghostMicros, timeline.microsPerBeat);
}
