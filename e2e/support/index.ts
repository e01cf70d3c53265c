import { test as base, expect } from '@playwright/test';

import { AudioTap } from './audioTap';

export { type Audio, readWav } from './audio';
export { AudioTap } from './audioTap';
export { fillDisk, type NamedFile, pickFiles, sharedFiles } from './files';
export { expect };

/** Playwright's test, with the speakers as `audio`. An uncaught error in the page fails it. */
export const test = base.extend<{ audio: AudioTap }>({
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
  audio: async ({ page }, provide) => provide(await AudioTap.install(page)),
});
