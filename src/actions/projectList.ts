import { createStore } from 'zustand/vanilla';

import type { Project } from '@/src/project/schema';
import { listProjects, summaryOf, type ProjectSummary } from '@/src/storage/projects';

import { perApp, type App } from './app';

export interface ProjectListState {
  loaded: boolean;
  /** Last changed first. */
  projects: ProjectSummary[];
}

export const projectList = perApp(() => createStore<ProjectListState>(() => ({ loaded: false, projects: [] })));

function newestFirst(projects: ProjectSummary[]): ProjectSummary[] {
  return projects.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}

export async function refreshProjectList(app: App): Promise<ProjectSummary[]> {
  const projects = newestFirst(await listProjects(app.files));
  projectList(app).setState({ loaded: true, projects });
  return projects;
}

export function dropFromList(app: App, id: string): void {
  projectList(app).setState(({ projects }) => ({ projects: projects.filter((summary) => summary.id !== id) }));
}

export function noteInList(app: App, project: Project): void {
  projectList(app).setState(({ projects }) => ({
    projects: newestFirst([summaryOf(project), ...projects.filter(({ id }) => id !== project.id)]),
  }));
}
