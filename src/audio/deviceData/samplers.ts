import { FULL_DECAY_SEC, type Pad, type SampleRef } from '@/src/project/schema/samples';

import { sampleAsset } from '../files/sampleAsset';
import { warpBpmOf } from '../files/warpTempo';
import { soundFontRecipe } from './soundFont';
import type { AssetRequest, DataRecipe, DataRecipes } from './types';

function readyRecipe(table: number[], assets: AssetRequest[]): DataRecipe {
  return { key: JSON.stringify([table, assets.map((asset) => asset.key)]), prepare: async () => ({ table, assets }) };
}

/** A row for each pad, as `Pad` in drums.cpp. */
function drumsRecipe(pads: Pad[]): DataRecipe {
  const assets: AssetRequest[] = [];
  const table = pads.flatMap((pad) => [
    pad.sample ? assets.push(sampleAsset(pad.sample)) - 1 : -1,
    pad.trimStart,
    pad.trimEnd,
    pad.gainDb,
    pad.pan,
    pad.tuneSemitones,
    pad.decaySec < FULL_DECAY_SEC ? pad.decaySec : 0,
    Number(pad.reverse),
    Number(pad.mode === 'gate'),
    pad.chokeGroup,
  ]);
  return readyRecipe(table, assets);
}

/** The sample's tempo, then its slices. Without markers the whole sample is one slice. */
function samplerRecipe(sample: SampleRef): DataRecipe {
  return readyRecipe([warpBpmOf(sample), ...(sample.slices.length ? sample.slices : [0])], [sampleAsset(sample)]);
}

const SILENCE = readyRecipe([], []);

export const SAMPLER_RECIPES: DataRecipes = {
  drums: (layer) => drumsRecipe(layer.pads ?? []),
  sampler: ({ sample }) => (sample ? samplerRecipe(sample) : SILENCE),
  sf2: ({ bank }) => (bank ? soundFontRecipe(bank) : SILENCE),
};
