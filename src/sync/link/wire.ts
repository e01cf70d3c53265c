// Link's datagrams. Integers are big-endian. Pings, and the answers to them, are written by the engine's port.
import { clampBeatMicros, type Timeline } from './timeline';

/** Eight bytes as hexadecimal, so that comparing the strings compares the bytes. */
export type NodeId = string;

export interface StartStop {
  playing: boolean;
  microbeats: number;
  ghostMicros: number;
}

export interface Endpoint {
  /** IPv4, as one unsigned number. */
  address: number;
  port: number;
}

export interface Announcement {
  kind: 'alive' | 'response';
  nodeId: NodeId;
  lifetimeSec: number;
  sessionId: NodeId;
  timeline: Timeline;
  startStop: StartStop;
  /** Missing for a peer that answers pings on IPv6 only. */
  pingEndpoint?: Endpoint;
}

export interface Farewell {
  kind: 'farewell';
  nodeId: NodeId;
}

export interface Pong {
  kind: 'pong';
  sessionId: NodeId;
  ghostMicros: number;
  /** Our own clock when the ping left, echoed by the peer. */
  sentMicros: number;
}

export type LinkMessage = Announcement | Farewell | Pong;

export const NEVER_STARTED: StartStop = { playing: false, microbeats: 0, ghostMicros: 0 };

const DISCOVERY_TAG = '_asdp_v\x01';
const PONG_TAG = '_link_v\x01\x02';
const DISCOVERY_HEADER_BYTES = 20;
const ENTRY_HEADER_BYTES = 8;
const MAX_DATAGRAM_BYTES = 512;
const DISCOVERY_KINDS = [undefined, 'alive', 'response', 'farewell'] as const;

/** About 35 years in microseconds. Larger values are nonsense, and sums of them would lose precision. */
const MAX_MAGNITUDE = 2 ** 50;

const ENTRY_BYTES = { tmln: 24, sess: 8, stst: 17, mep4: 6, __ht: 8, __gt: 8 };
type EntryKey = keyof typeof ENTRY_BYTES;
type Entries = Partial<Record<EntryKey, number>>;

/** Gives nothing for a datagram that is malformed, or meant for another group. */
export function decodeMessage(bytes: Uint8Array): LinkMessage | undefined {
  if (bytes.length >= MAX_DATAGRAM_BYTES) return undefined;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (hasTag(view, PONG_TAG)) return decodePong(view);
  if (hasTag(view, DISCOVERY_TAG) && bytes.length >= DISCOVERY_HEADER_BYTES) return decodeDiscovery(view);
  return undefined;
}

function decodeDiscovery(view: DataView): Announcement | Farewell | undefined {
  const kind = DISCOVERY_KINDS[view.getUint8(8)];
  if (!kind || view.getUint16(10) !== 0) return undefined;
  const nodeId = readId(view, 12);
  if (kind === 'farewell') return { kind, nodeId };

  const { tmln, sess, stst, mep4 } = locateEntries(view, DISCOVERY_HEADER_BYTES) ?? {};
  if (!tmln || !sess) return undefined;
  const microsPerBeat = readInteger(view, tmln);
  const timeline = {
    microsPerBeat: clampBeatMicros(microsPerBeat),
    originMicrobeats: readInteger(view, tmln + 8),
    originMicros: readInteger(view, tmln + 16),
  };
  const startStop = stst
    ? {
        playing: view.getUint8(stst) !== 0,
        microbeats: readInteger(view, stst + 1),
        ghostMicros: readInteger(view, stst + 9),
      }
    : NEVER_STARTED;
  const numbers = [timeline.originMicrobeats, timeline.originMicros, startStop.microbeats, startStop.ghostMicros];
  if (microsPerBeat <= 0 || !numbers.every(isPlausible)) return undefined;

  const pingEndpoint = mep4 ? { address: view.getUint32(mep4), port: view.getUint16(mep4 + 4) } : undefined;
  const lifetimeSec = view.getUint8(9);
  return { kind, nodeId, lifetimeSec, sessionId: readId(view, sess), timeline, startStop, pingEndpoint };
}

