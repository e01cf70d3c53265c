const ROOT_KEY = 60;

/** The pitch, in fractional semitones, of each of the 128 keys. Middle C is the root and keeps its pitch. */
export function keyPitches(cents: readonly number[]): number[] {
  const period = cents.at(-1) ?? 1200;
  return Array.from({ length: 128 }, (_, key) => {
    const periods = Math.floor((key - ROOT_KEY) / cents.length);
    const degree = key - ROOT_KEY - periods * cents.length;
    return ROOT_KEY + (periods * period + (cents[degree - 1] ?? 0)) / 100;
  });
}
