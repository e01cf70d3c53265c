import { router } from 'expo-router';

import type { App } from '@/src/actions/app';
import { selectTrack } from '@/src/actions/selectedTrack';

export type ProjectTab = 'session' | 'song' | 'mixer' | 'perform';

const projectPath = (app: App) => `/project/${app.document.project.id}`;

/** A page opened by its address has nothing behind it, so it falls back to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function showProjects(): void {
  router.dismissTo('/');
}

/** Leaves only the project list behind it, whatever was open before. */
export function showProject(projectId: string): void {
  const path = `/project/${projectId}`;
  if (!router.canDismiss()) return router.push(path);
  router.dismissTo('/');
  router.push(path);
}

export function showTab(app: App, tab: ProjectTab): void {
  router.replace(tab === 'session' ? projectPath(app) : `${projectPath(app)}/${tab}`);
}

export function openClip(app: App, clipId: string): void {
  router.navigate(`${projectPath(app)}/clip/${clipId}`);
}

export function openPart(app: App, track: number): void {
  selectTrack(app, track);
  router.navigate(`${projectPath(app)}/part/${track}`);
}

export function openSettings(): void {
  router.navigate('/settings');
}
