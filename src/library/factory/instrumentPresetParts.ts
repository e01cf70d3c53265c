// A short way to write presets.
import type { ParamValues } from '@/src/devices/params';

import type { InstrumentCategory } from '../categories';
import type { FactoryInstrument, FactoryLayer } from './types';

/** The id comes from the name, so a preset that has shipped is never renamed. Tags are separated by spaces. */
export function presetMaker(category: InstrumentCategory, device: string) {
  return (
    name: string,
    tags: string,
    levelDb: number,
    params: ParamValues,
    layer?: Partial<FactoryLayer>,
  ): FactoryInstrument => ({
    id: `${device}-${name.toLowerCase().replace(/\W+/g, '-')}`,
    name,
    category,
    tags: tags.split(' '),
    layers: [{ device, params: { ...params, level: levelDb }, ...layer }],
  });
}

export function oscillators(osc1: string, osc2?: string, osc2Level = 0, osc2Pitch = 0, osc2Fine = 0): ParamValues {
  return { osc1, osc2: osc2 ?? 'saw', osc2Level, osc2Pitch, osc2Fine };
}

export function filter(filterMode: string, cutoff: number, resonance: number, keyTracking = 0.5): ParamValues {
  return { filterMode, cutoff, resonance, keyTracking };
}

export function sweep(octaves: number, attack = 0.001, decay = 0.5, sustain = 0, release = decay): ParamValues {
  return {
    filterAmount: octaves,
    filterAttack: attack,
    filterDecay: decay,
    filterSustain: sustain,
    filterRelease: release,
  };
}

export function amp(attack: number, decay: number, sustain: number, release: number): ParamValues {
  return { attack, decay, sustain, release };
}

export function unison(copies: number, spread: number): ParamValues {
  return { unison: copies, spread };
}

export function legato(glide: number): ParamValues {
  return { voiceMode: 'legato', glide };
}

export function vibrato(semitones: number, lfoRate = 5.4): ParamValues {
  return { lfoPitch: semitones, lfoRate };
}

export const MONO = { voiceMode: 'mono', velocity: 0.45 };
export const OPEN_FILTER = { ...filter('lowPass', 16_000, 0.1, 0), filterAmount: 0 };
