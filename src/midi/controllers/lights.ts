import { encodeMidi, MAX_DATA } from '../messages';
import type { Control, ControllerProfile } from './profile';

/** Indexes into the palette that all four controllers share. */
export const COLOR = { off: 0, grey: 1, white: 3, red: 5, orange: 9, yellow: 13, green: 21, sky: 37, blue: 45 };

/** Each hue in the palette is followed by darker shades of itself. */
export const dim = (color: number) => (color === COLOR.white ? COLOR.grey : color + 2);

const PALETTE_HUES = [0, 30, 55, 90, 120, 135, 150, 175, 200, 215, 240, 270, 300, 335];
const SHADES_PER_HUE = 4;
const GREY_CHROMA = 32;

export function nearestColor(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < GREY_CHROMA) return COLOR.white;
  const hue = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const closeness = PALETTE_HUES.map((degrees) => Math.cos(hue - (degrees * Math.PI) / 180));
  return COLOR.red + SHADES_PER_HUE * closeness.indexOf(Math.max(...closeness));
}

export interface Light {
  color: number;
  animation?: { kind: 'blink' | 'pulse'; color: number };
  /** For lamps of one colour. */
  on?: boolean;
  /** For a knob's ring, 0 to 1. */
  position?: number;
}

export const DARK: Light = { color: COLOR.off };

/** Bright when on, and dim otherwise so that the button can be found on a dark stage. */
export function toggleLight(on: boolean, color: number): Light {
  return { color: on ? color : dim(color), on };
}

export function lightMessages(profile: ControllerProfile, control: Control, light: Light): number[][] {
  const set = (value: number, channel = control.channel) => encodeMidi(control.message, channel, control.number, value);
  switch (control.lamp) {
    case 'none':
      return [];
    case 'onOff':
      return [set(light.on ? 1 : 0)];
    case 'ring':
      return [set(Math.round((light.position ?? 0) * MAX_DATA))];
    case 'palette': {
      const { color, animation } = light;
      return animation ? [set(color), set(animation.color, profile.animationChannels[animation.kind])] : [set(color)];
    }
  }
}
