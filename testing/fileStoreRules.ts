// What every FileStore must do. Free of Node's modules, so that the browser's store is held to it too.
import type { FileStore } from '@/src/storage/fileStore';
import { readBytes, readText, withDraft, withSource, writeText } from '@/src/storage/wholeFiles';

function expectSame(actual: unknown, expected: unknown): void {
  const [got, wanted] = [actual, expected].map((value) =>
    JSON.stringify(value instanceof Uint8Array ? [...value] : value),
  );
  if (got !== wanted) throw new Error(`Expected ${wanted}, got ${got}`);
}

async function expectRejection(work: Promise<unknown>): Promise<void> {
  const [outcome] = await Promise.allSettled([work]);
  expectSame(outcome.status, 'rejected');
}

export const FILE_STORE_RULES: Record<string, (files: FileStore) => Promise<void>> = {
  async 'what is missing is null or empty, and removing it is no error'(files) {
    expectSame([await files.open('a/b'), await files.stat('a/b'), await files.list('a')], [null, null, []]);
    await files.remove('a/b');
  },

  async 'a draft is unseen until it is committed, and then replaces the file'(files) {
    await writeText(files, 'projects/a.json', 'the old one');
    await withDraft(files, async (draft) => {
      await draft.append(Uint8Array.of(110, 101, 119));
      expectSame(await readText(files, 'projects/a.json'), 'the old one');
      expectSame(await files.list(''), ['projects']);
      await draft.commit('projects/a.json');
    });
    expectSame(await readText(files, 'projects/a.json'), 'new');
  },

  async 'a draft can be patched, cut and padded'(files) {
    await withDraft(files, async (draft) => {
      await draft.append(Uint8Array.of(0, 1, 2, 3, 4, 5).subarray(1));
      await draft.writeAt(1, Uint8Array.of(9));
      await draft.append(Uint8Array.of(6));
      await draft.resize(3);
      await draft.resize(5);
      await draft.append(Uint8Array.of(7));
      await draft.writeAt(7, Uint8Array.of(8));
      await draft.commit('a');
    });
    expectSame(await readBytes(files, 'a'), [1, 9, 3, 0, 0, 7, 0, 8]);
  },

  async 'a discarded draft leaves nothing, and can be discarded again'(files) {
    const draft = await files.createDraft();
    await draft.append(Uint8Array.of(1));
    await draft.discard();
    await draft.discard();
    await expectRejection(draft.commit('a'));
    expectSame(await files.list(''), []);
  },

  async 'reads are short only at the end'(files) {
    await writeText(files, 'a', 'abcde');
    await withSource((await files.open('a'))!, async (source) => {
      expectSame(source.size, 5);
      expectSame(await source.read(1, 2), [98, 99]);
      expectSame(await source.read(4, 100), [101]);
      expectSame(await source.read(9, 1), []);
    });
  },

  async 'an empty file exists'(files) {
    await writeText(files, 'a', '');
    expectSame([await readBytes(files, 'a').then((bytes) => bytes?.length), (await files.stat('a'))?.size], [0, 0]);
  },

  async 'folders list their files and folders, and are not files'(files) {
    for (const path of ['a/one', 'a/b/two', 'a/b/three', 'ab']) await writeText(files, path, path);
    expectSame(await files.list('a'), ['b', 'one']);
    expectSame([await files.stat('a/b'), await files.open('a/b'), await files.list('ab')], [null, null, []]);
    await files.remove('a');
    expectSame(await files.list(''), ['ab']);
  },

  async 'a move replaces its destination and makes its folders'(files) {
    await writeText(files, 'a', 'first');
    await writeText(files, 'b', 'second');
    await files.move('a', 'b');
    await files.move('b', 'c/d/e');
    expectSame([await files.list(''), await readText(files, 'c/d/e')], [['c'], 'first']);
    await expectRejection(files.move('a', 'c/d/e'));
    expectSame(await readText(files, 'c/d/e'), 'first');
  },

  async 'names keep their spaces, signs and accents'(files) {
    const name = 'Kick #1 100% %20 é?.wav';
    await writeText(files, `a b/${name}`, 'x');
    expectSame([await files.list('a b'), await readText(files, `a b/${name}`)], [[name], 'x']);
  },

  async 'no path leads outside the store'(files) {
    await expectRejection(writeText(files, 'a/../../escaped', 'x'));
    await expectRejection(files.open('../escaped'));
    await expectRejection(files.open('/escaped'));
  },

  async 'clearing abandoned drafts spares one that is being written'(files) {
    await withDraft(files, async (draft) => {
      await draft.append(Uint8Array.of(1));
      await files.clearAbandonedDrafts();
      await draft.commit('a');
    });
    expectSame(await readBytes(files, 'a'), [1]);
  },

  async 'it knows when a file changed and that there is room'(files) {
    await writeText(files, 'a', 'abc');
    const { size, modifiedAtMs } = (await files.stat('a'))!;
    expectSame([size, Math.abs(modifiedAtMs - Date.now()) < 600_000, (await files.freeBytes()) > 0], [3, true, true]);
  },
};
