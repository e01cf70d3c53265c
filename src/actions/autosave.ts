import { Refusal } from '@/src/music/refusal';
import type { Project } from '@/src/project/schema';
import { projectPath, serializeProject, writeProject } from '@/src/storage/projects';

import { perApp, report, type App } from './app';
import { noteInList } from './projectList';

const AFTER_EDIT_MS = 2000;
/** Also the longest that constant editing can put a save off, and how soon a failed one is tried again. */
const AT_LEAST_EVERY_MS = 30_000;

class Autosave {
  private saved: Project | null = null;
  private writing = Promise.resolve();
  private afterEdit: ReturnType<typeof setTimeout> | undefined;
  private rescue: { project: Project; drop(): void } | undefined;

  constructor(private readonly app: App) {}

  /** Says that this version is already on disk. */
  markSaved(project: Project | null): void {
    this.saved = project;
  }

  /** Writes the open project if it has changed. Saves run one at a time, so an older one never lands last. */
  save(): Promise<void> {
    clearTimeout(this.afterEdit);
    const next = this.writing.then(() => this.write());
    this.writing = next.catch(() => {});
    return next;
  }

  /** Waits for the save in progress, if any. */
  idle(): Promise<void> {
    return this.writing;
  }

  start(): () => void {
    const { app } = this;
    const saveOrTell = () => this.save().catch((error) => report(app, error));
    const interval = setInterval(saveOrTell, AT_LEAST_EVERY_MS);
    const stopWatching = app.document.store.subscribe((state, before) => {
      if (state.project === before.project) return;
      clearTimeout(this.afterEdit);
      this.afterEdit = setTimeout(saveOrTell, AFTER_EDIT_MS);
    });
    const stopListening = app.platform.onLeave(() => {
      this.keepForRescue();
      void saveOrTell();
    });
    return () => {
      clearInterval(interval);
      clearTimeout(this.afterEdit);
      stopWatching();
      stopListening();
    };
  }

  dropRescue(): void {
    this.rescue?.drop();
    this.rescue = undefined;
  }

  private unsaved(): Project | null {
    const { project } = this.app.document.store.getState();
    return project === this.saved ? null : project;
  }

  /** A closing browser tab does not wait for a file to be written. */
  private keepForRescue(): void {
    const project = this.unsaved();
    const drop = project && this.app.files.writeOnNextStart?.(projectPath(project.id), serializeProject(project));
    if (project && drop) this.rescue = { project, drop };
  }

  private async write(): Promise<void> {
    const project = this.unsaved();
    if (!project) return;
    try {
      await writeProject(this.app.files, project);
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      throw new Refusal(`Could not save “${project.name}”`, `${cause}. The last saved version is kept.`);
    }
    this.saved = project;
    if (this.rescue && this.rescue.project.updatedAt <= project.updatedAt) this.dropRescue();
    noteInList(this.app, project);
  }
}

export const autosave = perApp((app) => new Autosave(app));
