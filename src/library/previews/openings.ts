import type { ByteSource, FileStore } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

/** The header and the player's first chunk, in any format. */
const OPENING_BYTES = 66 * 1024;
const OPENINGS_KEPT = 48;

/** Keeps the start of some files in memory, so that a tap sounds without waiting for the disk. */
export class Openings {
  private readonly kept = new Map<string, { size: number; bytes: Uint8Array }>();

  /** The same store, but reading those starts from memory. */
  readonly files: FileStore;

  constructor(private readonly disk: FileStore) {
    this.files = Object.assign(Object.create(disk) as FileStore, { open: (path: string) => this.open(path) });
  }

  async keep(path: string): Promise<void> {
    const source = this.kept.has(path) ? null : await this.disk.open(path);
    if (!source) return;
    this.kept.set(path, { size: source.size, bytes: await withSource(source, () => source.read(0, OPENING_BYTES)) });
    const [oldest = ''] = this.kept.keys();
    if (this.kept.size > OPENINGS_KEPT) this.forget(oldest);
  }

  forget(path: string): void {
    this.kept.delete(path);
  }

  private async open(path: string): Promise<ByteSource | null> {
    const opening = this.kept.get(path);
    if (!opening) return this.disk.open(path);
    const { size, bytes } = opening;
    let rest: Promise<ByteSource | null> | undefined;
    return {
      size,
      read: async (offset, length) => {
        if (Math.min(size, offset + length) <= bytes.length) return bytes.slice(offset, offset + length);
        const source = await (rest ??= this.disk.open(path));
        if (source?.size === size) return source.read(offset, length);
        this.forget(path);
        throw new Error('The file has changed');
      },
      close: async () => (await rest)?.close(),
    };
  }
}
