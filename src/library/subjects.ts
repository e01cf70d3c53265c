import { chainOf, slotById } from '@/src/project/edits/effects';
import { allSlots } from '@/src/project/lookup';
import type { Layer, Project, Track } from '@/src/project/schema';
import type { PresetLink } from '@/src/project/schema/presetLink';

import { digestOf } from './digest';
import {
  simplest,
  unplaced,
  type PartSound,
  type PatternSound,
  type Phrase,
  type PresetData,
  type PresetForm,
} from './sound';

/** Something in a project that can be saved as a preset, or replaced by one. A drum set is a layer. */
export type PresetSubject =
  | { type: 'layer'; layerId: string }
  | { type: 'part'; trackIndex: number }
  | { type: 'slot'; slotId: string }
  /** The inserts of a track, the slots of a bus or the master effects of a pattern, by that owner's id. */
  | { type: 'chain'; ownerId: string }
  | { type: 'pattern'; scene: number };

// These search plainly, so that they work on immer drafts too.

export function trackOfLayer(project: Project, layerId: string): Track | undefined {
  return project.tracks.find((track) => track.layers.some((layer) => layer.id === layerId));
}

export function layerById(project: Project, layerId: string): Layer | undefined {
  return trackOfLayer(project, layerId)?.layers.find((layer) => layer.id === layerId);
}

function chainOwner({ tracks, buses, patterns }: Project, ownerId: string) {
  return [...tracks, ...buses, ...patterns].find((owner) => owner.id === ownerId);
}

export function linkOf(project: Project, subject: PresetSubject): PresetLink | undefined {
  switch (subject.type) {
    case 'layer':
      return layerById(project, subject.layerId);
    case 'part':
      return project.tracks[subject.trackIndex];
    case 'slot':
      return slotById(project, subject.slotId);
    case 'pattern':
      return project.patterns[subject.scene];
    case 'chain':
      return chainOwner(project, subject.ownerId)?.chainLink;
  }
}

export function setLink(draft: Project, subject: PresetSubject, link: PresetLink): void {
  const owner = subject.type === 'chain' ? chainOwner(draft, subject.ownerId) : undefined;
  const linked = linkOf(draft, subject);
  if (owner) owner.chainLink = link;
  else if (linked) Object.assign(linked, { presetStamp: undefined }, link);
}

/** Links the subject, and with it the part that is only that layer, or the layer that is all of that part. */
export function linkSound(draft: Project, subject: PresetSubject, link: PresetLink, form: PresetForm): void {
  const track = trackOfSubject(draft, subject);
  const [only, ...others] = track?.layers ?? [];
  if (track && only && others.length === 0 && form === 'layer') {
    const isPartsName = subject.type === 'part' || !track.presetRef || track.presetRef === only.presetRef;
    if (isPartsName) setLink(draft, { type: 'part', trackIndex: track.index }, link);
    setLink(draft, { type: 'layer', layerId: only.id }, link);
  }
  // A layer's preset that has grown into a whole part no longer stands for that layer alone.
  for (const layer of form === 'part' ? (track?.layers ?? []) : []) {
    if (layer.presetRef === link.presetRef) setLink(draft, { type: 'layer', layerId: layer.id }, { presetRef: '' });
  }
  setLink(draft, subject, link);
}

/** Everything in a project that was loaded from a preset. */
export function linkedSubjects(project: Project): { subject: PresetSubject; link: PresetLink }[] {
  const { tracks, buses, patterns } = project;
  const subjects: PresetSubject[] = [
    ...tracks.map(({ index }) => ({ type: 'part' as const, trackIndex: index })),
    ...tracks.flatMap(({ layers }) => layers.map(({ id }) => ({ type: 'layer' as const, layerId: id }))),
    ...allSlots(project).map(({ id }) => ({ type: 'slot' as const, slotId: id })),
    ...[...tracks, ...buses, ...patterns].map(({ id }) => ({ type: 'chain' as const, ownerId: id })),
    ...patterns.map(({ scene }) => ({ type: 'pattern' as const, scene })),
  ];
  return subjects.flatMap((subject) => {
    const link = linkOf(project, subject);
    return link?.presetRef ? [{ subject, link }] : [];
  });
}

function layerSound(layer: Layer) {
  const sound = unplaced(layer);
  return sound.pads ? { ...sound, pads: sound.pads.map((pad) => ({ ...pad, locked: false })) } : sound;
}

export function partSound(project: Project, track: Track): PartSound {
  const tuning = project.tunings.find((each) => each.id === track.tuningId);
  return {
    layers: track.layers.map(layerSound),
    inserts: track.inserts.map(unplaced),
    noteEffects: track.noteEffects.map(unplaced),
    eq: track.eq,
    ...(tuning && { tuning: { name: tuning.name, cents: tuning.cents } }),
  };
}

function patternSound(project: Project, scene: number): PatternSound {
  const rows = project.tracks.flatMap((track) => {
    const clip = project.clips.find((each) => each.trackId === track.id && each.scene === scene);
    if (!clip) return [];
    const { index, name, volume, pan, sends } = track;
    const content = { name: clip.name, lengthBars: clip.lengthBars, notes: clip.notes };
    return [{ track: index, name, volume, pan, sends, part: partSound(project, track), clip: content }];
  });
  const { tempo, timeSig, swing, patterns } = project;
  return { tempo, timeSig, swing, rows, mfx: patterns[scene]?.mfx.map(unplaced) ?? [] };
}

/** Undefined once the subject has been removed. */
export function captureSound(project: Project, subject: PresetSubject): PresetData | undefined {
  switch (subject.type) {
    case 'layer': {
      const layer = layerById(project, subject.layerId);
      return layer && { form: 'layer', layer: layerSound(layer) };
    }
    case 'part': {
      const track = project.tracks[subject.trackIndex];
      return track && { form: 'part', part: partSound(project, track) };
    }
    case 'slot': {
      const slot = slotById(project, subject.slotId);
      return slot && { form: 'slot', slot: { ...unplaced(slot), bypass: false } };
    }
    case 'chain': {
      const slots = chainOf(project, subject.ownerId);
      return slots && { form: 'chain', slots: slots.map(unplaced) };
    }
    case 'pattern':
      return { form: 'pattern', pattern: patternSound(project, subject.scene) };
  }
}

/** What “edited” compares. A pattern counts as edited by its own content, not by the project's tempo or mix. */
export function editDigest(data: PresetData): string {
  if (data.form !== 'pattern') return digestOf(simplest(data));
  const { rows, mfx } = data.pattern;
  return digestOf([rows.map(({ clip }) => digestOf(clip)).sort(), mfx]);
}

export function trackOfSubject(project: Project, subject: PresetSubject): Track | undefined {
  if (subject.type === 'part') return project.tracks[subject.trackIndex];
  return subject.type === 'layer' ? trackOfLayer(project, subject.layerId) : undefined;
}

/** The clip that a track's sound was made with: the playing one, or else its first with notes. */
export function phraseOfTrack(project: Project, track: Track, playingClipId?: string | null): Phrase | undefined {
  const clips = project.clips.filter((clip) => clip.trackId === track.id && clip.notes.length > 0);
  const clip = clips.find((each) => each.id === playingClipId) ?? clips[0];
  const { tempo, timeSig, swing } = project;
  return clip && { tempo, timeSig, swing, lengthBars: clip.lengthBars, notes: clip.notes };
}

export interface PresetSource {
  id: string;
  name: string;
  revision: number;
}

export function linkTo({ id, name, revision }: PresetSource, data: PresetData): PresetLink {
  return { presetRef: id, presetStamp: { name, revision, digest: editDigest(data) } };
}
