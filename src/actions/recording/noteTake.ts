import { quantizedTick } from '@/src/project/edits/notes';
import { wrapTick } from '@/src/project/edits/spans';
import type { Note } from '@/src/project/schema';

interface Played {
  pitch: number;
  velocity: number;
  /** On the clock, as are all ticks here. */
  startTick: number;
  endTick: number;
}

/** A note this much ahead of the clip's start was meant for its first beat. */
const EARLY_TICKS = 120;

/** Turns keys going down and up into notes of a looping clip. */
export class NoteTake {
  private played: Played[] = [];
  /** When the clip began to play, where its beginning lay then, and when it stopped. */
  private run: { startTick: number; originTick: number; endTick: number } | undefined;

  clipStarted(startTick: number, originTick: number): void {
    const goesOn = this.run !== undefined && this.run.endTick >= startTick;
    this.run = { startTick: goesOn ? this.run!.startTick : startTick, originTick, endTick: Infinity };
  }

  clipStopped(tick: number): void {
    if (this.run) this.run.endTick = Math.min(this.run.endTick, tick);
  }

  /** Velocity 0 lifts the key. */
  key(pitch: number, velocity: number, tick: number): void {
    for (const note of this.played) if (note.pitch === pitch && note.endTick === Infinity) note.endTick = tick;
    if (velocity > 0) this.played.push({ pitch, velocity, startTick: tick, endTick: Infinity });
  }

  liftAll(tick: number): void {
    for (const note of this.played) note.endTick = Math.min(note.endTick, tick);
  }

  /**
   * Hands over the notes that are over. One that is quantized later waits until the clock has passed its new
   * start, or the clip would play it a second time. A step of 1 leaves the timing as it was played.
   */
  collect(nowTick: number, clipTicks: number, stepTicks: number): Note[] {
    const isOver = (note: Played) =>
      note.endTick < Infinity && nowTick > note.startTick + Math.max(stepTicks, EARLY_TICKS);
    const over = this.played.filter(isOver);
    if (over.length > 0) this.played = this.played.filter((note) => !isOver(note));
    const { run } = this;
    return over.flatMap(({ pitch, velocity, startTick, endTick }) => {
      if (!run || startTick < run.startTick - EARLY_TICKS || startTick >= run.endTick) return [];
      const inClip = wrapTick(Math.max(startTick, run.startTick) - run.originTick, clipTicks);
      const lengthTick = Math.min(clipTicks, Math.max(1, endTick - startTick));
      return [{ pitch, velocity, lengthTick, startTick: quantizedTick(inClip, stepTicks, clipTicks) }];
    });
  }
}
