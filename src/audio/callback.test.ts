import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { NATIVE_ONLY, nativeTestHost } from '@/testing/engineHost';
import { peak } from '@/testing/measure';
import { RandomSet } from '@/testing/randomSet';

import { HostedEngine } from './hostedEngine';

// The sanitizer builds abort, which rejects `process`, as soon as the callback allocates or frees.
for (const seed of [1, 2, 3]) {
  test(`the callback allocates nothing under launches, edits and swaps (seed ${seed})`, NATIVE_ONLY, async (t) => {
    const host = nativeTestHost();
    const link = await host.openLive({ bufferFrames: 128 });
    const engine = new HostedEngine(host, new MemoryFileStore(), link);
    t.after(() => engine.close());
    const problems: Error[] = [];
    engine.listen({ problem: (error) => problems.push(error) });

    let [loudest, deckBPlayed] = [0, false];
    for (const set of [new RandomSet(seed, true), new RandomSet(-seed, true)]) {
      engine.load(set.project);
      for (let step = 0; step < 80; step++) {
        set.step(engine);
        engine.playNote(set.below(4), 60, set.below(2) * 100);
        await engine.settled();
        const { left } = await link.process(1 + set.below(4000), 1 + set.below(512));
        loudest = Math.max(loudest, peak(left));
        deckBPlayed ||= (await engine.poll()).launch.decks[1].tracks.some((track) => track.playingClipId);
      }
    }
    assert.ok(loudest > 0.01 && loudest <= 1);
    assert.ok(deckBPlayed);
    assert.deepEqual(problems, []);
  });
}
