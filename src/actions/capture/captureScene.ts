import { Refusal } from '@/src/music/refusal';
import { copyOfScene, fillScene, nextEmptyScene } from '@/src/project/edits/grid';
import { clipById } from '@/src/project/lookup';

import type { App } from '../app';

/** Copies the clips that are playing, and the master effects that are running, into a free row. Gives that scene. */
export function captureScene(app: App): number {
  const { project } = app.document;
  const deck = app.engine.status().launch.decks[0];
  const playing = deck.tracks.map((player) => clipById(project, player.playingClipId ?? ''));
  if (!playing.some(Boolean)) throw new Refusal('Nothing is playing', 'Launch some clips, then capture them.');
  const clips = playing.map(
    (clip) => clip && { name: clip.name, lengthBars: clip.lengthBars, notes: clip.notes, color: clip.color },
  );
  const scene = nextEmptyScene(project, Math.max(...playing.map((clip) => clip?.scene ?? 0)));
  const copy = { ...copyOfScene(project, deck.scene ?? 0), name: undefined, clips };
  app.document.edit('Capture scene', (draft) => fillScene(draft, scene, copy));
  app.notify({ kind: 'success', title: `Captured as scene ${scene + 1}` });
  return scene;
}
