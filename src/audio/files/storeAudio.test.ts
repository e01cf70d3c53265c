import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { readWavInfo } from '@/src/formats/wav';
import { Cancelled, Refusal } from '@/src/music/refusal';
import { bareProject } from '@/src/project/create';
import { readBytes, sourceOfBytes } from '@/src/storage/wholeFiles';
import { between, db, largestStep, levelAt, peak } from '@/testing/measure';
import { openRig } from '@/testing/rig';
import { incomingFile, storedSample, tone, wavBytes } from '@/testing/sampleFiles';

import { PreviewPlayer } from '../previewPlayer';
import { hashOfSource } from './contentHash';
import { levelAudio } from './levelAudio';
import { waveformPeaks } from './peaks';
import { readSampleFile } from './readSampleFile';

const emptyRig = () => openRig(bareProject('Test'));
const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

test('the hash is SHA-256 at every padding length', async () => {
  const rig = await emptyRig();
  for (let length = 0; length < 130; length++) {
    const bytes = Uint8Array.from({ length }, (_, index) => index * 7);
    assert.equal(await hashOfSource(rig, sourceOfBytes(bytes)), sha256(bytes));
  }
});

test('the same audio is stored once, under the hash of the stored file', async () => {
  const rig = await emptyRig();
  const plain = wavBytes([tone(440, 2), tone(220, 2)], { bitDepth: 24 });
  const tagged = Buffer.concat([plain, Buffer.from('LIST\x04\0\0\0INFO', 'latin1')]);
  const { sample } = await readSampleFile(rig, incomingFile('Loop 96bpm.wav', plain));
  assert.equal((await readSampleFile(rig, incomingFile('b.wav', tagged))).sample.filePath, sample.filePath);
  assert.equal(sample.filePath, `audio/${sha256((await readBytes(rig.files, sample.filePath))!)}.wav`);
  assert.equal(sample.warpBpm, 96);
});

test('a cancelled import leaves nothing', async () => {
  const rig = await emptyRig();
  let progress = 0;
  const options = { onProgress: (share: number) => (progress = share), isCancelled: () => progress > 0.3 };
  await assert.rejects(readSampleFile(rig, incomingFile('a.wav', wavBytes([tone(440, 3)])), options), Cancelled);
  assert.deepEqual(await rig.files.list('audio'), []);
});

test('a damaged header is refused, or describes audio inside the file', async () => {
  const damage = fc.array(fc.tuple(fc.nat(50), fc.nat(255)), { maxLength: 4 });
  const property = fc.asyncProperty(damage, fc.nat(200), async (changes, length) => {
    const bytes = wavBytes([tone(440, 0.002)], { bitDepth: 16 }).subarray(0, length);
    for (const [at, value] of changes) bytes[at] = value;
    await readWavInfo(sourceOfBytes(bytes)).then(
      (wav) => assert.ok(wav.dataOffset + (wav.frames * wav.channels * wav.bitDepth) / 8 <= bytes.length),
      (error) => assert.ok(error instanceof Refusal, error),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('levelling reaches the loudness, and stays under the ceiling', async () => {
  const rig = await emptyRig();
  const { filePath } = await storedSample(rig, tone(500, 1, { level: 0.01 }));
  const peakDbAt = async (loudnessDb: number, path: string) => {
    await levelAudio(rig, filePath, path, { loudnessDb, ceilingDb: -3, fadeOutSec: 0.1 });
    return db(peak(await waveformPeaks(rig, { name: 'Out', filePath: path })));
  };
  assert.ok(Math.abs((await peakDbAt(-20, 'a.wav')) + 17) < 1);
  const limited = await peakDbAt(0, 'b.wav');
  assert.ok(limited <= -3 && limited > -3.1);
});

test('a new preview ends the last without a click, and none enters the mix', async () => {
  const rig = await emptyRig();
  const player = new PreviewPlayer(rig.engine, rig.files);
  await player.play(await storedSample(rig, tone(100, 6, { sampleRate: 44_100 }), 44_100));
  const first = (await rig.play({ frames: 128 * 91 })).left;
  await player.play(await storedSample(rig, tone(200, 2)), { gain: 0.5 });
  const second = (await rig.play(0.3)).left;
  assert.ok(Math.abs(levelAt(first, 100) - 0.5) < 0.01);
  assert.ok(Math.abs(levelAt(between(second, 0.05, 0.3), 200) - 0.25) < 0.01);
  assert.ok(levelAt(between(second, 0.05, 0.3), 100) < 1e-3);
  assert.ok(largestStep(Float32Array.from([...first, ...second])) < 0.02);
  assert.equal(peak(between((await rig.play(0.1, { mix: true })).left, 0.01, 0.1)), 0);
  player.stop();
});
