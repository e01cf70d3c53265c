import type { Endpoint, NodeId } from './wire';

export interface Datagram {
  from: Endpoint;
  /** Our address on the network that it came from. */
  localAddress: number;
  /** Stamped on arrival by the port, however late JavaScript reads it. */
  arrivalMicros: number;
  bytes: Uint8Array;
}

/** What the port saw since it was last asked. Times are on the engine's clock. */
export interface NetworkReport {
  nowMicros: number;
  /** One for each network that we are on; none when there is no network or no permission. */
  localAddresses: number[];
  /** Where the port answers pings. */
  localPort: number;
  datagrams: Datagram[];
}

/** The sending half of the network. Nothing here fails: a datagram that cannot be sent is lost like any other. */
export interface DatagramPort {
  multicast(localAddress: number, bytes: Uint8Array): void;
  send(to: Endpoint, bytes: Uint8Array): void;
  /** Sends `count` pings, each as soon as the last is answered. The answers arrive as datagrams. */
  ping(to: Endpoint, count: number): void;
  /** From now on, pings are answered with this session, and the engine's clock plus the offset. */
  answerPingsAs(sessionId: NodeId, ghostOffsetMicros: number): void;
}
