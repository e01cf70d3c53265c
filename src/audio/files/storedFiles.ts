import { readWavInfo, type WavInfo } from '@/src/formats/wav';
import { Refusal } from '@/src/music/refusal';
import type { ByteSource, FileStore } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import type { AudioEngine } from '../audioEngine';

export const AUDIO_FOLDER = 'audio';

/** The parts of the app that work on audio files. */
export interface AudioFileTools {
  files: FileStore;
  engine: Pick<AudioEngine, 'withTools'>;
}

/** A stored file, and what users call it. */
export interface NamedFile {
  name: string;
  filePath: string;
}

export function peaksPathOf(filePath: string): string {
  return filePath.replace(/\.\w+$/, '.peaks');
}

/** Removes stored audio, and what is cached beside it. */
export async function removeStoredAudio(files: FileStore, filePath: string): Promise<void> {
  await files.remove(peaksPathOf(filePath));
  await files.remove(filePath);
}

export function damagedFile({ name }: NamedFile): Refusal {
  return new Refusal(`“${name}” is damaged`, 'Import it again to restore its sound.');
}

export async function openStored(files: FileStore, file: NamedFile): Promise<ByteSource> {
  const source = await files.open(file.filePath);
  if (!source) throw new Refusal(`“${file.name}” is missing`, 'Import it again to restore its sound.');
  return source;
}

/** Runs `work` on a stored WAV file and closes it afterwards. A missing or damaged one is a `Refusal` that names it. */
export async function withStoredWav<T>(
  files: FileStore,
  file: NamedFile,
  work: (source: ByteSource, wav: WavInfo) => Promise<T>,
): Promise<T> {
  return withSource(await openStored(files, file), async (source) => {
    const wav = await readWavInfo(source).catch((error: unknown) => {
      throw error instanceof Refusal ? damagedFile(file) : error;
    });
    return work(source, wav);
  });
}
