import { createStore } from 'zustand/vanilla';

import { waveformPeaks } from '@/src/audio/files/peaks';
import { OTHER } from '@/src/library/categories';
import type { LibraryEntry } from '@/src/library/entries';
import { exclusive } from '@/src/library/exclusive';
import { FACTORY_PRESET_BY_ID } from '@/src/library/factory';
import { Openings } from '@/src/library/previews/openings';
import { planPreview, SCALE, type PreviewSubject } from '@/src/library/previews/plan';
import {
  currentNote,
  FACTORY_PREVIEWS,
  isIntact,
  peaksToDraw,
  previewKey,
  renderPreview,
  type PreviewNote,
} from '@/src/library/previews/previewFiles';
import { previewPathOf, removePreview } from '@/src/library/recordFiles';
import { isPreset, type LibraryRecord, type Sample } from '@/src/library/records';
import { partOf, type PartSound } from '@/src/library/sound';
import { Refusal } from '@/src/music/refusal';

import { perApp, type App } from '../app';
import { keepingAudio } from './audioHolds';
import { loadableOf, readItem } from './items';
import { factorySound } from './starter';
import { entryById, libraryOf, requireEntry } from './state';

export interface Preview {
  filePath: string;
  /** Absent for a sample, which is its own preview. */
  note?: PreviewNote;
  /** Linear. A rendered preview is level-matched already. */
  peak?: number;
  seconds: number;
}

export type PreviewState =
  { status: 'rendering' } | { status: 'ready'; preview: Preview } | { status: 'failed'; cause: string };

/** By entry, so that a record that changes starts afresh. */
export const previewStates = perApp(() => createStore(() => ({ of: new WeakMap<LibraryEntry, PreviewState>() })));

export const previewOpenings = perApp((app) => new Openings(app.files));

const work = perApp(() => ({
  pending: new Map<LibraryEntry, Promise<Preview>>(),
  checked: new WeakSet<Preview>(),
  /** One render at a time, so that a set plays on undisturbed. */
  inTurn: exclusive(async () => () => {}, 'previews'),
}));

function setState(app: App, entry: LibraryEntry, state: PreviewState): void {
  const { of } = previewStates(app).getState();
  previewStates(app).setState({ of: of.set(entry, state) });
}

export function previewStateOf(app: App, entry: LibraryEntry): PreviewState | undefined {
  return previewStates(app).getState().of.get(entry);
}

/** What the preview of a user's record depends on. */
export function previewKeyOf(record: LibraryRecord): string {
  if (isPreset(record)) return previewKey([record.data, record.category, record.phrase]);
  return previewKey(record.kind === 'tuning' ? record.cents : record.filePath);
}

async function subjectOf(app: App, record: LibraryRecord): Promise<PreviewSubject> {
  if (isPreset(record)) return record;
  const item = loadableOf(record);
  if (item.type === 'sound') return { data: item.data, category: OTHER };
  const part = partOf((await factorySound(app, 'Keys')).data);
  const tuning = item.type === 'tuning' ? item.tuning : undefined;
  return { data: { form: 'part', part: { ...part, tuning } }, category: SCALE };
}

async function effectSources(app: App): Promise<PartSound[]> {
  const sounds = await Promise.all([factorySound(app, 'Drums'), factorySound(app, 'Keys')]);
  return sounds.map(({ data }) => partOf(data));
}

async function renderedPreview(app: App, entry: LibraryEntry, force: boolean): Promise<Preview> {
  const record = entry.factory ? undefined : await libraryOf(app).read(entry);
  const filePath = record ? previewPathOf(record) : `${FACTORY_PREVIEWS}/${entry.id}.wav`;
  const key = record ? previewKeyOf(record) : previewKey(FACTORY_PRESET_BY_ID.get(entry.id)?.definition);
  const found = force ? null : await currentNote(app.files, filePath, key);
  if (found) return { filePath, note: found, seconds: found.seconds };

  setState(app, entry, { status: 'rendering' });
  const note = await work(app).inTurn(() =>
    keepingAudio(app, async () => {
      const subject = await subjectOf(app, record ?? (await readItem(app, entry)));
      return renderPreview(app, await planPreview(subject, () => effectSources(app)), filePath, key);
    }),
  );
  previewOpenings(app).forget(filePath);
  if (!entryById(app, entry.id)) await removePreview(app.files, filePath);
  const preview = { filePath, note, seconds: note.seconds };
  work(app).checked.add(preview);
  return preview;
}

