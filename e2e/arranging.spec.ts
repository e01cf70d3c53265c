import type { Page } from '@playwright/test';

import { bareProject, newClip, newLayer } from '@/src/project/create';
import { withSceneAppended } from '@/src/project/edits/song';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';

import { expect, test, type Audio } from './support';
import { openStoredSong } from './support/storedSong';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const open = (page: Page, project, path: string) =>
  openStoredSong(page, { project, files: new MemoryFileStore() }, path);

/** A synth whose one clip holds a note for four bars, or is empty. */
function synthProject({ empty = false } = {}) {
  const project = bareProject('Drone');
  const notes = empty ? [] : [{ pitch: 57, startTick: 0, lengthTick: 4 * 3840, velocity: 100 }];
  project.tracks[0].layers = [newLayer('synth', { cutoff: 12_000 })];
  project.clips = [newClip(project.tracks[0], 0, { name: 'Held', lengthBars: empty ? 1 : 4, notes })];
  return project;
}

/** The level of each tenth of a second, from the first sound on. */
function levelsOf({ left, sampleRate }: Audio): number[] {
  const sounding = left.subarray(left.findIndex((sample) => Math.abs(sample) > 1e-3));
  const size = sampleRate / 10;
  return Array.from({ length: Math.floor(sounding.length / size) }, (_, index) =>
    Math.hypot(...sounding.subarray(index * size, (index + 1) * size)),
  );
}

test('check 7: a cutoff move is recorded as a lane, and played back', async ({ page, audio }) => {
  await open(page, synthProject(), 'part/0');
  const cutoff = page.getByRole('slider', { name: 'Cutoff' }).first();
  await cutoff.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await cutoff.boundingBox();
  await button(page, 'Arm automation').tap();
  const takeMark = await audio.now();
  await button(page, 'Play').tap();
  await audio.record(0.6);
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  // In a browser, the gesture library drops the one move that leaves the track, so the moves are kept short.
  await page.mouse.move(x - 40, y + height / 2, { steps: 14 });
  await audio.record(0.8);
  await page.mouse.up();
  await audio.record(0.6);
  const take = levelsOf(await audio.since(takeMark));
  await button(page, 'Stop').dblclick();
  await button(page, 'Arm automation').tap();
  await audio.record(0.3);

  const mark = await audio.now();
  await button(page, 'Play').tap();
  await audio.record(take.length / 10);
  const replay = levelsOf(await audio.since(mark));
  const closedSpan = (levels: number[]) => {
    const closed = levels.slice(0, take.length).map((level, index) => index > 2 && level < levels[2] / 10);
    return [closed.indexOf(true), closed.indexOf(false, closed.indexOf(true))];
  };
  expect(closedSpan(take)[0]).toBeGreaterThan(3);
  closedSpan(take).forEach((tenth, edge) => expect(Math.abs(closedSpan(replay)[edge] - tenth)).toBeLessThanOrEqual(1));

  await page.goto(page.url().replace('part/0', 'song'));
  await expect(page.getByRole('button', { name: /Cutoff automation, ([3-9]|\d\d+) points/ })).toBeVisible();
});

test('check 8: duplicating bars 1 to 4 puts copies at bar 5', async ({ page }) => {
  await open(page, withSceneAppended(synthProject(), 0), 'song');
  const region = await page.getByTestId('region').boundingBox();
  const ruler = await page.getByTestId('song-ruler').boundingBox();
  await page.mouse.move(region.x + 10, ruler.y + 25);
  await page.mouse.down();
  await page.mouse.move(region.x + region.width - 10, ruler.y + 25, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Duplicate').tap();
  await expect(page.getByTestId('region')).toHaveCount(2);
  await expect(button(page, 'Held, Track 1, bars 1 to 4')).toBeVisible();
  await expect(button(page, 'Held, Track 1, bars 5 to 8')).toBeVisible();
});

test('a beat that is drawn is heard', async ({ page, audio }) => {
  await page.goto('/');
  await button(page, 'New project').tap();
  await page.getByTestId('cell-0-0').tap();
  await page.getByText('New clip').tap();
  for (const step of [0, 8]) await page.getByTestId(`step-0-${step}`).tap();
  await expect(page.getByTestId('step-0-8')).toHaveAttribute('aria-pressed', 'true');
  await audio.record(1.5);
  const mark = await audio.now();
  await button(page, 'Play').tap();
  await audio.record(2.2);
  const levels = levelsOf(await audio.since(mark));
  expect(levels[10]).toBeGreaterThan(5 * levels[8]);
});

test('keys that are played while recording become notes', async ({ page }) => {
  const project = synthProject({ empty: true });
  await open(page, project, `clip/${project.clips[0].id}`);
  await button(page, 'Record notes').tap();
  await expect(page.getByTestId('position')).toHaveText(/^[2-9]\./);
  await page.getByTestId('key-64').tap();
  await expect(page.locator('[data-testid^="note-64-"]')).toHaveCount(1);
});
