import type { LibraryEntry } from '@/src/library/entries';
import { FACTORY_PRESET_BY_ID } from '@/src/library/factory';
import type { Loadable } from '@/src/library/placing';
import { previewPathOf } from '@/src/library/recordFiles';
import {
  isPreset,
  newRecordFields,
  newSample,
  sampleRefOf,
  type LibraryRecord,
  type UserPreset,
} from '@/src/library/records';
import { kindOf, unplaced, type PresetData } from '@/src/library/sound';
import { newLayer } from '@/src/project/create';

import type { App } from '../app';
import { adoptFactorySample } from './factoryAudio';
import { libraryOf } from './state';

type PresetFields = Pick<UserPreset, 'name' | 'category' | 'tags' | 'data' | 'phrase'>;

export function newPreset({ name, category, tags, data, phrase }: PresetFields, id?: string): UserPreset {
  const fields = { ...newRecordFields(name, id), kind: kindOf(data) };
  const version = { revision: 1, savedAt: fields.createdAt, data, phrase };
  return { ...fields, ...version, category, tags, previewPath: previewPathOf(fields), earlier: [] };
}

/** Factory content comes as a record too, with its audio copied into the store. Call it while keeping audio. */
export async function readItem(app: App, entry: LibraryEntry): Promise<LibraryRecord> {
  if (!entry.factory) return libraryOf(app).read(entry);
  const preset = FACTORY_PRESET_BY_ID.get(entry.id);
  if (!preset) {
    const { sample, peak } = await adoptFactorySample(app, entry.id);
    return { ...newSample(sample, peak), id: entry.id, tags: entry.tags };
  }
  const data = await preset.build(async (id) => (await adoptFactorySample(app, id)).sample);
  return { ...newPreset({ ...entry, data }, entry.id), revision: preset.entry.revision };
}

export function blankInstrument(device: string): PresetData {
  return { form: 'layer', layer: unplaced(newLayer(device)) };
}

export function loadableOf(record: LibraryRecord): Loadable {
  if (isPreset(record)) {
    const { id, name, revision, data } = record;
    return { type: 'sound', data, source: { id, name, revision } };
  }
  const { name } = record;
  if (record.kind === 'sample') return { type: 'sample', sample: sampleRefOf(record) };
  if (record.kind === 'tuning') return { type: 'tuning', tuning: { name, cents: record.cents } };
  const { filePath } = record;
  const layer =
    record.kind === 'bank'
      ? newLayer('sf2', {}, { bank: { name, filePath, ...record.firstPreset } })
      : newLayer('wavetable', {}, { wavetable: { name, filePath, frames: record.frames } });
  return { type: 'sound', data: { form: 'layer', layer: unplaced(layer) } };
}
