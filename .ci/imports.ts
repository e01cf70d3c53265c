// Every reference file gives its listed result. A sound then has a preview, and a song survives being exported.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { FILE_FORMATS, importFile } from '@/src/actions/importFiles';
import { ensurePreview } from '@/src/actions/library/previews';
import { songMidiFile } from '@/src/actions/midiFiles/exportMidi';
import { currentProject } from '@/src/actions/projects';
import { decodeMidi } from '@/src/formats/midi/decodeMidi';
import { Refusal } from '@/src/music/refusal';
import type { Note } from '@/src/project/schema';
import { incomingFileAt } from '@/src/storage/fileStore.node';
import type { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { openTestApp } from '@/testing/rig';

const FOLDER = '../shared/files';
const EXACT = ['channels', 'sampleRate', 'bitDepth', 'frames', 'presets'];

function totalsOf(holders: { notes: Note[] }[]) {
  const notes = holders.flatMap((holder) => holder.notes);
  const sum = (key: keyof Note) => notes.reduce((total, note) => total + note[key], 0);
  return [notes.length, sum('pitch'), sum('velocity')];
}

for (const expected of JSON.parse(readFileSync(path.join(FOLDER, 'expected.json'), 'utf8'))) {
  test(expected.file, { skip: !FILE_FORMATS.includes(expected.kind) }, async () => {
    const { app, files } = await openTestApp();
    const as = expected.kind === 'wavetable' ? expected.kind : undefined;
    const result = await importFile(app, incomingFileAt(path.join(FOLDER, expected.file)), { as }).catch(
      (error) => error,
    );
    if (result instanceof Error) {
      assert.ok(result instanceof Refusal && expected.accept !== true, result);
      return assert.equal((files as MemoryFileStore).contents.size, 0);
    }
    assert.ok(expected.accept);
    if (expected.kind === 'midi') {
      const project = await currentProject(app, result.id);
      const totals = [expected.notes, expected.pitchSum, expected.velocitySum];
      assert.deepEqual(totalsOf(project.clips), totals);
      assert.deepEqual(totalsOf(decodeMidi(songMidiFile(project).bytes, '').parts), totals);
      return app.close();
    }
    assert.equal(result.kind, expected.kind);
    const { facts } = result;
    if (expected.accept === true) {
      for (const key of EXACT) assert.equal(facts[key], expected[key], key);
      assert.ok(Math.abs((facts.peak ?? 0) - (expected.peak ?? 0)) < 0.001);
      assert.equal(facts.cents?.length, expected.cents?.length);
      expected.cents?.forEach((cents: number, index: number) => assert.ok(Math.abs(facts.cents[index] - cents) < 0.01));
    }
    assert.ok((await ensurePreview(app, result.id)).seconds > 0);
    app.close();
  });
}
