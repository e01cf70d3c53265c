import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { noteName } from '@/src/music/units';

import { activation } from './assistive';
import { BLACK_KEY_LENGTH, keyAt, layOutKeys } from './keyLayout';
import { Label } from './Label';
import { RoundButton } from './RoundButton';
import { TouchSurface } from './TouchSurface';
import { useHeldKeys } from './useHeldKeys';

interface KeyboardProps {
  onNoteOn: (pitch: number, velocity: number) => void;
  onNoteOff: (pitch: number) => void;
  /** The C that it starts on. */
  initialPitch?: number;
  height?: number;
  color?: string;
}

/** Piano keys for several fingers, with glissando. Each key has the test id `key-<pitch>`. */
export function Keyboard({ onNoteOn, onNoteOff, initialPitch = 48, height = 132, color }: KeyboardProps) {
  const { accent } = useColors();
  const [lowest, setLowest] = useState(initialPitch - (initialPitch % 12));
  const [{ width }, onLayout] = useSize();
  const { keys, down } = useHeldKeys({ onDown: onNoteOn, onUp: onNoteOff });
  const places = width > 0 ? layOutKeys(lowest, width) : [];
  const atTop = places.some(({ pitch }) => pitch === 127) || lowest >= 108;

  const touch = (how: 'press' | 'slide') => (finger: number, x: number, y: number) => {
    const key = keyAt(places, x, y / height);
    if (key) keys[how](finger, key.pitch, key.velocity);
  };

  return (
    <View className="flex-row" style={{ height }}>
      <View className="justify-around">
        <RoundButton icon="up" kind="plain" label="Octave up" disabled={atTop} onPress={() => setLowest(lowest + 12)} />
        <RoundButton
          icon="down"
          kind="plain"
          label="Octave down"
          disabled={lowest === 0}
          onPress={() => setLowest(lowest - 12)}
        />
      </View>
      <TouchSurface
        onLayout={onLayout}
        onFingerDown={touch('press')}
        onFingerMove={touch('slide')}
        onFingerUp={(finger) => keys.lift(finger)}
        className="flex-1 overflow-hidden rounded-group bg-hairline"
      >
        {places.map(({ pitch, black, left, width: keyWidth }) => (
          <View
            key={pitch}
            {...activation(() => keys.strike(pitch))}
            testID={`key-${pitch}`}
            aria-label={noteName(pitch)}
            className={`absolute items-center justify-end overflow-hidden rounded-b-md pb-1.5 ${black ? 'top-0 bg-neutral-900' : 'top-px bg-neutral-50'}`}
            style={{ left: left + 0.5, width: keyWidth - 1, height: black ? height * BLACK_KEY_LENGTH : height - 2 }}
          >
            <KeyLight pitch={pitch} color={color ?? accent} down={down} />
            {pitch % 12 === 0 && (
              <Label variant="tool" tone="onBright">
                {noteName(pitch)}
              </Label>
            )}
          </View>
        ))}
      </TouchSurface>
    </View>
  );
}

function KeyLight({ pitch, color, down }: { pitch: number; color: string; down: SharedValue<number[]> }) {
  const glow = useAnimatedStyle(() => ({ opacity: down.get().includes(pitch) ? 0.7 : 0 }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, glow]} />;
}
