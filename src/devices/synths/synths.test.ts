import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importWavetable } from '@/src/actions/synths/importWavetable';
import { readScala } from '@/src/formats/scala';
import { wavHeader } from '@/src/formats/wavHeader';
import { FACTORY_INSTRUMENTS } from '@/src/library/factory/instruments';
import { hzOfPitch } from '@/src/music/units';
import { newLayer } from '@/src/project/create';
import { sourceOfBytes } from '@/src/storage/wholeFiles';
import { between, centsBetween, db, largestStep, levelAt, onsets, pitchHz, spectrum } from '@/testing/measure';
import { measurePreset } from '@/testing/presetLoudness';
import { openTestApp } from '@/testing/rig';
import { playLayer, type TimedNote } from '@/testing/synthRig';

import { SYNTHS } from '.';
import { FACTORY_WAVETABLES } from './factoryWavetables';
import { PROGRAMS } from './programs';

const PLAIN = { cutoff: 20_000, resonance: 0.1, keyTracking: 0, filterAmount: 0, sustain: 1, release: 0.003 };
const oneOscillator = (osc1: string) => newLayer('synth', { ...PLAIN, osc1, osc2Level: 0 });

/** The power that lies off the harmonics, against the power on them. */
function aliasingDb(samples: Float32Array, hz: number): number {
  const { amplitudes, binHz } = spectrum(samples);
  const power = [0, 0];
  amplitudes.forEach((amplitude, bin) => {
    const distanceHz = Math.abs(bin * binHz - Math.round((bin * binHz) / hz) * hz);
    power[Number(distanceHz > 5 * binHz)]! += amplitude ** 2;
  });
  return db(Math.sqrt(power[1]! / power[0]!));
}

test('over 280 programs all differ, and none aliases up to C7', async () => {
  assert.ok(new Set(PROGRAMS.map(({ key }) => key)).size > 280);
  const pitches = [43, 72, 96];
  const notes = pitches.map((pitch, index): TimedNote => [pitch, index * 0.25, 0.24]);
  const faults: string[] = [];
  const heard: { name: string; levels: number[] }[] = [];
  for (const { key, name } of PROGRAMS) {
    const audio = await playLayer(oneOscillator(key), notes, 0.75);
    const held = (index: number) => between(audio, index * 0.25 + 0.05, index * 0.25 + 0.23);
    pitches.forEach((pitch, index) => {
      const aliasing = aliasingDb(held(index), hzOfPitch(pitch));
      if (!(aliasing < -60)) faults.push(`${name} aliases at ${aliasing} dB on ${pitch}`);
    });
    const { amplitudes, binHz } = spectrum(held(0));
    const harmonics = Array.from({ length: 64 }, (_, h) => amplitudes[Math.round(((h + 1) * hzOfPitch(43)) / binHz)]!);
    const levels = harmonics.map((level) => Math.max(-60, db(level / Math.max(...harmonics))));
    for (const other of heard) {
      const apartDb = Math.hypot(...levels.map((level, h) => level - other.levels[h]!)) / 8;
      if (apartDb < 1) faults.push(`${name} is within ${apartDb} dB of ${other.name}`);
    }
    heard.push({ name, levels });
  }
  assert.deepEqual(faults, []);
});

test('factory wavetables do not alias at C7', async () => {
  for (const { id } of FACTORY_WAVETABLES) {
    const layer = newLayer(
      'wavetable',
      { ...PLAIN, position: 0.9, positionEnvelope: 0 },
      { wavetable: { factory: id } },
    );
    assert.ok(aliasingDb(between(await playLayer(layer, [[96, 0, 1]], 0.3), 0.1, 0.3), hzOfPitch(96)) < -60, id);
  }
});

for (const { type } of SYNTHS) {
  test(`${type} starts on its frame and plays a tuning within half a cent`, async () => {
    const cents = Array.from({ length: 19 }, (_, step) => ((step + 1) * 1200) / 19);
    const layer = newLayer(type, type === 'synth' ? { osc2Level: 0 } : {});
    const audio = await playLayer(layer, [[67, 0.125, 2]], 1.5, { cents });
    const expectedHz = hzOfPitch(60 + cents[6]! / 100);
    const measuredHz = pitchHz(between(audio, 1.1, 1.5), { minHz: expectedHz * 0.9, maxHz: expectedHz * 1.1 });
    // A wave that starts at zero first moves on the frame after.
    assert.ok([6000, 6001].includes(onsets(audio, { threshold: 0 })[0]!));
    assert.ok(Math.abs(centsBetween(measuredHz, expectedHz)) < 0.5, `${measuredHz} Hz`);
  });
}

test('stealing voices makes no click', async () => {
  const notes = Array.from({ length: 40 }, (_, index): TimedNote => [12 + (index % 20), index * 0.02, 2]);
  const audio = await playLayer(oneOscillator('sine'), notes, 1);
  assert.ok(largestStep(audio) < 0.01);
});

test('an imported wavetable plays the frame at its position, and a ragged one is refused', async () => {
  const { app, files } = await openTestApp();
  const fileOf = (frames: number) => {
    const samples = Float32Array.from({ length: frames }, (_, i) =>
      Math.sin((2 * Math.PI * i * (i < 2048 ? 1 : 3)) / 2048),
    );
    const header = wavHeader({ channels: 1, sampleRate: 44_100, bitDepth: 32, frames });
    return {
      name: 'Two.wav',
      open: async () => sourceOfBytes(Buffer.concat([header, new Uint8Array(samples.buffer)])),
    };
  };
  await assert.rejects(importWavetable(app, fileOf(4097)), { detail: /multiple of 2048/ });
  const wavetable = await importWavetable(app, fileOf(4096));
  const layer = newLayer('wavetable', { ...PLAIN, position: 1, positionEnvelope: 0 }, { wavetable });
  const audio = between(await playLayer(layer, [[69, 0, 1]], 0.3, { files }), 0.1, 0.3);
  assert.ok(levelAt(audio, 1320) > 1000 * levelAt(audio, 440) && levelAt(audio, 1320) > 0.01);
});

test('a Scala file reads the same however its lines end', () => {
  const lines = ['\ufeff! fifth.scl', '', ' 2', '701,955 a fifth', '2/1'];
  for (const end of ['\n', '\r\n', '\r']) assert.deepEqual(readScala(Buffer.from(lines.join(end))), [701.955, 1200]);
  assert.throws(() => readScala(Buffer.from('Short\n3\n100.0\n2/1')), { detail: /promises 3 notes/ });
});

test('factory presets are level-matched and leave headroom', async () => {
  for (const preset of FACTORY_INSTRUMENTS.filter(({ layers }) =>
    SYNTHS.some(({ type }) => type === layers[0]?.device),
  )) {
    const { loudnessDb, peakDb } = await measurePreset(preset);
    assert.ok(
      loudnessDb > -27 && loudnessDb < -19 && peakDb < -9,
      `${preset.name}: ${loudnessDb} dB, peak ${peakDb} dB`,
    );
  }
});
