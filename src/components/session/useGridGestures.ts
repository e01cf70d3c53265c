import { useMemo } from 'react';

import type { App } from '@/src/actions/app';
import { selectTrack } from '@/src/actions/selectedTrack';
import { launchClip, launchScene, stopTrack } from '@/src/actions/transport';
import { attempt } from '@/src/components/controls';
import { openClip, openPart } from '@/src/components/shell/navigation';
import { useApp } from '@/src/hooks/useApp';
import type { Cell } from '@/src/project/edits/grid';
import { clipAt } from '@/src/project/lookup';

import { showCellMenu, showSceneMenu, showTrackMenu, startClip } from './gridMenus';
import { sessionView } from './sessionView';

export type GridGestures = ReturnType<typeof gridGestures>;

// They read the state when they run, so no cell renders again for the sake of its handlers.
function gridGestures(app: App) {
  const editing = () => sessionView(app).getState().editing;
  return {
    tapCell(cell: Cell) {
      selectTrack(app, cell.track);
      const clip = clipAt(app.document.project, cell.track, cell.scene);
      if (clip && editing()) openClip(app, clip.id);
      else if (clip) void attempt(() => launchClip(app, cell.track, cell.scene));
      else if (editing()) void attempt(() => startClip(app, cell));
      else showCellMenu(app, cell);
    },
    holdCell: (cell: Cell) => showCellMenu(app, cell),
    tapScene(scene: number) {
      if (editing()) showSceneMenu(app, scene);
      else void attempt(() => launchScene(app, scene));
    },
    holdScene: (scene: number) => showSceneMenu(app, scene),
    tapTrack: (track: number) => openPart(app, track),
    holdTrack: (track: number) => showTrackMenu(app, track),
    stopTrack: (track: number) => void attempt(() => stopTrack(app, track)),
  };
}

export function useGridGestures(): GridGestures {
  const app = useApp();
  return useMemo(() => gridGestures(app), [app]);
}
