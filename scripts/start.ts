// Builds what is stale, then serves the production web build. With --build-only it stops after building.
import path from 'node:path';

import { ROOT } from './paths';
import { runScript } from './runScript';
import { buildWeb } from './web/buildWeb';
import { serveApp } from './web/serve';

runScript(async () => {
  await buildWeb();
  if (!process.argv.includes('--build-only')) await serveApp(path.join(ROOT, 'dist'));
});
