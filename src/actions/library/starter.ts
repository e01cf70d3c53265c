import { FACTORY_ENTRIES } from '@/src/library/factory';
import type { LibraryEntry } from '@/src/library/entries';
import { loadRecipe, type Loadable } from '@/src/library/placing';
import { furnishBuses } from '@/src/library/returns';
import { bareProject } from '@/src/project/create';
import { applyRecipe, type Recipe } from '@/src/project/document';
import { trackAt } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';

import type { App } from '../app';
import { keepingAudio } from './audioHolds';
import { blankInstrument, loadableOf, readItem } from './items';

/** The drum set, or a category of instruments. */
export type SoundRole = 'Drums' | 'Bass' | 'Keys' | 'Lead' | 'Pad' | 'Pluck' | 'Bell' | 'Texture';

const STARTER_ROLES: SoundRole[] = ['Drums', 'Bass', 'Keys', 'Lead'];
const TRACK_ROLES: SoundRole[] = [...STARTER_ROLES, 'Pad', 'Pluck', 'Bell', 'Keys'];

function playsRole(entry: LibraryEntry, role: SoundRole): boolean {
  return role === 'Drums' ? entry.kind === 'drumset' : entry.kind === 'instrument' && entry.category === role;
}

/** The factory's first sound for a role, or a later one for variety. */
export async function factorySound(app: App, role: SoundRole, variant = 0): Promise<Loadable & { type: 'sound' }> {
  const entries = FACTORY_ENTRIES.filter((entry) => playsRole(entry, role));
  const entry = entries[variant % entries.length];
  const item = entry && loadableOf(await keepingAudio(app, () => readItem(app, entry)));
  return item?.type === 'sound' ? item : { type: 'sound', data: blankInstrument(role === 'Drums' ? 'drums' : 'synth') };
}

/** The edit that gives a track a factory sound, unless it has a sound by then. */
export async function defaultSoundFor(app: App, trackIndex: number, role?: SoundRole): Promise<Recipe> {
  const usual = TRACK_ROLES[trackIndex % TRACK_ROLES.length]!;
  const variant = role ? 0 : Math.floor((trackIndex + 1) / TRACK_ROLES.length);
  const load = loadRecipe({ type: 'newLayer', trackIndex }, await factorySound(app, role ?? usual, variant));
  return (draft) => {
    if (trackAt(draft, trackIndex).layers.length === 0) load(draft);
  };
}

/** An empty grid with a drum set, a bass, keys and a lead, and a reverb and a delay on the buses. */
export async function starterProject(app: App, name: string): Promise<Project> {
  const sounds = await Promise.all(STARTER_ROLES.map((_, index) => defaultSoundFor(app, index)));
  return applyRecipe(bareProject(name), (draft) => {
    STARTER_ROLES.forEach((role, index) => (trackAt(draft, index).name = role));
    for (const giveSound of sounds) giveSound(draft);
    furnishBuses(draft);
  });
}
