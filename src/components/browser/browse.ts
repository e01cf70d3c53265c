import { pickAndImport, type FileFormat } from '@/src/actions/importFiles';
import { playPreview, stopPreview } from '@/src/actions/library/listening';
import { endTrial, loadBlankInstrument, loadItem, sceneToTry, tryItem } from '@/src/actions/library/load';
import { entryById } from '@/src/actions/library/state';
import { haptics, showToast } from '@/src/components/controls';
import { goBack, showProject } from '@/src/components/shell/navigation';
import type { LibraryEntry } from '@/src/library/entries';
import type { FolderId } from '@/src/library/folders';
import { trackOfDestination } from '@/src/library/placing';
import { Refusal } from '@/src/music/refusal';

import type { Visit } from './browserView';
import { chooseDestination, choosePatternSounds } from './destinations';

export function stopTrying({ app, view }: Visit): void {
  endTrial(app);
  view.setState({ trying: null });
}

export function closeRow(visit: Visit): void {
  stopPreview(visit.app);
  stopTrying(visit);
  visit.view.setState({ openId: null });
}

export function openFolder(visit: Visit, folder: FolderId | null): void {
  closeRow(visit);
  visit.view.setState({ folder, category: null, query: '', selection: null });
}

export function toggleSelected({ view }: Visit, id: string): void {
  const selection = new Set(view.getState().selection);
  if (!selection.delete(id)) selection.add(id);
  view.setState({ selection });
}

/** Opens the row and sounds it: in the mix while trying, and otherwise as a preview. */
export async function hear({ app, view }: Visit, entry: LibraryEntry): Promise<void> {
  const { trying } = view.getState();
  if (entry.problem) return view.setState({ openId: entry.id });
  // A preview that fails says so in its row.
  const heard = trying ? tryItem(app, entry.id, trying) : playPreview(app, entry).catch(() => {});
  // The sound goes to the engine before drawing the row can delay it.
  setTimeout(() => view.setState({ openId: entry.id }));
  await heard;
}

export async function startTrying(visit: Visit, entry: LibraryEntry): Promise<void> {
  const { app, view } = visit;
  const to = visit.to ?? (await chooseDestination(app, entry));
  if (!to) return;
  const { project } = app.document;
  const track = trackOfDestination(project, to);
  if (track ? sceneToTry(project, to) === undefined : !app.engine.status().launch.playing) {
    const cause = track ? `Give ${track.name} a clip with notes first.` : 'Start the music first.';
    throw new Refusal('There is nothing to try it with', cause);
  }
  stopPreview(app);
  await tryItem(app, entry.id, to);
  view.setState({ trying: to, openId: entry.id });
}

export async function load(visit: Visit, entry: LibraryEntry): Promise<void> {
  const { app, view } = visit;
  const place = view.getState().trying ?? visit.to ?? (await chooseDestination(app, entry));
  const to = place && (await choosePatternSounds(app.document.project, place));
  if (!to) return;
  stopPreview(app);
  await loadItem(app, entry.id, to);
  view.setState({ trying: null });
  haptics.success();
  if (visit.to) return goBack();
  const { id, name } = app.document.project;
  const action = { label: 'Open', onPress: () => showProject(id) };
  showToast({ kind: 'success', headline: `Loaded “${entry.name}”`, cause: `In ${name}`, action });
}

export function startFromScratch({ app, to }: Visit, device: string): void {
  if (!to) return;
  loadBlankInstrument(app, device, to);
  goBack();
}

/** Shows what arrived, at the top of its folder, unless the user has gone on browsing meanwhile. */
export async function importHere(visit: Visit, as?: FileFormat): Promise<void> {
  const before = visit.view.getState();
  const arrived = (await pickAndImport(visit.app, as)).at(-1);
  const entry = arrived && entryById(visit.app, arrived.id);
  if (!entry || visit.view.getState() !== before) return;
  openFolder(visit, `${entry.factory ? 'factory' : 'user'}-${entry.kind}`);
  visit.view.setState({ order: 'newest' });
}
