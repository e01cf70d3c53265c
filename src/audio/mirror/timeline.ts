import { tickOfBar } from '@/src/music/time';
import { clipAt } from '@/src/project/lookup';
import type { Placement, Project } from '@/src/project/schema';

import type { Command } from '../commands';
import type { ClipMirror } from './clips';

type Span = Pick<Placement, 'startBar' | 'lengthBars' | 'offsetTick'>;

/** Both ends are rounded from bars, so that spans which touch share a tick. */
function ticksOf({ startBar, lengthBars }: Span, timeSig: string): [start: number, end: number] {
  return [tickOfBar(startBar, timeSig), tickOfBar(startBar + lengthBars, timeSig)];
}

export function deckATimeline(project: Project, clips: ClipMirror): Command[] {
  const { timeSig } = project;
  const lanes = new Map(project.tracks.map((track) => [track.id, [] as number[]]));
  for (const placement of project.arrangement) {
    const { trackId, clipId, offsetTick, endsNotes } = placement;
    lanes.get(trackId)?.push(clips.handleOf(clipId), ...ticksOf(placement, timeSig), offsetTick, Number(!!endsNotes));
  }
  const changes = project.patternLane.flatMap(({ startBar, scene }) => [tickOfBar(startBar, timeSig), scene]);
  return [
    ...[...lanes.values()].map((placements, track): Command => ({ op: 'setPlacements', deck: 0, track, placements })),
    { op: 'setPatternLane', deck: 0, changes },
  ];
}

/** To the engine, deck B's lane of patterns is placements like any other. */
export function deckBTimeline(project: Project, clips: ClipMirror): Command[] {
  const { timeSig, deckBLane } = project;
  const changes = deckBLane.flatMap((span) => {
    const [start, end] = ticksOf(span, timeSig);
    return [start, span.scene, end, -1];
  });
  return [
    ...project.tracks.map(({ index: track }): Command => {
      const placements = deckBLane.flatMap((span) => {
        const clip = clipAt(project, track, span.scene);
        return clip ? [clips.handleOf(clip.id), ...ticksOf(span, timeSig), span.offsetTick, 1] : [];
      });
      return { op: 'setPlacements', deck: 1, track, placements };
    }),
    { op: 'setPatternLane', deck: 1, changes },
  ];
}
