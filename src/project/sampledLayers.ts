import { LIMITS } from '@/src/music/limits';

import { newLayer } from './create';
import type { Layer, Project, Track } from './schema';
import { EMPTY_PAD, type BankRef, type Pad, type SampleRef } from './schema/samples';

/** Starts from the root note and the loop that the sample's file named. */
export function samplerLayerFor(sample: SampleRef): Layer {
  const { rootPitch = 60, loop, frames } = sample;
  const root = Math.round(rootPitch);
  const loopParams =
    loop && loop.startFrame < loop.endFrame && loop.endFrame <= frames
      ? { loop: true, loopStart: loop.startFrame / frames, loopEnd: loop.endFrame / frames }
      : undefined;
  return newLayer('sampler', { root, fine: (root - rootPitch) * 100, ...loopParams }, { sample });
}

export function bankRefOf(
  { name, filePath }: Pick<BankRef, 'name' | 'filePath'>,
  preset: { bank: number; program: number; name: string },
): BankRef {
  return { name, filePath, bank: preset.bank, program: preset.program, presetName: preset.name };
}

export function bankLayerFor(...choice: Parameters<typeof bankRefOf>): Layer {
  return newLayer('sf2', {}, { bank: bankRefOf(...choice) });
}

/** In frames. Without markers the whole sample is one slice. */
export function sliceSpans({ slices, frames }: SampleRef): { start: number; end: number }[] {
  return (slices.length ? slices : [0]).map((start, index) => ({ start, end: slices[index + 1] ?? frames }));
}

/** The first 16 slices, one on each pad. */
export function padsOfSlices(sample: SampleRef): Pad[] {
  const spans = sliceSpans(sample);
  return Array.from({ length: LIMITS.pads }, (_, pad) => {
    const span = spans[pad];
    if (!span) return { ...EMPTY_PAD };
    return { ...EMPTY_PAD, sample, trimStart: span.start / sample.frames, trimEnd: span.end / sample.frames };
  });
}

export function trackOfLayer(project: Project, layerId: string): Track | undefined {
  return project.tracks.find((track) => track.layers.some((layer) => layer.id === layerId));
}

export function findLayer(project: Project, layerId: string): Layer | undefined {
  return trackOfLayer(project, layerId)?.layers.find((layer) => layer.id === layerId);
}
