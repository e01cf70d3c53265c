import { readSampleFile, type ImportedSample } from '@/src/audio/files/readSampleFile';
import { FACTORY_SAMPLE_BY_ID } from '@/src/library/factory';
import { Refusal } from '@/src/music/refusal';

import { perApp, type App } from '../app';

const adoptions = perApp(() => new Map<string, Promise<ImportedSample>>());

async function copyIntoStore(app: App, id: string): Promise<ImportedSample> {
  const factory = FACTORY_SAMPLE_BY_ID.get(id);
  const source = factory && (await app.platform.openBundled(`${id}.wav`));
  if (!source) throw new Refusal('A factory sample is missing', `“${factory?.name ?? id}” is not part of this build.`);
  const { sample, peak } = await readSampleFile(app, { name: id, open: async () => source });
  const { warpBpm: guessed, ...audio } = sample;
  const { name, warpBpm, slices = [] } = factory;
  return { sample: { ...audio, sampleId: id, name, slices, ...(warpBpm && { warpBpm }) }, peak };
}

/** Copies a bundled sample into the audio store, where no update of the app can change it. Call it while keeping audio. */
export async function adoptFactorySample(app: App, id: string): Promise<ImportedSample> {
  const known = adoptions(app);
  const earlier = known.get(id);
  const adopted = earlier && (await earlier.catch(() => undefined));
  // An earlier copy may have been collected since.
  if (adopted && (await app.files.stat(adopted.sample.filePath))) return adopted;
  if (known.get(id) === earlier) known.set(id, copyIntoStore(app, id));
  return known.get(id)!;
}
