import type { ParamValues } from '@/src/devices/params';

import { amp, filter, legato, MONO, presetMaker, sweep, unison, vibrato } from './instrumentPresetParts';

const table = (factory: string) => ({ wavetable: { factory } });

function position(start: number, byEnvelope: number, byLfo = 0): ParamValues {
  return { position: start, positionEnvelope: byEnvelope, positionLfo: byLfo };
}

export const WAVETABLE_PRESETS = [
  presetMaker('Pad', 'wavetable')(
    'Pulse Strings',
    'analog moving',
    -9,
    {
      ...position(0.5, 0, 0.8),
      lfoRate: 0.7,
      ...unison(2, 7),
      ...filter('lowPass', 3200, 0.1),
      ...amp(0.25, 1, 1, 1.3),
    },
    table('pulse'),
  ),
  presetMaker('Pad', 'wavetable')(
    'Vowel Drift',
    'vocal moving',
    -9.5,
    { ...position(0.5, 0, 1), lfoSync: 'twoBars', ...unison(3, 9), ...amp(0.3, 1, 1, 1.6) },
    table('vowels'),
  ),
  presetMaker('Lead', 'wavetable')(
    'Laser Sync',
    'sync hard',
    -1.5,
    {
      ...position(0.05, 0.85),
      ...sweep(0, 0.001, 1.1, 0.15),
      ...amp(0.002, 1, 0.85, 0.15),
      ...legato(0.04),
      ...vibrato(0.07),
    },
    table('sync'),
  ),
  presetMaker('Bass', 'wavetable')(
    'Yoi Bass',
    'dubstep vocal',
    0.5,
    { ...position(0.45, 0, 0.9), lfoSync: 'quarter', ...amp(0.003, 1, 1, 0.07), ...MONO },
    table('vowels'),
  ),
  presetMaker('Pluck', 'wavetable')(
    'West Coast',
    'folded percussive',
    -0.5,
    { ...position(0, 0.8), ...sweep(0, 0.001, 0.55), ...amp(0.001, 1.3, 0, 0.8), filterVelocity: 0.9 },
    table('fold'),
  ),
  presetMaker('Keys', 'wavetable')(
    'Phase Keys',
    'digital resonant',
    -3.5,
    { ...position(0.04, 0.5), ...sweep(0, 0.001, 1), ...amp(0.002, 3, 0.25, 0.3), ...unison(2, 4) },
    table('reso'),
  ),
  presetMaker('Texture', 'wavetable')(
    'Prism Steps',
    'digital rhythmic',
    -3.5,
    {
      ...position(0.5, 0, 1),
      lfoShape: 'random',
      lfoSync: 'sixteenth',
      ...filter('lowPass', 5000, 0.2),
      ...amp(0.01, 1, 1, 0.9),
    },
    table('prism'),
  ),
];

const acid = presetMaker('Bass', 'acid');

export const ACID_PRESETS = [
  acid('Acid Line', 'acid classic', 2.5, {}),
  acid('Hollow Acid', 'acid square', 1, { wave: 'square', cutoff: 260, resonance: 0.88, sweep: 0.6, decay: 0.5 }),
  acid('Warehouse', 'acid distorted', 1, {
    cutoff: 520,
    resonance: 0.95,
    sweep: 0.6,
    decay: 0.9,
    drive: 0.8,
    accent: 0.8,
  }),
  acid('Low Roller', 'acid deep', 1, {
    wave: 'square',
    cutoff: 170,
    resonance: 0.45,
    sweep: 0.35,
    decay: 0.35,
    drive: 0.1,
    slide: 0.1,
  }),
];

/** Each operator's ratio, level, decay, sustain and fine tuning. */
function operators(algorithm: string, ...settings: [number, number, number, number?, number?][]): ParamValues {
  const entries = settings.flatMap(([Ratio, Level, Decay, Sustain = 0, Fine = 0], index) =>
    Object.entries({ Ratio, Level, Decay, Sustain, Fine }).map(([key, value]) => [`op${index + 1}${key}`, value]),
  );
  return { algorithm, ...Object.fromEntries(entries) };
}

export const FM_PRESETS = [
  presetMaker('Keys', 'fm')(
    'Ballad Tines',
    'electric fm',
    -6.5,
    operators('pairs', [1, 1, 7], [1, 0.45, 5], [1, 0.5, 3, 0, 5], [14, 0.28, 0.7]),
  ),
  presetMaker('Keys', 'fm')('Wire Clav', 'funk fm', -5, {
    ...operators('funnel', [1, 1, 3], [1, 0.55, 4, 0.3], [3, 0.45, 1.2], [8, 0.3, 0.3]),
    release: 0.05,
  }),
  presetMaker('Keys', 'fm')('Garage Organ', 'organ house', -11.5, {
    ...operators('organ', [1, 1, 1, 0.8], [2, 0.5, 1, 0.7], [3, 0.8, 0.7, 0.25], [0.5, 0.7, 1, 0.9]),
    feedback: 0.4,
    release: 0.06,
    velocity: 0.2,
  }),
  presetMaker('Bell', 'fm')('Chime Tree', 'metal fm', -4.5, {
    ...operators('pairs', [1, 1, 6], [3.5, 0.5, 5], [2, 0.4, 4, 0, 6], [7, 0.35, 2.5, 0, 18]),
    release: 3.5,
  }),
  presetMaker('Bass', 'fm')('Slap Digit', 'fm punchy', 3.5, {
    ...operators('stack', [1, 1, 2.5, 0.3], [1, 0.55, 0.8, 0.3], [3, 0.35, 0.25], [9, 0.35, 0.08]),
    feedback: 0.3,
    release: 0.06,
  }),
  presetMaker('Lead', 'fm')('Neon Brass', 'brass fm', -6.5, {
    ...operators('fan', [1, 1, 1, 0.9], [1, 0.7, 1, 0.9, 7], [2, 0.4, 1, 0.8, -5], [1, 0.55, 1.5, 0.7]),
    feedback: 0.9,
    attack: 0.025,
    release: 0.15,
  }),
];
