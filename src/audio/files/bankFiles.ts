import { bankPresets, readBank, unreadableBank, type Bank, type BankPreset } from '@/src/formats/sf2/bank';
import { Refusal } from '@/src/music/refusal';
import { asName } from '@/src/project/schema/basics';
import type { FileStore, IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import { storeBank, type StoreOptions } from './storeAudio';
import { damagedFile, openStored, type AudioFileTools, type NamedFile } from './storedFiles';

export interface ImportedBank extends NamedFile {
  /** At least one, by bank and then program. */
  presets: BankPreset[];
}

/** Stores an SF2 file and lists its presets. One that cannot be played is a `Refusal`, and leaves nothing behind. */
export async function readBankFile(
  app: AudioFileTools,
  file: IncomingFile,
  options?: StoreOptions,
): Promise<ImportedBank> {
  return withSource(await file.open(), async (source) => {
    const presets = bankPresets(await readBank(source));
    if (presets.length === 0) throw unreadableBank('It holds no presets.');
    const name = asName(file.name.normalize('NFC').replace(/\.sf2$/i, ''), 'Bank');
    return { name, filePath: await storeBank(app, source, options), presets };
  });
}

/** A missing or damaged bank is a `Refusal` that names it. */
export async function readStoredBank(files: FileStore, file: NamedFile): Promise<Bank> {
  return withSource(await openStored(files, file), readBank).catch((error: unknown) => {
    throw error instanceof Refusal ? damagedFile(file) : error;
  });
}
