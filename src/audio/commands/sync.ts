import type { CommandTable } from './fields';

/** Tempo sync's sockets and clock. Addresses are IPv4 as one number, and times are on the engine's clock. */
export const SYNC_COMMANDS = {
  /** Replies with the time. Refused as unavailable where there are no sockets. */
  syncOpen: {},
  syncClose: {},
  /** Replies with doubles: the transport's reading, the port's addresses and each datagram's header. Their bytes follow. */
  syncExchange: {},
  syncMulticast: { localAddress: 'f64', bytes: 'bytes' },
  syncSend: { address: 'f64', port: 'i32', bytes: 'bytes' },
  syncPing: { address: 'f64', port: 'i32', count: 'i32' },
  syncAnswerPings: { session: 'bytes', ghostOffsetMicros: 'f64' },
  /** See `Guide` in src/sync/syncEngine.ts. */
  syncGuide: {
    revision: 'i32',
    steers: 'bool',
    microsPerBeat: 'f64',
    beatZeroMicros: 'f64',
    offsetMicros: 'f64',
    peerStartBeat: 'f64',
  },
} as const satisfies CommandTable;
