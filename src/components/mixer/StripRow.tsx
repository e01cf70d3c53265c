import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Label } from '@/src/components/controls';
import { useSize } from '@/src/hooks/useSize';
import { LIMITS } from '@/src/music/limits';
import { clamp } from '@/src/music/units';

import type { Channel } from './channels';
import { Meter } from './Meter';
import { BusStrip, STRIP_GAP, STRIP_WIDTH, TrackStrip } from './Strip';

interface StripRowProps {
  channel: Channel;
  onSelect: (channel: Channel) => void;
}

const GUTTER = 12;
const TRACKS = Array.from({ length: LIMITS.tracks }, (_, index) => index);
const BUSES = Array.from({ length: LIMITS.buses }, (_, index) => index);

/** Every track's and return's fader, scrolling beside the master's meter. */
export function StripRow({ channel, onSelect }: StripRowProps) {
  const scroller = useRef<ScrollView>(null);
  const scrollX = useRef(0);
  const [{ width }, onLayout] = useSize();
  const place = channel.kind === 'master' ? undefined : channel.index + (channel.kind === 'bus' ? LIMITS.tracks : 0);

  useEffect(() => {
    if (place === undefined || width === 0) return;
    const left = place * (STRIP_WIDTH + STRIP_GAP);
    scroller.current?.scrollTo({ x: clamp(scrollX.current, left + GUTTER + STRIP_WIDTH - width, left) });
  }, [place, width]);

  return (
    <View className="flex-1 flex-row">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (scrollX.current = nativeEvent.contentOffset.x)}
        onLayout={onLayout}
        contentContainerStyle={{ gap: STRIP_GAP, paddingLeft: GUTTER }}
      >
        {TRACKS.map((index) => (
          <TrackStrip key={index} index={index} selected={place === index} onSelect={onSelect} />
        ))}
        {BUSES.map((index) => (
          <BusStrip key={index} index={index} selected={place === LIMITS.tracks + index} onSelect={onSelect} />
        ))}
      </ScrollView>
      <View role="img" aria-label="Master level" className="ml-1 mr-3 w-8 items-center rounded-group bg-card">
        <View className="h-11 justify-center">
          <Label variant="tool" weight="semibold" tone="muted">
            Out
          </Label>
        </View>
        <View className="mb-[76px] mt-3.5 flex-1 flex-row">
          <Meter peaks="masterPeaks" />
        </View>
      </View>
    </View>
  );
}
