import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { bareProject, newClip } from '../create';
import { clipById } from '../lookup';
import { CROSSFADER_TARGET, targetOf } from '../targets';
import { validateProject } from '../validate';
import { curveOf, withLane, withoutLane } from './automation';
import { curveAt } from './curves';
import { sceneStretches, withStretches } from './patternLane';
import { passageOf, withPassage, withRangeCleared, withRangeRemoved } from './range';
import {
  newDeckSpan,
  newPlacement,
  resized,
  withoutRegion,
  withRegion,
  withRegionSplit,
  withSceneAppended,
  withUniqueClip,
} from './song';
import { contains, rangeFrom, rangeOfBars, type TickRange } from './spans';

const BAR = 3840;
const SEEDED = { seed: 5, numRuns: 150 };

function gridProject(timeSig = '4/4') {
  const project = { ...bareProject('Song'), timeSig };
  const notes = [{ pitch: 60, startTick: 0, lengthTick: 240, velocity: 100 }];
  project.clips = [0, 1].flatMap((track) =>
    [0, 1].map((scene) => newClip(project.tracks[track], scene, { lengthBars: 1 + scene + track, notes })),
  );
  return project;
}

const tick = fc.oneof(
  fc.nat(20_000),
  fc.nat(20).map((beat) => beat * 960),
);
const range = fc.tuple(tick, tick).map(([start, length]) => rangeFrom(start, length || 960));
const curve = fc
  .array(fc.record({ tick, value: fc.nat(4).map((quarters) => quarters / 4) }), { maxLength: 8 })
  .map((points) => points.sort((a, b) => a.tick - b.tick));

const song = fc
  .record({
    timeSig: fc.constantFrom('4/4', '7/8', '3/4'),
    placed: fc.array(fc.tuple(fc.nat(3), range, fc.boolean())),
    deckB: fc.array(fc.tuple(fc.nat(1), range), { maxLength: 3 }),
    scenes: fc.array(fc.tuple(fc.nat(2), range), { maxLength: 3 }),
    curves: fc.tuple(curve, curve),
  })
  .map(({ timeSig, placed, deckB, scenes, curves }) => {
    let project = gridProject(timeSig);
    for (const [clip, where, unique] of placed) {
      const placement = newPlacement(project.clips[clip], where, timeSig);
      project = withRegion(project, placement);
      if (unique) project = withUniqueClip(project, placement);
    }
    for (const [scene, where] of deckB) project = withRegion(project, newDeckSpan(scene, where, timeSig));
    for (const [scene, where] of scenes) project = withStretches(project, [{ scene, ...where }]);
    project = withLane(project, CROSSFADER_TARGET, { points: curves[0] });
    return withLane(project, targetOf(project.tracks[0].id, 'pan'), { points: curves[1] });
  });

/** Everything that the song does at one tick. */
function soundAt(project, at: number) {
  const playing = (spans) =>
    spans
      .map((span) => ({ span, where: rangeOfBars(span, project.timeSig) }))
      .filter(({ where }) => contains(where, at))
      .map(
        ({ span, where }) => `${span.trackId} ${span.clipId ?? span.scene} ${span.offsetTick + at - where.startTick}`,
      )
      .sort();
  return {
    clips: playing(project.arrangement),
    deckB: playing(project.deckBLane),
    scene: sceneStretches(project).find((stretch) => contains(stretch, at)).scene,
    values: project.automation.map((lane) => curveAt(curveOf(project, lane.target), at)),
  };
}

function assertSameSound(actual, expected) {
  assert.deepEqual({ ...actual, values: [] }, { ...expected, values: [] });
  expected.values.forEach((value, lane) => assert.ok(Math.abs(actual.values[lane] - value) < 1e-9));
}

function ticksToTry(...ranges: TickRange[]) {
  const edges = ranges.flatMap(({ startTick, endTick }) => [startTick - 1, startTick, endTick - 1, endTick]);
  return [...edges.filter((at) => at >= 0), ...Array.from({ length: 130 }, (_, step) => step * 480)];
}

