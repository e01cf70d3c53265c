export const OTHER = 'Other';

export const INSTRUMENT_CATEGORIES = ['Bass', 'Keys', 'Lead', 'Pad', 'Pluck', 'Bell', 'Texture', OTHER] as const;
export type InstrumentCategory = (typeof INSTRUMENT_CATEGORIES)[number];

export const DRUM_SET_CATEGORIES = ['Electronic', 'Acoustic', 'Percussion', OTHER] as const;
export type DrumSetCategory = (typeof DRUM_SET_CATEGORIES)[number];

export const PATTERN_CATEGORIES = ['Beat', 'Groove', 'Intro', 'Break', OTHER] as const;

/** Where effect presets of several slots are filed. One of a single slot goes under its effect's name. */
export const CHAINS = 'Chains';

const EFFECT_CATEGORIES = ['Space', 'Colour', 'Movement', 'Dynamics'];

/** What the save dialog offers. */
export function categoriesFor(kind: string): readonly string[] {
  if (kind === 'effect') return EFFECT_CATEGORIES;
  if (kind === 'pattern') return PATTERN_CATEGORIES;
  return kind === 'drumset' ? DRUM_SET_CATEGORIES : INSTRUMENT_CATEGORIES;
}
