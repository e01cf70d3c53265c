const BAR_WIDTH = 2;
const BAR_PITCH = 3;

const tenths = (number: number) => Math.round(number * 10) / 10;

function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${tenths(x)} ${tenths(y)}h${tenths(width)}v${tenths(height)}h${-tenths(width)}z`;
}

/** Centred bars, each as tall as the highest of the peaks (0 to 1) that it covers. */
export function waveformPath(peaks: ArrayLike<number>, width: number, height: number): string {
  const barCount = peaks.length === 0 ? 0 : Math.floor((width + 1) / BAR_PITCH);
  let path = '';
  for (let bar = 0; bar < barCount; bar++) {
    const first = Math.floor((bar * peaks.length) / barCount);
    const end = Math.max(first + 1, Math.floor(((bar + 1) * peaks.length) / barCount));
    let peak = 0;
    for (let index = first; index < end; index++) peak = Math.max(peak, Math.abs(peaks[index]!));
    const length = Math.max(1, Math.min(1, peak) * height);
    path += rectangle(bar * BAR_PITCH, (height - length) / 2, BAR_WIDTH, length);
  }
  return path;
}

export interface DrawnNote {
  pitch: number;
  startTick: number;
  lengthTick: number;
}

const TALLEST_NOTE = 3;
const THINNEST_NOTE = 1.5;

/** Notes spread over the pitches in use. Those that land on the same point are drawn once, so dense clips stay small. */
export function notesPath(notes: readonly DrawnNote[], lengthTick: number, width: number, height: number): string {
  const heard = notes.filter((note) => note.startTick < lengthTick);
  const lowest = heard.reduce((pitch, note) => Math.min(pitch, note.pitch), 127);
  const span = heard.reduce((pitch, note) => Math.max(pitch, note.pitch), lowest) - lowest;
  const thickness = Math.min(TALLEST_NOTE, Math.max(THINNEST_NOTE, height / (span + 1)));
  const rise = Math.min(TALLEST_NOTE, (height - thickness) / Math.max(1, span));
  const floor = (height - thickness + span * rise) / 2;
  const marks = new Map<string, string>();
  for (const note of heard) {
    const x = (note.startTick / lengthTick) * width;
    const y = floor - (note.pitch - lowest) * rise;
    const length = Math.min(width - x, (note.lengthTick / lengthTick) * width - 0.5);
    marks.set(`${Math.round(x)} ${Math.round(y)}`, rectangle(x, y, Math.max(1, length), thickness));
  }
  return [...marks.values()].join('');
}
