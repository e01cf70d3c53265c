import { View } from 'react-native';

import { RoundButton } from '@/src/components/controls';

import { useArea, type Canvas } from './useCanvas';

const STEP = 2;

export function ZoomButtons({ canvas }: { canvas: Canvas }) {
  const { viewport } = canvas;
  const scale = useArea(canvas, 'rested')?.time.scale ?? NaN;
  const { minScale, maxScale } = viewport.time.limits;
  return (
    <View className="flex-row pr-1">
      <RoundButton
        icon="zoomOut"
        kind="plain"
        label="Zoom out"
        disabled={scale <= minScale}
        onPress={() => viewport.zoomTime(1 / STEP)}
      />
      <RoundButton
        icon="zoomIn"
        kind="plain"
        label="Zoom in"
        disabled={scale >= maxScale}
        onPress={() => viewport.zoomTime(STEP)}
      />
    </View>
  );
}
