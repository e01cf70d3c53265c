import { playNote, releaseNote } from '@/src/actions/liveNotes';
import { Keyboard } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import type { Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

export function PartKeys({ track }: { track: Track }) {
  const app = useApp();
  const { short } = useWindowShape();
  return (
    <Keyboard
      color={swatch(track.color)}
      height={short ? 88 : 120}
      onNoteOn={(pitch, velocity) => playNote(app, track.index, pitch, velocity)}
      onNoteOff={(pitch) => releaseNote(app, track.index, pitch)}
    />
  );
}
