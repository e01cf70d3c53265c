import { EMPTY_PAD, type Pad } from '../schema/samples';

export type PadSettings = Partial<Omit<Pad, 'sample'>>;

/** The smallest share of a sample that trimming leaves. */
const MIN_TRIMMED = 0.001;

export type TrimEdge = 'trimStart' | 'trimEnd';

/** A trim point stops short of the other one, so the pad always has something to play. */
export function trimmedTo(pad: Pad, edge: TrimEdge, share: number): number {
  return edge === 'trimStart'
    ? Math.max(0, Math.min(share, pad.trimEnd - MIN_TRIMMED))
    : Math.min(1, Math.max(share, pad.trimStart + MIN_TRIMMED));
}

export function changePad(pads: Pad[], index: number, settings: PadSettings): void {
  const pad = pads[index];
  if (!pad) return;
  const { trimStart, trimEnd, ...others } = settings;
  Object.assign(pad, others);
  if (trimStart !== undefined) pad.trimStart = trimmedTo(pad, 'trimStart', trimStart);
  if (trimEnd !== undefined) pad.trimEnd = trimmedTo(pad, 'trimEnd', trimEnd);
}

/** The lock belongs to the place, and is not pasted. */
export function pastePad(pads: Pad[], index: number, copied: Pad): void {
  const pad = pads[index];
  if (pad) pads[index] = { ...copied, locked: pad.locked };
}

export function swapPads(pads: Pad[], first: number, second: number): void {
  const [firstPad, secondPad] = [pads[first], pads[second]];
  if (!firstPad || !secondPad) return;
  pads[first] = secondPad;
  pads[second] = firstPad;
}

export function clearPad(pads: Pad[], index: number): void {
  if (pads[index]) pads[index] = { ...EMPTY_PAD };
}
