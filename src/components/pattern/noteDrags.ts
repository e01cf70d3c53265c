import { shallow } from 'zustand/shallow';

import { movedNotes, stretchedNotes, withVelocity } from '@/src/project/edits/notes';
import type { Note } from '@/src/project/schema';

import type { Drag, Spot } from '../canvas/canvasTouches';
import { commit, replaceNotes, select, selectedNotes, shownNotes, sound, type NoteEditing } from './noteEditing';
import { marqueeBetween, notesOnStep, notesTouching, pitchAt, stepAt } from './noteLayout';
import { STEM_INSET, velocityAtHeight } from './notePaths';

const STEM_REACH = 10;

export function newNote({ editor, layout }: NoteEditing, { tick, row }: Spot): Note {
  const { velocity, lengthTick } = editor.getState();
  const startTick = stepAt(layout, tick);
  const wanted = layout.isSteps ? layout.stepTicks : (lengthTick ?? layout.stepTicks);
  return {
    pitch: pitchAt(layout, row),
    startTick,
    lengthTick: Math.min(wanted, layout.clipTicks - startTick),
    velocity,
  };
}

const wholeSteps = ({ layout }: NoteEditing, ticks: number) => Math.round(ticks / layout.stepTicks) * layout.stepTicks;

/** Shows what the notes would become, and makes it so when the finger lifts. */
function changing(
  editing: NoteEditing,
  label: string,
  notes: readonly Note[],
  change: (to: Spot) => Note[] | undefined,
): Drag {
  let added = notes;
  return {
    move(to) {
      const next = change(to);
      if (!next) return;
      added = next;
      editing.editor.setState({ preview: { removed: notes, added } });
    },
    end: (kept) => replaceNotes(editing, label, notes, kept ? added : notes),
  };
}

export function moveDrag(editing: NoteEditing, grabbed: Note, from: Spot): Drag {
  const { layout } = editing;
  const notes = selectedNotes(editing);
  let last = { ticks: 0, semitones: 0 };
  return changing(editing, 'Move notes', notes, (to) => {
    const ticks = wholeSteps(editing, to.tick - from.tick);
    const semitones = pitchAt(layout, to.row) - pitchAt(layout, from.row);
    if (ticks === last.ticks && semitones === last.semitones) return undefined;
    const moved = movedNotes(notes, ticks, semitones, layout);
    if (semitones !== last.semitones) sound(editing, [moved[notes.indexOf(grabbed)] ?? grabbed]);
    last = { ticks, semitones };
    return moved;
  });
}

export function resizeDrag(editing: NoteEditing, grabbed: Note, from: Spot): Drag {
  const { layout, editor } = editing;
  const notes = selectedNotes(editing);
  const room = Math.max(0, layout.clipTicks - grabbed.startTick - grabbed.lengthTick);
  let last = 0;
  return changing(editing, 'Resize notes', notes, (to) => {
    const ticks = Math.min(room, wholeSteps(editing, to.tick - from.tick));
    if (ticks === last) return undefined;
    last = ticks;
    const stretched = stretchedNotes(notes, ticks, layout.stepTicks);
    editor.setState({ lengthTick: stretched[notes.indexOf(grabbed)]?.lengthTick ?? null });
    return stretched;
  });
}

/** Draws one long note in the roll, or a run of hits along a pad's row. */
export function drawDrag(editing: NoteEditing, from: Spot): Drag {
  const { layout, editor, clip } = editing;
  const first = newNote(editing, from);
  let [added, lastStep] = [[first], first.startTick];
  const show = () => editor.setState({ selected: [], preview: { removed: [], added } });
  const row = clip.notes.filter((note) => note.pitch === first.pitch);
  sound(editing, added);
  show();
  return {
    move(to) {
      if (stepAt(layout, to.tick) === lastStep) return;
      lastStep = stepAt(layout, to.tick);
      const startTick = Math.min(first.startTick, lastStep);
      const steps = Math.abs(lastStep - first.startTick) / layout.stepTicks + 1;
      added = layout.isSteps
        ? Array.from({ length: steps }, (_, step) => ({
            ...first,
            startTick: startTick + step * layout.stepTicks,
          })).filter((hit) => notesOnStep(layout, row, hit.pitch, hit.startTick).length === 0)
        : [{ ...first, startTick, lengthTick: steps * layout.stepTicks }];
      show();
    },
    end(kept) {
      commit(editing, 'Draw notes', { removed: [], added: kept ? added : [] });
      if (kept && !layout.isSteps) editor.setState({ selected: added, lengthTick: added[0]?.lengthTick ?? null });
    },
  };
}

export function marqueeDrag(editing: NoteEditing, from: Spot): Drag {
  const { editor, layout, clip } = editing;
  const before = editor.getState().selected;
  return {
    move(to) {
      const marquee = marqueeBetween(from, to);
      const touched = notesTouching(layout, clip.notes, marquee);
      if (!shallow(touched, editor.getState().selected)) select(editing, touched);
      editor.setState({ marquee });
    },
    end: (kept) => editor.setState({ marquee: null, ...(!kept && { selected: before }) }),
  };
}

/** The notes that the velocity lane edits: the selection, or else one pad's hits, or else all. */
export function notesOfLane(editing: NoteEditing, selected: readonly Note[], padPitch: number): Note[] {
  const chosen = selectedNotes(editing, selected);
  if (chosen.length > 0) return chosen;
  return shownNotes(editing).filter((note) => !editing.layout.isSteps || note.pitch === padPitch);
}

/** Every stem that the finger passes takes its height. */
export function velocityDrag(editing: NoteEditing, from: Spot): Drag {
  const { selected, padPitch } = editing.editor.getState();
  const { scale } = editing.viewport.time;
  const notes = notesOfLane(editing, selected, padPitch);
  const stemTick = (note: Note) => note.startTick + STEM_INSET / scale;
  let [painted, last] = [notes, from];
  return changing(editing, 'Velocity', notes, (to) => {
    const nearest = notes.reduce((gap, note) => Math.min(gap, Math.abs(stemTick(note) - to.tick)), STEM_REACH / scale);
    const { startTick, endTick } = marqueeBetween(last, to);
    painted = painted.map((note) => {
      const tick = stemTick(note);
      if (Math.abs(tick - to.tick) === nearest) return withVelocity(note, velocityAtHeight(to.row));
      if (tick <= startTick || tick >= endTick) return note;
      const share = (tick - last.tick) / (to.tick - last.tick);
      return withVelocity(note, velocityAtHeight(last.row + (to.row - last.row) * share));
    });
    last = to;
    return painted;
  });
}
