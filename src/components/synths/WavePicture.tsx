import Svg, { Polyline } from 'react-native-svg';

import { useColors } from '@/src/hooks/useColors';

interface WavePictureProps {
  /** Several are stacked into depth, the first in front. */
  outlines: number[][];
  width: number | '100%';
  height: number;
  /** The one to stand out. */
  current?: number;
}

export function WavePicture({ outlines, width, height, current = 0 }: WavePictureProps) {
  const { accent, muted } = useColors();
  const depth = outlines.length > 1 ? 0.4 : 0;
  const peak = Math.max(1e-6, ...outlines.flat().map(Math.abs));
  const pointsOf = (outline: number[], index: number) => {
    const back = (depth * index) / Math.max(1, outlines.length - 1);
    const x = (point: number) => 2 + 96 * (back / 2 + ((1 - depth / 2) * point) / (outline.length - 1));
    const y = (value: number) => 4 + 92 * (depth - back + ((1 - depth) * (1 - value / peak)) / 2);
    return outline.map((value, point) => `${x(point).toFixed(1)},${y(value).toFixed(1)}`).join(' ');
  };
  return (
    <Svg width={width} height={height} viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
      {outlines.map((outline, index) => (
        <Polyline
          key={index}
          points={pointsOf(outline, index)}
          fill="none"
          stroke={index === current ? accent : muted}
          strokeOpacity={index === current ? 1 : 0.35}
          strokeWidth={index === current ? 2 : 1}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </Svg>
  );
}
