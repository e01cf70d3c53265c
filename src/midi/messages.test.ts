import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MidiParser } from './messages';

const note = (number, value) => ({ kind: 'note', channel: 2, number, value });

test('running status, clock bytes and both kinds of note-off are understood', () => {
  const bytes = [0x92, 60, 0xf8, 100, 62, 90, 60, 0, 0x82, 62, 64];
  assert.deepEqual(new MidiParser().read(bytes), [note(60, 100), note(62, 90), note(60, 0), note(62, 0)]);
});

test('system exclusive data and program changes are not taken for notes', () => {
  const bytes = [0x92, 60, 100, 0xf0, 1, 2, 3, 4, 0xf7, 5, 6, 0xc2, 7, 8, 9, 0x92, 60, 0];
  assert.deepEqual(new MidiParser().read(bytes), [note(60, 100), note(60, 0)]);
});

test('pitch bend is centred on zero', () => {
  const amounts = new MidiParser().read([0xe0, 0, 0, 0, 64, 0, 96]).map((message) => message.amount);
  assert.deepEqual(amounts, [-1, 0, 0.5]);
});

test('any stream gives the same messages wherever it is cut', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (chunks) => {
      const parser = new MidiParser();
      const whole = new MidiParser().read(chunks.flatMap((chunk) => [...chunk]));
      assert.deepEqual(
        chunks.flatMap((chunk) => parser.read(chunk)),
        whole,
      );
    }),
    { seed: 11 },
  );
});
