import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/src/music/units';

import { activation, stepping } from './assistive';
import { Label } from './Label';
import { LiveText } from './LiveText';
import { askText } from './prompts';
import { useLiveLabel } from './useLiveLabel';
import { useValueDrag } from './useValueDrag';
import { type DragCallbacks } from './valueDrag';

interface NumberFieldProps extends DragCallbacks {
  label: string;
  value: number;
  min: number;
  max: number;
  /** What a drag or an arrow key moves it by. */
  step?: number;
  /** How many decimals it keeps. */
  decimals?: number;
  /** Shown beneath the number. */
  unit?: string;
  width?: number;
  testID?: string;
}

const POINTS_PER_STEP = 5;

// Many keypads offer only a decimal comma.
const parseNumber = (text: string) => Number(text.replace(',', '.'));

/** A number to drag up and down, or to tap and type. */
export function NumberField(props: NumberFieldProps) {
  const { label, value, min, max, step = 1, decimals = 0, unit, width = 64, testID } = props;
  const { drag, shown, begin, move, end, jump } = useValueDrag(value, props);
  const round = (number: number) => Number(number.toFixed(decimals));
  const format = (number: number) => String(round(number));
  const stepped = (from: number, steps: number) => round(clamp((Math.round(from / step) + steps) * step, min, max));
  const text = useLiveLabel(shown, value, format);

  async function type() {
    const typed = await askText({
      title: label,
      label,
      initial: format(value),
      confirm: 'Set',
      // The decimal keypad has no minus sign.
      inputMode: min < 0 ? 'text' : 'decimal',
      validate: (answer) =>
        parseNumber(answer) >= min && parseNumber(answer) <= max ? undefined : `Enter a number from ${min} to ${max}`,
    });
    if (typed !== null) jump(round(parseNumber(typed)));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onStart(() => begin(value))
    .onUpdate(({ translationY }) => void move(stepped(drag.start, Math.round(-translationY / POINTS_PER_STEP))))
    .onFinalize(end);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => void type());

  return (
    <GestureDetector gesture={Gesture.Exclusive(pan, tap)}>
      <View
        {...activation(type)}
        {...stepping((steps) => jump(stepped(value, steps)))}
        testID={testID}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={unit ? `${format(value)} ${unit}` : format(value)}
        collapsable={false}
        className="min-h-11 items-center justify-center rounded-group bg-fill/60 web:cursor-ns-resize"
        style={{ width }}
      >
        <LiveText text={text} variant="headline" style={{ width, textAlign: 'center' }} />
        {unit ? (
          <Label variant="tool" tone="muted" className="-mt-0.5">
            {unit}
          </Label>
        ) : null}
      </View>
    </GestureDetector>
  );
}
