import type { ParamValues } from '@/src/devices/params';
import type { Note, Pad, TrackEq } from '@/src/project/schema';

import type { DrumSetCategory, InstrumentCategory } from '../categories';

interface FactoryItem {
  /** Letters, digits and dashes, unique among all factory content. Projects remember it, so it never changes. */
  id: string;
  name: string;
  tags?: string[];
}

/**
 * The bundled, read-only file `<id>.wav`. It is copied into the audio store before a project or a preset uses it,
 * so that an update of the app cannot change an old song.
 */
export interface FactorySample extends FactoryItem {
  /** Its folder in the Browser, such as “Kicks” or “Loops”. */
  category: string;
  durationSec: number;
  warpBpm?: number;
  /** The first frame of each slice. */
  slices?: number[];
}

/** `sample` is a factory sample's id. The other settings default to those of an empty pad. */
export type FactoryPad = { sample: string } & Partial<Omit<Pad, 'sample' | 'locked'>>;

/** Parameters that are left out take the catalog's defaults. */
export interface FactoryLayer {
  device: string;
  params?: ParamValues;
  wavetable?: { factory: string };
  /** A factory sample's id, for the sampler. */
  sample?: string;
}

export interface FactorySlot {
  type: string;
  params?: ParamValues;
}

interface FactoryPresetItem extends FactoryItem {
  /** 1 unless given. Raise it when the sound or its samples change: previews renew, and projects are offered it. */
  revision?: number;
}

/** One layer with no inserts and no EQ is a layer preset; anything more is a whole part. */
export interface FactoryInstrument extends FactoryPresetItem {
  category: InstrumentCategory;
  layers: FactoryLayer[];
  inserts?: FactorySlot[];
  eq?: Partial<TrackEq>;
}

export interface FactoryDrumSet extends FactoryPresetItem {
  category: DrumSetCategory;
  params?: ParamValues;
  /** Sixteen, in the order of `PAD_ROLES`. */
  pads: (FactoryPad | null)[];
}

/** One slot is filed under its effect's name, and several under “Chains”. */
export interface FactoryEffect extends FactoryPresetItem {
  slots: FactorySlot[];
}

export interface FactoryPatternRow {
  track: number;
  /** Of the track and its clip. */
  name: string;
  /** The id of a factory instrument or drum set. */
  preset: string;
  lengthBars: number;
  notes: Note[];
  volume?: number;
  pan?: number;
  /** To the reverb and the delay of a new project. */
  sends?: [number, number];
}

/** In 4/4. */
export interface FactoryPattern extends FactoryPresetItem {
  /** A style, such as “House”. */
  category: string;
  tempo: number;
  swing?: number;
  rows: FactoryPatternRow[];
  mfx?: FactorySlot[];
}
