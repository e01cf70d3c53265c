import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { blend } from '@/src/theme/color';
import { clamp } from '@/src/music/units';

import { activation, toggled } from './assistive';
import { Icon } from './Icon';
import { Label } from './Label';
import { TouchSurface } from './TouchSurface';
import { useHeldKeys } from './useHeldKeys';

export interface PadFace {
  label: string;
  color?: string;
  empty?: boolean;
  locked?: boolean;
}

interface PadGridProps {
  /** Sixteen, from the bottom left, row by row. */
  pads: readonly PadFace[];
  selected?: number | null;
  /** A level from 0 to 1 for each pad. */
  lights?: Readonly<SharedValue<number[]>>;
  onPadDown: (pad: number, velocity: number) => void;
  onPadUp?: (pad: number) => void;
}

const SIDE = 4;
const PAD_VELOCITY = 110;

/** Fills its parent. Each pad has the test id `pad-<index>`. */
export function PadGrid({ pads, selected, lights, onPadDown, onPadUp }: PadGridProps) {
  const colors = useColors();
  const [{ width, height }, onLayout] = useSize();
  const { keys, down } = useHeldKeys({ onDown: onPadDown, onUp: onPadUp });
  const cellAt = (share: number) => clamp(Math.floor(share * SIDE), 0, SIDE - 1);

  return (
    <TouchSurface
      onLayout={onLayout}
      onFingerDown={(finger, x, y) =>
        keys.press(finger, cellAt(1 - y / height) * SIDE + cellAt(x / width), PAD_VELOCITY)
      }
      onFingerUp={(finger) => keys.lift(finger)}
      className="min-h-44 flex-1"
    >
      {pads.map(({ label, color = colors.accent, empty, locked }, pad) => (
        <View
          key={pad}
          {...activation(() => keys.strike(pad))}
          {...toggled(selected === undefined ? undefined : pad === selected)}
          testID={`pad-${pad}`}
          aria-label={`Pad ${pad + 1}, ${label || 'empty'}${locked ? ', locked' : ''}`}
          className="absolute h-1/4 w-1/4 p-[3px]"
          style={{ left: `${(pad % SIDE) * 25}%`, bottom: `${Math.floor(pad / SIDE) * 25}%` }}
        >
          <View
            className="w-full flex-1 justify-end overflow-hidden rounded-tool border-2 px-1.5 py-1"
            style={{
              backgroundColor: empty ? colors.well : blend(color, colors.page, 0.22),
              borderColor: pad === selected ? color : 'transparent',
            }}
          >
            <PadLight pad={pad} color={color} down={down} lights={lights} />
            {locked && (
              <View className="absolute right-1 top-1">
                <Icon name="lock" size={12} />
              </View>
            )}
            <Label variant="tool" weight="semibold" tone={empty ? 'muted' : 'ink'} numberOfLines={2}>
              {label}
            </Label>
          </View>
        </View>
      ))}
    </TouchSurface>
  );
}

interface PadLightProps extends Pick<PadGridProps, 'lights'> {
  pad: number;
  color: string;
  down: SharedValue<number[]>;
}

function PadLight({ pad, color, down, lights }: PadLightProps) {
  const glow = useAnimatedStyle(() => ({ opacity: 0.7 * (down.get().includes(pad) ? 1 : (lights?.get()[pad] ?? 0)) }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, glow]} />;
}
