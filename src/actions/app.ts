import type { AudioEngine } from '@/src/audio/audioEngine';
import { Cancelled, Refusal } from '@/src/music/refusal';
import type { ProjectDocument } from '@/src/project/document';
import type { SettingsStore } from '@/src/settings/settings';
import type { FileStore } from '@/src/storage/fileStore';

import type { Platform } from './platform';

export interface Notice {
  kind: 'info' | 'success' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; run(): void };
}

/** What every action works on. Screens and the command-line tool each make one. */
export interface App {
  platform: Platform;
  files: FileStore;
  engine: AudioEngine;
  document: ProjectDocument;
  settings: SettingsStore;
  notify(notice: Notice): void;
}

/** Declares a feature's own state, which is made on first use and kept for the app's life. */
export function perApp<T>(create: (app: App) => T): (app: App) => T {
  const made = new WeakMap<App, T>();
  return (app) => {
    if (!made.has(app)) made.set(app, create(app));
    return made.get(app) as T;
  };
}

export function report(app: App, error: unknown): void {
  if (error instanceof Cancelled) return;
  const title = error instanceof Error ? error.message : String(error);
  app.notify({ kind: 'error', title, detail: error instanceof Refusal ? error.detail : undefined });
}

/** Actions throw. Screens run them through this, which starts the action at once and shows any failure as a toast. */
export async function attempt<T>(app: App, action: () => T | Promise<T>): Promise<T | undefined> {
  try {
    return await action();
  } catch (error) {
    report(app, error);
    return undefined;
  }
}
