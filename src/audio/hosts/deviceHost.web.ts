import type { EngineHost, EngineLink } from '../engineHost';
import { ENGINE_URLS, type EngineSetup } from './browser/engineThread';
import { ThreadLink } from './browser/threadLink';
import { openWorkletLink } from './browser/workletLink';
import { EngineClosedError } from './engineClosed';

function openWorkerLink(setup: EngineSetup): EngineLink {
  const worker = new Worker(ENGINE_URLS.worker);
  const link = new ThreadLink(worker);
  worker.onerror = () => link.fail(new Error('The audio engine could not be loaded'));
  worker.postMessage(setup);
  return {
    call: (commands) => link.call(commands),
    close() {
      link.fail(new EngineClosedError());
      worker.terminate();
    },
  };
}

async function loadModule(): Promise<WebAssembly.Module> {
  const response = await fetch(ENGINE_URLS.module);
  if (!response.ok) throw new Error('The audio engine could not be loaded');
  return WebAssembly.compile(await response.arrayBuffer());
}

export function createDeviceHost(): EngineHost {
  let loaded: Promise<WebAssembly.Module> | undefined;
  const module = () => (loaded ??= loadModule());
  return {
    openLive: async ({ bufferFrames }) => openWorkletLink(await module(), bufferFrames),
    openOffline: async () => openWorkerLink({ module: await module() }),
  };
}
