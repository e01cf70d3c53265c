import { SAMPLE_RATE } from '@/src/music/time';

import type { EngineHost, LiveLink } from '../engineHost';
import { Request, spawnEngine } from './engineProcess.node';

/** A sound card that plays to nobody. */
export interface SimulatedDevice {
  /** How much faster than the host's clock the device runs. */
  clockErrorPpm?: number;
  /** Added to the one buffer that every device holds. */
  outputLatencySec?: number;
}

export interface NativeHostOptions {
  /** For live engines. */
  threads?: number;
  /** Clocks live engines in real time. Without it they move only when told to. */
  realTime?: SimulatedDevice;
}

export interface Measurements {
  /** Used by the whole process since it started. */
  cpuSeconds: number;
  /** Now, on the engine's clock. */
  clockMicros: number;
  /** How long each callback took, since the last measurement. */
  callbackMicros: Float64Array;
  /** When each sound that broke a silence was heard, on the engine's clock, since the last measurement. */
  onsetMicros: Float64Array;
}

export interface Simulation {
  frames: number;
  bufferFrames: number;
  /** When the first frame is heard. */
  heardAtMicros: number;
  clockErrorPpm?: number;
  /** The most that the times told to the engine are out by. Measured onsets stay true. */
  jitterMicros?: number;
}

export interface NativeLink extends LiveLink {
  /** Runs the audio callback by hand, `bufferFrames` at a time. Sanitizer builds abort if it allocates or frees. */
  process(frames: number, bufferFrames?: number): Promise<{ left: Float32Array; right: Float32Array }>;
  /** Runs the callback as a device would, but as fast as it can. */
  simulate(simulation: Simulation): Promise<void>;
  measure(): Promise<Measurements>;
}

export interface NativeHost extends EngineHost {
  openLive(options: { bufferFrames: number }): Promise<NativeLink>;
  openOffline(options?: { threads?: number }): Promise<NativeLink>;
}

function openLink(program: string, threads: number, device?: SimulatedDevice): NativeLink {
  const engine = spawnEngine(program, threads);
  let latencySec = 0;
  return {
    call: (commands) => engine.request(Request.Call, commands),
    close: engine.close,
    resume: () => {},
    outputLatencySec: () => latencySec,
    onOutputState: () => () => {},
    async setBufferFrames(frames) {
      if (!device) return;
      latencySec = frames / SAMPLE_RATE + (device.outputLatencySec ?? 0);
      await engine.request(Request.StartClock, Float64Array.of(frames, device.clockErrorPpm ?? 0, latencySec * 1e6));
    },
    async process(frames, bufferFrames = 128) {
      const { buffer } = await engine.request(Request.Process, Float64Array.of(frames, bufferFrames));
      const samples = new Float32Array(buffer);
      return { left: samples.subarray(0, frames), right: samples.subarray(frames) };
    },
    async simulate({ frames, bufferFrames, heardAtMicros, clockErrorPpm = 0, jitterMicros = 0 }) {
      await engine.request(
        Request.Simulate,
        Float64Array.of(bufferFrames, clockErrorPpm, heardAtMicros, frames, jitterMicros),
      );
    },
    async measure() {
      const values = new Float64Array((await engine.request(Request.Measure)).buffer);
      const [cpuSeconds = 0, clockMicros = 0, callbackCount = 0] = values;
      const series = values.subarray(3);
      return {
        cpuSeconds,
        clockMicros,
        callbackMicros: series.subarray(0, callbackCount),
        onsetMicros: series.subarray(callbackCount),
      };
    },
  };
}

/** Each engine is a native child process: for threads, sockets, sanitizers and benchmarks. */
export function createNativeHost(locateProgram: () => Promise<string>, options: NativeHostOptions = {}): NativeHost {
  let located: Promise<string> | undefined;
  const program = () => (located ??= locateProgram());
  return {
    async openLive({ bufferFrames }) {
      const link = openLink(await program(), options.threads ?? 1, options.realTime);
      await link.setBufferFrames(bufferFrames);
      return link;
    },
    openOffline: async ({ threads = 1 } = {}) => openLink(await program(), threads),
  };
}
