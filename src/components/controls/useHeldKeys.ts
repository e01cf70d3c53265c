import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { HeldKeys, type KeyListener } from './heldKeys';

/** The keys under fingers, released when the control goes away. `down` lists them for drawing. */
export function useHeldKeys(listener: KeyListener) {
  const down = useSharedValue<number[]>([]);
  const [keys] = useState(() => new HeldKeys((held) => down.set(held)));
  useEffect(() => keys.listen(listener));
  useEffect(() => () => keys.liftAll(), [keys]);
  return { keys, down };
}
