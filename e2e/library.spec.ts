import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { wavHeader } from '../src/formats/wavHeader';
import { between, db, levelAt, peak, pitchHz } from '../testing/measure';
import { type AudioTap, expect, pickFiles, sharedFiles, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const menuItem = (page: Page, name: string | RegExp) => page.getByRole('dialog').getByText(name).last();
const row = (page: Page, name: string) => page.getByTestId('entries').getByText(name, { exact: true });

function toneFile(
  name: string,
  hz: number,
  format: { seconds: number; channels?: 1 | 2; bitDepth?: 16 | 24; sampleRate?: number },
) {
  const { seconds, channels = 1, bitDepth = 16, sampleRate = 48_000 } = format;
  const frames = seconds * sampleRate;
  const width = bitDepth / 8;
  const pcm = Buffer.alloc(frames * channels * width);
  for (let index = 0; index < frames * channels; index++) {
    // The right side is a fifth higher, so that swapped or summed sides would show.
    const phase = (2 * Math.PI * hz * (index % channels ? 1.5 : 1) * Math.floor(index / channels)) / sampleRate;
    pcm.writeIntLE(Math.round(2 ** (bitDepth - 2) * Math.sin(phase)), index * width, width);
  }
  return { name, bytes: Buffer.concat([wavHeader({ channels, sampleRate, bitDepth, frames }), pcm]) };
}

async function showFolder(page: Page, folder: string) {
  await expect(page.getByTestId('browser')).toBeVisible();
  const link = page.getByTestId(`folder-${folder}`);
  if (!(await link.isVisible())) await button(page, 'Back').tap();
  await link.tap();
}

/** What is heard from the first sound after the tap on. */
async function hear(page: Page, audio: AudioTap, name: string, seconds: number) {
  const mark = await audio.now();
  await row(page, name).tap();
  let start = -1;
  const findStart = async () =>
    (start = (await audio.since(mark)).left.findIndex((sample) => Math.abs(sample) > 0.003));
  await expect.poll(findStart).toBeGreaterThanOrEqual(0);
  return audio.since(mark + start, seconds);
}

async function newProject(page: Page) {
  await page.goto('/');
  await button(page, 'New project').tap();
  await expect(page.getByTestId('cell-0-0')).toBeVisible();
}

async function trackMenu(page: Page, track: number, item: string | RegExp) {
  await page.getByTestId(`track-${track}`).click({ button: 'right' });
  await menuItem(page, item).tap();
}

test('check 4: a 6-minute WAV is refused with the 5-minute message, and no sample is created', async ({ page }) => {
  await page.goto('/browser');
  await pickFiles(page, () => button(page, 'Import').tap(), [
    toneFile('Long.wav', 220, { seconds: 360, sampleRate: 8000 }),
  ]);
  await expect(page.getByText('Unsupported or too long (max 5 min)')).toBeVisible();
  await page.reload();
  await showFolder(page, 'user-sample');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  const stored = await page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  expect(stored.filter((name) => ['audio', 'samples'].includes(name))).toEqual([]);
});

test('check 5: a 24-bit stereo WAV of 30 s appears in the user samples, and previews on tap', async ({
  page,
  audio,
}) => {
  await page.goto('/browser');
  const file = toneFile('Café tone.wav', 440, { seconds: 30, channels: 2, bitDepth: 24 });
  await pickFiles(page, () => button(page, 'Import').tap(), [file]);
  await expect(page.getByRole('heading', { name: 'My samples' })).toBeVisible();
  await expect(page.getByTestId('entries')).toContainText('30.0 s');

  const { left, right } = await hear(page, audio, 'Café tone', 0.5);
  expect(pitchHz(left)).toBeCloseTo(440, 0);
  expect(pitchHz(right)).toBeCloseTo(660, 0);
  expect(db(peak(left))).toBeCloseTo(-6, 0);
  await button(page, 'Pause preview').tap();
  await expect.poll(async () => peak((await audio.record(0.1)).left)).toBe(0);

  await page.reload();
  await page.getByRole('searchbox').fill('CAFE');
  await expect(row(page, 'Café tone')).toBeVisible();
});

const DRUMS = { 'Kick.wav': 110, 'Snare.wav': 660, 'Closed hat.wav': 3000 };

async function importDrumSet(page: Page) {
  await page.goto('/browser');
  const files = Object.entries(DRUMS).map(([name, hz]) => toneFile(name, hz, { seconds: 0.1 }));
  await pickFiles(page, () => button(page, 'Import').tap(), files);
  await expect(page.getByRole('heading', { name: 'My samples' })).toBeVisible();
  // The toast slides in over the header, and would take the next tap.
  await expect(page.getByText('Imported 3 files')).toBeInViewport();
  await expect(page.getByText('Imported 3 files')).not.toBeInViewport();
  await button(page, 'Select').tap();
  for (const name of ['Kick', 'Snare', 'Closed hat']) await row(page, name).tap();
  await button(page, 'More for the selection').tap();
  await menuItem(page, 'Make a drum set').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tones');
  await page.keyboard.press('Enter');
  await expect(row(page, 'Tones')).toBeVisible();
}

function expectGroove({ left }) {
  expect(levelAt(between(left, 0, 0.08), DRUMS['Kick.wav'])).toBeGreaterThan(0.03);
  expect(levelAt(between(left, 0.5, 0.58), DRUMS['Snare.wav'])).toBeGreaterThan(0.03);
  expect(peak(between(left, 0.38, 0.48))).toBeLessThan(0.001);
  expect(db(peak(left))).toBeLessThanOrEqual(-3);
}

test('check 12: a saved drum set appears in the Browser with a preview, and loads into another project', async ({
  page,
  audio,
}) => {
  await importDrumSet(page);
  await newProject(page);
  await trackMenu(page, 0, 'Load a preset…');
  await row(page, 'Tones').tap();
  await button(page, 'Load').tap();
  await trackMenu(page, 0, 'Save as preset…');
  await page.getByRole('textbox', { name: 'Name' }).fill('Stage kit');
  await button(page, 'Save').tap();
  await expect(page.getByText('Saved “Stage kit”')).toBeVisible();

  await newProject(page);
  await button(page, 'Browser').tap();
  await showFolder(page, 'user-drumset');
  expectGroove(await hear(page, audio, 'Stage kit', 0.7));
  await expect(page.getByRole('img', { name: 'Pads: Kick, Snare, Closed hat' })).toBeVisible();
  expect((await new AxeBuilder({ page }).include('[data-testid=entries]').analyze()).violations).toEqual([]);
  await button(page, 'Load').tap();
  await menuItem(page, 'Lead').tap();
  await expect(page.getByText('Loaded “Stage kit”')).toBeVisible();

  const loadedPads = () =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
      const texts = await Array.fromAsync(folder.values(), async (file) => (await file.getFile()).text());
      const project = texts.map((text) => JSON.parse(text)).find(({ name }) => name === 'New project 2');
      return project.tracks[3].layers[0].pads?.flatMap((pad) => pad.sample?.name ?? []);
    });
  await expect.poll(loadedPads).toEqual(['Kick', 'Snare', 'Closed hat']);
});

test('a shared drum set is deleted for good, and comes back from its package with its sound', async ({
  page,
  audio,
}) => {
  await importDrumSet(page);
  await button(page, 'More for Tones').tap();
  const [shared] = await sharedFiles(page, () => menuItem(page, 'Share').tap());
  expect(shared.name).toBe('Tones.groovebox');

  await showFolder(page, 'user-sample');
  await button(page, 'Select').tap();
  await button(page, 'More for the selection').tap();
  await menuItem(page, 'Select all').tap();
  await button(page, 'Delete (3)').tap();
  await showFolder(page, 'user-drumset');
  await button(page, 'More for Tones').tap();
  await menuItem(page, 'Delete').tap();
  await showFolder(page, 'deleted');
  await expect(page.getByText(/^30 days left/)).toHaveCount(4);
  await button(page, 'Select').tap();
  await button(page, 'More for the selection').tap();
  await menuItem(page, 'Select all').tap();
  await button(page, 'Delete (4)').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('Nothing in Recently Deleted')).toBeVisible();

  await pickFiles(page, () => button(page, 'Import').tap(), [shared]);
  expectGroove(await hear(page, audio, 'Tones', 0.7));
});
