import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES, cssVariables } from './src/theme/palette';

const token = (name: string) => `rgb(var(--${name}) / <alpha-value>)`;

export default {
  content: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, token(name)])),
      // As text, these two need a different shade from their fills to stay readable.
      textColor: { accent: token('accentText'), danger: token('dangerText') },
      borderRadius: { group: '10px', tool: '12px', prompt: '14px', dialog: '20px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': cssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
