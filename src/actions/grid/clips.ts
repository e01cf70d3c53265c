import { clearCell, copyOfClip, fillCell, nextEmptyCell, setName, type Cell } from '@/src/project/edits/grid';
import { clipAt } from '@/src/project/lookup';

import type { App } from '../app';
import { gridClipboard } from './clipboard';
import { editGrid } from './editGrid';

/** Gives the id of the cell's clip, which is new unless the cell already held one. */
export async function addClip(app: App, cell: Cell): Promise<string> {
  const held = () => clipAt(app.document.project, cell.track, cell.scene);
  if (!held()) await editGrid(app, 'New clip', [cell.track], (draft) => fillCell(draft, cell));
  return held()!.id;
}

export function renameClip(app: App, clipId: string, name: string): void {
  app.document.edit('Rename clip', (draft) =>
    setName(
      draft.clips.find((clip) => clip.id === clipId),
      name,
    ),
  );
}

export function colorClip(app: App, clipId: string, color: number): void {
  app.document.edit('Clip colour', (draft) => {
    const clip = draft.clips.find((each) => each.id === clipId);
    if (clip) clip.color = color;
  });
}

export function copyClip(app: App, cell: Cell): void {
  gridClipboard(app).clip = copyOfClip(app.document.project, cell);
}

export async function pasteClip(app: App, cell: Cell): Promise<void> {
  const { clip } = gridClipboard(app);
  if (clip) await editGrid(app, 'Paste clip', [cell.track], (draft) => fillCell(draft, cell, clip));
}

export function duplicateClip(app: App, cell: Cell): void {
  const { project } = app.document;
  const copy = copyOfClip(project, cell);
  if (copy) app.document.edit('Duplicate clip', (draft) => fillCell(draft, nextEmptyCell(project, cell), copy));
}

export function deleteClip(app: App, cell: Cell): void {
  app.document.edit('Delete clip', (draft) => clearCell(draft, cell));
}
