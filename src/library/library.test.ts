import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { readText, writeText } from '@/src/storage/wholeFiles';
import { browserLocks } from '@/testing/library';

import { Library } from './library';
import { newRecordFields, type LibraryRecord } from './records';

const tuning = (id, name = id): LibraryRecord => ({
  ...newRecordFields(name, id),
  kind: 'tuning',
  cents: Array.from({ length: 12 }, (_, step) => 100 * (step + 1)),
});
const many = (count) => Array.from({ length: count }, (_, index) => tuning(`t${index}`));
const namesIn = (library) => [...library.entries.values()].map((entry) => entry.name).sort();

async function opened(files, lock = browserLocks()()) {
  const library = new Library(files, lock);
  await library.open();
  return library;
}

for (const fault of ['kill', 'full'] as const) {
  test(`after a ${fault} at any step, the list agrees with the records and nothing else is lost`, async () => {
    for (let step = 0, hasFailed = true; hasFailed; step++) {
      const files = new MemoryFileStore();
      const library = await opened(files);
      // Nearly a full journal, so that the change also rewrites the index.
      await library.change(() => ({ put: many(99) }));
      files.failAtStep(step, fault);
      await library
        .change(() => ({ put: [tuning('t0', 'Renamed'), tuning('new')], remove: [tuning('t1')] }))
        .catch(() => {});
      hasFailed = files.hasFailed;
      files.restart();

      const next = await opened(files);
      const stored = await files.list('tunings');
      const records = await Promise.all(
        stored.map(async (name) => JSON.parse((await readText(files, `tunings/${name}`))!)),
      );
      assert.deepEqual(namesIn(next), records.map((record) => record.name).sort(), `step ${step}`);
      assert.ok(next.entries.has('t0') && next.entries.size >= 98);
    }
  });
}

test('opening reads the index, not every record', async () => {
  const files = new MemoryFileStore();
  await (await opened(files)).change(() => ({ put: many(300) }));
  const paths = [];
  const open = files.open.bind(files);
  files.open = (path) => (paths.push(path), open(path));
  assert.equal((await opened(files)).entries.size, 300);
  assert.deepEqual(paths.sort(), ['library/index.json', 'library/journal.json', 'library/marks.json']);
});

test('a lost or damaged index is rebuilt', async () => {
  for (const path of ['library/index.json', 'library/journal.json']) {
    const files = new MemoryFileStore();
    await (await opened(files)).change(() => ({ put: many(120) }));
    await writeText(files, path, '{"version":1,"entr');
    assert.equal((await opened(files)).entries.size, 120);
  }
});

test('two tabs that write at once lose nothing', async () => {
  const files = new MemoryFileStore();
  const newTab = browserLocks();
  const tabs = [await opened(files, newTab()), await opened(files, newTab())];
  await Promise.all(
    many(130).flatMap((record, index) => [
      tabs[index % 2].change(() => ({ put: [record] })),
      tabs[index % 2].mark(({ favourites }) => ({ favourites: [...favourites, record.id] })),
    ]),
  );
  for (const library of [...tabs, await opened(files)]) {
    await library.refresh();
    assert.equal(library.entries.size, 130);
    assert.equal(library.store.getState().favourites.length, 130);
  }
});

test('a damaged record and one from a newer version are listed as such, and left as they are', async () => {
  const files = new MemoryFileStore();
  const newer = JSON.stringify({ ...tuning('newer'), version: 2 });
  await writeText(files, 'tunings/newer.json', newer);
  await writeText(files, 'tunings/broken.json', '{"vers');
  const library = await opened(files);
  assert.match(library.entries.get('newer').problem, /newer version/);
  assert.match(library.entries.get('broken').problem, /damaged/);
  await assert.rejects(library.read(tuning('newer')), /newer version/);
  assert.equal(await readText(files, 'tunings/newer.json'), newer);
});

test('records can be removed from a full disk', async () => {
  const files = new MemoryFileStore();
  const library = await opened(files);
  await library.change(() => ({ put: many(3) }));
  files.capacityBytes = 0;
  await library.change(() => ({ remove: [tuning('t1')] }));
  assert.deepEqual(namesIn(await opened(files)), ['t0', 't2']);
});
