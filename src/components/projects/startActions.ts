import type { App } from '@/src/actions/app';
import { pickAndImport } from '@/src/actions/importFiles';
import { demoProject } from '@/src/actions/library/demo';
import { addProject, createProject } from '@/src/actions/projects';
import type { MenuItem } from '@/src/components/controls';
import { showProject } from '@/src/components/shell/navigation';

export async function startProject(app: App): Promise<void> {
  showProject((await createProject(app)).id);
}

async function openDemo(app: App): Promise<void> {
  showProject((await addProject(app, await demoProject(app))).id);
}

async function importProjects(app: App): Promise<void> {
  const [first, ...others] = await pickAndImport(app);
  if (first?.kind === 'project' && others.length === 0) showProject(first.id);
}

/** The ways to a first project. The empty state shows them as buttons, and the list has them in its menu. */
export function startActions(app: App): MenuItem[] {
  return [
    { label: 'New project', icon: 'add', onPress: () => startProject(app) },
    { label: 'Import MIDI / legacy pattern', icon: 'import', onPress: () => importProjects(app) },
    { label: 'Open demo set', icon: 'play', onPress: () => openDemo(app) },
  ];
}
