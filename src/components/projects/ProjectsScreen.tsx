import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { closeProject, projectList } from '@/src/actions/projects';
import { EmptyState, Screen } from '@/src/components/controls';
import { useLaunch } from '@/src/hooks/telemetry';
import { useAction, useApp } from '@/src/hooks/useApp';
import { useWindowShape } from '@/src/hooks/useWindowShape';

import { ProjectsPane } from './ProjectsPane';
import { StartState } from './StartState';

export function ProjectsScreen() {
  const { wide } = useWindowShape();
  const focused = useIsFocused();
  const playing = useLaunch((launch) => launch.playing);
  const run = useAction();

  // A project that plays stays open, so that a stray tap on Back never silences a set.
  useEffect(() => {
    if (focused && !playing) void run(closeProject);
  }, [focused, playing, run]);

  return wide ? <DetailPane /> : <ProjectsPane />;
}

function DetailPane() {
  const { loaded, projects } = useStore(projectList(useApp()));
  return (
    <Screen>
      {projects.length > 0 && <EmptyState icon="session" title="Choose a project" hint="Its clips appear here." />}
      {loaded && projects.length === 0 && <StartState />}
    </Screen>
  );
}
