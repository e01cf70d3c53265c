import { readFrames, type WavInfo } from '@/src/formats/wav';
import { wavHeader } from '@/src/formats/wavHeader';
import { gainOfDb } from '@/src/music/units';
import type { ByteSource } from '@/src/storage/fileStore';
import { withDraft } from '@/src/storage/wholeFiles';

import type { EngineLink } from '../engineHost';
import { floatsOf, request } from '../protocol';
import { CHUNK_FRAMES, forEachChunk, pcmFields } from './pcmChunks';
import { PeakMeter } from './peaks';
import { withStoredWav, type AudioFileTools } from './storedFiles';

export interface LevelTarget {
  /** For the loudest 400 ms, as weighted RMS. */
  loudnessDb: number;
  ceilingDb: number;
  fadeOutSec: number;
}

const FRAMES_PER_RUN = 2048;
const WINDOW_SEC = 0.4;
/** Room under the ceiling for dither and rounding: two 16-bit steps. */
const DITHER_ROOM = 2 ** -14;

async function measure(tools: EngineLink, source: ByteSource, wav: WavInfo) {
  const { sampleRate } = wav;
  const meter = new PeakMeter(tools, wav.frames);
  const energies: number[] = [];
  await forEachChunk(source, wav, async (chunk, startFrame) => {
    await meter.add(chunk, startFrame);
    const reply = await request(tools, { op: 'measureEnergies', framesPerRun: FRAMES_PER_RUN, sampleRate, ...chunk });
    energies.push(...floatsOf(reply));
  });
  const runs = Math.round((WINDOW_SEC * sampleRate) / FRAMES_PER_RUN);
  let inWindow = 0;
  let loudest = 0;
  energies.forEach((energy, index) => {
    inWindow += energy - (energies[index - runs] ?? 0);
    loudest = Math.max(loudest, inWindow);
  });
  return { peaks: meter.peaks, peak: meter.highest(), rms: Math.sqrt(loudest / (runs * FRAMES_PER_RUN)) };
}

/** Copies a WAV file to 16 bits under the one gain that brings it to a loudness, or as near as the ceiling allows. */
export function levelAudio(
  { files, engine }: AudioFileTools,
  from: string,
  to: string,
  target: LevelTarget,
): Promise<{ frames: number; sourcePeak: number; peaks: Float32Array }> {
  return withStoredWav(files, { name: from, filePath: from }, (source, wav) =>
    engine.withTools(async (tools) => {
      const { frames } = wav;
      const { peaks, peak, rms } = await measure(tools, source, wav);
      const gain =
        rms > 0 ? Math.min(gainOfDb(target.loudnessDb) / rms, (gainOfDb(target.ceilingDb) - DITHER_ROOM) / peak) : 1;
      const fadeStart = Math.max(0, frames - Math.round(target.fadeOutSec * wav.sampleRate));
      const gainAt = (frame: number) => (frame <= fadeStart ? gain : (gain * (frames - frame)) / (frames - fadeStart));

      await withDraft(files, async (draft) => {
        await draft.append(wavHeader({ ...wav, bitDepth: 16 }));
        for (let start = 0; start < frames;) {
          const end = Math.min(start + CHUNK_FRAMES, start < fadeStart ? fadeStart : frames);
          const chunk = pcmFields(wav, await readFrames(source, wav, start, end - start));
          const gains = { gainFrom: gainAt(start), gainTo: gainAt(end) };
          await draft.append(await request(tools, { op: 'encodePcm', toBitDepth: 16, ...gains, ...chunk }));
          start = end;
        }
        await draft.commit(to);
      });
      return { frames, sourcePeak: peak, peaks: peaks.map((level) => level * gain) };
    }),
  );
}
