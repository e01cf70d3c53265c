import { deviceOf } from '@/src/devices/catalog';
import { Refusal } from '@/src/music/refusal';
import { FLAT_EQ, newLayer, newSlot } from '@/src/project/create';
import { EMPTY_PAD, type SampleRef } from '@/src/project/schema';

import { CHAINS } from '../categories';
import { counted, devicesSummary, patternSummary, sampleSummary, type LibraryEntry } from '../entries';
import { partOf, simplest, unplaced, type LayerSound, type PresetData } from '../sound';
import { FACTORY_DRUM_SETS } from './drumSets';
import { FACTORY_EFFECTS } from './effects';
import { FACTORY_INSTRUMENTS } from './instruments';
import { FACTORY_PATTERNS } from './patterns';
import { FACTORY_SAMPLES } from './samples';
import type {
  FactoryDrumSet,
  FactoryEffect,
  FactoryInstrument,
  FactoryLayer,
  FactoryPattern,
  FactorySample,
  FactorySlot,
} from './types';

/** Gives the factory sample with that id, once it has been copied into the audio store. */
export type AdoptSample = (id: string) => Promise<SampleRef>;

export interface FactoryPreset {
  entry: LibraryEntry & { revision: number };
  /** Changes whenever the sound does. */
  definition: unknown;
  build(adopt: AdoptSample): Promise<PresetData>;
}

type Named = { id: string; name: string; tags?: string[]; revision?: number };

function entryFields({ id, name, tags = [], revision = 1 }: Named) {
  return { id, name, tags, revision, updatedAt: '', factory: true as const };
}

const slotSound = ({ type, params }: FactorySlot) => unplaced(newSlot(type, params));

async function layerSound(
  { device, params, wavetable, sample }: FactoryLayer,
  adopt: AdoptSample,
): Promise<LayerSound> {
  const fields = { ...(wavetable && { wavetable }), ...(sample && { sample: await adopt(sample) }) };
  return unplaced(newLayer(device, params, fields));
}

function instrument(definition: FactoryInstrument): FactoryPreset {
  const { category, layers, inserts = [], eq } = definition;
  const summary = devicesSummary(layers.map((layer) => layer.device));
  return {
    entry: { ...entryFields(definition), kind: 'instrument', category, summary },
    definition,
    async build(adopt) {
      const sounds = await Promise.all(layers.map((layer) => layerSound(layer, adopt)));
      const part = { layers: sounds, inserts: inserts.map(slotSound), noteEffects: [], eq: { ...FLAT_EQ, ...eq } };
      return simplest({ form: 'part', part });
    },
  };
}

function drumSet(definition: FactoryDrumSet): FactoryPreset {
  const summary = counted(definition.pads.filter(Boolean).length, 'pad');
  return {
    entry: { ...entryFields(definition), kind: 'drumset', category: definition.category, summary },
    definition,
    async build(adopt) {
      const pads = definition.pads.map(async (pad) => ({
        ...EMPTY_PAD,
        ...pad,
        sample: pad && (await adopt(pad.sample)),
      }));
      return {
        form: 'layer',
        layer: unplaced(newLayer('drums', definition.params, { pads: await Promise.all(pads) })),
      };
    },
  };
}

function effect(definition: FactoryEffect): FactoryPreset {
  const types = definition.slots.map((slot) => slot.type);
  const category = types.length === 1 ? deviceOf(types[0]!).name : CHAINS;
  return {
    entry: {
      ...entryFields(definition),
      kind: 'effect',
      form: types.length === 1 ? 'slot' : 'chain',
      category,
      summary: devicesSummary(types),
    },
    definition,
    build: async () => simplest({ form: 'chain', slots: definition.slots.map(slotSound) }),
  };
}

function pattern(definition: FactoryPattern, sounds: FactoryPreset[]): FactoryPreset {
  const { category, tempo, swing = 0, rows, mfx = [] } = definition;
  const presets = rows.map((row) => sounds.find(({ entry }) => entry.id === row.preset));
  return {
    entry: { ...entryFields(definition), kind: 'pattern', category, summary: patternSummary(tempo, rows.length) },
    definition: [definition, presets.map((preset) => preset?.definition)],
    async build(adopt) {
      const built = rows.map(async ({ track, name, lengthBars, notes, volume = 0, pan = 0, sends }, index) => {
        const preset = presets[index];
        if (!preset) throw new Refusal(`The sound of “${name}” is missing`);
        const part = partOf(await preset.build(adopt));
        const mix = { volume, pan, sends: sends ?? ([0, 0] as [number, number]) };
        return { track, name, ...mix, part, clip: { name, lengthBars, notes } };
      });
      const feel = { tempo, swing, timeSig: '4/4' };
      return { form: 'pattern', pattern: { ...feel, rows: await Promise.all(built), mfx: mfx.map(slotSound) } };
    },
  };
}

function sampleEntry(sample: FactorySample): LibraryEntry {
  return { ...entryFields(sample), kind: 'sample', category: sample.category, summary: sampleSummary(sample) };
}

const SOUNDS = [...FACTORY_DRUM_SETS.map(drumSet), ...FACTORY_INSTRUMENTS.map(instrument)];
const PRESETS = [...SOUNDS, ...FACTORY_EFFECTS.map(effect), ...FACTORY_PATTERNS.map((each) => pattern(each, SOUNDS))];

export const FACTORY_PRESET_BY_ID = new Map(PRESETS.map((preset) => [preset.entry.id, preset]));
export const FACTORY_SAMPLE_BY_ID = new Map(FACTORY_SAMPLES.map((sample) => [sample.id, sample]));

export const FACTORY_ENTRIES: LibraryEntry[] = [
  ...PRESETS.map(({ entry }) => entry),
  ...FACTORY_SAMPLES.map(sampleEntry),
];
export const FACTORY_ENTRY_BY_ID = new Map(FACTORY_ENTRIES.map((entry) => [entry.id, entry]));
