import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Segmented } from '@/src/components/controls';
import { ExportDialog } from '@/src/components/export/ExportDialog';
import { ProjectFrame } from '@/src/components/shell/ProjectFrame';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { trackAt } from '@/src/project/lookup';

import { ChannelPanel } from './ChannelPanel';
import { busName, type Channel } from './channels';
import { StripRow } from './StripRow';

const OTHER_TABS: { value: Channel; label: string }[] = [
  { value: { kind: 'bus', index: 0 }, label: busName(0) },
  { value: { kind: 'bus', index: 1 }, label: busName(1) },
  { value: { kind: 'master' }, label: 'Master' },
];

const keyOf = (channel: Channel) => (channel.kind === 'master' ? 'master' : `${channel.kind} ${channel.index}`);

export function MixerScreen() {
  const { wide, short } = useWindowShape();
  const [channel, setChannel] = useState<Channel>({ kind: 'track', index: 0 });
  const [lastTrack, setLastTrack] = useState(0);
  const [exporting, setExporting] = useState(false);
  const trackName = useProject((project) => trackAt(project, lastTrack).name);
  const select = useCallback((next: Channel) => {
    setChannel(next);
    if (next.kind === 'track') setLastTrack(next.index);
  }, []);

  const tabs = [{ value: { kind: 'track', index: lastTrack } as Channel, label: trackName }, ...OTHER_TABS];
  const strips = <StripRow channel={channel} onSelect={select} />;
  const panel = (
    <View className="gap-2 px-3 pb-4">
      <View className="w-full max-w-[480px] self-center">
        <Segmented
          label="Channel"
          options={tabs}
          value={tabs.find(({ value }) => keyOf(value) === keyOf(channel))?.value}
          onChange={select}
        />
      </View>
      <ChannelPanel channel={channel} />
    </View>
  );

  // A phone on its side has the panel beside the strips. Upright, the strips scroll away to leave it the screen.
  return (
    <ProjectFrame tab="mixer" menu={[{ label: 'Export audio', icon: 'export', onPress: () => setExporting(true) }]}>
      <ExportDialog visible={exporting} onClose={() => setExporting(false)} />
      <View className={`flex-1 bg-grouped ${short ? 'flex-row' : ''}`}>
        {short && <View className="flex-1 py-1">{strips}</View>}
        {wide && <View className="h-[42%] max-h-96 pb-1 pt-3">{strips}</View>}
        <ScrollView tabIndex={0} className="flex-1">
          {!short && !wide && <View className="h-[272px] pb-1 pt-3">{strips}</View>}
          {panel}
        </ScrollView>
      </View>
    </ProjectFrame>
  );
}
