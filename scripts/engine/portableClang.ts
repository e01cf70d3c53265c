import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Tree } from '@yowasp/clang';

import { cached, hashOf } from '../buildCache';
import { ROOT } from '../paths';
import { withIncludes } from './sources';

function treeOf(files: string[]): Tree {
  const root: Tree = {};
  for (const file of files) {
    const folder = path.posix
      .dirname(file)
      .split('/')
      .reduce((parent, name) => (parent[name] ??= {}) as Tree, root);
    folder[path.posix.basename(file)] = readFileSync(path.join(ROOT, file));
  }
  return root;
}

/** Builds with the clang from npm, which needs only Node. It is slow to start, so all sources go in as one file. */
export function buildWithPortableClang(sources: string[], flags: string[]): Promise<string> {
  const inputs = withIncludes(sources);
  return cached(`engine-portable-${hashOf(flags, inputs)}`, async (output) => {
    console.error('Compiling the audio engine. This takes a minute or two, once.');
    const files = { ...treeOf(inputs), 'unity.cpp': sources.map((source) => `#include "${source}"\n`).join('') };
    const { commands, runLLVM } = await import('@yowasp/clang');
    // Loaded apart, since `clang++` would print its progress on standard output, which is for results.
    await runLLVM(undefined, {}, { fetchProgress: () => {} });
    const print = (bytes: Uint8Array | null) => bytes && process.stderr.write(bytes.slice());
    const result = await commands['clang++']([...flags, 'unity.cpp', '-o', 'engine.wasm'], files, {
      stdout: print,
      stderr: print,
    });
    writeFileSync(output, result!['engine.wasm'] as Uint8Array);
  });
}
