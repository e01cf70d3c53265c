import { copyFileSync, cpSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { ENGINE_URLS } from '@/src/audio/hosts/browser/engineThread';

import { whenStale } from '../buildCache';
import { buildWasm } from '../engine/buildEngine';
import { runExpo } from '../expo';
import { generateAll } from '../generated';
import { filesUnder, ROOT, SOUNDS_FOLDER } from '../paths';

const BUNDLED_FOLDERS = ['app', 'src', 'assets', 'docs', 'modules', 'generated'];
const NEVER_BUNDLED = /\.(test\.tsx?|node\.ts|cpp|h|mm|kt|swift|wav)$/;

function bundleInputs(): string[] {
  const configuration = readdirSync(ROOT).filter((name) => /\.(js|json|css)$/.test(name));
  return [...configuration, ...BUNDLED_FOLDERS.flatMap(filesUnder)].filter((file) => !NEVER_BUNDLED.test(file));
}

/** Writes the engine and the scripts of its threads where a page served from `folder` looks for them. */
export async function buildBrowserEngine(folder: string): Promise<void> {
  const module = path.join(folder, ENGINE_URLS.module);
  mkdirSync(path.dirname(module), { recursive: true });
  copyFileSync(await buildWasm(), module);
  for (const thread of ['worklet', 'worker'] as const) {
    await build({
      entryPoints: [path.join(ROOT, `src/audio/hosts/browser/${thread}.ts`)],
      outfile: path.join(folder, ENGINE_URLS[thread]),
      bundle: true,
      target: 'es2020',
    });
  }
}

/** Brings dist/ up to date. A change to the engine alone does not bundle the app again. */
export async function buildWeb(): Promise<void> {
  const [publicFolder, dist] = [path.join(ROOT, 'public'), path.join(ROOT, 'dist')];
  await buildBrowserEngine(publicFolder);
  await generateAll();
  await whenStale('dist/index.html', bundleInputs(), () => runExpo(['export', '--platform', 'web']));
  // Expo makes dist/index.html from a template of the same name.
  const isCopied = (file: string) => file !== path.join(publicFolder, 'index.html');
  cpSync(publicFolder, dist, { recursive: true, filter: isCopied });
  for (const sound of filesUnder(SOUNDS_FOLDER)) {
    cpSync(path.join(ROOT, sound), path.join(dist, 'sounds', path.basename(sound)));
  }
}
