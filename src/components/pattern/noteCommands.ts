import { createStore } from 'zustand/vanilla';

import { perApp } from '@/src/actions/app';
import { insertNotes } from '@/src/actions/notes/notes';
import { ticksPerBar, ticksPerBeat } from '@/src/music/time';
import { movedNotes, quantizedNotes, repeatedNotes, stretchedNotes, timeSpan } from '@/src/project/edits/notes';
import type { Note } from '@/src/project/schema';

import { commit, replaceNotes, select, selectedNotes, selectedOrAll, sound, type NoteEditing } from './noteEditing';
import { rowOf } from './noteLayout';

/** It outlives the editor, so notes can be carried to another clip. */
export const noteClipboard = perApp(() => createStore<{ notes: Note[] }>(() => ({ notes: [] })));

export function shiftNotes(editing: NoteEditing, steps: number, semitones: number): void {
  const { layout, viewport } = editing;
  const notes = selectedOrAll(editing);
  const moved = movedNotes(notes, steps * layout.stepTicks, semitones, layout);
  replaceNotes(editing, semitones === 0 ? 'Move notes' : 'Transpose', notes, moved);
  const [first] = moved;
  if (!first || semitones === 0) return;
  sound(
    editing,
    moved.filter((note) => note.startTick === first.startTick),
  );
  viewport.revealRow(rowOf(layout, first.pitch));
}

export function stretchNotes(editing: NoteEditing, steps: number): void {
  const { stepTicks } = editing.layout;
  const notes = selectedOrAll(editing);
  replaceNotes(editing, 'Resize notes', notes, stretchedNotes(notes, steps * stepTicks, stepTicks));
}

export function quantizeNotes(editing: NoteEditing): void {
  const { stepTicks, clipTicks } = editing.layout;
  const notes = selectedOrAll(editing);
  replaceNotes(editing, 'Quantize', notes, quantizedNotes(notes, stepTicks, clipTicks));
}

export function deleteSelected(editing: NoteEditing): void {
  commit(editing, 'Delete notes', { removed: selectedNotes(editing), added: [] });
}

function insertAndShow(editing: NoteEditing, label: string, notes: Note[]): void {
  insertNotes(editing.app, editing.clip.id, label, notes);
  select(editing, notes);
  // By the next frame the canvas has grown with the clip.
  requestAnimationFrame(() => editing.viewport.revealTime(timeSpan(notes).startTick));
}

/** A short figure repeats on the next step or beat, and a phrase on the next bar. */
export function duplicateSelected(editing: NoteEditing): void {
  const notes = selectedNotes(editing);
  const { startTick, endTick } = timeSpan(notes);
  const [bar, beat] = [ticksPerBar(editing.timeSig), ticksPerBeat(editing.timeSig)];
  const length = endTick - startTick;
  const unit = length > bar / 2 ? bar : length > beat / 2 ? beat : editing.layout.stepTicks;
  insertAndShow(editing, 'Duplicate notes', repeatedNotes(notes, unit));
}

/** They are kept from the start of their first bar. */
export function copyNotes(editing: NoteEditing): void {
  const notes = selectedOrAll(editing);
  const { startTick } = timeSpan(notes);
  const barLine = startTick - (startTick % ticksPerBar(editing.timeSig));
  noteClipboard(editing.app).setState({
    notes: notes.map((note) => ({ ...note, startTick: note.startTick - barLine })),
  });
}

/** Into the first bar in view. */
export function pasteNotes(editing: NoteEditing): void {
  const bar = ticksPerBar(editing.timeSig);
  const barLine = Math.min(editing.layout.clipTicks - bar, Math.round(editing.viewport.time.at(0) / bar) * bar);
  const { notes } = noteClipboard(editing.app).getState();
  insertAndShow(
    editing,
    'Paste notes',
    notes.map((note) => ({ ...note, startTick: note.startTick + barLine })),
  );
}
