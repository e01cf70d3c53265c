import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useColors } from '@/src/hooks/useColors';
import { ticksPerBar, ticksPerBeat } from '@/src/music/time';
import type { Note } from '@/src/project/schema';
import { blend, inkOn, withAlpha } from '@/src/theme/color';
import { swatch } from '@/src/theme/swatches';

import { barStride, timeLines } from '../canvas/paths';
import { Sheet } from '../canvas/Sheet';
import type { Area } from '../canvas/viewport';
import { selectedNotes, type NoteEditing } from './noteEditing';
import type { NoteLayout } from './noteLayout';
import { keyRows, resizeGrips, shadedNotes, stepCells, VELOCITY_SHADES } from './notePaths';

interface LayerProps {
  layout: NoteLayout;
  area: Area;
}

const StepGround = memo(function StepGround({ layout, area, timeSig }: LayerProps & { timeSig: string }) {
  const colors = useColors();
  const [even, odd] = stepCells(layout, area, timeSig);
  const barLines = timeLines(area.time, barStride(area.time.scale, timeSig, 24), 0, area.rows.to - area.rows.from);
  return (
    <>
      <Path d={even} fill={colors.fill} />
      <Path d={odd} fill={colors.well} />
      {layout.clipTicks > ticksPerBar(timeSig) && <Path d={barLines} fill={colors.hairline} />}
    </>
  );
});

const RollGround = memo(function RollGround({ layout, area, timeSig }: LayerProps & { timeSig: string }) {
  const colors = useColors();
  const { bands, seams } = keyRows(layout, area);
  const lines = (ticks: number) => timeLines(area.time, ticks, 0, area.rows.to - area.rows.from);
  return (
    <>
      <Path d={bands} fill={colors.well} />
      <Path d={seams + lines(layout.stepTicks)} fill={colors.fill} fillOpacity={0.8} />
      <Path d={lines(ticksPerBeat(timeSig))} fill={colors.hairline} fillOpacity={0.8} />
      <Path d={lines(barStride(area.time.scale, timeSig, 24))} fill={colors.muted} fillOpacity={0.6} />
    </>
  );
});

interface NotesProps extends LayerProps {
  notes: readonly Note[];
  color: string;
  selected?: boolean;
}

const Notes = memo(function Notes({ layout, area, notes, color, selected }: NotesProps) {
  const colors = useColors();
  return (
    <>
      {shadedNotes(layout, notes, area).map((path, shade) => (
        <Path
          key={shade}
          d={path}
          fill={blend(color, colors.page, VELOCITY_SHADES[shade]!)}
          stroke={selected ? colors.ink : undefined}
          strokeWidth={1.5}
        />
      ))}
      {selected && <Path d={resizeGrips(layout, notes, area)} fill={inkOn(color)} fillOpacity={0.7} />}
    </>
  );
});

/** The notes that a drag or the selection lifts out of the clip, what they look like now, and the rest. */
function useLiftedNotes(editing: NoteEditing): { lifted: readonly Note[]; rest: readonly Note[] } {
  const chosen = useStore(editing.editor, (state) => state.selected);
  const preview = useStore(editing.editor, (state) => state.preview);
  const selected = useMemo(() => selectedNotes(editing, chosen), [editing, chosen]);
  const removed = preview?.removed ?? selected;
  const { notes } = editing.clip;
  const rest = useMemo(() => {
    const gone = new Set(removed);
    return gone.size === 0 ? notes : notes.filter((note) => !gone.has(note));
  }, [notes, removed]);
  return { lifted: preview?.added ?? selected, rest };
}

/** Lifted notes have a sheet of their own, so a drag repaints neither the grid nor the other notes. */
export function NoteSheet({ editing, area }: { editing: NoteEditing; area: Area }) {
  const { layout, timeSig, clip, editor } = editing;
  const { lifted, rest } = useLiftedNotes(editing);
  const hasSelection = useStore(editor, (state) => state.selected.length > 0);
  const Ground = layout.isSteps ? StepGround : RollGround;
  const color = swatch(clip.color);
  return (
    <>
      <Sheet x={area.time} y={area.rows}>
        <Ground layout={layout} area={area} timeSig={timeSig} />
        <Notes layout={layout} area={area} notes={rest} color={color} />
      </Sheet>
      {lifted.length > 0 && (
        <Sheet x={area.time} y={area.rows}>
          <Notes layout={layout} area={area} notes={lifted} color={color} selected={hasSelection} />
        </Sheet>
      )}
      <MarqueeBox editing={editing} area={area} />
    </>
  );
}

function MarqueeBox({ editing, area: { time, rows } }: { editing: NoteEditing; area: Area }) {
  const { accent } = useColors();
  const marquee = useStore(editing.editor, (state) => state.marquee);
  if (!marquee) return null;
  return (
    <View
      className="pointer-events-none absolute rounded border border-accent"
      style={{
        left: marquee.startTick * time.scale,
        width: (marquee.endTick - marquee.startTick) * time.scale,
        top: marquee.top * rows.scale,
        height: (marquee.bottom - marquee.top) * rows.scale,
        backgroundColor: withAlpha(accent, 0.1),
      }}
    />
  );
}
