import Svg, { Path } from 'react-native-svg';

import type { ClipState } from '@/src/audio/status';

const TRIANGLE = 'M2.5 1.5v7l6-3.5z';
const SQUARE = 'M2 2h6v6h-6z';

/** Tells the states apart without colour: a hollow triangle waits, a solid one plays, a square is about to stop. */
export function StateMark({ state, color, size = 10 }: { state: ClipState; color: string; size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 10 10">
      <Path
        d={state === 'stopping' ? SQUARE : TRIANGLE}
        fill={state === 'queued' ? 'none' : color}
        stroke={color}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
