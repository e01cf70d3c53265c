import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Hairline, MenuButton, RoundButton, Screen, ScreenHeader, type MenuItem } from '@/src/components/controls';
import { AutomationArm } from '@/src/components/recording/AutomationArm';
import { TransportBar } from '@/src/components/transport/TransportBar';
import { useProject } from '@/src/hooks/useProject';
import { useWindowShape } from '@/src/hooks/useWindowShape';

import { showProjects, type ProjectTab } from './navigation';
import { ProjectTabs } from './ProjectTabs';
import { setSidebarOpen, useSidebar } from './sidebar';
import { UndoRedo } from './UndoRedo';
import { useProjectMenu } from './useProjectMenu';

interface ProjectFrameProps {
  tab: ProjectTab;
  /** The screen's own entries, above those of the project. */
  menu?: MenuItem[];
  /** One round button, before undo and redo. */
  right?: ReactNode;
  /** One round button in the transport, in place of the automation arm. */
  extra?: ReactNode;
}

/** From this width on, the tabs and the transport share a row. */
const ONE_BAR_WIDTH = 720;
const TABS_WIDTH = 340;

/** What Session, Song, Mixer and Perform have in common. */
export function ProjectFrame({ tab, menu = [], right, extra, children }: PropsWithChildren<ProjectFrameProps>) {
  const name = useProject((project) => project.name);
  const projectMenu = useProjectMenu();
  const { wide } = useWindowShape();
  const sidebar = useSidebar();
  const oneBar = sidebar.paneWidth >= ONE_BAR_WIDTH;

  return (
    <Screen testID={`${tab}-screen`}>
      <ScreenHeader
        title={name}
        left={
          <>
            <RoundButton icon="back" label="Projects" onPress={showProjects} />
            {wide && (
              <RoundButton
                icon="sidebar"
                label={sidebar.open ? 'Hide sidebar' : 'Show sidebar'}
                onPress={() => setSidebarOpen(!sidebar.open)}
              />
            )}
            <MenuButton label="More" items={[...menu, ...projectMenu]} />
          </>
        }
        right={
          <View className="flex-row">
            {right}
            <UndoRedo />
          </View>
        }
      />
      <View className="flex-1">{children}</View>
      <Hairline />
      <View className={oneBar ? 'flex-row-reverse items-center justify-between' : ''}>
        <View className={oneBar ? 'max-w-[480px] flex-1' : ''}>
          <TransportBar song={tab === 'song'} extra={extra ?? <AutomationArm />} />
        </View>
        <View style={oneBar && { width: TABS_WIDTH }}>
          <ProjectTabs current={tab} />
        </View>
      </View>
    </Screen>
  );
}
