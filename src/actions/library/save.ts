import { deviceOf } from '@/src/devices/catalog';
import { CHAINS, OTHER } from '@/src/library/categories';
import { canonical } from '@/src/library/digest';
import type { LibraryEntry } from '@/src/library/entries';
import { freeName } from '@/src/library/names';
import { isPreset, type PresetVersion, type UserPreset } from '@/src/library/records';
import { kindOf, layersOf, simplest, slotsOf, type Phrase, type PresetData } from '@/src/library/sound';
import {
  captureSound,
  linkOf,
  linkSound,
  linkTo,
  phraseOfTrack,
  trackOfSubject,
  type PresetSubject,
} from '@/src/library/subjects';
import { Refusal } from '@/src/music/refusal';
import { asName, type Project } from '@/src/project/schema';

import type { App } from '../app';
import { keepingAudio } from './audioHolds';
import { noteUse } from './care';
import { newPreset } from './items';
import { renewPreview } from './previews';
import { entryById, libraryOf, requireEntry } from './state';

const VERSIONS_KEPT = 20;

export interface PresetDetails {
  name: string;
  category?: string;
  tags?: string[];
  /** The user's own preset that this one replaces. Otherwise a name that is taken gets a number. */
  replaces?: string;
}

export interface SaveOptions extends PresetDetails {
  /** The preview plays the clip that the sound was made with. */
  withClip?: boolean;
}

export function usualCategory(data: PresetData): string {
  if (data.form === 'slot') return deviceOf(data.slot.type).name;
  return data.form === 'chain' ? CHAINS : OTHER;
}

/** What would be saved, or undefined while there is nothing to save. */
export function soundToSave(project: Project, subject: PresetSubject): PresetData | undefined {
  const data = captureSound(project, subject);
  if (!data) return undefined;
  const isEmpty = data.form === 'pattern' ? data.pattern.rows.length === 0 : !layersOf(data)[0] && !slotsOf(data)[0];
  return isEmpty ? undefined : simplest(data);
}

export function clipToPreview(app: App, subject: PresetSubject): Phrase | undefined {
  const { project } = app.document;
  const track = trackOfSubject(project, subject);
  return track && phraseOfTrack(project, track, app.engine.status().launch.decks[0].tracks[track.index]?.playingClipId);
}

/** The sound that it had moves into its earlier versions. */
function withSound(preset: UserPreset, { data, phrase }: Pick<PresetVersion, 'data' | 'phrase'>): UserPreset {
  const now = new Date().toISOString();
  const changed = { ...preset, data, phrase, kind: kindOf(data), updatedAt: now, deletedAt: undefined };
  if (canonical(data) === canonical(preset.data)) return changed;
  const replaced = { revision: preset.revision, savedAt: preset.savedAt, data: preset.data, phrase: preset.phrase };
  const earlier = [replaced, ...preset.earlier].slice(0, VERSIONS_KEPT);
  return { ...changed, revision: preset.revision + 1, savedAt: now, earlier };
}

export async function readOwnPreset(app: App, id: string): Promise<UserPreset> {
  const entry = entryById(app, id);
  if (entry?.factory) throw new Refusal('Factory content is read-only', 'Save it under a name of your own.');
  const record = await libraryOf(app).read(entry ?? { id, kind: 'instrument' });
  if (!isPreset(record)) throw new Refusal('It is not a preset');
  return record;
}

async function storePreset(app: App, decide: () => Promise<UserPreset>): Promise<UserPreset> {
  const { put } = await libraryOf(app).change(async () => ({ put: [await decide()] }));
  renewPreview(app, put[0]!.id);
  return put[0]!;
}

/** Resolves once the record is on disk. Its preview follows in the background. */
export function saveSound(app: App, data: PresetData, details: PresetDetails, phrase?: Phrase): Promise<UserPreset> {
  const name = asName(details.name, '');
  if (!name) throw new Refusal('Give it a name');
  return keepingAudio(app, () =>
    storePreset(app, async () => {
      const old = details.replaces === undefined ? undefined : await readOwnPreset(app, details.replaces);
      const category = asName(details.category ?? old?.category ?? '', usualCategory(data));
      const tags = details.tags ?? old?.tags ?? [];
      if (old) return { ...withSound(old, { data, phrase }), name, category, tags };
      const unique = freeName(libraryOf(app).entries.values(), { kind: kindOf(data), name });
      return newPreset({ name: unique, category, tags, data, phrase });
    }),
  );
}

/** Saves part of the open project, which then shows the preset's name. */
export async function savePreset(app: App, subject: PresetSubject, options: SaveOptions): Promise<UserPreset> {
  const { project } = app.document;
  const data = soundToSave(project, subject);
  if (!data) throw new Refusal('There is nothing to save', 'Give it a sound first.');
  const preset = await saveSound(app, data, options, options.withClip ? clipToPreview(app, subject) : undefined);
  if (app.document.store.getState().project?.id === project.id) {
    app.document.edit(`Save ${preset.name}`, (draft) => linkSound(draft, subject, linkTo(preset, data), data.form));
  }
  await noteUse(app, preset.id);
  return preset;
}

/** Only the user's own preset, and never a whole part or chain from one of its pieces. */
export function canUpdate(subject: PresetSubject, entry: LibraryEntry | undefined): boolean {
  if (!entry || entry.factory || entry.deletedAt || entry.problem) return false;
  return subject.type === 'layer' || subject.type === 'slot' ? entry.form === subject.type : true;
}

/** Replaces the preset that the subject was loaded from. */
export async function updatePreset(app: App, subject: PresetSubject): Promise<UserPreset> {
  const { id } = await requireEntry(app, linkOf(app.document.project, subject)?.presetRef ?? '');
  const { name, phrase } = await readOwnPreset(app, id);
  return savePreset(app, subject, { name, replaces: id, withClip: phrase !== undefined });
}

/** Makes an earlier version the newest, so that the one it replaces can be recovered in turn. */
export function restoreVersion(app: App, id: string, revision: number): Promise<UserPreset> {
  return keepingAudio(app, () =>
    storePreset(app, async () => {
      const preset = await readOwnPreset(app, id);
      const version = preset.earlier.find((each) => each.revision === revision);
      if (!version) throw new Refusal('That version is no longer kept');
      return withSound(preset, version);
    }),
  );
}
