import type { Page } from '@playwright/test';

import { between, db, peak, rms } from '@/testing/measure';

import { expect, readWav, sharedFiles, test } from './support';

const SONG_SEC = 96;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a newcomer plays the demo set, edits it, exports it, reloads and finds it all there', async ({ page, audio }) => {
  test.slow();
  await page.goto('/');
  await button(page, 'Open demo set').tap();
  const launchGroove = async () => {
    await page.getByTestId('scene-1').tap();
    await expect(page.getByTestId('cell-0-1')).toHaveAttribute('aria-label', /playing$/);
    const { left } = await audio.record(2);
    expect(db(rms(left))).toBeGreaterThan(-26);
    expect(db(peak(left))).toBeLessThan(-1);
  };
  await launchGroove();

  const tempo = page.getByTestId('tempo');
  const emptyCell = page.getByTestId('cell-0-3');
  await expect(emptyCell).toHaveAttribute('aria-label', /empty$/);
  const sessionUrl = page.url();
  await emptyCell.tap();
  await page.getByText('New clip', { exact: true }).tap();
  await expect(page).toHaveURL(/\/clip\//);
  await page.goBack();

  await page.getByRole('navigation', { name: 'Project' }).getByText('Mixer').tap();
  await page.getByTestId('mixer-screen').getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('dialog').getByText('Export audio').tap();
  const [file] = await sharedFiles(page, () => page.getByTestId('export-start').tap());
  const wav = readWav(file!.bytes);
  expect(file!.name).toMatch(/Demo set.*\.wav$/);
  expect(wav.frames / wav.sampleRate).toBeGreaterThanOrEqual(SONG_SEC);
  expect(db(peak(wav.left))).toBeLessThan(-1);
  for (let sec = 0; sec < SONG_SEC; sec += 8) expect(db(rms(between(wav.left, sec, sec + 8)))).toBeGreaterThan(-28);

  await page.goto(sessionUrl);
  await expect(emptyCell).toHaveAttribute('aria-label', /^Clip 4,/);
  await tempo.press('ArrowUp');
  await expect(tempo).toHaveAttribute('aria-valuetext', '121 BPM');
  // No pause: an edit made just before the page goes must survive.
  await page.reload();
  await expect(tempo).toHaveAttribute('aria-valuetext', '121 BPM');
  await expect(page.getByTestId('cell-0-1')).toHaveAttribute('aria-label', /^Four,/);
  await launchGroove();
});
