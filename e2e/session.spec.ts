import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { bareProject, newClip, newLayer } from '@/src/project/create';

import { expect, test, type Audio } from './support';
import { storeProject } from './support/storedProject';

const BAR_SEC = 2;
const [LOW, HIGH] = [
  { pitch: 57, hz: 220 },
  { pitch: 76, hz: 659.26 },
];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const cell = (page: Page, track: number, scene: number) => page.getByTestId(`cell-${track}-${scene}`);
const expectState = (page: Page, track: number, scene: number, state: string) =>
  expect(cell(page, track, scene)).toHaveAttribute('aria-label', new RegExp(`${state}$`));

/** Two tracks, each with a low held note in its first scene and a high one in its second. */
async function openTwoTones(page: Page) {
  const project = bareProject('Two tones');
  for (const track of project.tracks.slice(0, 2)) {
    track.layers = [newLayer('synth')];
    [LOW, HIGH].forEach(({ pitch }, scene) => {
      const notes = [{ pitch, startTick: 0, lengthTick: 3840, velocity: 100 }];
      project.clips.push(newClip(track, scene, { notes }));
    });
  }
  await storeProject(page, project.id, JSON.stringify(project));
  await page.getByTestId('project-row').tap();
  await expectState(page, 0, 0, 'stopped');
}

/** The strength of one frequency over a tenth of a second. */
function levelOf({ left, sampleRate }: Audio, hz: number, fromSec: number): number {
  const span = left.subarray(Math.round(fromSec * sampleRate), Math.round((fromSec + 0.1) * sampleRate));
  const sum = (wave: (angle: number) => number) =>
    span.reduce((total, sample, frame) => total + sample * wave((2 * Math.PI * hz * frame) / sampleRate), 0);
  return (2 * Math.hypot(sum(Math.sin), sum(Math.cos))) / span.length;
}

test('check 1: a new project opens on an empty 16 by 16 grid at 120 BPM', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New project').tap();
  await expect(page.locator('[data-testid^="cell-"][aria-label$="empty"]')).toHaveCount(256);
  await expect(page.getByTestId('tempo')).toHaveAttribute('aria-valuetext', '120 BPM');
});

test('check 2: a second clip is queued, then takes over on the bar', async ({ page, audio }) => {
  await openTwoTones(page);
  const mark = await audio.now();
  await cell(page, 0, 0).tap();
  await expectState(page, 0, 0, 'playing');
  await expect(page.getByTestId('position')).toHaveText(/\.[12]$/);
  await cell(page, 0, 1).tap();
  await expectState(page, 0, 1, 'queued');
  await expectState(page, 0, 0, 'stopping');
  await expectState(page, 0, 1, 'playing');
  await expectState(page, 0, 0, 'stopped');
  await audio.record(1.5);

  const heard = await audio.since(mark);
  const start = heard.left.findIndex((sample) => Math.abs(sample) > 1e-4) / heard.sampleRate;
  const isHigh = (sec: number) => levelOf(heard, HIGH.hz, sec) > levelOf(heard, LOW.hz, sec);
  const change = [1, 2, 3, 4].map((bar) => start + bar * BAR_SEC).find((bar) => isHigh(bar + 0.9))!;
  const lowLevel = levelOf(heard, LOW.hz, change - 0.15);
  expect(lowLevel).toBeGreaterThan(0.005);
  expect(isHigh(change - 0.15)).toBe(false);
  expect(levelOf(heard, HIGH.hz, change + 0.02)).toBeGreaterThan(lowLevel * 0.6);
  expect(levelOf(heard, LOW.hz, change + 0.9)).toBeLessThan(lowLevel / 10);
});

test('two fingers launch two clips, and a swipe launches none', async ({ page }) => {
  await openTwoTones(page);
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const on = async (track: number, scene: number) => {
    const { x, y } = (await cell(page, track, scene).boundingBox())!;
    return { id: track, x: x + 20, y: y + 20 };
  };
  const [first, second] = [await on(0, 0), await on(1, 1)];
  await Promise.all([
    touch('touchStart', [first]),
    touch('touchMove', [{ ...first, y: first.y + 80 }]),
    touch('touchEnd', []),
  ]);
  await expect(button(page, 'Play')).toHaveAttribute('aria-pressed', 'false');
  await Promise.all([touch('touchStart', [first, second]), touch('touchEnd', [])]);
  await expectState(page, 0, 0, 'playing');
  await expectState(page, 1, 1, 'playing');
});

test('playback causes no React render', async ({ page, audio }) => {
  await page.addInitScript(() => {
    const hook = { commits: 0, supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => hook.commits++ };
    (window as any).__REACT_DEVTOOLS_GLOBAL_HOOK__ = hook;
  });
  const commits = () => page.evaluate(() => (window as any).__REACT_DEVTOOLS_GLOBAL_HOOK__.commits);
  await openTwoTones(page);
  await page.getByTestId('scene-0').tap();
  await expectState(page, 1, 0, 'playing');
  await audio.record(1);
  const before = await commits();
  expect(before).toBeGreaterThan(0);
  await audio.record(2.5);
  expect(await commits()).toBe(before);
});

