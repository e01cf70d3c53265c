import type { EditOptions } from '@/src/project/document';
import type { Project } from '@/src/project/schema';

import type { App } from '../app';

/** The song's edits are plain functions of the project, which spares long lanes the cost of a draft. */
export function editSong(app: App, label: string, change: (project: Project) => Project, options?: EditOptions): void {
  const edited = change(app.document.project);
  app.document.edit(label, (draft) => Object.assign(draft, edited), options);
}
