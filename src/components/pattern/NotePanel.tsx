import { View } from 'react-native';
import { useStore } from 'zustand';

import { doubleClip, setClipBars } from '@/src/actions/notes/notes';
import { attempt, Button, NumberField, Pills, RoundButton, Slider, type IconName } from '@/src/components/controls';
import { LIMITS } from '@/src/music/limits';
import { HIGHEST_VELOCITY, withVelocity } from '@/src/project/edits/notes';

import { PanelRow } from '../canvas/EditorBars';
import { RecordOptions } from '../recording/RecordOptions';
import {
  copyNotes,
  deleteSelected,
  duplicateSelected,
  noteClipboard,
  pasteNotes,
  quantizeNotes,
  shiftNotes,
  stretchNotes,
} from './noteCommands';
import { replaceNotes, select, selectedNotes, shownNotes, sound, type NoteEditing, type NoteMode } from './noteEditing';
import { RESOLUTIONS } from './noteLayout';

interface PanelProps {
  editing: NoteEditing;
}

const OCTAVE = 12;
const USUAL_BARS = [1, 2, 4, 8, 16];

function useSelectedNotes(editing: NoteEditing) {
  return selectedNotes(
    editing,
    useStore(editing.editor, (state) => state.selected),
  );
}

function DrawPanel({ editing: { editor, layout } }: PanelProps) {
  return (
    <Pills
      label="Step resolution"
      options={RESOLUTIONS}
      value={layout.stepTicks}
      onChange={(stepTicks) => editor.setState({ stepTicks, lengthTick: null })}
    />
  );
}

function SelectPanel({ editing }: PanelProps) {
  const count = useSelectedNotes(editing).length;
  const canPaste = useStore(noteClipboard(editing.app), (clipboard) => clipboard.notes.length > 0);
  const command = (icon: IconName, label: string, run: (editing: NoteEditing) => void, enabled: boolean) => (
    <RoundButton icon={icon} label={label} disabled={!enabled} onPress={() => attempt(() => run(editing))} />
  );
  return (
    <PanelRow>
      <Button
        title={count > 0 ? 'None' : 'All'}
        label={count > 0 ? `Deselect ${count}` : 'Select all'}
        onPress={() => select(editing, count > 0 ? [] : shownNotes(editing))}
      />
      {command('duplicate', 'Duplicate notes', duplicateSelected, count > 0)}
      {command('copy', 'Copy notes', copyNotes, count > 0)}
      {command('paste', 'Paste notes', pasteNotes, canPaste)}
      {command('delete', 'Delete notes', deleteSelected, count > 0)}
    </PanelRow>
  );
}

function MovePanel({ editing }: PanelProps) {
  const { isSteps } = editing.layout;
  const isEmpty = editing.clip.notes.length === 0;
  const pressed = (run: () => void) => ({ disabled: isEmpty, onPress: () => attempt(run) });
  const shift = (steps: number, semitones: number) => pressed(() => shiftNotes(editing, steps, semitones));
  return (
    <PanelRow>
      <RoundButton icon="arrowUp" label={isSteps ? 'Up a pad' : 'Up a semitone'} {...shift(0, isSteps ? -1 : 1)} />
      <RoundButton
        icon="arrowDown"
        label={isSteps ? 'Down a pad' : 'Down a semitone'}
        {...shift(0, isSteps ? 1 : -1)}
      />
      {!isSteps && <Button title="+12" label="Up an octave" {...shift(0, OCTAVE)} />}
      {!isSteps && <Button title="−12" label="Down an octave" {...shift(0, -OCTAVE)} />}
      <RoundButton icon="arrowLeft" label="A step earlier" {...shift(-1, 0)} />
      <RoundButton icon="arrowRight" label="A step later" {...shift(1, 0)} />
      <Button title="Quantize" {...pressed(() => quantizeNotes(editing))} />
      {!isSteps && <Button title="Shorter" {...pressed(() => stretchNotes(editing, -1))} />}
      {!isSteps && <Button title="Longer" {...pressed(() => stretchNotes(editing, 1))} />}
    </PanelRow>
  );
}

/** Sets the selection's velocity, and that of the notes drawn next. */
function VelocityPanel({ editing }: PanelProps) {
  const { editor } = editing;
  const selected = useSelectedNotes(editing);
  const next = useStore(editor, (state) => state.velocity);
  const velocityAt = (position: number) => Math.round(1 + position * (HIGHEST_VELOCITY - 1));
  const changed = (position: number) => selected.map((note) => withVelocity(note, velocityAt(position)));
  return (
    <View className="pl-4 pr-2 pt-1">
      <Slider
        label={selected.length > 0 ? 'Selected' : 'New notes'}
        accessibilityLabel="Velocity"
        layout="stacked"
        value={((selected[0]?.velocity ?? next) - 1) / (HIGHEST_VELOCITY - 1)}
        format={(position) => String(velocityAt(position))}
        onMove={(position) =>
          selected.length > 0 && editor.setState({ preview: { removed: selected, added: changed(position) } })
        }
        onCommit={(position) => {
          editor.setState({ velocity: velocityAt(position) });
          replaceNotes(editing, 'Velocity', selected, changed(position));
          sound(editing, changed(position).slice(0, 1));
        }}
      />
    </View>
  );
}

function LengthPanel({ editing: { app, clip } }: PanelProps) {
  const setBars = (bars: number) => attempt(() => setClipBars(app, clip.id, bars));
  return (
    <PanelRow>
      <NumberField
        label="Clip length"
        unit={clip.lengthBars === 1 ? 'bar' : 'bars'}
        value={clip.lengthBars}
        min={1}
        max={LIMITS.clipBars}
        width={52}
        onCommit={setBars}
      />
      <Button
        title="×2"
        label="Double the clip"
        disabled={2 * clip.lengthBars > LIMITS.clipBars}
        onPress={() => attempt(() => doubleClip(app, clip.id))}
      />
      <View className="-ml-3">
        <Pills
          label="Bars"
          options={USUAL_BARS.map((value) => ({ value, label: String(value) }))}
          value={clip.lengthBars}
          onChange={setBars}
        />
      </View>
    </PanelRow>
  );
}

const PANELS = {
  draw: DrawPanel,
  select: SelectPanel,
  move: MovePanel,
  velocity: VelocityPanel,
  length: LengthPanel,
  play: RecordOptions,
};

export function NotePanel({ editing, mode }: PanelProps & { mode: NoteMode }) {
  const Panel = PANELS[mode];
  return <Panel editing={editing} />;
}
