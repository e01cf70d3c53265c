import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ByteSource, FileDraft } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import { requireWithinLimits } from './zipReader';

const PIECE_BYTES = 256 * 1024;

export interface ZipItem {
  name: string;
  size: number;
  /** Worth it for text only. */
  compress?: boolean;
  open(): Promise<ByteSource>;
}

/** Streams the items into the draft. `onProgress` may throw, to call the work off. */
export async function writeZip(draft: FileDraft, items: ZipItem[], onProgress?: (share: number) => void) {
  const total = items.reduce((sum, item) => sum + item.size, 0);
  requireWithinLimits(items.length, total);

  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  const flush = async () => {
    for (const piece of ready.splice(0)) await draft.append(piece);
  };

  let written = 0;
  for (const item of items) {
    const entry = item.compress ? new ZipDeflate(item.name) : new ZipPassThrough(item.name);
    zip.add(entry);
    await withSource(await item.open(), async (source) => {
      for (let offset = 0; offset === 0 || offset < source.size; offset += PIECE_BYTES) {
        const piece = await source.read(offset, PIECE_BYTES);
        written += piece.length;
        entry.push(piece, offset + PIECE_BYTES >= source.size);
        await flush();
        onProgress?.(written / total);
      }
    });
  }
  zip.end();
  await flush();
}
