import type { Wave } from '../waves';

export interface Program {
  /** Stored in files. It comes from the name, so a program is never renamed. */
  key: string;
  name: string;
  family: string;
  wave: Wave;
}

export type NamedWaves = [name: string, wave: Wave][];

export function family(name: string, waves: NamedWaves): Program[] {
  return waves.map(([programName, wave]) => ({
    key: programName
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, '-')
      .replace(/-$/, ''),
    name: programName,
    family: name,
    wave,
  }));
}

/** Names the waves “Stem 1”, “Stem 2” and so on. */
export function numbered<T>(stem: string, settings: readonly T[], waveOf: (setting: T) => Wave): NamedWaves {
  return settings.map((setting, index) => [`${stem} ${index + 1}`, waveOf(setting)]);
}

export function named<T>(settings: Record<string, T>, waveOf: (setting: T) => Wave): NamedWaves {
  return Object.entries(settings).map(([name, setting]) => [name, waveOf(setting)]);
}

export const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
