import { type FileDraft, type FileStore, StorageFullError } from './fileStore';
import { pathNames } from './storePaths';
import { sourceOfBytes } from './wholeFiles';

/** What every call gives after a simulated kill, until `restart`. */
export class KilledError extends Error {
  constructor() {
    super('The app was killed');
  }
}

export type StorageFault = 'kill' | 'full';

interface Draft {
  buffer: Uint8Array;
  size: number;
}

const normalized = (path: string) => pathNames(path).join('/');
const prefixOf = (folder: string) => pathNames(folder).reduce((prefix, name) => `${prefix}${name}/`, '');

/** A store for tests, which can be killed or run out of space at any step. Each call that changes it is a step. */
export class MemoryFileStore implements FileStore {
  readonly contents = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();
  /** Writes past this fail as on a full disk. */
  capacityBytes = 2 ** 40;
  /** Steps taken since the last `failAtStep` or `restart`. */
  stepCount = 0;
  /** Whether the planned fault has struck. */
  hasFailed = false;

  private readonly drafts = new Set<Draft>();
  private abandoned: Draft[] = [];
  private plan: { step: number; fault: StorageFault } | undefined;
  private lastModifiedAtMs = 0;

  get draftCount(): number {
    return this.drafts.size;
  }

  /** Lets `step` more steps succeed. After that a killed store does nothing, and a full one can still remove and move. */
  failAtStep(step: number, fault: StorageFault): void {
    this.plan = { step, fault };
    this.stepCount = 0;
    this.hasFailed = false;
  }

  /** Ends the fault, as the next launch would find things: files and unfinished drafts are still there. */
  restart(): void {
    this.plan = undefined;
    this.stepCount = 0;
    this.hasFailed = false;
    this.abandoned = [...this.drafts];
  }

  async open(path: string) {
    this.requireAlive();
    const file = this.contents.get(normalized(path));
    if (!file) return null;
    const source = sourceOfBytes(file.bytes);
    // Copies, as a disk gives, so that a reader cannot change the file.
    return { ...source, read: async (offset: number, length: number) => (await source.read(offset, length)).slice() };
  }

  async createDraft(): Promise<FileDraft> {
    this.step({ needsSpace: true });
    const draft: Draft = { buffer: new Uint8Array(0), size: 0 };
    this.drafts.add(draft);
    const writeAt = async (offset: number, bytes: Uint8Array) => {
      this.resizeDraft(draft, Math.max(draft.size, offset + bytes.length));
      draft.buffer.set(bytes, offset);
    };
    return {
      writeAt,
      append: (bytes) => writeAt(draft.size, bytes),
      resize: async (size) => this.resizeDraft(draft, size),
      commit: async (path) => {
        const name = normalized(path);
        this.step({ needsSpace: true });
        if (!this.drafts.delete(draft)) throw new Error('The draft is closed');
        this.lastModifiedAtMs = Math.max(Date.now(), this.lastModifiedAtMs + 1);
        this.contents.set(name, { bytes: draft.buffer.slice(0, draft.size), modifiedAtMs: this.lastModifiedAtMs });
      },
      discard: async () => {
        if (!this.isKilled) this.drafts.delete(draft);
      },
    };
  }

  async list(folder: string) {
    this.requireAlive();
    const prefix = prefixOf(folder);
    const inside = [...this.contents.keys()].filter((path) => path.startsWith(prefix));
    return [...new Set(inside.map((path) => path.slice(prefix.length).split('/')[0]!))].sort();
  }

  async stat(path: string) {
    this.requireAlive();
    const file = this.contents.get(normalized(path));
    return file ? { size: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
  }

  async move(from: string, to: string) {
    const [source, destination] = [normalized(from), normalized(to)];
    this.step({ needsSpace: false });
    const file = this.contents.get(source);
    if (!file) throw new Error(`There is no file "${from}"`);
    this.contents.delete(source);
    this.contents.set(destination, file);
  }

  /** A folder goes a file at a time, as on a disk, so a kill can leave part of it. */
  async remove(path: string) {
    this.requireAlive();
    const [name, prefix] = [normalized(path), prefixOf(path)];
    for (const file of [...this.contents.keys()].filter((file) => file === name || file.startsWith(prefix))) {
      this.step({ needsSpace: false });
      this.contents.delete(file);
    }
  }

  async freeBytes() {
    this.requireAlive();
    return Math.max(0, this.capacityBytes - this.usedBytes());
  }

  async clearAbandonedDrafts() {
    this.requireAlive();
    for (const draft of this.abandoned.splice(0)) this.drafts.delete(draft);
  }

  private get isKilled(): boolean {
    return this.hasFailed && this.plan?.fault === 'kill';
  }

  private requireAlive(): void {
    if (this.isKilled) throw new KilledError();
  }

  private step({ needsSpace }: { needsSpace: boolean }): void {
    const isDue = this.plan !== undefined && this.stepCount >= this.plan.step;
    this.stepCount++;
    if (!isDue || (this.plan?.fault === 'full' && !needsSpace)) return;
    this.hasFailed = true;
    throw this.isKilled ? new KilledError() : new StorageFullError();
  }

  private usedBytes(): number {
    let total = 0;
    for (const file of this.contents.values()) total += file.bytes.length;
    for (const draft of this.drafts) total += draft.size;
    return total;
  }

  private resizeDraft(draft: Draft, size: number): void {
    this.step({ needsSpace: true });
    if (!this.drafts.has(draft)) throw new Error('The draft is closed');
    if (size > draft.size && this.usedBytes() + size - draft.size > this.capacityBytes) throw new StorageFullError();
    if (size > draft.buffer.length) {
      const larger = new Uint8Array(Math.max(size, 2 * draft.buffer.length));
      larger.set(draft.buffer);
      draft.buffer = larger;
    }
    draft.buffer.fill(0, size, draft.size);
    draft.size = size;
  }
}
