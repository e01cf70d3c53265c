import type { App } from '@/src/actions/app';
import { listEntries } from '@/src/actions/library/state';
import { refreshProjectList } from '@/src/actions/projects';
import { Refusal } from '@/src/music/refusal';

export async function listCommand(app: App, _home: string, [what]: string[]): Promise<object[]> {
  if (what === 'projects') return refreshProjectList(app);
  // Only the user's own samples, so that the list shows what has been imported.
  if (what === 'samples') return (await listEntries(app, ['sample'])).filter((entry) => !entry.factory);
  if (what !== 'presets') throw new Refusal('Usage: list projects|presets|samples');
  const presets = await listEntries(app, ['instrument', 'drumset', 'effect']);
  return presets.map((entry) => ({ ...entry, factory: entry.factory ?? false }));
}
