import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { decodeMidi } from '@/src/formats/midi/decodeMidi';
import { encodeMidi } from '@/src/formats/midi/encodeMidi';
import { scoreOfSong } from '@/src/formats/projectScores';
import { Refusal } from '@/src/music/refusal';
import { bareProject, newClip } from '@/src/project/create';
import { clipAt } from '@/src/project/lookup';
import { sourceOfBytes } from '@/src/storage/wholeFiles';
import { peak } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { importFile } from '../importFiles';
import { currentProject, openProject } from '../projects';
import { launchScene } from '../transport';
import { clipMidiFile, songMidiFile } from './exportMidi';
import { importMidiClip } from './importMidi';

const BAR = 3840;
const incoming = ({ name, bytes }) => ({ name, open: async () => sourceOfBytes(bytes) });
const noteAt = (startTick, lengthTick = 240) => ({ pitch: 60, startTick, lengthTick, velocity: 100 });
const inOrder = (notes) => [...notes].sort((a, b) => a.startTick - b.startTick || a.pitch - b.pitch);

function projectWith(notes, lengthBars, fields = {}) {
  const project = { ...bareProject('Étude'), ...fields };
  project.tracks[0].name = '太鼓';
  project.clips.push(newClip(project.tracks[0], 0, { notes, lengthBars }));
  return project;
}

function place(project, span) {
  const [{ id: clipId, trackId }] = project.clips;
  project.arrangement.push({ id: 'placed', trackId, clipId, offsetTick: 0, ...span });
}

/** Notes of one pitch may touch but not overlap, since MIDI cannot say which release is whose. */
const anyNotes = fc
  .array(fc.tuple(fc.nat(127), fc.nat(300), fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 127 })), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  })
  .map((rows) => {
    const freeAt = new Map();
    return rows.map(([pitch, gap, lengthTick, velocity]) => {
      const startTick = (freeAt.get(pitch) ?? 0) + (gap % 2 ? gap : 0);
      freeAt.set(pitch, startTick + lengthTick);
      return { pitch, startTick, lengthTick, velocity };
    });
  });

test('any clip comes back from MIDI with its notes, length, tempo, time signature and name', () => {
  const tempos = fc.integer({ min: 2000, max: 30_000 }).map((hundredths) => hundredths / 100);
  const property = fc.property(anyNotes, tempos, fc.constantFrom('4/4', '3/4', '7/8'), (notes, tempo, timeSig) => {
    const project = projectWith(notes, 64, { tempo, timeSig });
    const score = decodeMidi(clipMidiFile(project, project.clips[0]).bytes, '');
    assert.deepEqual(inOrder(score.parts[0].notes), inOrder(notes));
    assert.deepEqual([score.tempo, score.timeSig, score.parts[0].name], [tempo, timeSig, '太鼓']);
    assert.equal(score.endTick, 64 * { '4/4': BAR, '3/4': 2880, '7/8': 3360 }[timeSig]);
  });
  fc.assert(property, { seed: 10, numRuns: 60 });
});

test('a damaged file is read or refused, and a cut one is always refused', () => {
  const project = projectWith([noteAt(0), noteAt(960)], 1);
  const { bytes } = clipMidiFile(project, project.clips[0]);
  for (let length = 0; length < bytes.length; length++) {
    assert.throws(() => decodeMidi(bytes.subarray(0, length), ''), Refusal);
  }
  const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (at, byte) => {
    try {
      return decodeMidi(bytes.with(at, byte), '').parts.length > 0;
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});

test('the song is written with its loops and offsets, and a range counts from its own start', () => {
  const project = projectWith([noteAt(0), noteAt(1920), noteAt(BAR)], 1);
  place(project, { startBar: 2, lengthBars: 2, offsetTick: 960 });
  const starts = (range?) => decodeMidi(songMidiFile(project, range).bytes, '').parts[0].notes.map((n) => n.startTick);
  assert.deepEqual(starts(), [4800, 6720, 8640, 10_560]);
  assert.deepEqual(starts({ startTick: 2 * BAR, endTick: 3 * BAR }), [960, 2880]);
  assert.throws(() => songMidiFile(bareProject('Empty')), /no notes/);
});

test('a long song is cut into scenes with no note moved, and does not fit a clip', async () => {
  const source = projectWith([noteAt(BAR - 100, 400)], 1);
  place(source, { startBar: 1, lengthBars: 130 });
  const file = incoming(songMidiFile(source));
  const { app } = await openTestApp({ project: bareProject('Open') });
  const project = await currentProject(app, (await importFile(app, file)).id);
  assert.deepEqual(
    project.clips.map(({ lengthBars }) => lengthBars),
    [...Array(8).fill(16), 2],
  );
  assert.deepEqual(scoreOfSong(project).parts[0].notes, scoreOfSong(source).parts[0].notes);
  await assert.rejects(importMidiClip(app, { track: 0, scene: 0 }, file), /at most 64 bars/);
  assert.deepEqual(app.document.project.clips, []);
  app.close();
});

test('importing into a clip keeps its identity and the silence at the end of the loop', async () => {
  const source = projectWith([noteAt(480)], 4);
  const { app } = await openTestApp({ project: projectWith([noteAt(0)], 1) });
  const before = clipAt(app.document.project, 0, 0);
  await importMidiClip(app, { track: 0, scene: 0 }, incoming(clipMidiFile(source, source.clips[0])));
  assert.deepEqual(clipAt(app.document.project, 0, 0), { ...before, lengthBars: 4, notes: [noteAt(480)] });
  app.close();
});

test('a General MIDI drum outside the pads keeps its pitch, and sounds on the fitting pad', async () => {
  async function heard(pitch) {
    const parts = [{ name: '', isDrums: true, notes: [{ ...noteAt(0), pitch }] }];
    const bytes = encodeMidi({ name: 'Beat', tempo: 120, timeSig: '4/4', swing: 0, endTick: BAR, parts });
    const { app, play } = await openTestApp();
    await openProject(app, (await importFile(app, incoming({ name: 'beat.mid', bytes }))).id);
    assert.equal(app.document.project.clips[0].notes[0].pitch, pitch);
    launchScene(app, 0);
    const { left } = await play(0.2);
    app.close();
    return left;
  }
  const [outside, kick] = [await heard(35), await heard(36)];
  assert.ok(peak(outside) > 0.02);
  assert.deepEqual(outside, kick);
});
