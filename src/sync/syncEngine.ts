import type { AudioEngine } from '@/src/audio/audioEngine';
import type { Command } from '@/src/audio/commands';
import { doublesOf, EngineFault } from '@/src/audio/protocol';

import type { Datagram, DatagramPort, NetworkReport } from './link/datagramPort';
import { idBytes, type Endpoint, type NodeId } from './link/wire';

/** The session's timeline in our own beats, for the audio thread to follow. */
export interface Guide {
  /** Comes back in readings, to show which guide, and which commands before it, they reflect. */
  revision: number;
  /** With peers the transport is steered to the timeline. Alone, the timeline is moved to the transport. */
  steers: boolean;
  microsPerBeat: number;
  beatZeroMicros: number;
  offsetMicros: number;
  /** When a peer last asked to start. If its bar line has only just passed, we catch up instead of waiting a bar. */
  peerStartBeat: number;
}

/** The transport at the start of the latest block. */
export interface TransportReading {
  revision: number;
  /** 0 until the output device has said. */
  heardAtMicros: number;
  playing: boolean;
  beat: number;
  beatsPerBar: number;
  /** On the guide's timeline, when the transport was last asked to start. */
  startBeat: number;
}

export interface SyncReport extends NetworkReport {
  transport: TransportReading;
}

/** What Link needs from the engine. */
export interface SyncEngine extends DatagramPort {
  /** Gives the time, or nothing where there are no sockets. */
  open(): Promise<number | undefined>;
  close(): Promise<void>;
  exchange(): Promise<SyncReport>;
  guide(guide: Guide): void;
}

export function createSyncEngine(engine: Pick<AudioEngine, 'request'>): SyncEngine {
  // If the engine has gone, the next exchange says so.
  const post = (command: Command) => void engine.request(command).catch(() => {});
  return {
    async open() {
      try {
        return doublesOf(await engine.request({ op: 'syncOpen' }))[0];
      } catch (error) {
        if (error instanceof EngineFault && error.fault === 'unavailable') return undefined;
        throw error;
      }
    },
    close: async () => void (await engine.request({ op: 'syncClose' })),
    exchange: async () => readReport(await engine.request({ op: 'syncExchange' })),
    guide: (guide) => post({ op: 'syncGuide', ...guide }),
    multicast: (localAddress, bytes) => post({ op: 'syncMulticast', localAddress, bytes }),
    send: (to: Endpoint, bytes) => post({ op: 'syncSend', ...to, bytes }),
    ping: (to: Endpoint, count) => post({ op: 'syncPing', ...to, count }),
    answerPingsAs: (id: NodeId, ghostOffsetMicros) =>
      post({ op: 'syncAnswerPings', session: Uint8Array.from(idBytes(id)), ghostOffsetMicros }),
  };
}

/** The layout is written by `run(Engine&, const cmd::SyncExchange&)`. */
function readReport(reply: Uint8Array): SyncReport {
  const doubles = doublesOf(reply);
  let index = 0;
  const next = () => doubles[index++] ?? 0;
  const transport = {
    revision: next(),
    heardAtMicros: next(),
    playing: next() !== 0,
    beat: next(),
    beatsPerBar: next(),
    startBeat: next(),
  };
  const nowMicros = next();
  const localPort = next();
  const localAddresses = Array.from({ length: next() }, next);
  const headers = Array.from({ length: next() }, () => ({
    from: { address: next(), port: next() },
    localAddress: next(),
    arrivalMicros: next(),
    size: next(),
  }));
  let offset = index * doubles.BYTES_PER_ELEMENT;
  const datagrams = headers.map(({ size, ...header }): Datagram => {
    offset += size;
    return { ...header, bytes: reply.subarray(offset - size, offset) };
  });
  return { transport, nowMicros, localPort, localAddresses, datagrams };
}
