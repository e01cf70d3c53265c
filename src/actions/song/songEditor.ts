import { createStore } from 'zustand/vanilla';

import type { Passage } from '@/src/project/edits/range';
import type { Region } from '@/src/project/edits/song';
import type { TickRange } from '@/src/project/edits/spans';
import type { Clip } from '@/src/project/schema';

import { perApp, type App } from '../app';

/** At most one of these is set. */
export interface SongSelection {
  /** Whole bars. */
  range?: TickRange;
  regionId?: string;
  point?: { target: string; index: number };
}

export type SongClipboard = { passage: Passage } | { region: Region; clips: Clip[] };

export interface SongEditorState extends SongSelection {
  clipboard?: SongClipboard;
}

/** What is selected on the timeline, and what was copied from it. Both refer to ids, so they end with the project. */
export const songEditor = perApp((app) => {
  const store = createStore<SongEditorState>(() => ({}));
  app.document.store.subscribe(({ project }, before) => {
    if (project?.id !== before.project?.id) store.setState({}, true);
    else if (project?.timeSig !== before.project?.timeSig) store.setState({ range: undefined });
  });
  return store;
});

export function selectInSong(app: App, { range, regionId, point }: SongSelection = {}): void {
  songEditor(app).setState({ range, regionId, point });
}
