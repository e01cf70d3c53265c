import { Cancelled } from '@/src/music/refusal';
import type { Recipe } from '@/src/project/document';

import type { App } from '../app';
import { defaultSoundFor, type SoundRole } from '../library/starter';

/** Puts clips on these tracks in one undo step, in which any of them that has no sound also gets one. */
export async function editGrid(
  app: App,
  label: string,
  tracks: number[],
  recipe: Recipe,
  role?: SoundRole,
): Promise<void> {
  const { project } = app.document;
  const silent = project.tracks.filter(
    ({ index, layers, midiOut }) => tracks.includes(index) && layers.length === 0 && !midiOut,
  );
  const sounds = await Promise.all(silent.map(({ index }) => defaultSoundFor(app, index, role)));
  if (app.document.project.id !== project.id) throw new Cancelled();
  app.document.edit(label, (draft) => {
    recipe(draft);
    for (const giveSound of sounds) giveSound(draft);
  });
}
