import { ticksOfSeconds } from '@/src/music/time';
import { bareProject, newClip } from '@/src/project/create';
import type { Layer, Project } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';

import { openRig } from './rig';

/** Pitch, start and length in seconds, and velocity. */
export type TimedNote = [pitch: number, startSec: number, lengthSec: number, velocity?: number];

/** A project whose first track plays the notes on the layer, from its first cell. */
export function projectPlaying(layer: Layer, notes: TimedNote[], cents?: number[]): Project {
  const project = bareProject('Synth');
  const track = project.tracks[0]!;
  const ticks = (seconds: number) => Math.round(ticksOfSeconds(seconds, project.tempo));
  const clipNotes = notes.map(([pitch, start, length, velocity = 100]) => ({
    pitch,
    startTick: ticks(start),
    lengthTick: ticks(length),
    velocity,
  }));
  track.layers = [layer];
  project.clips = [newClip(track, 0, { lengthBars: 64, notes: clipNotes })];
  if (cents) project.tunings = [{ id: (track.tuningId = 'tuning'), name: 'Tuning', cents }];
  return project;
}

/** The left side of what a layer makes of some notes. */
export async function playLayer(
  layer: Layer,
  notes: TimedNote[],
  seconds: number,
  { cents, files }: { cents?: number[]; files?: FileStore } = {},
): Promise<Float32Array> {
  const rig = await openRig(projectPlaying(layer, notes, cents), { files });
  rig.engine.launchClip(0, 0);
  const { left } = await rig.play(seconds, { mix: true });
  rig.close();
  if (rig.problems[0]) throw rig.problems[0];
  return left;
}
