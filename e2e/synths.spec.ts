import { wavHeader } from '@/src/formats/wavHeader';

import { expect, pickFiles, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New project', exact: true }).tap();
  await page.getByTestId('cell-0-0').waitFor();
  await page.goto(`${page.url()}/part/2`);
});

test('a program is found by searching, and a Scala file tunes the part', async ({ page }) => {
  await page.getByTestId('program-osc1').tap();
  await page.getByRole('searchbox').fill('jazz org');
  await page.getByRole('button', { name: 'Jazz Organ', exact: true }).tap();
  await expect(page.getByTestId('program-osc1')).toContainText('Jazz Organ');

  const scale = { name: 'Thirds.scl', bytes: Buffer.from('! Thirds\nThirds\n2\n5/4\n2/1\n') };
  await pickFiles(page, () => page.getByRole('button', { name: 'Import Scala' }).tap(), [scale]);
  await expect(page.getByTestId('tuning')).toContainText('Thirds');
  await page.getByRole('button', { name: 'Edit cents' }).tap();
  await expect(page.getByText('386.314 ct', { exact: true })).toBeVisible();
});

test('a wavetable layer plays a factory table or an imported one', async ({ page }) => {
  await page.getByRole('button', { name: 'Add layer' }).tap();
  await page.getByRole('searchbox').fill('Vowel Drift');
  await page.getByText('Vowel Drift').first().tap();
  await page
    .getByRole('button', { name: /^(Load|Add)( |$)/ })
    .last()
    .tap();
  await page.getByText('2. Wavetable').tap();
  await expect(page.getByText('17 frames')).toBeVisible();

  const samples = Float32Array.from({ length: 4096 }, (_, frame) => Math.sin((2 * Math.PI * frame) / 2048));
  const header = wavHeader({ channels: 1, sampleRate: 44_100, bitDepth: 32, frames: samples.length });
  const table = { name: 'Sines.wav', bytes: Buffer.concat([header, new Uint8Array(samples.buffer)]) };
  await pickFiles(page, () => page.getByRole('button', { name: 'Import wavetable' }).tap(), [table]);
  await expect(page.getByText('2 frames', { exact: true })).toBeVisible();
});
