import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren } from 'react';

import { useColors } from '@/src/hooks/useColors';
import { TOUCH_TARGET } from '@/src/theme/metrics';

/** The neutral ground of a round button: glass where the system has it. */
export function Disc({ children }: PropsWithChildren) {
  const { fill } = useColors();
  return (
    <GlassView
      style={{
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isLiquidGlassAvailable() ? undefined : fill,
      }}
    >
      {children}
    </GlassView>
  );
}
