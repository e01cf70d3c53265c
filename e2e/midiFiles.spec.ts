import type { Page } from '@playwright/test';

import { bareProject, newClip, newLayer } from '@/src/project/create';

import { expect, pickFiles, sharedFiles, test } from './support';
import { openStoredProject } from './support/storedProject';

const NOTES = [
  { pitch: 48, startTick: 0, lengthTick: 960, velocity: 127 },
  { pitch: 48, startTick: 960, lengthTick: 1, velocity: 1 },
  { pitch: 67, startTick: 1283, lengthTick: 3000, velocity: 84 },
];

const choose = (page: Page, label: string) => page.getByText(label, { exact: true }).tap();

function storedClips(page: Page, projectId: string) {
  return page.evaluate(async (id) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
    return JSON.parse(await (await (await folder.getFileHandle(`${id}.json`)).getFile()).text()).clips;
  }, projectId);
}

test('check 10: a clip exported as MIDI comes back with the same notes, in a cell and as a project', async ({
  page,
}) => {
  const project = bareProject('Round trip');
  project.tracks[0].layers = [newLayer('synth')];
  project.clips.push(newClip(project.tracks[0], 0, { name: 'Riff', lengthBars: 2, notes: NOTES }));
  await openStoredProject(page, project);
  const riff = { lengthBars: 2, notes: NOTES };

  await page.getByTestId('cell-0-0').click({ delay: 900 });
  const [file] = await sharedFiles(page, () => choose(page, 'Export MIDI'));
  expect(file.name).toBe('Riff.mid');

  await page.getByTestId('cell-1-1').tap();
  await pickFiles(page, () => choose(page, 'Import MIDI'), [file]);
  await expect(async () => expect(await storedClips(page, project.id)).toMatchObject([riff, riff])).toPass();

  await page.goto('/');
  await page.evaluate(async () => {
    localStorage.clear();
    await (await navigator.storage.getDirectory()).removeEntry('projects', { recursive: true });
  });
  await page.goto('/');
  await pickFiles(page, () => choose(page, 'Import MIDI / legacy pattern'), [file]);
  await page.waitForURL(/project\/[\w-]+$/);
  expect(await storedClips(page, page.url().split('/').at(-1)!)).toMatchObject([riff]);
});
