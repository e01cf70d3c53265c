import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { App } from '@/src/actions/app';
import type { FolderId } from '@/src/library/folders';
import type { Destination } from '@/src/library/placing';
import type { SortOrder } from '@/src/library/search';

export interface BrowserView {
  /** Null shows the tree of folders, on a phone. */
  folder: FolderId | null;
  category: string | null;
  query: string;
  order: SortOrder;
  /** The row that has opened into its preview. */
  openId: string | null;
  /** Null outside select mode. */
  selection: ReadonlySet<string> | null;
  /** Where the open row is being tried. */
  trying: Destination | null;
  dialog: { type: 'info' | 'details'; id: string } | null;
}

/** One visit to the Browser. */
export interface Visit {
  app: App;
  /** Where Load puts things. Without one, it asks. */
  to: Destination | undefined;
  view: StoreApi<BrowserView>;
}

export function newView(folder: FolderId | null): Visit['view'] {
  const closed = { openId: null, selection: null, trying: null, dialog: null };
  return createStore<BrowserView>(() => ({ folder, category: null, query: '', order: 'name', ...closed }));
}

export const VisitContext = createContext<Visit | null>(null);

export function useVisit(): Visit {
  return useContext(VisitContext)!;
}

export function useView<T>(select: (view: BrowserView) => T): T {
  return useStore(useVisit().view, select);
}
