import { deviceOf } from '@/src/devices/catalog';

import { isPreset, type LibraryRecord, type RecordKind } from './records';
import { layersOf, slotsOf, type PresetData, type PresetForm } from './sound';

/** What a list needs to know of a record or of factory content. The whole library's entries stay in memory. */
export interface LibraryEntry {
  id: string;
  kind: RecordKind;
  name: string;
  category: string;
  tags: string[];
  /** A few words on what it is, such as “Synth + Sampler” or “1.2 s”. */
  summary: string;
  /** Empty for factory content. */
  updatedAt: string;
  deletedAt?: string;
  factory?: true;
  form?: PresetForm;
  revision?: number;
  filePath?: string;
  /** Why its record cannot be opened. Such a record is never changed, only deleted by choice. */
  problem?: string;
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatLength(seconds: number): string {
  if (seconds < 59.95) return `${seconds.toFixed(seconds < 1 ? 2 : 1)} s`;
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function devicesSummary(types: string[]): string {
  return types.map((type) => deviceOf(type).name).join(' + ');
}

export function patternSummary(tempo: number, tracks: number): string {
  return `${Math.round(tempo)} BPM · ${counted(tracks, 'track')}`;
}

export function sampleSummary({ durationSec, warpBpm }: { durationSec: number; warpBpm?: number }): string {
  return formatLength(durationSec) + (warpBpm ? ` · ${Math.round(warpBpm)} BPM` : '');
}

function soundSummary(data: PresetData): string {
  if (data.form === 'pattern') return patternSummary(data.pattern.tempo, data.pattern.rows.length);
  const [first, ...others] = layersOf(data);
  if (first?.pads && others.length === 0) return counted(first.pads.filter((pad) => pad.sample).length, 'pad');
  return devicesSummary([...layersOf(data).map((layer) => layer.device), ...slotsOf(data).map((slot) => slot.type)]);
}

export function entryOf(record: LibraryRecord): LibraryEntry {
  const { id, kind, name, tags, updatedAt, deletedAt } = record;
  const entry = { id, kind, name, tags, updatedAt, deletedAt, category: '' };
  if (isPreset(record)) {
    const { category, revision, data } = record;
    return { ...entry, category, revision, form: data.form, summary: soundSummary(data) };
  }
  if (record.kind === 'tuning') return { ...entry, summary: counted(record.cents.length, 'note') };
  const stored = { ...entry, filePath: record.filePath };
  if (record.kind === 'sample') return { ...stored, summary: sampleSummary(record) };
  if (record.kind === 'bank') return { ...stored, summary: counted(record.presetCount, 'preset') };
  return { ...stored, summary: counted(record.frames, 'frame') };
}
