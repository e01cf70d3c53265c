import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Label, Pills } from '@/src/components/controls';
import { EffectChain } from '@/src/components/effects/EffectChain';
import { EqGraph } from '@/src/components/effects/EqGraph';
import { effectName } from '@/src/components/effects/slotFacts';
import { ParamControl } from '@/src/components/params/ParamControl';
import { useSidebar } from '@/src/components/shell/sidebar';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { trackAt } from '@/src/project/lookup';
import { eqOwnerId, targetOf } from '@/src/project/targets';
import { swatch } from '@/src/theme/swatches';

import { busName, type Channel } from './channels';

/** All that a channel has besides its fader. */
export function ChannelPanel({ channel }: { channel: Channel }) {
  if (channel.kind === 'master') return <MasterPanel />;
  return channel.kind === 'bus' ? <BusPanel index={channel.index} /> : <TrackPanel index={channel.index} />;
}

const TWO_COLUMNS_WIDTH = 720;

function useTwoColumns(): boolean {
  const { paneWidth } = useSidebar();
  return useWindowShape().wide && paneWidth >= TWO_COLUMNS_WIDTH;
}

function Columns({ first, chain }: { first: ReactNode; chain: ReactNode }) {
  const wide = useTwoColumns();
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={`overflow-hidden rounded-group bg-card ${wide ? 'flex-1' : ''}`}>{first}</View>
      <View className={wide ? 'flex-1' : ''}>{chain}</View>
    </View>
  );
}

function TrackPanel({ index }: { index: number }) {
  const id = useProject((project) => trackAt(project, index).id);
  const color = useProject((project) => swatch(trackAt(project, index).color));
  const buses = useProject((project) => project.buses);
  const controls = (
    <View key={id} className="px-4 pb-4 pt-1">
      <ParamControl target={targetOf(id, 'pan')} color={color} />
      {buses.map(({ index: bus, slots: [first] }) => (
        <ParamControl
          key={bus}
          target={targetOf(id, `send${bus + 1}`)}
          label={`Send ${bus + 1}${first ? `\n${effectName(first)}` : ''}`}
          color={color}
        />
      ))}
      <View className="h-1" />
      <EqGraph ownerId={eqOwnerId(id)} color={color} height={132} />
    </View>
  );
  return <Columns first={controls} chain={<EffectChain ownerId={id} title="Inserts" />} />;
}

function BusPanel({ index }: { index: number }) {
  const id = useProject((project) => project.buses[index]?.id ?? '');
  const tracks = useProject((project) => project.tracks);
  const wide = useTwoColumns();
  const sends = (
    <View className="px-4 pb-1 pt-3">
      <Label role="heading" aria-level={2} variant="caption" weight="semibold" tone="muted">
        Sends to {busName(index)}
      </Label>
      {tracks
        .filter((track) => track.layers.length > 0)
        .map((track) => (
          <ParamControl
            key={track.id}
            target={targetOf(track.id, `send${index + 1}`)}
            label={track.name}
            color={swatch(track.color)}
          />
        ))}
    </View>
  );
  const chain = <EffectChain ownerId={id} title="Return effects" />;
  return wide ? <Columns first={sends} chain={chain} /> : chain;
}

/** Each pattern has master effects of its own. Those that are playing show until another pattern is chosen. */
function MasterPanel() {
  const patterns = useProject((project) => project.patterns);
  const playing = useLaunch(({ decks }) => decks[0].scene) ?? 0;
  const [chosen, choose] = useState<number>();
  const wide = useTwoColumns();
  const scene = chosen ?? playing;
  const options = patterns.map((pattern) => ({ value: pattern.scene, label: pattern.name }));
  const picker = (
    <View className={wide ? 'px-4 py-2' : 'py-1'}>
      <Pills
        wrap={wide}
        label="Pattern"
        options={options}
        value={scene}
        onChange={(next) => choose(next === playing ? undefined : next)}
      />
      <Label variant="caption" tone="muted" className={`pb-2 ${wide ? '' : 'px-4'}`}>
        {scene === playing ? 'You are hearing this pattern’s effects.' : 'These apply when this pattern is launched.'}
      </Label>
    </View>
  );
  return <Columns first={picker} chain={<EffectChain ownerId={patterns[scene]?.id ?? ''} title="Master effects" />} />;
}
