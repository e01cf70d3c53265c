import { View } from 'react-native';

import { playNote, releaseNote } from '@/src/actions/liveNotes';
import { Keyboard, PadGrid } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { isDrumTrack } from '@/src/project/lookup';
import type { Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

/** Pads for a drum set, and keys for anything else. */
export function PartKeys({ track }: { track: Track }) {
  const app = useApp();
  const { short } = useWindowShape();
  const color = swatch(track.color);
  const play = (pitch: number, velocity: number) => playNote(app, track.index, pitch, velocity);
  const release = (pitch: number) => releaseNote(app, track.index, pitch);
  if (!isDrumTrack(track))
    return <Keyboard color={color} height={short ? 88 : 120} onNoteOn={play} onNoteOff={release} />;

  const pads = Array.from({ length: LIMITS.pads }, (_, pad) => {
    const sample = track.layers[0]?.pads?.[pad]?.sample;
    return { label: sample?.name ?? '', empty: !sample, color };
  });
  return (
    <View className="h-48">
      <PadGrid
        pads={pads}
        onPadDown={(pad, velocity) => play(FIRST_PAD_NOTE + pad, velocity)}
        onPadUp={(pad) => release(FIRST_PAD_NOTE + pad)}
      />
    </View>
  );
}
