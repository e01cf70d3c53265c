import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { wavHeader } from '@/src/formats/wavHeader';
import { DRUM_STYLES, drumSampleId } from '@/src/library/factory/drumStyles';
import { PAD_ROLES } from '@/src/music/limits';
import { SAMPLE_RATE } from '@/src/music/time';

import { whenStale } from '../buildCache';
import { synthesiseDrum } from '../factory/drumVoices';
import { ROOT, SOUNDS_FOLDER } from '../paths';

const INPUTS = ['scripts/generate/sounds.ts', 'scripts/factory/drumVoices.ts', 'src/library/factory/drumStyles.ts'];

/** Synthesises the factory's drum samples, so that the repository holds no audio. */
export async function generate(): Promise<void> {
  await whenStale(SOUNDS_FOLDER, INPUTS, () => {
    const folder = path.join(ROOT, SOUNDS_FOLDER);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    for (const style of DRUM_STYLES) {
      for (const role of PAD_ROLES) {
        const pcm = synthesiseDrum(style, role);
        const header = wavHeader({ channels: 1, sampleRate: SAMPLE_RATE, bitDepth: 16, frames: pcm.length });
        writeFileSync(
          path.join(folder, `${drumSampleId(style, role)}.wav`),
          Buffer.concat([header, new Uint8Array(pcm.buffer)]),
        );
      }
    }
  });
}
