import { readFile } from 'node:fs/promises';

import type { EngineHost, LiveLink } from '../engineHost';
import { EngineClosedError } from './engineClosed';
import { WasmEngine } from './wasmEngine';

/** Engines in this process. Node has no speakers, so nothing clocks a live one: it moves only when told to render. */
export function createWasmHost(locateModule: () => Promise<string>): EngineHost {
  let compiled: Promise<WebAssembly.Module> | undefined;

  async function open(): Promise<LiveLink> {
    compiled ??= locateModule().then(async (file) => WebAssembly.compile(await readFile(file)));
    let engine: WasmEngine | undefined = new WasmEngine(await compiled);
    return {
      async call(commands) {
        if (!engine) throw new EngineClosedError();
        return engine.call(commands);
      },
      close: () => (engine = undefined),
      resume: () => {},
      setBufferFrames: async () => {},
      outputLatencySec: () => 0,
      onOutputState: () => () => {},
    };
  }

  return { openLive: open, openOffline: open };
}
