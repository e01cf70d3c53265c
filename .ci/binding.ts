// Runs the phone's Turbo Module on Linux. Needs libjavascriptcoregtk-4.1-dev, and `npm run prepare:phone` first.
import { build } from 'esbuild';

import { COMMON_FLAGS, generateHeaders, NATIVE_FLAGS, nativeCompiler } from '../scripts/engine/buildEngine';
import { compileAndLink, compileObjects } from '../scripts/engine/compile';
import { cppFilesUnder, engineSources } from '../scripts/engine/sources';
import { runProgram } from '../scripts/programs';
import { runScript } from '../scripts/runScript';

const REACT = 'node_modules/react-native/ReactCommon';
const MODULE_CORE = `${REACT}/react/nativemodule/core`;
const INCLUDES = [
  ...['', '/jsi', '/jsc', '/callinvoker'].map((folder) => REACT + folder),
  ...['', '/cpp', '/phone', '/test', '/ios/generated/ReactCodegen'].map((folder) => `modules/engine${folder}`),
  MODULE_CORE,
  '/usr/include/webkitgtk-4.1',
];
const SCRIPT = 'build/bindingScript.js';

runScript(async () => {
  await generateHeaders();
  const compiler = nativeCompiler();
  const engine = { compiler, sources: engineSources(), flags: [...COMMON_FLAGS, '-pthread', ...NATIVE_FLAGS.native] };
  const program = await link(await compileObjects(engine));
  await build({ entryPoints: ['modules/engine/test/bindingScript.ts'], outfile: SCRIPT, bundle: true });
  await runProgram(program, [SCRIPT], { timeout: 60_000 });
});

function link(engineObjects: string[]): Promise<string> {
  return compileAndLink({
    name: 'binding',
    compiler: nativeCompiler(),
    sources: [
      ...['phone', 'test'].flatMap((folder) => cppFilesUnder(`modules/engine/${folder}`)),
      ...['jsc/JSCRuntime', 'jsi/jsi/jsi', 'react/bridging/LongLivedObject'].map((name) => `${REACT}/${name}.cpp`),
      `${MODULE_CORE}/ReactCommon/TurboModule.cpp`,
    ],
    flags: ['-std=c++20', '-DNDEBUG', '-pthread', ...INCLUDES.map((folder) => `-I${folder}`)],
    linkFlags: [...engineObjects, '-ljavascriptcoregtk-4.1'],
  });
}
