import { ticksOfBars } from '@/src/music/time';
import { laneOf } from '@/src/project/edits/automation';
import { clipsOfScene } from '@/src/project/edits/song';
import { lengthOf, rangeOfBars, spansWithin, wrapTick, type Span, type TickRange } from '@/src/project/edits/spans';
import { clipById } from '@/src/project/lookup';
import type { Clip, Project, Track } from '@/src/project/schema';
import { targetOf } from '@/src/project/targets';

/** Whether a note of the looping clip starts in the span, or is still held as it begins. */
function soundsIn(clip: Clip, span: Span, timeSig: string): boolean {
  const loopTicks = ticksOfBars(clip.lengthBars, timeSig);
  const spanTicks = lengthOf(rangeOfBars(span, timeSig));
  return clip.notes.some(({ startTick, lengthTick }) => {
    if (startTick >= loopTicks) return false;
    const untilNext = wrapTick(startTick - span.offsetTick, loopTicks);
    const sinceLast = loopTicks - untilNext;
    return untilNext < spanTicks || (sinceLast <= span.offsetTick && sinceLast < lengthTick);
  });
}

function idsOfTracksWithNotes(project: Project, range: TickRange): Set<string> {
  const { arrangement, deckBLane, timeSig } = project;
  const onDeckA = spansWithin(arrangement, range, timeSig).filter((placement) => {
    const clip = clipById(project, placement.clipId);
    return clip && soundsIn(clip, placement, timeSig);
  });
  const onDeckB = spansWithin(deckBLane, range, timeSig).flatMap((span) =>
    clipsOfScene(project, span.scene).filter((clip) => soundsIn(clip, span, timeSig)),
  );
  return new Set([...onDeckA, ...onDeckB].map(({ trackId }) => trackId));
}

/** The tracks that get a stem: those that have notes in the range and can be heard. */
export function stemTracks(project: Project, range: TickRange): Track[] {
  // An automated switch may be in either position.
  const canBe = (track: Track, key: 'mute' | 'solo', on: boolean) =>
    track[key] === on || laneOf(project, targetOf(track.id, key)) !== undefined;
  const isSoloAlways = project.tracks.some((track) => !canBe(track, 'solo', false));
  const isAudible = (track: Track) =>
    track.layers.length > 0 && canBe(track, 'mute', false) && (!isSoloAlways || canBe(track, 'solo', true));
  const withNotes = idsOfTracksWithNotes(project, range);
  return project.tracks.filter((track) => withNotes.has(track.id) && isAudible(track));
}
