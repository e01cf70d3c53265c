import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { openProject } from '@/src/actions/projects';
import { Button } from '@/src/components/controls';
import { LearnBanner } from '@/src/components/midi/LearnBanner';
import { useApp } from '@/src/hooks/useApp';

import { Failure } from './Failure';
import { showProjects } from './navigation';
import { PageStack } from './PageStack';

const TAB_ROUTES = ['index', 'song', 'mixer', 'perform'];

/** Opens the project in the address before its screens mount. */
export function ProjectLayout() {
  const app = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOpen = useStore(app.document.store, ({ project }) => project?.id === id);
  const [failure, setFailure] = useState<{ id: string; error: unknown }>();

  useEffect(() => {
    openProject(app, id).catch((error: unknown) => setFailure({ id, error }));
  }, [app, id]);

  if (isOpen) {
    return (
      <View className="flex-1">
        <PageStack>
          {TAB_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ animation: 'none' }} />
          ))}
        </PageStack>
        <LearnBanner />
      </View>
    );
  }
  if (failure?.id !== id) return <View className="flex-1 bg-page" />;
  return (
    <Failure error={failure.error}>
      <Button large kind="accent" title="Go to Projects" onPress={showProjects} />
    </Failure>
  );
}
