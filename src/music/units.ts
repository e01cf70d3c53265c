/** A level at or below this is silence. */
export const SILENT_DB = -60;

const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function gainOfDb(db: number): number {
  return 10 ** (db / 20);
}

export function dbOfGain(gain: number): number {
  'worklet';
  return 20 * Math.log10(gain);
}

export function hzOfPitch(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/** Middle C, pitch 60, is C4. */
export function noteName(pitch: number): string {
  'worklet';
  return `${NOTE_NAMES[pitch % 12]}${Math.floor(pitch / 12) - 1}`;
}
