import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useColors } from '@/src/hooks/useColors';

/** Screens draw their own headers. Swiping back is off, since faders and keys reach the screen's edge. */
export function PageStack({ children }: PropsWithChildren) {
  const { page } = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, gestureEnabled: false, contentStyle: { backgroundColor: page } }}>
      {children}
    </Stack>
  );
}
