import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { App } from '@/src/actions/app';
import { loadItem } from '@/src/actions/library/load';
import { ensurePreview, previewsSettled } from '@/src/actions/library/previews';
import { savePreset } from '@/src/actions/library/save';
import { packItems } from '@/src/actions/library/share';
import { requireEntry } from '@/src/actions/library/state';
import { closeProject, openProject } from '@/src/actions/projects';
import type { Destination } from '@/src/library/placing';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { trackAt } from '@/src/project/lookup';

const USAGE = [
  'preset save PROJECT --track N --name NAME',
  'preset load PRESET --into PROJECT --track N',
  'preset preview PRESET',
  'preset share PRESET --out FILE',
].join('; ');

const TEXT = { type: 'string' } as const;
const OPTIONS = { track: TEXT, name: TEXT, into: TEXT, out: TEXT };

function trackIndexOf(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) >= LIMITS.tracks)
    throw new Refusal(`Tracks run from 0 to ${LIMITS.tracks - 1}`);
  return Number(text);
}

async function save(app: App, projectId: string, trackIndex: number, name: string) {
  await openProject(app, projectId);
  const { id } = await savePreset(app, { type: 'part', trackIndex }, { name });
  await Promise.all([closeProject(app), previewsSettled(app)]);
  return { id };
}

/** An effect preset replaces the track's inserts, and anything else its whole sound. */
async function load(app: App, id: string, projectId: string, trackIndex: number) {
  const { kind } = await requireEntry(app, id);
  await openProject(app, projectId);
  const ownerId = trackAt(app.document.project, trackIndex).id;
  const to: Destination = kind === 'effect' ? { type: 'chain', ownerId } : { type: 'part', trackIndex };
  await loadItem(app, id, to);
  await closeProject(app);
  return { id };
}

async function share(app: App, home: string, id: string, file: string) {
  const stored = await packItems(app, [id]);
  // A copy that fails halfway must not replace a good file.
  const partial = `${file}.${process.pid}.part`;
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await copyFile(path.join(home, stored), partial);
    await rename(partial, file);
    return { files: [file] };
  } finally {
    await app.files.remove(path.posix.dirname(stored));
    await rm(partial, { force: true });
  }
}

export async function presetCommand(
  app: App,
  home: string,
  args: string[],
): Promise<{ id: string } | { files: string[] }> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { track, name, into, out } = values;
  const [verb, id, ...extra] = positionals;
  if (id && extra.length === 0) {
    if (verb === 'save' && track && name !== undefined) return save(app, id, trackIndexOf(track), name);
    if (verb === 'load' && track && into) return load(app, id, into, trackIndexOf(track));
    if (verb === 'preview') return { files: [path.resolve(home, (await ensurePreview(app, id)).filePath)] };
    if (verb === 'share' && out) return share(app, home, id, path.resolve(out));
  }
  throw new Refusal(`Usage: ${USAGE}`);
}
