import type { SampleRef } from '@/src/project/schema/samples';

import type { AssetRequest } from '../deviceData/types';
import { forEachChunk } from './pcmChunks';
import { damagedFile, withStoredWav } from './storedFiles';

/** The whole sample, decoded into the engine's memory. */
export function sampleAsset(sample: SampleRef): AssetRequest {
  const { filePath, channels, frames, sampleRate } = sample;
  return {
    key: filePath,
    channels,
    frames,
    sampleRate,
    fill: ({ asset, files, send }) =>
      withStoredWav(files, sample, async (source, wav) => {
        if (wav.frames !== frames || wav.channels !== channels) throw damagedFile(sample);
        await forEachChunk(source, wav, (chunk, startFrame) =>
          send({ op: 'writeAssetPcm', asset, startFrame, ...chunk }),
        );
      }),
  };
}
