import { readFile } from 'node:fs/promises';

import { type Download, expect, type Page } from '@playwright/test';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Answers the file picker that `open` brings up. Files over 50 MB must be given as paths. */
export async function pickFiles(page: Page, open: () => Promise<unknown>, files: NamedFile[] | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  const upload = ({ name, bytes }: NamedFile) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
  await chooser.setFiles(typeof files[0] === 'string' ? (files as string[]) : (files as NamedFile[]).map(upload));
}

/** The files that `share` hands to the user. Fails unless there are exactly `count`. */
export async function sharedFiles(page: Page, share: () => Promise<unknown>, count = 1): Promise<NamedFile[]> {
  const downloads: Download[] = [];
  const collect = (download: Download) => downloads.push(download);
  page.on('download', collect);
  await share();
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(count);
  // Long enough for one file too many to arrive.
  await page.waitForTimeout(400);
  page.off('download', collect);
  expect(downloads.map((download) => download.suggestedFilename())).toHaveLength(count);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}

/** Leaves the page's store only `freeBytes` of room. Returns the way to give it back. */
export async function fillDisk(page: Page, freeBytes = 0): Promise<() => Promise<unknown>> {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: Math.max(1, usage + freeBytes) });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}
