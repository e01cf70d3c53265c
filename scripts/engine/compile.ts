import os from 'node:os';
import path from 'node:path';

import { cached, hashOf } from '../buildCache';
import { runProgram } from '../programs';
import { withIncludes } from './sources';

export interface Recipe {
  /** Names the result in the cache. */
  name: string;
  compiler: string;
  sources: string[];
  /** For compiling and linking. */
  flags: string[];
  linkFlags: string[];
}

type Compilation = Pick<Recipe, 'compiler' | 'sources' | 'flags'>;

function compileObject({ compiler, flags }: Compilation, source: string): Promise<string> {
  const inputHash = () => hashOf([compiler, ...flags], withIncludes([source]));
  const hash = inputHash();
  return cached(`${path.basename(source, '.cpp')}-${hash}.o`, async (output) => {
    await runProgram(compiler, [...flags, '-c', source, '-o', output]);
    if (inputHash() !== hash) throw new Error(`${source} changed while it was being compiled. Build again.`);
  });
}

/** Compiles what is not in the cache, on every core. */
export async function compileObjects(recipe: Compilation): Promise<string[]> {
  const waiting = [...recipe.sources];
  const objects: string[] = [];
  const compileUntilDone = async () => {
    for (let source = waiting.pop(); source; source = waiting.pop()) objects.push(await compileObject(recipe, source));
  };
  await Promise.all(Array.from({ length: os.availableParallelism() }, compileUntilDone));
  return objects.sort();
}

/** Gives the path of the linked result. */
export async function compileAndLink(recipe: Recipe): Promise<string> {
  const args = [...recipe.flags, ...(await compileObjects(recipe)), ...recipe.linkFlags];
  return cached(`${recipe.name}-${hashOf(args)}`, (output) => runProgram(recipe.compiler, [...args, '-o', output]));
}
