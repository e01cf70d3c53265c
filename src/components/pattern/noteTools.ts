import { endOfNote } from '@/src/project/edits/notes';
import type { Note } from '@/src/project/schema';

import type { CanvasTool, Drag, Spot } from '../canvas/canvasTouches';
import { drawDrag, marqueeDrag, moveDrag, newNote, resizeDrag, velocityDrag } from './noteDrags';
import { commit, select, selectedNotes, shownNotes, sound, type NoteEditing } from './noteEditing';
import { isOnSheet, noteAt, notesOnStep, pitchAt, stepAt } from './noteLayout';

/** How far outside a note a finger still counts, in points: a tap must leave the next step free to draw on. */
const TAP_REACH = 2;
const GRAB_REACH = 16;
const GRIP_WIDTH = 20;

const isDrawing = ({ editor }: NoteEditing) => ['draw', 'length', 'play'].includes(editor.getState().mode);

function noteNear(editing: NoteEditing, notes: readonly Note[], spot: Spot, points: number): Note | undefined {
  return noteAt(editing.layout, notes, spot, points / editing.viewport.time.scale);
}

export function toggleStep(editing: NoteEditing, spot: Spot): void {
  const { layout, clip, editor } = editing;
  const pitch = pitchAt(layout, spot.row);
  const removed = notesOnStep(layout, clip.notes, pitch, stepAt(layout, spot.tick));
  const added = removed.length > 0 ? [] : [newNote(editing, spot)];
  sound(editing, added);
  commit(editing, removed.length > 0 ? 'Delete note' : 'Draw note', { removed, added });
  editor.setState({ padPitch: pitch, selected: [] });
}

/** While drawing, a second tap deletes the note. With the other tools, taps add to the selection and take from it. */
export function tapNote(editing: NoteEditing, note: Note): void {
  const selected = selectedNotes(editing);
  if (!selected.includes(note)) {
    sound(editing, [note]);
    select(editing, editing.editor.getState().mode === 'select' ? [...selected, note] : [note]);
    editing.editor.setState({ lengthTick: note.lengthTick, ...(editing.layout.isSteps && { padPitch: note.pitch }) });
  } else if (isDrawing(editing)) {
    commit(editing, 'Delete note', { removed: [note], added: [] });
  } else {
    select(
      editing,
      selected.filter((each) => each !== note),
    );
  }
}

function dragOfNote(editing: NoteEditing, note: Note, spot: Spot): Drag {
  if (!selectedNotes(editing).includes(note)) {
    sound(editing, [note]);
    select(editing, [note]);
  }
  const gripTicks = Math.min(note.lengthTick / 3, GRIP_WIDTH / editing.viewport.time.scale);
  const byItsEnd =
    !editing.layout.isSteps && spot.tick > Math.min(endOfNote(note), editing.layout.clipTicks) - gripTicks;
  return (byItsEnd ? resizeDrag : moveDrag)(editing, note, spot);
}

/** A finger moves only notes that are selected or held, so a swipe across a busy clip scrolls it. */
export function sheetTool(editing: NoteEditing): CanvasTool {
  const { layout, clip, editor } = editing;
  const dragOfSpace = (spot: Spot) =>
    isDrawing(editing) ? (isOnSheet(layout, spot) ? drawDrag(editing, spot) : undefined) : marqueeDrag(editing, spot);
  return {
    tap(spot) {
      if (!isOnSheet(layout, spot)) return select(editing, []);
      if (layout.isSteps && isDrawing(editing)) return toggleStep(editing, spot);
      const note = noteNear(editing, clip.notes, spot, isDrawing(editing) ? TAP_REACH : GRAB_REACH / 2);
      if (note) return tapNote(editing, note);
      const added = isDrawing(editing) ? [newNote(editing, spot)] : [];
      sound(editing, added);
      commit(editing, 'Draw note', { removed: [], added });
      select(editing, added);
    },
    grab(spot, precise) {
      const note = precise
        ? noteNear(editing, clip.notes, spot, TAP_REACH)
        : noteNear(editing, selectedNotes(editing), spot, GRAB_REACH);
      if (note) return dragOfNote(editing, note, spot);
      return editor.getState().mode === 'select' ? marqueeDrag(editing, spot) : undefined;
    },
    hold(spot) {
      const note = noteNear(editing, clip.notes, spot, TAP_REACH);
      if (!note) return dragOfSpace(spot);
      // A slow tap on a lit step must still turn it off.
      return layout.isSteps && isDrawing(editing) ? undefined : dragOfNote(editing, note, spot);
    },
  };
}

/** A key or a pad's name sounds it, and with the Select tool selects its notes. */
export function tapRow(editing: NoteEditing, pitch: number): void {
  const { editor, layout } = editing;
  const { mode, velocity } = editor.getState();
  sound(editing, [{ pitch, velocity }]);
  if (layout.isSteps) editor.setState({ padPitch: pitch, selected: [] });
  if (mode === 'select')
    select(
      editing,
      shownNotes(editing).filter((note) => note.pitch === pitch),
    );
}

export function velocityTool(editing: NoteEditing): CanvasTool {
  return {
    tap(spot) {
      const drag = velocityDrag(editing, spot);
      drag.move(spot);
      drag.end(true);
    },
    grab: (spot) => velocityDrag(editing, spot),
  };
}
