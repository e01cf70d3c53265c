import type { BitDepth } from '@/src/audio/audioEngine';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { SAMPLE_RATE, secondsOfTicks } from '@/src/music/time';
import { songEndTick } from '@/src/project/edits/song';
import { lengthOf, type TickRange } from '@/src/project/edits/spans';
import type { Project } from '@/src/project/schema';
import { safeFileName } from '@/src/storage/fileNames';

import { stemTracks } from './stems';

export type ExportMode = 'master' | 'stems';

export interface ExportOptions {
  mode: ExportMode;
  bitDepth: BitDepth;
  /** The whole song when absent. */
  range?: TickRange;
  /** Lets echoes and releases ring on past the end. */
  tail: boolean;
}

export const DEFAULT_EXPORT: ExportOptions = { mode: 'master', bitDepth: 24, tail: true };

export interface ExportPlan {
  range: TickRange;
  /** Both leave out the tail, whose length is known only once it has been rendered. */
  seconds: number;
  bytes: number;
  files: { name: string; track?: number }[];
}

function filesFor(project: Project, mode: ExportMode, range: TickRange): ExportPlan['files'] {
  if (mode === 'master') return [{ name: `${safeFileName(project.name)}.wav` }];
  // The number comes first, so that names stay unique and in order whatever the tracks are called.
  return stemTracks(project, range).map(({ index, name }) => ({
    name: `${safeFileName(`${String(index + 1).padStart(2, '0')} ${name} - ${project.name}`)}.wav`,
    track: index,
  }));
}

/** What an export would write, or why it cannot be made. */
export function planExport(project: Project, options: ExportOptions): ExportPlan | Refusal {
  const songEnd = songEndTick(project);
  if (songEnd === 0) return new Refusal('The song is empty', 'Put clips on the timeline first.');
  const range = options.range ?? { startTick: 0, endTick: songEnd };
  if (range.startTick < 0 || range.startTick >= songEnd || lengthOf(range) <= 0) {
    return new Refusal('There is nothing in that range', 'Choose bars that are part of the song.');
  }
  const seconds = secondsOfTicks(lengthOf(range), project.tempo);
  if (seconds > LIMITS.exportMinutes * 60) {
    return new Refusal(`An export lasts at most ${LIMITS.exportMinutes} minutes`, 'Select a shorter range.');
  }
  const files = filesFor(project, options.mode, range);
  if (files.length === 0) return new Refusal('No track plays in that range', 'Muted tracks get no stem.');
  const bytes = Math.round(seconds * SAMPLE_RATE) * 2 * (options.bitDepth / 8) * files.length;
  return { range, seconds, bytes, files };
}
