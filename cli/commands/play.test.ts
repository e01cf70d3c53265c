import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { addProject } from '@/src/actions/projects';
import { wavHeader } from '@/src/formats/wavHeader';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import { onsets } from '@/testing/measure';
import { openTestApp, splitStereo } from '@/testing/rig';

import { playCommand } from './play';

test('play puts each cue on its own frame, whatever the block size', async (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'groovebox-play-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const project = bareProject('Blips');
  project.tracks[0].layers.push(newLayer('synth', { release: 0.01 }));
  const notes = [{ pitch: 72, startTick: 0, lengthTick: 60, velocity: 127 }];
  project.clips.push(newClip(project.tracks[0], 0, { notes }));

  async function play(cues: object[], block: string) {
    const { app } = await openTestApp();
    const { id } = await addProject(app, project);
    const [script, out] = [join(folder, 'script.json'), join(folder, 'new', 'out.wav')];
    writeFileSync(script, `\ufeff${JSON.stringify(cues)}`);
    await playCommand(app, folder, [id, script, '--seconds', '6', '--out', out, '--block', block]);
    const header = wavHeader({ channels: 2, sampleRate: 48_000, bitDepth: 32, frames: 0 });
    return splitStereo(readFileSync(out).subarray(header.length)).left;
  }

  // Half a bar passes at 120 BPM and half at 60, so the second bar starts three seconds after the first.
  const cues = [
    { at: 1.5, tempo: 60 },
    { at: 0.5, launch: [0, 0] },
  ];
  const audio = await play(cues, '128');
  const [first, second, ...more] = onsets(audio, { threshold: 0 });
  assert.ok(Math.abs(first - 24_000) <= 1, `first note at ${first}`);
  assert.deepEqual([second - first, more, audio.length], [144_000, [], 288_000]);
  assert.deepEqual(await play(cues, '37'), audio);
  await assert.rejects(play([{ at: 0, launch: [16, 0] }], '128'), /16 tracks/);
});
