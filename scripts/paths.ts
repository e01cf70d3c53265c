import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

/** The WAV files that ship with the app. */
export const SOUNDS_FOLDER = 'generated/sounds';

/** The files under a folder of the project, sorted, as paths from the project's root. */
export function filesUnder(folder: string): string[] {
  if (!existsSync(path.join(ROOT, folder))) return [];
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter((entry) => entry.name !== 'node_modules')
    .flatMap((entry) => {
      const child = path.posix.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(child) : [child];
    })
    .sort();
}
