import { SAMPLE_RATE } from '@/src/music/time';

import type { LiveLink, OutputState } from '../../engineHost';
import { EngineClosedError } from '../engineClosed';
import { OutputListeners } from '../outputListeners';
import { ENGINE_URLS, type EngineSetup, PROCESSOR_NAME } from './engineThread';
import { ThreadLink } from './threadLink';

const RESERVED_BYTES = 96 * 1024 * 1024;

async function openContext(bufferFrames: number): Promise<AudioContext> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: bufferFrames / SAMPLE_RATE });
  await context.audioWorklet.addModule(ENGINE_URLS.worklet);
  return context;
}

function startEngine(context: AudioContext, setup: EngineSetup, listeners: OutputListeners): ThreadLink {
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: setup,
  });
  node.connect(context.destination);
  context.onstatechange = () => {
    if (context.state !== 'closed') listeners.emit(context.state as OutputState);
  };
  return new ThreadLink(node.port, (cause) => listeners.emit('failed', cause));
}

/** The live engine, in an AudioWorklet. */
export async function openWorkletLink(module: WebAssembly.Module, bufferFrames: number): Promise<LiveLink> {
  const listeners = new OutputListeners();
  let context = await openContext(bufferFrames);
  // Calls queue behind a change of context, in the order in which they were made.
  let thread = Promise.resolve(startEngine(context, { module, reservedBytes: RESERVED_BYTES }, listeners));

  /** A context's buffer size is fixed, so the running engine moves to a new one. */
  async function moveEngine(from: ThreadLink, frames: number): Promise<ThreadLink> {
    if (frames === bufferFrames) return from;
    const next = await openContext(frames);
    const link = startEngine(next, { module, snapshot: await from.handOver() }, listeners);
    void context.close();
    [context, bufferFrames] = [next, frames];
    return link;
  }

  return {
    call: (commands) => thread.then((link) => link.call(commands)),
    close() {
      void thread.then((link) => {
        link.fail(new EngineClosedError());
        if (context.state !== 'closed') void context.close();
      });
    },
    resume() {
      if (context.state === 'running' || context.state === 'closed') return;
      context.resume().catch((error: Error) => listeners.emit('failed', error.message));
    },
    async setBufferFrames(frames) {
      const previous = thread;
      const moved = previous.then((link) => moveEngine(link, frames));
      thread = moved.catch(() => previous);
      await moved;
    },
    outputLatencySec: () => context.baseLatency + (context.outputLatency ?? 0),
    onOutputState: listeners.add,
  };
}
