import { factoryWavetable } from '@/src/devices/synths/factoryWavetables';
import { programOf, type Program } from '@/src/devices/synths/programs';
import { additiveSpectrum, drawnCycle, WAVE_LAYOUT, type Additive, type Drawn } from '@/src/devices/synths/waves';
import { readFrames } from '@/src/formats/wav';
import { SAMPLE_RATE } from '@/src/music/time';
import type { Layer } from '@/src/project/schema';

import { pcmFields } from '../files/pcmChunks';
import { damagedFile, withStoredWav, type NamedFile } from '../files/storedFiles';
import type { AssetRequest, DataRecipe, DataRecipes } from './types';

const SAWS_PER_OSCILLATOR = 2;

function wavesAsset(key: string, count: number, fill: AssetRequest['fill']): AssetRequest {
  return { key, channels: 1, frames: count * WAVE_LAYOUT.waveFloats, sampleRate: SAMPLE_RATE, fill };
}

function recipeAsset(key: string, count: number, waveAt: (index: number) => Drawn | Additive): AssetRequest {
  return wavesAsset(key, count, async ({ asset, send }) => {
    for (let wave = 0; wave < count; wave++) {
      const recipe = waveAt(wave);
      if ('level' in recipe) {
        await send({ op: 'buildWave', asset, wave, ...additiveSpectrum(recipe) });
      } else {
        const startFrame = wave * WAVE_LAYOUT.waveFloats;
        await send(
          { op: 'writeAssetFloats', asset, channel: 0, startFrame, samples: drawnCycle(recipe) },
          { op: 'bandLimitWave', asset, wave },
        );
      }
    }
  });
}

/** Each oscillator gets its sawtooths, as pairs of shift and gain, and the index of its asset or -1. */
function synthRecipe({ params }: Layer): DataRecipe {
  const programs = [programOf(params.osc1), programOf(params.osc2)];
  return {
    key: programs.map(({ key }) => key).join(' '),
    async prepare() {
      const assets: AssetRequest[] = [];
      const describe = ({ key, wave }: Program) => {
        const saws = 'saws' in wave ? wave.saws : [];
        const pairs = Array.from({ length: SAWS_PER_OSCILLATOR }, (_, i) => [saws[i]?.shift ?? 0, saws[i]?.gain ?? 0]);
        if ('saws' in wave) return [...pairs.flat(), -1];
        assets.push(recipeAsset(`program:${key}`, 1, () => wave));
        return [...pairs.flat(), assets.length - 1];
      };
      return { table: programs.flatMap(describe), assets };
    },
  };
}

function factoryTableAsset(id?: string): AssetRequest {
  const table = factoryWavetable(id);
  return recipeAsset(`wavetable:${table.id}`, table.frames, (frame) => table.waveAt(frame / (table.frames - 1)));
}

function storedTableAsset(table: NamedFile & { frames: number }): AssetRequest {
  const { waveCycleFrames } = WAVE_LAYOUT;
  return wavesAsset(`wavetable:${table.filePath}:${table.frames}`, table.frames, ({ asset, files, send }) =>
    withStoredWav(files, table, async (source, wav) => {
      if (wav.frames !== table.frames * waveCycleFrames) throw damagedFile(table);
      for (let wave = 0; wave < table.frames; wave++) {
        const pcm = await readFrames(source, wav, wave * waveCycleFrames, waveCycleFrames);
        await send({ op: 'decodeWave', asset, wave, ...pcmFields(wav, pcm) });
      }
    }),
  );
}

function wavetableRecipe({ wavetable }: Layer): DataRecipe {
  const asset =
    wavetable && 'filePath' in wavetable ? storedTableAsset(wavetable) : factoryTableAsset(wavetable?.factory);
  return { key: asset.key, prepare: async () => ({ table: [], assets: [asset] }) };
}

export const SYNTH_RECIPES: DataRecipes = { synth: synthRecipe, wavetable: wavetableRecipe };
