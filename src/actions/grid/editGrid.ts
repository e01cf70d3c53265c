import type { Recipe } from '@/src/project/document';

import type { App } from '../app';

/** One undo step, in which a track that receives its first clip also gets a sound. */
export function editGrid(app: App, label: string, recipe: Recipe): void {
  app.document.edit(label, recipe);
}
