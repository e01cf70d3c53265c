import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Icon, Label, activation } from '@/src/components/controls';
import { useProject } from '@/src/hooks/useProject';
import { useTelemetry } from '@/src/hooks/telemetry';
import { trackAt } from '@/src/project/lookup';
import { withAlpha } from '@/src/theme/color';
import { swatch } from '@/src/theme/swatches';

import type { GridLayout } from './gridLayout';
import type { GridGestures } from './useGridGestures';

interface TrackHeaderProps {
  track: number;
  layout: GridLayout;
  gestures: GridGestures;
}

export const TrackHeader = memo(function TrackHeader({ track, layout, gestures }: TrackHeaderProps) {
  const { name, color, mute, solo, silent } = useProject(
    useShallow((project) => {
      const { name, color, mute, solo, layers } = trackAt(project, track);
      return { name, color: swatch(color), mute, solo, silent: layers.length === 0 };
    }),
  );
  const { cellWidth, barHeight, detailed } = layout;
  const roomy = cellWidth >= 72;
  return (
    <View
      {...activation(
        () => gestures.tapTrack(track),
        () => gestures.holdTrack(track),
      )}
      testID={`track-${track}`}
      aria-label={`${name}${mute ? ', muted' : ''}${solo ? ', solo' : ''}, edit sound`}
      className="justify-end gap-1 px-[3px] pb-1.5"
      style={{ position: 'absolute', left: track * cellWidth, width: cellWidth, height: barHeight }}
    >
      <View className={`w-full flex-row items-center gap-0.5 ${detailed ? 'px-0.5' : 'justify-center'}`}>
        <Label
          variant={roomy ? 'caption' : 'tool'}
          weight={silent ? 'regular' : 'semibold'}
          tone={silent || mute ? 'muted' : 'ink'}
          numberOfLines={1}
          className="shrink"
        >
          {detailed && !(silent && cellWidth < 60) ? name : track + 1}
        </Label>
        {detailed && (mute || solo) && <Icon name={mute ? 'mute' : 'solo'} size={13} tone="muted" />}
      </View>
      <View style={[styles.meter, { backgroundColor: withAlpha(color, silent ? 0.18 : 0.45) }]}>
        {!silent && <Level track={track} color={color} width={cellWidth - 6} />}
      </View>
    </View>
  );
});

function Level({ track, color, width }: { track: number; color: string; width: number }) {
  // A cube root spreads levels much as a decibel scale does, and reaches zero.
  const length = useTelemetry(({ trackPeaks }) => {
    const peak = Math.max(trackPeaks[2 * track] ?? 0, trackPeaks[2 * track + 1] ?? 0);
    return Math.floor(Math.min(1, Math.cbrt(peak)) * width);
  });
  const level = useAnimatedStyle(() => ({ transform: [{ translateX: length.get() - width }] }));
  return <Animated.View style={[{ flex: 1, borderRadius: 2, backgroundColor: color }, level]} />;
}

const styles = StyleSheet.create({ meter: { width: '100%', height: 4, borderRadius: 2, overflow: 'hidden' } });
