import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ClipState } from '@/src/audio/status';
import { Label, NoteMiniature } from '@/src/components/controls';
import { useColors, useScheme } from '@/src/hooks/useColors';
import { useProject } from '@/src/hooks/useProject';
import { useTelemetry } from '@/src/hooks/telemetry';
import { ticksOfBars } from '@/src/music/time';
import type { Clip } from '@/src/project/schema';
import { blend, inkOn } from '@/src/theme/color';
import { swatch } from '@/src/theme/swatches';

import { CELL_MARGIN, type GridLayout } from './gridLayout';
import { QueuedOutline } from './QueuedOutline';
import { StateMark } from './StateMark';

interface ClipFaceProps {
  clip: Clip;
  track: number;
  state: ClipState;
  layout: GridLayout;
}

const NAME_HEIGHT = 14;

/** A clip's colour, name, notes and progress. It is pale at rest and solid while it sounds. */
export function ClipFace({ clip, track, state, layout }: ClipFaceProps) {
  const { page, ink } = useColors();
  const restingStrength = (useScheme() === 'dark' ? 0.3 : 0.22) + (layout.detailed ? 0 : 0.2);
  const lengthTick = useProject((project) => ticksOfBars(clip.lengthBars, project.timeSig));
  const sounding = state === 'playing' || state === 'stopping';
  const color = swatch(clip.color);
  const ground = blend(color, page, state === 'playing' ? 1 : restingStrength + (sounding ? 0.3 : 0));
  const onGround = inkOn(ground);

  const width = layout.cellWidth - 2 * CELL_MARGIN;
  const height = layout.cellHeight - 2 * CELL_MARGIN;
  const padding = height >= 48 && width >= 60 ? 6 : 4;
  const mark = state !== 'stopped' && <StateMark state={state} color={onGround} />;

  return (
    <View style={[styles.face, { backgroundColor: ground, borderRadius: layout.radius }]}>
      {sounding && <Progress track={track} lengthTick={lengthTick} width={width} color={onGround} />}
      {layout.detailed ? (
        <View style={{ paddingHorizontal: padding, paddingTop: padding - 1, gap: 1 }}>
          <View style={styles.title}>
            {mark}
            <Label variant="tool" weight="semibold" color={onGround} numberOfLines={1} style={styles.name}>
              {clip.name}
            </Label>
          </View>
          <NoteMiniature
            notes={clip.notes}
            lengthTick={lengthTick}
            width={width - 2 * padding}
            height={height - NAME_HEIGHT - 2 * padding - 1}
            color={sounding ? blend(onGround, ground, 0.72) : blend(ink, color, 0.12)}
          />
        </View>
      ) : (
        <View style={styles.centre}>{mark}</View>
      )}
      {state === 'queued' && <QueuedOutline color={blend(ink, color, 0.2)} radius={layout.radius} />}
    </View>
  );
}

interface ProgressProps {
  track: number;
  lengthTick: number;
  width: number;
  color: string;
}

function Progress({ track, lengthTick, width, color }: ProgressProps) {
  const share = useTelemetry(({ clockTick, launch }) => {
    const startTick = launch.decks[0].tracks[track]?.clipStartTick ?? 0;
    return (Math.max(0, clockTick - startTick) % lengthTick) / lengthTick;
  });
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: (share.get() - 1) * width }] }));
  // The sweep moves the ground away from the text's colour, so the name only gains contrast.
  const veil = color === '#000000' ? 'rgba(255, 255, 255, 0.28)' : 'rgba(0, 0, 0, 0.22)';
  return (
    <Animated.View
      testID="clip-progress"
      style={[StyleSheet.absoluteFill, { backgroundColor: veil, borderBottomWidth: 2.5, borderColor: color }, sweep]}
    />
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: CELL_MARGIN, overflow: 'hidden', pointerEvents: 'none' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2, height: NAME_HEIGHT },
  name: { flexShrink: 1, textAlign: 'left' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
