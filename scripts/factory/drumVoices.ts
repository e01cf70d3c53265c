import { drumSeconds, type DrumStyle, type PadRole } from '@/src/library/factory/drumStyles';
import { SAMPLE_RATE } from '@/src/music/time';

/** Called once a frame, with the time in seconds. */
type Signal = (time: number) => number;

const TURN = 2 * Math.PI;
const PEAK = 0.89;
/** No drum's loudest 50 ms go above this, so that a driven set is no louder than a clean one. */
const LOUDEST_RMS = 0.42;
const SKIN_MODES = [1.59, 2.14, 2.65];
const CYMBAL_HZ = [211, 307, 373, 509, 557, 811];
const ROOM_TAPS_SEC = [0.011, 0.0173, 0.0239, 0.0311];

/** Reaches −60 dB after `seconds`. */
const fall = (time: number, seconds: number) => (time < 0 ? 0 : Math.exp((-6.9 * time) / seconds));

function noise(seed: number): Signal {
  let state = seed;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0) / 2 ** 31;
}

/** A trapezoidal state-variable filter. */
function filtered(input: Signal, mode: 'band' | 'high', hz: number, q = 0.7): Signal {
  const g = Math.tan((Math.PI * Math.min(hz, 16_000)) / SAMPLE_RATE);
  let [first, second] = [0, 0];
  return (time) => {
    const high = (input(time) - (g + 1 / q) * first - second) / (1 + g * (g + 1 / q));
    const band = g * high + first;
    first = band + g * high;
    second += 2 * g * band;
    return mode === 'band' ? band / q : high;
  };
}

function voice(style: DrumStyle, role: PadRole, seconds: number): Signal {
  const { pitch, metal, skin, clang = 0 } = style;
  const hiss = noise([...(style.id + role)].reduce((seed, letter) => Math.imul(seed, 31) + letter.charCodeAt(0), 7));

  /** Starts `sweep` times above its pitch, and falls to it. */
  const drum =
    (hz: number, sweep: number, ringSec: number): Signal =>
    (time) => {
      const phase = TURN * hz * (time + sweep * 0.012 * (1 - Math.exp(-time / 0.012)));
      const modes = SKIN_MODES.reduce(
        (sum, ratio) => sum + Math.sin(ratio * phase) * fall(time, ringSec / ratio / 1.5),
        0,
      );
      const bend = clang * fall(time, ringSec / 2) * Math.sin(2.76 * phase);
      return Math.sin(phase + bend) * fall(time, ringSec) + 0.22 * skin * modes;
    };
  const squares =
    (all: number[]): Signal =>
    (time) =>
      all.reduce((sum, hz) => sum + Math.tanh(12 * Math.sin(TURN * hz * pitch * time)), 0) / all.length;
  const cymbal = (hz: number, stretch = 1): Signal => {
    const ring = squares(CYMBAL_HZ.map((each) => each * stretch * 2));
    const source: Signal = (time) => 5 * metal * ring(time) + (1 - metal) * hiss(time);
    return filtered(filtered(source, 'high', hz * Math.sqrt(pitch)), 'band', 1.3 * hz, 0.6);
  };
  const struck =
    (body: Signal, burst: Signal, level: number, burstSec: number): Signal =>
    (time) =>
      body(time) + level * burst(time) * fall(time, burstSec);
  const shaped =
    (source: Signal, envelope: Signal): Signal =>
    (time) =>
      source(time) * envelope(time);
  const swell =
    (attackSec: number): Signal =>
    (time) =>
      Math.min(1, time / attackSec) * fall(time, seconds * 1.2);
  const tom = (hz: number) =>
    struck(drum(hz * pitch, 1.1, seconds), filtered(hiss, 'band', 2000), 0.25 + skin / 2, 0.05);
  const snare = (hz: number, wiresHz: number) =>
    struck(drum(hz * pitch, 0.8, seconds * 0.6), filtered(hiss, 'band', wiresHz * pitch, 0.45), 2, seconds);
  const hands: Signal = (time) =>
    (time < 0.03 ? fall(time % 0.01, 0.03) : 0) + 0.8 * fall(time - 0.03, seconds) + 0.05 * fall(time, 0.03);

  const voices: Record<PadRole, () => Signal> = {
    Kick: () =>
      struck(drum(style.kick.hz, style.kick.sweep, seconds * 1.3), filtered(hiss, 'band', 2800), 0.3 + skin / 2, 0.025),
    Rim: () => struck(drum(470 * pitch, 0.2, seconds), drum(1680 * pitch, 0, seconds), 0.9, seconds),
    Snare: () => snare(185, 4200),
    Clap: () => shaped(filtered(hiss, 'band', 1250 * pitch, 1.4), hands),
    'Snare 2': () => snare(245, 6500),
    'Low tom': () => tom(88),
    'Closed hat': () => shaped(cymbal(7500), swell(0.0004)),
    Shaker: () => shaped(filtered(hiss, 'band', 6200 * pitch, 1.6), swell(0.03)),
    'Pedal hat': () => shaped(cymbal(5200), swell(0.006)),
    'Mid tom': () => tom(124),
    'Open hat': () => shaped(cymbal(7000), swell(0.001)),
    Perc: () => struck(drum(330 * pitch, 0.25, seconds), filtered(hiss, 'band', 1500, 2), 0.8, 0.03),
    'High tom': () => tom(172),
    Crash: () => shaped(cymbal(3600, 1.31), swell(0.003)),
    Cowbell: () => shaped(filtered(squares([545, 812]), 'band', 900 * pitch, 1.5), swell(0.0005)),
    Ride: () =>
      struck(shaped(cymbal(5000, 1.73), swell(0.001)), filtered(squares([1490, 2230]), 'band', 4000), 0.25, seconds),
  };
  return voices[role]();
}

