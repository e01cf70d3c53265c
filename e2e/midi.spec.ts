import type { Page } from '@playwright/test';

import { bareProject, newClip, newLayer } from '@/src/project/create';
import { peak } from '@/testing/measure';

import { expect, test } from './support';
import { openStoredProject } from './support/storedProject';
import { installWebMidi } from './support/webMidi';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true });

/** A held note in the grid's first cell and in its last. */
async function openCorners(page: Page) {
  const device = await installWebMidi(page);
  const project = bareProject('Corners');
  for (const corner of [0, 15]) {
    const track = project.tracks[corner];
    track.layers = [newLayer('synth', { release: 0.003 })];
    const notes = [{ pitch: 57, startTick: 0, lengthTick: 3840, velocity: 100 }];
    project.clips.push(newClip(track, corner, { notes, color: 1 }));
  }
  await openStoredProject(page, project);
  return device;
}

async function chooseFromMenu(page: Page, item: string) {
  await button(page, /^More/).last().tap();
  await page.getByText(item, { exact: true }).last().tap();
}

test('check 11: a knob learned as relative increments its parameter, and is inactive when unplugged', async ({
  page,
}) => {
  const knobs = (await openCorners(page))('Knob box');
  await knobs.plug();
  await button(page, /^Mixer$/).tap();
  await chooseFromMenu(page, 'MIDI learn');
  const pan = page.getByRole('slider', { name: /pan/i }).first();
  await pan.press('ArrowRight');
  await pan.press('ArrowLeft');
  await expect(page.getByText('Turn a knob for Pan')).toBeVisible();
  await knobs.play(0xb0, 21, 1);

  await chooseFromMenu(page, 'Settings');
  const mapping = page.getByTestId('midi-mapping');
  await expect(mapping).toContainText('Active');
  await mapping.tap();
  await page.getByText('Relative', { exact: true }).tap();
  await page.keyboard.press('Escape');
  await expect(mapping).toContainText('relative');
  await knobs.unplug();
  await expect(mapping).toContainText('Inactive');
  await knobs.plug();
  await expect(mapping).toContainText('Active');

  await page.goBack();
  for (const shown of ['R 2', 'R 3', 'R 5']) {
    await knobs.play(0xb0, 21, 1);
    await expect(pan).toHaveAttribute('aria-valuetext', shown);
  }
});

test('a MIDI keyboard is heard until it is unplugged', async ({ page, audio }) => {
  const keys = (await openCorners(page))('Keys');
  const level = async () => peak((await audio.record(0.2)).left);
  await keys.plug();
  await keys.play(0x90, 69, 100);
  await expect.poll(level).toBeGreaterThan(0.01);
  await keys.unplug();
  await expect.poll(level).toBeLessThan(1e-4);
});

test('in a browser, sync shows 0 peers, says why, and is remembered', async ({ page }) => {
  await openCorners(page);
  const toggle = page.getByTestId('sync-toggle');
  await toggle.tap();
  await expect(page.getByText(/A browser cannot reach the local network/)).toBeVisible();
  await page.reload();
  await expect(toggle).toContainText('0 peers');
});

const ORANGE = 9;
const GREEN = 21;

const launchpad = (title: string, port: string, model: number, right: number, down: number) => ({
  title,
  port,
  mode: (on: boolean) => [0xf0, 0, 0x20, 0x29, 2, model, 0x0e, Number(on), 0xf7],
  arrows: { status: 0xb0, right, down },
  pads: { first: 81, last: 18 },
  status: { blink: 0x91, pulse: 0x92 },
});

const CONTROLLERS = [
  {
    title: 'APC40',
    port: 'APC40 mkII',
    mode: (on: boolean) => [0xf0, 0x47, 0x7f, 0x29, 0x60, 0, 4, on ? 0x41 : 0x40, 1, 0, 0, 0xf7],
    arrows: { status: 0x90, right: 96, down: 95 },
    pads: { first: 32, last: 7 },
    status: { blink: 0x9e, pulse: 0x99 },
  },
  launchpad('Launchpad X', 'Launchpad X LPX MIDI Out', 0x0c, 94, 92),
  launchpad('Launchpad Mini', 'Launchpad Mini MK3 LPMiniMK3 MIDI Out', 0x0d, 94, 92),
  launchpad('Launchpad Pro', 'Launchpad Pro MK3 LPProMK3 MIDI', 0x0e, 92, 70),
];

for (const { title, port, mode, arrows, pads, status } of CONTROLLERS) {
  test(`${title}: lights follow the grid, and a pad launches track 16, scene 16`, async ({ page }) => {
    const controller = (await openCorners(page))(port);
    const press = (kind: number, number: number) => controller.play(kind, number, 127, kind, number, 0);
    const expectSent = (message: number[]) => expect.poll(controller.received).toContainEqual(message);
    const outline = page.getByTestId('controller-outline');
    const lastCell = page.getByTestId('cell-15-15');

    await controller.plug();
    await expectSent(mode(true));
    await expectSent([0x90, pads.first, ORANGE]);
    await press(0x90, pads.first);
    await expectSent([status.pulse, pads.first, GREEN]);

    for (let step = 0; step < 11; step++) {
      await press(arrows.status, arrows.right);
      await press(arrows.status, arrows.down);
    }
    await expectSent([0x90, pads.last, ORANGE]);
    await lastCell.scrollIntoViewIfNeeded();
    const [frame, cell] = [await outline.boundingBox(), await lastCell.boundingBox()];
    expect(Math.abs(frame.x + frame.width - cell.x - cell.width)).toBeLessThan(8);
    expect(Math.abs(frame.y + frame.height - cell.y - cell.height)).toBeLessThan(8);

    await expect(page.getByTestId('position')).toHaveText(/\.[12]$/);
    await press(0x90, pads.last);
    await expectSent([status.blink, pads.last, GREEN]);
    await expect(lastCell).toHaveAttribute('aria-label', /playing$/);
    await expectSent([status.pulse, pads.last, GREEN]);

    await page.evaluate(() => window.dispatchEvent(new Event('pagehide')));
    await expectSent(mode(false));
  });
}
