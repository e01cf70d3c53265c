const light = {
  page: '#FFFFFF',
  grouped: '#F2F2F7',
  card: '#FFFFFF',
  /** A quiet area on the page: a canvas, an empty cell. */
  well: '#F2F2F7',
  fill: '#E5E5EA',
  /** What stands proud of a fill: the chosen segment. */
  raised: '#FFFFFF',
  ink: '#000000',
  muted: '#636366',
  hairline: '#C6C6C8',
  accent: '#0070EB',
  accentText: '#005AC4',
  /** The accent as a pale ground, behind a selected tool. */
  wash: '#E0EEFF',
  danger: '#DC2A20',
  dangerText: '#C1170F',
  solo: '#FFCC00',
  range: '#FFCC00',
  good: '#34C759',
  /** Text and icons on `accent` and `danger`. */
  onAccent: '#FFFFFF',
  /** Text and icons on `solo`, `range` and `good`. */
  onBright: '#000000',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  page: '#000000',
  grouped: '#000000',
  card: '#1C1C1E',
  well: '#161618',
  fill: '#2C2C2E',
  raised: '#5A5A5E',
  ink: '#FFFFFF',
  muted: '#A1A1A6',
  hairline: '#38383A',
  accent: '#0A70EA',
  accentText: '#5AAEFF',
  wash: '#0B2748',
  dangerText: '#FF7A70',
  solo: '#FFD60A',
  good: '#30D158',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channelsOf(hex).join(' ')]));
}
