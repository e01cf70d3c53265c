import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { App } from '@/src/actions/app';
import { removeExport } from '@/src/actions/export/exportFolders';
import { DEFAULT_EXPORT } from '@/src/actions/export/exportPlan';
import { exportSong } from '@/src/actions/export/exportSong';
import { songMidiFile } from '@/src/actions/midiFiles/exportMidi';
import { currentProject } from '@/src/actions/projects';
import type { BitDepth } from '@/src/audio/audioEngine';
import { Refusal } from '@/src/music/refusal';
import { rangeOfBars, type TickRange } from '@/src/project/edits/spans';

const USAGE = 'export PROJECT --out DIR [--stems|--midi] [--bits 16|24|32] [--bars A-B] [--no-tail]';

const OPTIONS = {
  out: { type: 'string' },
  stems: { type: 'boolean' },
  midi: { type: 'boolean' },
  bits: { type: 'string', default: String(DEFAULT_EXPORT.bitDepth) },
  bars: { type: 'string' },
  'no-tail': { type: 'boolean' },
} as const;

function bitDepthOf(text: string): BitDepth {
  const bitDepth = ([16, 24, 32] as const).find((bits) => String(bits) === text);
  if (!bitDepth) throw new Refusal('The bit depth is 16, 24 or 32');
  return bitDepth;
}

/** Both ends are included. */
function rangeOf(text: string, timeSig: string): TickRange {
  const [first = 0, last = 0] = /^(\d+)-(\d+)$/.exec(text)?.slice(1).map(Number) ?? [];
  if (first < 1 || last < first) throw new Refusal('Bars are a range counted from 1, such as 5-8');
  return rangeOfBars({ startBar: first, lengthBars: last - first + 1 }, timeSig);
}

/** `home` is the folder of the app's store, and `args` are those after the command's name. */
export async function exportCommand(app: App, home: string, args: string[]): Promise<{ files: string[] }> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [projectId, ...extra] = positionals;
  if (!projectId || extra.length > 0 || !values.out || (values.midi && values.stems))
    throw new Refusal(`Usage: ${USAGE}`);
  const project = await currentProject(app, projectId);
  const range = values.bars === undefined ? undefined : rangeOf(values.bars, project.timeSig);
  if (values.midi) {
    const { name, bytes } = songMidiFile(project, range);
    const file = path.resolve(values.out, name);
    await mkdir(values.out, { recursive: true });
    await writeFile(file, bytes);
    return { files: [file] };
  }
  const job = await exportSong(app, project, {
    mode: values.stems ? 'stems' : 'master',
    bitDepth: bitDepthOf(values.bits),
    range,
    tail: !values['no-tail'],
  });
  try {
    for (const title of job.warnings) app.notify({ kind: 'info', title });
    await mkdir(values.out, { recursive: true });
    const files: string[] = [];
    for (const stored of job.outputPaths) {
      const file = path.resolve(values.out, path.basename(stored));
      await copyFile(path.join(home, stored), file);
      files.push(file);
    }
    return { files };
  } finally {
    await removeExport(app.files, job.id);
  }
}
