import { usePathname } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { App } from '@/src/actions/app';
import { LibraryHost } from '@/src/components/browser/LibraryHost';
import { PromptHost, ToastHost } from '@/src/components/controls';
import { ProjectsPane } from '@/src/components/projects/ProjectsPane';
import { StayAwake } from '@/src/components/transport/StayAwake';
import { AppContext } from '@/src/hooks/useApp';
import { useScheme } from '@/src/hooks/useColors';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { SIDEBAR_WIDTH } from '@/src/theme/metrics';

import { launchApp } from './launchApp';
import { PageStack } from './PageStack';
import { useSidebar } from './sidebar';

void preventAutoHideAsync();

export function RootLayout() {
  const [launch, setLaunch] = useState<{ app: App } | { error: unknown }>();
  useEffect(() => {
    launchApp()
      .then(
        (app) => setLaunch({ app }),
        (error: unknown) => setLaunch({ error }),
      )
      .finally(hide);
  }, []);

  if (!launch) return <View className="flex-1 bg-page" />;
  if ('error' in launch) throw launch.error;
  return (
    <AppContext value={launch.app}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        {/* Browsers start their audio only during a touch, and it should be running before the first note. */}
        <View className="flex-1 flex-row bg-page" onPointerUp={() => launch.app.engine.resume()}>
          <Sidebar />
          <View role="main" className="flex-1">
            <PageStack />
          </View>
        </View>
        <ThemedStatusBar />
        <StayAwake />
        <LibraryHost />
        <PromptHost />
        <ToastHost />
      </GestureHandlerRootView>
    </AppContext>
  );
}

function Sidebar() {
  const pathname = usePathname();
  const { wide } = useWindowShape();
  const { open } = useSidebar();
  const shown = pathname === '/' ? wide : open && pathname.startsWith('/project/');
  if (!shown) return null;
  return (
    <View
      role="complementary"
      aria-label="Projects"
      className="border-r border-hairline/60"
      style={{ width: SIDEBAR_WIDTH }}
    >
      <ProjectsPane sidebar />
    </View>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
