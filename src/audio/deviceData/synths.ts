import { programOf, type Program } from '@/src/devices/synths/programs';
import { WAVE_LAYOUT, type Spectrum } from '@/src/devices/synths/waves';
import { SAMPLE_RATE } from '@/src/music/time';
import type { Layer } from '@/src/project/schema';

import type { AssetRequest, DataRecipe, DataRecipes } from './types';

const SAWS_PER_OSCILLATOR = 2;

function wavesAsset(key: string, count: number, fill: AssetRequest['fill']): AssetRequest {
  return { key, channels: 1, frames: count * WAVE_LAYOUT.waveFloats, sampleRate: SAMPLE_RATE, fill };
}

function spectraAsset(key: string, count: number, spectrumAt: (wave: number) => Spectrum): AssetRequest {
  return wavesAsset(key, count, async ({ asset, send }) => {
    for (let wave = 0; wave < count; wave++) await send({ op: 'buildWave', asset, wave, ...spectrumAt(wave) });
  });
}

/** Each oscillator gets its sawtooths, as pairs of shift and gain, and the index of its asset or -1. */
function synthRecipe({ params }: Layer): DataRecipe {
  const programs = [programOf(params.osc1), programOf(params.osc2)];
  return {
    key: programs.map(({ key }) => key).join(' '),
    async prepare() {
      const assets: AssetRequest[] = [];
      const describe = (program: Program) => {
        const saws = 'saws' in program ? program.saws : [];
        const pairs = Array.from({ length: SAWS_PER_OSCILLATOR }, (_, i) => [saws[i]?.shift ?? 0, saws[i]?.gain ?? 0]);
        if ('saws' in program) return [...pairs.flat(), -1];
        assets.push(spectraAsset(`program:${program.key}`, 1, program.spectrum));
        return [...pairs.flat(), assets.length - 1];
      };
      return { table: programs.flatMap(describe), assets };
    },
  };
}

export const SYNTH_RECIPES: DataRecipes = { synth: synthRecipe };
