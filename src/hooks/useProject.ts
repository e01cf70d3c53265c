import { useStore } from 'zustand';

import { bareProject } from '@/src/project/create';
import type { Project } from '@/src/project/schema';

import { useApp } from './useApp';

// A screen may render once more between its project closing and the router removing it.
const NO_PROJECT = bareProject('No project');

/** Renders again only when the selected part changes, so the selector must not build a new object. */
export function useProject<T>(select: (project: Project) => T): T {
  return useStore(useApp().document.store, ({ project }) => select(project ?? NO_PROJECT));
}
