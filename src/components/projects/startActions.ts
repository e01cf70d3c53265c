import type { App } from '@/src/actions/app';
import { createProject } from '@/src/actions/projects';
import type { MenuItem } from '@/src/components/controls';
import { showProject } from '@/src/components/shell/navigation';

export async function startProject(app: App): Promise<void> {
  showProject((await createProject(app)).id);
}

/** The ways to a first project. The empty state shows them as buttons, and the list has them in its menu. */
export function startActions(app: App): MenuItem[] {
  return [{ label: 'New project', icon: 'add', onPress: () => startProject(app) }];
}
