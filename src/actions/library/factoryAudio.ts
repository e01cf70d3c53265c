import type { EngineLink } from '@/src/audio/engineHost';
import { readSampleFile, type ImportedSample } from '@/src/audio/files/readSampleFile';
import type { AudioFileTools } from '@/src/audio/files/storedFiles';
import { FACTORY_SAMPLE_BY_ID } from '@/src/library/factory';
import { Refusal } from '@/src/music/refusal';

import { perApp, type App } from '../app';

const adoptions = perApp(() => new Map<string, Promise<ImportedSample>>());

/** A drum set's samples are copied together, and starting a scratch engine for each would take longer than the copying. */
const sharedTools = perApp((app): AudioFileTools => {
  let users = 0;
  let link: Promise<EngineLink> | undefined;
  let release = () => {};
  const open = () =>
    new Promise<EngineLink>((resolve, reject) => {
      const released = new Promise<void>((done) => (release = done));
      const lend = (tools: EngineLink) => {
        resolve(tools);
        return released;
      };
      app.engine.withTools(lend).catch(reject);
    });
  async function withTools<T>(work: (tools: EngineLink) => Promise<T>): Promise<T> {
    users++;
    try {
      return await work(await (link ??= open()));
    } finally {
      if (--users === 0) {
        release();
        link = undefined;
      }
    }
  }
  return { files: app.files, engine: { withTools } };
});

async function copyIntoStore(app: App, id: string): Promise<ImportedSample> {
  const factory = FACTORY_SAMPLE_BY_ID.get(id);
  const source = factory && (await app.platform.openBundled(`${id}.wav`));
  if (!source) throw new Refusal('A factory sample is missing', `“${factory?.name ?? id}” is not part of this build.`);
  const { sample, peak } = await readSampleFile(sharedTools(app), { name: id, open: async () => source });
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
