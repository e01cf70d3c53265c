import { existsSync } from 'node:fs';

import { hashOf, withLock } from '../buildCache';
import { generateEngine } from '../generateEngine';
import { ROOT } from '../paths';
import { findProgram } from '../programs';
import { compileAndLink } from './compile';
import { buildWithPortableClang } from './portableClang';
import { cppFilesUnder, engineSources, INCLUDE_FOLDERS } from './sources';

export const COMMON_FLAGS = [
  '-std=c++20',
  '-Wall',
  '-fno-exceptions',
  ...INCLUDE_FOLDERS.map((folder) => `-I${folder}`),
];

const WASM_FLAGS = [...COMMON_FLAGS, '-O3', '-fno-rtti', '-msimd128', '-mnontrapping-fptoint', '-mbulk-memory'];
const WASM_EXPORTS = ['gb_create', 'gb_destroy', 'gb_call', 'gb_reply', 'gb_process', 'malloc', 'free'];
const WASM_LINK_FLAGS = [
  '-mexec-model=reactor',
  // With the stack first, an overflow traps instead of overwriting data. Under 2 GB, pointers are positive in JavaScript.
  `-Wl,--strip-all,--stack-first,-z,stack-size=${2 ** 20},--max-memory=${2 ** 31}`,
  ...WASM_EXPORTS.map((name) => `-Wl,--export=${name}`),
];

const SANITIZED = ['-O1', '-gline-tables-only', '-fno-omit-frame-pointer', '-DGB_FORBID_CALLBACK_ALLOCATION'];

/** The plain build uses no wider vectors than a phone has, so that benchmarks say something about phones. */
export const NATIVE_FLAGS = {
  native: ['-O3'],
  asan: [...SANITIZED, '-fsanitize=address,undefined', '-fno-sanitize-recover=all'],
  tsan: [...SANITIZED, '-fsanitize=thread'],
};

export type NativeBuild = keyof typeof NATIVE_FLAGS;
export type EngineBuild = NativeBuild | 'wasm';

let headers: Promise<void> | undefined;

/** Brings modules/engine/generated up to date, once in a process. */
export function generateHeaders(): Promise<void> {
  return (headers ??= withLock(`headers-${hashOf([ROOT])}`, async () => generateEngine()));
}

function installedWasmCompiler(): string | undefined {
  if (process.env.GROOVEBOX_COMPILER === 'portable') return undefined;
  const isComplete = findProgram('wasm-ld-19') && existsSync('/usr/lib/wasm32-wasi/libc++.a');
  return isComplete ? findProgram('clang++-19') : undefined;
}

export function nativeCompiler(): string {
  const compiler = findProgram('clang++-19', 'clang++');
  if (!compiler) throw new Error('The native engine needs clang++ on the PATH.');
  return compiler;
}

/** Gives the path of the engine as a WebAssembly module. */
export async function buildWasm(): Promise<string> {
  await generateHeaders();
  const compiler = installedWasmCompiler();
  if (!compiler) return buildWithPortableClang(engineSources(), [...WASM_FLAGS, ...WASM_LINK_FLAGS]);
  return compileAndLink({
    name: 'engine-wasm',
    compiler,
    sources: engineSources(),
    flags: ['--target=wasm32-wasi', ...WASM_FLAGS],
    linkFlags: WASM_LINK_FLAGS,
  });
}

/** Gives the path of the engine as a program for this machine. */
export async function buildNative(build: NativeBuild = 'native'): Promise<string> {
  await generateHeaders();
  return compileAndLink({
    name: `engine-${build}`,
    compiler: nativeCompiler(),
    sources: [...engineSources(), ...cppFilesUnder('modules/engine/linux')],
    flags: [...COMMON_FLAGS, '-pthread', ...NATIVE_FLAGS[build]],
    linkFlags: [],
  });
}

export const buildEngine = (build: EngineBuild) => (build === 'wasm' ? buildWasm() : buildNative(build));

/** The build that GROOVEBOX_ENGINE names. */
export function chosenBuild(): EngineBuild {
  const name = process.env.GROOVEBOX_ENGINE || 'wasm';
  if (name === 'wasm' || name in NATIVE_FLAGS) return name as EngineBuild;
  throw new Error(`GROOVEBOX_ENGINE is "${name}", but must be wasm, native, asan or tsan.`);
}