function assertTidy(project) {
  validateProject(project);
  const placed = new Set(project.arrangement.map(({ clipId }) => clipId));
  assert.ok(project.clips.every((clip) => clip.scene !== null || placed.has(clip.id)));
  for (const { id } of project.tracks) {
    const lane = project.arrangement
      .filter(({ trackId }) => trackId === id)
      .map((each) => rangeOfBars(each, project.timeSig));
    lane.sort((a, b) => a.startTick - b.startTick);
    assert.ok(lane.every((each, index) => each.startTick >= (lane[index - 1]?.endTick ?? 0)));
  }
}

test('a pasted range equals its source at every tick, and nothing outside it changes', () => {
  fc.assert(
    fc.property(song, range, tick, (before, source, startTick) => {
      const after = withPassage(before, passageOf(before, source), startTick);
      const target = rangeFrom(startTick, source.endTick - source.startTick);
      assertTidy(after);
      for (const at of ticksToTry(source, target)) {
        const from = contains(target, at) ? at - startTick + source.startTick : at;
        assertSameSound(soundAt(after, at), soundAt(before, from));
      }
    }),
    SEEDED,
  );
});

test('clearing a range silences it alone, and pasting it back restores even deleted clips', () => {
  fc.assert(
    fc.property(song, range, (before, where) => {
      const cleared = withRangeCleared(before, where);
      const restored = withPassage(cleared, passageOf(before, where), where.startTick);
      assertTidy(cleared);
      assertTidy(restored);
      for (const at of ticksToTry(where)) {
        if (contains(where, at)) assert.deepEqual([...soundAt(cleared, at).clips, ...soundAt(cleared, at).deckB], []);
        else assertSameSound(soundAt(cleared, at), soundAt(before, at));
        assertSameSound(soundAt(restored, at), soundAt(before, at));
      }
    }),
    SEEDED,
  );
});

test('removing a range moves all that follows it earlier', () => {
  fc.assert(
    fc.property(song, range, (before, where) => {
      const after = withRangeRemoved(before, where);
      assertTidy(after);
      for (const at of ticksToTry(where)) {
        const from = at < where.startTick ? at : at + where.endTick - where.startTick;
        assertSameSound(soundAt(after, at), soundAt(before, from));
      }
    }),
    SEEDED,
  );
});

test('scenes are appended one after another, each as long as its longest clip', () => {
  const project = withSceneAppended(withSceneAppended(gridProject(), 0), 1);
  assert.deepEqual(
    project.arrangement.map(({ startBar, lengthBars }) => `${startBar}+${lengthBars}`),
    ['1+2', '1+2', '3+3', '3+3'],
  );
  assert.deepEqual([soundAt(project, 2 * BAR - 1).scene, soundAt(project, 2 * BAR).scene], [0, 1]);
  assert.throws(() => withSceneAppended(project, 5), /no clips/);
});

test('splitting and resizing leave the music where it was', () => {
  const grid = gridProject();
  const placement = newPlacement(grid.clips[1], rangeFrom(3 * BAR, 4 * BAR), '4/4');
  const project = withRegion(grid, placement);
  const split = withRegionSplit(project, placement, 4 * BAR + 960);
  assert.equal(split.arrangement.length, 2);
  for (const at of ticksToTry()) assertSameSound(soundAt(split, at), soundAt(project, at));
  assert.throws(() => withRegionSplit(project, placement, 3 * BAR), /outside/);
  assert.equal(resized(project, placement, rangeFrom(0, 7 * BAR)).offsetTick, BAR);
});

test('a unique clip is apart from the grid, and goes with its last placement', () => {
  const grid = gridProject();
  const placement = newPlacement(grid.clips[0], rangeFrom(0, BAR), '4/4');
  const project = withUniqueClip(withRegion(grid, placement), placement);
  const own = clipById(project, project.arrangement[0].clipId);
  assert.deepEqual([own.scene, own.notes], [null, grid.clips[0].notes]);
  assert.deepEqual(withoutRegion(project, placement).clips, grid.clips);
});

test('a paste brings back a deleted lane, which keeps the stored value outside the paste', () => {
  const points = [0, 1].map((value) => ({ tick: value * BAR, value }));
  const before = withLane(gridProject(), CROSSFADER_TARGET, { points });
  const after = withPassage(withoutLane(before, CROSSFADER_TARGET), passageOf(before, rangeFrom(0, BAR)), BAR);
  assert.deepEqual(
    [0.5, 1.5, 2].map((bars) => soundAt(after, bars * BAR).values[0]),
    [0, 0.5, 0],
  );
});
