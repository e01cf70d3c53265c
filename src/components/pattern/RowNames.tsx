import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { activation, Label } from '@/src/components/controls';
import { noteName } from '@/src/music/units';

import { cellsIn, type Stretch } from '../canvas/axis';
import type { NoteEditing } from './noteEditing';
import { pitchAt } from './noteLayout';
import { isBlackKey } from './notePaths';
import { tapRow } from './noteTools';
import { padNames } from './padNames';

interface RowNamesProps {
  editing: NoteEditing;
  rows: Stretch;
}

const ROOM_FOR_EVERY_NAME = 20;

export const PadNames = memo(function PadNames({ editing, rows }: RowNamesProps) {
  const padPitch = useStore(editing.editor, (state) => state.padPitch);
  return padNames(editing.track).map((name, row) => {
    const pitch = pitchAt(editing.layout, row);
    return (
      <View
        key={row}
        {...activation(() => tapRow(editing, pitch))}
        aria-label={`Play ${name}`}
        className="absolute inset-x-0 px-1 py-[3px]"
        style={{ top: row * rows.scale, height: rows.scale }}
      >
        <View className={`w-full flex-1 justify-center rounded-lg pl-2 pr-0.5 ${pitch === padPitch ? 'bg-wash' : ''}`}>
          <Label variant="tool" weight="semibold" tone={pitch === padPitch ? 'accent' : 'ink'} numberOfLines={2}>
            {name}
          </Label>
        </View>
      </View>
    );
  });
});

/** A keyboard on its side. It looks the same in both themes, as a piano does. */
export const KeyNames = memo(function KeyNames({ editing, rows }: RowNamesProps) {
  return cellsIn(rows, 1, editing.layout.rowCount).map((row) => {
    const pitch = pitchAt(editing.layout, row);
    const isC = pitch % 12 === 0;
    return (
      <View
        key={row}
        aria-hidden
        className={`absolute inset-x-0 justify-center border-r border-neutral-300 bg-neutral-50 ${isC || pitch % 12 === 5 ? 'border-b' : ''}`}
        style={{ top: row * rows.scale, height: rows.scale }}
      >
        {isBlackKey(pitch) ? (
          <>
            <View className="h-px bg-neutral-300" />
            <View className="absolute inset-y-px left-0 w-3/5 rounded-r bg-neutral-900" />
          </>
        ) : (
          (isC || rows.scale >= ROOM_FOR_EVERY_NAME) && (
            <Label
              variant="tool"
              tone="onBright"
              weight={isC ? 'bold' : 'regular'}
              className={`pr-1 text-right ${isC ? '' : 'opacity-60'}`}
            >
              {noteName(pitch)}
            </Label>
          )
        )}
      </View>
    );
  });
});
