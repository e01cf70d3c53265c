/** The colours of tracks and clips, ordered so that neighbouring tracks differ. A project stores an index. */
export const SWATCHES = [
  { name: 'Coral', hex: '#FF6B57' },
  { name: 'Orange', hex: '#FF9500' },
  { name: 'Green', hex: '#34C759' },
  { name: 'Sky', hex: '#32ADE6' },
  { name: 'Purple', hex: '#AF52DE' },
  { name: 'Rose', hex: '#FF2D55' },
  { name: 'Mint', hex: '#00C7BE' },
  { name: 'Yellow', hex: '#F5C400' },
  { name: 'Indigo', hex: '#5856D6' },
  { name: 'Pink', hex: '#FF7EB6' },
  { name: 'Lime', hex: '#9BCB2D' },
  { name: 'Blue', hex: '#3D8BFF' },
  { name: 'Sand', hex: '#C9975B' },
  { name: 'Magenta', hex: '#E040C0' },
  { name: 'Teal', hex: '#1FA39A' },
  { name: 'Lavender', hex: '#A08CFF' },
  { name: 'Red', hex: '#E5372D' },
  { name: 'Grey', hex: '#8E8E93' },
] as const;

export function swatch(index: number): string {
  return (SWATCHES[index] ?? SWATCHES[0]).hex;
}
