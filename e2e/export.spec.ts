import type { Page } from '@playwright/test';

import { db, levelAt } from '@/testing/measure';
import { signalSong, tones } from '@/testing/signalSong';

import { expect, fillDisk, readWav, sharedFiles, test } from './support';
import { openStoredSong } from './support/storedSong';

const TONES = { Drums: 100, Bass: 300, Keys: 700, Lead: 1500 };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openExport(page: Page, bars: number) {
  const tracks = Object.entries(TONES).map(([name, hz]) => ({ name, signal: tones([hz], 2, 0.2), loopBars: 1 }));
  await openStoredSong(page, await signalSong(tracks, { bars }), 'mixer');
  await button(page, 'More').tap();
  await page.getByRole('dialog').getByText('Export audio').tap();
  await button(page, 'Stems').tap();
}

/** Every file in the browser's store that an export may have made. */
function exportFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const walk = async (folder: any, prefix: string) => {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await walk(entry, `${prefix}${name}/`);
        else paths.push(prefix + name);
      }
    };
    await walk(await navigator.storage.getDirectory(), '');
    return paths.filter((path) => /^(exports|\.scratch)\//.test(path));
  });
}

test('check 9: a song of four tracks exports four stems, each with its own track alone', async ({ page }) => {
  await openExport(page, 2);
  const files = await sharedFiles(page, () => page.getByTestId('export-start').tap(), 4);
  const stems = files
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ name, bytes }) => ({ name, ...readWav(bytes) }));
  Object.entries(TONES).forEach(([track, ownHz], index) => {
    const { name, left, ...shape } = stems[index]!;
    expect(name).toBe(`0${index + 1} ${track} - Signals.wav`);
    expect(shape).toMatchObject({ channels: 2, sampleRate: 48_000, bitDepth: 24, frames: 192_000 });
    for (const hz of Object.values(TONES)) {
      const level = db(levelAt(left, hz) / (0.2 * Math.SQRT1_2));
      if (hz === ownHz) expect(level).toBeCloseTo(0, 1);
      else expect(level).toBeLessThan(-80);
    }
  });
  await expect(page.getByRole('dialog', { name: 'Exported' })).toContainText('04 Lead - Signals.wav');
});

test('an export shows its progress, and cancelling it leaves no file', async ({ page }) => {
  await openExport(page, 300);
  await button(page, '16 bit').tap();
  await page.getByTestId('export-start').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await page.getByTestId('export-cancel').tap();
  await expect(page.getByTestId('export-start')).toBeVisible();
  expect(await exportFiles(page)).toEqual([]);
});

test('with too little storage an export fails with “Not enough space”', async ({ page }) => {
  await openExport(page, 8);
  await fillDisk(page, 6_000_000);
  await page.getByTestId('export-start').tap();
  await expect(page.getByRole('dialog').getByText('Not enough space')).toBeVisible();
  expect(await exportFiles(page)).toEqual([]);
});
