import { View } from 'react-native';

import { attempt, Button, Label, RoundButton } from '@/src/components/controls';
import { useEntry } from '@/src/hooks/useLibrary';
import { useProject } from '@/src/hooks/useProject';
import type { LibraryEntry } from '@/src/library/entries';
import { KINDS_FOR, trackOfDestination, type Destination } from '@/src/library/placing';

import { hear, load, stopTrying } from './browse';
import { useView, useVisit } from './browserView';

/** Steps through the listed sounds while the track plays them. */
export function TryBar({ entries, to }: { entries: readonly LibraryEntry[]; to: Destination }) {
  const visit = useVisit();
  const entry = useEntry(useView((view) => view.openId));
  const track = useProject((project) => trackOfDestination(project, to)?.name);
  if (!entry) return null;

  const step = (by: number) => {
    const fitting = entries.filter((each) => !each.problem && KINDS_FOR[to.type].includes(each.kind));
    const next = fitting.at((fitting.indexOf(entry) + by) % fitting.length);
    if (next) void attempt(() => hear(visit, next));
  };

  return (
    <View testID="try-bar" className="flex-row items-center gap-1 border-t border-hairline/60 bg-page py-1.5 pl-1 pr-3">
      <RoundButton kind="plain" icon="close" label="Stop trying" onPress={() => stopTrying(visit)} />
      <View role="status" className="flex-1">
        <Label variant="tool" weight="semibold" tone="accent" numberOfLines={1}>
          {track ? `Trying on ${track}` : 'Trying in the mix'}
        </Label>
        <Label variant="callout" weight="semibold" numberOfLines={1}>
          {entry.name}
        </Label>
      </View>
      <RoundButton icon="up" label="Try the previous" onPress={() => step(-1)} />
      <RoundButton icon="down" label="Try the next" onPress={() => step(1)} />
      <Button kind="accent" title="Load" className="ml-1" onPress={() => attempt(() => load(visit, entry))} />
    </View>
  );
}
