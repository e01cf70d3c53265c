import { readScala, unreadableScale } from '@/src/formats/scala';
import { LIMITS } from '@/src/music/limits';
import { filledOut } from '@/src/music/tuning';
import { asName } from '@/src/project/schema/basics';
import type { IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

export interface ImportedTuning {
  name: string;
  /** At least twelve, as a tuning holds them. */
  cents: number[];
  listedCents: number[];
}

/** Reads a Scala file. It stores nothing. */
export async function importTuning(file: IncomingFile): Promise<ImportedTuning> {
  const listedCents = await withSource(await file.open(), async (source) => {
    if (source.size > LIMITS.tuningFileBytes)
      throw unreadableScale(`It is larger than ${LIMITS.tuningFileBytes / 1024} KB.`);
    return readScala(await source.read(0, source.size));
  });
  return { name: asName(file.name.replace(/\.\w+$/, ''), 'Tuning'), cents: filledOut(listedCents), listedCents };
}
