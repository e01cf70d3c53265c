// The side of a browser engine that runs in an AudioWorklet or a Worker.
import { type EngineSnapshot, WasmEngine, type WasmEngineOptions } from '../wasmEngine';

/** Where the web build serves the engine's files. */
export const ENGINE_URLS = {
  module: '/engine/engine.wasm',
  worklet: '/engine/worklet.js',
  worker: '/engine/worker.js',
};

export const PROCESSOR_NAME = 'groovebox';

export interface EngineSetup extends WasmEngineOptions {
  module: WebAssembly.Module;
}

export type ThreadRequest = Uint8Array | 'handOver';
export type ThreadReply = Uint8Array | EngineSnapshot;
export type ThreadMessage = ThreadReply | { failure: string };

type Post = (message: ThreadMessage, transfer: Transferable[]) => void;

/** An engine that has trapped may be in any state, so its first failure is reported and is its last act. */
export class EngineThread {
  private engine: WasmEngine | undefined;

  constructor(
    setup: EngineSetup,
    private readonly post: Post,
  ) {
    try {
      this.engine = new WasmEngine(setup.module, setup);
    } catch (error) {
      this.fail(error);
    }
  }

  receive(request: ThreadRequest): void {
    if (!this.engine) return;
    try {
      if (request === 'handOver') {
        const snapshot = this.engine.handOver();
        this.engine = undefined;
        this.post(snapshot, [snapshot.memory]);
      } else {
        const reply = this.engine.call(request);
        this.post(reply, [reply.buffer]);
      }
    } catch (error) {
      this.fail(error);
    }
  }

  /** False once the engine has ended. */
  process(left: Float32Array, right: Float32Array): boolean {
    try {
      this.engine?.process(left, right);
    } catch (error) {
      this.fail(error);
    }
    return this.engine !== undefined;
  }

  private fail(error: unknown): void {
    this.engine = undefined;
    this.post({ failure: (error as Error).message }, []);
  }
}
