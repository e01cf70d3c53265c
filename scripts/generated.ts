import path from 'node:path';

import { filesUnder, ROOT } from './paths';

/** Runs the `generate` that each file in scripts/generate exports. Each skips its work when nothing is stale. */
export async function generateAll(): Promise<void> {
  const generators = filesUnder('scripts/generate').filter((file) => /^scripts\/generate\/\w+\.ts$/.test(file));
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  for (const file of generators) await require(path.join(ROOT, file)).generate();
}
