import { encodeMidi } from '@/src/formats/midi/encodeMidi';
import { scoreOfClip, scoreOfSong } from '@/src/formats/projectScores';
import type { Score } from '@/src/formats/score';
import { Refusal } from '@/src/music/refusal';
import type { TickRange } from '@/src/project/edits/spans';
import { newId } from '@/src/project/ids';
import type { Clip, Project } from '@/src/project/schema';
import { safeFileName } from '@/src/storage/fileNames';
import { writeBytes } from '@/src/storage/wholeFiles';

import type { App } from '../app';
import { OUTBOX } from '../library/share';

interface MidiFile {
  name: string;
  bytes: Uint8Array;
}

const fileOf = (score: Score): MidiFile => ({ name: `${safeFileName(score.name)}.mid`, bytes: encodeMidi(score) });

export function clipMidiFile(project: Project, clip: Clip): MidiFile {
  const score = scoreOfClip(project, clip);
  if (score.parts.length === 0) throw new Refusal('This clip has no notes to export');
  return fileOf(score);
}

export function songMidiFile(project: Project, range?: TickRange): MidiFile {
  const score = scoreOfSong(project, range);
  if (score.parts.length > 0) return fileOf(score);
  if (range) throw new Refusal('The song has nothing in that range');
  throw new Refusal('The song has no notes to export', 'Place clips on the timeline, or append a scene.');
}

async function shareFile(app: App, { name, bytes }: MidiFile): Promise<void> {
  const path = `${OUTBOX}/${newId()}/${name}`;
  await writeBytes(app.files, path, bytes);
  await app.platform.share([path]);
}

export async function shareClipMidi(app: App, clip: Clip): Promise<void> {
  await shareFile(app, clipMidiFile(app.document.project, clip));
}

export async function shareSongMidi(app: App): Promise<void> {
  await shareFile(app, songMidiFile(app.document.project));
}
