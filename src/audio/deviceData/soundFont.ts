import { PERCUSSION_BANK, readBankAudio, type Bank, type BankSample } from '@/src/formats/sf2/bank';
import { presetRegions, type Region } from '@/src/formats/sf2/regions';
import { SAMPLE_RATE } from '@/src/music/time';
import { Refusal } from '@/src/music/refusal';
import type { BankRef } from '@/src/project/schema/samples';
import { withSource } from '@/src/storage/wholeFiles';

import { readStoredBank } from '../files/bankFiles';
import { openStored } from '../files/storedFiles';
import { CHUNK_BYTES } from '../protocol';
import type { AssetRequest, DataRecipe, DeviceData } from './types';

const CHUNK_FRAMES = CHUNK_BYTES / 4;

/** Keyed by its place in the file, so that presets and tracks that use one sample share it. */
function bankAsset(file: BankRef, audio: Bank['audio'], { start, end }: BankSample): AssetRequest {
  const frames = end - start;
  return {
    key: `${file.filePath}#${start}-${end}`,
    channels: 1,
    frames,
    // Samples may share their audio and differ in rate, so each region carries its own.
    sampleRate: SAMPLE_RATE,
    fill: async ({ asset, files, send }) =>
      withSource(await openStored(files, file), async (source) => {
        for (let startFrame = 0; startFrame < frames; startFrame += CHUNK_FRAMES) {
          const chunk = await readBankAudio(
            source,
            audio,
            start + startFrame,
            Math.min(CHUNK_FRAMES, frames - startFrame),
          );
          await send({ op: 'writeAssetPcm', asset, startFrame, channels: 1, isFloat: false, ...chunk });
        }
      }),
  };
}

/** Lays the table out as soundfont/region.h reads it: a header, the regions, then their modulators. */
function presetData(file: BankRef, audio: Bank['audio'], regions: Region[]): DeviceData {
  const assets: AssetRequest[] = [];
  const assetIndices = new Map<string, number>();
  const modulatorRows: number[][] = [];
  const modulatorStarts = new Map<string, number>();

  const regionRows = regions.map(({ keys, velocities, sample, generators, modulators }) => {
    const asset = bankAsset(file, audio, sample);
    if (!assetIndices.has(asset.key)) assetIndices.set(asset.key, assets.push(asset) - 1);

    const rows = modulators.map((m) => [m.source, m.destination, m.amount, m.amountSource, m.transform]);
    const listKey = rows.join();
    if (!modulatorStarts.has(listKey)) modulatorStarts.set(listKey, modulatorRows.push(...rows) - rows.length);

    return [
      ...keys,
      ...velocities,
      assetIndices.get(asset.key)!,
      sample.loopStart - sample.start,
      sample.loopEnd - sample.start,
      sample.sampleRate,
      sample.rootKey,
      sample.correctionCents,
      modulatorStarts.get(listKey)!,
      rows.length,
      ...generators,
    ];
  });
  const header = [regions.length, Number(file.bank === PERCUSSION_BANK)];
  return { table: [header, ...regionRows, ...modulatorRows].flat(), assets };
}

/** Loads only the samples that the preset plays. */
export function soundFontRecipe(file: BankRef): DataRecipe {
  return {
    key: `${file.filePath} ${file.bank} ${file.program}`,
    async prepare(files) {
      const bank = await readStoredBank(files, file);
      const regions = presetRegions(bank, file);
      if (!regions) throw new Refusal(`“${file.name}” has no preset ${file.bank}:${file.program}`);
      return presetData(file, bank.audio, regions);
    },
  };
}
