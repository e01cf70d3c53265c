import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { PAD_ROLES } from '@/src/music/limits';

import type { LibraryEntry } from './entries';
import { freeName, parseTags } from './names';
import { padsForNames } from './padPlacement';
import { searched, sorted } from './search';

const entry = (name, tags = []): LibraryEntry => ({
  id: name,
  kind: 'instrument',
  name,
  tags,
  category: 'Bass',
  summary: '',
  updatedAt: '',
});
const namesOf = (entries) => entries.map(({ name }) => name);

test('search ignores case and accents, takes words in any order, and looks at tags', () => {
  const entries = [entry('Soft Café Crème', ['Größe']), entry('Cafe\u0301 noir'), entry('太鼓 (100%)')];
  assert.deepEqual(namesOf(searched(entries, 'CAFE')), ['Cafe\u0301 noir', 'Soft Café Crème']);
  assert.deepEqual(namesOf(searched(entries, ' crème  grosse')), ['Soft Café Crème']);
  assert.deepEqual(namesOf(searched(entries, '鼓 (1')), ['太鼓 (100%)']);
  assert.deepEqual(searched(entries, '.*'), []);
});

test('names sort as people count', () => {
  const entries = ['kick 10', 'Zither', 'Kick 2', 'Écho'].map((name) => entry(name));
  assert.deepEqual(namesOf(sorted(entries, 'name')), ['Écho', 'Kick 2', 'kick 10', 'Zither']);
});

test('a taken name gets the next number, within the length limit', () => {
  const long = 'x'.repeat(60);
  const entries = ['Bass', 'bass 2', 'TR 808', long].map((name) => entry(name));
  const free = (name) => freeName(entries, { kind: 'instrument', name });
  assert.deepEqual(['Bass', 'Bass 2', 'TR 808', 'Lead'].map(free), ['Bass 3', 'Bass 3', 'TR 808 2', 'Lead']);
  assert.equal(free(long), `${'x'.repeat(58)} 2`);
  assert.deepEqual(parseTags(' warm,, #live set #Warm'), ['Warm', 'live set']);
});

const ALL_PADS = [...PAD_ROLES.keys()];
const rolesOf = (names) => padsForNames(names, ALL_PADS).map((pad) => PAD_ROLES[pad]);

test('drum files find their pads by name', () => {
  const expected = {
    'BD7525.WAV': 'Kick',
    'CH.WAV': 'Closed hat',
    'OH25.WAV': 'Open hat',
    'SD0010.WAV': 'Snare',
    '909_snare-b.wav': 'Snare 2',
    'HandClap.wav': 'Clap',
    'Tom.wav': 'Mid tom',
    'Tom Lo.wav': 'Low tom',
    'HiTom.wav': 'High tom',
    'Ride cymbal.wav': 'Ride',
    'Cymbal.wav': 'Crash',
    'Snare rimshot.wav': 'Rim',
    'hi-hat_foot.wav': 'Pedal hat',
  };
  assert.deepEqual(rolesOf(Object.keys(expected)), Object.values(expected));
  assert.deepEqual(rolesOf(['Kickstart Snare', 'Kickstart Kick', 'Kickstart HHOpen']), ['Snare', 'Kick', 'Open hat']);
  assert.deepEqual(rolesOf(['What a bottom', 'Kick 1', 'Kick 2']), ['Rim', 'Kick', 'Snare']);
});

test('every file gets a free pad of its own, or all are refused', () => {
  const name = fc.oneof(fc.string(), fc.constantFrom('kick', 'hat', 'tom', 'snare'));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 18, size: 'max' }), fc.subarray(ALL_PADS), (names, free) => {
      if (names.length > free.length) return assert.throws(() => padsForNames(names, free), /16 pads/);
      const pads = padsForNames(names, free);
      assert.equal(new Set(pads.filter((pad) => free.includes(pad))).size, names.length);
    }),
    { seed: 3 },
  );
});
