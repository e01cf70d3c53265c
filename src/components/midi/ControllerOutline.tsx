import { View } from 'react-native';
import { useStore } from 'zustand';

import { midiState } from '@/src/actions/midi/midiState';
import { useApp } from '@/src/hooks/useApp';

interface ControllerOutlineProps {
  /** From one cell to the next, gap included. */
  columnWidth: number;
  rowHeight: number;
}

/** Frames the cells that each grid controller covers. Its parent's top left corner is the first cell's. */
export function ControllerOutline({ columnWidth, rowHeight }: ControllerOutlineProps) {
  const controllers = useStore(midiState(useApp()), (state) => state.controllers);
  return Object.entries(controllers).map(([id, { window }]) => (
    <View
      key={id}
      testID="controller-outline"
      pointerEvents="none"
      className="absolute rounded-group border-2 border-accent"
      style={{
        left: window.track * columnWidth,
        top: window.scene * rowHeight,
        width: window.columns * columnWidth,
        height: window.rows * rowHeight,
      }}
    />
  ));
}
