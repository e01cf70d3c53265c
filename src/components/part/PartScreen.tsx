import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen, ScreenHeader, ScrollBody } from '@/src/components/controls';
import { ChannelPanel } from '@/src/components/mixer/ChannelPanel';
import { presetMenu } from '@/src/components/presets/presetMenu';
import { goBack } from '@/src/components/shell/navigation';
import { UndoRedo } from '@/src/components/shell/UndoRedo';
import { TuningPanel } from '@/src/components/synths/TuningPanel';
import { TransportBar } from '@/src/components/transport/TransportBar';
import { AutomationArm } from '@/src/components/recording/AutomationArm';
import { useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { trackAt } from '@/src/project/lookup';

import { Layers } from './Layers';
import { PartKeys } from './PartKeys';
import { PartPads } from './PartPads';

/** From here the panels keep their two columns with the pads at their side. */
const PADS_BESIDE_WIDTH = 1000;

export function PartScreen({ trackIndex }: { trackIndex: number }) {
  const app = useApp();
  const { short, wide } = useWindowShape();
  const { width } = useWindowDimensions();
  const track = useProject((project) => trackAt(project, trackIndex));
  const [chosenId, choose] = useState<string>();
  const [pad, choosePad] = useState(0);
  const chosen = track.layers.find((layer) => layer.id === chosenId) ?? track.layers[0];
  const pads = chosen?.pads && <PartPads track={track} pads={chosen.pads} selected={pad} onSelect={choosePad} />;
  const padsBeside = short || width >= PADS_BESIDE_WIDTH;
  const padsBelow = `px-3 py-1.5 ${wide ? 'h-80' : 'h-56'}`;
  const keys = chosen && !pads && (
    <View className="w-full max-w-[720px] self-center px-2 pt-2">
      <PartKeys track={track} />
    </View>
  );
  return (
    <Screen grouped>
      <ScreenHeader
        title={track.name}
        menu={app.document.isOpen ? presetMenu(app, { type: 'part', trackIndex }) : []}
        right={<UndoRedo />}
        onDone={goBack}
      />
      <View className={`flex-1 ${padsBeside ? 'flex-row-reverse' : ''}`}>
        <ScrollBody>
          {short && keys}
          <Layers track={track} chosen={chosen} onChoose={choose} pad={pad} />
          <ChannelPanel channel={{ kind: 'track', index: trackIndex }} />
          {!pads && <TuningPanel trackIndex={trackIndex} />}
        </ScrollBody>
        {pads && <View className={padsBeside ? 'max-h-[460px] w-[38%] py-1 pl-3' : padsBelow}>{pads}</View>}
      </View>
      {!short && keys}
      <TransportBar extra={<AutomationArm />} />
    </Screen>
  );
}
