import { ClockMeasurement } from './clockMeasurement';
import type { Datagram, DatagramPort, NetworkReport } from './datagramPort';
import { PeerTable } from './peerTable';
import { beatAt, beatMicrosOf, MICROBEATS, timelineThrough, withPhase, withTempo, type Timeline } from './timeline';
import {
  decodeMessage,
  encodeAnnouncement,
  encodeFarewell,
  NEVER_STARTED,
  randomNodeId,
  type Announcement,
  type NodeId,
  type StartStop,
} from './wire';

const LIFETIME_SEC = 5;
const ANNOUNCE_EVERY_MICROS = 250_000;
const ANNOUNCE_GAP_MICROS = 50_000;

/** Sessions founded closer together than this are equally old, and the lower id wins. */
const SAME_AGE_MICROS = 500_000;

/** Two crystals 100 ppm apart drift by half a millisecond in this time. */
const MEASURE_EVERY_MICROS = 5_000_000;
const RETRY_MEASURING_MICROS = 250_000;
const MAX_MEASUREMENTS = 4;
const MAX_RESPONSES_PER_REPORT = 32;

interface Session {
  id: NodeId;
  /** The session's clock minus ours. */
  ghostOffsetMicros: number;
  timeline: Timeline;
  startStop: StartStop;
  /** On the session's clock. Starts and stops from before it are history, and not acted on. */
  joinedMicros: number;
}

/** One participant in Link: discovery, the election of a session, and its shared state. It keeps no timer. */
export class LinkNode {
  private nodeId!: NodeId;
  private session!: Session;
  private readonly peers = new PeerTable();
  private readonly measurements = new Map<NodeId, ClockMeasurement>();
  private readonly nextMeasurementMicros = new Map<NodeId, number>();
  private network: Pick<NetworkReport, 'localAddresses' | 'localPort'> = { localAddresses: [], localPort: 0 };
  private lastAnnouncedMicros = -Infinity;
  private hasNews = false;
  private peerStartStop: StartStop | undefined;
  private members = 0;

  constructor(
    private readonly port: DatagramPort,
    bpm: number,
    private nowMicros: number,
    private readonly random: () => number = Math.random,
  ) {
    this.found(0, beatMicrosOf(bpm));
  }

  /** The other nodes in our session. */
  get peerCount(): number {
    return this.members;
  }

  /** The session's timeline, on our own clock. */
  get timeline(): Timeline {
    const { timeline, ghostOffsetMicros } = this.session;
    return { ...timeline, originMicros: timeline.originMicros - ghostOffsetMicros };
  }

  /** Takes in what arrived, and sends what is due. Returns a start or stop that a peer has just made. */
  advance(report: NetworkReport): StartStop | undefined {
    this.nowMicros = report.nowMicros;
    this.network = report;
    this.peerStartStop = undefined;
    const callers = report.datagrams.filter((datagram) => this.hear(datagram));
    this.peers.expire(this.nowMicros);
    this.finishMeasurements();
    this.countMembers();
    this.beginMeasurements();
    for (const { from, localAddress } of callers.slice(0, MAX_RESPONSES_PER_REPORT)) {
      this.port.send(from, this.announcement('response', localAddress));
    }
    this.announceIfDue();
    return this.peerStartStop;
  }

  setTempo(bpm: number): void {
    if (beatMicrosOf(bpm) === this.session.timeline.microsPerBeat) return;
    this.change({ timeline: withTempo(this.session.timeline, bpm, this.ghostAt(this.nowMicros)) });
  }

  /** Moves the session's bar lines. That would make peers jump, so it does nothing unless we are alone. */
  setPhase(phase: number, quantum: number, atMicros: number): void {
    if (this.members > 0) return;
    this.change({ timeline: withPhase(this.session.timeline, phase, quantum, this.ghostAt(atMicros)) });
  }

  /** `beat` is not quantized: each peer waits for its own next bar line after it. */
  setPlaying(playing: boolean, beat: number): void {
    const ghostMicros = Math.max(Math.round(this.ghostAt(this.nowMicros)), this.session.startStop.ghostMicros + 1);
    this.change({ startStop: { playing, microbeats: Math.round(beat * MICROBEATS), ghostMicros } });
  }

  leave(): void {
    for (const address of this.network.localAddresses) this.port.multicast(address, encodeFarewell(this.nodeId));
  }

  /** Returns whether the sender expects a response. */
  private hear({ bytes, from, arrivalMicros }: Datagram): boolean {
    const message = decodeMessage(bytes);
    if (!message) return false;
    if (message.kind === 'pong') {
      for (const measurement of this.measurements.values()) measurement.hear(message, from, arrivalMicros);
      return false;
    }
    if (message.kind === 'farewell') {
      this.peers.remove(message.nodeId);
      return false;
    }
    if (message.nodeId === this.nodeId || !this.peers.hear(message, from, arrivalMicros)) return false;
    if (message.sessionId === this.session.id) this.merge(message);
    return message.kind === 'alive';
  }

