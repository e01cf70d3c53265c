import { View } from 'react-native';

import { activation, Label } from '@/src/components/controls';
import { swatch } from '@/src/theme/swatches';

import type { RowContent, SongRow } from './songRows';

export function rowTitle(row: RowContent): string {
  if (row.kind === 'track') return row.track.name;
  if (row.kind === 'automation') return row.param.spec.label;
  return row.kind === 'scenes' ? 'Scenes' : 'Deck B';
}

function spokenTitle(row: RowContent): string {
  if (row.kind !== 'automation') return `${rowTitle(row)} lane`;
  const count = row.lane.points.length;
  return `${row.param.owner.title} · ${rowTitle(row)} automation, ${count} ${count === 1 ? 'point' : 'points'}`;
}

interface RowTitlesProps {
  rows: readonly SongRow[];
  scale: number;
  onOpen: (row: SongRow) => void;
}

export function RowTitles({ rows, scale, onOpen }: RowTitlesProps) {
  return rows.map((row) => (
    <View
      key={row.key}
      {...activation(() => onOpen(row))}
      aria-label={spokenTitle(row)}
      className="absolute inset-x-0 flex-row items-center gap-1.5 border-b border-r border-fill pl-2 pr-1"
      style={{ top: row.top * scale, height: row.height * scale }}
    >
      <View
        className="h-3/5 w-1 rounded-full"
        style={row.kind === 'track' && { backgroundColor: swatch(row.track.color) }}
      />
      <View className="flex-1">
        <Label
          variant={row.kind === 'track' ? 'caption' : 'tool'}
          weight="semibold"
          tone={row.kind === 'track' || row.kind === 'automation' ? 'ink' : 'muted'}
          numberOfLines={2}
          className="text-left"
        >
          {rowTitle(row)}
        </Label>
        {row.kind === 'automation' && (
          <Label variant="tool" tone="muted" numberOfLines={2} className="text-left">
            {row.track ? row.param.owner.spec.name : row.param.owner.title}
          </Label>
        )}
      </View>
    </View>
  ));
}
