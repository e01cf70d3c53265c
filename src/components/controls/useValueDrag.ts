import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ValueDrag, type DragCallbacks } from './valueDrag';

/** A value that follows its prop at rest and the finger in a drag. `shown` is what to draw. */
export function useValueDrag(value: number, { onStart, onMove, onCommit }: DragCallbacks) {
  const [drag] = useState(() => new ValueDrag());
  const shown = useSharedValue(value);
  const held = useSharedValue(false);

  useEffect(() => {
    if (!drag.active) shown.set(value);
  }, [drag, shown, value]);

  function begin(from: number) {
    drag.begin(from);
    shown.set(from);
    held.set(true);
    onStart?.();
  }

  function move(to: number): boolean {
    if (!drag.moveTo(to)) return false;
    shown.set(to);
    onMove?.(to);
    return true;
  }

  function end() {
    if (!drag.active) return;
    held.set(false);
    const reached = drag.end();
    onCommit?.(reached);
  }

  /** A whole gesture at once: a key press, a typed number, a double tap. */
  function jump(to: number) {
    begin(value);
    move(to);
    end();
  }

  return { drag, shown, held, begin, move, end, jump };
}
