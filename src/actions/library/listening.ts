import type { LibraryEntry } from '@/src/library/entries';
import { gainOfDb, SILENT_DB } from '@/src/music/units';

import { perApp, type App } from '../app';
import { previewPlayer } from '../samples/previewPlayer';
import { checkPreview, findPreview, previewOpenings, previewStateOf, type Preview } from './previews';

/** Leaves room under the ceiling for the overshoot of resampling. */
const SAMPLE_PEAK = gainOfDb(-6);
const MOST_BOOST = gainOfDb(18);

/** Rises with every tap, so that a preview that was slow to render cannot cut in on a later one. */
const turns = perApp(() => ({ latest: 0 }));

function gainOf(app: App, { peak }: Preview): number {
  const { previewVolumeDb } = app.settings.getState();
  const match = peak === undefined ? 1 : Math.min(MOST_BOOST, SAMPLE_PEAK / peak);
  return previewVolumeDb <= SILENT_DB ? 0 : match * gainOfDb(previewVolumeDb);
}

export function stopPreview(app: App): void {
  turns(app).latest++;
  previewPlayer(app).stop();
}

/** Ends the last preview and plays this one, from a share of its length. One that turns out broken is rendered again. */
export async function playPreview(app: App, entry: LibraryEntry, from = 0): Promise<void> {
  const turn = ++turns(app).latest;
  const play = async (preview: Preview) => {
    if (turn !== turns(app).latest) return;
    const file = { name: entry.name, filePath: preview.filePath };
    await previewPlayer(app).play(file, { from, gain: gainOf(app, preview), files: previewOpenings(app).files });
  };
  const state = previewStateOf(app, entry);
  if (state?.status !== 'ready') {
    previewPlayer(app).stop();
    app.engine.resume();
  }
  const preview = state?.status === 'ready' ? state.preview : await findPreview(app, entry);
  try {
    await play(preview);
  } catch {
    return play(await findPreview(app, entry, { force: true }));
  }
  const sound = await checkPreview(app, entry, preview);
  if (sound !== preview) await play(sound);
}
