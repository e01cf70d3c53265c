import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { playNote, releaseNote } from '@/src/actions/liveNotes';
import { PadGrid } from '@/src/components/controls';
import { useEngineEvents, useEngineStatus } from '@/src/hooks/telemetry';
import { useApp } from '@/src/hooks/useApp';
import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import type { Pad, Track } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

const GLOW_FRAMES = 9600;
const DARK = Array.from({ length: LIMITS.pads }, () => 0);

/** Each pad flashes as the track's clip strikes it, and fades on the audio clock. */
function usePadLights(trackIndex: number) {
  const lights = useSharedValue(DARK);
  const struckAt = useRef(new Map<number, number>());
  useEngineEvents((event) => {
    if (event.type === 'note' && event.track === trackIndex && event.velocity > 0) {
      struckAt.current.set(event.pitch - FIRST_PAD_NOTE, event.frame);
    }
  });
  useEngineStatus(({ frame, launch }) => {
    const strikes = struckAt.current;
    if (strikes.size === 0) return;
    for (const [pad, at] of strikes) if (!launch.playing || frame - at >= GLOW_FRAMES) strikes.delete(pad);
    lights.set(
      DARK.map((_, pad) => (strikes.has(pad) ? Math.min(1, 1 - (frame - strikes.get(pad)!) / GLOW_FRAMES) : 0)),
    );
  });
  return lights;
}

interface PartPadsProps {
  track: Track;
  pads: Pad[];
  selected: number;
  onSelect: (pad: number) => void;
}

/** Touching a pad plays it and chooses it for editing. */
export function PartPads({ track, pads, selected, onSelect }: PartPadsProps) {
  const app = useApp();
  const lights = usePadLights(track.index);
  const color = swatch(track.color);
  return (
    <PadGrid
      pads={pads.map(({ sample, locked }) => ({ label: sample?.name ?? '', empty: !sample, color, locked }))}
      selected={selected}
      lights={lights}
      onPadDown={(pad, velocity) => {
        playNote(app, track.index, FIRST_PAD_NOTE + pad, velocity);
        onSelect(pad);
      }}
      onPadUp={(pad) => releaseNote(app, track.index, FIRST_PAD_NOTE + pad)}
    />
  );
}
