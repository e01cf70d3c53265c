import { Immer } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Project } from './schema';
import { validateProject } from './validate';

/** Changes a draft in place. Throwing, or leaving it invalid, changes nothing. */
export type Recipe = (draft: Project) => void;

export interface HistoryStep {
  label: string;
  project: Project;
}

export interface DocumentState {
  project: Project | null;
  past: HistoryStep[];
  future: HistoryStep[];
  /** Heard on top of the project, but neither saved nor undoable: a sound being tried. */
  audition: Recipe | null;
}

export interface EditOptions {
  /** Edits in a row with the same key are one undo step: a drag, or a take. */
  gesture?: string;
}

const HISTORY_STEPS = 200;

// Freezing would walk every note of a project that has just been opened.
const { produce } = new Immer({ autoFreeze: false });

/** Gives the same object when the recipe changes nothing. */
export function applyRecipe(project: Project, recipe: Recipe): Project {
  return produce(project, (draft) => void recipe(draft));
}

/** The open project and its undo history. */
export class ProjectDocument {
  readonly store: StoreApi<DocumentState> = createStore<DocumentState>(() => ({
    project: null,
    past: [],
    future: [],
    audition: null,
  }));

  private gesture: string | undefined;

  /** For actions that only make sense inside a project. */
  get project(): Project {
    const { project } = this.store.getState();
    if (!project) throw new Error('No project is open');
    return project;
  }

  get isOpen(): boolean {
    return this.store.getState().project !== null;
  }

  open(project: Project | null): void {
    this.gesture = undefined;
    this.store.setState({ project, past: [], future: [], audition: null });
  }

  /** Says whether anything changed. Throws a `Refusal` that names the limit, if the result would break one. */
  edit(label: string, recipe: Recipe, { gesture }: EditOptions = {}): boolean {
    const before = this.project;
    const edited = applyRecipe(before, recipe);
    if (edited === before) return false;
    const project = stamped(validateProject(edited, before));
    const { past } = this.store.getState();
    const continues = gesture !== undefined && gesture === this.gesture;
    this.gesture = gesture;
    const steps = continues ? past : [...past.slice(1 - HISTORY_STEPS), { label, project: before }];
    this.store.setState({ project, past: steps, future: [] });
    return true;
  }

  /** A change that the user did not make, such as a tempo set by a peer. Undo and redo leave it in place. */
  amend(recipe: Recipe): void {
    const edited = applyRecipe(this.project, recipe);
    if (edited === this.project) return;
    const { past, future } = this.store.getState();
    const amended = (step: HistoryStep) => ({ ...step, project: applyRecipe(step.project, recipe) });
    const project = stamped(validateProject(edited, this.project));
    this.store.setState({ project, past: past.map(amended), future: future.map(amended) });
  }

  undo(): void {
    this.travel('past', 'future');
  }

  redo(): void {
    this.travel('future', 'past');
  }

  setAudition(audition: Recipe | null): void {
    this.store.setState({ audition });
  }

  /** The project and all that undo or redo could bring back. */
  versions(): Project[] {
    const { project, past, future } = this.store.getState();
    return project ? [project, ...[...past, ...future].map((step) => step.project)] : [];
  }

  private travel(from: 'past' | 'future', to: 'past' | 'future'): void {
    const state = this.store.getState();
    const step = state[from].at(-1);
    if (!step) return;
    this.gesture = undefined;
    this.store.setState({
      project: stamped(step.project),
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], { label: step.label, project: this.project }],
    });
  }
}

function stamped(project: Project): Project {
  return { ...project, updatedAt: new Date().toISOString() };
}
