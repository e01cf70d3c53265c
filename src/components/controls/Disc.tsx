import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** The neutral ground of a round button. */
export function Disc({ children }: PropsWithChildren) {
  return <View className="h-11 w-11 items-center justify-center rounded-full bg-fill/60">{children}</View>;
}
