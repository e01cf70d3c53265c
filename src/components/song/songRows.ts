import { isPlacement, type Region } from '@/src/project/edits/song';
import { memoized } from '@/src/project/lookup';
import type { AutomationLane, Project, Track } from '@/src/project/schema';
import { resolveTarget, type ResolvedParam } from '@/src/project/targets';

export type RowContent =
  | { kind: 'scenes' }
  | { kind: 'track'; track: Track }
  | { kind: 'deckB' }
  | { kind: 'automation'; lane: AutomationLane; param: ResolvedParam; track?: Track };

/** `top` and `height` are in heights of a track's lane. */
export type SongRow = RowContent & { key: string; top: number; height: number };
export type AutomationRow = Extract<SongRow, { kind: 'automation' }>;

const HEIGHTS = { scenes: 0.8, track: 1, deckB: 0.8, automation: 1.4 };
/** Of a lane's height, above its highest value and below its lowest. */
const CURVE_INSET = 0.12;

/** Tracks that have a sound or a clip, each followed by its automation; then deck B and the master's automation. */
export const songRows = memoized((project: Project): SongRow[] => {
  const withClips = new Set(project.clips.map((clip) => clip.trackId));
  const lanesOf = (track?: Track) =>
    project.automation.flatMap((lane) => {
      const param = lane.trackId === track?.id && resolveTarget(project, lane.target);
      return param ? [{ kind: 'automation' as const, key: lane.id, lane, param, track }] : [];
    });
  const contents: (RowContent & { key: string })[] = [
    { kind: 'scenes', key: 'scenes' },
    ...project.tracks.flatMap((track) => [
      ...(track.layers.length > 0 || withClips.has(track.id) ? [{ kind: 'track' as const, key: track.id, track }] : []),
      ...lanesOf(track),
    ]),
    { kind: 'deckB', key: 'deckB' },
    ...lanesOf(),
  ];
  let bottom = 0;
  return contents.map((content) => {
    const top = bottom;
    bottom += HEIGHTS[content.kind];
    return { ...content, top, height: HEIGHTS[content.kind] };
  });
});

export const rowsHeight = (rows: readonly SongRow[]): number => rows.reduce((sum, row) => sum + row.height, 0);

export function rowAt(rows: readonly SongRow[], place: number): SongRow | undefined {
  return rows.find((row) => place >= row.top && place < row.top + row.height);
}

export function regionsOfRow(project: Project, row: RowContent): Region[] {
  if (row.kind === 'track') return project.arrangement.filter((placement) => placement.trackId === row.track.id);
  return row.kind === 'deckB' ? project.deckBLane : [];
}

export function rowOfRegion(rows: readonly SongRow[], region: Region): SongRow | undefined {
  return rows.find((row) => row.key === (isPlacement(region) ? region.trackId : 'deckB'));
}

export function rowOfTarget(rows: readonly SongRow[], target: string): AutomationRow | undefined {
  return rows.find((row): row is AutomationRow => row.kind === 'automation' && row.lane.target === target);
}

/** How far down its lane a value lies, 0 to 1. */
export const depthOfValue = (value: number): number => CURVE_INSET + (1 - value) * (1 - 2 * CURVE_INSET);

export const valueOfDepth = (depth: number): number => 1 - (depth - CURVE_INSET) / (1 - 2 * CURVE_INSET);