const peakOf = (samples: Float64Array) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

function loudestRms(samples: Float64Array): number {
  const window = 0.05 * SAMPLE_RATE;
  let [energy, most] = [0, 0];
  samples.forEach(
    (sample, frame) => (most = Math.max(most, (energy += sample ** 2 - (samples[frame - window] ?? 0) ** 2))),
  );
  return Math.sqrt(most / window);
}

/** Mono, at the engine's rate. It is the same at every build. */
export function synthesiseDrum(style: DrumStyle, role: PadRole): Int16Array {
  const { drive, room, grit } = style;
  const seconds = drumSeconds(style, role);
  const signal = voice(style, role, seconds);
  const dry = Float64Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, frame) =>
    signal(frame / SAMPLE_RATE),
  );
  const dryPeak = peakOf(dry);
  const sound = dry.map((sample) => Math.tanh((drive * sample) / dryPeak));

  // Reflections would thin the kick out.
  const taps = role === 'Kick' ? [] : ROOM_TAPS_SEC.map((tap) => Math.round(tap * SAMPLE_RATE));
  for (let frame = 0; frame < sound.length; frame++) {
    taps.forEach((tap, index) => (sound[frame]! += (index % 2 ? -0.3 : 0.3) * room * (sound[frame - tap] ?? 0)));
  }
  const aged = sound.map((sample, frame) => {
    if (!grit) return sample;
    const held = sound[frame - (frame % Math.round(SAMPLE_RATE / grit.hz))]!;
    return Math.round(held * 2 ** (grit.bits - 1)) / 2 ** (grit.bits - 1);
  });

  const gain = 32_767 * Math.min(PEAK / peakOf(aged), LOUDEST_RMS / loudestRms(aged));
  const fadeOut = (frame: number) => Math.min(1, (aged.length - 1 - frame) / (0.2 * aged.length));
  return Int16Array.from(aged, (sample, frame) => Math.round(sample * gain * fadeOut(frame)));
}
