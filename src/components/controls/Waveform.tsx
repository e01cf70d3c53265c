import { useMemo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';

import { waveformPath } from './drawings';
import { Playhead } from './Playhead';

interface WaveformProps {
  /** Levels from 0 to 1, any number of them. */
  peaks: ArrayLike<number>;
  /** Fills its parent unless given. */
  height?: number;
  color?: string;
  /** From 0 to 1; negative hides it. */
  playhead?: Readonly<SharedValue<number>>;
  label?: string;
}

export function Waveform({ peaks, height, color, playhead, label = 'Waveform' }: WaveformProps) {
  const { accent } = useColors();
  const [size, onLayout] = useSize();
  const path = useMemo(() => waveformPath(peaks, size.width, size.height), [peaks, size]);
  return (
    <View role="img" aria-label={label} onLayout={onLayout} style={height === undefined ? { flex: 1 } : { height }}>
      <Svg width={size.width} height={size.height} style={{ position: 'absolute' }}>
        <Path d={path} fill={color ?? accent} />
      </Svg>
      {playhead && <Playhead position={playhead} width={size.width} />}
    </View>
  );
}
