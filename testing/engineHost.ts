import { buildNative, chosenBuild } from '@/scripts/engine/buildEngine';
import { builtHost } from '@/scripts/engine/builtHost';
import type { EngineHost } from '@/src/audio/engineHost';
import { createNativeHost, type NativeHost, type NativeHostOptions } from '@/src/audio/hosts/nativeHost.node';

let host: EngineHost | undefined;

/** The real engine, in the build that GROOVEBOX_ENGINE names: wasm (the default), native, asan or tsan. */
export function testHost(): EngineHost {
  return (host ??= builtHost());
}

/** Pass as a test's options when it needs `nativeTestHost`: a plain `npm test` must work with Node alone. */
export const NATIVE_ONLY = { skip: chosenBuild() === 'wasm' && 'needs GROOVEBOX_ENGINE=native, asan or tsan' };

/** For tests of threads, sockets, real time and the audio callback itself. */
export function nativeTestHost(options?: NativeHostOptions): NativeHost {
  const build = chosenBuild();
  return createNativeHost(() => buildNative(build === 'wasm' ? 'native' : build), options);
}
