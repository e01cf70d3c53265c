import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { previewPeaks, type Preview } from '@/src/actions/library/previews';
import { previewPlayer } from '@/src/actions/samples/previewPlayer';
import { useApp } from '@/src/hooks/useApp';
import type { LibraryEntry } from '@/src/library/entries';

/** Whether a preview is playing, and how far it has come: a share of its length, which moves without a render. */
export function usePlayback(preview: Preview | undefined) {
  const { state } = previewPlayer(useApp());
  const path = preview?.filePath;
  const isPlaying = useStore(state, ({ filePath }) => filePath === path);
  const position = useSharedValue(0);
  useEffect(
    () =>
      state.subscribe((now, before) => {
        if (now.filePath === path) position.set(now.position);
        // A pause keeps its place, and the end goes back to the start.
        else if (before.filePath === path && before.position > 0.999) position.set(0);
      }),
    [state, path, position],
  );
  return { isPlaying, position };
}

const NO_PEAKS: number[] = [];

export function usePeaks(entry: LibraryEntry, preview: Preview | undefined): number[] {
  const app = useApp();
  const [peaks, setPeaks] = useState(NO_PEAKS);
  useEffect(() => {
    // A sample that cannot be read says so when it is played.
    if (preview && !preview.note) previewPeaks(app, entry, preview).then(setPeaks, () => {});
  }, [app, entry, preview]);
  return preview?.note?.peaks ?? peaks;
}
