import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Label } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { ticksPerBar, ticksPerBeat } from '@/src/music/time';

import { cellsIn, type Stretch } from './axis';
import { barStride, placeName, timeLines } from './paths';
import { Sheet } from './Sheet';

const LABEL_WIDTH = 44;

interface RulerMarksProps {
  time: Stretch;
  timeSig: string;
  height: number;
}

/** Bar numbers, and beats where there is room. */
export const RulerMarks = memo(function RulerMarks({ time, timeSig, height }: RulerMarksProps) {
  const colors = useColors();
  const [bar, beat] = [ticksPerBar(timeSig), ticksPerBeat(timeSig)];
  const labelTicks = beat * time.scale >= LABEL_WIDTH * 1.5 ? beat : barStride(time.scale, timeSig, LABEL_WIDTH * 0.8);
  const smallTicks = labelTicks > bar ? Math.max(bar, labelTicks / 4) : beat;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Sheet x={time} y={{ from: 0, to: height }}>
        <Path
          d={timeLines(time, smallTicks, height - 5, 5) + timeLines(time, labelTicks, height - 20, 20)}
          fill={colors.hairline}
        />
      </Sheet>
      {cellsIn(time, labelTicks).map((index) => (
        <Label
          key={index * labelTicks}
          variant="tool"
          tone={(index * labelTicks) % bar === 0 ? 'ink' : 'muted'}
          weight={(index * labelTicks) % bar === 0 ? 'semibold' : 'regular'}
          tabular
          className="absolute"
          style={{ left: index * labelTicks * time.scale + 5, top: height - 22, width: LABEL_WIDTH }}
        >
          {placeName(index * labelTicks, timeSig)}
        </Label>
      ))}
    </View>
  );
});