async function samplePreview(app: App, entry: LibraryEntry): Promise<Preview> {
  const record = entry.factory ? keepingAudio(app, () => readItem(app, entry)) : libraryOf(app).read(entry);
  const { filePath, peak, durationSec } = (await record) as Sample;
  return { filePath, peak, seconds: durationSec };
}

function causeOf(error: unknown): string {
  return error instanceof Refusal ? [error.message, error.detail].filter(Boolean).join('. ') : (error as Error).message;
}

/** Looks on disk afresh, and renders the preview if it is missing or stale, or with `force` in any case. */
export function findPreview(app: App, entry: LibraryEntry, { force = false } = {}): Promise<Preview> {
  const { pending } = work(app);
  const known = pending.get(entry);
  if (known) return known;
  const search = entry.kind === 'sample' ? samplePreview(app, entry) : renderedPreview(app, entry, force);
  const found = search
    .finally(() => pending.delete(entry))
    .then(
      (preview) => {
        setState(app, entry, { status: 'ready', preview });
        return preview;
      },
      (error: unknown) => {
        setState(app, entry, { status: 'failed', cause: causeOf(error) });
        throw error;
      },
    );
  pending.set(entry, found);
  return found;
}

/** Reads the whole file, so it follows a tap rather than delaying it. Gives a new preview if that one is damaged. */
export async function checkPreview(app: App, entry: LibraryEntry, preview: Preview): Promise<Preview> {
  const { checked } = work(app);
  if (!preview.note || checked.has(preview)) return preview;
  if (!(await isIntact(app, preview.filePath, preview.note))) return findPreview(app, entry, { force: true });
  checked.add(preview);
  return preview;
}

/** A preview that is current and whole, rendered again if need be. */
export async function ensurePreview(app: App, id: string): Promise<Preview> {
  const entry = await requireEntry(app, id);
  return checkPreview(app, entry, await findPreview(app, entry));
}

/** Works in the background. A failure shows in the item's row, with Retry. */
export function renewPreview(app: App, id: string): void {
  const entry = entryById(app, id);
  if (entry) findPreview(app, entry).catch(() => {});
}

export async function previewsSettled(app: App): Promise<void> {
  const { pending } = work(app);
  while (pending.size > 0) await Promise.allSettled([...pending.values()]);
}

const warming = perApp(() => ({ wanted: [] as LibraryEntry[], isRunning: false }));

/** Readies the previews of the rows in view, one by one, so that a tap waits for one render at most. */
export async function warmPreviews(app: App, entries: readonly LibraryEntry[]): Promise<void> {
  const state = warming(app);
  state.wanted = entries.filter((entry) => !entry.problem && !entry.deletedAt);
  if (state.isRunning) return;
  state.isRunning = true;
  for (let entry; (entry = state.wanted.shift());) {
    const known = previewStateOf(app, entry);
    if (known?.status === 'failed') continue;
    await previewsSettled(app);
    await (known?.status === 'ready' ? Promise.resolve(known.preview) : findPreview(app, entry))
      .then(({ filePath }) => previewOpenings(app).keep(filePath))
      .catch(() => {});
  }
  state.isRunning = false;
}

export async function previewPeaks(app: App, entry: LibraryEntry, { note, filePath }: Preview): Promise<number[]> {
  return note?.peaks ?? peaksToDraw(await waveformPeaks(app, { name: entry.name, filePath }));
}