/** Runs in the page, as React's DevTools would, and notes each grid cell whose component runs. */
function watchCellRenders() {
  const PERFORMED_WORK = 1;
  const rendered = ((window as any).renderedCells = new Set());
  function visit(fiber) {
    const { alternate, flags, memoizedProps: props } = fiber;
    if (flags & PERFORMED_WORK && props?.emptyStyle) rendered.add(`${props.track}-${props.scene}`);
    if (fiber.child === alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  const onCommitFiberRoot = (_, root) => visit(root.current);
  (window as any).__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot };
}

test('a tap on a cell renders only the cells that change', async ({ page }) => {
  await page.addInitScript(watchCellRenders);
  const takeRendered = () =>
    page.evaluate(() => {
      const { renderedCells } = window as any;
      const cells = [...renderedCells].sort();
      renderedCells.clear();
      return cells;
    });
  await openTwoTones(page);
  expect(await takeRendered()).toHaveLength(256);
  await cell(page, 0, 0).tap();
  await expectState(page, 0, 0, 'playing');
  expect(await takeRendered()).toEqual(['0-0']);
  await cell(page, 0, 1).tap();
  await expectState(page, 0, 1, 'playing');
  expect(await takeRendered()).toEqual(['0-0', '0-1']);
});

test('a duplicated clip can be undone and redone, and is there after a reload', async ({ page }) => {
  await openTwoTones(page);
  await cell(page, 0, 0).click({ delay: 700 });
  await button(page, 'Duplicate').tap();
  await expectState(page, 0, 2, 'stopped');
  await button(page, 'Undo').tap();
  await expectState(page, 0, 2, 'empty');
  await button(page, 'Redo').tap();
  await page.reload();
  await expectState(page, 0, 2, 'stopped');
});

test('a tap on an empty cell offers a clip, and a tap on the tempo lets it be typed', async ({ page }) => {
  await openTwoTones(page);
  await page.getByTestId('tempo').tap();
  await page.getByRole('textbox', { name: 'Tempo' }).fill('301');
  await button(page, 'Set').tap();
  await expect(page.getByText('Enter a number from 20 to 300')).toBeVisible();
  await page.getByRole('textbox', { name: 'Tempo' }).fill('98,5');
  await button(page, 'Set').tap();
  await expect(page.getByTestId('tempo')).toHaveAttribute('aria-valuetext', '98.5 BPM');
  await cell(page, 2, 0).tap();
  await button(page, 'New clip').tap();
  await button(page, 'Done').tap();
  await expectState(page, 2, 0, 'stopped');
});

test('axe finds nothing serious in Session, Projects and Settings', async ({ page }) => {
  async function expectClean() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
  await openTwoTones(page);
  await expectClean();
  await button(page, 'Projects').tap();
  await expectClean();
  await button(page, 'Settings').tap();
  await expectClean();
});

test('one project leads to another, and a project can be renamed, found and deleted', async ({ page }) => {
  await openTwoTones(page);
  await cell(page, 0, 0).tap();
  await button(page, 'Projects').tap();
  await expect(button(page, 'Stop playing')).toBeVisible();
  await button(page, 'New project').tap();
  await expectState(page, 0, 0, 'empty');
  if (await button(page, 'Show sidebar').isVisible()) {
    await button(page, 'Show sidebar').tap();
    await page.getByTestId('project-row').filter({ hasText: 'Two tones' }).tap();
    await expectState(page, 0, 0, 'stopped');
  }
  await button(page, 'Projects').tap();
  await button(page, 'Options for Two tones').tap();
  await button(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Encore');
  await button(page, 'Save').tap();
  await page.getByRole('searchbox').fill('enc');
  await expect(page.getByTestId('project-row')).toHaveText([/Encore120 BPM/]);
  await button(page, 'Options for Encore').tap();
  await button(page, 'Delete').tap();
  await page.getByRole('dialog', { name: 'Delete “Encore”?' }).getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a damaged project is listed as such, and says why it cannot open', async ({ page }) => {
  await storeProject(page, 'broken', '{"version": 1');
  await expect(page.getByTestId('project-row')).toContainText('Damaged');
  await page.getByTestId('project-row').tap();
  await expect(page.getByTestId('toast')).toContainText('Damaged');
  await expect(page.getByTestId('toast')).toBeInViewport({ ratio: 1 });
});

test('check 3: a track with three layers takes no fourth, and its keys sound', async ({ page, audio }) => {
  const project = bareProject('Layers');
  project.tracks[0].layers = [newLayer('synth'), newLayer('synth'), newLayer('synth')];
  await storeProject(page, project.id, JSON.stringify(project));
  await page.getByTestId('project-row').tap();
  await page.getByTestId('track-0').tap();
  await expect(button(page, 'Add layer')).toBeDisabled();
  await expect(page.getByText('A part holds at most 3 layers.')).toBeVisible();
  const mark = await audio.now();
  await page.getByTestId('key-57').click({ delay: 500 });
  expect((await audio.since(mark)).left.some((sample) => Math.abs(sample) > 0.01)).toBe(true);
  await button(page, 'Remove layer 3').tap();
  await expect(button(page, 'Add layer')).toBeEnabled();
});
