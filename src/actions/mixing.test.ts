import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EFFECT_PRESETS } from '@/src/devices/effects/presets';
import { slotById } from '@/src/project/edits/effects';
import { CROSSFADER_TARGET, targetOf } from '@/src/project/targets';
import { assertBelow, assertNear } from '@/testing/assertNear';
import { between } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';
import { signalSong, tones } from '@/testing/signalSong';
import { gainDbAt } from '@/testing/throughEffect';

import { addEffect, applyEffectPreset, assignXyAxis, xyMapOf } from './effects';
import { commitParam, moveParam, releaseParam } from './params';
import { loadDeck } from './transport';

const [LOW_HZ, HIGH_HZ] = [100, 1000];
const CENTRE_PAN_DB = -3.01;

/** Two tracks with a tone each. The second one's clip is in `secondScene`. */
async function twoTones(secondScene: number) {
  const song = await signalSong([LOW_HZ, HIGH_HZ].map((hz) => ({ signal: tones([hz]) })));
  song.project.clips[1]!.scene = secondScene;
  const { app, play } = await openTestApp(song);
  loadDeck(app, 0, 0);
  /** Each tone's level, against that of a track at rest. */
  async function levels(side: 'left' | 'right' = 'left'): Promise<[number, number]> {
    const settled = between((await play(0.3))[side], 0.1, 0.3);
    return [gainDbAt(settled, LOW_HZ) - CENTRE_PAN_DB, gainDbAt(settled, HIGH_HZ) - CENTRE_PAN_DB];
  }
  async function expectLevels(expected: [number, number], side?: 'left' | 'right') {
    (await levels(side)).forEach((level, tone) =>
      expected[tone] === -Infinity ? assertBelow(level, -55) : assertNear(level, expected[tone]!, 0.1),
    );
  }
  return { app, play, expectLevels, ...app.document.project };
}

test('volume, pan, mute, solo and a send each do what they say', async () => {
  const { app, expectLevels, tracks, buses } = await twoTones(0);
  const set = (key: string, value: number | boolean) => commitParam(app, targetOf(tracks[0]!.id, key), value);
  const tries: [string, number | boolean, [number, number], ('left' | 'right')?][] = [
    ['volume', -12, [-12, 0]],
    ['pan', -1, [3, 0]],
    ['pan', -1, [-Infinity, 0], 'right'],
    ['mute', true, [-Infinity, 0]],
    ['solo', true, [0, -Infinity]],
    ['send2', 1, [6, 0]],
  ];
  for (const [key, value, expected, side] of tries) {
    set(key, value);
    await expectLevels(expected, side);
    app.document.undo();
  }
  set('send1', 1);
  commitParam(app, targetOf(buses[0]!.id, 'returnLevel'), -60);
  await expectLevels([0, 0]);
});

test('the crossfader blends the decks at equal power, and each has a kill EQ of its own', async () => {
  const { app, expectLevels } = await twoTones(1);
  loadDeck(app, 1, 1);
  for (const position of [0, 0.25, 0.5, 1]) {
    moveParam(app, CROSSFADER_TARGET, position);
    const dbOf = (gain: number) => (gain < 1e-9 ? -Infinity : 20 * Math.log10(gain));
    await expectLevels([dbOf(Math.cos((position * Math.PI) / 2)), dbOf(Math.sin((position * Math.PI) / 2))]);
  }
  commitParam(app, CROSSFADER_TARGET, 0.5);
  commitParam(app, 'deckB/low', -60);
  await expectLevels([-3, -3]);
  commitParam(app, 'deckB/mid', -60);
  await expectLevels([-3, -Infinity]);
});

test('a master effect acts on its own deck, and springs back when let go', async () => {
  const { app, expectLevels, patterns } = await twoTones(1);
  const slotId = addEffect(app, patterns[0]!.id, 'filter');
  const sweep = targetOf(slotId, 'cutoff');
  commitParam(app, targetOf(slotId, 'mode'), 'highPass');
  commitParam(app, targetOf(slotId, 'resonance'), 0);
  commitParam(app, sweep, 20);
  loadDeck(app, 1, 1);
  commitParam(app, CROSSFADER_TARGET, 0.5);
  moveParam(app, sweep, 8000);
  await expectLevels([-Infinity, -3]);
  releaseParam(app, sweep);
  await expectLevels([-3, -3]);
});

test('a preset keeps a return wet, and giving an axis the other one’s parameter swaps them', async () => {
  const { app, buses } = await twoTones(0);
  const id = addEffect(app, buses[0]!.id, 'reverb');
  const slot = () => slotById(app.document.project, id)!;
  applyEffectPreset(
    app,
    id,
    EFFECT_PRESETS.find((preset) => preset.id === 'fx-reverb-hall')!,
  );
  assert.deepEqual([slot().params.decay, slot().params.dry, slot().params.wet], [3, 0, 1]);
  assignXyAxis(app, id, 'x', 'wet');
  assert.deepEqual(xyMapOf(slot()), { x: 'wet', y: 'decay' });
  assignXyAxis(app, id, 'y', 'size');
  assert.deepEqual(xyMapOf(slot()), { x: 'wet', y: 'size' });
});
