import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { readWav } from '@/e2e/support/audio';
import { Cancelled } from '@/src/music/refusal';
import { newClip, newSlot } from '@/src/project/create';
import { applyRecipe } from '@/src/project/document';
import { targetOf } from '@/src/project/targets';
import { safeFileName } from '@/src/storage/fileNames';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { readBytes, writeText } from '@/src/storage/wholeFiles';
import { assertAbove, assertBelow, assertNear } from '@/testing/assertNear';
import { between, db, levelAt, maxDifference, peak, rms } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';
import { noise, signalOf, signalSong, tones } from '@/testing/signalSong';

import { clearOldExports } from './exportFolders';
import { exportState } from './exportJob';
import { planExport, type ExportOptions } from './exportPlan';
import { cancelExport, exportAndShare, exportSong } from './exportSong';
import { stemTracks } from './stems';

const BAR = 3840;
const EXACT: ExportOptions = { mode: 'master', bitDepth: 32, tail: false };
const KICKS = signalOf(2, (sec) => 0.5 * Math.sin(2 * Math.PI * 60 * sec) * Math.exp(-25 * (sec % 0.5)));

/** Four tracks, with ducking, a latent insert, both returns and automation. */
async function band() {
  const files = new MemoryFileStore();
  const ducker = newSlot('compressor', { key: 'track1', threshold: -30, ratio: 10, attack: 0.001, release: 0.05 });
  const { project } = await signalSong(
    [
      { name: 'Kick', signal: KICKS, loopBars: 1, sends: [0.1, 0] },
      { name: 'Pad', signal: tones([1000], 4, 0.1), inserts: [ducker], sends: [0.3, 0] },
      {
        name: 'Hat',
        signal: noise(0.05, 0.1),
        loopBars: 1,
        inserts: [newSlot('saturation')],
        pan: 0.5,
        sends: [0.5, 0.5],
      },
      { name: 'Hat', signal: tones([330], 3, 0.1), inserts: [newSlot('chorus'), newSlot('slicer')], sends: [0, 0.4] },
    ],
    { bars: 2, files },
  );
  project.buses[0]!.slots.push(newSlot('reverb', { dry: 0, wet: 1, decay: 1 }));
  project.buses[1]!.slots.push(newSlot('delay', { dry: 0, wet: 1, pingPong: true, highCut: 4000 }));
  const points = [
    { tick: 0, value: 0 },
    { tick: 2 * BAR, value: 1 },
  ];
  project.automation.push({ id: 'pan', target: targetOf(project.tracks[3]!.id, 'pan'), playsInGrid: false, points });
  const rig = await openTestApp({ project, files });
  async function exported(options: Partial<ExportOptions> = {}) {
    const job = await exportSong(rig.app, rig.app.document.project, { ...EXACT, ...options });
    return Promise.all(job.outputPaths.map(async (path) => readWav((await readBytes(files, path))!)));
  }
  return { ...rig, files, exported, job: () => exportState(rig.app).getState().job! };
}

test('an export equals live playback of the song', async () => {
  const { app, exported, play } = await band();
  app.document.edit('Add', (draft) => draft.patterns[0]!.mfx.push(newSlot('phaser'), newSlot('limiter')));
  const [master] = await exported();
  await play({ frames: 128 * 50 });
  app.engine.start({ song: true });
  const live = await play(4.1, { bufferFrames: 480 });
  const { latencyFrames } = app.engine.status();
  assert.equal(master!.frames, 192_000);
  assertAbove(rms(master!.left), 0.03);
  for (const side of ['left', 'right'] as const) {
    assertBelow(maxDifference(live[side].subarray(latencyFrames, latencyFrames + 192_000), master![side]), 1e-6, side);
  }
});

test('stems are equally long, keep their ducking, and sum to the mix before master effects', async () => {
  const { app, exported } = await band();
  const [mix] = await exported({ tail: true });
  app.document.edit('Add', (draft) => draft.patterns[0]!.mfx.push(newSlot('distortion')));
  const stems = await exported({ mode: 'stems', tail: true });
  assert.equal(stems.length, 4);
  assert.equal(new Set(stems.map((stem) => stem.frames)).size, 1);
  const frames = Math.min(mix!.frames, stems[0]!.frames);
  assertAbove(frames, 192_000);
  for (const side of ['left', 'right'] as const) {
    const sum = mix![side]
      .subarray(0, frames)
      .map((_, frame) => stems.reduce((total, stem) => total + stem[side][frame]!, 0));
    assertBelow(db(maxDifference(sum, mix![side].subarray(0, frames))), -90, side);
  }
  const pad = stems[1]!.left;
  assertBelow(db(rms(between(pad, 0.01, 0.025)) / rms(between(pad, 0.4, 0.49))), -12, 'ducking');
  assertBelow(db(levelAt(between(pad, 1, 2), 60)), -70, 'kick in the pad stem');
});

test('an export leaves playback undisturbed', async () => {
  const [quiet, busy] = [await band(), await band()];
  for (const { app } of [quiet, busy]) app.engine.start({ song: true });
  await Promise.all([quiet.play(0.5), busy.play(0.5)]);
  const [expected, heard] = await Promise.all([quiet.play(2), busy.play(2), busy.exported({ mode: 'stems' })]);
  assert.equal(maxDifference(heard.left, expected.left), 0);
});

test('a selection has exactly its length, and integer files match the float one', async () => {
  const { exported, job } = await band();
  const range = { startTick: BAR, endTick: 2 * BAR };
  const [float] = await exported({ range });
  assert.deepEqual([float!.frames, job().rangeStartBar, job().rangeEndBar], [96_000, 2, 3]);
  for (const bitDepth of [16, 24] as const) {
    const [file] = await exported({ range, bitDepth });
    assert.equal(file!.bitDepth, bitDepth);
    assertBelow(maxDifference(file!.left, float!.left), 2 / 2 ** (bitDepth - 1));
  }
});

