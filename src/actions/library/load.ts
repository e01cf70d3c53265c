import type { LibraryEntry } from '@/src/library/entries';
import { loadRecipe, trackOfDestination, type Destination } from '@/src/library/placing';
import { captureSound, editDigest, linkOf, type PresetSubject } from '@/src/library/subjects';
import { isPreset } from '@/src/library/records';
import { canonical } from '@/src/library/digest';
import { Refusal } from '@/src/music/refusal';
import { applyRecipe, type Recipe } from '@/src/project/document';
import type { Project } from '@/src/project/schema';
import { validateProject } from '@/src/project/validate';

import { perApp, type App } from '../app';
import { holdAudio, keepingAudio } from './audioHolds';
import { noteUse } from './care';
import { blankInstrument, loadableOf, readItem } from './items';
import { requireEntry } from './state';

interface Trial {
  /** Rises with each request, so that a slow one cannot overtake a later one. */
  turn: number;
  heard?: { of: string; recipe: Recipe };
  releaseAudio?: () => void;
  /** Undoes the launch that the trial needed, if it needed one. */
  stopClip?: () => void;
}

const trialOf = perApp((): Trial => ({ turn: 0 }));
const trialKey = ({ id, revision }: LibraryEntry, to: Destination) => canonical([id, revision, to]);

async function recipeFor(app: App, entry: LibraryEntry, to: Destination): Promise<Recipe> {
  return loadRecipe(to, loadableOf(await readItem(app, entry)));
}

/** Copies a library item into the open project, as one undo step. */
export function loadItem(app: App, id: string, to: Destination): Promise<void> {
  const projectId = app.document.project.id;
  return keepingAudio(app, async () => {
    const entry = await requireEntry(app, id);
    const { heard } = trialOf(app);
    const recipe = heard?.of === trialKey(entry, to) ? heard.recipe : await recipeFor(app, entry, to);
    if (app.document.store.getState().project?.id !== projectId) return;
    // In this order, and in one turn, the engine never returns to the old sound.
    const trial = trialOf(app);
    trial.stopClip = undefined;
    endTrial(app);
    app.document.edit(`Load ${entry.name}`, recipe);
    await noteUse(app, id);
  });
}

export function loadBlankInstrument(app: App, device: string, to: Destination): void {
  endTrial(app);
  app.document.edit('Add instrument', loadRecipe(to, { type: 'sound', data: blankInstrument(device) }));
}

/** The scene of a clip that Try can play on the destination's track. */
export function sceneToTry(project: Project, to: Destination): number | undefined {
  const trackId = trackOfDestination(project, to)?.id;
  const clips = project.clips.filter((clip) => clip.trackId === trackId && clip.notes.length > 0);
  const scenes = clips.flatMap((clip) => clip.scene ?? []);
  return scenes.length > 0 ? Math.min(...scenes) : undefined;
}

function playOwnClip(app: App, to: Destination): Trial['stopClip'] {
  const { project } = app.document;
  const track = trackOfDestination(project, to)?.index;
  const scene = sceneToTry(project, to);
  const { playing, song, decks } = app.engine.status().launch;
  if (track === undefined || scene === undefined || (playing && song)) return undefined;
  const player = decks[0].tracks[track];
  if (playing && (player?.playingClipId || player?.queuedClipId)) return undefined;
  app.engine.launchClip(track, scene);
  return playing ? () => app.engine.stopTrack(track) : () => app.engine.stop();
}

/** Plays the track's own clip with the item in place, in the running mix. The project itself does not change. */
export function tryItem(app: App, id: string, to: Destination): Promise<void> {
  const trial = trialOf(app);
  const turn = ++trial.turn;
  app.engine.resume();
  return keepingAudio(app, async () => {
    const entry = await requireEntry(app, id);
    const recipe = await recipeFor(app, entry, to);
    if (turn !== trial.turn || !app.document.isOpen) return;
    validateProject(applyRecipe(app.document.project, recipe), app.document.project);
    trial.heard = { of: trialKey(entry, to), recipe };
    trial.releaseAudio ??= holdAudio(app);
    app.document.setAudition(recipe);
    trial.stopClip ??= playOwnClip(app, to);
  });
}

/** Brings back the project's own sound. */
export function endTrial(app: App): void {
  const trial = trialOf(app);
  const { heard, releaseAudio, stopClip } = trial;
  Object.assign(trial, { turn: trial.turn + 1, heard: undefined, releaseAudio: undefined, stopClip: undefined });
  if (heard) app.document.setAudition(null);
  releaseAudio?.();
  stopClip?.();
}

export function isEdited(project: Project, subject: PresetSubject): boolean {
  const stamp = linkOf(project, subject)?.presetStamp;
  const data = stamp && captureSound(project, subject);
  return data !== undefined && editDigest(data) !== stamp?.digest;
}

/** Goes back to the version that was loaded, even if the preset has been replaced since. */
export function revertToPreset(app: App, subject: PresetSubject): Promise<void> {
  const { presetRef = '', presetStamp } = linkOf(app.document.project, subject) ?? {};
  return keepingAudio(app, async () => {
    const record = await readItem(app, await requireEntry(app, presetRef));
    const versions = isPreset(record) ? [record, ...record.earlier] : [];
    const version = versions.find(({ revision }) => revision === presetStamp?.revision);
    if (!version) throw new Refusal('That version is no longer kept', 'Load the preset to take its newest version.');
    const source = { id: record.id, name: record.name, revision: version.revision };
    app.document.edit(`Revert to ${record.name}`, loadRecipe(subject, { type: 'sound', data: version.data, source }));
  });
}

export function takeNewVersion(app: App, subject: PresetSubject): Promise<void> {
  return loadItem(app, linkOf(app.document.project, subject)?.presetRef ?? '', subject);
}
