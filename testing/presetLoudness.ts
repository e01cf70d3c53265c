import type { FactoryInstrument } from '@/src/library/factory/types';
import { newLayer } from '@/src/project/create';

import { between, db, peak, rms } from './measure';
import { playLayer, type TimedNote } from './synthRig';

const PITCHES: Record<string, number[]> = { Bass: [36], Keys: [55, 60, 64], Pad: [55, 60, 64], Texture: [60] };
const WINDOW_SEC = 0.2;

/** Plays a preset as its category is usually played. Loudness is the RMS of its loudest fifth of a second. */
export async function measurePreset({ category, layers }: FactoryInstrument) {
  const { device, params, wavetable } = layers[0]!;
  const pitches = params?.voiceMode ? [category === 'Bass' ? 36 : 69] : (PITCHES[category] ?? [69]);
  const notes = pitches.map((pitch): TimedNote => [pitch, 0, 4]);
  const audio = await playLayer(newLayer(device, params, { wavetable }), notes, 4);
  const windows = Array.from({ length: 38 }, (_, step) => rms(between(audio, step / 10, step / 10 + WINDOW_SEC)));
  return { loudnessDb: db(Math.max(...windows)), peakDb: db(peak(audio)) };
}
