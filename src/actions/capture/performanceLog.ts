import type { EngineEvent } from '@/src/audio/status';
import { storedPosition } from '@/src/project/edits/automation';
import { contains, rangeOfBars, type Span } from '@/src/project/edits/spans';
import { clipById } from '@/src/project/lookup';
import type { AutomationPoint, Clip, Project } from '@/src/project/schema';

/** Every tick here is on the clock, which never loops. What still goes on ends at Infinity. */
interface Run {
  startTick: number;
  endTick: number;
}

/** A stretch in which the song position ran on without a jump. */
export interface Pass extends Run {
  positionTick: number;
  song: boolean;
}

export interface ClipRun extends Run {
  clip: Clip;
  offsetTick: number;
  endsNotes: boolean;
}

export interface SceneRun extends Run {
  scene: number;
  offsetTick: number;
}

export interface TouchRun extends Run {
  moves: AutomationPoint[];
  /** The stored position once the finger had lifted. */
  rest?: number;
}

/** Ends the last run of a list, and gives it if it was still going on. */
function endLast<R extends Run>(runs: R[], tick: number): R | undefined {
  const last = runs.at(-1);
  if (last?.endTick !== Infinity) return undefined;
  last.endTick = tick;
  return last;
}

function follow<R extends Run>(runs: R[], tick: number, next?: Omit<R, keyof Run>): void {
  endLast(runs, tick);
  if (next) runs.push({ ...next, startTick: tick, endTick: Infinity } as R);
}

/** What was launched and moved between one start of the transport and its stop. */
export class PerformanceLog {
  readonly passes: Pass[] = [];
  /** For each track of deck A. */
  readonly tracks: ClipRun[][];
  readonly scenes: SceneRun[] = [];
  readonly deckB: SceneRun[] = [];
  /** By parameter target. */
  readonly touches = new Map<string, TouchRun[]>();
  /** False while nothing but the song has played. */
  hasLaunches = false;
  stopTick: number | undefined;

  constructor(
    readonly projectAtStart: Project,
    firstScene: number,
  ) {
    this.tracks = projectAtStart.tracks.map(() => []);
    follow(this.scenes, 0, { scene: firstScene, offsetTick: 0 });
  }

  add(event: EngineEvent, project: Project): void {
    const tick = Math.max(0, Math.round(event.clockTick));
    const { positionTick } = event;
    switch (event.type) {
      case 'started':
        return follow(this.passes, 0, { positionTick, song: event.song });
      case 'jumped':
        return follow(this.passes, tick, { positionTick, song: this.passes.at(-1)?.song ?? false });
      case 'stopped':
        this.stopTick = tick;
        return;
      case 'patternStarted': {
        const next = event.scene === null ? undefined : { scene: event.scene, offsetTick: 0 };
        return follow(event.deck === 0 ? this.scenes : this.deckB, tick, next);
      }
      case 'clipStarted':
      case 'clipStopped':
        return this.addClipChange(event, tick, project);
      case 'paramMoved':
        return this.addMove(event, tick, project);
    }
  }

  private addClipChange(event: Extract<EngineEvent, { fromSong: boolean }>, tick: number, project: Project): void {
    const { positionTick, fromSong } = event;
    const isHere = (span: Span) => fromSong && contains(rangeOfBars(span, project.timeSig), positionTick);
    this.hasLaunches ||= !fromSong;
    if (fromSong && !this.passes.at(-1)?.song) follow(this.passes, tick, { positionTick, song: true });

    if (event.deck === 1) {
      // The song may come into a stretch of deck B part of the way through.
      const span = event.type === 'clipStarted' && project.deckBLane.find(isHere);
      if (!span) return;
      const offsetTick = span.offsetTick + positionTick - rangeOfBars(span, project.timeSig).startTick;
      return follow(this.deckB, tick, { scene: span.scene, offsetTick });
    }

    const runs = this.tracks[event.track] ?? [];
    const ended = endLast(runs, tick);
    // Notes ring on only where the song simply moves on.
    if (ended && (!fromSong || this.passes.at(-1)?.startTick === tick)) ended.endsNotes = true;
    if (event.type === 'clipStopped') return;
    const clip = clipById(project, event.clipId);
    const placement = fromSong && project.arrangement.find((each) => each.clipId === event.clipId && isHere(each));
    const endsNotes = !placement || placement.endsNotes === true;
    if (clip) follow(runs, tick, { clip, offsetTick: event.offsetTick, endsNotes });
  }

  private addMove(event: Extract<EngineEvent, { type: 'paramMoved' }>, tick: number, project: Project): void {
    const { target, position, released } = event;
    const runs = this.touches.get(target) ?? [];
    this.touches.set(target, runs);
    if (runs.at(-1)?.endTick !== Infinity) follow(runs, tick, { moves: [] });
    const touch = runs.at(-1)!;
    touch.moves.push({ tick, value: position });
    if (released) Object.assign(touch, { endTick: tick, rest: storedPosition(project, target) });
  }
}
