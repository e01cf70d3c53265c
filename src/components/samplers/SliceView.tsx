import { useRef } from 'react';
import { View } from 'react-native';

import { waveformPeaks } from '@/src/audio/files/peaks';
import { Label, TouchSurface, Waveform } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { useSize } from '@/src/hooks/useSize';
import type { SampleRef } from '@/src/project/schema/samples';

import { useFileData } from './useFileData';

const HEIGHT = 112;
/** A tap this near a marker removes it. */
const REACH_POINTS = 10;

interface SliceViewProps {
  sample: SampleRef;
  /** Shows the markers, and lets taps add and remove them. */
  onSlices?: (markers: number[]) => void;
}

export function SliceView({ sample, onSlices }: SliceViewProps) {
  const { data: peaks, problem } = useFileData(sample, waveformPeaks);
  const { muted } = useColors();
  const [{ width }, onLayout] = useSize();
  const tapX = useRef(0);
  const xOf = (frame: number) => (frame / sample.frames) * width;

  function toggleMarker(x: number) {
    const distance = (frame: number) => Math.abs(xOf(frame) - x);
    const [nearest] = sample.slices.slice(1).sort((a, b) => distance(a) - distance(b));
    const removes = nearest !== undefined && distance(nearest) <= REACH_POINTS;
    onSlices?.(
      removes ? sample.slices.filter((frame) => frame !== nearest) : [...sample.slices, (x / width) * sample.frames],
    );
  }

  return (
    <View onLayout={onLayout} className="justify-center overflow-hidden rounded-xl bg-card" style={{ height: HEIGHT }}>
      {peaks && <Waveform peaks={peaks} label={`Waveform of ${sample.name}`} />}
      {problem ? (
        <Label tone="muted" className="text-center">
          {problem}
        </Label>
      ) : null}
      {onSlices && (
        <TouchSurface
          scrollable
          testID="slice-markers"
          style={{ position: 'absolute', width, height: HEIGHT }}
          onFingerDown={(_, x) => (tapX.current = x)}
          onFingerUp={(_, cancelled) => cancelled || toggleMarker(tapX.current)}
        >
          {sample.slices.slice(1).map((frame) => (
            <View
              key={frame}
              style={{
                position: 'absolute',
                left: xOf(frame),
                width: 1,
                height: HEIGHT,
                backgroundColor: muted,
                pointerEvents: 'none',
              }}
            />
          ))}
        </TouchSurface>
      )}
    </View>
  );
}
