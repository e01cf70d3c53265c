import type { WavTags } from '@/src/formats/wavTags';
import { MAX_WARP_BPM, MIN_WARP_BPM, type SampleRef } from '@/src/project/schema/samples';

const SHORTEST_LOOP_SEC = 1.3;
/** A guess from the length alone lands between this and twice this. */
const SLOWEST_GUESS_BPM = 87;

function usable(bpm: number | undefined): number | undefined {
  return bpm && bpm >= MIN_WARP_BPM && bpm <= MAX_WARP_BPM ? Math.round(bpm * 1000) / 1000 : undefined;
}

function tempoInName(name: string, seconds: number): number | undefined {
  const labelled = /(\d{2,3}(?:\.\d+)?)[\s_-]*bpm/i.exec(name) ?? /bpm[\s_-]*(\d{2,3}(?:\.\d+)?)/i.exec(name);
  if (labelled) return Number(labelled[1]);
  // A bare number counts only if it makes the file a whole number of half bars.
  return (name.match(/\d+/g) ?? []).map(Number).find((bpm) => {
    const halfBars = (seconds * bpm) / 120;
    return bpm >= 60 && bpm <= 200 && halfBars > 1.5 && Math.abs(halfBars - Math.round(halfBars)) < 0.01;
  });
}

/** The tempo at which a sample is 1, 2, 4, 8… bars long, or a half, a quarter… of one. */
function tempoOfLength(seconds: number): number {
  const oneBarBpm = 240 / seconds;
  return Math.round(oneBarBpm * 2 ** Math.ceil(Math.log2(SLOWEST_GUESS_BPM / oneBarBpm)) * 1000) / 1000;
}

/** From the file's tempo chunk, else its name, else its length. A single hit has none. */
export function proposeWarpBpm(name: string, seconds: number, tags: WavTags = {}): number | undefined {
  const stated = usable(tags.tempo) ?? usable(tempoInName(name, seconds));
  return stated ?? (tags.oneShot || seconds < SHORTEST_LOOP_SEC ? undefined : tempoOfLength(seconds));
}

/** The tempo that warp takes a sample to have. */
export function warpBpmOf({ warpBpm, frames, sampleRate }: SampleRef): number {
  return warpBpm ?? tempoOfLength(frames / sampleRate);
}
