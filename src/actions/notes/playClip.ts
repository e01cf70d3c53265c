import type { PlayerStatus } from '@/src/audio/status';
import { tickOfBar } from '@/src/music/time';
import { clipById, trackById } from '@/src/project/lookup';

import type { App } from '../app';
import { launchClip } from '../transport';

/** Gets the clip playing unless it already is: from its cell, or else from where the song first uses it. */
export function playClip(app: App, clipId: string, countInTicks = 0): void {
  const { project } = app.document;
  const clip = clipById(project, clipId);
  const track = clip && trackById(project, clip.trackId);
  if (!track) return;
  const { playing, decks } = app.engine.status().launch;
  if (willPlay(decks[0].tracks[track.index], clipId)) return;
  if (clip.scene !== null) {
    app.engine.start({ song: false, countInTicks });
    return launchClip(app, track.index, clip.scene);
  }
  const startBars = project.arrangement.filter((each) => each.clipId === clipId).map((each) => each.startBar);
  const fromTick = tickOfBar(Math.floor(Math.min(...startBars)), project.timeSig);
  if (!playing) return app.engine.start({ song: true, fromTick, countInTicks });
  app.engine.seek(fromTick);
  app.engine.backToSong();
}

export function willPlay(player: PlayerStatus | undefined, clipId: string): boolean {
  return player?.queued === 'nothing' ? player.playingClipId === clipId : player?.queuedClipId === clipId;
}
