import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { EFFECTS } from '@/src/devices/effects';
import { EFFECT_PRESETS } from '@/src/devices/effects/presets';

import { bareProject, newSlot } from '../create';
import { ProjectDocument } from '../document';
import { addSlot, chainOf, moveSlot, removeSlot } from './effects';

function opened() {
  const document = new ProjectDocument();
  document.open(bareProject('Test'));
  const add = (ownerId: string, type: string, params = {}) => {
    const slot = newSlot(type, params);
    document.edit('Add', (draft) => addSlot(draft, ownerId, slot));
    return slot.id;
  };
  return { document, add, ...document.project };
}

test('a fourth effect is refused on a track, a bus and a pattern', () => {
  const { document, add, tracks, buses, patterns } = opened();
  for (const { id } of [tracks[3]!, buses[1]!, patterns[5]!]) {
    for (const type of ['eq', 'chorus', 'delay']) add(id, type);
    assert.throws(() => add(id, 'reverb'), /at most 3/);
    assert.equal(chainOf(document.project, id)?.length, 3);
  }
});

test('only the first echo on a return takes the dry sound away', () => {
  const { document, add, tracks, buses } = opened();
  for (const type of ['eq', 'delay', 'reverb']) add(buses[0]!.id, type);
  add(tracks[0]!.id, 'delay');
  assert.deepEqual(
    document.project.buses[0]!.slots.map((slot) => slot.params.dry),
    [undefined, 0, 1],
  );
  assert.equal(document.project.tracks[0]!.inserts[0]!.params.dry, 1);
});

test('removing an effect takes its lanes and mappings, and no others', () => {
  const { document, add, tracks } = opened();
  const [gone, kept] = [add(tracks[0]!.id, 'delay'), add(tracks[0]!.id, 'reverb')];
  document.edit('Map', (draft) => {
    for (const id of [gone, kept]) {
      const target = `${id}/wet`;
      draft.automation.push({ id, target, playsInGrid: false, points: [{ tick: 0, value: 1 }] });
      draft.midiMappings.push({ id, target, deviceId: 'knobs', channel: 0, cc: 1, mode: 'absolute', min: 0, max: 1 });
    }
  });
  document.edit('Remove', (draft) => removeSlot(draft, gone));
  const { automation, midiMappings } = document.project;
  assert.deepEqual(
    [...automation, ...midiMappings].map(({ id }) => id),
    [kept, kept],
  );
});

test('moving a slot puts it there and keeps the order of the others', () => {
  const place = fc.integer({ min: 0, max: 2 });
  const moves = fc.property(place, place, (from, to) => {
    const { document, add, tracks } = opened();
    const ids = ['eq', 'chorus', 'delay'].map((type) => add(tracks[0]!.id, type));
    assert.equal(
      document.edit('Move', (draft) => moveSlot(draft, ids[from]!, to)),
      from !== to,
    );
    const after = document.project.tracks[0]!.inserts.map(({ id }) => id);
    assert.equal(after[to], ids[from]);
    assert.deepEqual(
      after.filter((id) => id !== ids[from]),
      ids.filter((id) => id !== ids[from]),
    );
  });
  fc.assert(moves, { seed: 6, numRuns: 30 });
});

test('every effect has valid presets, and XY axes of its own', () => {
  for (const { type, params, xy } of EFFECTS.filter((spec) => !spec.hidden)) {
    const presets = EFFECT_PRESETS.filter((preset) => preset.type === type);
    assert.ok(presets.length >= 3, type);
    assert.ok(xy && xy.x in params && xy.y in params, type);
    for (const preset of presets) {
      assert.deepEqual(
        Object.keys(preset.params).filter((key) => !(key in params)),
        [],
        preset.id,
      );
      const { add, tracks } = opened();
      add(tracks[0]!.id, type, preset.params);
    }
  }
});
