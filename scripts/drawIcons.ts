// Draws the app's icons into assets/. Run it after changing the drawing: npx tsx scripts/drawIcons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { swatch } from '@/src/theme/swatches';

import { ROOT } from './paths';
import { findProgram } from './programs';
import { runScript } from './runScript';

/** A corner of the grid, with one clip playing on each track. `share` is how much of the picture it fills. */
function drawing(share: number, ground: string): string {
  const playingScenes = [0, 2, 1];
  const cells = [0, 2, 3].flatMap((color, track) =>
    [0, 1, 2].map((scene) => {
      const playing = playingScenes[track] === scene;
      const mark = '<path d="M12 10v11l9-5.5z" stroke="#000" stroke-width="2" stroke-linejoin="round"/>';
      const pad = `<rect width="31" height="31" rx="7" fill="${swatch(color)}" opacity="${playing ? 1 : 0.35}"/>`;
      return `<g transform="translate(${track * 34.5} ${scene * 34.5})">${pad}${playing ? mark : ''}</g>`;
    }),
  );
  const [side, corner] = [100 / share, 50 - 50 / share];
  return `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${corner} ${corner} ${side} ${side}">${cells.join('')}</svg>`;
}

const PICTURES = [
  { file: 'icon.png', size: 1024, share: 0.68, ground: '#111113' },
  // Android masks all but a circle in the middle.
  { file: 'adaptive-icon.png', size: 1024, share: 0.44, ground: 'transparent' },
  { file: 'splash.png', size: 512, share: 1, ground: 'transparent' },
  { file: 'favicon.png', size: 96, share: 0.86, ground: '#111113' },
];

runScript(async () => {
  const executablePath = process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser');
  const browser = await chromium.launch({ executablePath });
  for (const { file, size, share, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(drawing(share, ground));
    await page.screenshot({ path: path.join(ROOT, 'assets', file), omitBackground: ground === 'transparent' });
  }
  await browser.close();
});
