import { drawbars, formants, partials, plucked } from '../waveRecipes';
import { family, named, numbered, type NamedWaves } from './family';

/** The first three formants of a man's vowels, in hertz. */
export const VOWELS = {
  Ah: [730, 1090, 2440],
  Eh: [530, 1840, 2480],
  Ee: [270, 2290, 3010],
  Oh: [500, 800, 2500],
  Oo: [300, 870, 2240],
  Er: [490, 1350, 1690],
  Ae: [700, 1720, 2410],
  Ih: [390, 1990, 2550],
};

const REGISTERS = { Low: 82, Mid: 147, High: 262 };

const vocal = family(
  'Vocal',
  Object.entries(REGISTERS).flatMap(([register, pitchHz]) =>
    Object.entries(VOWELS).map(([vowel, peaks]): NamedWaves[number] => [
      `${vowel} ${register}`,
      formants(peaks, pitchHz),
    ]),
  ),
);

const organs = family(
  'Organ',
  named(
    {
      'Flute Organ': '8400000',
      'Jazz Organ': '8880000',
      'Rock Organ': '8888000',
      'Full Organ': '8888888',
      'Gospel Organ': '8800088',
      'Whistle Organ': '8000008',
      'House Organ': '8080000',
      'Reggae Organ': '8006000',
      Diapason: '8765321',
      'Stopped Pipe': '8050300',
      'Cornet Stop': '6777700',
      'Nazard Stop': '8060060',
      'Tierce Stop': '8000700',
      'Octave Stops': '8807006',
      'Theatre Organ': '8706050',
      'Reed Stop': '4678765',
      'Hollow Organ': '8070605',
      'Chapel Organ': '8540400',
      'Bright Stops': '5007088',
      'Quint Stop': '6080580',
    },
    (setting) => drawbars([...setting].map(Number)),
  ),
);

const strings = family('String', [
  ...numbered('Nylon', [0.42, 0.3, 0.22, 0.12], (place) => plucked(place, 1.75)),
  ...numbered('Steel', [0.35, 0.27, 0.18, 0.11, 0.07], (place) => plucked(place, 1.3)),
  ...numbered('Clav', [0.23, 0.15, 0.09, 0.05], (place) => plucked(place, 0.7)),
  ['Violin', formants([460, 1700, 3000, 4200], 330)],
  ['Viola', formants([350, 1500, 2600, 3600], 196)],
  ['Cello', formants([220, 900, 1600, 2600], 98)],
  ['Double Bass', formants([120, 700, 1300], 55)],
]);

const winds = family('Wind', [
  ['Flute', partials({ 1: 1, 2: 0.4, 3: 0.15, 4: 0.06, 5: 0.025, 6: 0.01 })],
  ['Pan Pipe', partials({ 1: 1, 2: 0.02, 3: 0.25, 5: 0.07, 7: 0.03, 9: 0.008 })],
  ['Clarinet', formants([1500, 3200], 196, 0.08)],
  ['Bass Clarinet', formants([800, 1900], 82, 0.12)],
  ['Oboe', formants([1150, 3000], 330)],
  ['Bassoon', formants([460, 1150], 98)],
  ['Alto Sax', formants([750, 1900, 3400], 220, 0.7)],
  ['Tenor Sax', formants([600, 1500, 2900, 4000], 123, 0.6)],
  ['Trumpet', formants([1300, 2200, 3400], 294)],
  ['Muted Trumpet', formants([1900, 2700, 4600], 247)],
  ['Trombone', formants([620, 1300], 131)],
  ['Horn', formants([480], 175)],
  ['Tuba', formants([290], 49)],
  ['Harmonica', formants([2100, 4200], 392, 0.45)],
]);

const struck = family(
  'Struck',
  named<Record<number, number>>(
    {
      Tine: { 1: 1, 2: 0.25, 3: 0.08, 14: 0.08, 15: 0.05 },
      'Reed Piano': { 1: 1, 2: 0.5, 3: 0.55, 4: 0.12, 5: 0.2, 7: 0.08, 9: 0.03 },
      Marimba: { 1: 1, 4: 0.4, 10: 0.12 },
      Vibraphone: { 1: 1, 4: 0.2, 9: 0.05, 18: 0.02 },
      Xylophone: { 1: 1, 3: 0.7, 6: 0.35, 10: 0.2 },
      Kalimba: { 1: 1, 6: 0.3, 17: 0.12 },
      Glockenspiel: { 1: 1, 3: 0.3, 5: 0.35, 9: 0.3, 13: 0.2, 19: 0.1 },
      'Music Box': { 1: 1, 2: 0.1, 7: 0.35, 16: 0.15, 27: 0.08 },
      Celesta: { 1: 1, 2: 0.08, 8: 0.15, 11: 0.06 },
      'Steel Pan': { 1: 1, 2: 0.9, 3: 0.35, 4: 0.3, 6: 0.12, 8: 0.1, 11: 0.04 },
      'Church Bell': { 1: 0.7, 2: 1, 3: 0.4, 5: 0.7, 8: 0.5, 11: 0.3, 13: 0.25, 17: 0.15 },
      'Tubular Bell': { 2: 0.8, 3: 0.9, 4: 1, 7: 0.5, 12: 0.35, 16: 0.2 },
      'Hand Bell': { 1: 1, 3: 0.6, 7: 0.3, 11: 0.2, 20: 0.07 },
      Glass: { 1: 1, 5: 0.25, 12: 0.2, 21: 0.15, 33: 0.08 },
      Crystal: { 1: 1, 8: 0.3, 16: 0.25, 24: 0.2, 32: 0.15, 48: 0.1 },
      Gamelan: { 1: 1, 5: 0.6, 7: 0.3, 10: 0.3, 15: 0.15, 22: 0.1 },
      Gong: { 1: 1, 2: 0.5, 7: 0.5, 9: 0.4, 13: 0.4, 19: 0.3, 23: 0.25, 29: 0.2, 37: 0.1 },
      Anvil: { 1: 0.6, 11: 0.7, 17: 0.6, 26: 0.5, 31: 0.4, 43: 0.3 },
    },
    partials,
  ),
);

export const ACOUSTIC_PROGRAMS = [...organs, ...strings, ...winds, ...struck, ...vocal];
