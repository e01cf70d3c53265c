// A quick seeded run of libFuzzer on the engine's commands. Arguments go on to libFuzzer.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { COMMON_FLAGS, generateHeaders, NATIVE_FLAGS, nativeCompiler } from '../scripts/engine/buildEngine';
import { compileAndLink } from '../scripts/engine/compile';
import { cppFilesUnder, engineSources } from '../scripts/engine/sources';
import { runProgram } from '../scripts/programs';
import { runScript } from '../scripts/runScript';
import { COMMANDS } from '../src/audio/commands';

const CORPUS = 'build/fuzz-corpus';

/** Each command once, with every field zero. */
function writeSeeds(): void {
  rmSync(CORPUS, { recursive: true, force: true });
  mkdirSync(CORPUS, { recursive: true });
  Object.entries(COMMANDS).forEach(([name, fields], opcode) => {
    const zeros = Object.values(fields).flatMap((type) => (type === 'f64' ? [0, 0] : [0]));
    writeFileSync(`${CORPUS}/${name}`, Int32Array.of(opcode, ...zeros));
  });
}

runScript(async () => {
  await generateHeaders();
  const program = await compileAndLink({
    name: 'fuzzer',
    compiler: nativeCompiler(),
    sources: [...engineSources(), ...cppFilesUnder('modules/engine/fuzz')],
    flags: [...COMMON_FLAGS, '-pthread', ...NATIVE_FLAGS.asan, '-fsanitize=fuzzer'],
    linkFlags: [],
  });
  writeSeeds();
  const options = ['-seed=1', '-runs=5000', '-max_len=256', '-artifact_prefix=build/', ...process.argv.slice(2)];
  // Tempo sync's commands open sockets, so the run has a network namespace with nothing in it.
  await runProgram('unshare', ['--map-root-user', '--net', program, ...options, CORPUS]);
});
