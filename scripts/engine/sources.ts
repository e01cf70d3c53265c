import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { filesUnder, ROOT } from '../paths';

export const INCLUDE_FOLDERS = ['modules/engine/cpp', 'modules/engine'];

export function cppFilesUnder(folder: string): string[] {
  return filesUnder(folder).filter((file) => file.endsWith('.cpp'));
}

export const engineSources = () => cppFilesUnder('modules/engine/cpp');

/** These files, and every file of the project that they include, however indirectly. */
export function withIncludes(sources: string[]): string[] {
  const found = new Set(sources);
  for (const file of found) {
    for (const [, name] of readFileSync(path.resolve(ROOT, file), 'utf8').matchAll(
      /^\s*#\s*include\s*["<](.+?)[">]/gm,
    )) {
      const header = [path.posix.dirname(file), ...INCLUDE_FOLDERS]
        .map((folder) => path.posix.join(folder, name!))
        .find((candidate) => path.extname(candidate) && existsSync(path.resolve(ROOT, candidate)));
      if (header) found.add(header);
    }
  }
  return [...found].sort();
}
