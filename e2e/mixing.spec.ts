import type { Page } from '@playwright/test';

import { newSlot } from '@/src/project/create';
import { db, levelAt } from '@/testing/measure';
import { signalSong, tones } from '@/testing/signalSong';

import { expect, test, type AudioTap } from './support';
import { fingersOn, pointIn } from './support/fingers';
import { openStoredSong } from './support/storedSong';

const [LOW_HZ, HIGH_HZ] = [100, 1000];
const AT_REST = 0.25 * Math.SQRT1_2;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

function twoTones() {
  return signalSong([
    { name: 'Low', signal: tones([LOW_HZ]) },
    { name: 'High', signal: tones([HIGH_HZ]) },
  ]);
}

/** Waits until the speakers have each tone at that many dB, to the nearest one. Below -40 counts as gone. */
async function expectTones(audio: AudioTap, low: number | 'gone', high: number | 'gone') {
  const heard = async () => {
    const { left } = await audio.record(0.2);
    return [LOW_HZ, HIGH_HZ]
      .map((hz) => Math.round(db(levelAt(left, hz) / AT_REST)))
      .map((level) => (level < -40 ? 'gone' : level + 0 || 0));
  };
  await expect.poll(heard).toEqual([low, high]);
}

async function loadDeck(page: Page, letter: string, pattern: string) {
  await page.getByTestId(`deck-${letter}`).tap();
  await page.getByRole('dialog').getByText(pattern).tap();
  await expect(page.getByTestId(`deck-${letter}`)).toHaveAccessibleName(`Deck ${letter}, ${pattern}, playing`);
}

async function openDecks(page: Page) {
  const song = await twoTones();
  song.project.clips[1]!.scene = 1;
  song.project.patterns[0]!.mfx.push(newSlot('djFilter', { resonance: 0 }));
  await openStoredSong(page, song, 'perform');
  await expect(page.getByTestId('crossfader')).toBeDisabled();
  await loadDeck(page, 'A', 'Scene 1');
  await loadDeck(page, 'B', 'Scene 2');
}

test('check 6: with the crossfader in the centre, each deck is 3 dB down', async ({ page, audio }) => {
  await openDecks(page);
  await expectTones(audio, 0, 'gone');

  const crossfader = page.getByTestId('crossfader');
  const fingers = await fingersOn(page);
  const start = await pointIn(crossfader, 0.1);
  const travel = (await crossfader.boundingBox())!.width - 28;
  await fingers.press(start);
  await fingers.slideTo({ ...start, x: start.x + 8 });
  await fingers.slideTo({ ...start, x: start.x + travel / 2 + 8 });
  await expectTones(audio, -3, -3);
  await fingers.lift();
  await expect(crossfader).toHaveAttribute('aria-valuetext', 'Centre');

  await button(page, 'Kill deck B mid').tap();
  await expectTones(audio, -3, 'gone');
  await button(page, 'Kill deck B mid').tap();
  await crossfader.press('End');
  await expectTones(audio, 'gone', 0);
});

test('an XY pad and the crossfader follow two fingers at once, and the pad springs back unless held', async ({
  page,
  audio,
}) => {
  await openDecks(page);
  const [pad, crossfader] = [page.getByTestId('xy-pad-0'), page.getByTestId('crossfader')];
  const fingers = await fingersOn(page);
  await fingers.press(await pointIn(pad, 0.5, 0.9), await pointIn(crossfader, 0.01));
  await fingers.slideTo(await pointIn(pad, 0.99, 0.99), await pointIn(crossfader, 0.5));
  await expect.poll(async () => db(levelAt((await audio.record(0.2)).left, HIGH_HZ) / AT_REST)).toBeGreaterThan(-6);
  expect(db(levelAt((await audio.record(0.2)).left, LOW_HZ) / AT_REST)).toBeLessThan(-60);
  await fingers.lift();
  await crossfader.press('Home');
  await expectTones(audio, 0, 'gone');

  await button(page, 'Hold DJ filter').tap();
  await fingers.press(await pointIn(pad, 0.95, 0.8));
  await fingers.lift();
  await expectTones(audio, 'gone', 'gone');
  await button(page, /^Undo/).tap();
  await expectTones(audio, 0, 'gone');
});

test('the mixer mutes, solos, meters and equalises what is heard', async ({ page, audio }) => {
  await openStoredSong(page, await twoTones(), 'mixer');
  await button(page, 'Play').tap();
  await expectTones(audio, 0, 0);
  await expect
    .poll(async () => (await page.getByTestId('meter-trackPeaks-0').boundingBox())!.height)
    .toBeGreaterThan(20);
  await button(page, 'Solo High').tap();
  await expectTones(audio, 'gone', 0);
  await button(page, 'Solo High').tap();
  await page.getByTestId('volume-0').press('End');
  await button(page, 'Mute High').tap();
  await expectTones(audio, 6, 'gone');
  await button(page, 'Mute High').tap();

  await page.getByRole('group', { name: 'High strip' }).getByRole('button', { name: 'High', exact: true }).tap();
  const handle = page.getByTestId('eq-handle-mid');
  await handle.scrollIntoViewIfNeeded();
  const fingers = await fingersOn(page);
  const start = await pointIn(handle);
  await fingers.press(start);
  await fingers.slideTo({ ...start, y: start.y + 70 });
  await fingers.lift();
  await expectTones(audio, 6, -24);
});

test('a chain takes three effects, which can be bypassed, dragged and removed', async ({ page, audio }) => {
  await openStoredSong(page, await twoTones(), 'mixer');
  await button(page, 'Play').tap();
  await button(page, 'Master').tap();
  const add = async (name: string) => {
    await page.getByTestId('add-effect').tap();
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  };
  await add('Filter');
  await button(page, 'Next door').tap();
  await expectTones(audio, 0, -32);
  await button(page, 'Filter on').tap();
  await expectTones(audio, 0, 0);
  await add('EQ');
  await add('Limiter');
  await expect(page.getByTestId('add-effect')).toBeDisabled();
  await expect(page.getByText('3 effects is the limit')).toBeVisible();

  await page.getByTestId('slot-2').scrollIntoViewIfNeeded();
  const fingers = await fingersOn(page);
  const last = await pointIn(page.getByTestId('slot-handle-2'), 0.5, 0.9);
  await fingers.press(await pointIn(page.getByTestId('slot-handle-0')));
  await page.waitForTimeout(300);
  await fingers.slideTo(last);
  await fingers.lift();
  await expect(page.getByTestId('slot-2')).toContainText('Filter');

  await button(page, 'Filter options').tap();
  await page.getByRole('dialog').getByText('Remove').tap();
  await expect(page.getByTestId('add-effect')).toBeEnabled();
});
