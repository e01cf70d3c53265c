// Entry point of the live engine's AudioWorklet.
import { type EngineSetup, EngineThread, PROCESSOR_NAME } from './engineThread';

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof EngineProcessor): void;

class EngineProcessor extends AudioWorkletProcessor {
  private readonly thread: EngineThread;

  constructor({ processorOptions }: { processorOptions: EngineSetup }) {
    super();
    this.thread = new EngineThread(processorOptions, (message, transfer) => this.port.postMessage(message, transfer));
    this.port.onmessage = ({ data }) => this.thread.receive(data);
  }

  process(_inputs: unknown, outputs: [[left: Float32Array, right: Float32Array]]): boolean {
    return this.thread.process(outputs[0][0], outputs[0][1]);
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor);
