import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Label } from '@/src/components/controls';
import { ParamReadout } from '@/src/components/params/ParamReadout';
import { useParam } from '@/src/components/params/useParam';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { targetOf } from '@/src/project/targets';
import { withAlpha } from '@/src/theme/color';

import { BandHandle } from './BandHandle';
import { curvePath, eqAt, gridPath, HZ_MARKS, xOfHz } from './eqDrawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface EqGraphProps {
  /** An EQ slot's id, or `eqOwnerId(trackId)`. */
  ownerId: string;
  color?: string;
  height?: number;
}

/** The EQ's curve, with a handle for each band. The middle one also moves sideways; a double tap flattens a band. */
export function EqGraph({ ownerId, color, height = 168 }: EqGraphProps) {
  const colors = useColors();
  const tint = color ?? colors.accent;
  const [{ width }, onLayout] = useSize();
  const size = { width, height };
  const low = useParam(targetOf(ownerId, 'low'));
  const mid = useParam(targetOf(ownerId, 'mid'));
  const high = useParam(targetOf(ownerId, 'high'));
  const lowFreq = useParam(targetOf(ownerId, 'lowFreq'));
  const midFreq = useParam(targetOf(ownerId, 'midFreq'));
  const highFreq = useParam(targetOf(ownerId, 'highFreq'));
  const midQ = useParam(targetOf(ownerId, 'midQ'));

  const heard = {
    low: low.heard,
    mid: mid.heard,
    high: high.heard,
    lowFreq: lowFreq.heard,
    midFreq: midFreq.heard,
    highFreq: highFreq.heard,
    midQ: midQ.heard,
  };
  const curve = useDerivedValue(() =>
    curvePath(
      eqAt((key) => heard[key].get()),
      size,
    ),
  );
  const line = useAnimatedProps(() => ({ d: curve.get() }));
  const area = useAnimatedProps(() => ({ d: `${curve.get()}V${height / 2}H0Z` }));

  return (
    <View testID="eq-graph" onLayout={onLayout} className="overflow-hidden rounded-group bg-well" style={{ height }}>
      {width > 0 && (
        <>
          <Svg aria-hidden width={width} height={height}>
            <Path d={gridPath(size)} stroke={colors.hairline} strokeWidth={StyleSheet.hairlineWidth} opacity={0.7} />
            <AnimatedPath animatedProps={area} fill={withAlpha(tint, 0.16)} />
            <AnimatedPath animatedProps={line} fill="none" stroke={tint} strokeWidth={2} strokeLinejoin="round" />
          </Svg>
          {HZ_MARKS.map(({ hz, label }) => (
            <Label
              key={hz}
              variant="tool"
              tone="muted"
              className="absolute bottom-1"
              style={{ left: xOfHz(hz, width) + 4 }}
            >
              {label}
            </Label>
          ))}
          <View className="absolute inset-x-2 top-1.5 flex-row justify-between">
            <ParamReadout param={low} caption={(value) => `Low ${value}`} style={styles.fromLeft} />
            <View className="flex-row gap-1">
              <ParamReadout param={mid} style={{ ...styles.fromRight, width: 52 }} />
              <ParamReadout param={midFreq} caption={(value) => `at ${value}`} style={{ width: 64 }} />
            </View>
            <ParamReadout param={high} caption={(value) => `High ${value}`} style={styles.fromRight} />
          </View>
          <BandHandle letter="L" gain={low} frequency={lowFreq} hzFactor={0.4} size={size} color={tint} />
          <BandHandle letter="H" gain={high} frequency={highFreq} hzFactor={2} size={size} color={tint} />
          <BandHandle letter="M" gain={mid} frequency={midFreq} hzFactor={1} size={size} color={tint} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fromLeft: { width: 80 }, fromRight: { width: 80, textAlign: 'right' } });
