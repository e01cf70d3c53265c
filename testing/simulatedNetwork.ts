// A network of Link nodes on simulated time. Each machine has a clock of its own and a port like the engine's.
import type { Datagram, DatagramPort, NetworkReport } from '@/src/sync/link/datagramPort';
import { idBytes, type Endpoint } from '@/src/sync/link/wire';

import { seededRandom } from './seededRandom';

const PORT = 40_000;
const STEP_MICROS = 10_000;
const PING = 1;
const PONG = 2;

interface Flight {
  dueMicros: number;
  from: Machine;
  to: Machine;
  bytes: Uint8Array;
}

const ascii = (text: string) => [...Buffer.from(text, 'latin1')];
const entry = (key: string, value: number[]) => [...ascii(key), 0, 0, 0, value.length, ...value];
const measurementTag = (type: number) => [...ascii('_link_v\x01'), type];
const isMeasurement = (bytes: Uint8Array, type: number) => measurementTag(type).every((byte, i) => bytes[i] === byte);

function int64(value: number): number[] {
  const bytes = Buffer.alloc(8);
  bytes.writeBigInt64BE(BigInt(Math.round(value)));
  return [...bytes];
}

export class Machine implements DatagramPort {
  online = true;
  sent: { to: Endpoint | 'group'; bytes: Uint8Array }[] = [];
  /** Runs every 10 ms, as the app's timer does. */
  onStep: () => void = () => {};
  private inbox: Datagram[] = [];
  private pingsLeft = new Map<number, number>();
  private session = { id: '0', ghostOffsetMicros: 0 };

  constructor(
    private readonly network: SimulatedNetwork,
    readonly address: number,
    private readonly ppm: number,
  ) {}

  get nowMicros(): number {
    return this.address * 7e9 + this.network.nowMicros * (1 + this.ppm / 1e6);
  }

  takeReport(): NetworkReport {
    const localAddresses = this.online ? [this.address] : [];
    return { nowMicros: this.nowMicros, localAddresses, localPort: PORT, datagrams: this.inbox.splice(0) };
  }

  multicast(_localAddress: number, bytes: Uint8Array): void {
    this.sent.push({ to: 'group', bytes });
    for (const machine of this.network.machines) this.network.carry(this, machine, bytes);
  }

  send(to: Endpoint, bytes: Uint8Array): void {
    this.sent.push({ to, bytes });
    const machine = this.network.machines.find(({ address }) => address === to.address);
    if (machine) this.network.carry(this, machine, bytes);
  }

  ping(to: Endpoint, count: number): void {
    this.pingsLeft.set(to.address, count - 1);
    this.send(to, Uint8Array.from([...measurementTag(PING), ...entry('__ht', int64(Math.floor(this.nowMicros)))]));
  }

  answerPingsAs(id: string, ghostOffsetMicros: number): void {
    this.session = { id, ghostOffsetMicros };
  }

  receive(address: number, bytes: Uint8Array): void {
    const from = { address, port: PORT };
    if (isMeasurement(bytes, PING)) {
      const ghost = entry('__gt', int64(this.nowMicros + this.session.ghostOffsetMicros));
      const pong = [...measurementTag(PONG), ...entry('sess', idBytes(this.session.id)), ...ghost, ...bytes.slice(9)];
      return this.send(from, Uint8Array.from(pong));
    }
    const pingsLeft = this.pingsLeft.get(address) ?? 0;
    if (isMeasurement(bytes, PONG) && pingsLeft > 0) this.ping(from, pingsLeft);
    this.inbox.push({ from, localAddress: this.address, arrivalMicros: this.nowMicros, bytes });
  }
}

export class SimulatedNetwork {
  nowMicros = 0;
  readonly machines: Machine[] = [];
  readonly random: () => number;
  private flights: Flight[] = [];

  constructor(private readonly conditions: { seed?: number; maxDelayMicros?: number; loss?: number } = {}) {
    this.random = seededRandom(conditions.seed ?? 1);
  }

  addMachine(ppm = 0): Machine {
    const machine = new Machine(this, this.machines.length + 1, ppm);
    this.machines.push(machine);
    return machine;
  }

  carry(from: Machine, to: Machine, bytes: Uint8Array): void {
    const { loss = 0, maxDelayMicros = 0 } = this.conditions;
    if (!from.online || !to.online || this.random() < loss) return;
    this.flights.push({ dueMicros: this.nowMicros + 100 + this.random() * maxDelayMicros, from, to, bytes });
  }

  run(seconds: number): void {
    for (let step = 0; step < Math.round((seconds * 1e6) / STEP_MICROS); step++) {
      this.deliverUntil(this.nowMicros + STEP_MICROS);
      for (const machine of this.machines) machine.onStep();
    }
  }

  private deliverUntil(endMicros: number): void {
    for (;;) {
      const flight = this.flights.sort((a, b) => a.dueMicros - b.dueMicros)[0];
      if (!flight || flight.dueMicros > endMicros) break;
      this.flights.shift();
      this.nowMicros = flight.dueMicros;
      flight.to.receive(flight.from.address, flight.bytes);
    }
    this.nowMicros = endMicros;
  }
}