function decodePong(view: DataView): Pong | undefined {
  const { sess, __gt, __ht } = locateEntries(view, PONG_TAG.length) ?? {};
  if (!sess || !__gt || !__ht) return undefined;
  const ghostMicros = readInteger(view, __gt);
  const sentMicros = readInteger(view, __ht);
  if (!isPlausible(ghostMicros) || !isPlausible(sentMicros)) return undefined;
  return { kind: 'pong', sessionId: readId(view, sess), ghostMicros, sentMicros };
}

/** Where each known entry's value starts. Unknown keys are skipped, since newer peers add some. */
function locateEntries(view: DataView, start: number): Entries | undefined {
  const entries: Entries = {};
  for (let offset = start; offset < view.byteLength;) {
    const valueStart = offset + ENTRY_HEADER_BYTES;
    if (valueStart > view.byteLength) return undefined;
    const key = readAscii(view, offset, 4);
    const size = view.getUint32(offset + 4);
    if (valueStart + size > view.byteLength) return undefined;
    if (isEntryKey(key)) {
      if (size !== ENTRY_BYTES[key]) return undefined;
      entries[key] = valueStart;
    }
    offset = valueStart + size;
  }
  return entries;
}

export function encodeAnnouncement(message: Required<Announcement>): Uint8Array {
  const { timeline, startStop, pingEndpoint } = message;
  return Uint8Array.from([
    ...discoveryHeader(message.kind, message.lifetimeSec, message.nodeId),
    ...entry('tmln', [timeline.microsPerBeat, timeline.originMicrobeats, timeline.originMicros].flatMap(int64)),
    ...entry('sess', idBytes(message.sessionId)),
    ...entry('stst', [Number(startStop.playing), ...int64(startStop.microbeats), ...int64(startStop.ghostMicros)]),
    ...entry('mep4', [...int64(pingEndpoint.address).slice(-4), ...int64(pingEndpoint.port).slice(-2)]),
  ]);
}

export function encodeFarewell(nodeId: NodeId): Uint8Array {
  return Uint8Array.from(discoveryHeader('farewell', 0, nodeId));
}

export function idBytes(id: NodeId): number[] {
  return int64(BigInt(`0x${id}`));
}

/** Printable bytes, as other implementations choose, so that an election between equals is fair. */
export function randomNodeId(random: () => number): NodeId {
  return Array.from({ length: 8 }, () => (33 + Math.floor(random() * 94)).toString(16)).join('');
}

function discoveryHeader(kind: (typeof DISCOVERY_KINDS)[number], lifetimeSec: number, nodeId: NodeId): number[] {
  const group = [0, 0];
  return [...ascii(DISCOVERY_TAG), DISCOVERY_KINDS.indexOf(kind), lifetimeSec, ...group, ...idBytes(nodeId)];
}

function entry(key: EntryKey, value: number[]): number[] {
  return [...ascii(key), ...int64(value.length).slice(-4), ...value];
}

function int64(value: number | bigint): number[] {
  const bytes = new Uint8Array(8);
  new DataView(bytes.buffer).setBigInt64(0, BigInt(value));
  return Array.from(bytes);
}

function ascii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

function readAscii(view: DataView, start: number, length: number): string {
  return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + start, length));
}

function readInteger(view: DataView, start: number): number {
  return Number(view.getBigInt64(start));
}

function readId(view: DataView, start: number): NodeId {
  return view.getBigUint64(start).toString(16).padStart(16, '0');
}

function hasTag(view: DataView, tag: string): boolean {
  return view.byteLength >= tag.length && readAscii(view, 0, tag.length) === tag;
}

function isEntryKey(key: string): key is EntryKey {
  return key in ENTRY_BYTES;
}

function isPlausible(value: number): boolean {
  return Math.abs(value) <= MAX_MAGNITUDE;
}
