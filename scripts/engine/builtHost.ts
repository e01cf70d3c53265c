import type { EngineHost } from '@/src/audio/engineHost';
import { createNativeHost } from '@/src/audio/hosts/nativeHost.node';
import { createWasmHost } from '@/src/audio/hosts/wasmHost.node';

import { buildNative, buildWasm, chosenBuild, type EngineBuild } from './buildEngine';

/** A Node host that builds its engine, if that is stale, when the first one is opened. */
export function builtHost(build: EngineBuild = chosenBuild()): EngineHost {
  return build === 'wasm' ? createWasmHost(buildWasm) : createNativeHost(() => buildNative(build));
}
