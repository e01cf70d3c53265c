import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Label, Playhead, stepping, TouchSurface, Waveform } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { clamp } from '@/src/music/units';
import { blend } from '@/src/theme/color';

interface PreviewWaveProps {
  peaks: number[];
  color: string;
  position: SharedValue<number>;
  /** Where an effect comes in, as a share of the length. */
  wetFrom?: number;
  onScrub(): void;
  onSeek(share: number): void;
}

const SEEK_STEP = 0.1;

/** A waveform that fills with colour as it plays, and plays from wherever it is touched. */
export function PreviewWave({ peaks, color, position, wetFrom, onScrub, onSeek }: PreviewWaveProps) {
  const { well } = useColors();
  const [{ width }, onLayout] = useSize();
  const played = useAnimatedStyle(() => ({ width: position.get() * width }));
  const [from, setFrom] = useState(0);
  const seek = (share: number) => {
    setFrom(share);
    onSeek(share);
  };
  const moveTo = (_finger: number, x: number) => {
    onScrub();
    position.set(clamp(x / width, 0, 0.99));
  };

  return (
    <View className="flex-1 rounded-group bg-well px-2.5">
      <TouchSurface
        scrollable
        {...stepping((steps) => seek(clamp(position.get() + steps * SEEK_STEP, 0, 0.99)))}
        aria-label="Play from"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * from)}
        className="flex-1"
        onLayout={onLayout}
        onFingerDown={moveTo}
        onFingerMove={moveTo}
        onFingerUp={(_finger, cancelled) => cancelled || seek(position.get())}
      >
        <View aria-hidden className="pointer-events-none mb-2.5 flex-1" style={{ marginTop: wetFrom ? 22 : 10 }}>
          <Waveform peaks={peaks} color={blend(color, well, 0.45)} />
          <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' }, played]}>
            <View className="flex-1" style={{ width }}>
              <Waveform peaks={peaks} color={color} />
            </View>
          </Animated.View>
        </View>
        {wetFrom !== undefined &&
          Object.entries({ Dry: 0, Wet: wetFrom }).map(([word, share]) => (
            <View key={word} className="pointer-events-none absolute top-1 px-1" style={{ left: share * width }}>
              <Label variant="tool" weight="semibold" tone="muted">
                {word}
              </Label>
            </View>
          ))}
        <Playhead position={position} width={width} />
      </TouchSurface>
    </View>
  );
}
