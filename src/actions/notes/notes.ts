import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { ticksOfBars, ticksPerBar } from '@/src/music/time';
import type { EditOptions } from '@/src/project/document';
import { barsToHold, changedNotes, doubledNotes, type NoteChange } from '@/src/project/edits/notes';
import { clipById } from '@/src/project/lookup';
import type { Clip } from '@/src/project/schema';

import type { App } from '../app';

type ClipMusic = Partial<Pick<Clip, 'notes' | 'lengthBars'>>;

function editClip(app: App, clipId: string, label: string, change: (clip: Clip) => ClipMusic, options?: EditOptions) {
  const { project } = app.document;
  const clip = clipById(project, clipId);
  if (!clip) return;
  // Notes are worked out on the plain clip, since a draft would wrap each of its thousands.
  const [index, music] = [project.clips.indexOf(clip), change(clip)];
  app.document.edit(label, (draft) => Object.assign(draft.clips[index]!, music), options);
}

export function changeNotes(app: App, clipId: string, label: string, change: NoteChange, options?: EditOptions): void {
  if (change.added.length + change.removed.length === 0) return;
  editClip(app, clipId, label, (clip) => ({ notes: changedNotes(clip.notes, change) }), options);
}

/** Lengthens the clip if they would lie past its end. */
export function insertNotes(app: App, clipId: string, label: string, added: NoteChange['added']): void {
  if (added.length === 0) return;
  editClip(app, clipId, label, (clip) => ({
    notes: changedNotes(clip.notes, { removed: [], added }),
    lengthBars: Math.max(clip.lengthBars, barsToHold(added, ticksPerBar(app.document.project.timeSig))),
  }));
}

/** Notes past a shorter end are kept, and play again when the clip is lengthened. */
export function setClipBars(app: App, clipId: string, lengthBars: number): void {
  editClip(app, clipId, 'Clip length', () => ({ lengthBars }));
}

export function doubleClip(app: App, clipId: string): void {
  editClip(app, clipId, 'Double clip', ({ notes, lengthBars }) => {
    if (2 * lengthBars > LIMITS.clipBars) throw new Refusal(`A clip has at most ${LIMITS.clipBars} bars`);
    const clipTicks = ticksOfBars(lengthBars, app.document.project.timeSig);
    return { lengthBars: 2 * lengthBars, notes: doubledNotes(notes, clipTicks) };
  });
}
