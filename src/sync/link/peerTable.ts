import type { Announcement, Endpoint, NodeId } from './wire';

/** Far more than any stage holds. Newcomers past it are ignored, so a flood displaces nobody. */
export const MAX_PEERS = 128;
const MAX_LIFETIME_SEC = 10;
const GRACE_SEC = 1;

export interface Peer {
  announcement: Announcement;
  pingEndpoint?: Endpoint;
  expiryMicros: number;
}

/** Every node heard lately, whatever its session. */
export class PeerTable {
  private readonly peers = new Map<NodeId, Peer>();

  /** Returns false if there is no room for the sender. */
  hear(announcement: Announcement, from: Endpoint, arrivalMicros: number): boolean {
    if (this.peers.size >= MAX_PEERS && !this.peers.has(announcement.nodeId)) return false;
    this.peers.set(announcement.nodeId, {
      announcement,
      // Pings go only to the machine that spoke, so that nobody can point them at a third party.
      pingEndpoint: announcement.pingEndpoint && { address: from.address, port: announcement.pingEndpoint.port },
      expiryMicros: arrivalMicros + (Math.min(announcement.lifetimeSec, MAX_LIFETIME_SEC) + GRACE_SEC) * 1e6,
    });
    return true;
  }

  remove(nodeId: NodeId): void {
    this.peers.delete(nodeId);
  }

  expire(nowMicros: number): void {
    for (const [nodeId, peer] of this.peers) {
      if (peer.expiryMicros <= nowMicros) this.peers.delete(nodeId);
    }
  }

  sessionIds(): Set<NodeId> {
    return new Set(Array.from(this.peers.values(), (peer) => peer.announcement.sessionId));
  }

  membersOf(sessionId: NodeId): Peer[] {
    return [...this.peers.values()].filter((peer) => peer.announcement.sessionId === sessionId);
  }

  /** The founder keeps the session's clock first-hand, so it is asked whenever it is there. */
  clockKeeperOf(sessionId: NodeId): Endpoint | undefined {
    const members = this.membersOf(sessionId).filter((peer) => peer.pingEndpoint);
    return (members.find((peer) => peer.announcement.nodeId === sessionId) ?? members[0])?.pingEndpoint;
  }
}
