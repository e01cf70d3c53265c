import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { activation, attempt, toggled } from '@/src/components/controls';
import { noteName } from '@/src/music/units';

import { cellsIn } from '../canvas/axis';
import { placeName } from '../canvas/paths';
import { useArea, type Canvas } from '../canvas/useCanvas';
import type { Area } from '../canvas/viewport';
import { shownNotes, type NoteEditing } from './noteEditing';
import { rowOf, stepCount, stepOfNote } from './noteLayout';
import { notesInArea } from './notePaths';
import { tapNote, toggleStep } from './noteTools';
import { padNames } from './padNames';

const MOST_STEPS = 32;
const MOST_NOTES = 64;

interface AssistiveProps {
  editing: NoteEditing;
  /** The scales that the sheet is drawn at. */
  area: Area;
  inView: Area;
}

/** Invisible buttons over the drawing, for screen readers and keyboards. They change only once scrolling rests. */
export function AssistiveNotes({ canvas, editing, area }: Omit<AssistiveProps, 'inView'> & { canvas: Canvas }) {
  const inView = useArea(canvas, 'rested');
  if (inView?.time.scale !== area.time.scale || inView.rows.scale !== area.rows.scale) return null;
  const Buttons = editing.layout.isSteps ? StepButtons : NoteButtons;
  return <Buttons editing={editing} inView={inView} />;
}

function StepButtons({ editing, inView }: Omit<AssistiveProps, 'area'>) {
  const { layout } = editing;
  // The rows keep one handler, so that a tap renders its own row alone.
  const latest = useRef(editing);
  useLayoutEffect(() => void (latest.current = editing));
  const onToggle = useCallback(
    (row: number, tick: number) => attempt(() => toggleStep(latest.current, { row, tick })),
    [],
  );

  const steps = cellsIn(inView.time, layout.stepTicks, stepCount(layout)).slice(0, MOST_STEPS);
  const lit = new Set(
    shownNotes(editing).map((note) => stepOfNote(layout, note) * layout.rowCount + rowOf(layout, note.pitch)),
  );
  return padNames(editing.track).map((name, row) => (
    <StepRow
      key={row}
      name={name}
      row={row}
      firstStep={steps[0] ?? 0}
      lit={steps.map((step) => Number(lit.has(step * layout.stepTicks * layout.rowCount + row))).join('')}
      stepTicks={layout.stepTicks}
      width={layout.stepTicks * inView.time.scale}
      height={inView.rows.scale}
      onToggle={onToggle}
    />
  ));
}

interface StepRowProps {
  name: string;
  row: number;
  firstStep: number;
  /** A 1 or a 0 for each step. */
  lit: string;
  stepTicks: number;
  width: number;
  height: number;
  onToggle: (row: number, tick: number) => void;
}

const StepRow = memo(function StepRow({ name, row, firstStep, lit, stepTicks, width, height, onToggle }: StepRowProps) {
  return [...lit].map((digit, index) => {
    const step = firstStep + index;
    return (
      <View
        key={step}
        {...activation(() => onToggle(row, step * stepTicks))}
        {...toggled(digit === '1')}
        testID={`step-${row}-${step}`}
        aria-label={`${name}, step ${step + 1}`}
        style={{ position: 'absolute', left: step * width, top: row * height, width, height }}
      />
    );
  });
});

function NoteButtons({ editing, inView }: Omit<AssistiveProps, 'area'>) {
  const { layout, clip, timeSig, editor } = editing;
  const { time, rows } = inView;
  const selected = new Set(useStore(editor, (state) => state.selected));
  return notesInArea(layout, clip.notes, inView)
    .sort((a, b) => a.startTick - b.startTick || a.pitch - b.pitch)
    .slice(0, MOST_NOTES)
    .map((note, index) => (
      <View
        key={index}
        {...activation(() => attempt(() => tapNote(editing, note)))}
        {...toggled(selected.has(note))}
        testID={`note-${note.pitch}-${note.startTick}`}
        aria-label={`${noteName(note.pitch)} at bar ${placeName(note.startTick, timeSig)}, velocity ${note.velocity}`}
        style={{
          position: 'absolute',
          left: note.startTick * time.scale,
          top: rowOf(layout, note.pitch) * rows.scale,
          width: note.lengthTick * time.scale,
          height: rows.scale,
        }}
      />
    ));
}
