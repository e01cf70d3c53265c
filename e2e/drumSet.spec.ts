import type { Page } from '@playwright/test';

import { emptyPads } from '../src/library/padPlacement';
import { bareProject, newClip, newLayer } from '../src/project/create';
import { between, levelAt, peak, pitchHz } from '../testing/measure';
import { tone, wavBytes } from '../testing/sampleFiles';
import { type AudioTap, expect, pickFiles, test } from './support';
import { fingersOn, pointIn } from './support/fingers';
import { openStoredProject } from './support/storedProject';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();

/** A quarter of a second from the start of the pad's sound. */
async function strike(page: Page, audio: AudioTap, pad: number) {
  await expect.poll(async () => peak((await audio.record(0.1)).left)).toBeLessThan(0.001);
  const mark = await audio.now();
  await page.getByTestId(`pad-${pad}`).tap();
  let start = -1;
  const findStart = async () =>
    (start = (await audio.since(mark)).left.findIndex((sample) => Math.abs(sample) > 0.003));
  await expect.poll(findStart).toBeGreaterThanOrEqual(0);
  return (await audio.since(mark + start, 0.25)).left;
}

/** Of the first pad. It is struck again if need be, since samples load in the background. */
function expectPitch(page: Page, audio: AudioTap, hz: number) {
  return expect.poll(async () => pitchHz(await strike(page, audio, 0))).toBeCloseTo(hz, 0);
}

async function findInBrowser(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByTestId('entries').getByText(name, { exact: true }).first().tap();
}

test.beforeEach(async ({ page, audio: _listening }) => {
  const project = bareProject('Drums');
  project.tracks[0].layers = [newLayer('drums', {}, { pads: emptyPads() })];
  const notes = [{ pitch: 36, startTick: 0, lengthTick: 24, velocity: 127 }];
  project.clips.push(newClip(project.tracks[0], 0, { lengthBars: 1, notes }));
  await openStoredProject(page, project);
  await page.goto(`${page.url()}/part/0`);
  const files = [
    { name: 'Snare tone.wav', bytes: wavBytes([tone(660, 0.3)]) },
    { name: 'Kick tone.wav', bytes: wavBytes([tone(220, 0.3)]) },
  ];
  await pickFiles(page, () => button(page, 'Fill pads from WAV files').tap(), files);
  await expect(page.getByTestId('pad-0')).toHaveText('Kick tone');
});

test('an edit to a pad is heard, and goes with its copy', async ({ page, audio }) => {
  await expectPitch(page, audio, 220);
  await page.getByRole('slider', { name: 'Pad tune' }).press('ArrowRight');
  await expectPitch(page, audio, 220 * 2 ** (1 / 12));

  const handle = page.getByRole('slider', { name: 'Trim end' });
  await handle.scrollIntoViewIfNeeded();
  const fingers = await fingersOn(page);
  await fingers.press(await pointIn(handle));
  await fingers.slideTo(await pointIn(page.getByRole('img', { name: 'Waveform of Kick tone' }), 0.4));
  await fingers.lift();
  await button(page, 'Copy').click();
  await page.getByTestId('pad-15').tap();
  await button(page, 'Paste').tap();
  const trimmed = await strike(page, audio, 15);
  expect(peak(between(trimmed, 0.05, 0.08))).toBeGreaterThan(0.05);
  expect(peak(between(trimmed, 0.18, 0.25))).toBeLessThan(0.001);
});

test('a pad lights when the clip strikes it', async ({ page }) => {
  const glowOf = (pad: number) =>
    page
      .getByTestId(`pad-${pad}`)
      .locator('[style*=opacity]')
      .evaluate((light) => Number(light.style.opacity));
  await button(page, 'Play').tap();
  await expect.poll(() => glowOf(0), { intervals: [30] }).toBeGreaterThan(0);
  expect(await glowOf(1)).toBe(0);
});

test('a tried set is gone after leaving the Browser, and a locked pad survives a loaded one', async ({
  page,
  audio,
}) => {
  const browse = () => page.getByRole('button', { name: /^Browse\. Drum set/ }).tap();
  await browse();
  await findInBrowser(page, 'Iron Kit');
  await button(page, /^Try/).tap();
  await expect(page.getByText(/^Trying on/)).toBeVisible();
  const { left } = await audio.record(2.2);
  expect(peak(left)).toBeGreaterThan(0.05);
  expect(levelAt(left, 220)).toBeLessThan(0.01);
  await page.goBack();
  await expectPitch(page, audio, 220);

  await button(page, 'Lock').tap();
  await browse();
  await findInBrowser(page, 'Iron Kit');
  await button(page, 'Load').tap();
  await expect(page.getByTestId('preset-bar-layer')).toContainText('Iron Kit');
  await expect(page.getByTestId('drum-set')).toBeVisible();
  await expect(page.getByText('Snare tone')).toHaveCount(0);
  await expect(page.getByTestId('pad-0')).toHaveAccessibleName('Pad 1, Kick tone, locked');
  await expectPitch(page, audio, 220);
});
