import type { Spec } from '@/modules/engine/specs/NativeGrooveboxEngine';

import type { EngineLink } from '../../engineHost';
import { EngineClosedError } from '../engineClosed';

/** The module reads whole buffers. */
const bufferOf = (bytes: Uint8Array) => (bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice()).buffer;

function link(module: Spec, engine: number, run: (commands: object) => number | Promise<number>): EngineLink {
  let isClosed = false;
  function takeReply(size: number): Uint8Array {
    if (isClosed) throw new EngineClosedError();
    const reply = new Uint8Array(size);
    module.takeReply(engine, reply.buffer);
    return reply;
  }
  return {
    async call(commands) {
      if (isClosed) throw new EngineClosedError();
      return takeReply(await run(bufferOf(commands)));
    },
    close() {
      isClosed = true;
      module.close(engine);
    },
  };
}

/** Commands reach the engine before `call` returns, so a tap waits for no other thread. */
export function openLiveModuleLink(module: Spec): EngineLink {
  const engine = module.openLive();
  return link(module, engine, (commands) => module.call(engine, commands));
}

export function openOfflineModuleLink(module: Spec, threads: number): EngineLink {
  const engine = module.openOffline(threads);
  return link(module, engine, (commands) => module.callInBackground(engine, commands));
}
