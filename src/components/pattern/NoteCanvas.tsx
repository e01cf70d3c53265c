import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { playClip, willPlay } from '@/src/actions/notes/playClip';
import type { EngineStatus } from '@/src/audio/status';
import { Label, RoundButton } from '@/src/components/controls';
import { useEngineStatus, useLaunch, useTelemetry } from '@/src/hooks/telemetry';
import { useAction } from '@/src/hooks/useApp';
import type { Size } from '@/src/hooks/useSize';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { ticksPerBar } from '@/src/music/time';
import { wrapTick } from '@/src/project/edits/spans';
import { TOUCH_TARGET } from '@/src/theme/metrics';

import { CanvasFrame } from '../canvas/CanvasFrame';
import { RulerMarks } from '../canvas/RulerMarks';
import type { Canvas } from '../canvas/useCanvas';
import { AssistiveNotes } from './AssistiveNotes';
import type { NoteEditing } from './noteEditing';
import { pitchAt } from './noteLayout';
import { VELOCITY_LANE_HEIGHT } from './notePaths';
import { firstTimeScale, middlePitch, notePlan } from './notePlan';
import { NoteSheet } from './NoteSheet';
import { sheetTool, tapRow, velocityTool } from './noteTools';
import { KeyNames, PadNames } from './RowNames';
import { VelocityLane } from './VelocityLane';

const GUTTER = { keys: 48, pads: 72, widePads: 112 };

interface NoteCanvasProps {
  canvas: Canvas;
  editing: NoteEditing;
  showsVelocity: boolean;
  /** Off while drawing, so that the page never turns under a finger. */
  followsPlayhead: boolean;
}

export function NoteCanvas({ canvas, editing, showsVelocity, followsPlayhead }: NoteCanvasProps) {
  const { clip, track, layout, timeSig, viewport } = editing;
  const { isSteps, clipTicks } = layout;
  const run = useAction();
  const { wide } = useWindowShape();
  const barTicks = ticksPerBar(timeSig);
  const [firstPitch] = useState(() => middlePitch(clip.notes, track.name));
  const plan = useCallback(
    (size: Size) => notePlan(layout, barTicks, firstPitch, size),
    [layout, barTicks, firstPitch],
  );

  // A longer clip shows more of itself where there is room.
  useEffect(() => {
    const { time } = viewport;
    if (time.size > 0) viewport.change(() => time.place(time.at(0), 0, firstTimeScale(time.size, barTicks, clipTicks)));
  }, [viewport, barTicks, clipTicks]);

  const tickInClip = ({ launch, clockTick }: EngineStatus) => {
    const player = launch.decks.map((deck) => deck.tracks[track.index]).find((each) => each?.playingClipId === clip.id);
    return player ? wrapTick(clockTick - player.clipStartTick, clipTicks) : -1;
  };
  const playheadTick = useTelemetry(tickInClip);
  useEngineStatus((status) => followsPlayhead && viewport.follow(Math.max(0, tickInClip(status))));
  const isLeftOut = useLaunch(({ playing, decks }) => playing && !willPlay(decks[0].tracks[track.index], clip.id));
  const Names = isSteps ? PadNames : KeyNames;

  return (
    <CanvasFrame
      canvas={canvas}
      name="pattern"
      timeSig={timeSig}
      plan={plan}
      playheadTick={playheadTick}
      corner={
        isLeftOut && (
          <View className="items-center">
            <RoundButton
              icon="play"
              kind="plain"
              iconSize={18}
              label="Launch this clip"
              onPress={() => run(playClip, clip.id)}
            />
          </View>
        )
      }
      ruler={{
        height: TOUCH_TARGET - 8,
        tool: {},
        draw: ({ time }) => <RulerMarks time={time} timeSig={timeSig} height={TOUCH_TARGET - 8} />,
      }}
      gutter={{
        width: !isSteps ? GUTTER.keys : wide ? GUTTER.widePads : GUTTER.pads,
        tool: { tap: ({ row }) => tapRow(editing, pitchAt(layout, row)) },
        draw: ({ rows }) => <Names editing={editing} rows={rows} />,
      }}
      body={{
        tool: sheetTool(editing),
        draw: (area) => (
          <>
            <NoteSheet editing={editing} area={area} />
            <AssistiveNotes canvas={canvas} editing={editing} area={area} />
          </>
        ),
      }}
      footer={
        showsVelocity
          ? {
              height: VELOCITY_LANE_HEIGHT,
              corner: <VelocityScale />,
              tool: velocityTool(editing),
              draw: ({ time }) => <VelocityLane editing={editing} time={time} />,
            }
          : undefined
      }
    >
      {!isSteps && clip.notes.length === 0 && (
        <View className="pointer-events-none absolute inset-x-0 top-3 items-center">
          <Label variant="caption" className="overflow-hidden rounded-full bg-fill px-3 py-1.5">
            Tap to draw a note. Hold for a long one.
          </Label>
        </View>
      )}
    </CanvasFrame>
  );
}

function VelocityScale() {
  return (
    <View aria-hidden className="flex-1 items-end justify-between py-1 pr-2">
      {['127', '1'].map((mark) => (
        <Label key={mark} variant="tool" tone="muted" tabular>
          {mark}
        </Label>
      ))}
    </View>
  );
}
