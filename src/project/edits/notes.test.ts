import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { notesSchema } from '../schema';
import {
  barsToHold,
  changedNotes,
  doubledNotes,
  movedNotes,
  quantizedTick,
  repeatedNotes,
  stretchedNotes,
} from './notes';

const BAR = 3840;
const note = (startTick, pitch = 60, lengthTick = 240) => ({ pitch, startTick, lengthTick, velocity: 100 });
const anyNotes = fc.array(
  fc.tuple(fc.nat(BAR - 1), fc.nat(127), fc.integer({ min: 1, max: BAR })).map((fields) => note(...fields)),
  { minLength: 1 },
);
const anyAmount = fc.integer({ min: -2 * BAR, max: 2 * BAR });

test('moved notes keep their shape and stay in the clip', () => {
  fc.assert(
    fc.property(anyNotes, anyAmount, anyAmount, (notes, ticks, semitones) => {
      const moved = movedNotes(notes, ticks, semitones, { clipTicks: BAR, lowestPitch: 0, highestPitch: 127 });
      const shifts = moved.map((each, index) => [
        each.startTick - notes[index].startTick,
        each.pitch - notes[index].pitch,
      ]);
      assert.equal(new Set(shifts.map(String)).size, 1);
      assert.ok(moved.every((each) => each.startTick < BAR));
      notesSchema.parse([...moved, ...stretchedNotes(notes, ticks, 240)]);
    }),
    { seed: 4 },
  );
});

test('a note that lands on another replaces it', () => {
  const [first, second, landed] = [note(0), note(240), note(240, 60, 480)];
  assert.deepEqual(changedNotes([first, second], { removed: [first], added: [landed] }), [landed]);
});

test('quantizing never pushes a note out of the clip', () => {
  assert.deepEqual(
    [100, 130, BAR - 100].map((tick) => quantizedTick(tick, 240, BAR)),
    [0, 240, 0],
  );
  assert.equal(quantizedTick(3350, 960, 3360), 0);
});

test('a repeat follows on the next beat, and the clip grows to hold it', () => {
  const copies = repeatedNotes([note(0), note(3000)], 960);
  assert.deepEqual(copies, [note(BAR), note(BAR + 3000)]);
  assert.equal(barsToHold(copies, BAR), 2);
  assert.throws(() => barsToHold([note(64 * BAR)], BAR), /at most 64 bars/);
});

test('doubling repeats what is heard', () => {
  assert.deepEqual(doubledNotes([note(0), note(BAR + 240)], BAR), [note(0), note(BAR)]);
});
