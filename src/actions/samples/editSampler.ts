import { slicesAt, transientSlices } from '@/src/audio/files/slices';
import { warpBpmOf } from '@/src/audio/files/warpTempo';
import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { ticksOfSeconds, ticksPerBar } from '@/src/music/time';
import { newClip, newLayer } from '@/src/project/create';
import { findLayer, padsOfSlices, sliceSpans, trackOfLayer } from '@/src/project/sampledLayers';
import type { Layer, Project, Track } from '@/src/project/schema';
import type { BankRef, SampleRef } from '@/src/project/schema/samples';

import type { App } from '../app';

/** A sample may run this share of a bar over a bar line without making its clip longer. */
const BAR_TOLERANCE = 0.02;

interface Sampler {
  project: Project;
  track: Track;
  layer: Layer;
  sample: SampleRef;
}

function editSampler(app: App, label: string, layerId: string, edit: (sampler: Sampler) => void): void {
  app.document.edit(label, (project) => {
    const track = trackOfLayer(project, layerId);
    const layer = findLayer(project, layerId);
    if (track && layer?.sample) edit({ project, track, layer, sample: layer.sample });
  });
}

export function setWarpBpm(app: App, layerId: string, bpm: number): void {
  editSampler(app, 'Change sample tempo', layerId, ({ sample }) => {
    sample.warpBpm = bpm;
  });
}

/** Markers are frames, in any order. */
export function setSlices(app: App, layerId: string, markers: readonly number[]): void {
  editSampler(app, 'Edit slices', layerId, ({ sample }) => {
    sample.slices = slicesAt(markers, sample.frames);
  });
}

export async function sliceAtTransients(app: App, layerId: string, sample: SampleRef): Promise<void> {
  const slices = await transientSlices(app, sample);
  if (slices.length === 0) throw new Refusal('No hits found', 'Slice it evenly, or tap the waveform.');
  editSampler(app, 'Edit slices', layerId, ({ sample: current }) => {
    // Another sample may have been loaded during the search.
    if (current.filePath === sample.filePath) current.slices = slices;
  });
}

/** Puts the first 16 slices on the pads of a drum set, on the first unused track. */
export function slicesToDrumSet(app: App, layerId: string): void {
  let title = '';
  editSampler(app, 'Slices to drum set', layerId, ({ project, sample }) => {
    const free = project.tracks.find(
      (track) => track.layers.length === 0 && !project.clips.some((clip) => clip.trackId === track.id),
    );
    if (!free) throw new Refusal('Every track is in use', `A project has at most ${LIMITS.tracks} tracks.`);
    free.layers.push(newLayer('drums', {}, { pads: padsOfSlices(sample) }));
    free.name = sample.name;
    title = `Drum set made on track ${free.index + 1}`;
  });
  if (title) app.notify({ kind: 'success', title });
}

/** Makes a clip that plays the slices in order and in time, in the track's first empty cell. */
export function slicesToClip(app: App, layerId: string): void {
  let title = '';
  editSampler(app, 'Slices to clip', layerId, ({ project, track, layer, sample }) => {
    const isEmpty = (scene: number) => !project.clips.some((clip) => clip.trackId === track.id && clip.scene === scene);
    const pattern = project.patterns.find(({ scene }) => isEmpty(scene));
    if (!pattern) throw new Refusal('This track has no empty cell');

    const tickAt = (frame: number) => Math.round(ticksOfSeconds(frame / sample.sampleRate, warpBpmOf(sample)));
    const barTicks = ticksPerBar(project.timeSig);
    const lengthBars = Math.max(1, Math.ceil(tickAt(sample.frames) / barTicks - BAR_TOLERANCE));
    if (lengthBars > LIMITS.clipBars) throw new Refusal(`A clip has at most ${LIMITS.clipBars} bars`);

    const notes = sliceSpans(sample)
      .map(({ start, end }, slice) => ({
        pitch: (FIRST_PAD_NOTE + slice) % 128,
        startTick: tickAt(start),
        lengthTick: Math.max(1, tickAt(end) - tickAt(start)),
        velocity: 127,
      }))
      .filter((note) => note.startTick < lengthBars * barTicks);
    project.clips.push(newClip(track, pattern.scene, { name: sample.name, lengthBars, notes }));
    layer.params.mode = 'slices';
    title = `Clip made in ${pattern.name}`;
  });
  if (title) app.notify({ kind: 'success', title });
}

export function setBankPreset(app: App, layerId: string, bank: BankRef): void {
  app.document.edit('Change preset', (project) => {
    const layer = findLayer(project, layerId);
    if (layer) layer.bank = bank;
  });
}
