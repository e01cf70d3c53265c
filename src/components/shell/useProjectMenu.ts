import { setLearning } from '@/src/actions/midi/mappings';
import { shareSongMidi } from '@/src/actions/midiFiles/exportMidi';
import { renameProject } from '@/src/actions/projects';
import type { MenuItem } from '@/src/components/controls';
import { useCaptureMenu } from '@/src/components/recording/useCaptureMenu';
import { useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';

import { openSettings } from './navigation';
import { renameItem } from './renameItem';

/** The entries that end the overflow menu of each tab. */
export function useProjectMenu(): MenuItem[] {
  const app = useApp();
  const id = useProject((project) => project.id);
  const name = useProject((project) => project.name);
  const captureMenu = useCaptureMenu();
  return [
    { label: 'Export song as MIDI', icon: 'export', onPress: () => shareSongMidi(app) },
    ...captureMenu,
    { label: 'MIDI learn', icon: 'knob', onPress: () => setLearning(app, true) },
    { ...renameItem('Rename project', name, (renamed) => renameProject(app, id, renamed)), label: 'Rename project' },
    { label: 'Settings', icon: 'settings', onPress: openSettings },
  ];
}
