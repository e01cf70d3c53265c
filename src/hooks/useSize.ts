import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size (zero until laid out), and the `onLayout` handler that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen under another one measures zero in the browser; keeping its size spares it a rebuild on return.
    if (width === 0 && height === 0) return;
    setSize((known) => (known.width === width && known.height === height ? known : { width, height }));
  }, []);
  return [size, onLayout];
}
