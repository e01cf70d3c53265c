import type { FileStore } from '@/src/storage/fileStore';
import { writeText } from '@/src/storage/wholeFiles';

import type { App } from '../app';
import { exportState, type ExportJob } from './exportJob';

// Each job has a folder, and once it is done a record beside it. A folder with no record was cut short.
const EXPORTS = 'exports';
const RECORD_VERSION = 1;
const KEEP_MS = 24 * 60 * 60 * 1000;

export const exportFolder = (jobId: string): string => `${EXPORTS}/${jobId}`;
const recordPath = (jobId: string) => `${exportFolder(jobId)}.json`;

export function recordExport(files: FileStore, job: ExportJob): Promise<void> {
  return writeText(files, recordPath(job.id), JSON.stringify({ version: RECORD_VERSION, ...job }));
}

export async function removeExport(files: FileStore, jobId: string): Promise<void> {
  await files.remove(recordPath(jobId));
  await files.remove(exportFolder(jobId));
}

/** Keeps other tabs from clearing an export while it is written or offered. Null when one of them holds it. */
export function holdExport(app: App, jobId: string): Promise<(() => void) | null> {
  return app.platform.lock(`export-${jobId}`);
}

/** Removes unfinished exports and old ones. Recent ones stay, since the app that they went to may still be reading. */
export async function clearOldExports(app: App, keepMs = KEEP_MS): Promise<void> {
  const jobIds = new Set((await app.files.list(EXPORTS)).map((name) => name.replace(/\.json$/, '')));
  for (const jobId of jobIds) {
    const release = jobId !== exportState(app).getState().job?.id && (await holdExport(app, jobId));
    if (!release) continue;
    try {
      const record = await app.files.stat(recordPath(jobId));
      if (!record || Date.now() - record.modifiedAtMs >= keepMs) await removeExport(app.files, jobId);
    } finally {
      release();
    }
  }
}
