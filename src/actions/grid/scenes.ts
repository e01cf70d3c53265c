import { clearScene, copyOfScene, fillScene, nextEmptyScene, patternAt, setName } from '@/src/project/edits/grid';

import type { App } from '../app';
import { gridClipboard } from './clipboard';
import { editGrid } from './editGrid';

export function renameScene(app: App, scene: number, name: string): void {
  app.document.edit('Rename scene', (draft) => setName(patternAt(draft, scene), name));
}

export function copyScene(app: App, scene: number): void {
  gridClipboard(app).scene = copyOfScene(app.document.project, scene);
}

export async function pasteScene(app: App, scene: number): Promise<void> {
  const copy = gridClipboard(app).scene;
  if (!copy) return;
  const tracks = copy.clips.flatMap((clip, track) => (clip ? [track] : []));
  await editGrid(app, 'Paste scene', tracks, (draft) => fillScene(draft, scene, copy));
}

export function duplicateScene(app: App, scene: number): void {
  const { project } = app.document;
  app.document.edit('Duplicate scene', (draft) =>
    fillScene(draft, nextEmptyScene(project, scene), copyOfScene(project, scene)),
  );
}

export function deleteScene(app: App, scene: number): void {
  app.document.edit('Delete scene', (draft) => clearScene(draft, scene));
}
