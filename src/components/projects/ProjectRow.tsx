import { View } from 'react-native';
import { useStore } from 'zustand';

import type { App } from '@/src/actions/app';
import { shareProject } from '@/src/actions/library/share';
import { deleteProject, duplicateProject, renameProject } from '@/src/actions/projects';
import { stop } from '@/src/actions/transport';
import {
  Hairline,
  Label,
  MenuButton,
  RoundButton,
  Touchable,
  askConfirm,
  showMenu,
  showToast,
  type MenuItem,
} from '@/src/components/controls';
import { showProject, showProjects } from '@/src/components/shell/navigation';
import { renameItem } from '@/src/components/shell/renameItem';
import { useLaunch } from '@/src/hooks/telemetry';
import { useApp } from '@/src/hooks/useApp';
import type { ProjectSummary } from '@/src/storage/projects';

const PROBLEMS = { damaged: 'Damaged', newer: 'Made with a newer version' };
const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

function projectMenu(app: App, { id, name, problem }: ProjectSummary, isOpen: boolean): MenuItem[] {
  async function confirmDelete() {
    const message = 'This cannot be undone. Saved presets and samples are kept.';
    if (!(await askConfirm({ title: `Delete “${name}”?`, message, confirm: 'Delete', destructive: true }))) return;
    await deleteProject(app, id);
    if (isOpen) showProjects();
  }
  const remove: MenuItem = { label: 'Delete', icon: 'delete', destructive: true, onPress: confirmDelete };
  if (problem) return [remove];
  return [
    renameItem('Rename project', name, (renamed) => renameProject(app, id, renamed)),
    { label: 'Duplicate', icon: 'duplicate', onPress: () => duplicateProject(app, id) },
    { label: 'Share', icon: 'share', onPress: () => shareProject(app, id) },
    remove,
  ];
}

export function ProjectRow({ summary }: { summary: ProjectSummary }) {
  const { id, name, tempo, updatedAt, problem, problemDetail } = summary;
  const app = useApp();
  const isOpen = useStore(app.document.store, ({ project }) => project?.id === id);
  const playing = useLaunch((launch) => isOpen && launch.playing);
  const menu = { title: name, items: projectMenu(app, summary, isOpen) };
  const open = () =>
    problem ? showToast({ kind: 'error', headline: PROBLEMS[problem], cause: problemDetail }) : showProject(id);

  return (
    <View className={isOpen ? 'bg-wash' : ''}>
      <View className="flex-row items-center pr-2">
        <Touchable
          testID="project-row"
          onPress={open}
          onLongPress={() => showMenu(menu)}
          className="flex-1 gap-0.5 px-4 py-3"
        >
          <Label variant="headline" numberOfLines={1}>
            {name}
          </Label>
          <Label variant="callout" tone={problem ? 'danger' : 'muted'} numberOfLines={1}>
            {problem ? PROBLEMS[problem] : `${tempo} BPM · ${DATE.format(new Date(updatedAt))}`}
          </Label>
        </Touchable>
        {playing && <RoundButton icon="stop" kind="plain" label="Stop playing" onPress={() => stop(app)} />}
        <MenuButton kind="plain" label={`Options for ${name}`} {...menu} />
      </View>
      <Hairline inset={16} />
    </View>
  );
}
