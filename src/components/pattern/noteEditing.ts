import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { App } from '@/src/actions/app';
import { changeNotes } from '@/src/actions/notes/notes';
import { soundNotes } from '@/src/actions/notes/soundNotes';
import { FIRST_PAD_NOTE } from '@/src/music/limits';
import { TICKS_PER_SIXTEENTH } from '@/src/music/time';
import type { NoteChange } from '@/src/project/edits/notes';
import type { Clip, Note, Track } from '@/src/project/schema';

import type { Viewport } from '../canvas/viewport';
import { isShown, type Marquee, type NoteLayout } from './noteLayout';

export type NoteMode = 'draw' | 'select' | 'move' | 'velocity' | 'length' | 'play';

export interface NoteEditorState {
  mode: NoteMode;
  stepTicks: number;
  /** What the next note is drawn with. Without a length of its own, it is one step long. */
  velocity: number;
  lengthTick: number | null;
  /** The pad whose hits the velocity lane shows. */
  padPitch: number;
  /** May hold notes that an undo has since taken away. */
  selected: readonly Note[];
  /** A drag under way. The document changes only when it is dropped. */
  preview: NoteChange | null;
  marquee: Marquee | null;
}

export function createNoteEditor(): StoreApi<NoteEditorState> {
  return createStore<NoteEditorState>(() => ({
    mode: 'draw',
    stepTicks: TICKS_PER_SIXTEENTH,
    velocity: 100,
    lengthTick: null,
    padPitch: FIRST_PAD_NOTE,
    selected: [],
    preview: null,
    marquee: null,
  }));
}

/** All that the pattern editor's tools and panels work on. */
export interface NoteEditing {
  app: App;
  clip: Clip;
  track: Track;
  timeSig: string;
  layout: NoteLayout;
  viewport: Viewport;
  editor: StoreApi<NoteEditorState>;
}

export const shownNotes = ({ clip, layout }: NoteEditing): Note[] => clip.notes.filter((note) => isShown(layout, note));

export function selectedNotes(editing: NoteEditing, selected = editing.editor.getState().selected): Note[] {
  const chosen = new Set(selected);
  return chosen.size === 0 ? [] : shownNotes(editing).filter((note) => chosen.has(note));
}

/** A command with nothing selected applies to the whole clip. */
export function selectedOrAll(editing: NoteEditing): Note[] {
  const selected = selectedNotes(editing);
  return selected.length > 0 ? selected : shownNotes(editing);
}

export function select({ editor }: NoteEditing, selected: readonly Note[]): void {
  editor.setState({ selected });
}

export function sound({ app, track }: NoteEditing, notes: readonly Pick<Note, 'pitch' | 'velocity'>[]): void {
  soundNotes(app, track.index, notes);
}

export function commit({ app, clip, editor }: NoteEditing, label: string, change: NoteChange): void {
  editor.setState({ preview: null });
  changeNotes(app, clip.id, label, change);
}

/** Swaps each note for the one at the same index, and keeps it selected if it was. */
export function replaceNotes(
  editing: NoteEditing,
  label: string,
  removed: readonly Note[],
  added: readonly Note[],
): void {
  const isSame = (note: Note, index: number) => shallow(note, removed[index]);
  if (added.every(isSame)) return editing.editor.setState({ preview: null });
  const successors = new Map(removed.map((note, index) => [note, added[index] ?? note]));
  const selected = selectedNotes(editing).map((note) => successors.get(note) ?? note);
  commit(editing, label, { removed, added });
  select(editing, selected);
}
