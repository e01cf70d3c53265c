import { View } from 'react-native';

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

export function PartScreen({ trackIndex }: { trackIndex: number }) {
  const app = useApp();
  const { short } = useWindowShape();
  const track = useProject((project) => trackAt(project, trackIndex));
  const keys = track.layers.length > 0 && (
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
      <ScrollBody>
        {short && keys}
        <Layers track={track} />
        <ChannelPanel channel={{ kind: 'track', index: trackIndex }} />
        <TuningPanel trackIndex={trackIndex} />
      </ScrollBody>
      {!short && keys}
      <TransportBar extra={<AutomationArm />} />
    </Screen>
  );
}
