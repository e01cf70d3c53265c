import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { buildBrowserEngine } from '@/scripts/web/buildWeb';
import { serveFolder } from '@/scripts/web/serve';
import { FILE_STORE_RULES } from '@/testing/fileStoreRules';

import { expect, fillDisk, test } from './support';

declare const files, host, writeText, readText, lockForThisTab, encodeCommands;

let folder, server, url;

test.skip(({ viewport }) => viewport!.width > 400, 'No screen is involved, so one size is enough');

test.beforeAll(async () => {
  folder = mkdtempSync(path.join(os.tmpdir(), 'groovebox-page-'));
  await buildBrowserEngine(folder);
  await build({ entryPoints: [`${__dirname}/support/platformPage.ts`], outfile: `${folder}/page.js`, bundle: true });
  writeFileSync(`${folder}/index.html`, '<!doctype html><meta charset="utf-8"><script src="page.js"></script><p>Touch');
  server = await serveFolder(folder, 0);
  url = `http://127.0.0.1:${server.address().port}`;
});

test.afterAll(() => {
  server?.close();
  if (folder) rmSync(folder, { recursive: true });
});

test.describe('the store', () => {
  test.beforeEach(({ page }) => page.goto(url));

  test('keeps the rules of every store', async ({ page }) => {
    for (const title of Object.keys(FILE_STORE_RULES)) {
      await test.step(title, () =>
        page.evaluate(async (title) => {
          await (window as any).FILE_STORE_RULES[title](files);
          for (const name of await files.list('')) await files.remove(name);
        }, title),
      );
    }
  });

  test('says when the disk is full, and keeps the old file', async ({ page }) => {
    await page.evaluate(() => writeText(files, 'a.json', 'old'));
    const makeRoom = await fillDisk(page, 1000);
    await expect(page.evaluate(() => writeText(files, 'a.json', 'x'.repeat(1e6)))).rejects.toThrow('Not enough space');
    expect(await page.evaluate(() => readText(files, 'a.json'))).toBe('old');
    await makeRoom();
    await page.evaluate(() => writeText(files, 'a.json', 'new'));
    expect(await page.evaluate(() => readText(files, 'a.json'))).toBe('new');
  });

  test('finishes at the next start a write that a closing page had no time for', async ({ page }) => {
    await page.evaluate(() => writeText(files, 'a.json', 'old'));
    await page.evaluate(() => void files.writeOnNextStart('a.json', 'rescued'));
    await page.reload();
    expect(await page.evaluate(() => files.clearAbandonedDrafts().then(() => readText(files, 'a.json')))).toBe(
      'rescued',
    );
  });

  test('gives whole files while two tabs replace them', async ({ page, context }) => {
    const other = await context.newPage();
    await other.goto(url);
    const churn = async (letter: string) => {
      const seen = new Set();
      for (let round = 0; round < 25; round++) {
        await writeText(files, 'a.json', letter.repeat(3));
        seen.add(await readText(files, 'a.json'));
      }
      return [...seen];
    };
    const seen = await Promise.all([page.evaluate(churn, 'a'), other.evaluate(churn, 'b')]);
    for (const text of seen.flat()) expect(['aaa', 'bbb']).toContain(text);
  });

  test("clears another tab's drafts only once it has closed", async ({ page, context }) => {
    const other = await context.newPage();
    await other.goto(url);
    await other.evaluate(async () => ((window as any).draft = await files.createDraft()).append(new Uint8Array(9)));
    const draftsAfterClearing = () =>
      page.evaluate(async () => {
        await files.clearAbandonedDrafts();
        return (await files.list('.scratch')).length;
      });
    expect(await draftsAfterClearing()).toBeGreaterThan(0);
    await other.close();
    await expect.poll(draftsAfterClearing).toBe(0);
  });
});

test('a lock keeps other tabs out until its last holder lets go', async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto(url), other.goto(url)]);
  const otherGetsIt = () => other.evaluate(async () => Boolean(await lockForThisTab('song')));
  const holders = await page.evaluateHandle(() => Promise.all([lockForThisTab('song'), lockForThisTab('song')]));
  await holders.evaluate(([first]) => first());
  expect(await otherGetsIt()).toBe(false);
  await holders.evaluate(([, second]) => second());
  expect(await otherGetsIt()).toBe(true);
});

test('the live engine answers before the first touch, and plays on through a change of buffer size', async ({
  page,
  audio,
}) => {
  await page.goto(url);
  const link = await page.evaluateHandle(() => host.openLive({ bufferFrames: 256 }));
  await link.evaluate((link) =>
    link.call(
      encodeCommands([
        { op: 'setMetronome', on: true },
        { op: 'start', song: false, fromTick: 0, endTick: 0, countInTicks: 0 },
      ]),
    ),
  );
  await page.getByText('Touch').tap();
  await link.evaluate((link) => link.resume());
  const peak = async () => (await audio.record(1.1)).left.reduce((most, sample) => Math.max(most, sample), 0);
  expect(await peak()).toBeGreaterThan(0.05);

  const before = await link.evaluate((link) => link.outputLatencySec());
  await link.evaluate((link) => link.setBufferFrames(1024));
  expect(await peak()).toBeGreaterThan(0.05);
  expect(await link.evaluate((link) => link.outputLatencySec())).toBeGreaterThan(before);
});

test('an offline engine answers in order, and refuses once closed', async ({ page }) => {
  await page.goto(url);
  const link = await page.evaluateHandle(() => host.openOffline());
  const [long, short] = await link.evaluate((link) => {
    const render = (frames) => ({ op: 'render', frames, bitDepth: 32, speakers: false, bufferFrames: 128 });
    return Promise.all([1280, 128].map(async (frames) => (await link.call(encodeCommands([render(frames)]))).length));
  });
  expect(long - short).toBe((1280 - 128) * 8);
  await link.evaluate((link) => link.close());
  await expect(link.evaluate((link) => link.call(new Uint8Array()))).rejects.toThrow('closed');
});
