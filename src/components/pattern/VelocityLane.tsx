import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useColors } from '@/src/hooks/useColors';
import { swatch } from '@/src/theme/swatches';

import type { Stretch } from '../canvas/axis';
import { Sheet } from '../canvas/Sheet';
import { notesOfLane } from './noteDrags';
import { shownNotes, type NoteEditing } from './noteEditing';
import { VELOCITY_LANE_HEIGHT, velocityStems } from './notePaths';

/** A stem for each note. Those that a stroke would change are in colour. */
export function VelocityLane({ editing, time }: { editing: NoteEditing; time: Stretch }) {
  const colors = useColors();
  const { selected, padPitch, preview } = useStore(editing.editor);
  const editable = notesOfLane(editing, selected, padPitch);
  const inColour = new Set(preview?.removed ?? editable);
  const others = shownNotes(editing).filter((note) => !inColour.has(note));
  return (
    <Sheet x={time} y={{ from: 0, to: VELOCITY_LANE_HEIGHT }}>
      <Path d={velocityStems(others, time)} fill={colors.fill} />
      <Path d={velocityStems(preview?.added ?? editable, time)} fill={swatch(editing.clip.color)} />
    </Sheet>
  );
}
