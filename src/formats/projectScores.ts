import { Refusal } from '@/src/music/refusal';
import { tickOfBar, ticksOfBars } from '@/src/music/time';
import { common, contains, lengthOf, rangeOfBars, spansWithin, wrapTick } from '@/src/project/edits/spans';
import type { TickRange } from '@/src/project/edits/spans';
import { clipAt, clipById, isDrumTrack, songEndBar, trackById } from '@/src/project/lookup';
import type { Clip, Note, Placement, Project, Track } from '@/src/project/schema';

import type { Score, ScorePart } from './score';

const MAX_SONG_NOTES = 1_000_000;

function scoreOf({ tempo, timeSig, swing }: Project, name: string, endTick: number, parts: ScorePart[]): Score {
  return { name, tempo, timeSig, swing, endTick, parts: parts.filter(({ notes }) => notes.length > 0) };
}

const partOf = (track: Track, notes: Note[]): ScorePart => ({ name: track.name, isDrums: isDrumTrack(track), notes });

function playedNotes(clip: Clip, timeSig: string): Note[] {
  return clip.notes.filter(({ startTick }) => startTick < ticksOfBars(clip.lengthBars, timeSig));
}

export function scoreOfClip(project: Project, clip: Clip): Score {
  const part = partOf(trackById(project, clip.trackId)!, playedNotes(clip, project.timeSig));
  return scoreOf(project, clip.name, ticksOfBars(clip.lengthBars, project.timeSig), [part]);
}

/** Deck B's stretches count as placements of their scene's clips. */
function placementsOn(project: Project, track: Track): Placement[] {
  const onDeckB = project.deckBLane.flatMap((span) => {
    const clip = clipAt(project, track.index, span.scene);
    return clip ? [{ ...span, trackId: track.id, clipId: clip.id }] : [];
  });
  return [...project.arrangement.filter(({ trackId }) => trackId === track.id), ...onDeckB];
}

function* notesOfPlacement(project: Project, placement: Placement): Generator<Note> {
  const clip = clipById(project, placement.clipId)!;
  const range = rangeOfBars(placement, project.timeSig);
  const loopTicks = ticksOfBars(clip.lengthBars, project.timeSig);
  const notes = playedNotes(clip, project.timeSig);
  for (
    let pass = range.startTick - wrapTick(placement.offsetTick, loopTicks);
    pass < range.endTick;
    pass += loopTicks
  ) {
    for (const note of notes) {
      const startTick = pass + note.startTick;
      if (!contains(range, startTick)) continue;
      const lengthTick = placement.endsNotes ? Math.min(note.lengthTick, range.endTick - startTick) : note.lengthTick;
      yield { ...note, startTick, lengthTick };
    }
  }
}

/** The notes that start in the range, with loops written out. Ticks count from the range's start. */
export function scoreOfSong(project: Project, wanted?: TickRange): Score {
  const whole = { startTick: 0, endTick: tickOfBar(songEndBar(project), project.timeSig) };
  const range = common(whole, wanted ?? whole);
  let count = 0;
  const parts = project.tracks.map((track) => {
    const notes: Note[] = [];
    for (const placement of spansWithin(placementsOn(project, track), range, project.timeSig)) {
      for (const note of notesOfPlacement(project, placement)) {
        if (++count > MAX_SONG_NOTES) throw new Refusal('A MIDI export holds at most 1,000,000 notes');
        notes.push({ ...note, startTick: note.startTick - range.startTick });
      }
    }
    return partOf(track, notes);
  });
  return scoreOf(project, project.name, lengthOf(range), parts);
}
