import { createStore } from 'zustand/vanilla';

import type { StoreOptions } from '@/src/audio/files/storeAudio';
import { Cancelled } from '@/src/music/refusal';
import { newId } from '@/src/project/ids';

import { perApp, type App } from '../app';

/** An import or a package in the making. */
export interface Transfer {
  id: string;
  title: string;
  share: number;
  cancel(): void;
}

export const transfers = perApp(() => createStore<{ running: Transfer[] }>(() => ({ running: [] })));

export type Progress = StoreOptions;

/** Reports progress, and stops the work there if it has been called off. */
export function advance(progress: Progress, share: number): void {
  if (progress.isCancelled?.()) throw new Cancelled();
  progress.onProgress?.(share);
}

/** The progress of one of several equal steps. */
export function stepOf(progress: Progress, step: number, steps: number): Progress {
  return { ...progress, onProgress: (share) => progress.onProgress?.((step + share) / steps) };
}

/** Shows the work's progress, with Cancel, for as long as it runs. */
export async function withTransfer<T>(app: App, title: string, work: (progress: Progress) => Promise<T>): Promise<T> {
  const store = transfers(app);
  const id = newId();
  const update = (change: (running: Transfer[]) => Transfer[]) =>
    store.setState({ running: change(store.getState().running) });
  let isCancelled = false;
  let shown = 0;
  update((running) => [...running, { id, title, share: 0, cancel: () => (isCancelled = true) }]);
  try {
    return await work({
      isCancelled: () => isCancelled,
      onProgress(share) {
        if (share - shown < 0.01) return;
        shown = share;
        update((running) => running.map((each) => (each.id === id ? { ...each, share } : each)));
      },
    });
  } finally {
    update((running) => running.filter((each) => each.id !== id));
  }
}
