import { PAD_ROLES } from '@/src/music/limits';
import type { Track } from '@/src/project/schema';

/** Each pad's sample, or for an empty pad what the factory sets put there. */
export function padNames(track: Track): string[] {
  return PAD_ROLES.map((role, pad) => track.layers[0]?.pads?.[pad]?.sample?.name ?? role);
}
