import { levelled, spectrumOfLevels, type Saw, type Spectrum } from '../waves';

export type Program = { key: string; name: string; family: string } & ({ saws: Saw[] } | { spectrum(): Spectrum });

const family = 'Classic';

export const PROGRAMS: readonly Program[] = [
  { key: 'saw', name: 'Saw', family, saws: [{ shift: 0, gain: 1 }] },
  {
    key: 'square',
    name: 'Square',
    family,
    saws: [
      { shift: 0, gain: 0.6 },
      { shift: 0.5, gain: -0.6 },
    ],
  },
  { key: 'sine', name: 'Sine', family, spectrum: () => levelled(spectrumOfLevels((h) => Number(h === 1))) },
  {
    key: 'triangle',
    name: 'Triangle',
    family,
    spectrum: () => levelled(spectrumOfLevels((h) => Math.sin((h * Math.PI) / 2) / h ** 2)),
  },
];

const BY_KEY = new Map(PROGRAMS.map((program) => [program.key, program]));

export function programOf(key: unknown): Program {
  return BY_KEY.get(String(key)) ?? PROGRAMS[0]!;
}
