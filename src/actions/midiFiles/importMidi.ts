import { barsOfScore, struckBars } from '@/src/formats/score';
import { LIMITS } from '@/src/music/limits';
import { Cancelled, Refusal } from '@/src/music/refusal';
import { fillCell, type Cell } from '@/src/project/edits/grid';
import { clipAt } from '@/src/project/lookup';
import { asName } from '@/src/project/schema';
import type { IncomingFile } from '@/src/storage/fileStore';

import type { App } from '../app';
import { editGrid } from '../grid/editGrid';
import { readScore } from './readScore';

/** One undo step. A clip that is there already takes the new notes, and keeps its name and its places in the song. */
export async function importMidiClip(app: App, cell: Cell, file: IncomingFile): Promise<void> {
  const projectId = app.document.project.id;
  const score = await readScore(file, 'midi');
  const { project } = app.document;
  if (project.id !== projectId) throw new Cancelled();
  const advice = 'Import this file from Projects instead.';
  if (score.parts.length > 1) throw new Refusal(`A clip holds one part, not ${score.parts.length}`, advice);
  if (struckBars(score, project.timeSig) > LIMITS.clipBars) {
    throw new Refusal(`A clip has at most ${LIMITS.clipBars} bars`, advice);
  }
  const { notes, isDrums } = score.parts[0]!;
  const content = { notes, lengthBars: Math.min(LIMITS.clipBars, barsOfScore(score, project.timeSig)) };
  const heldId = clipAt(project, cell.track, cell.scene)?.id;
  const fill = (draft: typeof project) => {
    const held = draft.clips.find(({ id }) => id === heldId);
    if (held) Object.assign(held, content);
    else fillCell(draft, cell, { ...content, name: asName(score.name, 'Clip') });
  };
  await editGrid(app, 'Import MIDI', [cell.track], fill, isDrums ? 'Drums' : undefined);
}

export async function pickMidiClip(app: App, cell: Cell): Promise<void> {
  const [file] = await app.platform.pickFiles({ multiple: false });
  if (file) await importMidiClip(app, cell, file);
}
