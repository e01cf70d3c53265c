import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '@/src/music/refusal';
import { RandomSet } from '@/testing/randomSet';

import { bareProject } from './create';
import { ProjectDocument } from './document';

function open() {
  const document = new ProjectDocument();
  document.open(bareProject('Song'));
  const setTempo = (tempo: number, gesture?: string) =>
    document.edit('Tempo', (draft) => void (draft.tempo = tempo), { gesture });
  return { document, setTempo };
}

test('undo and redo walk through every version, unchanged', () => {
  const set = new RandomSet(1, true);
  const { document } = set;
  const current = () => JSON.stringify({ ...document.project, updatedAt: '' });
  const versions = [current()];
  for (let step = 0; step < 100; step++) {
    set.edit();
    versions[document.store.getState().past.length] = current();
  }
  const steps = document.store.getState().past.length;
  assert.ok(steps > 30);
  for (let at = steps - 1; at >= 0; at--) {
    document.undo();
    assert.equal(current(), versions[at]);
  }
  for (let at = 1; at <= steps; at++) {
    document.redo();
    assert.equal(current(), versions[at]);
  }
});

test('a gesture is one step, and an edit after an undo drops the redo', () => {
  const { document, setTempo } = open();
  for (const tempo of [121, 122, 123]) setTempo(tempo, 'drag');
  document.undo();
  assert.equal(document.project.tempo, 120);
  setTempo(90, 'drag');
  document.redo();
  assert.equal(document.project.tempo, 90);
  document.undo();
  assert.equal(document.project.tempo, 120);
});

test('an edit that is refused, or changes nothing, leaves no trace', () => {
  const { document, setTempo } = open();
  const before = document.store.getState();
  assert.throws(() => setTempo(301), Refusal);
  assert.equal(setTempo(120), false);
  assert.equal(document.store.getState(), before);
});

test('undo leaves an amendment in place', () => {
  const { document, setTempo } = open();
  setTempo(90);
  document.amend((draft) => void (draft.swing = 30));
  document.undo();
  assert.deepEqual([document.project.tempo, document.project.swing], [120, 30]);
});
