import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import type { PreviewCues } from '@/src/library/previews/previewFiles';
import { blend } from '@/src/theme/color';

const SIDE = 4;
const GLOW_SEC = 0.22;

interface PadMapProps {
  pads: NonNullable<PreviewCues['pads']>;
  /** How far the preview has played. Negative while it is silent. */
  seconds: Readonly<SharedValue<number>>;
  color: string;
  size: number;
}

/** A drum set's pads, lighting in time with its preview. */
export function PadMap({ pads: { names, hits }, seconds, color, size }: PadMapProps) {
  const { page, well } = useColors();
  return (
    <View role="img" aria-label={`Pads: ${names.filter(Boolean).join(', ')}`} style={{ width: size, height: size }}>
      {names.map((name, pad) => (
        <View
          key={pad}
          className="absolute h-1/4 w-1/4 p-[1.5px]"
          style={{ left: `${(pad % SIDE) * 25}%`, bottom: `${Math.floor(pad / SIDE) * 25}%` }}
        >
          <View
            className="flex-1 overflow-hidden rounded"
            style={{ backgroundColor: name ? blend(color, page, 0.22) : well }}
          >
            <Glow times={hits.filter((hit) => hit[1] === pad).map(([time]) => time)} {...{ pad, seconds, color }} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Glow({
  pad,
  times,
  seconds,
  color,
}: { pad: number; times: number[] } & Pick<PadMapProps, 'seconds' | 'color'>) {
  const glow = useAnimatedStyle(() => {
    const now = seconds.get();
    const levels = times.map((time) => (time <= now ? 1 - (now - time) / GLOW_SEC : 0));
    return { opacity: Math.min(1, 2 * Math.max(0, ...levels)) };
  });
  return (
    <Animated.View testID={`pad-light-${pad}`} style={[StyleSheet.absoluteFill, { backgroundColor: color }, glow]} />
  );
}
