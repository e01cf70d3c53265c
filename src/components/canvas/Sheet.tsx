import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Stretch } from './axis';

type Extent = Pick<Stretch, 'from' | 'to'>;

/** A drawing that covers only the drawn part of the canvas. Its paths count from its own corner. */
export function Sheet({ x, y, children }: PropsWithChildren<{ x: Extent; y: Extent }>) {
  return (
    <View aria-hidden style={{ position: 'absolute', left: x.from, top: y.from, pointerEvents: 'none' }}>
      <Svg width={x.to - x.from} height={y.to - y.from}>
        {children}
      </Svg>
    </View>
  );
}
