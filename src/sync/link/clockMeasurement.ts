import type { DatagramPort } from './datagramPort';
import type { Endpoint, NodeId, Pong } from './wire';

const ROUND_TRIPS = 51;
const SILENCE_MICROS = 50_000;
const RETRIES = 5;

/** A slow round trip was held up in one direction, which biases it, so only this share of them counts. */
const QUICKEST_SHARE = 0.25;

interface RoundTrip {
  durationMicros: number;
  offsetMicros: number;
}

export type MeasurementResult = 'pending' | 'failed' | { ghostOffsetMicros: number };

/** Finds how far a session's clock is ahead of ours, by pinging one of its members. */
export class ClockMeasurement {
  private readonly roundTrips: RoundTrip[] = [];
  private retriesLeft = RETRIES;
  private lastActivityMicros: number;
  private answeredByStranger = false;

  constructor(
    private readonly port: DatagramPort,
    private readonly sessionId: NodeId,
    private readonly member: Endpoint,
    private readonly startMicros: number,
  ) {
    this.lastActivityMicros = startMicros;
    port.ping(member, ROUND_TRIPS);
  }

  hear(pong: Pong, from: Endpoint, arrivalMicros: number): void {
    if (from.address !== this.member.address || from.port !== this.member.port) return;
    if (pong.sentMicros < Math.floor(this.startMicros) || pong.sentMicros > arrivalMicros) return;
    if (pong.sessionId !== this.sessionId) this.answeredByStranger = true;
    this.lastActivityMicros = arrivalMicros;
    this.roundTrips.push({
      durationMicros: arrivalMicros - pong.sentMicros,
      offsetMicros: pong.ghostMicros - (pong.sentMicros + arrivalMicros) / 2,
    });
  }

  advance(nowMicros: number): MeasurementResult {
    if (this.answeredByStranger) return 'failed';
    if (this.roundTrips.length >= ROUND_TRIPS) return { ghostOffsetMicros: this.bestOffset() };
    if (nowMicros - this.lastActivityMicros < SILENCE_MICROS) return 'pending';
    if (this.retriesLeft === 0) return 'failed';
    this.retriesLeft--;
    this.lastActivityMicros = nowMicros;
    this.port.ping(this.member, ROUND_TRIPS - this.roundTrips.length);
    return 'pending';
  }

  private bestOffset(): number {
    const offsets = [...this.roundTrips]
      .sort((a, b) => a.durationMicros - b.durationMicros)
      .slice(0, Math.ceil(this.roundTrips.length * QUICKEST_SHARE))
      .map((trip) => trip.offsetMicros)
      .sort((a, b) => a - b);
    return Math.round(offsets[offsets.length >> 1]!);
  }
}
