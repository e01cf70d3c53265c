import { sceneStretches, stretchesWithin } from '@/src/project/edits/patternLane';
import { isPlacement, loopTicksOf, songEndTick, type Region } from '@/src/project/edits/song';
import { overlaps, rangeOfBars, type TickRange } from '@/src/project/edits/spans';
import { clipById } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import { swatch } from '@/src/theme/swatches';

import type { Block } from './regionPaths';
import { regionsOfRow, type RowContent } from './songRows';

const GREY = swatch(17);

const sceneName = (project: Project, scene: number) => project.patterns[scene]?.name ?? '';

export function blockOf(project: Project, region: Region): Block {
  const clip = isPlacement(region) ? clipById(project, region.clipId) : undefined;
  return {
    ...rangeOfBars(region, project.timeSig),
    key: region.id,
    name: isPlacement(region) ? (clip?.name ?? '') : sceneName(project, region.scene),
    color: clip ? swatch(clip.color) : GREY,
    offsetTick: region.offsetTick,
    loopTicks: loopTicksOf(project, region),
    notes: clip?.notes,
  };
}

export function blocksOfRow(project: Project, row: RowContent, shown: TickRange): Block[] {
  if (row.kind !== 'scenes') {
    return regionsOfRow(project, row)
      .filter((region) => overlaps(rangeOfBars(region, project.timeSig), shown))
      .map((region) => blockOf(project, region))
      .sort((a, b) => a.startTick - b.startTick);
  }
  return stretchesWithin(sceneStretches(project), { startTick: 0, endTick: songEndTick(project) })
    .filter((stretch) => overlaps(stretch, shown))
    .map(({ scene, ...range }) => ({
      ...range,
      key: String(range.startTick),
      name: sceneName(project, scene),
      color: GREY,
      offsetTick: 0,
      loopTicks: Infinity,
    }));
}
