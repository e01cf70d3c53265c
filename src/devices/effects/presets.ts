import type { ParamValues } from '../params';

export interface EffectPreset {
  /** Projects remember it, so it never changes. */
  id: string;
  type: string;
  name: string;
  /** Those that are left out take the catalog's defaults. */
  params: ParamValues;
}

/** By effect, then by the end of the id. */
const PRESETS: Record<string, Record<string, [name: string, params: ParamValues]>> = {
  delay: {
    dotted: ['Dotted eighth', { feedback: 0.4, lowCut: 150, highCut: 6000, wet: 0.3 }],
    pingpong: ['Ping-pong', { division: 'eighth', pingPong: true, feedback: 0.55, highCut: 9000, wet: 0.4 }],
    slapback: ['Slapback', { sync: false, time: 0.095, feedback: 0.1, highCut: 4500, wet: 0.4 }],
    dub: ['Dub', { division: 'dottedQuarter', feedback: 0.8, lowCut: 300, highCut: 2200, wet: 0.45 }],
  },
  reverb: {
    room: ['Room', { decay: 0.6, size: 0.2, damping: 0.5, preDelay: 0.002, wet: 0.3 }],
    plate: ['Plate', { decay: 1.8, size: 0.35, damping: 0.2, preDelay: 0, lowCut: 200, highCut: 14_000 }],
    hall: ['Hall', { decay: 3, size: 0.8, damping: 0.5, preDelay: 0.025, highCut: 8000 }],
    cathedral: ['Cathedral', { decay: 9, size: 1, damping: 0.7, preDelay: 0.05, highCut: 6000, wet: 0.4 }],
  },
  shimmer: {
    halo: ['Halo', { shimmer: 0.45, decay: 4 }],
    choir: ['Choir', { shimmer: 0.7, interval: 'fifth', decay: 7, tone: 3000 }],
    glacier: ['Glacier', { shimmer: 0.85, decay: 12, tone: 6000, wet: 0.45, dry: 0.7 }],
    undertow: ['Undertow', { interval: 'octaveDown', decay: 6, tone: 2000 }],
  },
  filter: {
    muffled: ['Next door', { cutoff: 400, resonance: 0.1, steep: true }],
    thin: ['Thin out', { mode: 'highPass', cutoff: 500, resonance: 0.15 }],
    radio: ['Radio', { mode: 'bandPass', cutoff: 1400, resonance: 0.1 }],
    wobble: ['Wobble', { cutoff: 600, resonance: 0.45, steep: true, sweep: 0.6, rate: 'eighth' }],
  },
  djFilter: {
    smooth: ['Smooth', { resonance: 0.1 }],
    underwater: ['Underwater', { sweep: -0.7, resonance: 0.45 }],
    riser: ['Build-up', { sweep: 0.55, resonance: 0.6 }],
  },
  eq: {
    smile: ['Smile', { low: 4, mid: -3, high: 4 }],
    clear: ['Less mud', { mid: -5, midFreq: 320, midQ: 1.2 }],
    air: ['Air', { high: 5, highFreq: 10_000 }],
    telephone: ['Telephone', { low: -24, lowFreq: 450, mid: 6, midFreq: 1500, high: -24, highFreq: 3500 }],
  },
  chorus: {
    gentle: ['Gentle', { rate: 0.35, depth: 0.35, mix: 0.35 }],
    ensemble: ['Ensemble', { rate: 0.8, depth: 0.65, mix: 0.65 }],
    warble: ['Warble', { rate: 5, depth: 0.12, width: 0.3, mix: 0.8 }],
  },
  flanger: {
    jet: ['Jet', { rate: 0.1, depth: 0.85, time: 0.0015, feedback: 0.7 }],
    hollow: ['Hollow', { rate: 0.3, depth: 0.4, feedback: -0.65 }],
    metal: ['Metal', { rate: 0.05, depth: 0.05, time: 0.006, feedback: 0.85, mix: 0.7 }],
  },
  phaser: {
    slow: ['Slow swirl', { rate: 0.12, depth: 0.75 }],
    funk: ['Funk', { rate: 1.8, depth: 0.45, centre: 1100, feedback: 0.6 }],
    vowel: ['Vowel', { rate: 0.5, depth: 0.35, centre: 700, feedback: -0.8 }],
  },
  pitchShift: {
    up: ['Octave up', { pitch: 12, mix: 0.4 }],
    down: ['Octave down', { pitch: -12 }],
    fifth: ['Fifth', { pitch: 7, mix: 0.45 }],
    double: ['Doubler', { pitch: 0, fine: 12 }],
  },
  distortion: {
    crunch: ['Crunch', { drive: 20, tone: 6000 }],
    square: ['Square off', { shape: 'clip', drive: 28, tone: 9000 }],
    fuzz: ['Fuzz', { shape: 'fuzz', drive: 36, tone: 3500 }],
    fold: ['Folded', { shape: 'fold', drive: 24, mix: 0.7 }],
  },
  saturation: {
    tape: ['Tape', { drive: 9, warmth: 0.1, tone: 12_000 }],
    valve: ['Valve', { drive: 12, warmth: 0.9 }],
    hot: ['Too hot', { drive: 21, warmth: 0.5, tone: 9000, mix: 0.7 }],
  },
  slicer: {
    chop: ['Chop', { length: 0.45 }],
    trance: ['Trance', { rhythm: 'trance', length: 0.75 }],
    offbeat: ['Offbeat', { division: 'eighth', rhythm: 'offbeat', length: 0.85, softness: 0.01 }],
    tremolo: ['Tremolo', { division: 'eighthTriplet', softness: 0.07, depth: 0.7 }],
  },
  beatRepeat: {
    fill: ['Fill', { cycle: 'twoBars', amount: 0.125 }],
    roll: ['Roll', { division: 'thirtySecond', fade: 0.15 }],
    triplets: ['Triplets', { division: 'eighthTriplet', amount: 0.5 }],
    loop: ['Beat loop', { division: 'quarter', amount: 1 }],
  },
  compressor: {
    glue: ['Glue', { threshold: -18, ratio: 2, attack: 0.02, release: 0.2, makeup: 2 }],
    punch: ['Punch', { threshold: -24, attack: 0.03, release: 0.08, makeup: 4 }],
    pump: ['Pump', { key: 'track1', threshold: -24, ratio: 6, attack: 0.001, release: 0.1 }],
  },
  gate: {
    clean: ['Clean up', { threshold: -48, release: 0.2 }],
    tight: ['Tight', { threshold: -24, attack: 0.0005, hold: 0.02, release: 0.04 }],
    follow: ['Follow drums', { key: 'track1', threshold: -28, release: 0.06 }],
  },
  limiter: {
    safety: ['Safety', {}],
    firm: ['Firm', { gain: 6, release: 0.15 }],
    squash: ['Squash', { gain: 18, ceiling: -9, release: 0.03 }],
  },
  maximizer: {
    open: ['Open', { boost: 4, density: 0.25 }],
    club: ['Club', { boost: 9, density: 0.6 }],
    wall: ['Wall', { boost: 15, density: 1 }],
  },
};

export const EFFECT_PRESETS: EffectPreset[] = Object.entries(PRESETS).flatMap(([type, presets]) =>
  Object.entries(presets).map(([key, [name, params]]) => ({ id: `fx-${type}-${key}`, type, name, params })),
);
