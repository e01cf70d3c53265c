import assert from 'node:assert/strict';
import { test } from 'node:test';

import { maxDifference, peak } from '@/testing/measure';
import { RandomSet } from '@/testing/randomSet';
import { openRig } from '@/testing/rig';

const SEEDS = [1, 2, 3, 4, 5, 6];

for (const seed of SEEDS) {
  test(`random launches and edits leave no note hanging (seed ${seed})`, async () => {
    const set = new RandomSet(seed);
    const rig = await openRig(set.project);
    for (let step = 0; step < 150; step++) {
      set.step(rig.engine);
      await rig.play({ frames: set.below(3) ? set.below(12_000) : 0 });
    }
    // The clock runs on, so the notes must end without the help of the transport's stop.
    rig.load({ ...set.project, arrangement: [], deckBLane: [] });
    rig.engine.launchScene(null);
    rig.engine.launchScene(null, 1);
    await rig.play(6);
    assert.equal(peak((await rig.play(0.1)).left), 0);

    const held = new Map<string, number>();
    for (const event of rig.events) {
      if (event.type !== 'note') continue;
      const key = `deck ${event.deck}, track ${event.track}, pitch ${event.pitch}`;
      held.set(key, (held.get(key) ?? 0) + (event.velocity ? 1 : -1));
    }
    assert.ok(held.size > 10);
    assert.deepEqual(new Set(held.values()), new Set([0]));
    assert.deepEqual(rig.problems, []);
  });

  test(`a project reached by edits sounds like the same project freshly loaded (seed ${seed})`, async () => {
    const set = new RandomSet(seed, true);
    const edited = await openRig(set.project);
    for (let step = 0; step < 60; step++) {
      set.step(edited.engine);
      await edited.play({ frames: 1024 });
    }
    const [afterEdits, fresh] = await Promise.all(
      [edited, await openRig(set.project)].map(async ({ engine, play }) => {
        engine.stop();
        engine.silence();
        await play({ frames: 1024 });
        engine.start({ song: true });
        return (await play(2.5, { mix: true })).left;
      }),
    );
    assert.ok(peak(fresh!) > 0.001);
    assert.ok(maxDifference(afterEdits!, fresh!) < 1e-5, `They differ by ${maxDifference(afterEdits!, fresh!)}`);
  });
}
