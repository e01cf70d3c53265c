import { centsOfRatio, filledOut } from './tuning';

export interface Scale {
  name: string;
  cents: number[];
}

const scale = (name: string, cents: number[]): Scale => ({ name, cents: filledOut(cents) });
const ratios = (...values: number[]) => values.map(centsOfRatio);

function equalSteps(count: number, period = 1200): number[] {
  return Array.from({ length: count }, (_, step) => ((step + 1) * period) / count);
}

/** Eleven fifths, from E♭ up to G♯, each narrowed from pure by so many cents. */
function chainOfFifths(narrowings: number[]): number[] {
  const fromEFlat = [0];
  for (const narrowing of narrowings) fromEFlat.push(fromEFlat.at(-1)! + centsOfRatio(3 / 2) - narrowing);
  const degrees = fromEFlat.map((cents) => (cents - fromEFlat[3]! + 3600) % 1200).sort((a, b) => a - b);
  return [...degrees.slice(1), 1200];
}

const SYNTONIC_COMMA = centsOfRatio(81 / 80);
const PYTHAGOREAN_COMMA = centsOfRatio(3 ** 12 / 2 ** 19);
const tempered = (fifths: string, cents: number) => chainOfFifths([...fifths].map((mark) => Number(mark) * cents));

export const FACTORY_SCALES: readonly Scale[] = [
  scale('Just intonation', ratios(16 / 15, 9 / 8, 6 / 5, 5 / 4, 4 / 3, 45 / 32, 3 / 2, 8 / 5, 5 / 3, 9 / 5, 15 / 8, 2)),
  scale('Pythagorean', tempered('00000000000', 0)),
  scale('Quarter-comma meantone', tempered('11111111111', SYNTONIC_COMMA / 4)),
  scale('Werckmeister III', tempered('00011100100', PYTHAGOREAN_COMMA / 4)),
  scale('Vallotti', tempered('00111111000', PYTHAGOREAN_COMMA / 6)),
  scale('Maqam Rast', [100, 200, 300, 350, 500, 600, 700, 800, 900, 1000, 1050, 1200]),
  scale('Harmonics 12 to 24', ratios(...Array.from({ length: 12 }, (_, step) => (13 + step) / 12))),
  scale('Bohlen–Pierce', equalSteps(13, centsOfRatio(3))),
  ...[5, 7, 19, 22, 24, 31].map((count) => scale(`${count} equal steps`, equalSteps(count))),
];

export const EQUAL_TEMPERAMENT = scale('Equal temperament', equalSteps(12));
