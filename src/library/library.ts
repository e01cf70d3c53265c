import { createStore, type StoreApi } from 'zustand/vanilla';

import { Refusal } from '@/src/music/refusal';
import { newId } from '@/src/project/ids';
import { StorageFullError, type FileStore } from '@/src/storage/fileStore';

import { entryOf, type LibraryEntry } from './entries';
import { exclusive, type Exclusive, type TryLock } from './exclusive';
import {
  readIndex,
  readJournal,
  readMarks,
  removeJournal,
  writeIndex,
  writeJournal,
  writeMarks,
  type Journal,
  type Marks,
} from './libraryIndex';
import { listRecords, readEntry, readRecord, removeRecord, writeRecord, type RecordKey } from './recordFiles';
import { parseRecord, type LibraryRecord } from './records';

export interface LibraryState extends Marks {
  isOpen: boolean;
  /** The user's own, Recently Deleted included, by id. */
  entries: ReadonlyMap<string, LibraryEntry>;
}

export interface LibraryChange {
  put?: LibraryRecord[];
  remove?: RecordKey[];
}

/** Past this many touched records, rewriting the index costs less than reading them at every start. */
const JOURNAL_LENGTH = 100;
const READS_AT_ONCE = 32;

function unlessFull(error: unknown): void {
  if (!(error instanceof StorageFullError)) throw error;
}

/** The user's records. A kill at any step leaves each in its old state or its new, and tabs see each other's changes. */
export class Library {
  readonly store: StoreApi<LibraryState> = createStore<LibraryState>(() => ({
    isOpen: false,
    entries: new Map(),
    favourites: [],
    recents: [],
  }));

  private readonly exclusively: Exclusive;
  /** As much of the journal as the entries reflect. Null while there is no valid one on disk. */
  private journal: Journal | null = null;

  constructor(
    private readonly files: FileStore,
    tryLock: TryLock,
  ) {
    this.exclusively = exclusive(tryLock, 'library');
  }

  get entries(): ReadonlyMap<string, LibraryEntry> {
    return this.store.getState().entries;
  }

  async open(): Promise<void> {
    if (!this.store.getState().isOpen) await this.refresh();
  }

  /** Takes in what other tabs have changed. */
  refresh(): Promise<void> {
    return this.exclusively(async () => {
      await this.catchUp();
      this.store.setState({ ...(await readMarks(this.files)), isOpen: true });
    });
  }

  /** Refuses a record that is gone, damaged or from a newer version. */
  async read(key: RecordKey): Promise<LibraryRecord> {
    const record = await readRecord(this.files, key);
    if (!record) throw new Refusal('It is no longer in the library');
    return record;
  }

  /** `decide` sees the latest entries, and nothing else changes the library until its answer has been written. */
  change<Change extends LibraryChange>(decide: () => Change | Promise<Change>): Promise<Change> {
    return this.exclusively(async () => {
      await this.catchUp();
      const change = await decide();
      await this.write((change.put ?? []).map(parseRecord), change.remove ?? []);
      return change;
    });
  }

  mark(change: (marks: Marks) => Partial<Marks>): Promise<void> {
    return this.exclusively(async () => {
      const before = await readMarks(this.files);
      const marks = { ...before, ...change(before) };
      await writeMarks(this.files, marks);
      this.store.setState(marks);
    });
  }

  /** Finds records that were added or removed behind the app's back, as by a restored backup. */
  reconcile(): Promise<void> {
    return this.exclusively(async () => {
      await this.catchUp();
      const stored = await listRecords(this.files);
      const ids = new Set(stored.map((key) => key.id));
      const doubtful = [...this.entries.values()].filter((entry) => entry.problem || !ids.has(entry.id));
      const keys = [...stored.filter((key) => !this.entries.has(key.id)), ...doubtful];
      if (keys.length === 0) return;
      await this.reread(keys, this.entries);
      await this.compact().catch(unlessFull);
    });
  }

  private async catchUp(): Promise<void> {
    const journal = await readJournal(this.files);
    if (journal && journal.generation === this.journal?.generation) {
      const unseen = journal.touched.slice(this.journal.touched.length);
      if (unseen.length > 0) await this.reread(unseen, this.entries);
    } else {
      const index = journal && (await readIndex(this.files));
      if (!index) return this.rebuild();
      // A record that could not be read may be readable now, after an update of the app.
      const keys = [...journal.touched, ...index.filter((entry) => entry.problem)];
      await this.reread(keys, new Map(index.map((entry) => [entry.id, entry])));
    }
    this.journal = journal;
  }

  private async rebuild(): Promise<void> {
    this.journal = null;
    await this.reread(await listRecords(this.files), new Map());
    if (this.entries.size > 0) await this.compact().catch(unlessFull);
  }

  private async reread(keys: RecordKey[], base: LibraryState['entries']): Promise<void> {
    const entries = new Map(base);
    for (let first = 0; first < keys.length; first += READS_AT_ONCE) {
      const reads = keys.slice(first, first + READS_AT_ONCE).map(async (key) => {
        const entry = await readEntry(this.files, key, base.get(key.id));
        if (entry) entries.set(key.id, entry);
        else entries.delete(key.id);
      });
      await Promise.all(reads);
    }
    this.store.setState({ entries });
  }

  private async compact(): Promise<void> {
    const journal = { generation: newId(), touched: [] };
    await writeIndex(this.files, [...this.entries.values()]);
    await writeJournal(this.files, journal);
    this.journal = journal;
  }

  /** Names the records in the journal before they change. A full disk must not stand in the way of deleting. */
  private async announce(keys: RecordKey[]): Promise<Journal | null> {
    try {
      if (!this.journal) await this.compact();
      const { generation, touched } = this.journal!;
      const journal = { generation, touched: [...touched, ...keys.map(({ id, kind }) => ({ id, kind }))] };
      await writeJournal(this.files, journal);
      return journal;
    } catch (error) {
      unlessFull(error);
      await removeJournal(this.files);
      return null;
    }
  }

  private async write(put: LibraryRecord[], remove: RecordKey[]): Promise<void> {
    if (put.length + remove.length === 0) return;
    const journal = await this.announce([...put, ...remove]);
    const entries = new Map(this.entries);
    try {
      for (const record of put) {
        await writeRecord(this.files, record);
        entries.set(record.id, entryOf(record));
      }
      for (const key of remove) {
        await removeRecord(this.files, key);
        entries.delete(key.id);
      }
    } finally {
      this.store.setState({ entries });
    }
    this.journal = journal;
    if (journal && journal.touched.length > JOURNAL_LENGTH) await this.compact().catch(unlessFull);
  }
}
