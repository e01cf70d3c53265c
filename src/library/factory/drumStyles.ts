import { PAD_ROLES } from '@/src/music/limits';

import type { DrumSetCategory } from '../categories';

export type PadRole = (typeof PAD_ROLES)[number];

/** How a factory set's sixteen sounds are synthesised when the app is built. */
export interface DrumStyle {
  id: string;
  name: string;
  category: DrumSetCategory;
  tags: string[];
  kick: { hz: number; sweep: number; seconds: number };
  /** Ratios to the usual pitch and length. */
  pitch: number;
  length: number;
  /** From 0 to 1: square waves against noise in cymbals, a drum skin's overtones, and a small room. */
  metal: number;
  skin: number;
  room: number;
  drive: number;
  /** The depth of frequency modulation in drums with a pitch. */
  clang?: number;
  /** An old sampler's rate and word length. */
  grit?: { hz: number; bits: number };
}

// prettier-ignore
export const DRUM_STYLES: DrumStyle[] = [
  { id: 'club', name: 'Club', category: 'Electronic', tags: ['house', 'techno'], kick: { hz: 52, sweep: 4.5, seconds: 0.45 }, pitch: 1, length: 1, metal: 0.35, skin: 0.1, room: 0.05, drive: 1.8 },
  { id: 'boom', name: 'Boom', category: 'Electronic', tags: ['trap', 'analog'], kick: { hz: 46, sweep: 1.2, seconds: 1.3 }, pitch: 0.92, length: 0.85, metal: 0.95, skin: 0, room: 0, drive: 1.1 },
  { id: 'dusty', name: 'Dusty', category: 'Electronic', tags: ['hip hop', 'lo-fi'], kick: { hz: 58, sweep: 2.2, seconds: 0.32 }, pitch: 0.8, length: 0.9, metal: 0.2, skin: 0.5, room: 0.25, drive: 2.6, grit: { hz: 14_700, bits: 8 } },
  { id: 'studio', name: 'Studio', category: 'Acoustic', tags: ['rock', 'funk'], kick: { hz: 62, sweep: 1.4, seconds: 0.36 }, pitch: 1.08, length: 1.35, metal: 0.12, skin: 1, room: 0.5, drive: 0.7 },
  { id: 'micro', name: 'Micro', category: 'Percussion', tags: ['minimal', 'clicks'], kick: { hz: 70, sweep: 9, seconds: 0.16 }, pitch: 1.7, length: 0.35, metal: 0.6, skin: 0, room: 0, drive: 0.6 },
  { id: 'iron', name: 'Iron', category: 'Electronic', tags: ['industrial', 'hard'], kick: { hz: 49, sweep: 6, seconds: 0.55 }, pitch: 0.7, length: 1.15, metal: 0.8, skin: 0.3, room: 0.35, drive: 6, clang: 2.2 },
];

/** Each role's folder, usual length in seconds, and place in the mix. */
export const ROLE_FACTS: Record<PadRole, [category: string, seconds: number, gainDb: number, pan: number]> = {
  Kick: ['Kicks', 0, -7, 0],
  Rim: ['Percussion', 0.1, -15, -0.1],
  Snare: ['Snares and claps', 0.3, -10, 0],
  Clap: ['Snares and claps', 0.36, -11, 0],
  'Snare 2': ['Snares and claps', 0.2, -11, 0],
  'Low tom': ['Toms', 0.6, -12, 0.3],
  'Closed hat': ['Hats', 0.11, -18, -0.15],
  Shaker: ['Percussion', 0.16, -20, 0.3],
  'Pedal hat': ['Hats', 0.16, -21, -0.15],
  'Mid tom': ['Toms', 0.5, -13, 0],
  'Open hat': ['Hats', 0.6, -18, -0.15],
  Perc: ['Percussion', 0.25, -15, -0.3],
  'High tom': ['Toms', 0.42, -13, -0.3],
  Crash: ['Cymbals', 1.9, -16, -0.2],
  Cowbell: ['Percussion', 0.38, -18, 0.2],
  Ride: ['Cymbals', 1.5, -20, 0.25],
};

export function drumSampleId(style: DrumStyle, role: PadRole): string {
  return `${style.id}-${role.toLowerCase().replace(' ', '-')}`;
}

export function drumSeconds(style: DrumStyle, role: PadRole): number {
  return role === 'Kick' ? style.kick.seconds : ROLE_FACTS[role][1] * style.length;
}
