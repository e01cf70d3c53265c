import { useStore } from 'zustand';

import { previewStates, type PreviewState } from '@/src/actions/library/previews';
import { libraryOf } from '@/src/actions/library/state';
import type { LibraryEntry } from '@/src/library/entries';
import { FACTORY_ENTRY_BY_ID } from '@/src/library/factory';
import type { LibraryState } from '@/src/library/library';

import { useApp } from './useApp';

export function useLibrary<T>(select: (library: LibraryState) => T): T {
  return useStore(libraryOf(useApp()).store, select);
}

export function useEntry(id: string | null | undefined): LibraryEntry | undefined {
  return useLibrary(({ entries }) => (id ? (FACTORY_ENTRY_BY_ID.get(id) ?? entries.get(id)) : undefined));
}

export function usePreviewState(entry: LibraryEntry): PreviewState | undefined {
  return useStore(previewStates(useApp()), ({ of }) => of.get(entry));
}
