import type { ParamValues } from '@/src/devices/params';
import { newSlot } from '@/src/project/create';

import { db, levelAt } from './measure';
import { renderSong, type Audio } from './rig';
import { signalSong, type SignalTrack } from './signalSong';

/** Renders a signal through one insert. `key` plays, muted, on the second track. */
export async function through(
  type: string,
  params: ParamValues,
  signal: Float32Array,
  { bars = 1, key }: { bars?: number; key?: Float32Array } = {},
): Promise<Audio> {
  const tracks: SignalTrack[] = [{ signal, inserts: [newSlot(type, params)] }];
  if (key) tracks.push({ signal: key, mute: true });
  const { project, files } = await signalSong(tracks, { bars });
  const { left, right } = await renderSong(project, { files });
  // Takes the centre pan's loss back, so that an effect that does nothing gives the signal itself.
  return { left: left.map((sample) => sample * Math.SQRT2), right: right.map((sample) => sample * Math.SQRT2) };
}

/** A tone's level against the amplitude that it went in with. */
export function gainDbAt(samples: Float32Array, hz: number, amplitude = 0.25): number {
  return db(levelAt(samples, hz) / amplitude);
}
