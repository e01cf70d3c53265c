import { ticksOfBars } from '@/src/music/time';
import { trackById } from '@/src/project/lookup';
import type { Note, Project } from '@/src/project/schema';

import type { Command } from '../commands';

interface MirroredClip {
  notes: Note[];
  lengthTicks: number;
  gridTrack: number;
}

function packed(notes: Note[]): Int32Array {
  const fields = new Int32Array(notes.length * 4);
  let at = 0;
  for (const note of notes) {
    fields[at++] = note.startTick;
    fields[at++] = note.lengthTick;
    fields[at++] = note.pitch;
    fields[at++] = note.velocity;
  }
  return fields;
}

export class ClipMirror {
  private readonly clips = new Map<string, MirroredClip>();
  // Handles outlive their clips, since an event about a clip may arrive after it has been deleted.
  private readonly handles = new Map<string, number>();
  private readonly ids: string[] = [];

  handleOf(clipId: string): number {
    if (!this.handles.has(clipId)) this.handles.set(clipId, this.ids.push(clipId));
    return this.handles.get(clipId) ?? 0;
  }

  idOf(handle: number): string | null {
    return this.ids[handle - 1] ?? null;
  }

  update(project: Project, commands: Command[]): void {
    const removed = new Set(this.clips.keys());
    for (const { id, notes, lengthBars, scene, trackId } of project.clips) {
      removed.delete(id);
      const lengthTicks = ticksOfBars(lengthBars, project.timeSig);
      const gridTrack = scene === null ? -1 : (trackById(project, trackId)?.index ?? -1);
      const old = this.clips.get(id);
      if (old?.notes === notes && old.lengthTicks === lengthTicks && old.gridTrack === gridTrack) continue;
      this.clips.set(id, { notes, lengthTicks, gridTrack });
      commands.push({ op: 'setClip', clip: this.handleOf(id), gridTrack, lengthTicks, notes: packed(notes) });
    }
    for (const id of removed) {
      this.clips.delete(id);
      commands.push({ op: 'removeClip', clip: this.handleOf(id) });
    }
  }
}
