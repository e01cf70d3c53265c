const MB = 1024 * 1024;

/** Every stated limit. The engine's copies are generated from here. */
export const LIMITS = {
  tracks: 16,
  scenes: 16,
  layers: 3,
  effectSlots: 3,
  buses: 2,
  decks: 2,
  pads: 16,
  nameLength: 60,
  minTempo: 20,
  maxTempo: 300,
  clipBars: 64,
  notesPerClip: 8192,
  notesPerProject: 100_000,
  automationPoints: 100_000,
  sampleSeconds: 300,
  decodedAudioBytes: 512 * MB,
  bankBytes: 1024 * MB,
  wavetableFrames: 256,
  midiFileBytes: 8 * MB,
  midiFileBars: 1024,
  tuningNotes: 128,
  tuningFileBytes: 64 * 1024,
  packageBytes: 2048 * MB,
  packageEntries: 1000,
  exportMinutes: 60,
} as const;

/** Pads sit on this note and the 15 above it. */
export const FIRST_PAD_NOTE = 36;

/** The one pad layout of factory drum sets, so that any beat plays on any set. It keeps to General MIDI where it can. */
export const PAD_ROLES = [
  'Kick',
  'Rim',
  'Snare',
  'Clap',
  'Snare 2',
  'Low tom',
  'Closed hat',
  'Shaker',
  'Pedal hat',
  'Mid tom',
  'Open hat',
  'Perc',
  'High tom',
  'Crash',
  'Cowbell',
  'Ride',
] as const;
