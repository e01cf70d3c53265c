import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { auditionPad, changePad, type PadPlace } from '@/src/actions/pads';
import { waveformPeaks } from '@/src/audio/files/peaks';
import { Label, stepping, Waveform } from '@/src/components/controls';
import { useValueDrag } from '@/src/components/controls/useValueDrag';
import { useFileData } from '@/src/components/samplers/useFileData';
import { useAction } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import { trimmedTo, type TrimEdge } from '@/src/project/edits/pads';
import type { Pad, SampleRef } from '@/src/project/schema';
import { withAlpha } from '@/src/theme/color';

const HEIGHT = 88;
const GRIP = 12;
const TARGET = 44;
const KEY_STEP = 0.01;

interface PadTrimProps {
  place: PadPlace;
  pad: Pad;
  sample: SampleRef;
  color: string;
}

/** The pad's sample between two handles that trim it. */
export function PadTrim(props: PadTrimProps) {
  const { sample, color } = props;
  const { data: peaks, problem } = useFileData(sample, waveformPeaks);
  const [{ width }, onLayout] = useSize();
  return (
    <View className="rounded-lg bg-well" style={{ paddingHorizontal: GRIP }}>
      <View onLayout={onLayout} className="justify-center py-1" style={{ height: HEIGHT }}>
        {peaks && <Waveform peaks={peaks} color={color} label={`Waveform of ${sample.name}`} />}
        {problem ? (
          <Label variant="caption" tone="muted" className="text-center">
            {problem}
          </Label>
        ) : null}
        <TrimHandle {...props} edge="trimStart" width={width} />
        <TrimHandle {...props} edge="trimEnd" width={width} />
      </View>
    </View>
  );
}

function TrimHandle({ place, pad, sample, edge, width }: PadTrimProps & { edge: TrimEdge; width: number }) {
  const run = useAction();
  const colors = useColors();
  const isStart = edge === 'trimStart';
  const { drag, shown, begin, move, end, jump } = useValueDrag(pad[edge], {
    onMove: (share) => run(auditionPad, place, { [edge]: share }),
    onCommit: (share) => run(changePad, place, { [edge]: share }),
  });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .failOffsetY([-10, 10])
    .onStart(() => begin(pad[edge]))
    .onUpdate(({ translationX }) => move(trimmedTo(pad, edge, drag.start + translationX / width)))
    .onFinalize(end);
  const shade = useAnimatedStyle(() => ({ width: (isStart ? shown.get() : 1 - shown.get()) * width }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shown.get() * width }] }));
  const column = { position: 'absolute', top: 0, height: HEIGHT } as const;
  // Each target leans outwards, so that both stay reachable when the handles meet.
  const inward = GRIP;

  return (
    <>
      <Animated.View
        style={[
          column,
          isStart ? { left: 0 } : { right: 0 },
          { backgroundColor: withAlpha(colors.well, 0.75), pointerEvents: 'none' },
          shade,
        ]}
      />
      <Animated.View style={[column, { left: isStart ? inward - TARGET : -inward, width: TARGET }, slide]}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View
            {...stepping((steps) => jump(trimmedTo(pad, edge, pad[edge] + steps * KEY_STEP)))}
            aria-label={isStart ? 'Trim start' : 'Trim end'}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(pad[edge] * 100)}
            aria-valuetext={`${((pad[edge] * sample.frames) / sample.sampleRate).toFixed(3)} s`}
            collapsable={false}
            className={`flex-1 ${isStart ? 'items-end' : 'items-start'}`}
            style={{ paddingHorizontal: inward }}
          >
            <View
              className={`flex-1 items-center justify-center ${isStart ? 'rounded-l-lg' : 'rounded-r-lg'}`}
              style={{ width: GRIP, backgroundColor: colors.range }}
            >
              <View className="h-5 w-0.5 rounded-full" style={{ backgroundColor: colors.onBright }} />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}
