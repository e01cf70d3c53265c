import { useStore } from 'zustand';

import { cancelRecordOver, captureState, keepPerformance } from '@/src/actions/capture/capture';
import { captureScene } from '@/src/actions/capture/captureScene';
import type { MenuItem } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';

export function useCaptureMenu(): MenuItem[] {
  const app = useApp();
  const isArmed = useStore(captureState(app), (state) => state.armedRange !== undefined);
  const cancel: MenuItem = { label: 'Cancel recording', icon: 'close', onPress: () => cancelRecordOver(app) };
  return [
    {
      label: 'Keep performance',
      detail: 'Adds the set just played to the song',
      icon: 'song',
      onPress: () => keepPerformance(app),
    },
    {
      label: 'Capture scene',
      detail: 'Copies what is playing into a free row',
      icon: 'capture',
      onPress: () => captureScene(app),
    },
    ...(isArmed ? [cancel] : []),
  ];
}