test('a mix that is too loud clips without wrapping, and says so', async () => {
  const song = await signalSong([{ signal: tones([100], 2, 1), volume: 6 }]);
  const { app } = await openTestApp(song);
  const job = await exportSong(app, app.document.project, { ...EXACT, bitDepth: 16 });
  const { left } = readWav((await readBytes(song.files, job.outputPaths[0]!))!);
  assertNear(peak(left), 1, 1e-4);
  assertBelow(maxDifference(left.subarray(1), left.subarray(0, -1)), 0.03);
  assert.match(job.warnings[0]!, /clipped by 3(\.1)? dB/);
});

test('a job goes through its states, then offers all its files at once under names of their own', async () => {
  const { app, shared, job } = await band();
  const seen: string[] = [];
  const progress: number[] = [];
  exportState(app).subscribe(() => {
    seen.push(job().state);
    progress.push(job().progress);
  });
  await exportAndShare(app, { ...EXACT, mode: 'stems' });
  assert.deepEqual([...new Set(seen)], ['pending', 'rendering', 'done']);
  assert.deepEqual(
    progress,
    [...progress].sort((a, b) => a - b),
  );
  assert.deepEqual(
    shared.map((paths) => paths.map((path) => path.split('/').at(-1))),
    [['01 Kick - Signals.wav', '02 Pad - Signals.wav', '03 Hat - Signals.wav', '04 Hat - Signals.wav']],
  );
});

test('cancelling, early or late, leaves no file', async () => {
  for (const afterShare of [-1, 0.3, 0.99]) {
    const { app, files, exported, job } = await band();
    exportState(app).subscribe(() => job().progress > afterShare && cancelExport(app));
    await assert.rejects(exported({ mode: 'stems' }), Cancelled);
    assert.deepEqual([job().state, await files.list('exports'), files.draftCount], ['cancelled', [], 0]);
  }
});

test('low storage fails the job, at the start or part way, and leaves no file', async () => {
  for (const starve of [
    (files: MemoryFileStore) => (files.capacityBytes = 3e6),
    (files: MemoryFileStore) => files.failAtStep(12, 'full'),
  ]) {
    const { files, exported, job } = await band();
    starve(files);
    await assert.rejects(exported({ mode: 'stems' }), /Not enough space/);
    assert.deepEqual([job().state, await files.list('exports'), files.draftCount], ['failed', [], 0]);
  }
});

test('unfinished exports are cleared, and finished ones once they are old', async () => {
  const { app, files, exported, job } = await band();
  await exported();
  const earlier = job().id;
  await exported();
  await writeText(files, 'exports/killed/01 Kick.wav', 'RIFF');
  await clearOldExports(app);
  assert.deepEqual(await files.list('exports'), [earlier, job().id].flatMap((id) => [id, `${id}.json`]).sort());
  await clearOldExports(app, 0);
  assert.deepEqual(await files.list('exports'), [job().id, `${job().id}.json`]);
});

test('only audible tracks with notes in the range get a stem, on either deck', async () => {
  const signal = tones([220], 0.1);
  const { project } = await signalSong(
    [{ signal, loopBars: 1 }, { signal }, { signal, loopBars: 1, mute: true }, { signal }],
    { bars: 2 },
  );
  const stemsOf = (startTick: number, edit = (_draft: typeof project) => {}) =>
    stemTracks(applyRecipe(project, edit), { startTick, endTick: 2 * BAR }).map((track) => track.index);
  assert.deepEqual(stemsOf(0), [0, 1, 3]);
  assert.deepEqual(stemsOf(BAR), [0]);
  assert.deepEqual(
    stemsOf(BAR, (draft) => (draft.clips[1]!.notes[0]!.lengthTick = BAR + 1)),
    [0, 1],
  );
  assert.deepEqual(
    stemsOf(0, (draft) => (draft.tracks[3]!.solo = true)),
    [3],
  );
  const withDeckB = (draft: typeof project) => {
    draft.clips.push(newClip(project.tracks[3]!, 4, { notes: project.clips[0]!.notes }));
    draft.deckBLane.push({ id: 'b', scene: 4, startBar: 2, lengthBars: 1, offsetTick: 0 });
  };
  assert.deepEqual(stemsOf(BAR, withDeckB), [0, 3]);
});

test('an empty song, a range outside it and one over an hour are refused', async () => {
  const { project } = await signalSong([{ signal: tones([220], 0.1), loopBars: 1 }], { bars: 1801 });
  assert.match(String(planExport({ ...project, arrangement: [] }, EXACT)), /empty/);
  assert.match(
    String(planExport(project, { ...EXACT, range: { startTick: 1801 * BAR, endTick: 1802 * BAR } })),
    /nothing in that range/,
  );
  assert.match(String(planExport(project, EXACT)), /at most 60 minutes/);
});

test('any text makes a safe file name, and plain text stays as it is', () => {
  const isSafe = fc.property(fc.string({ unit: 'binary', maxLength: 130, size: 'max' }), (text) => {
    const name = safeFileName(text);
    assert.match(name, /^[^./\\:*?"<>| \0][^/\\:*?"<>|\0]*$/);
    assertBelow(Buffer.byteLength(name), 240);
  });
  fc.assert(isSafe, { seed: 9 });
  assert.deepEqual(
    ['../../a/b', 'NUL', '...', 'Süß 夜 #1 100%'].map((text) => safeFileName(text)),
    ['a b', '_NUL', 'Untitled', 'Süß 夜 #1 100%'],
  );
});
