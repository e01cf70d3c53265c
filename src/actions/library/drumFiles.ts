import { readSampleFile } from '@/src/audio/files/readSampleFile';
import { counted, type LibraryEntry } from '@/src/library/entries';
import { emptyPads, fillPads, padsForNames, padsToFill } from '@/src/library/padPlacement';
import { newSample, sampleRefOf, type Sample, type UserPreset } from '@/src/library/records';
import { unplaced } from '@/src/library/sound';
import { layerById } from '@/src/library/subjects';
import { Refusal } from '@/src/music/refusal';
import { newLayer } from '@/src/project/create';
import type { Pad, SampleRef } from '@/src/project/schema';
import type { IncomingFile } from '@/src/storage/fileStore';

import type { App } from '../app';
import { addRecords } from './addRecords';
import { keepingAudio } from './audioHolds';
import { readItem } from './items';
import { saveSound } from './save';
import { stepOf, withTransfer } from './transfers';

type NamedSample = { name: string; sample: SampleRef };

/** All or none: a file that is refused is named, and then no sample is added. */
async function importForPads(app: App, pads: readonly Pad[], files: IncomingFile[]): Promise<NamedSample[]> {
  if (files.length === 0) throw new Refusal('A drum set needs at least one WAV file');
  const names = files.map((file) => file.name);
  padsForNames(names, padsToFill(pads, files.length));
  const samples: Sample[] = [];
  await withTransfer(app, `Importing ${counted(files.length, 'sample')}`, async (progress) => {
    for (const [index, file] of files.entries()) {
      const { sample, peak } = await readSampleFile(app, file, stepOf(progress, index, files.length)).catch((error) => {
        throw error instanceof Refusal ? new Refusal(error.message, `${file.name}: ${error.detail}`) : error;
      });
      samples.push(newSample(sample, peak));
    }
  });
  const added = await addRecords(app, samples);
  return added.map(({ record }, index) => ({ name: names[index]!, sample: sampleRefOf(record as Sample) }));
}

function saveDrumSet(app: App, name: string, samples: NamedSample[]): Promise<UserPreset> {
  const layer = unplaced(newLayer('drums', {}, { pads: fillPads(emptyPads(), samples) }));
  return saveSound(app, { form: 'layer', layer }, { name });
}

/** Imports WAV files and saves a drum set of them, placing each by its name. */
export function makeDrumSet(app: App, name: string, files: IncomingFile[]): Promise<UserPreset> {
  return keepingAudio(app, async () => saveDrumSet(app, name, await importForPads(app, emptyPads(), files)));
}

/** The same from user or factory samples that are in the library already. */
export function drumSetOfSamples(app: App, name: string, entries: LibraryEntry[]): Promise<UserPreset> {
  return keepingAudio(app, async () => {
    const records = (await Promise.all(entries.map((entry) => readItem(app, entry)))) as Sample[];
    return saveDrumSet(
      app,
      name,
      records.map((record) => ({ name: record.name, sample: sampleRefOf(record) })),
    );
  });
}

/** Imports WAV files onto the pads of a drum set in the open project, as one undo step. Locked pads stay. */
export function fillPadsFromFiles(app: App, layerId: string, files: IncomingFile[]): Promise<void> {
  return keepingAudio(app, async () => {
    const samples = await importForPads(app, layerById(app.document.project, layerId)?.pads ?? emptyPads(), files);
    app.document.edit('Fill pads', (draft) => {
      const layer = layerById(draft, layerId);
      if (layer) layer.pads = fillPads(layer.pads ?? emptyPads(), samples);
    });
  });
}
