import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { playNote, releaseNote } from '@/src/actions/liveNotes';
import { playClip } from '@/src/actions/notes/playClip';
import { finishNoteRecording, noteRecording, recordNotes } from '@/src/actions/recording/noteRecording';
import { selectTrack } from '@/src/actions/selectedTrack';
import {
  Button,
  EmptyState,
  Keyboard,
  PadGrid,
  RoundButton,
  Screen,
  ScreenHeader,
  ToolStrip,
  type Tool,
} from '@/src/components/controls';
import { useAction, useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { FIRST_PAD_NOTE } from '@/src/music/limits';
import { ticksOfBars } from '@/src/music/time';
import { clipById, isDrumTrack, trackById } from '@/src/project/lookup';
import type { Clip, Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

import { EditorBars } from '../canvas/EditorBars';
import { useCanvas } from '../canvas/useCanvas';
import { goBack } from '../shell/navigation';
import { UndoRedo } from '../shell/UndoRedo';
import { TransportBar } from '../transport/TransportBar';
import { NoteCanvas } from './NoteCanvas';
import { createNoteEditor, type NoteEditing, type NoteMode } from './noteEditing';
import { noteLayout } from './noteLayout';
import { NotePanel } from './NotePanel';
import { middlePitch } from './notePlan';
import { padNames } from './padNames';
import { patternMenu } from './patternMenu';

export function PatternScreen({ clipId }: { clipId: string }) {
  const clip = useProject((project) => clipById(project, clipId));
  const track = useProject((project) => trackById(project, clip?.trackId ?? ''));
  const [choseSteps, setChoseSteps] = useState<boolean>();
  if (!clip || !track) {
    return (
      <Screen>
        <ScreenHeader title="Clip" right={<UndoRedo />} onDone={goBack} />
        <EmptyState icon="note" title="This clip is gone" hint="It was deleted, or its making was undone.">
          <Button title="Go back" kind="accent" large onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const isSteps = choseSteps ?? isDrumTrack(track);
  return (
    <PatternEditor
      key={`${clip.id} ${isSteps}`}
      clip={clip}
      track={track}
      isSteps={isSteps}
      onSwitchView={() => setChoseSteps(!isSteps)}
    />
  );
}

const toolsFor = (isSteps: boolean): Tool<NoteMode>[] => [
  { id: 'draw', label: 'Draw', icon: 'draw' },
  { id: 'select', label: 'Select', icon: 'select' },
  { id: 'move', label: 'Move', icon: 'move' },
  { id: 'velocity', label: 'Velocity', icon: 'velocity' },
  { id: 'length', label: 'Length', icon: 'length' },
  { id: 'play', label: isSteps ? 'Pads' : 'Keys', icon: isSteps ? 'pads' : 'keys' },
];

interface PatternEditorProps {
  clip: Clip;
  track: Track;
  isSteps: boolean;
  onSwitchView: () => void;
}

function PatternEditor({ clip, track, isSteps, onSwitchView }: PatternEditorProps) {
  const app = useApp();
  const run = useAction();
  const canvas = useCanvas();
  const { short } = useWindowShape();
  const [editor] = useState(createNoteEditor);
  const mode = useStore(editor, (state) => state.mode);
  const stepTicks = useStore(editor, (state) => state.stepTicks);
  const isRecording = useStore(noteRecording(app), (state) => state.clipId === clip.id);
  const timeSig = useProject((project) => project.timeSig);
  const clipTicks = ticksOfBars(clip.lengthBars, timeSig);
  const layout = useMemo(() => noteLayout(isSteps, stepTicks, clipTicks), [isSteps, stepTicks, clipTicks]);
  const editing = useMemo(
    (): NoteEditing => ({ app, clip, track, timeSig, layout, viewport: canvas.viewport, editor }),
    [app, clip, track, timeSig, layout, canvas, editor],
  );
  useEffect(() => selectTrack(app, track.index), [app, track.index]);
  useEffect(() => () => finishNoteRecording(app), [app]);

  function toggleRecording() {
    if (isRecording) return void run(finishNoteRecording);
    editor.setState({ mode: 'play', selected: [] });
    void run(recordNotes, clip.id, stepTicks);
  }

  return (
    <Screen>
      <ScreenHeader
        title={clip.name}
        subtitle={`${track.name} · ${clip.lengthBars} ${clip.lengthBars === 1 ? 'bar' : 'bars'}`}
        menu={patternMenu(editing, onSwitchView)}
        right={<UndoRedo />}
        onDone={goBack}
      />
      <View className={`flex-1 ${short ? 'flex-row' : ''}`}>
        <NoteCanvas
          canvas={canvas}
          editing={editing}
          showsVelocity={mode === 'velocity'}
          followsPlayhead={isRecording}
        />
        {mode === 'play' && (
          <View
            className={`justify-center border-hairline p-1.5 ${short ? 'w-1/2 border-l' : isSteps ? 'h-56 border-t' : 'border-t'}`}
          >
            <Instrument editing={editing} />
          </View>
        )}
      </View>
      <EditorBars
        canvas={canvas}
        panel={<NotePanel editing={editing} mode={mode} />}
        tools={
          <ToolStrip
            tools={toolsFor(isSteps)}
            selected={mode}
            onSelect={(id) => editor.setState({ mode: id === mode ? 'draw' : id })}
          />
        }
      />
      <TransportBar
        onStart={() => void run(playClip, clip.id)}
        extra={
          <RoundButton
            icon={isRecording ? 'stop' : 'record'}
            iconSize={18}
            kind="danger"
            label="Record notes"
            selected={isRecording}
            onPress={toggleRecording}
          />
        }
      />
    </Screen>
  );
}

function Instrument({ editing: { app, track, clip, layout } }: { editing: NoteEditing }) {
  const color = swatch(clip.color);
  const down = (pitch: number, velocity: number) => playNote(app, track.index, pitch, velocity);
  const up = (pitch: number) => releaseNote(app, track.index, pitch);
  if (!layout.isSteps) {
    return (
      <Keyboard
        color={color}
        initialPitch={Math.floor(middlePitch(clip.notes, track.name))}
        onNoteOn={down}
        onNoteOff={up}
      />
    );
  }
  return (
    <PadGrid
      pads={padNames(track).map((label) => ({ label, color }))}
      onPadDown={(pad, velocity) => down(FIRST_PAD_NOTE + pad, velocity)}
      onPadUp={(pad) => up(FIRST_PAD_NOTE + pad)}
    />
  );
}
