import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { applyRecipe, type Recipe } from '@/src/project/document';
import { newUuid } from '@/src/project/ids';
import { asName, type Project } from '@/src/project/schema';
import { validateProject } from '@/src/project/validate';
import { projectPath, readProject, writeProject } from '@/src/storage/projects';

import { perApp, type App } from './app';
import { autosave } from './autosave';
import { starterProject } from './library/starter';
import { dropFromList, noteInList, projectList, refreshProjectList } from './projectList';

export { projectList, refreshProjectList };

const session = perApp(() => ({ unlock: null as (() => void) | null, turn: Promise.resolve() as Promise<unknown> }));

/** Opening, closing and deleting take turns, so that quick taps cannot interleave their steps. */
function inTurn<T>(app: App, work: () => Promise<T>): Promise<T> {
  const result = session(app).turn.then(work);
  session(app).turn = result.catch(() => {});
  return result;
}

function isOpen(app: App, id: string): boolean {
  return app.document.store.getState().project?.id === id;
}

async function lockProject(app: App, id: string): Promise<() => void> {
  const unlock = await app.platform.lock(projectPath(id));
  if (!unlock) throw new Refusal('This project is open in another tab', 'Close it there first.');
  return unlock;
}

async function whileLocked<T>(app: App, id: string, work: () => Promise<T>): Promise<T> {
  const unlock = await lockProject(app, id);
  try {
    return await work();
  } finally {
    unlock();
  }
}

function show(app: App, project: Project | null, unlock: (() => void) | null): void {
  session(app).unlock?.();
  session(app).unlock = unlock;
  autosave(app).markSaved(project);
  app.document.open(project);
  app.settings.setState({ lastProjectId: project?.id ?? null });
}

/** Stopping first ends any take, which is an edit. A failed save throws, and the project stays open with its work. */
async function saveBeforeLeaving(app: App): Promise<void> {
  if (!app.document.isOpen) return;
  app.engine.stop();
  await app.engine.poll();
  let saved;
  do {
    saved = app.document.project;
    await autosave(app).save();
  } while (app.document.project !== saved);
}

export async function unusedProjectName(app: App, wanted: string): Promise<string> {
  const list = projectList(app).getState();
  const names = new Set((list.loaded ? list.projects : await refreshProjectList(app)).map(({ name }) => name));
  let name = asName(wanted, 'Untitled');
  const stem = asName(name.slice(0, LIMITS.nameLength - 5), name);
  for (let number = 2; names.has(name); number++) name = `${stem} ${number}`;
  return name;
}

/** Stores a project under a new id and an unused name, without opening it. */
export async function addProject(app: App, source: Project): Promise<Project> {
  const now = new Date().toISOString();
  const name = await unusedProjectName(app, source.name);
  const project = validateProject({ ...source, id: newUuid(), name, createdAt: now, updatedAt: now });
  await writeProject(app.files, project);
  noteInList(app, project);
  return project;
}

export async function createProject(app: App): Promise<Project> {
  return addProject(app, await starterProject(app, 'New project'));
}

/** Resolves once its sounds have loaded. */
export async function openProject(app: App, id: string): Promise<void> {
  await inTurn(app, async () => {
    if (isOpen(app, id)) return;
    const unlock = await lockProject(app, id);
    try {
      const project = await readProject(app.files, id);
      await saveBeforeLeaving(app);
      show(app, project, unlock);
    } catch (error) {
      unlock();
      throw error;
    }
  });
  await app.engine.settled();
}

export function closeProject(app: App): Promise<void> {
  return inTurn(app, async () => {
    await saveBeforeLeaving(app);
    show(app, null, null);
  });
}

/** The project as it is now, unsaved edits included. */
export async function currentProject(app: App, id: string): Promise<Project> {
  return isOpen(app, id) ? app.document.project : readProject(app.files, id);
}

/** Edits and saves a project, whether or not it is open. */
export function editProject(app: App, id: string, label: string, recipe: Recipe): Promise<void> {
  return inTurn(app, async () => {
    if (isOpen(app, id)) {
      app.document.edit(label, recipe);
      return autosave(app).save();
    }
    await whileLocked(app, id, async () => {
      const edited = applyRecipe(await readProject(app.files, id), recipe);
      const project = validateProject({ ...edited, updatedAt: new Date().toISOString() });
      await writeProject(app.files, project);
      noteInList(app, project);
    });
  });
}

export function renameProject(app: App, id: string, name: string): Promise<void> {
  return editProject(app, id, 'Rename project', (draft) => void (draft.name = asName(name, draft.name)));
}

export async function duplicateProject(app: App, id: string): Promise<Project> {
  const source = await currentProject(app, id);
  return addProject(app, { ...source, name: `${source.name} copy` });
}

export function deleteProject(app: App, id: string): Promise<void> {
  return inTurn(app, async () => {
    const remove = () => app.files.remove(projectPath(id));
    if (isOpen(app, id)) {
      show(app, null, null);
      // A save that is under way would bring the file back.
      await autosave(app).idle();
      autosave(app).dropRescue();
      await remove();
    } else {
      await whileLocked(app, id, remove);
    }
    dropFromList(app, id);
  });
}
