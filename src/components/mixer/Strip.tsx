import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { commitParam } from '@/src/actions/params';
import { Label, Touchable } from '@/src/components/controls';
import { effectName } from '@/src/components/effects/slotFacts';
import { ParamSlider } from '@/src/components/params/ParamSlider';
import { useHeard } from '@/src/components/params/useParam';
import { useAction } from '@/src/hooks/useApp';
import { useColors } from '@/src/hooks/useColors';
import { useProject } from '@/src/hooks/useProject';
import { trackAt } from '@/src/project/lookup';
import { targetOf } from '@/src/project/targets';
import { inkOn } from '@/src/theme/color';
import { swatch } from '@/src/theme/swatches';

import { busName, type Channel } from './channels';
import { Meter } from './Meter';

export const STRIP_WIDTH = 88;
export const STRIP_GAP = 4;

interface StripProps {
  index: number;
  selected: boolean;
  onSelect: (channel: Channel) => void;
}

export const TrackStrip = memo(function TrackStrip({ index, selected, onSelect }: StripProps) {
  const { id, name, color, layers } = useProject((project) => trackAt(project, index));
  const { hairline } = useColors();
  const tint = layers.length > 0 ? swatch(color) : hairline;
  return (
    <StripCard name={name} color={tint} selected={selected} onPress={() => onSelect({ kind: 'track', index })}>
      <Fader target={targetOf(id, 'volume')} label={`${name} volume`} color={tint} testID={`volume-${index}`}>
        <Meter peaks="trackPeaks" index={index} />
      </Fader>
      <View className="flex-row">
        <Badge target={targetOf(id, 'mute')} letter="M" label={`Mute ${name}`} ground="bg-danger" tone="onAccent" />
        <Badge target={targetOf(id, 'solo')} letter="S" label={`Solo ${name}`} ground="bg-solo" tone="onBright" />
      </View>
    </StripCard>
  );
});

export const BusStrip = memo(function BusStrip({ index, selected, onSelect }: StripProps) {
  const bus = useProject((project) => project.buses[index]);
  const { muted } = useColors();
  if (!bus) return null;
  const name = busName(index);
  return (
    <StripCard name={name} color={muted} selected={selected} onPress={() => onSelect({ kind: 'bus', index })}>
      <Fader
        target={targetOf(bus.id, 'returnLevel')}
        label={`${name} return level`}
        color={muted}
        testID={`return-${index}`}
      >
        <Meter peaks="busPeaks" index={index} />
      </Fader>
      <View className="h-11 justify-center px-1">
        <Label variant="tool" tone="muted" numberOfLines={2} className="text-center">
          {bus.slots.map(effectName).join(', ') || 'No effects'}
        </Label>
      </View>
    </StripCard>
  );
});

interface StripCardProps {
  name: string;
  color: string;
  selected: boolean;
  onPress: () => void;
}

function StripCard({ name, color, selected, onPress, children }: PropsWithChildren<StripCardProps>) {
  return (
    <View
      role="group"
      aria-label={`${name} strip`}
      className="overflow-hidden rounded-group bg-card"
      style={{ width: STRIP_WIDTH }}
    >
      <Touchable label={name} selected={selected} onPress={onPress} className="h-11 justify-center px-1">
        <View className={`absolute inset-x-0 top-0 ${selected ? 'h-10' : 'h-1'}`} style={{ backgroundColor: color }} />
        <Label
          variant="caption"
          weight="semibold"
          color={selected ? inkOn(color) : undefined}
          numberOfLines={1}
          className="-mt-0.5 text-center"
        >
          {name}
        </Label>
      </Touchable>
      {children}
    </View>
  );
}

function Fader({
  children,
  ...slider
}: PropsWithChildren<{ target: string; label: string; color: string; testID: string }>) {
  return (
    <View className="flex-1">
      <View className="absolute bottom-8 right-2.5 top-3.5 flex-row">{children}</View>
      <ParamSlider vertical {...slider} />
    </View>
  );
}

interface BadgeProps {
  target: string;
  letter: string;
  label: string;
  ground: string;
  tone: 'onAccent' | 'onBright';
}

function Badge({ target, letter, label, ground, tone }: BadgeProps) {
  const run = useAction();
  const on = useHeard(target, Boolean);
  return (
    <Touchable
      label={label}
      selected={on}
      onPress={() => run(commitParam, target, !on)}
      className="h-11 w-11 items-center justify-center"
    >
      <View className={`h-8 w-9 items-center justify-center rounded-lg ${on ? ground : 'bg-fill'}`}>
        <Label variant="caption" weight="semibold" tone={on ? tone : 'ink'}>
          {letter}
        </Label>
      </View>
    </Touchable>
  );
}
