import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { bareProject } from '../create';
import { ProjectDocument } from '../document';
import { newId } from '../ids';
import { clipAt, clipById } from '../lookup';
import {
  clearCell,
  clearScene,
  colorTrack,
  copyOfClip,
  copyOfScene,
  fillCell,
  fillScene,
  nextEmptyCell,
  nextEmptyScene,
} from './grid';

const beat = (pitch) => ({
  name: `Beat ${pitch}`,
  lengthBars: 2,
  notes: [{ pitch, startTick: 0, lengthTick: 240, velocity: 100 }],
});

function openDocument() {
  const document = new ProjectDocument();
  document.open(bareProject('Grid'));
  return { document, edit: (recipe) => document.edit('Edit', recipe) };
}

function place(draft, clip) {
  const startBar = draft.arrangement.length * 2 + 1;
  draft.arrangement.push({
    id: newId(),
    trackId: clip.trackId,
    clipId: clip.id,
    startBar,
    lengthBars: 2,
    offsetTick: 0,
  });
}

const songOf = (project) => project.arrangement.map(({ clipId }) => clipById(project, clipId).notes);

test('no grid edit changes what the song plays, leaves an unused clip behind, or resists undo', () => {
  const cell = fc.record({ track: fc.nat(2), scene: fc.nat(2) });
  const kind = fc.constantFrom('new', 'new', 'place', 'paste', 'clear', 'pasteScene', 'clearScene');
  fc.assert(
    fc.property(fc.array(fc.tuple(kind, cell, cell, fc.nat(127)), { maxLength: 30, size: 'max' }), (steps) => {
      const { document, edit } = openDocument();
      for (const [step, from, to, pitch] of steps) {
        const before = document.project;
        const source = clipAt(before, from.track, from.scene);
        if (step === 'new') edit((draft) => fillCell(draft, to, beat(pitch)));
        if (step === 'place' && source) edit((draft) => place(draft, source));
        if (step === 'clear') edit((draft) => clearCell(draft, to));
        if (step === 'clearScene') edit((draft) => clearScene(draft, to.scene));
        if (step === 'paste' && source) {
          edit((draft) => fillCell(draft, to, copyOfClip(before, from)));
          assert.deepEqual(copyOfClip(document.project, to), copyOfClip(before, from));
        }
        if (step === 'pasteScene') {
          edit((draft) => fillScene(draft, to.scene, copyOfScene(before, from.scene)));
          assert.deepEqual(copyOfScene(document.project, to.scene), copyOfScene(before, from.scene));
        }
        const after = document.project;
        assert.deepEqual(songOf(after).slice(0, before.arrangement.length), songOf(before));
        const placed = new Set(after.arrangement.map(({ clipId }) => clipId));
        assert.ok(after.clips.every((clip) => clip.scene !== null || placed.has(clip.id)));
      }
      steps.forEach(() => document.undo());
      assert.deepEqual(document.project.clips, []);
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('a pasted clip is edited apart from its source', () => {
  const { document, edit } = openDocument();
  edit((draft) => fillCell(draft, { track: 0, scene: 0 }, beat(36)));
  const copy = copyOfClip(document.project, { track: 0, scene: 0 });
  edit((draft) => fillCell(draft, { track: 1, scene: 0 }, copy));
  edit((draft) => (draft.clips[1].notes[0].pitch = 40));
  assert.equal(clipAt(document.project, 0, 0).notes[0].pitch, 36);
  assert.equal(clipAt(document.project, 1, 0).color, document.project.tracks[1].color);
});

test('a track’s new colour spares clips with a colour of their own', () => {
  const { document, edit } = openDocument();
  edit((draft) => fillCell(draft, { track: 0, scene: 0 }));
  edit((draft) => fillCell(draft, { track: 0, scene: 1 }, { ...beat(36), color: 9 }));
  edit((draft) => colorTrack(draft, 0, 4));
  assert.deepEqual(
    document.project.clips.map((clip) => clip.color),
    [4, 9],
  );
});

test('a duplicate never overwrites: it goes round to a free place, or is refused', () => {
  const { document, edit } = openDocument();
  for (let scene = 1; scene < 16; scene++) edit((draft) => fillCell(draft, { track: 0, scene }));
  assert.deepEqual(nextEmptyCell(document.project, { track: 0, scene: 5 }), { track: 0, scene: 0 });
  assert.equal(nextEmptyScene(document.project, 5), 0);
  edit((draft) => fillCell(draft, { track: 0, scene: 0 }));
  assert.throws(() => nextEmptyCell(document.project, { track: 0, scene: 5 }), /no empty cell/);
  assert.throws(() => nextEmptyScene(document.project, 5), /no empty scene/);
});

test('clearing what is already empty is no edit', () => {
  const { edit } = openDocument();
  assert.equal(
    edit((draft) => clearScene(draft, 3)),
    false,
  );
});
