import { channelsOf } from './palette';

export function withAlpha(hex: string, alpha: number): string {
  return `rgba(${channelsOf(hex).join(', ')}, ${alpha})`;
}

/** The solid colour of `hex` laid over `ground` at the given opacity. */
export function blend(hex: string, ground: string, opacity: number): string {
  const under = channelsOf(ground);
  const mixed = channelsOf(hex).map((channel, index) => Math.round(channel * opacity + under[index]! * (1 - opacity)));
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** WCAG 2 relative luminance. */
function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Black or white, whichever reads better on the ground. One of them always reaches 4.5:1. */
export function inkOn(ground: string): string {
  return contrast(ground, '#000000') >= contrast(ground, '#FFFFFF') ? '#000000' : '#FFFFFF';
}
