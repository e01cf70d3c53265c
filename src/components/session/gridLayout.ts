import { LIMITS } from '@/src/music/limits';
import { TOUCH_TARGET } from '@/src/theme/metrics';

export type Zoom = 'whole' | 'close';

export interface GridLayout {
  zoom: Zoom;
  cellWidth: number;
  cellHeight: number;
  sceneWidth: number;
  /** Of the track headers above the cells, and of the stop buttons beneath. */
  barHeight: number;
  /** Whether cells are large enough for names and notes. */
  detailed: boolean;
  radius: number;
}

/** The space around each cell, which still counts as part of it for a finger. */
export const CELL_MARGIN = 1.5;
const EDGE = 6;
const SMALLEST_DETAILED = { width: 40, height: 32 };

function wholeLayout(width: number, height: number): GridLayout {
  const sceneWidth = width >= 1000 ? 104 : width >= 740 ? 76 : TOUCH_TARGET;
  const cellWidth = (width - sceneWidth - EDGE) / LIMITS.tracks;
  const cellHeight = Math.floor(((height - 2 * TOUCH_TARGET) / LIMITS.scenes) * 2) / 2;
  const detailed = cellWidth >= SMALLEST_DETAILED.width && cellHeight >= SMALLEST_DETAILED.height;
  return {
    zoom: 'whole',
    cellWidth,
    cellHeight,
    sceneWidth,
    barHeight: TOUCH_TARGET,
    detailed,
    radius: detailed ? 7 : 4,
  };
}

/** Without a choice, the whole grid shows wherever its names can be read. */
export function layOutGrid(width: number, height: number, choice: Zoom | null): GridLayout {
  const whole = wholeLayout(width, height);
  if (choice === 'whole' || (choice === null && whole.detailed)) return whole;
  const size = whole.detailed
    ? { cellWidth: 124, cellHeight: Math.max(72, whole.cellHeight), sceneWidth: 112 }
    : { cellWidth: 76, cellHeight: height < 360 ? 48 : 56, sceneWidth: 68 };
  return { ...whole, ...size, zoom: 'close', detailed: true, radius: 9 };
}
