import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { clamp } from '@/src/music/units';
import { THUMB_SHADOW } from '@/src/theme/metrics';

import { stepping } from './assistive';
import { haptics } from './haptics';
import { Label } from './Label';
import { LiveText } from './LiveText';
import { useLiveLabel } from './useLiveLabel';
import { useValueDrag } from './useValueDrag';
import { draggedValue, type DragCallbacks } from './valueDrag';

export interface SliderProps extends DragCallbacks {
  label: string;
  /** From 0 to 1, like every position here. */
  value: number;
  format?: (value: number) => string;
  /** `row`: label, track, value. `stacked`: label and value above the track. `bare`: the track alone. */
  layout?: 'row' | 'stacked' | 'bare';
  /** Fills the height of its parent, with the value beneath. */
  vertical?: boolean;
  detents?: readonly number[];
  /** Where the coloured part of the track starts: 0.5 for pan. */
  origin?: number;
  /** For a value with few positions: the distance between two. */
  step?: number;
  /** Where a double tap puts it. */
  resetTo?: number;
  /** Shown in place of `value` while it is not negative and no finger is down: automation, a MIDI knob. */
  follow?: Readonly<SharedValue<number>>;
  color?: string;
  disabled?: boolean;
  /** A fuller name for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  testID?: string;
}

type Finger = Record<'absoluteX' | 'absoluteY', number>;

const THUMB = 28;
const KEY_STEP = 0.02;
const asPercent = (value: number) => `${Math.round(value * 100)}%`;

export function Slider(props: SliderProps) {
  const {
    label,
    value,
    format = asPercent,
    layout = 'row',
    vertical,
    detents,
    step,
    resetTo,
    follow,
    disabled,
  } = props;
  const [size, onLayout] = useSize();
  const travel = Math.max(1, (vertical ? size.height : size.width) - THUMB);
  const { drag, shown, held, begin, move, end, jump } = useValueDrag(value, props);
  const position = useDerivedValue(() => {
    const followed = follow ? follow.get() : -1;
    return followed >= 0 && !held.get() ? followed : shown.get();
  });
  const text = useLiveLabel(position, value, format);
  const snap = (to: number) => clamp(step ? Math.round(to / step) * step : to, 0, 1);

  // Measured from the first touch: a pan's own translation leaves out the move that starts it, most of a quick flick.
  const touchedAt = useSharedValue(0);
  const along = ({ absoluteX, absoluteY }: Finger) => (vertical ? -absoluteY : absoluteX);
  function followFinger(finger: Finger) {
    const to = snap(draggedValue(drag.start, along(finger) - touchedAt.get(), travel, detents));
    if (move(to) && detents?.includes(to)) haptics.detent();
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .onBegin((finger) => touchedAt.set(along(finger)))
    .onStart((finger) => {
      begin(position.get());
      followFinger(finger);
    })
    .onUpdate(followFinger)
    .onFinalize(end);
  // A swipe across the track is left to the list around it.
  if (vertical) pan.activeOffsetY([-2, 2]).failOffsetX([-10, 10]);
  else pan.activeOffsetX([-2, 2]).failOffsetY([-10, 10]);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled && resetTo !== undefined)
    .numberOfTaps(2)
    .onStart(() => jump(resetTo ?? value));

  const track = (
    <GestureDetector gesture={Gesture.Race(pan, doubleTap)} touchAction={vertical ? 'pan-x' : 'pan-y'}>
      <View
        {...stepping((steps) => !disabled && jump(snap(value + steps * (step ?? KEY_STEP))))}
        testID={props.testID}
        aria-label={props.accessibilityLabel ?? label}
        aria-disabled={disabled}
        aria-orientation={vertical ? 'vertical' : 'horizontal'}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={format(value)}
        collapsable={false}
        onLayout={onLayout}
        className={vertical ? 'min-h-16 w-11 flex-1 items-center' : 'h-11 min-w-16 grow justify-center'}
      >
        <SliderTrack {...props} position={position} travel={travel} />
      </View>
    </GestureDetector>
  );
  const name = (className: string) => (
    <Label variant="caption" numberOfLines={layout === 'row' ? 2 : 1} className={className}>
      {label}
    </Label>
  );
  const readout = (textAlign: 'center' | 'right', width: number) => (
    <LiveText text={text} variant="caption" tone="muted" style={{ width, textAlign }} />
  );
  const dimmed = { 'aria-disabled': disabled, style: disabled ? styles.disabled : undefined };

  if (vertical) {
    return (
      <View {...dimmed} className="flex-1 items-center">
        {track}
        {layout !== 'bare' && readout('center', 64)}
      </View>
    );
  }
  if (layout === 'stacked') {
    return (
      <View {...dimmed}>
        <View className="-mb-1.5 flex-row items-center">
          {name('flex-1')}
          {readout('right', 84)}
        </View>
        {track}
      </View>
    );
  }
  return (
    <View {...dimmed} className="flex-row items-center gap-2">
      {layout === 'row' && name('w-20')}
      {track}
      {layout === 'row' && readout('right', 64)}
    </View>
  );
}

interface SliderTrackProps extends Pick<SliderProps, 'vertical' | 'detents' | 'origin' | 'color'> {
  position: Readonly<SharedValue<number>>;
  travel: number;
}

function SliderTrack({ vertical, detents, origin = 0, color, position, travel }: SliderTrackProps) {
  const colors = useColors();
  // Transforms alone move the parts, so that a drag needs no layout. The bar is as long as the track, then scaled.
  const bar = useAnimatedStyle(() => {
    const shift = ((position.get() + origin) / 2 - 0.5) * travel;
    const scale = Math.abs(position.get() - origin);
    return {
      transform: vertical ? [{ translateY: -shift }, { scaleY: scale }] : [{ translateX: shift }, { scaleX: scale }],
    };
  });
  const thumb = useAnimatedStyle(() => {
    const offset = position.get() * travel;
    return { transform: [vertical ? { translateY: -offset } : { translateX: offset }] };
  });
  const rail = vertical ? styles.verticalRail : styles.horizontalRail;

  return (
    <>
      <View className="bg-hairline/70" style={rail} />
      {detents?.map((detent) => {
        const offset = THUMB / 2 - 1 + detent * travel;
        const place = vertical ? { bottom: offset, width: 14, height: 2 } : { left: offset, width: 2, height: 14 };
        return <View key={detent} className="absolute rounded-full bg-hairline" style={place} />;
      })}
      <Animated.View style={[rail, { backgroundColor: color ?? colors.accent }, bar]} />
      <Animated.View
        style={[styles.thumb, vertical ? { bottom: 0 } : { left: 0 }, { backgroundColor: colors.onAccent }, thumb]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  horizontalRail: { position: 'absolute', left: THUMB / 2, right: THUMB / 2, height: 4, borderRadius: 2 },
  verticalRail: { position: 'absolute', top: THUMB / 2, bottom: THUMB / 2, width: 4, borderRadius: 2 },
  thumb: { position: 'absolute', width: THUMB, height: THUMB, borderRadius: THUMB / 2, boxShadow: THUMB_SHADOW },
});
