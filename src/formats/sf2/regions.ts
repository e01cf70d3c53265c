import {
  bankSample,
  presetRows,
  unreadableBank,
  type Bank,
  type BankPreset,
  type BankSample,
  type Table,
} from './bank';
import {
  ATTENUATION_SHARE,
  DEFAULT_MODULATORS,
  Generator,
  GENERATOR_COUNT,
  GENERATOR_DEFAULTS,
  INSTRUMENT_ONLY,
  type Modulator,
} from './generators';

const MAX_REGIONS = 8192;
const MAX_MODULATORS = 64;
/** Bounds the work that a damaged table can cause. Real presets need a small part of it. */
const MAX_ROWS_READ = 2_000_000;
const WHOLE_RANGE = 0x7f00;

type Range = [low: number, high: number];

/** One sample as a preset plays it, with the preset's, the instrument's and the global zones folded together. */
export interface Region {
  keys: Range;
  velocities: Range;
  sample: BankSample;
  /** By generator number. */
  generators: number[];
  /** Their effects add up. */
  modulators: Modulator[];
}

interface Zone {
  generators: Map<number, number>;
  /** Keyed so that a more local modulator replaces an equal one. */
  modulators: Map<string, Modulator>;
}

/** Presets and instruments have tables of the same shape. */
interface Level {
  headers: Table;
  /** Where a header holds the number of its first zone. */
  firstZoneOffset: number;
  zones: Table;
  generators: Table;
  modulators: Table;
  /** The generator that ends a zone. A first zone without it is global. */
  target: number;
  defaults: readonly Modulator[];
}

const modulatorKey = ({ source, destination, amountSource }: Modulator) => `${source} ${destination} ${amountSource}`;

function rangeOf(generator: number, ...zones: Zone[]): Range {
  const ranges = zones.map((zone) => zone.generators.get(generator) ?? WHOLE_RANGE);
  return [Math.max(...ranges.map((range) => range & 0xff)), Math.min(...ranges.map((range) => (range >> 8) & 0xff))];
}

function summedGenerators(preset: Zone, instrument: Zone): number[] {
  return Array.from({ length: GENERATOR_COUNT }, (_, number) => {
    const base = instrument.generators.get(number) ?? GENERATOR_DEFAULTS.get(number) ?? 0;
    const offset = INSTRUMENT_ONLY.has(number) ? 0 : (preset.generators.get(number) ?? 0);
    return (base + offset) * (number === Generator.attenuation ? ATTENUATION_SHARE : 1);
  });
}

class RegionReader {
  private rowsRead = 0;
  private readonly presets: Level;
  private readonly instruments: Level;

  constructor(private readonly bank: Bank) {
    const { phdr, pbag, pgen, pmod, inst, ibag, igen, imod } = bank.tables;
    this.presets = {
      headers: phdr,
      firstZoneOffset: 24,
      zones: pbag,
      generators: pgen,
      modulators: pmod,
      target: Generator.instrument,
      defaults: [],
    };
    this.instruments = {
      headers: inst,
      firstZoneOffset: 20,
      zones: ibag,
      generators: igen,
      modulators: imod,
      target: Generator.sample,
      defaults: DEFAULT_MODULATORS,
    };
  }

  regionsOf(presetIndex: number): Region[] {
    const regions: Region[] = [];
    for (const preset of this.zonesOf(this.presets, presetIndex)) {
      for (const instrument of this.zonesOf(this.instruments, preset.generators.get(Generator.instrument)! & 0xffff)) {
        const keys = rangeOf(Generator.keyRange, preset, instrument);
        const velocities = rangeOf(Generator.velocityRange, preset, instrument);
        const sample = bankSample(this.bank, instrument.generators.get(Generator.sample)! & 0xffff);
        if (!sample || keys[0] > keys[1] || velocities[0] > velocities[1]) continue;
        const modulators = [...instrument.modulators.values(), ...preset.modulators.values()].filter(
          ({ amount, destination }) => amount !== 0 && destination < GENERATOR_COUNT,
        );
        regions.push({ keys, velocities, sample, generators: summedGenerators(preset, instrument), modulators });
        if (regions.length > MAX_REGIONS) throw unreadableBank(`A preset has at most ${MAX_REGIONS} zones.`);
      }
    }
    return regions;
  }

  /** The rows from the one that `owner`'s row names up to the one that its next row names. */
  private rowsOf(owner: Table, index: number, offset: number): number[] {
    const first = owner.row(index).getUint16(offset, true);
    const length = Math.max(0, owner.row(index + 1).getUint16(offset, true) - first);
    this.rowsRead += length;
    if (this.rowsRead > MAX_ROWS_READ) throw unreadableBank('Its preset tables are damaged.');
    return Array.from({ length }, (_, row) => first + row);
  }

  private zonesOf(level: Level, index: number): Zone[] {
    if (index >= level.headers.length) return [];
    let global: Zone = { generators: new Map(), modulators: new Map(level.defaults.map((m) => [modulatorKey(m), m])) };
    return this.rowsOf(level.headers, index, level.firstZoneOffset).flatMap((zoneIndex, place) => {
      const zone = this.zoneOver(global, level, zoneIndex);
      if (zone.generators.has(level.target)) return [zone];
      if (place === 0) global = zone;
      return [];
    });
  }

  private zoneOver(global: Zone, level: Level, zoneIndex: number): Zone {
    const zone: Zone = { generators: new Map(global.generators), modulators: new Map(global.modulators) };
    for (const index of this.rowsOf(level.zones, zoneIndex, 0)) {
      const row = level.generators.row(index);
      const number = row.getUint16(0, true);
      if (number < GENERATOR_COUNT) zone.generators.set(number, row.getInt16(2, true));
      if (number === level.target) break;
    }
    for (const index of this.rowsOf(level.zones, zoneIndex, 2).slice(0, MAX_MODULATORS)) {
      const row = level.modulators.row(index);
      const modulator = {
        source: row.getUint16(0, true),
        destination: row.getUint16(2, true),
        amount: row.getInt16(4, true),
        amountSource: row.getUint16(6, true),
        transform: row.getUint16(8, true),
      };
      zone.modulators.set(modulatorKey(modulator), modulator);
    }
    return zone;
  }
}

/** Null when the bank has no such preset. */
export function presetRegions(bank: Bank, wanted: Pick<BankPreset, 'bank' | 'program'>): Region[] | null {
  const index = presetRows(bank).findIndex(
    (preset) => preset.bank === wanted.bank && preset.program === wanted.program,
  );
  return index < 0 ? null : new RegionReader(bank).regionsOf(index);
}
