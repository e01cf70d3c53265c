import type { RenderResult } from '@/src/audio/audioEngine';
import { Cancelled, Refusal } from '@/src/music/refusal';
import { barOfTick } from '@/src/music/time';
import { dbOfGain } from '@/src/music/units';
import { newId } from '@/src/project/ids';
import type { Project } from '@/src/project/schema';
import { StorageFullError } from '@/src/storage/fileStore';

import { perApp, type App } from '../app';
import { clearOldExports, exportFolder, holdExport, recordExport, removeExport } from './exportFolders';
import { exportState, isRunning, type ExportJob } from './exportJob';
import { planExport, type ExportOptions, type ExportPlan } from './exportPlan';

const MAX_TAIL_SEC = 10;

// The engine knows a job only while it renders, and a cancel may come just before or after.
const cancelledJobs = perApp(() => new Set<string>());

async function makeRoom(app: App, bytes: number): Promise<void> {
  await clearOldExports(app);
  if ((await app.files.freeBytes()) < bytes) await clearOldExports(app, 0);
  if ((await app.files.freeBytes()) < bytes) throw new StorageFullError();
}

function warningsOf({ peaks, problems }: RenderResult, { bitDepth }: ExportOptions): string[] {
  const warnings = [...new Set(problems.map((problem) => problem.message))];
  const overDb = Math.ceil(10 * dbOfGain(Math.max(...peaks))) / 10;
  if (bitDepth < 32 && overDb > 0) {
    warnings.push(`Peaks were clipped by ${overDb} dB. Turn the mix down, add a limiter or export at 32 bit.`);
  }
  return warnings;
}

async function runJob(
  app: App,
  first: ExportJob,
  project: Project,
  options: ExportOptions,
  plan: ExportPlan,
): Promise<ExportJob> {
  const store = exportState(app);
  let job = first;
  const update = (fields: Partial<ExportJob>) => store.setState({ job: (job = { ...job, ...fields }) });
  const outputs = plan.files.map(({ name, track }) => ({ path: `${exportFolder(job.id)}/${name}`, track }));
  const stopIfCancelled = () => {
    if (cancelledJobs(app).has(job.id)) throw new Cancelled();
  };
  update({});
  const release = await holdExport(app, job.id);
  try {
    await makeRoom(app, plan.bytes);
    stopIfCancelled();
    update({ state: 'rendering' });
    const result = await app.engine.render({
      id: job.id,
      project,
      ...plan.range,
      bitDepth: options.bitDepth,
      tailSec: options.tail ? MAX_TAIL_SEC : 0,
      outputs,
      onProgress: (progress) => update({ progress }),
    });
    const outputPaths = outputs.map(({ path }) => path);
    const done: ExportJob = { ...job, state: 'done', progress: 1, outputPaths, warnings: warningsOf(result, options) };
    await recordExport(app.files, done);
    stopIfCancelled();
    update(done);
    return done;
  } catch (error) {
    // What cannot be removed now has no record, so it is cleared later.
    await removeExport(app.files, job.id).catch(() => {});
    update(error instanceof Cancelled ? { state: 'cancelled' } : { state: 'failed', failure: error as Error });
    throw error;
  } finally {
    release?.();
  }
}

/** Renders the song as it is now, into the app's storage. Edits and playback go on meanwhile. */
export async function exportSong(app: App, project: Project, options: ExportOptions): Promise<ExportJob> {
  if (isRunning(exportState(app).getState().job)) throw new Refusal('An export is already running');
  const plan = planExport(project, options);
  if (plan instanceof Refusal) throw plan;
  const job: ExportJob = {
    id: newId(),
    projectId: project.id,
    mode: options.mode,
    bitDepth: options.bitDepth,
    rangeStartBar: barOfTick(plan.range.startTick, project.timeSig),
    rangeEndBar: barOfTick(plan.range.endTick, project.timeSig),
    state: 'pending',
    progress: 0,
    outputPaths: [],
    warnings: [],
  };
  return runJob(app, job, project, options, plan);
}

export function shareExport(app: App, job: ExportJob): Promise<void> {
  return app.platform.share(job.outputPaths);
}

export async function exportAndShare(app: App, options: ExportOptions): Promise<void> {
  await shareExport(app, await exportSong(app, app.document.project, options));
}

export function cancelExport(app: App): void {
  const { job } = exportState(app).getState();
  if (!job || !isRunning(job)) return;
  cancelledJobs(app).add(job.id);
  app.engine.cancelRender(job.id);
}

/** Forgets a job that has ended. Its files stay until they are old. */
export function dismissExport(app: App): void {
  if (!isRunning(exportState(app).getState().job)) exportState(app).setState({ job: undefined });
}
