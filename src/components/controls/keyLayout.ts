export interface KeyPlace {
  pitch: number;
  black: boolean;
  left: number;
  width: number;
}

const BLACK_DEGREES = [1, 3, 6, 8, 10];
const WHITE_KEY_WIDTH = 44;
const BLACK_KEY_WIDTH = 0.66;
/** The share of the keyboard's height that black keys cover. */
export const BLACK_KEY_LENGTH = 0.58;

/** As many keys as fit, upwards from a C, white keys first. */
export function layOutKeys(lowestPitch: number, width: number): KeyPlace[] {
  const whiteCount = Math.max(7, Math.floor(width / WHITE_KEY_WIDTH));
  const whiteWidth = width / whiteCount;
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH;
  const whites: KeyPlace[] = [];
  const blacks: KeyPlace[] = [];
  for (let pitch = lowestPitch; whites.length < whiteCount && pitch <= 127; pitch++) {
    const edge = whites.length * whiteWidth;
    if (BLACK_DEGREES.includes(pitch % 12))
      blacks.push({ pitch, black: true, left: edge - blackWidth / 2, width: blackWidth });
    else whites.push({ pitch, black: false, left: edge, width: whiteWidth });
  }
  return [...whites, ...blacks];
}

/** `depth` runs from 0 at the back of the keys to 1 at the front, where they play loudest. */
export function keyAt(
  keys: readonly KeyPlace[],
  x: number,
  depth: number,
): { pitch: number; velocity: number } | undefined {
  const under = keys.filter(
    (key) => x >= key.left && x < key.left + key.width && (!key.black || depth < BLACK_KEY_LENGTH),
  );
  const key = under[under.length - 1];
  if (!key) return undefined;
  const along = Math.min(1, Math.max(0, key.black ? depth / BLACK_KEY_LENGTH : depth));
  return { pitch: key.pitch, velocity: Math.round(64 + 56 * along) };
}
