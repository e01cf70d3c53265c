import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Label } from '@/src/components/controls';
import { useWindowShape } from '@/src/hooks/useWindowShape';

import type { Canvas } from './useCanvas';
import { ZoomButtons } from './ZoomButtons';

interface EditorBarsProps {
  canvas: Canvas;
  panel: ReactNode;
  tools: ReactNode;
}

/** The contextual panel over the tool strip. A phone on its side has them share one row. */
export function EditorBars({ canvas, panel, tools }: EditorBarsProps) {
  const { short } = useWindowShape();
  return (
    <View className={`border-t border-hairline ${short ? 'flex-row-reverse items-center' : ''}`}>
      <View className={`min-h-[52px] flex-row items-center ${short ? 'flex-1' : ''}`}>
        <View className="flex-1">{panel}</View>
        <ZoomButtons canvas={canvas} />
      </View>
      <View className={short ? 'max-w-[50%]' : ''}>{tools}</View>
    </View>
  );
}

/** A panel's controls, in a row that scrolls if they do not fit. */
export function PanelRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-1.5 pl-4 pr-1"
    >
      {children}
    </ScrollView>
  );
}

export function PanelHint({ children }: PropsWithChildren) {
  return (
    <Label variant="caption" tone="muted" numberOfLines={2} className="pl-4">
      {children}
    </Label>
  );
}
