import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { notesPath, type DrawnNote } from './drawings';

interface NoteMiniatureProps {
  notes: readonly DrawnNote[];
  lengthTick: number;
  width: number;
  height: number;
  color: string;
}

export const NoteMiniature = memo(function NoteMiniature({
  notes,
  lengthTick,
  width,
  height,
  color,
}: NoteMiniatureProps) {
  const path = useMemo(() => notesPath(notes, lengthTick, width, height), [notes, lengthTick, width, height]);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={path} fill={color} />
    </Svg>
  );
});
