import { useDerivedValue } from 'react-native-reanimated';

import { LiveText } from '@/src/components/controls';
import { useProject } from '@/src/hooks/useProject';
import { useTelemetry } from '@/src/hooks/telemetry';
import { beatsPerBar, ticksPerBeat } from '@/src/music/time';

/** Bar and beat, or the beats left of a count-in. */
export function Position({ width }: { width: number }) {
  const timeSig = useProject((project) => project.timeSig);
  const barBeats = beatsPerBar(timeSig);
  const beat = useTelemetry(({ clockTick, positionTick }) =>
    Math.floor((clockTick < 0 ? clockTick : positionTick) / ticksPerBeat(timeSig)),
  );
  const text = useDerivedValue(() => {
    const beats = beat.get();
    return beats < 0 ? `−${-beats}` : `${Math.floor(beats / barBeats) + 1}.${(beats % barBeats) + 1}`;
  });
  return <LiveText testID="position" text={text} variant="headline" style={{ width, textAlign: 'center' }} />;
}
