import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW, WIDE_WINDOW } from '@/src/theme/metrics';

/** `wide` is a tablet; `short` is a phone on its side. */
export function useWindowShape(): { wide: boolean; short: boolean } {
  const { width, height } = useWindowDimensions();
  const short = height < SHORT_WINDOW;
  return { wide: width >= WIDE_WINDOW && !short, short };
}