  private merge({ timeline, startStop }: Announcement): void {
    if (timeline.originMicrobeats > this.session.timeline.originMicrobeats) this.change({ timeline });
    if (startStop.ghostMicros > this.session.startStop.ghostMicros) {
      this.change({ startStop });
      if (startStop.ghostMicros > this.session.joinedMicros) this.peerStartStop = startStop;
    }
  }

  private beginMeasurements(): void {
    const sessionIds = this.peers.sessionIds();
    for (const id of this.nextMeasurementMicros.keys()) {
      if (!sessionIds.has(id)) this.nextMeasurementMicros.delete(id);
    }
    const dueMicros = (id: NodeId) => this.nextMeasurementMicros.get(id) ?? 0;
    const due = [...sessionIds]
      .filter((id) => id !== this.nodeId && !this.measurements.has(id) && dueMicros(id) <= this.nowMicros)
      .sort((a, b) => dueMicros(a) - dueMicros(b));
    for (const id of due) {
      if (this.measurements.size >= MAX_MEASUREMENTS) return;
      const keeper = this.peers.clockKeeperOf(id);
      if (keeper) this.measurements.set(id, new ClockMeasurement(this.port, id, keeper, this.nowMicros));
    }
  }

  private finishMeasurements(): void {
    for (const [id, measurement] of this.measurements) {
      const result = measurement.advance(this.nowMicros);
      if (result === 'pending') continue;
      this.measurements.delete(id);
      const waitMicros = result === 'failed' ? RETRY_MEASURING_MICROS : MEASURE_EVERY_MICROS;
      this.nextMeasurementMicros.set(id, this.nowMicros + waitMicros);
      if (result === 'failed') continue;
      if (id === this.session.id) this.enter({ ...this.session, ...result });
      else if (this.outranksOurs(id, result.ghostOffsetMicros)) this.join(id, result.ghostOffsetMicros);
    }
  }

  private outranksOurs(id: NodeId, ghostOffsetMicros: number): boolean {
    const olderByMicros = ghostOffsetMicros - this.session.ghostOffsetMicros;
    return Math.abs(olderByMicros) < SAME_AGE_MICROS ? id < this.session.id : olderByMicros > 0;
  }

  private join(id: NodeId, ghostOffsetMicros: number): void {
    const announcements = this.peers.membersOf(id).map((peer) => peer.announcement);
    if (!announcements[0]) return;
    const joinedMicros = this.nowMicros + ghostOffsetMicros;
    this.enter({ id, ghostOffsetMicros, timeline: announcements[0].timeline, startStop: NEVER_STARTED, joinedMicros });
    for (const announcement of announcements) this.merge(announcement);
    this.peerStartStop = undefined;
  }

  private countMembers(): void {
    const before = this.members;
    this.members = this.peers.membersOf(this.session.id).length;
    if (before === 0 || this.members > 0) return;
    // Left alone, we start a young session, so that we never impose our tempo on those whom we meet next.
    this.leave();
    this.found(beatAt(this.timeline, this.nowMicros), this.session.timeline.microsPerBeat);
  }

  private found(beat: number, microsPerBeat: number): void {
    this.nodeId = randomNodeId(this.random);
    this.nextMeasurementMicros.clear();
    this.enter({
      id: this.nodeId,
      ghostOffsetMicros: -Math.round(this.nowMicros),
      timeline: timelineThrough(beat, 0, microsPerBeat),
      startStop: NEVER_STARTED,
      joinedMicros: 0,
    });
  }

  private enter(session: Session): void {
    this.session = session;
    this.hasNews = true;
    this.port.answerPingsAs(session.id, session.ghostOffsetMicros);
  }

  private change(fields: Partial<Pick<Session, 'timeline' | 'startStop'>>): void {
    this.session = { ...this.session, ...fields };
    this.hasNews = true;
  }

  private announceIfDue(): void {
    const quietMicros = this.nowMicros - this.lastAnnouncedMicros;
    if (quietMicros < (this.hasNews ? ANNOUNCE_GAP_MICROS : ANNOUNCE_EVERY_MICROS)) return;
    this.lastAnnouncedMicros = this.nowMicros;
    this.hasNews = false;
    for (const address of this.network.localAddresses)
      this.port.multicast(address, this.announcement('alive', address));
  }

  private announcement(kind: Announcement['kind'], address: number): Uint8Array {
    const { id: sessionId, timeline, startStop } = this.session;
    const pingEndpoint = { address, port: this.network.localPort };
    const { nodeId } = this;
    return encodeAnnouncement({
      kind,
      nodeId,
      lifetimeSec: LIFETIME_SEC,
      sessionId,
      timeline,
      startStop,
      pingEndpoint,
    });
  }

  private ghostAt(micros: number): number {
    return micros + this.session.ghostOffsetMicros;
  }
}
