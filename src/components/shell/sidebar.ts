import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { useWindowShape } from '@/src/hooks/useWindowShape';
import { SIDEBAR_WIDTH } from '@/src/theme/metrics';

/** What the whole grid needs beside the sidebar, with names on its clips. */
const GRID_WIDTH = 1080;

const useChoice = create<{ open: boolean | null }>(() => ({ open: null }));

export function setSidebarOpen(open: boolean | null): void {
  useChoice.setState({ open });
}

/** Whether the project list stands beside an open project, and the width that this leaves. */
export function useSidebar(): { open: boolean; paneWidth: number } {
  const { wide } = useWindowShape();
  const { width } = useWindowDimensions();
  const choice = useChoice((state) => state.open);
  const open = wide && (choice ?? width >= SIDEBAR_WIDTH + GRID_WIDTH);
  return { open, paneWidth: open ? width - SIDEBAR_WIDTH : width };
}
