import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { projectList } from '@/src/actions/projects';
import { openBrowser } from '@/src/components/browser/openBrowser';
import { EmptyState, Label, MenuButton, RoundButton, Screen, SearchField } from '@/src/components/controls';
import { openSettings } from '@/src/components/shell/navigation';
import { useAction, useApp } from '@/src/hooks/useApp';

import { ProjectRow } from './ProjectRow';
import { startActions, startProject } from './startActions';
import { StartState } from './StartState';

/** The project list: a whole page on a phone, the sidebar on a tablet. */
export function ProjectsPane({ sidebar }: { sidebar?: boolean }) {
  const app = useApp();
  const run = useAction();
  const { loaded, projects } = useStore(projectList(app));
  const [query, setQuery] = useState('');
  const any = projects.length > 0;
  const found = projects.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()));

  return (
    <Screen>
      <View className="h-14 flex-row items-center gap-2 px-3">
        <RoundButton icon="settings" label="Settings" onPress={openSettings} />
        <RoundButton icon="browser" label="Browser" onPress={() => openBrowser()} />
        <View className="flex-1" />
        {any && <MenuButton label="More ways to start" items={startActions(app)} />}
        {any && <RoundButton icon="add" kind="accent" label="New project" onPress={() => run(startProject)} />}
      </View>
      <View className="gap-3 px-4 pb-2">
        <Label role="heading" variant={sidebar ? 'sidebarTitle' : 'title'}>
          Projects
        </Label>
        {any && <SearchField label="Search projects" value={query} onChangeText={setQuery} />}
      </View>
      {found.length > 0 && (
        <FlashList
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ProjectRow summary={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
      {any && found.length === 0 && <EmptyState icon="search" title="No matches" hint="Try a part of the name." />}
      {loaded && !any && !sidebar && <StartState />}
    </Screen>
  );
}
