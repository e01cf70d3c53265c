// npm test [-- FILE|FOLDER… --node-test-option…]: builds the engine if it is stale, then runs the tests.
import path from 'node:path';

import { buildEngine, chosenBuild } from './engine/buildEngine';
import { generateAll } from './generated';
import { filesUnder, ROOT } from './paths';
import { runProgram } from './programs';
import { runScript } from './runScript';

const TESTED_FOLDERS = ['src', 'cli', 'bench', 'scripts', 'testing', 'modules', 'plugins'];

function testsAt(place: string): string[] {
  if (place.endsWith('.ts')) return [place];
  return filesUnder(path.relative(ROOT, path.resolve(place))).filter((file) => file.endsWith('.test.ts'));
}

runScript(async () => {
  const args = process.argv.slice(2);
  const options = args.filter((arg) => arg.startsWith('-'));
  const places = args.filter((arg) => !arg.startsWith('-'));
  const tests = (places.length > 0 ? places : TESTED_FOLDERS).flatMap(testsAt);
  if (tests.length === 0) throw new Error(`No tests in ${places.join(', ')}`);

  await buildEngine(chosenBuild());
  await generateAll();
  const nodeArgs = ['--import', 'tsx', '--test', '--test-reporter=spec', ...options];
  await runProgram(process.execPath, [...nodeArgs, ...tests], { stdio: 'inherit' });
});
