import { storeWav, type StoreOptions } from '@/src/audio/files/storeAudio';
import { WAVE_LAYOUT } from '@/src/devices/synths/waves';
import { readWavInfo } from '@/src/formats/wav';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { asName } from '@/src/project/schema/basics';
import type { IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import type { App } from '../app';

const refusal = (cause?: string) => new Refusal('This wavetable cannot be imported', cause);

/** Stores a WAV file of whole 2,048-sample frames. Any other is refused from its header. */
export async function importWavetable(app: App, file: IncomingFile, options?: StoreOptions) {
  return withSource(await file.open(), async (source) => {
    const wav = await readWavInfo(source).catch((error: unknown) => {
      throw error instanceof Refusal ? refusal(error.detail) : error;
    });
    const frames = wav.frames / WAVE_LAYOUT.waveCycleFrames;
    if (!Number.isInteger(frames))
      throw refusal(`Its ${wav.frames} samples are not a multiple of ${WAVE_LAYOUT.waveCycleFrames}.`);
    if (frames > LIMITS.wavetableFrames)
      throw refusal(`It has ${frames} frames. A wavetable has at most ${LIMITS.wavetableFrames}.`);
    const { filePath } = await storeWav(app, source, options);
    return { name: asName(file.name.replace(/\.\w+$/, ''), 'Wavetable'), filePath, frames };
  });
}
