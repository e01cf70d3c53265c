import { MAX_SLICES, type SampleRef } from '@/src/project/schema/samples';

import { floatsOf, request } from '../protocol';
import { forEachChunk } from './pcmChunks';
import { waveformPeaks } from './peaks';
import { withStoredWav, type AudioFileTools } from './storedFiles';

/** A hit this near the start is the first slice's own. */
const LEAD_IN_SEC = 0.03;

/** Markers as slices: rising, inside the sample and starting at its first frame. */
export function slicesAt(markers: readonly number[], frames: number): number[] {
  const inside = markers.map(Math.round).filter((frame) => frame > 0 && frame < frames);
  return inside.length ? [...new Set([0, ...inside])].sort((a, b) => a - b).slice(0, MAX_SLICES) : [];
}

export function evenSlices(count: number, frames: number): number[] {
  return slicesAt(
    Array.from({ length: count }, (_, index) => (index * frames) / count),
    frames,
  );
}

/** A slice at each hit, or at the loudest if there are too many. `sensitivity` is from 0 to 1. */
export async function transientSlices(
  app: AudioFileTools,
  sample: Pick<SampleRef, 'name' | 'filePath' | 'frames' | 'sampleRate'>,
  sensitivity = 0.5,
): Promise<number[]> {
  const { frames, sampleRate } = sample;
  const hits: number[] = [];
  await withStoredWav(app.files, sample, (source, wav) =>
    app.engine.withTools((tools) => {
      let state: Uint8Array = new Uint8Array();
      return forEachChunk(source, wav, async (chunk, startFrame) => {
        const reply = await request(tools, { op: 'findTransients', state, sampleRate, sensitivity, ...chunk });
        const count = floatsOf(reply)[0]!;
        floatsOf(reply)
          .subarray(1, 1 + count)
          .forEach((frame) => hits.push(startFrame + frame));
        state = reply.subarray((1 + count) * Float32Array.BYTES_PER_ELEMENT);
      });
    }),
  );

  const peaks = await waveformPeaks(app, sample);
  const peakIndexAt = (frame: number) => Math.floor((frame / frames) * peaks.length);
  const loudnessAt = (frame: number) =>
    Math.max(...peaks.subarray(peakIndexAt(frame), peakIndexAt(frame + LEAD_IN_SEC * sampleRate) + 1));
  const loudestFirst = hits
    .filter((frame) => frame > LEAD_IN_SEC * sampleRate)
    .map((frame) => ({ frame, loudness: loudnessAt(frame) }))
    .sort((a, b) => b.loudness - a.loudness);
  return slicesAt(
    loudestFirst.slice(0, MAX_SLICES - 1).map(({ frame }) => frame),
    frames,
  );
}
