// Checks that sox and libsndfile read each format that an export writes, and get the same samples from it.
// Run with: npx tsx --test .ci/exportFormats.ts
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { exportSong } from '@/src/actions/export/exportSong';
import { createNodeFileStore } from '@/src/storage/fileStore.node';
import { assertBelow } from '@/testing/assertNear';
import { maxDifference } from '@/testing/measure';
import { openTestApp, renderSong, splitStereo } from '@/testing/rig';
import { signalSong, tones } from '@/testing/signalSong';

const home = mkdtempSync(join(tmpdir(), 'groovebox-formats-'));
after(() => rmSync(home, { recursive: true }));

function outputOf(program: string, ...args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, { encoding: 'utf8' });
  assert.deepEqual({ error, status, stderr }, { error: undefined, status: 0, stderr: '' });
  return stdout;
}

for (const bitDepth of [16, 24, 32] as const) {
  test(`sox and libsndfile read a ${bitDepth}-bit export`, async () => {
    const song = await signalSong([{ signal: tones([220, 3100]), pan: -0.4 }], { files: createNodeFileStore(home) });
    const { app } = await openTestApp(song);
    const job = await exportSong(app, song.project, { mode: 'master', bitDepth, tail: false });
    const [wav, raw] = [join(home, job.outputPaths[0]!), join(home, 'decoded.raw')];
    const expected = await renderSong(song.project, song);

    assert.deepEqual(
      ['-r', '-c', '-b', '-s'].map((field) => Number(outputOf('soxi', field, wav))),
      [48_000, 2, bitDepth, 96_000],
    );
    assert.doesNotMatch(outputOf('sndfile-info', wav), /should be|\*\*\*|error/i);

    outputOf('sox', wav, '-t', 'f32', raw);
    const decoded = splitStereo(readFileSync(raw));
    const tolerance = 2 / 2 ** (Math.min(bitDepth, 24) - 1);
    for (const side of ['left', 'right'] as const) assertBelow(maxDifference(decoded[side], expected[side]), tolerance);

    // With no encoding named, libsndfile copies the samples as it read them.
    outputOf('sndfile-convert', wav, raw);
    assert.ok(readFileSync(raw).equals(readFileSync(wav).subarray(-96_000 * 2 * (bitDepth / 8))));
  });
}
