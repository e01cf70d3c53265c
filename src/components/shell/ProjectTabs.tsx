import { View } from 'react-native';

import { openBrowser } from '@/src/components/browser/openBrowser';
import { ToolButton, type Tool } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

import { showTab, type ProjectTab } from './navigation';

const TABS: Tool<ProjectTab>[] = [
  { id: 'session', label: 'Session', icon: 'session' },
  { id: 'song', label: 'Song', icon: 'song' },
  { id: 'mixer', label: 'Mixer', icon: 'mixer' },
  { id: 'perform', label: 'Perform', icon: 'perform' },
];

export function ProjectTabs({ current }: { current: ProjectTab }) {
  const app = useApp();
  return (
    <View role="navigation" aria-label="Project" className="h-14 flex-row items-center justify-center gap-1 px-2">
      {TABS.map((tab) => (
        <ToolButton
          key={tab.id}
          tool={tab}
          selected={tab.id === current}
          onPress={() => tab.id !== current && showTab(app, tab.id)}
        />
      ))}
      <ToolButton tool={{ id: 'browser', label: 'Browser', icon: 'browser' }} onPress={() => openBrowser()} />
    </View>
  );
}
