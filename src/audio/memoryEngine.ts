import { wavDataBytes, wavHeader } from '@/src/formats/wavHeader';
import { SAMPLE_RATE } from '@/src/music/time';
import type { FileStore } from '@/src/storage/fileStore';
import { writeBytes } from '@/src/storage/wholeFiles';

import type { AudioEngine, EngineListener, RenderJob } from './audioEngine';
import type { EngineStatus } from './status';
import { IDLE_STATUS } from './telemetry';

export interface MemoryEngine extends AudioEngine {
  calls: { name: keyof AudioEngine; args: unknown[] }[];
  /** Plays the part of the audio thread. */
  setStatus(status: EngineStatus): void;
}

const CANNED_FRAMES = SAMPLE_RATE / 10;

/** For tests of screens and actions: it records calls, and renders a tenth of a second of silence. */
export function createMemoryEngine(files: FileStore): MemoryEngine {
  const calls: MemoryEngine['calls'] = [];
  const listeners = new Set<EngineListener>();
  let status = IDLE_STATUS;
  const recorded =
    (name: keyof AudioEngine) =>
    (...args: unknown[]) =>
      void calls.push({ name, args });
  const emptyReply = async () => new Uint8Array(8);

  async function render(job: RenderJob) {
    recorded('render')(job);
    const shape = { channels: 2, sampleRate: SAMPLE_RATE, bitDepth: job.bitDepth, frames: CANNED_FRAMES };
    const header = wavHeader(shape);
    const bytes = new Uint8Array(header.length + wavDataBytes(shape));
    bytes.set(header);
    for (const { path } of job.outputs) await writeBytes(files, path, bytes);
    return { frames: CANNED_FRAMES, peaks: job.outputs.map(() => 0), problems: [] };
  }

  return {
    calls,
    render,
    load: recorded('load'),
    setUnavailable: recorded('setUnavailable'),
    start: recorded('start'),
    stop: recorded('stop'),
    silence: recorded('silence'),
    seek: recorded('seek'),
    backToSong: recorded('backToSong'),
    launchClip: recorded('launchClip'),
    launchScene: recorded('launchScene'),
    stopTrack: recorded('stopTrack'),
    setMetronome: recorded('setMetronome'),
    playNote: recorded('playNote'),
    setSustain: recorded('setSustain'),
    setBend: recorded('setBend'),
    setParam: recorded('setParam'),
    releaseParam: recorded('releaseParam'),
    cancelRender: recorded('cancelRender'),
    resume: recorded('resume'),
    close: recorded('close'),
    setBufferFrames: async (frames) => recorded('setBufferFrames')(frames),
    settled: async () => {},
    status: () => status,
    poll: async () => status,
    latencySec: () => 0,
    request: emptyReply,
    withTools: (work) => work({ call: emptyReply, close() {} }),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(next) {
      status = next;
      listeners.forEach((listener) => listener.status?.(next));
    },
  };
}
