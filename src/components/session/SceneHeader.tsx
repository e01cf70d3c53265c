import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Label, activation } from '@/src/components/controls';
import { useColors } from '@/src/hooks/useColors';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';
import { patternAt, plainSceneName } from '@/src/project/edits/grid';
import { clipAt } from '@/src/project/lookup';

import { CELL_MARGIN, type GridLayout } from './gridLayout';
import { QueuedOutline } from './QueuedOutline';
import { StateMark } from './StateMark';
import type { GridGestures } from './useGridGestures';

interface SceneHeaderProps {
  scene: number;
  layout: GridLayout;
  gestures: GridGestures;
}

export const SceneHeader = memo(function SceneHeader({ scene, layout, gestures }: SceneHeaderProps) {
  const colors = useColors();
  const name = useProject((project) => patternAt(project, scene).name);
  const clipIds = useProject(
    useShallow((project) => project.tracks.map(({ index }) => clipAt(project, index, scene)?.id)),
  );
  const state = useLaunch(({ decks: [deck] }) => {
    if (deck.queuedScene === scene) return 'queued';
    const sounds = deck.tracks.some((player, track) => player.playingClipId === clipIds[track]);
    return deck.scene === scene && sounds ? 'playing' : 'stopped';
  });
  const onDeckB = useLaunch(({ decks }) => decks[1].scene === scene);

  const { sceneWidth, cellHeight, radius } = layout;
  const filled = clipIds.some(Boolean);
  const named = name !== plainSceneName(scene) && sceneWidth > 60 && cellHeight >= 20;
  const stacked = named && sceneWidth < 90 && cellHeight >= 44;
  const active = state !== 'stopped';

  return (
    <View
      {...activation(
        () => gestures.tapScene(scene),
        () => gestures.holdScene(scene),
      )}
      testID={`scene-${scene}`}
      aria-label={`Launch ${name}${onDeckB ? ', on deck B' : ''}, ${state}`}
      style={{ position: 'absolute', top: scene * cellHeight, width: sceneWidth, height: cellHeight }}
    >
      <View
        className={`absolute overflow-hidden px-1.5 ${stacked ? 'items-start justify-center gap-0.5' : 'flex-row items-center gap-1'} ${active ? 'bg-wash' : filled ? 'bg-fill/70' : ''}`}
        style={{
          top: CELL_MARGIN,
          bottom: CELL_MARGIN,
          left: sceneWidth > 60 ? 6 : 2,
          right: CELL_MARGIN + 1,
          borderRadius: radius,
        }}
      >
        {onDeckB && !active ? (
          <Label variant="tool" weight="bold" tone="accent">
            B
          </Label>
        ) : (
          <StateMark state={state} color={active ? colors.accentText : filled ? colors.muted : colors.hairline} />
        )}
        {cellHeight >= 14 && (
          <Label
            variant="tool"
            weight={filled ? 'semibold' : 'regular'}
            tone={active ? 'accent' : filled ? 'ink' : 'muted'}
            numberOfLines={stacked && cellHeight >= 54 ? 2 : 1}
            className="max-w-full shrink text-left"
          >
            {named ? name : scene + 1}
          </Label>
        )}
        {state === 'queued' && <QueuedOutline color={colors.accent} radius={radius} />}
      </View>
    </View>
  );
});
