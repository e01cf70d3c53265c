import { test } from 'node:test';

import { newSlot } from '@/src/project/create';
import { applyRecipe, type Recipe } from '@/src/project/document';
import { moveSlot, removeSlot, updateSlot } from '@/src/project/edits/effects';
import { targetOf } from '@/src/project/targets';
import { assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, maxDifference, peak, rms } from '@/testing/measure';
import { openRig, renderSong } from '@/testing/rig';
import { seededRandom } from '@/testing/seededRandom';
import { noise, signalOf, signalSong, tones } from '@/testing/signalSong';
import { through } from '@/testing/throughEffect';

import { EFFECTS } from '.';
import { valueAt } from '../params';
import { EFFECT_PRESETS } from './presets';

const OFFERED = EFFECTS.filter((spec) => !spec.hidden);
const SMALLEST_NORMAL = 2 ** -126;

/** A low tone bends little from frame to frame, so the sharpest bend shows a click that a level change would not. */
function sharpestBend(samples: Float32Array): number {
  return peak(samples.subarray(2).map((sample, frame) => sample - 2 * samples[frame + 1]! + samples[frame]!));
}

/** A tone that fades in, with a bend of under 0.0001. A cut in it would bend by up to 0.14. */
const LOW_TONE = signalOf(30, (sec) => 0.2 * Math.min(1, sec * 10) * Math.sin(2 * Math.PI * 107 * sec));
const CLICK = 0.008;

async function playingRig(inserts = [newSlot('eq')]) {
  const song = await signalSong([{ signal: LOW_TONE, inserts }], { bars: 15 });
  const rig = await openRig(song.project, song);
  rig.engine.start({ song: true });
  let heard = (await rig.play(0.3, { mix: true })).left;
  let { project } = song;
  /** Plays on, and gives the sharpest bend, across the join too. */
  async function bendOver(seconds: number) {
    heard = Float32Array.of(...heard.subarray(-2), ...(await rig.play(seconds, { mix: true })).left);
    return sharpestBend(heard);
  }
  const edit = (recipe: Recipe) => rig.load((project = applyRecipe(project, recipe)));
  return { ...rig, bendOver, edit };
}

for (const spec of OFFERED) {
  test(`${spec.name}: no click when a parameter jumps or it is bypassed`, async () => {
    const slot = newSlot(spec.type, spec.type === 'distortion' ? { drive: 12 } : {});
    const rig = await playingRig([slot]);
    for (const [key, param] of Object.entries(spec.params)) {
      for (const position of [0.8, 0.1, undefined]) {
        if (position === undefined) rig.engine.releaseParam(targetOf(slot.id, key));
        else rig.engine.setParam(targetOf(slot.id, key), valueAt(param, position));
        // At high drive, the corners are the sound.
        assertBelow(
          await rig.bendOver(0.171),
          key === 'drive' ? 3 * CLICK : CLICK,
          `bend as ${key} goes to ${position}`,
        );
      }
    }
    for (const bypass of [true, false]) {
      rig.edit((draft) => updateSlot(draft, slot.id, { bypass }));
      assertBelow(await rig.bendOver(0.571), CLICK, `bend as bypass goes ${bypass}`);
    }
    rig.close();
  });

  test(`${spec.name}: random settings give no NaN, lasting denormals or runaway`, async () => {
    const random = seededRandom(spec.type.length * 7919);
    const anyPosition = () => [0, 1, random(), random()][Math.floor(4 * random())]!;
    const slot = newSlot(spec.type);
    const signal = noise(3, 1).map(
      (sample, frame) => [sample, Math.sign(Math.sin(frame / 90)), 1, 1e-12][(frame >> 12) % 4]!,
    );
    const song = await signalSong([{ signal, inserts: [slot] }], { bars: 8 });
    const rig = await openRig(song.project, song);
    rig.engine.start({ song: true });
    for (let round = 0; round < 40; round++) {
      for (const [key, param] of Object.entries(spec.params))
        rig.engine.setParam(targetOf(slot.id, key), valueAt(param, anyPosition()));
      const { left } = await rig.play(round < 36 ? 0.02 + random() / 8 : 2, { mix: true });
      // Three EQ bands at +24 dB can rightly reach a gain of 4,000.
      assertBelow(peak(left), spec.type === 'eq' ? 1e4 : 40, 'peak');
      // State is flushed once a block, so a fast decay may pass through the denormal range but never stay there.
      assertBelow(left.filter((sample) => sample !== 0 && Math.abs(sample) < SMALLEST_NORMAL).length, 128, 'denormals');
    }
    rig.close();
  });
}

test('no click when effects are reordered, removed or added, or a band is killed', async () => {
  const slots = [newSlot('pitchShift'), newSlot('filter', { mode: 'highPass', cutoff: 150 }), newSlot('limiter')];
  const rig = await playingRig(slots);
  const edits: Record<string, Recipe> = {
    reorder: (draft) => moveSlot(draft, slots[0]!.id, 2),
    reorderBack: (draft) => moveSlot(draft, slots[0]!.id, 0),
    remove: (draft) => removeSlot(draft, slots[0]!.id),
    add: (draft) => draft.tracks[0]!.inserts.push(newSlot('saturation')),
    kill: (draft) => (draft.killEq[0].low = -60),
    restore: (draft) => (draft.killEq[0].low = 0),
  };
  for (const [name, recipe] of Object.entries(edits)) {
    rig.edit(recipe);
    assertBelow(await rig.bendOver(0.213), CLICK, name);
  }
});

test('a track through latent effects, on or bypassed, cancels its inverted twin that has none', async () => {
  const signal = noise();
  const inserts = [
    newSlot('pitchShift', { pitch: 0 }),
    newSlot('maximizer', { boost: 0 }),
    { ...newSlot('distortion'), bypass: true },
  ];
  const { project, files } = await signalSong([
    { signal, inserts, sends: [1, 0] },
    { signal: signal.map((sample) => -2 * sample) },
  ]);
  project.buses[0]!.slots.push(newSlot('limiter'));
  assertBelow(peak((await renderSong(project, { files })).left), 1e-6);
  const alone = await renderSong(project, { files, track: 1 });
  assertBelow(
    maxDifference(
      alone.left,
      signal.map((sample) => -Math.SQRT2 * sample),
    ),
    1e-6,
  );
});

test('every factory preset is heard at a sensible level', async () => {
  const chord = tones([55, 110, 220, 330, 550, 880, 1320, 2640, 5280], 2, 0.04);
  for (const { id, type, params } of EFFECT_PRESETS) {
    const { left } = await through(type, params, chord);
    assertNear(db(rms(between(left, 0.5, 2)) / rms(chord)), 0, ['limiter', 'maximizer'].includes(type) ? 15 : 10, id);
  }
});
