interface EngineExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(size: number): number;
  free(pointer: number): void;
  gb_create(threads: number): number;
  gb_call(engine: number, commands: number, size: number): number;
  gb_reply(engine: number): number;
  gb_process(engine: number, left: number, right: number, frames: number, heardAtMicros: number): void;
}

/** Between calls, all of an engine's state is in its memory. */
export interface EngineSnapshot {
  memory: ArrayBuffer;
  engine: number;
}

export interface WasmEngineOptions {
  /** Claimed at the start, so that the memory does not have to grow during playback. */
  reservedBytes?: number;
  snapshot?: EngineSnapshot;
}

const PAGE_BYTES = 65_536;

/** Room for a chunk of a file and the commands around it, so that ordinary calls allocate nothing. */
const USUAL_CALL_BYTES = 512 * 1024;

/** The C library links in system calls for its messages when it aborts. The engine itself makes none. */
function refusedImports(module: WebAssembly.Module): WebAssembly.Imports {
  const imports: WebAssembly.Imports = {};
  for (const { module: group, name } of WebAssembly.Module.imports(module)) {
    (imports[group] ??= {})[name] = () => {
      throw new Error(`The audio engine stopped (it called ${name})`);
    };
  }
  return imports;
}

/** One engine in its own WebAssembly instance. Runs in Node, a Worker or an AudioWorklet. */
export class WasmEngine {
  private readonly wasm: EngineExports;
  private readonly engine: number;
  private commands = 0;
  private commandCapacity = 0;
  private output = 0;
  private outputLeft = new Float32Array(0);
  private outputRight = new Float32Array(0);
  private outputFrames = 0;

  constructor(module: WebAssembly.Module, { reservedBytes = 0, snapshot }: WasmEngineOptions = {}) {
    this.wasm = new WebAssembly.Instance(module, refusedImports(module)).exports as unknown as EngineExports;
    const { memory } = this.wasm;
    if (snapshot) {
      memory.grow((snapshot.memory.byteLength - memory.buffer.byteLength) / PAGE_BYTES);
      new Uint8Array(memory.buffer).set(new Uint8Array(snapshot.memory));
      this.engine = snapshot.engine;
    } else {
      this.wasm._initialize();
      this.wasm.free(this.allocate(reservedBytes + 1));
      this.engine = this.wasm.gb_create(1);
    }
  }

  /** Ends this engine, and gives what another thread needs to carry on from the same frame. */
  handOver(): EngineSnapshot {
    this.wasm.free(this.commands);
    this.wasm.free(this.output);
    return { memory: this.wasm.memory.buffer.slice(0), engine: this.engine };
  }

  call(commands: Uint8Array): Uint8Array<ArrayBuffer> {
    const { wasm } = this;
    if (this.commandCapacity === 0 || commands.length > this.commandCapacity) {
      const capacity = Math.max(commands.length, USUAL_CALL_BYTES);
      const larger = this.allocate(capacity);
      wasm.free(this.commands);
      this.commands = larger;
      this.commandCapacity = capacity;
    }
    new Uint8Array(wasm.memory.buffer).set(commands, this.commands);
    const size = wasm.gb_call(this.engine, this.commands, commands.length);
    const reply = wasm.gb_reply(this.engine);
    return new Uint8Array(wasm.memory.buffer, reply, size).slice();
  }

  /** Makes no garbage while the frame count stays the same. */
  process(left: Float32Array, right: Float32Array): void {
    const frames = left.length;
    const channelBytes = frames * Float32Array.BYTES_PER_ELEMENT;
    if (frames !== this.outputFrames) {
      this.wasm.free(this.output);
      this.output = this.allocate(2 * channelBytes);
      this.outputFrames = frames;
    }
    this.wasm.gb_process(this.engine, this.output, this.output + channelBytes, frames, 0);
    // Views become empty when the memory grows.
    if (this.outputLeft.length !== frames) {
      this.outputLeft = new Float32Array(this.wasm.memory.buffer, this.output, frames);
      this.outputRight = new Float32Array(this.wasm.memory.buffer, this.output + channelBytes, frames);
    }
    left.set(this.outputLeft);
    right.set(this.outputRight);
  }

  private allocate(size: number): number {
    const pointer = this.wasm.malloc(size);
    if (pointer === 0) throw new Error('The audio engine is out of memory');
    return pointer;
  }
}
