import { readBankFile } from '@/src/audio/files/bankFiles';
import { readSampleFile } from '@/src/audio/files/readSampleFile';
import { looksLikeMidi } from '@/src/formats/midi/chunks';
import { looksLikeZip } from '@/src/formats/package/zipReader';
import { riffFormOf } from '@/src/formats/riff';
import { looksLikeScala } from '@/src/formats/scala';
import { looksLikeJson } from '@/src/formats/stepPattern';
import { counted } from '@/src/library/entries';
import { newRecordFields, newSample, type LibraryRecord } from '@/src/library/records';
import { Cancelled, Refusal } from '@/src/music/refusal';
import type { IncomingFile } from '@/src/storage/fileStore';
import { withSource } from '@/src/storage/wholeFiles';

import type { App } from './app';
import { addRecord } from './library/addRecords';
import { keepingAudio } from './library/audioHolds';
import { importPackage } from './library/importPackage';
import { advance, stepOf, withTransfer, type Progress } from './library/transfers';
import { importScore } from './midiFiles/importScore';
import { readScore } from './midiFiles/readScore';
import { importTuning } from './synths/importTuning';
import { importWavetable } from './synths/importWavetable';

/** What one file became. */
export interface Imported {
  /** A package of several items reports its first. */
  kind: 'sample' | 'wavetable' | 'sf2' | 'tuning' | 'preset' | 'project';
  id: string;
  name: string;
  /** False when all of it was here already. */
  isNew: boolean;
  /** Something that the user should know, such as what had to be left out. */
  notice?: string;
  /** Figures about it, which the command line prints. */
  facts?: object;
}

type Importer = (app: App, file: IncomingFile, progress: Progress) => Promise<Imported>;

function imported({ record, isNew }: { record: LibraryRecord; isNew: boolean }, facts?: object): Imported {
  const kinds = { sample: 'sample', bank: 'sf2', wavetable: 'wavetable', tuning: 'tuning' } as const;
  const kind = record.kind in kinds ? kinds[record.kind as keyof typeof kinds] : 'preset';
  return { kind, id: record.id, name: record.name, isNew, facts };
}

const IMPORTERS = {
  async sample(app, file, progress) {
    const { sample, peak } = await readSampleFile(app, file, progress);
    const { channels, sampleRate, bitDepth, frames } = sample;
    return imported(await addRecord(app, newSample(sample, peak)), { channels, sampleRate, bitDepth, frames, peak });
  },

  async sf2(app, file, progress) {
    const { name, filePath, presets } = await readBankFile(app, file, progress);
    const { bank, program, name: presetName } = presets[0]!;
    const fields = { filePath, presetCount: presets.length, firstPreset: { bank, program, presetName } };
    const added = await addRecord(app, { ...newRecordFields(name), kind: 'bank', ...fields });
    return imported(added, { presets: presets.length });
  },

  async wavetable(app, file, progress) {
    const { name, filePath, frames } = await importWavetable(app, file, progress);
    return imported(await addRecord(app, { ...newRecordFields(name), kind: 'wavetable', filePath, frames }), {
      frames,
    });
  },

  async tuning(app, file) {
    const { name, cents, listedCents } = await importTuning(file);
    return imported(await addRecord(app, { ...newRecordFields(name), kind: 'tuning', cents }), { cents: listedCents });
  },

  midi: async (app, file) => importScore(app, await readScore(file, 'midi')),

  legacy: async (app, file) => importScore(app, await readScore(file, 'legacy')),

  async package(app, file, progress) {
    const { records, project } = await withSource(await file.open(), (source) => importPackage(app, source, progress));
    if (project) return { kind: 'project', ...project };
    const added = records.filter(({ isNew }) => isNew);
    const first = imported(added[0] ?? records[0]!, { ids: records.map(({ record }) => record.id) });
    return records.length > 1 ? { ...first, notice: `${added.length} of ${records.length} sounds were new.` } : first;
  },
} satisfies Record<string, Importer>;

export type FileFormat = keyof typeof IMPORTERS;
export const FILE_FORMATS = Object.keys(IMPORTERS) as FileFormat[];

/** By content. A file that is nothing known is refused as a sample, which says what is accepted. */
async function formatOf(file: IncomingFile): Promise<FileFormat> {
  return withSource(await file.open(), async (source) => {
    const head = await source.read(0, 4096);
    if (looksLikeZip(head) || /\.groovebox$/i.test(file.name)) return 'package';
    const form = await riffFormOf(source);
    if (form) return form === 'sfbk' ? 'sf2' : 'sample';
    if (looksLikeMidi(head) || /\.midi?$/i.test(file.name)) return 'midi';
    if (looksLikeJson(head) || /\.json$/i.test(file.name)) return 'legacy';
    return looksLikeScala(head) || /\.scl$/i.test(file.name) ? 'tuning' : 'sample';
  });
}

export interface ImportOptions extends Progress {
  /** For a file whose content does not tell, as a wavetable's does not. */
  as?: FileFormat;
}

/** A file that is refused creates nothing. */
export function importFile(app: App, file: IncomingFile, { as, ...progress }: ImportOptions = {}): Promise<Imported> {
  return keepingAudio(app, async () => IMPORTERS[as ?? (await formatOf(file))](app, file, progress));
}

function reportImports(app: App, done: Imported[], refused: { file: IncomingFile; error: Error }[]): void {
  const [failure] = refused;
  const [first] = done;
  if (failure) {
    const cause = failure.error instanceof Refusal ? failure.error.detail : undefined;
    const total = done.length + refused.length;
    const tally = total > 1 && `${done.length} of ${counted(total, 'file')} imported.`;
    const detail = [total > 1 && `${failure.file.name}:`, cause, tally].filter(Boolean).join(' ');
    app.notify({ kind: 'error', title: failure.error.message, detail });
  } else if (first) {
    const subject = done.length > 1 ? counted(done.length, 'file') : `“${first.name}”`;
    const title = done.some(({ isNew }) => isNew) ? `Imported ${subject}` : `You have ${subject} already`;
    app.notify({ kind: 'success', title, detail: done.find(({ notice }) => notice)?.notice });
  }
}

/** Imports one after another with progress and Cancel, goes on after a refusal, and says how it went. */
export async function importAndReport(app: App, files: IncomingFile[], as?: FileFormat): Promise<Imported[]> {
  const done: Imported[] = [];
  const refused: { file: IncomingFile; error: Error }[] = [];
  const title = `Importing ${files.length === 1 ? files[0]!.name : counted(files.length, 'file')}`;
  await withTransfer(app, title, async (progress) => {
    for (const [index, file] of files.entries()) {
      try {
        advance(progress, index / files.length);
        done.push(await importFile(app, file, { as, ...stepOf(progress, index, files.length) }));
      } catch (error) {
        if (error instanceof Cancelled) return;
        refused.push({ file, error: error as Error });
      }
    }
  });
  reportImports(app, done, refused);
  return done;
}

export async function pickAndImport(app: App, as?: FileFormat): Promise<Imported[]> {
  return importAndReport(app, await app.platform.pickFiles({ multiple: true }), as);
}
