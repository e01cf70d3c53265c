import type { EngineEvent } from '@/src/audio/status';
import { amp, OPEN_FILTER } from '@/src/library/factory/instrumentPresetParts';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import type { Note, Placement, Project } from '@/src/project/schema';

/** At the default 120 BPM in 4/4. */
export const BAR_FRAMES = 96_000;
export const BAR_TICKS = 3840;

export const note = (pitch: number, startTick = 0, lengthTick = 60): Note => ({
  pitch,
  startTick,
  lengthTick,
  velocity: 100,
});

/** Sounds for exactly as long as its note, so that onsets and hanging notes both show. */
export const organ = () => newLayer('synth', { ...OPEN_FILTER, ...amp(0.001, 0.1, 1, 0.005) });

/** Names the cell that played it. */
export const pitchOfCell = (track: number, scene: number) => 40 + 10 * track + scene;

/** Each cell is one bar with a short note at its start. */
export function gridProject(tracks = 2, scenes = 2): Project {
  const project = bareProject('Grid');
  for (const track of project.tracks.slice(0, tracks)) {
    track.layers = [organ()];
    for (let scene = 0; scene < scenes; scene++) {
      const notes = [note(pitchOfCell(track.index, scene))];
      project.clips.push(newClip(track, scene, { id: `clip-${track.index}-${scene}`, notes }));
    }
  }
  return project;
}

export function placed(project: Project, track: number, scene: number, startBar: number, lengthBars = 1): Placement {
  const [trackId, clipId] = [project.tracks[track]!.id, `clip-${track}-${scene}`];
  return { id: `placement-${track}-${startBar}`, trackId, clipId, startBar, lengthBars, offsetTick: 0 };
}

/** The pitches that a track started, each with the bars that had passed since the transport started. */
export function played(events: EngineEvent[], track = 0): [bars: number, pitch: number][] {
  return events.flatMap((event): [number, number][] =>
    event.type === 'note' && event.track === track && event.velocity > 0
      ? [[event.clockTick / BAR_TICKS, event.pitch]]
      : [],
  );
}
