import { useEffect } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The text of a moving number, for `LiveText`. `format` is an ordinary function, so it runs on the JavaScript thread. */
export function useLiveLabel(
  number: Readonly<SharedValue<number>>,
  initial: number,
  format: (value: number) => string,
) {
  const text = useSharedValue(format(initial));
  const write = (value: number) => text.set(format(value));
  useAnimatedReaction(
    () => number.get(),
    (value, previous) => {
      if (value !== previous) scheduleOnRN(write, value);
    },
  );
  const resting = format(initial);
  useEffect(() => text.set(resting), [text, resting]);
  return text;
}
