import type { Locator, Page } from '@playwright/test';

import { bareProject, newClip, newLayer } from '@/src/project/create';
import { withLane } from '@/src/project/edits/automation';
import { targetOf } from '@/src/project/targets';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';

import { expect, test } from './support';
import { fingersOn, pointIn, type Point } from './support/fingers';
import { openStoredSong } from './support/storedSong';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const open = (page: Page, project, path: string) =>
  openStoredSong(page, { project, files: new MemoryFileStore() }, path);
const tap = (page: Page, { x, y }: Point) => page.touchscreen.tap(x, y);
const widthOf = async (locator: Locator) => (await locator.boundingBox()).width;

async function drag(page: Page, from: Point, right: number, down = 0) {
  const fingers = await fingersOn(page);
  await fingers.press(from);
  await fingers.slideTo({ x: from.x + right, y: from.y + down });
  // Lifted in motion, it would start a fling, and the browser would spend the next tap on stopping that.
  await page.waitForTimeout(150);
  await fingers.lift();
}

function projectWithEmptyClip(lengthBars: number) {
  const project = bareProject('Sketch');
  project.tracks[0].layers = [newLayer('synth')];
  project.clips = [newClip(project.tracks[0], 0, { name: 'Riff', lengthBars })];
  return project;
}

test('a finger draws, moves, resizes, softens, selects and deletes a note', async ({ page }) => {
  const project = projectWithEmptyClip(1);
  await open(page, project, `clip/${project.clips[0].id}`);
  const canvas = page.getByTestId('pattern-canvas');
  const note = page.locator('[data-testid^="note-"]');
  await expect(page.getByText('Tap to draw a note')).toBeVisible();
  const step = (await widthOf(canvas)) / 16;

  await tap(page, await pointIn(canvas, 2.5 / 16));
  await expect(note).toHaveAttribute('data-testid', 'note-64-480');

  await drag(page, await pointIn(note, 0.3), 2 * step, -3 * (await note.boundingBox()).height);
  await expect(note).toHaveAttribute('data-testid', 'note-67-960');

  await drag(page, await pointIn(note, 0.9), 3 * step);
  await expect.poll(() => widthOf(note)).toBeCloseTo(4 * step, 0);
  await expect(note).toHaveAttribute('data-testid', 'note-67-960');

  await button(page, 'Velocity').tap();
  await drag(page, await pointIn(page.getByTestId('pattern-footer'), 4.1 / 16, 0.2), 0, 48);
  await expect(note).toHaveAttribute('aria-label', /velocity 3\d$/);

  await button(page, 'Select').tap();
  await button(page, 'Deselect 1').tap();
  await expect(note).toHaveAttribute('aria-pressed', 'false');
  const middle = await pointIn(note);
  await drag(page, { x: middle.x - 4 * step, y: middle.y - 50 }, 8 * step, 100);
  await expect(note).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Delete notes').tap();
  await expect(note).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(note).toHaveAttribute('aria-label', /^G4 .* velocity 3\d$/);
});

test('a finger places, moves, resizes and deletes a clip in the song', async ({ page }) => {
  await open(page, projectWithEmptyClip(2), 'song');
  const region = page.getByTestId('region');
  const expectBars = (bars: string) => expect(region).toHaveAttribute('aria-label', `Riff, Track 1, bars ${bars}`);
  const lane = await pointIn(button(page, 'Track 1 lane'), 1);

  await tap(page, { ...lane, x: lane.x + 15 });
  await page.getByRole('button', { name: /^Riff/ }).tap();
  await expectBars('1 to 2');
  const bar = ((await widthOf(region)) + 2) / 2;

  await drag(page, await pointIn(region), 2 * bar);
  await expectBars('3 to 4');
  await drag(page, await pointIn(region, 0.95), 2 * bar);
  await expectBars('3 to 6');
  await drag(page, await pointIn(region, 0.02), bar);
  await expectBars('4 to 6');

  await button(page, 'Delete').tap();
  await expect(region).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expectBars('4 to 6');
});

test('a finger adds, drags and deletes an automation point', async ({ page }) => {
  const project = projectWithEmptyClip(2);
  const points = [{ tick: 0, value: 1 }];
  await open(page, withLane(project, targetOf(project.tracks[0].layers[0].id, 'cutoff'), { points }), 'song');
  const title = page.getByRole('button', { name: /Cutoff automation/ });
  const value = page.getByRole('slider', { name: 'Cutoff' });
  const lane = await pointIn(title, 1);
  const added = { ...lane, x: lane.x + 100 };

  await tap(page, added);
  await expect(title).toHaveAttribute('aria-label', /2 points$/);
  await expect(value).toHaveAttribute('aria-valuenow', /^(49|50|51)$/);

  await drag(page, added, 70, 15);
  await expect(value).toHaveAttribute('aria-valuenow', /^2[456]$/);

  // A tap anywhere but on the point would add a third.
  await button(page, 'Deselect').tap();
  await tap(page, { x: added.x + 70, y: added.y + 15 });
  await expect(value).toHaveAttribute('aria-valuenow', /^2[456]$/);
  await expect(title).toHaveAttribute('aria-label', /2 points$/);

  await button(page, 'Delete').tap();
  await expect(title).toHaveAttribute('aria-label', /1 point$/);
});

test('a note stays in view when the phone is turned', async ({ page }) => {
  const project = projectWithEmptyClip(1);
  project.clips[0].notes = [{ pitch: 60, startTick: 0, lengthTick: 960, velocity: 100 }];
  await open(page, project, `clip/${project.clips[0].id}`);
  const note = page.getByTestId('note-60-0');
  await expect(note).toBeInViewport({ ratio: 0.9 });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(note).toBeInViewport({ ratio: 0.9 });
});
